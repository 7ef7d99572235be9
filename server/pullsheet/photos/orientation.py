"""Reads the EXIF orientation.

`ImageOps.exif_transpose` also rewrites the EXIF block, and so fails on any damaged tag.
"""

from PIL import ExifTags, Image

UPRIGHT_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def find_upright_transposition(image: Image.Image) -> Image.Transpose | None:
    """Return None if `image` is upright or has no readable orientation."""
    try:
        return UPRIGHT_TRANSPOSITIONS.get(image.getexif()[ExifTags.Base.Orientation])
    except Exception:
        # The EXIF parser raises arbitrary types, and damaged metadata must not cost the photo.
        return None
