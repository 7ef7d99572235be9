import json

import pytest

from tests.helpers import read_error, read_json

WAREHOUSE = {"name": "Stage B", "colorIndex": 0, "iconIndex": 0}
INVALID_BODIES = [
    ("/warehouses", WAREHOUSE | {"name": "   "}),
    ("/warehouses", WAREHOUSE | {"name": "x" * 41}),
    ("/warehouses", WAREHOUSE | {"colorIndex": 12}),
    ("/warehouses", WAREHOUSE | {"iconIndex": -1}),
    ("/warehouses", WAREHOUSE | {"iconIndex": True}),
    ("/warehouses", WAREHOUSE | {"contactPhone": "1" * 41}),
    ("/warehouses", WAREHOUSE | {"address": "x" * 201}),
    ("/actors", {"name": ""}),
    ("/decors", {"name": "x" * 81}),
    ("/props", {"id": "42"}),
    ("/props", {"name": "x" * 81}),
    ("/props", {"name": None}),
    ("/props", {"name": "NUL \x00"}),
    ("/props", {"name": "lone surrogate \ud83c"}),
    ("/props", {"note": "x" * 2001}),
    ("/props", {"currentLocation": "x" * 81}),
    ("/props", {"status": "lost"}),
    ("/props", {"dueDate": "2027-02-30"}),
    ("/props", {"dueDate": "0001-01-01"}),
    ("/props", {"dueDate": 0}),
    ("/props", {"updatedAt": "2027-01-01T10:00:00"}),
    ("/props", {"updatedAt": "0001-01-01T00:00:00+14:00"}),
    ("/props", {"updatedAt": "9999-12-31T23:59:59-14:00"}),
    ("/props", {"replacementValue": "-1"}),
    ("/props", {"replacementValue": "1.250,50"}),
    ("/props", {"replacementValue": "NaN"}),
    ("/props", {"replacementValue": 0.1}),
    ("/props", {"notes": "Misspelt field"}),
    ("/props", {"\ud83c": "Unprintable field"}),
    ("/props/bulk-delete", {"propIds": ["00000000-0000-4000-8000-000000000000"] * 5001}),
]


def post_text(user, path, text):
    return user.post(path, content=text, headers={"Content-Type": "application/json"})


@pytest.mark.parametrize(("path", "fields"), INVALID_BODIES, ids=lambda value: ascii(value)[-40:])
def test_invalid_body_is_refused_and_nothing_is_stored(admin, production, path, fields):
    cursor = production.get_cursor()

    response = post_text(admin, path, json.dumps({"productionId": production.id, **fields}))

    assert read_error(response) == (422, "invalid_input")
    assert production.get_cursor() == cursor


@pytest.mark.parametrize("name", ["", " \n", "x" * 81])
def test_production_name_has_1_to_80_characters(admin, name):
    assert read_error(admin.post("/productions", json={"name": name})) == (422, "invalid_input")


@pytest.mark.parametrize("field", ["name", "note", "status", "currentLocation", "isDamaged"])
def test_required_field_cannot_be_edited_to_null(admin, prop, field):
    response = admin.edit_prop(prop, **{field: None})

    assert read_error(response) == (422, "invalid_input")


def test_malformed_json_is_refused(admin):
    assert read_error(post_text(admin, "/productions", '{"name": ')) == (422, "invalid_input")


def test_error_names_the_field_and_the_limit(admin, prop):
    detail = admin.edit_prop(prop, name="x" * 81).json()["detail"]

    assert detail == "body.name: String should have at most 80 characters"


def test_text_is_trimmed_before_it_is_measured(admin):
    production = read_json(admin.post("/productions", json={"name": f"\u00a0 {'🎬' * 80}\n"}))

    assert production["name"] == "🎬" * 80


def test_unknown_route_has_the_error_shape(client):
    assert read_error(client.get("/nothing")) == (404, "unknown_route")
