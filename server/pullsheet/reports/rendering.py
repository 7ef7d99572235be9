import json
import shutil
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import cache, partial
from pathlib import Path
from tempfile import TemporaryDirectory

import typst

from pullsheet.reports.content import ContentBuilder
from pullsheet.reports.images import write_prop_images
from pullsheet.reports.localization import Localizer
from pullsheet.reports.records import DocumentSource, PropRecord
from pullsheet.reports.schemas import DocumentKind, DocumentRequest

FONT_DIRECTORY = Path(__file__).parent / "fonts"
TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
IMAGE_THREAD_COUNT = 4
PROGRESS_INTERVAL_PROP_COUNT = 100
# Percentage reached when all images are written. Typesetting reports no progress.
IMAGES_DONE_PROGRESS = 60

ProgressCallback = Callable[[int], None]


@cache
def _load_fonts() -> typst.Fonts:
    return typst.Fonts(include_embedded_fonts=False, font_paths=[FONT_DIRECTORY])


def render_pdf(
    source: DocumentSource, request: DocumentRequest, report_progress: ProgressCallback
) -> bytes:
    """Typeset a document. User text reaches Typst only as JSON strings, never as markup."""
    with TemporaryDirectory() as directory_name:
        root = Path(directory_name)
        shutil.copytree(TEMPLATE_DIRECTORY, root, dirs_exist_ok=True)
        data = ContentBuilder(source, Localizer(request)).build_document(request.kind) | {
            "options": request.model_dump(mode="json", by_alias=False, exclude={"prop_ids"}),
            "photos": _write_images(source.props, request.kind, root, report_progress),
        }
        return typst.compile(
            root / f"{request.kind}.typ",
            font_paths=_load_fonts(),
            sys_inputs={"data": json.dumps(data)},
            pdf_tags=False,
        )


def _write_images(
    props: list[PropRecord],
    kind: DocumentKind,
    output_directory: Path,
    report_progress: ProgressCallback,
) -> dict[str, list[str]]:
    """Return the photo file names by prop id."""
    write_images = partial(write_prop_images, kind=kind, output_directory=output_directory)
    file_names: dict[str, list[str]] = {}
    with ThreadPoolExecutor(IMAGE_THREAD_COUNT) as executor:
        for prop, names in zip(props, executor.map(write_images, props), strict=True):
            file_names[str(prop.id)] = names
            if len(file_names) % PROGRESS_INTERVAL_PROP_COUNT == 0:
                report_progress(IMAGES_DONE_PROGRESS * len(file_names) // len(props))
    report_progress(IMAGES_DONE_PROGRESS)
    return file_names
