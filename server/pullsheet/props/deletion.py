from uuid import UUID

from sqlalchemy import delete, select

from pullsheet.database import match_ids
from pullsheet.errors import ApiError
from pullsheet.photos.deletion import record_photo_file_deletions
from pullsheet.photos.models import Photo
from pullsheet.productions.access import has_role
from pullsheet.productions.models import Role
from pullsheet.props.models import Prop
from pullsheet.sync.tombstones import record_tombstones
from pullsheet.sync.writes import ProductionWrite, build_foreign_id_error


async def filter_deletable_ids(write: ProductionWrite, prop_ids: list[UUID]) -> list[UUID]:
    """Return the `prop_ids` that exist, or raise 403 if the caller may not delete one of them."""
    query = select(Prop.id, Prop.production_id, Prop.created_by).where(match_ids(Prop.id, prop_ids))
    rows = (await write.session.execute(query)).all()
    for id, production_id, created_by in rows:
        if production_id != write.production_id:
            raise build_foreign_id_error(Prop, id)
        if created_by != write.user_id and not has_role(write.role, Role.MANAGER):
            raise ApiError(403, "forbidden", f"Prop {id} was created by another user.")
    return [row.id for row in rows]


async def delete_props(write: ProductionWrite, prop_ids: list[UUID]) -> list[str]:
    """Delete existing props with their photos, and return the keys of the files to delete."""
    session = write.session
    is_selected = match_ids(Prop.id, prop_ids)
    storage_keys = await record_photo_file_deletions(session, is_selected)
    photo_ids = await session.scalars(select(Photo.id).where(match_ids(Photo.prop_id, prop_ids)))
    await record_tombstones(session, Photo, photo_ids, write.production_id, write.revision)
    await record_tombstones(session, Prop, prop_ids, write.production_id, write.revision)
    await session.execute(
        delete(Prop).where(is_selected).execution_options(synchronize_session=False)
    )
    return storage_keys
