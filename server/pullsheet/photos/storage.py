"""Photo files under MEDIA_DIRECTORY."""

import os
import secrets
from collections.abc import Iterable
from pathlib import Path

import aiofiles
import aiofiles.os
import structlog
from fastapi.concurrency import run_in_threadpool

from pullsheet.settings import get_settings

logger = structlog.get_logger()


def get_file_path(storage_key: str) -> Path:
    return get_settings().media_directory / storage_key


def generate_storage_keys() -> tuple[str, str]:
    """Return keys for a photo and its thumbnail.

    They are random, so a repeated upload never overwrites or deletes the files of the first one.
    """
    name = secrets.token_hex(16)
    stem = f"photos/{name[:2]}/{name}"
    return f"{stem}.jpg", f"{stem}.thumbnail.jpg"


async def write_files(contents: dict[str, bytes]) -> None:
    """Write `contents` by storage key, and return once they would survive a power failure."""
    paths = [get_file_path(storage_key) for storage_key in contents]
    for directory in {path.parent for path in paths}:
        await aiofiles.os.makedirs(directory, exist_ok=True)
    for path, content in zip(paths, contents.values(), strict=True):
        async with aiofiles.open(path, "xb") as file:
            await file.write(content)
    # A new file or directory is durable only once the directory that lists it is.
    directories = {get_file_path(str(parent)) for key in contents for parent in Path(key).parents}
    await run_in_threadpool(sync_paths, [*paths, *directories])


def sync_paths(paths: Iterable[Path]) -> None:
    for path in paths:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


def delete_files(storage_keys: Iterable[str]) -> list[str]:
    """Delete the files, and return the keys of those that no longer exist."""
    deleted_keys = []
    for storage_key in storage_keys:
        try:
            get_file_path(storage_key).unlink(missing_ok=True)
        except OSError as error:
            logger.warning("file_not_deleted", storage_key=storage_key, error=str(error))
        else:
            deleted_keys.append(storage_key)
    return deleted_keys
