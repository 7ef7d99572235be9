import re
import stat
from collections.abc import AsyncIterator, Iterable, Iterator
from pathlib import Path
from typing import TypeVar
from uuid import UUID

from anyio import from_thread
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from stream_zip import NO_COMPRESSION_64, ZIP_32, MemberFile, stream_zip

from pullsheet.database import Database, get_current_time
from pullsheet.photos.models import Photo
from pullsheet.props.models import Prop
from pullsheet.reports.csv_export import stream_csv
from pullsheet.reports.localization import Localizer
from pullsheet.reports.paging import read_pages

Item = TypeVar("Item")

FILE_MODE = stat.S_IFREG | 0o644
MIN_CHUNK_BYTE_COUNT = 512 * 1024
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
) -> Iterable[bytes]:
    """Stream `props.csv` and every photo, holding one photo in memory at a time.

    The result blocks, so it must be iterated in a worker thread, as `StreamingResponse` does.
    A photo whose file is gone, such as one deleted meanwhile, is named in `missing-photos.txt`.
    """
    modified_at = get_current_time().astimezone(localizer.time_zone)

    def list_members() -> Iterator[MemberFile]:
        csv_chunks = _iterate_from_thread(stream_csv(database, production_id, localizer))
        yield "props.csv", modified_at, FILE_MODE, ZIP_32, csv_chunks

        missing_names: list[str] = []
        for name, storage_key in _list_photos(database, production_id):
            try:
                content = (media_directory / storage_key).read_bytes()
            except FileNotFoundError:
                missing_names.append(name)
            else:
                yield name, modified_at, FILE_MODE, NO_COMPRESSION_64, [content]
        if missing_names:
            content = "\n".join(missing_names).encode()
            yield "missing-photos.txt", modified_at, FILE_MODE, NO_COMPRESSION_64, [content]

    return _merge_chunks(stream_zip(list_members()))


def _merge_chunks(chunks: Iterable[bytes]) -> Iterator[bytes]:
    """`stream_zip` ends a chunk at every member, and each chunk costs a switch of threads."""
    buffer = bytearray()
    for chunk in chunks:
        buffer += chunk
        if len(buffer) >= MIN_CHUNK_BYTE_COUNT:
            yield bytes(buffer)
            buffer.clear()
    yield bytes(buffer)


def _list_photos(database: Database, production_id: UUID) -> Iterator[tuple[str, str]]:
    for rows in _iterate_from_thread(read_pages(database, production_id, PHOTO_ROWS)):
        for row in rows:
            for photo_number, storage_key in enumerate(row.storage_keys or [], start=1):
                yield build_photo_name(row.serial_number, row.name, photo_number), storage_key


def _iterate_from_thread(iterator: AsyncIterator[Item]) -> Iterator[Item]:
    async def read_next() -> Item | None:
        return await anext(iterator, None)

    while (item := from_thread.run(read_next)) is not None:
        yield item
