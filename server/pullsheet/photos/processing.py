"""Turns an upload into an upright sRGB JPEG without metadata, and its thumbnail."""

import asyncio
import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image

from pullsheet.errors import ApiError
from pullsheet.photos.colors import convert_to_srgb, find_foreign_profile, flatten_image
from pullsheet.photos.jpeg_metadata import strip_jpeg_metadata
from pullsheet.photos.orientation import find_upright_transposition
from pullsheet.settings import get_settings

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
HEIC_SIGNATURES = tuple(
    b"ftyp" + brand for brand in (b"heic", b"heix", b"heim", b"heis", b"hevc", b"mif1", b"msf1")
)
# What Pillow raises for a damaged file.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError)
JPEG_QUALITY = 85
# A larger photo that needs conversion is reduced first, which bounds memory.
MAX_CONVERTED_PIXEL_COUNT = 4000 * 4000
# The short edge fills a cell of a three-column grid on a 3x screen.
THUMBNAIL_SHORT_EDGE = 384
THUMBNAIL_MAX_LONG_EDGE = 1024
THUMBNAIL_QUALITY = 75

# Photos from the app take the first pool. A conversion holds whole bitmaps, so one runs at a time.
_passthrough_executor = ThreadPoolExecutor(4, thread_name_prefix="photo")
_conversion_executor = ThreadPoolExecutor(1, thread_name_prefix="photo-conversion")


@dataclass(frozen=True)
class ProcessedPhoto:
    content: bytes
    width: int
    height: int
    thumbnail: bytes


async def process_photo(file: IO[bytes]) -> ProcessedPhoto:
    """Process `file` off the event loop, or raise 422 if it is not an acceptable image."""
    loop = asyncio.get_running_loop()
    try:
        photo = await loop.run_in_executor(_passthrough_executor, pass_photo_through, file)
        return photo or await loop.run_in_executor(_conversion_executor, convert_photo, file)
    except Image.DecompressionBombError as error:
        detail = f"file has more than {get_settings().max_photo_pixels} pixels."
        raise ApiError(422, "too_many_pixels", detail) from error
    except DECODING_ERRORS as error:
        detail = "file is not a complete JPEG, PNG or WebP image."
        raise ApiError(422, "invalid_image", detail) from error


def open_image(file: IO[bytes]) -> Image.Image:
    """Read and check the header of `file`, without decoding pixels."""
    file.seek(0)
    if file.read(12)[4:] in HEIC_SIGNATURES:
        raise ApiError(422, "heic_not_supported", "file is a HEIC image; convert it to JPEG.")
    image = Image.open(file, formats=ACCEPTED_FORMATS)
    if image.width * image.height > get_settings().max_photo_pixels:
        raise Image.DecompressionBombError
    return image


def pass_photo_through(file: IO[bytes]) -> ProcessedPhoto | None:
    """Keep the compressed data of an upright sRGB JPEG; return None for any other image."""
    image = open_image(file)
    is_storable = (
        image.format in ("JPEG", "MPO")
        and image.mode == "RGB"
        and find_upright_transposition(image) is None
        and find_foreign_profile(image) is None
    )
    file.seek(0)
    content = strip_jpeg_metadata(file.read()) if is_storable else None
    if content is None:
        return None
    # Decoding the thumbnail from `content` also proves that the stored data is a valid image.
    thumbnail = create_thumbnail(Image.open(BytesIO(content), formats=["JPEG"]))
    return ProcessedPhoto(content, image.width, image.height, thumbnail)


def convert_photo(file: IO[bytes]) -> ProcessedPhoto:
    image = open_image(file)
    profile = find_foreign_profile(image)
    factor = compute_reduction_factor(image)
    # Only JPEG can be reduced while it is decoded.
    image.draft(None, (max(image.width // factor, 1), max(image.height // factor, 1)))
    image.load()
    transposition = find_upright_transposition(image)
    image = flatten_image(image)
    if (factor := compute_reduction_factor(image)) > 1:
        image = image.reduce(factor)
    image = convert_to_srgb(image, profile)
    if transposition is not None:
        image = image.transpose(transposition)
    content = encode_jpeg(image, JPEG_QUALITY)
    return ProcessedPhoto(content, image.width, image.height, create_thumbnail(image))


def compute_reduction_factor(image: Image.Image) -> int:
    return math.ceil(math.sqrt(image.width * image.height / MAX_CONVERTED_PIXEL_COUNT))


def create_thumbnail(image: Image.Image) -> bytes:
    scale = min(
        1, THUMBNAIL_SHORT_EDGE / min(image.size), THUMBNAIL_MAX_LONG_EDGE / max(image.size)
    )
    size = (max(round(image.width * scale), 1), max(round(image.height * scale), 1))
    image.draft(None, size)
    return encode_jpeg(image.resize(size, reducing_gap=2), THUMBNAIL_QUALITY)


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    # Pillow copies the comment of the source unless one is given.
    image.save(output, "JPEG", quality=quality, comment=None)
    return output.getvalue()
