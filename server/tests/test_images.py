import asyncio
import errno
from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms
from PIL.Image import Transpose
from PIL.PngImagePlugin import PngImageFile

from pullsheet.errors import ApiError
from pullsheet.photos.processing import process_photo
from tests.helpers import create_jpeg, encode_image

pytestmark = pytest.mark.usefixtures("settings")

RED, GREEN, BLUE, WHITE = (255, 0, 0), (0, 255, 0), (0, 0, 255), (255, 255, 255)
# How a camera stores an upright image for each EXIF orientation.
STORED_TRANSPOSITIONS = {
    1: None,
    2: Transpose.FLIP_LEFT_RIGHT,
    3: Transpose.ROTATE_180,
    4: Transpose.FLIP_TOP_BOTTOM,
    5: Transpose.TRANSPOSE,
    6: Transpose.ROTATE_90,
    7: Transpose.TRANSVERSE,
    8: Transpose.ROTATE_270,
}
SECRET_LOCATION = "SECRET LOCATION"


def process_content(content):
    return asyncio.run(process_photo(BytesIO(content)))


def decode_outputs(content):
    photo = process_content(content)
    return [
        Image.open(BytesIO(jpeg), formats=["JPEG"]) for jpeg in (photo.content, photo.thumbnail)
    ]


def create_asymmetric_image():
    """Return a blue image with a red top-left and a green top-right quarter."""
    image = Image.new("RGB", (120, 80), BLUE)
    image.paste(RED, (0, 0, 60, 40))
    image.paste(GREEN, (60, 0, 120, 40))
    return image


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = SECRET_LOCATION.encode()
    return exif


def create_swapped_profile():
    """Return an RGB profile whose red and blue primaries are those of sRGB, exchanged."""
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    for old_tag, new_tag in [(b"rXYZ", b"tXYZ"), (b"bXYZ", b"rXYZ"), (b"tXYZ", b"bXYZ")]:
        profile = profile.replace(old_tag, new_tag)
    return profile.replace("sRGB".encode("utf-16-be"), "Swap".encode("utf-16-be"))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("orientation", STORED_TRANSPOSITIONS)
def test_photo_is_stored_upright(orientation, image_format):
    transposition = STORED_TRANSPOSITIONS[orientation]
    image = create_asymmetric_image()
    if transposition is not None:
        image = image.transpose(transposition)

    outputs = decode_outputs(encode_image(image, image_format, exif=create_exif(orientation)))

    for output in outputs:
        assert output.size == (120, 80)
        assert output.getpixel((20, 20)) == pytest.approx(RED, abs=8)
        assert output.getpixel((100, 20)) == pytest.approx(GREEN, abs=8)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "options", "expected_color"),
    [
        ("CMYK", (0, 255, 255, 0), "JPEG", {}, RED),
        ("L", 128, "JPEG", {}, (128, 128, 128)),
        ("RGB", RED, "JPEG", {"progressive": True}, RED),
        ("RGB", RED, "JPEG", {"keep_rgb": True}, RED),
        ("RGB", RED, "JPEG", {"icc_profile": create_swapped_profile()}, BLUE),
        ("RGB", RED, "JPEG", {"icc_profile": b"damaged"}, RED),
        ("I;16", 32768, "PNG", {}, (128, 128, 128)),
        ("1", 1, "PNG", {}, WHITE),
        ("P", RED, "PNG", {}, RED),
        ("P", RED, "PNG", {"transparency": 0}, WHITE),
        ("LA", (0, 0), "PNG", {}, WHITE),
        ("RGBA", (0, 0, 0, 0), "WEBP", {}, WHITE),
        ("RGBA", (255, 0, 0, 128), "PNG", {}, (255, 127, 127)),
        ("RGBA", (*RED, 255), "PNG", {"icc_profile": create_swapped_profile()}, BLUE),
    ],
)
def test_photo_is_stored_as_opaque_srgb(mode, color, image_format, options, expected_color):
    content = encode_image(Image.new(mode, (32, 32), color), image_format, **options)

    for output in decode_outputs(content):
        assert output.getpixel((16, 16)) == pytest.approx(expected_color, abs=4)
        assert "icc_profile" not in output.info


@pytest.mark.parametrize("orientation", [1, 6])
@pytest.mark.parametrize("image_format", ["JPEG", "MPO", "WEBP"])
def test_location_metadata_is_removed(image_format, orientation):
    mpo_options = {"save_all": True, "append_images": [create_asymmetric_image()]}
    content = encode_image(
        create_asymmetric_image(),
        image_format,
        exif=create_exif(orientation),
        xmp=SECRET_LOCATION.encode(),
        comment=SECRET_LOCATION,
        **(mpo_options if image_format == "MPO" else {}),
    )

    photo = process_content(content + SECRET_LOCATION.encode())

    assert SECRET_LOCATION.encode() in content
    assert SECRET_LOCATION.encode() not in photo.content + photo.thumbnail


@pytest.mark.parametrize("size", [(800, 600), (4000, 3000)])
def test_r5_photo_from_the_app_is_not_recompressed(size):
    content = create_jpeg(size)

    assert process_content(content).content == content


def test_very_large_photo_is_reduced_when_it_is_converted():
    content = encode_image(Image.new("L", (6000, 4000)), exif=create_exif(6))

    photo = process_content(content)

    assert (photo.width, photo.height) == (2000, 3000)


def test_large_image_is_decoded_outside_the_api_process(monkeypatch):
    content = encode_image(Image.new("RGBA", (2000, 1500), RED), "PNG")
    monkeypatch.setattr(PngImageFile, "load", lambda _: pytest.fail("decoded in this process"))

    photo = process_content(content)

    assert (photo.width, photo.height) == (2000, 1500)


def test_reduced_image_is_complete_to_its_last_row():
    image = Image.new("RGBA", (4101, 4101), (0, 0, 0, 0))
    image.paste(RED, (0, 4001, 4101, 4101))

    output, _ = decode_outputs(encode_image(image, "PNG", compress_level=1))

    assert output.size == (2051, 2051)
    assert output.getpixel((2050, 1024)) == pytest.approx(WHITE, abs=4)
    assert output.getpixel((2050, 2050)) == pytest.approx(RED, abs=4)


def test_large_damaged_image_is_refused():
    content = encode_image(Image.new("RGB", (2000, 1500)), "PNG")

    with pytest.raises(ApiError, match="not a complete"):
        process_content(content[: len(content) // 2])


def test_read_error_is_not_reported_as_an_invalid_image():
    class UnreadableFile(BytesIO):
        def read(self, *_):
            raise OSError(errno.EIO, "Input/output error")

    with pytest.raises(OSError, match="Input/output error"):
        asyncio.run(process_photo(UnreadableFile()))


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((1536, 2048), (384, 512)), ((200, 100), (200, 100)), ((5000, 1), (1024, 1))],
)
def test_thumbnail_keeps_the_aspect_ratio(size, expected_size):
    _, thumbnail = decode_outputs(create_jpeg(size))

    assert thumbnail.size == expected_size


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@hypothesis_settings(max_examples=200, deadline=None)
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    orientation=st.sampled_from([1, 6]),
    changed_bytes=st.dictionaries(st.integers(0, 250), st.integers(0, 255), max_size=4),
)
def test_damaged_file_is_refused_or_stored_as_a_valid_jpeg(
    image_format, orientation, changed_bytes
):
    content = bytearray(
        encode_image(create_asymmetric_image(), image_format, exif=create_exif(orientation))
    )
    for offset, value in changed_bytes.items():
        content[offset] = value

    with suppress(ApiError):
        assert [output.mode for output in decode_outputs(content)] == ["RGB", "RGB"]
