"""Turns an image into an upright sRGB JPEG without metadata, and its thumbnail.

A child process imports this module for each large image, so it imports nothing but Pillow.
"""

import math
from dataclasses import dataclass, replace
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageFile

from pullsheet.photos.colors import convert_to_srgb, find_foreign_profile, flatten_image
from pullsheet.photos.jpeg_metadata import strip_jpeg_metadata
from pullsheet.photos.orientation import find_upright_transposition

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
# A larger photo that needs conversion is reduced first.
MAX_CONVERTED_PIXEL_COUNT = 4000 * 4000
STRIP_HEIGHT = 256
# The short edge fills a cell of a three-column grid on a 3x screen.
THUMBNAIL_SHORT_EDGE = 384
THUMBNAIL_MAX_LONG_EDGE = 1024
THUMBNAIL_QUALITY = 75

# A decoding thread waits for the GIL after each block, so a photo from the app is one block.
ImageFile.MAXBLOCK = 1024 * 1024


@dataclass(frozen=True)
class ProcessedPhoto:
    content: bytes
    width: int
    height: int
    thumbnail: bytes


def open_image(content: bytes) -> Image.Image:
    """Read the header of `content`, without decoding pixels."""
    return Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)


def normalize_photo(content: bytes) -> ProcessedPhoto:
    return pass_photo_through(content) or convert_photo(content)


def normalize_file(path: Path) -> ProcessedPhoto:
    """Replace the file by the result's `content`, which is returned empty."""
    photo = normalize_photo(path.read_bytes())
    path.write_bytes(photo.content)
    return replace(photo, content=b"")


def pass_photo_through(content: bytes) -> ProcessedPhoto | None:
    """Keep the compressed data of an upright sRGB JPEG; return None for any other image."""
    image = open_image(content)
    is_storable = (
        image.format in ("JPEG", "MPO")
        and image.mode == "RGB"
        and find_upright_transposition(image) is None
        and find_foreign_profile(image) is None
    )
    stored_content = strip_jpeg_metadata(content) if is_storable else None
    if stored_content is None:
        return None
    # Decoding the thumbnail from `stored_content` also proves that it is a valid image.
    thumbnail = create_thumbnail(open_image(stored_content))
    return ProcessedPhoto(stored_content, image.width, image.height, thumbnail)


def convert_photo(content: bytes) -> ProcessedPhoto:
    image = open_image(content)
    profile = find_foreign_profile(image)
    factor = compute_reduction_factor(image)
    # Only JPEG can be reduced while it is decoded.
    image.draft(None, (max(image.width // factor, 1), max(image.height // factor, 1)))
    image.load()
    transposition = find_upright_transposition(image)
    image = flatten_and_reduce(image)
    image = convert_to_srgb(image, profile)
    if transposition is not None:
        image = image.transpose(transposition)
    jpeg = encode_jpeg(image, JPEG_QUALITY)
    return ProcessedPhoto(jpeg, image.width, image.height, create_thumbnail(image))


def compute_reduction_factor(image: Image.Image) -> int:
    return math.ceil(math.sqrt(image.width * image.height / MAX_CONVERTED_PIXEL_COUNT))


def flatten_and_reduce(image: Image.Image) -> Image.Image:
    """Work strip by strip, which needs no second bitmap of the full size."""
    factor = compute_reduction_factor(image)
    mode = flatten_image(image.crop((0, 0, 1, 1))).mode
    output = Image.new(mode, (math.ceil(image.width / factor), math.ceil(image.height / factor)))
    for top in range(0, output.height, STRIP_HEIGHT):
        bottom = min((top + STRIP_HEIGHT) * factor, image.height)
        strip = image.crop((0, top * factor, image.width, bottom))
        output.paste(flatten_image(strip).reduce(factor), (0, top))
    return output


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
