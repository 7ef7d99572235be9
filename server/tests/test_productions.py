from tests.helpers import generate_id, read_error, read_json, run_concurrently


def test_creator_becomes_admin(admin):
    production = read_json(admin.post("/productions", json={"name": "Night Shift"}))

    assert production["role"] == "admin"


def test_new_production_is_listed(admin):
    production = read_json(admin.post("/productions", json={"name": "Night Shift"}))

    assert read_json(admin.get("/productions")) == [production]


def test_list_has_the_role_of_the_caller(member, other_production):
    productions = read_json(member.get("/productions"))

    assert [(item["name"], item["role"]) for item in productions] == [("Night Shift", "member")]


def test_concurrent_repeats_create_one_production(admin):
    body = {"id": generate_id(), "name": "Night Shift"}

    responses = run_concurrently(*[lambda: admin.post("/productions", json=body)] * 4)

    [production] = read_json(admin.get("/productions"))
    assert [read_json(response) for response in responses] == [production] * 4


def test_create_with_id_of_another_production_is_refused(production, outsider):
    response = outsider.post("/productions", json={"id": production.id, "name": "Copy"})

    assert read_error(response) == (403, "not_member")


def test_currency_is_normalized(admin):
    production = read_json(admin.post("/productions", json={"name": "Nuit", "currency": "eur"}))

    assert production["currency"] == "EUR"


def test_unknown_currency_is_refused(admin):
    response = admin.post("/productions", json={"name": "Nuit", "currency": "ABC"})

    assert read_error(response) == (422, "invalid_input")


def test_rename_keeps_the_currency(admin, production):
    admin.patch(production.path, json={"currency": "GBP"})

    result = read_json(admin.patch(production.path, json={"name": "Dawn"}))

    assert (result["name"], result["currency"]) == ("Dawn", "GBP")


def test_deleting_a_production_deletes_its_files(admin, production, list_new_files):
    production.create_photo(production.create_prop(warehouseId=production.create_warehouse()["id"]))

    admin.delete(production.path)

    assert list_new_files() == set()


def test_repeated_deletion_succeeds(admin, production):
    admin.delete(production.path)

    assert admin.delete(production.path).status_code == 204


def test_deleted_production_is_not_recreated(admin, production):
    admin.delete(production.path)

    response = admin.post("/productions", json={"id": production.id, "name": "Night Shift"})

    assert read_error(response) == (404, "deleted")
    assert read_json(admin.get("/productions")) == []
