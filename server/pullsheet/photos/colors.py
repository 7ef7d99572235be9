"""Converts any decoded image to opaque sRGB."""

from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageCms

SRGB_PROFILE = ImageCms.createProfile("sRGB")


def find_foreign_profile(image: Image.Image) -> ImageCms.ImageCmsProfile | None:
    """Return the embedded colour profile, unless it is absent, unreadable or sRGB."""
    with suppress(KeyError, OSError, TypeError):
        profile = ImageCms.ImageCmsProfile(BytesIO(image.info["icc_profile"]))
        if "srgb" not in (profile.profile.profile_description or "").lower():
            return profile
    return None


def flatten_image(image: Image.Image) -> Image.Image:
    """Return `image` with 8 bits a channel, no palette, and transparency on white."""
    if image.mode == "I;16":
        # `convert` alone clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image.convert("RGB") if image.mode in ("1", "P") else image


def convert_to_srgb(image: Image.Image, profile: ImageCms.ImageCmsProfile | None) -> Image.Image:
    """Convert the result of `flatten_image`. A `profile` that does not fit is ignored."""
    if profile:
        with suppress(ImageCms.PyCMSError):
            return (
                ImageCms.profileToProfile(image, profile, SRGB_PROFILE, outputMode="RGB") or image
            )
    return image if image.mode == "RGB" else image.convert("RGB")
