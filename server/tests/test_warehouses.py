import pytest

from tests.helpers import generate_id, read_error, read_json


@pytest.fixture
def warehouse(production):
    return production.create_warehouse(dueDate="2027-02-01", address="12 Dock Road")


@pytest.fixture
def warehouse_path(warehouse):
    return f"/warehouses/{warehouse['id']}"


def test_warehouse_keeps_its_color_and_icon(production):
    production.create_warehouse(colorIndex=11, iconIndex=15)

    [warehouse] = production.read_list("/warehouses")

    assert (warehouse["colorIndex"], warehouse["iconIndex"]) == (11, 15)


def test_repeated_create_returns_the_existing_warehouse(production, warehouse):
    assert production.create_warehouse(id=warehouse["id"], name="Other") == warehouse


def test_create_with_id_of_another_production_is_refused(other_production, warehouse):
    response = other_production.post(
        "/warehouses", id=warehouse["id"], name="Copy", colorIndex=0, iconIndex=0
    )

    assert read_error(response) == (403, "foreign_id")


def test_edit_changes_only_the_given_fields(admin, production, warehouse, warehouse_path):
    admin.patch(warehouse_path, json={"name": "Annex", "dueDate": None})

    assert production.read_list("/warehouses") == [warehouse | {"name": "Annex", "dueDate": None}]


def test_repeated_edit_does_not_revert_a_later_one(admin, warehouse_path):
    first_edit = {"operationId": generate_id(), "name": "Annex"}
    admin.patch(warehouse_path, json=first_edit)
    admin.patch(warehouse_path, json={"operationId": generate_id(), "name": "Loft"})

    assert read_json(admin.patch(warehouse_path, json=first_edit))["name"] == "Loft"


def test_r8_deletion_removes_only_the_props_of_the_warehouse(
    admin, production, warehouse, warehouse_path
):
    production.create_prop(warehouseId=warehouse["id"])
    unassigned_prop = production.create_prop()

    admin.delete(warehouse_path, params={"expectedPropCount": 1})

    assert production.list_props() == [unassigned_prop]


def test_r8_deletion_removes_the_stored_files(
    admin, production, warehouse, warehouse_path, list_new_files
):
    production.create_photo(production.create_prop(warehouseId=warehouse["id"]))
    assert len(list_new_files()) == 2

    admin.delete(warehouse_path)

    assert list_new_files() == set()


def test_deletion_is_refused_if_the_prop_count_changed(
    admin, production, warehouse, warehouse_path
):
    prop = production.create_prop(warehouseId=warehouse["id"])

    response = admin.delete(warehouse_path, params={"expectedPropCount": 0})

    assert read_error(response) == (409, "prop_count_changed")
    assert production.list_props() == [prop]


def test_repeated_deletion_succeeds(admin, warehouse_path):
    admin.delete(warehouse_path)

    assert admin.delete(warehouse_path, params={"expectedPropCount": 3}).status_code == 204


def test_deleting_an_unknown_warehouse_is_not_found(admin):
    assert read_error(admin.delete(f"/warehouses/{generate_id()}")) == (404, "not_found")


def test_deleted_warehouse_is_not_recreated(admin, production, warehouse, warehouse_path):
    admin.delete(warehouse_path)

    response = production.post(
        "/warehouses", id=warehouse["id"], name="Stage B", colorIndex=0, iconIndex=0
    )

    assert read_error(response) == (404, "deleted")


def test_edit_of_a_deleted_warehouse_reports_the_deletion(admin, warehouse_path):
    admin.delete(warehouse_path)

    assert read_error(admin.patch(warehouse_path, json={"name": "Annex"})) == (404, "deleted")


def test_r8_capture_for_a_deleted_warehouse_is_unassigned(
    admin, production, warehouse, warehouse_path
):
    admin.delete(warehouse_path)

    assert production.create_prop(warehouseId=warehouse["id"])["warehouseId"] is None
