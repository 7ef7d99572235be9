import re

import pytest

from tests.helpers import generate_id, read_error, read_json, run_concurrently


def test_creator_becomes_admin(admin):
    production = read_json(admin.post("/productions", json={"name": "Night Shift"}))

    assert read_json(admin.get("/productions")) == [production]
    assert production["role"] == "admin"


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

    renamed = read_json(admin.patch(production.path, json={"name": "Dawn"}))

    assert (renamed["name"], renamed["currency"]) == ("Dawn", "GBP")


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


def test_r10_invite_code_has_no_lookalike_characters(production):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", production.invite_code)


def test_invite_url_is_on_the_public_url(production):
    invite_url = production.read_page()["production"]["inviteUrl"]

    assert invite_url == f"https://props.example.com/join/{production.invite_code}"


def test_invite_names_the_production(production, outsider):
    invite = read_json(outsider.get(f"/invites/{production.invite_code}"))

    assert invite == {"productionId": production.id, "name": "Night Shift", "isMember": False}


def test_invite_reports_an_existing_membership(production, member):
    assert read_json(member.get(f"/invites/{production.invite_code}"))["isMember"]


def test_r10_joining_gives_the_member_role(production, outsider):
    joined = read_json(outsider.post("/productions/join", json={"code": production.invite_code}))

    assert (joined["id"], joined["role"]) == (production.id, "member")


@pytest.mark.parametrize(
    "template",
    [
        "{}{}",
        " {} {}\n",
        "{}-{}",
        "{}\N{EN DASH}{}",
        "pullsheet://join/{}{}",
        "Join us: https://props.example.com/join/{}{}?from=chat",
    ],
)
def test_r10_code_is_accepted_as_typed_or_pasted(production, outsider, template):
    code = production.invite_code.lower()

    response = outsider.post(
        "/productions/join", json={"code": template.format(code[:4], code[4:])}
    )

    assert read_json(response)["id"] == production.id


@pytest.mark.parametrize("code", ["ZZZZZZZZ", "short", "%00"])
def test_unknown_code_is_invalid(outsider, code):
    assert read_error(outsider.get(f"/invites/{code}")) == (404, "invalid_code")


def test_joining_again_keeps_the_role(production, manager):
    joined = read_json(manager.post("/productions/join", json={"code": production.invite_code}))

    assert joined["role"] == "manager"


def test_concurrent_joins_add_one_membership(production, outsider):
    body = {"code": production.invite_code}

    responses = run_concurrently(*[lambda: outsider.post("/productions/join", json=body)] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert len(production.read_page()["members"]) == 2


def test_r10_regenerating_invalidates_the_old_code(admin, production, outsider):
    admin.post(f"{production.path}/invite/regenerate")

    response = outsider.post("/productions/join", json={"code": production.invite_code})

    assert read_error(response) == (404, "invalid_code")


def test_r10_regenerated_code_admits_crew(admin, production, outsider):
    code = read_json(admin.post(f"{production.path}/invite/regenerate"))["inviteCode"]

    assert read_json(outsider.post("/productions/join", json={"code": code}))["id"] == production.id


def test_lookups_and_joins_share_one_rate_limit(outsider, settings, monkeypatch):
    monkeypatch.setattr(settings, "invite_limit_per_user", "1/hour")
    outsider.get("/invites/ZZZZZZZZ")

    response = outsider.post("/productions/join", json={"code": "ZZZZZZZZ"})

    assert read_error(response) == (429, "rate_limited")
