from pathlib import Path

import segno
from PIL import Image, ImageOps

from pullsheet.reports.records import PropRecord
from pullsheet.reports.schemas import DocumentKind

# Half a stored thumbnail, which the JPEG decoder yields without resampling. About 280 dpi.
TILE_SIZE = (192, 192)
MAX_EVIDENCE_SIZE = (320, 320)
RESAMPLING = Image.Resampling.HAMMING
JPEG_QUALITY = 72
# Every mask gives a valid code. Scoring all eight would dominate the render time.
QR_MASK = 2


def write_prop_images(prop: PropRecord, kind: DocumentKind, output_directory: Path) -> list[str]:
    """Write the images that `kind` prints for `prop` and return the photos' file names.

    The loss report shows the first and the latest photo uncropped, as before and after.
    """
    if kind is DocumentKind.LABELS:
        code = segno.make_qr(f"pullsheet://props/{prop.id}", error="m", mask=QR_MASK)
        code.save(str(output_directory / f"{prop.id}.svg"), border=0)

    is_evidence = kind is DocumentKind.LOSS_REPORT
    paths = prop.thumbnail_paths[:1]
    if is_evidence:
        paths += prop.thumbnail_paths[1:][-1:]
    file_names: list[str] = []
    for index, path in enumerate(paths):
        file_name = f"{prop.id}-{index}.jpg"
        if _write_photo(path, output_directory / file_name, is_evidence=is_evidence):
            file_names.append(file_name)
    return file_names


def _write_photo(input_path: Path, output_path: Path, *, is_evidence: bool) -> bool:
    """Return False if the photo was deleted after its row was read."""
    try:
        image = Image.open(input_path)
    except FileNotFoundError:
        return False
    with image:
        image.draft("RGB", TILE_SIZE)
        if is_evidence:
            image.thumbnail(MAX_EVIDENCE_SIZE, RESAMPLING)
        output = image if is_evidence else ImageOps.fit(image, TILE_SIZE, RESAMPLING)
        output.save(output_path, quality=JPEG_QUALITY)
    return True
