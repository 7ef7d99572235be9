import re

import pytest

from tests.helpers import read_error, read_json, run_concurrently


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
    result = read_json(outsider.join_production(production.invite_code))

    assert (result["id"], result["role"]) == (production.id, "member")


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

    response = outsider.join_production(template.format(code[:4], code[4:]))

    assert read_json(response)["id"] == production.id


@pytest.mark.parametrize("code", ["ZZZZZZZZ", "short", "%00"])
def test_unknown_code_is_invalid(outsider, code):
    assert read_error(outsider.get(f"/invites/{code}")) == (404, "invalid_code")


def test_joining_again_keeps_the_role(production, manager):
    result = read_json(manager.join_production(production.invite_code))

    assert result["role"] == "manager"


def test_concurrent_joins_add_one_membership(production, outsider):
    responses = run_concurrently(*[lambda: outsider.join_production(production.invite_code)] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert len(production.read_page()["members"]) == 2


def test_r10_regenerating_invalidates_the_old_code(admin, production, outsider):
    admin.post(f"{production.path}/invite/regenerate")

    response = outsider.join_production(production.invite_code)

    assert read_error(response) == (404, "invalid_code")


def test_r10_regenerated_code_is_accepted(admin, production, outsider):
    code = read_json(admin.post(f"{production.path}/invite/regenerate"))["inviteCode"]

    assert read_json(outsider.join_production(code))["id"] == production.id
