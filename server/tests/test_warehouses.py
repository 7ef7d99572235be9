import pytest

from tests.helpers import generate_id, read_error, read_json


@pytest.fixture
def warehouse(production):
    return production.create_warehouse(dueDate="2027-02-01", address="12 Dock Road")


@pytest.fixture
def path(warehouse):
    return f"/warehouses/{warehouse['id']}"


def test_warehouse_keeps_its_color_and_icon(production):
    production.create_warehouse(colorIndex=11, iconIndex=15)

    [warehouse] = production.list("/warehouses")

    assert (warehouse["colorIndex"], warehouse["iconIndex"]) == (11, 15)


def test_repeated_create_returns_the_existing_warehouse(production, warehouse):
    assert production.create_warehouse(id=warehouse["id"], name="Other") == warehouse


def test_create_with_id_of_another_production_is_refused(other_production, warehouse):
    response = other_production.post(
        "/warehouses", id=warehouse["id"], name="Copy", colorIndex=0, iconIndex=0
    )

    assert read_error(response) == (403, "foreign_id")


def test_edit_changes_only_the_given_fields(admin, production, warehouse, path):
    admin.patch(path, json={"name": "Annex", "dueDate": None})

    assert production.list("/warehouses") == [warehouse | {"name": "Annex", "dueDate": None}]


def test_repeated_edit_does_not_revert_a_later_one(admin, path):
    first_edit = {"operationId": generate_id(), "name": "Annex"}
    admin.patch(path, json=first_edit)
    admin.patch(path, json={"operationId": generate_id(), "name": "Loft"})

    assert read_json(admin.patch(path, json=first_edit))["name"] == "Loft"


def test_r8_deletion_removes_only_the_props_of_the_warehouse(admin, production, warehouse, path):
    production.create_prop(warehouseId=warehouse["id"])
    unassigned_prop = production.create_prop()

    admin.delete(path, params={"expectedPropCount": 1})

    assert production.list_props() == [unassigned_prop]


def test_r8_deletion_removes_the_stored_files(admin, production, warehouse, path, list_new_files):
    production.create_photo(production.create_prop(warehouseId=warehouse["id"]))
    assert len(list_new_files()) == 2

    admin.delete(path)

    assert list_new_files() == set()


def test_deletion_is_refused_if_the_prop_count_changed(admin, production, warehouse, path):
    prop = production.create_prop(warehouseId=warehouse["id"])

    response = admin.delete(path, params={"expectedPropCount": 0})

    assert read_error(response) == (409, "prop_count_changed")
    assert production.list_props() == [prop]


def test_repeated_deletion_succeeds(admin, path):
    admin.delete(path)

    assert admin.delete(path, params={"expectedPropCount": 3}).status_code == 204


def test_deleting_an_unknown_warehouse_is_not_found(admin):
    assert read_error(admin.delete(f"/warehouses/{generate_id()}")) == (404, "not_found")


def test_deleted_warehouse_is_not_recreated(admin, production, warehouse, path):
    admin.delete(path)

    response = production.post(
        "/warehouses", id=warehouse["id"], name="Stage B", colorIndex=0, iconIndex=0
    )

    assert read_error(response) == (404, "deleted")


def test_edit_of_a_deleted_warehouse_reports_the_deletion(admin, path):
    admin.delete(path)

    assert read_error(admin.patch(path, json={"name": "Annex"})) == (404, "deleted")


def test_r8_capture_for_a_deleted_warehouse_is_unassigned(admin, production, warehouse, path):
    admin.delete(path)

    assert production.create_prop(warehouseId=warehouse["id"])["warehouseId"] is None
