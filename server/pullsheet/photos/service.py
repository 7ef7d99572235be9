from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.database import get_current_time
from pullsheet.errors import ApiError
from pullsheet.photos.deletion import record_photo_file_deletions
from pullsheet.photos.models import Photo
from pullsheet.photos.schemas import PhotoSize
from pullsheet.productions.access import build_access_error, has_role
from pullsheet.productions.models import Role
from pullsheet.props.access import IS_MEMBER
from pullsheet.props.batches import insert_events
from pullsheet.props.history import build_event
from pullsheet.props.models import Prop, PropEventType
from pullsheet.sync.tombstones import build_missing_error, record_tombstones
from pullsheet.sync.writes import (
    begin_write,
    get_former_production_id,
)

SELECT_KEYS = (
    select(Photo.storage_key, Photo.thumbnail_key, Prop.production_id, IS_MEMBER)
    .join_from(Photo, Prop)
    .where(Photo.id == bindparam("id"))
)


async def get_readable_key(session: AsyncSession, id: UUID, size: PhotoSize, user_id: UUID) -> str:
    """Return the storage key of the photo, if `user_id` is a member of its production."""
    row = (await session.execute(SELECT_KEYS, {"id": id, "user_id": user_id})).one_or_none()
    if row is None:
        raise await build_missing_error(session, Photo, id)
    storage_key, thumbnail_key, production_id, is_member = row
    if not is_member:
        raise await build_access_error(session, production_id)
    return thumbnail_key if size == PhotoSize.THUMBNAIL else storage_key


async def delete_photo(session: AsyncSession, id: UUID, user_id: UUID) -> list[str]:
    """Delete the photo, and return the keys of the files to delete."""
    production_id = await session.scalar(
        select(Prop.production_id).join(Photo).where(Photo.id == id)
    )
    production_id = production_id or await get_former_production_id(session, Photo, id)
    write = await begin_write(session, production_id, user_id)
    photo = await session.get(Photo, id)
    if photo is None:
        return []
    if photo.uploaded_by != user_id and not has_role(write.role, Role.MANAGER):
        raise ApiError(403, "forbidden", f"Photo {id} was uploaded by another user.")
    if await session.scalar(select(func.count()).where(Photo.prop_id == photo.prop_id)) == 1:
        raise ApiError(409, "last_photo", f"Photo {id} is the only one; delete the prop instead.")

    storage_keys = await record_photo_file_deletions(session, Photo.id == id)
    await record_tombstones(session, Photo, [id], production_id, write.revision)
    await session.delete(photo)
    prop = await session.get_one(Prop, photo.prop_id)
    prop.revision = write.revision
    event = build_event(
        write, prop.id, PropEventType.PHOTO_DELETED, get_current_time(), from_value=str(id)
    )
    await insert_events(write, [event])
    return storage_keys
