import codecs
import csv
import io
from zipfile import ZipFile

import pytest

from pullsheet.reports import paging
from tests.helpers import create_jpeg, read_json


def download_csv(production, **parameters):
    response = production.admin.get(f"{production.path}/export.csv", params=parameters)
    assert response.is_success
    return response.content


def read_rows(production, delimiter=",", **parameters):
    text = download_csv(production, **parameters).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=delimiter))


def download_archive(production):
    return ZipFile(io.BytesIO(production.admin.get(f"{production.path}/export.zip").content))


def test_csv_starts_with_a_byte_order_mark(production):
    assert download_csv(production).startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize(
    "note", ["Étagère à épices", "青い椅子 🪑", 'The "hero" lamp, left; top', "One\nTwo\r\nThree"]
)
def test_csv_text_reads_back_intact(production, note):
    read_json(production.admin.edit_prop(production.create_prop(), note=note))

    assert read_rows(production)[0]["Note"] == note


@pytest.mark.parametrize("text", ["=1+1", "+44 20", "-5", "@SUM(A1)"])
def test_formula_like_text_stays_text_in_every_column(production, create_user, text):
    prop = production.create_prop(
        create_user(text, production),
        name=text,
        warehouseId=production.create_warehouse(name=text)["id"],
        decorId=production.create_decor(text)["id"],
        actorId=production.create_actor(text)["id"],
    )
    read_json(production.admin.edit_prop(prop, note=text, currentLocation=text))

    [row] = read_rows(production)

    columns = ["Name", "Warehouse", "Location", "Decor", "Actor", "Note", "Pulled by"]
    assert {row[column] for column in columns} == {f"'{text}"}


def test_csv_uses_semicolons_where_the_decimal_symbol_is_a_comma(production):
    read_json(production.admin.edit_prop(production.create_prop(), replacementValue="1250.50"))

    [row] = read_rows(production, ";", language="de", region="DE")

    assert row["Wiederbeschaffungswert"] == "1250,50"


def test_csv_times_are_in_the_requested_time_zone(production):
    production.create_prop()

    [row] = read_rows(production, timeZone="Pacific/Honolulu")

    assert row["Pulled on"] == "2025-02-28 23:00"


def test_csv_due_date_falls_back_to_the_warehouse(production):
    warehouse_id = production.create_warehouse(dueDate="2027-02-03")["id"]
    production.create_prop(warehouseId=warehouse_id)
    prop = production.create_prop(warehouseId=warehouse_id)
    read_json(production.admin.edit_prop(prop, dueDate="2027-01-20"))

    assert [row["Due date"] for row in read_rows(production)] == ["2027-02-03", "2027-01-20"]


def test_csv_lists_each_prop_of_the_production_once(production, other_production, monkeypatch):
    monkeypatch.setattr(paging, "PAGE_ROW_COUNT", 2)
    other_production.create_prop()
    prop_ids = [production.create_prop()["id"] for _ in range(5)]

    assert [row["Prop ID"] for row in read_rows(production)] == prop_ids


def test_archive_holds_the_csv(production):
    production.create_prop(name="Lamp")

    assert download_archive(production).read("props.csv") == download_csv(production)


def test_archive_holds_every_photo_in_full(production, other_production):
    other_production.create_photo(other_production.create_prop())
    prop = production.create_prop(name="Blue armchair")
    photos = [
        production.create_photo(prop, content=create_jpeg(color=color)) for color in ["red", "blue"]
    ]

    archive = download_archive(production)

    contents = [production.admin.get(f"/photos/{photo['id']}").content for photo in photos]
    assert {name: archive.read(name) for name in archive.namelist()[1:]} == {
        "photos/0001-Blue-armchair-1.jpg": contents[0],
        "photos/0001-Blue-armchair-2.jpg": contents[1],
    }


def test_prop_name_cannot_change_the_directory_of_its_photo(production):
    production.create_photo(production.create_prop(name="../..\\Étagère: 椅子?"))

    assert download_archive(production).namelist()[1] == "photos/0001-Étagère-椅子-1.jpg"


def test_archive_names_a_photo_whose_file_is_missing(production, list_new_files):
    production.create_photo(production.create_prop())
    for path in list_new_files():
        path.unlink()

    assert download_archive(production).read("missing-photos.txt") == b"photos/0001-1.jpg"
