from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.database import get_current_time
from pullsheet.errors import ApiError
from pullsheet.photos.deletion import record_photo_file_deletions
from pullsheet.photos.models import Photo
from pullsheet.photos.processing import process_photo
from pullsheet.photos.storage import delete_files, generate_storage_keys, write_files
from pullsheet.photos.uploads import PhotoUpload
from pullsheet.productions.access import has_role, require_role
from pullsheet.productions.models import Role
from pullsheet.props.batches import insert_events
from pullsheet.props.editing import clamp_timestamp
from pullsheet.props.history import build_event
from pullsheet.props.models import Prop, PropEventType
from pullsheet.sync.tombstones import build_missing_error, record_tombstones, refuse_deleted_id
from pullsheet.sync.writes import (
    begin_edit,
    begin_write,
    build_foreign_id_error,
    get_former_production_id,
)

SELECT_PHOTO_WITH_PRODUCTION_ID = (
    select(Photo, Prop.production_id).join_from(Photo, Prop).where(Photo.id == bindparam("id"))
)


async def add_photo(
    session: AsyncSession, prop_id: UUID, user_id: UUID, upload: PhotoUpload
) -> Photo:
    """Store the files, then add the row. The production is locked only for the second step."""
    processed = await process_photo(upload.file.file)
    storage_key, thumbnail_key = generate_storage_keys()
    contents = {storage_key: processed.content, thumbnail_key: processed.thumbnail}
    photo = Photo(
        id=upload.id,
        prop_id=prop_id,
        storage_key=storage_key,
        thumbnail_key=thumbnail_key,
        width=processed.width,
        height=processed.height,
        byte_count=len(processed.content),
        uploaded_by=user_id,
        created_at=clamp_timestamp(upload.created_at),
    )
    stored_photo = None
    try:
        await write_files(contents)
        stored_photo = await insert_photo(session, photo, user_id)
        return stored_photo
    finally:
        # A commit that fails later keeps the files, because it may have taken effect.
        if stored_photo is not photo:
            await run_in_threadpool(delete_files, contents)


async def insert_photo(session: AsyncSession, photo: Photo, user_id: UUID) -> Photo:
    """Insert and return `photo`, or return the row that an earlier request inserted."""
    write, prop = await begin_edit(session, Prop, photo.prop_id, user_id)
    existing_photo = await session.get(Photo, photo.id)
    if existing_photo:
        if existing_photo.prop_id != prop.id:
            raise build_foreign_id_error(Photo, photo.id)
        return existing_photo
    await refuse_deleted_id(session, Photo, photo.id)
    session.add(photo)
    prop.revision = write.revision
    event = build_event(
        write, prop.id, PropEventType.PHOTO_ADDED, photo.created_at, to_value=str(photo.id)
    )
    await insert_events(write, [event])
    await session.flush()
    return photo


async def get_readable_photo(session: AsyncSession, id: UUID, user_id: UUID) -> Photo:
    result = await session.execute(SELECT_PHOTO_WITH_PRODUCTION_ID, {"id": id})
    row = result.one_or_none()
    if row is None:
        raise await build_missing_error(session, Photo, id)
    photo, production_id = row
    await require_role(session, production_id, user_id)
    return photo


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
