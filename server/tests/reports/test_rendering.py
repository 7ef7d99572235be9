import json
import string
from dataclasses import replace
from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import uuid4

import pypdfium2
import pytest
from PIL import Image

from pullsheet.reports.localization import TRANSLATION_DIRECTORY
from pullsheet.reports.records import DocumentSource, MarkRecord, PropRecord, WarehouseRecord
from pullsheet.reports.rendering import render_pdf
from pullsheet.reports.schemas import DocumentKind, DocumentRequest
from tests.reports.pdf import count_images, decode_qr_codes, read_pages, read_text

NEW_YEAR = datetime(2027, 1, 1, 2, 30, tzinfo=UTC)
STAGE = WarehouseRecord(uuid4(), "Stage B", date(2027, 2, 3), "020 7946 0123", "14 Harbour Street")
GREENS = WarehouseRecord(uuid4(), "Greens", None, "", "")


def build_prop(serial_number=1, **fields):
    prop = PropRecord(
        id=uuid4(),
        serial_number=serial_number,
        name="Lamp",
        status="pulled",
        warehouse=STAGE,
        decor_name=None,
        actor_name=None,
        current_location="",
        note="",
        due_date=None,
        is_damaged=False,
        replacement_value=None,
        returned_at=None,
        thumbnail_paths=[],
        missing_mark=None,
        damage_mark=None,
    )
    return replace(prop, **fields)


def build_props(prop_count):
    return [build_prop(serial_number) for serial_number in range(1, prop_count + 1)]


def build_missing_prop(value, **fields):
    return build_prop(status="missing", replacement_value=value and Decimal(value), **fields)


def render_document(kind, props, currency="USD", report_progress=lambda _: None, **options):
    source = DocumentSource("Night Shift", currency, None, NEW_YEAR, props)
    return render_pdf(source, DocumentRequest(kind=kind, **options), report_progress)


@pytest.fixture
def photo_path(tmp_path):
    path = tmp_path / "photo.jpg"
    Image.new("RGB", (640, 480), "teal").save(path)
    return path


@pytest.mark.parametrize("kind", DocumentKind)
@pytest.mark.parametrize(
    "name", ['#panic("x") *b* $x$', "Étagère Ωμέγα Кресло", "青い椅子 의자", "a // b \\ <c> @d"]
)
def test_name_prints_as_typed(kind, name):
    assert name in read_text(render_document(kind, [build_prop(name=name)]))


@pytest.mark.parametrize("kind", DocumentKind)
def test_photo_is_printed(kind, photo_path):
    assert count_images(render_document(kind, [build_prop(thumbnail_paths=[photo_path])])) == 1


def test_photo_deleted_during_rendering_prints_placeholder(tmp_path):
    prop = build_prop(thumbnail_paths=[tmp_path / "deleted.jpg"])

    assert "No photo" in read_text(render_document("pull_list", [prop]))


def test_loss_report_prints_two_photos_of_a_prop_with_many(photo_path):
    assert (
        count_images(render_document("loss_report", [build_prop(thumbnail_paths=[photo_path] * 5)]))
        == 2
    )


@pytest.mark.parametrize("kind", DocumentKind)
def test_longest_unbroken_text_stays_on_the_page(kind):
    warehouse = replace(STAGE, name="W" * 40, address="W" * 200)
    long_text = "W" * 80
    prop = build_missing_prop(
        "999999999.99",
        name=long_text,
        decor_name=long_text,
        current_location=long_text,
        note="椅" * 2000,
        warehouse=warehouse,
    )

    for page in pypdfium2.PdfDocument(render_document(kind, [prop] * 3)):
        text_page = page.get_textpage()
        for index in range(text_page.count_rects()):
            _, bottom, right, _ = text_page.get_rect(index)
            assert right < page.get_width() - 20
            assert bottom > 20


@pytest.mark.parametrize(
    ("paper_size", "expected_size"), [("a4", (595, 842)), ("letter", (612, 792))]
)
def test_page_has_the_requested_size(paper_size, expected_size):
    document = pypdfium2.PdfDocument(
        render_document("pull_list", [build_prop()], paper_size=paper_size)
    )

    assert document[0].get_size() == pytest.approx(expected_size, abs=0.5)


def test_every_page_has_its_number_and_warehouse():
    pages = read_pages(render_document("pull_list", build_props(30)))

    assert len(pages) > 1
    for page_number, text in enumerate(pages, start=1):
        assert f"Page {page_number} of {len(pages)}" in text
        assert "Stage B" in text


@pytest.mark.parametrize("prop_count", range(7, 12))
def test_signatures_share_their_page_with_the_last_prop(prop_count):
    last_page = read_pages(render_document("pull_list", build_props(prop_count)))[-1]

    assert "Signature" in last_page
    assert f"#{prop_count}" in last_page


def test_return_sheet_gives_each_warehouse_a_page_to_sign():
    greens_page, stage_page = read_pages(
        render_document("return_sheet", [build_prop(1), build_prop(2, warehouse=GREENS)])
    )

    assert "Stage B" not in greens_page
    assert "Received by" in greens_page
    assert "Received by" in stage_page


def test_loss_report_totals_are_exact_per_warehouse():
    props = [
        build_missing_prop("0.10"),
        build_missing_prop("0.20"),
        build_missing_prop("1250.55", warehouse=GREENS),
    ]

    text = read_text(render_document("loss_report", props))

    assert "Greens 1 0 0 $1,250.55 Stage B 2 0 0 $0.30 Total 3 0 0 $1,250.85" in text


def test_prop_that_is_missing_and_damaged_adds_its_value_once():
    text = read_text(render_document("loss_report", [build_missing_prop("40", is_damaged=True)]))

    assert "Total 1 1 0 $40.00" in text


def test_loss_report_counts_props_without_a_value():
    text = read_text(
        render_document("loss_report", [build_missing_prop("40"), build_missing_prop(None)])
    )

    assert "Total 2 0 1 $40.00" in text


@pytest.mark.parametrize(
    ("language", "region", "currency", "value", "expected_text"),
    [
        ("de", "DE", "EUR", "1250.50", "1.250,50 €"),
        ("es", "MX", "MXN", "1250.50", "$1,250.50"),
        ("de", "JP", "JPY", "1250", "1.250 ¥"),
        ("en", "", "KWD", "1.255", "KWD1.255"),
        ("en", "", "JPY", "10.5", "¥10.5"),
    ],
)
def test_money_follows_locale_and_currency(language, region, currency, value, expected_text):
    content = render_document(
        "loss_report", [build_missing_prop(value)], currency, language=language, region=region
    )

    assert expected_text in read_text(content)


def test_mark_names_its_author_and_local_time():
    prop = build_missing_prop("1", missing_mark=MarkRecord("Prop Master", NEW_YEAR))

    text = read_text(
        render_document("loss_report", [prop], region="GB", time_zone="Pacific/Honolulu")
    )

    assert "Marked by Prop Master on 31 Dec 2026, 16:30" in text


def test_mark_of_a_deleted_account_names_a_former_member():
    prop = build_prop(is_damaged=True, damage_mark=MarkRecord(None, NEW_YEAR))

    assert "Marked by Former member" in read_text(render_document("loss_report", [prop]))


@pytest.mark.parametrize("time_zone", ["Pacific/Honolulu", "Pacific/Auckland"])
def test_due_date_is_the_same_in_every_time_zone(time_zone):
    content = render_document("return_sheet", [build_prop()], time_zone=time_zone)

    assert "Due back Feb 3, 2027" in read_text(content)


@pytest.mark.parametrize("language", ["fr", "de", "es"])
def test_translation_has_the_english_keys_and_placeholders(language):
    def read_placeholders(language_code):
        strings = json.loads((TRANSLATION_DIRECTORY / f"{language_code}.json").read_bytes())
        return {
            key: {field for _, field, _, _ in string.Formatter().parse(text) if field}
            for key, text in strings.items()
        }

    assert read_placeholders(language) == read_placeholders("en")


def test_progress_increases_while_images_are_written():
    percentages = []

    render_document("pull_list", build_props(201), report_progress=percentages.append)

    assert len(percentages) > 2
    assert percentages == sorted(percentages)


@pytest.mark.parametrize(
    ("label_stock", "label_count", "left", "top", "width", "height", "column_pitch"),
    [("l7160", 21, 7.21, 15.15, 63.5, 38.1, 66.04), ("5160", 30, 4.76, 12.7, 66.68, 25.4, 69.85)],
)
def test_every_qr_code_decodes_inside_its_label(
    label_stock, label_count, left, top, width, height, column_pitch
):
    props = build_props(label_count)

    codes = decode_qr_codes(render_document("labels", props, label_stock=label_stock))

    for index, prop in enumerate(props):
        label_left, label_top = left + index % 3 * column_pitch, top + index // 3 * height
        code_left, code_top, code_right, code_bottom = codes[f"pullsheet://props/{prop.id}"]
        assert label_left + 2 < code_left < code_right < label_left + width - 2
        assert label_top + 2 < code_top < code_bottom < label_top + height - 2


def test_labels_begin_at_the_start_position_and_continue_on_the_next_sheet():
    props = build_props(2)

    content = render_document("labels", props, start_position=21)

    [(left, top, _, _)] = decode_qr_codes(content).values()
    # In millimetres, the last of 21 labels starts at (139.3, 243.8).
    assert left > 139
    assert top > 243
    assert list(decode_qr_codes(content, page_index=1)) == [f"pullsheet://props/{props[1].id}"]
