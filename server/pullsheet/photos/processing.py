"""Checks an upload and processes it off the event loop, within a bounded amount of memory."""

import asyncio
import multiprocessing
import os
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from typing import IO

from PIL import Image

from pullsheet.errors import ApiError
from pullsheet.photos.images import ProcessedPhoto, normalize_photo, open_image, pass_photo_through
from pullsheet.settings import get_settings

HEIC_SIGNATURES = tuple(
    b"ftyp" + brand for brand in (b"heic", b"heix", b"heim", b"heis", b"hevc", b"mif1", b"msf1")
)
# What Pillow raises for a damaged file.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError)
MAX_CONCURRENT_BYTE_COUNT = 6 * 1024 * 1024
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
    if file.seek(0, os.SEEK_END) > MAX_CONCURRENT_BYTE_COUNT:
        return None
    content, _ = read_image(file)
    return pass_photo_through(content)


def process_any_image(file: IO[bytes]) -> ProcessedPhoto:
    content, pixel_count = read_image(file)
    if pixel_count <= MAX_IN_PROCESS_PIXEL_COUNT:
        return normalize_photo(content)
    # A child returns its memory on exit, and if the kernel kills it, only this upload fails.
    with ProcessPoolExecutor(1, multiprocessing.get_context("spawn")) as executor:
        return executor.submit(normalize_photo, content).result()


def read_image(file: IO[bytes]) -> tuple[bytes, int]:
    """Return the content of `file` and its pixel count, after checking its header."""
    file.seek(0)
    content = file.read()
    if content[4:12] in HEIC_SIGNATURES:
        raise ApiError(422, "heic_not_supported", "file is a HEIC image; convert it to JPEG.")
    width, height = open_image(content).size
    if width * height > get_settings().max_photo_pixels:
        raise Image.DecompressionBombError
    return content, width * height
