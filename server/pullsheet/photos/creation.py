from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import bindparam, exists, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.photos import schemas
from pullsheet.photos.models import Photo
from pullsheet.photos.processing import process_photo
from pullsheet.photos.storage import delete_files, generate_storage_keys, write_files
from pullsheet.photos.uploads import PhotoUpload
from pullsheet.props.batches import INSERT_EVENTS, Record, encode_records, expand_records
from pullsheet.props.editing import clamp_timestamp
from pullsheet.props.history import build_event
from pullsheet.props.models import Prop, PropEvent, PropEventType
from pullsheet.sync.tombstones import build_deleted_error, match_tombstone
from pullsheet.sync.writes import ProductionWrite, begin_row_write, build_foreign_id_error

SELECT_ID_STATES = select(
    exists().where(Prop.id == bindparam("prop_id")),
    exists().where(Photo.id == bindparam("photo_id")),
    match_tombstone(Photo, bindparam("photo_id")),
)
STAMP_PROP = (
    update(Prop)
    .where(Prop.id == bindparam("stamped_prop_id"))
    .values(revision=bindparam("new_revision"))
)
PHOTO_COLUMNS = Photo.__table__.c.keys()
INSERT_PHOTO = (
    insert(Photo)
    .from_select(PHOTO_COLUMNS, select(expand_records(Photo, PHOTO_COLUMNS)))
    .add_cte(STAMP_PROP.cte("stamped_prop"), INSERT_EVENTS.cte("new_events"))
)


async def add_photo(
    session: AsyncSession, prop_id: UUID, user_id: UUID, upload: PhotoUpload
) -> schemas.Photo:
    """Store the files, then add the row. The production is locked only for the second step."""
    processed = await process_photo(upload.file.file)
    storage_key, thumbnail_key = generate_storage_keys()
    contents = {storage_key: processed.content, thumbnail_key: processed.thumbnail}
    photo: Record = {
        "id": upload.id,
        "prop_id": prop_id,
        "storage_key": storage_key,
        "thumbnail_key": thumbnail_key,
        "width": processed.width,
        "height": processed.height,
        "byte_count": len(processed.content),
        "uploaded_by": user_id,
        "created_at": clamp_timestamp(upload.created_at),
    }
    is_inserted = False
    try:
        await write_files(contents)
        write = await begin_row_write(session, Prop, prop_id, user_id)
        if earlier_photo := await find_uploaded_photo(write, prop_id, upload.id):
            return schemas.Photo.model_validate(earlier_photo)
        await insert_photo(write, photo)
        is_inserted = True
        return schemas.Photo.model_validate(photo)
    finally:
        # A commit that fails later keeps the files, because it may have taken effect.
        if not is_inserted:
            await run_in_threadpool(delete_files, contents)


async def find_uploaded_photo(
    write: ProductionWrite, prop_id: UUID, photo_id: UUID
) -> Photo | None:
    """Return the row that an earlier request inserted, or None if `photo_id` is unused."""
    parameters = {"prop_id": prop_id, "photo_id": photo_id}
    result = await write.connection.execute(SELECT_ID_STATES, parameters)
    has_prop, has_photo, is_photo_deleted = result.one()
    if not has_prop:
        raise build_deleted_error(Prop, prop_id)
    if is_photo_deleted:
        raise build_deleted_error(Photo, photo_id)
    if not has_photo:
        return None
    photo = await write.session.get(Photo, photo_id)
    if photo is None or photo.prop_id != prop_id:
        raise build_foreign_id_error(Photo, photo_id)
    return photo


async def insert_photo(write: ProductionWrite, photo: Record) -> None:
    prop_id = photo["prop_id"]
    event = build_event(
        write, prop_id, PropEventType.PHOTO_ADDED, photo["created_at"], to_value=str(photo["id"])
    )
    records = encode_records(Photo, [photo]) | encode_records(PropEvent, [event])
    parameters = {"stamped_prop_id": prop_id, "new_revision": write.revision}
    await write.connection.execute(INSERT_PHOTO, records | parameters)
