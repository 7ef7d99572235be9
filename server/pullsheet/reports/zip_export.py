import re
import stat
from collections.abc import AsyncIterable, AsyncIterator
from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from stream_zip import NO_COMPRESSION_64, ZIP_32, AsyncMemberFile, async_stream_zip

from pullsheet.database import Database, get_current_time
from pullsheet.photos.models import Photo
from pullsheet.props.models import Prop
from pullsheet.reports.csv_export import stream_csv
from pullsheet.reports.localization import Localizer
from pullsheet.reports.paging import read_pages

FILE_MODE = stat.S_IFREG | 0o644
CHUNK_BYTE_COUNT = 512 * 1024
# At four bytes a character, this keeps a file name under the usual limit of 255 bytes.
MAX_NAME_LENGTH = 50

PHOTO_ROWS = select(
    Prop.serial_number,
    Prop.name,
    select(func.array_agg(aggregate_order_by(Photo.storage_key, Photo.created_at, Photo.id)))
    .where(Photo.prop_id == Prop.id)
    .label("storage_keys"),
)


def build_photo_name(serial_number: int, prop_name: str, photo_number: int) -> str:
    """Return a name such as `photos/0142-Blue-armchair-1.jpg` that is safe on any file system."""
    words = re.findall(r"\w+", prop_name[:MAX_NAME_LENGTH])
    return "photos/" + "-".join([f"{serial_number:04}", *words, str(photo_number)]) + ".jpg"


def stream_archive(
    database: Database, production_id: UUID, localizer: Localizer, media_directory: Path
) -> AsyncIterable[bytes]:
    """Stream `props.csv` and every photo, holding one photo in memory at a time.

    A photo whose file is gone, such as one deleted meanwhile, is named in `missing-photos.txt`.
    """
    modified_at = get_current_time().astimezone(localizer.time_zone)

    def build_member(name: str, content: bytes) -> AsyncMemberFile:
        return name, modified_at, FILE_MODE, NO_COMPRESSION_64, _iterate_chunk(content)

    async def list_members() -> AsyncIterator[AsyncMemberFile]:
        missing_names: list[str] = []
        csv_chunks = stream_csv(database, production_id, localizer)
        yield "props.csv", modified_at, FILE_MODE, ZIP_32, csv_chunks
        async for name, storage_key in _list_photos(database, production_id):
            try:
                content = await run_in_threadpool((media_directory / storage_key).read_bytes)
            except FileNotFoundError:
                missing_names.append(name)
            else:
                yield build_member(name, content)
        if missing_names:
            yield build_member("missing-photos.txt", "\n".join(missing_names).encode())

    return async_stream_zip(list_members(), chunk_size=CHUNK_BYTE_COUNT)


async def _list_photos(database: Database, production_id: UUID) -> AsyncIterator[tuple[str, str]]:
    async for rows in read_pages(database, production_id, PHOTO_ROWS):
        for row in rows:
            for photo_number, storage_key in enumerate(row.storage_keys or [], start=1):
                yield build_photo_name(row.serial_number, row.name, photo_number), storage_key


async def _iterate_chunk(content: bytes) -> AsyncIterator[bytes]:
    yield content
