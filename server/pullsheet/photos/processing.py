"""Checks an upload and processes it off the event loop, within a bounded amount of memory."""

import asyncio
import multiprocessing
import os
import shutil
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from dataclasses import replace
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import IO

from PIL import Image

from pullsheet.errors import ApiError
from pullsheet.photos.images import (
    ACCEPTED_FORMATS,
    ProcessedPhoto,
    normalize_file,
    normalize_photo,
    pass_photo_through,
)
from pullsheet.settings import get_settings

HEIC_SIGNATURES = tuple(
    b"ftyp" + brand for brand in (b"heic", b"heix", b"heim", b"heis", b"hevc", b"mif1", b"msf1")
)
# What Pillow raises for a damaged file.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError)
MAX_IN_PROCESS_BYTE_COUNT = 4 * 1024 * 1024
# Decoders hold up to 16 bytes a pixel, whatever the size of the file.
MAX_IN_PROCESS_PIXEL_COUNT = 2_000_000

# Photos from the app take the first pool. All others are processed one at a time.
_concurrent_executor = ThreadPoolExecutor(4, thread_name_prefix="photo")
_serial_executor = ThreadPoolExecutor(1, thread_name_prefix="photo-serial")


async def process_photo(file: IO[bytes]) -> ProcessedPhoto:
    """Process `file`, or raise 422 if it is not an acceptable image."""
    loop = asyncio.get_running_loop()
    try:
        photo = await loop.run_in_executor(_concurrent_executor, process_plain_jpeg, file)
        return photo or await loop.run_in_executor(_serial_executor, process_any_image, file)
    except Image.DecompressionBombError as error:
        detail = f"file has more than {get_settings().max_photo_pixels} pixels."
        raise ApiError(422, "too_many_pixels", detail) from error
    except DECODING_ERRORS as error:
        if isinstance(error, OSError) and error.errno is not None:
            # The system failed, not the decoder. A 422 would make the app give up on the photo.
            raise
        detail = "file is not a complete JPEG, PNG or WebP image."
        raise ApiError(422, "invalid_image", detail) from error


def process_plain_jpeg(file: IO[bytes]) -> ProcessedPhoto | None:
    """Return None unless `file` is small and needs no conversion."""
    if is_large_file(file):
        return None
    check_header(file)
    return pass_photo_through(file.read())


def process_any_image(file: IO[bytes]) -> ProcessedPhoto:
    file.seek(0)
    if check_header(file) <= MAX_IN_PROCESS_PIXEL_COUNT and not is_large_file(file):
        return normalize_photo(file.read())
    # A child returns its memory on exit, and if the kernel kills it, only this upload fails.
    # The data goes through a file, because pickling would copy it twice in each direction.
    with (
        NamedTemporaryFile() as copy,
        ProcessPoolExecutor(1, multiprocessing.get_context("spawn")) as executor,
    ):
        shutil.copyfileobj(file, copy)
        copy.flush()
        path = Path(copy.name)
        photo = executor.submit(normalize_file, path).result()
        return replace(photo, content=path.read_bytes())


def is_large_file(file: IO[bytes]) -> bool:
    byte_count = file.seek(0, os.SEEK_END)
    file.seek(0)
    return byte_count > MAX_IN_PROCESS_BYTE_COUNT


def check_header(file: IO[bytes]) -> int:
    """Return the pixel count of an acceptable image, and rewind `file`."""
    if file.read(12)[4:] in HEIC_SIGNATURES:
        raise ApiError(422, "heic_not_supported", "file is a HEIC image; convert it to JPEG.")
    width, height = Image.open(file, formats=ACCEPTED_FORMATS).size
    if width * height > get_settings().max_photo_pixels:
        raise Image.DecompressionBombError
    file.seek(0)
    return width * height
