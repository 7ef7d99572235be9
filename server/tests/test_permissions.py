"""Every route, for every kind of caller."""

import re
from dataclasses import dataclass, field

import pytest
from fastapi.routing import iter_route_contexts

from pullsheet.reports.models import DocumentJob, DocumentStatus
from tests.helpers import PASSWORD, build_timestamp, create_jpeg, generate_id

# From the least to the most privileged.
CALLERS = ["anonymous", "outsider", "member", "manager", "admin"]


@dataclass
class Rule:
    method: str
    route: str
    minimum_caller: str
    # The status for `minimum_caller` and every caller above.
    status: int = 200
    # The target whose id fills the route's first parameter.
    target: str = "production"
    # Request options; "<name>" is replaced by the id of that target.
    options: dict = field(default_factory=dict)


def build_body(**fields):
    return {"json": fields}


def build_scoped_body(**fields):
    return build_body(productionId="<production>", **fields)


PRODUCTION_QUERY = {"params": {"productionId": "<production>"}}
NAME_BODY = build_body(name="Renamed")
EDIT_FIELDS = {"updatedAt": build_timestamp(1), "operationId": generate_id()}
UNKNOWN_EMAIL = "nobody@example.com"
RULES = [
    Rule("GET", "/health", "anonymous"),
    Rule("HEAD", "/health", "anonymous"),
    Rule("GET", "/ready", "anonymous"),
    Rule("GET", "/openapi.json", "anonymous"),
    Rule("GET", "/join/{code}", "anonymous", target="code"),
    Rule("POST", "/auth/signup", "anonymous", 422, options=build_body(email=UNKNOWN_EMAIL)),
    Rule(
        "POST", "/auth/login", "anonymous", options=build_body(email="<email>", password=PASSWORD)
    ),
    Rule(
        "POST",
        "/auth/password-reset",
        "anonymous",
        202,
        options=build_body(email=UNKNOWN_EMAIL, language="en"),
    ),
    Rule(
        "POST",
        "/auth/password-reset/confirm",
        "anonymous",
        422,
        options=build_body(email=UNKNOWN_EMAIL),
    ),
    Rule("POST", "/auth/logout", "outsider", 204),
    Rule("GET", "/me", "outsider"),
    Rule("PATCH", "/me", "outsider", options=build_body(displayName="Buyer")),
    Rule("POST", "/me/password", "outsider", 422, options=build_body(currentPassword=PASSWORD)),
    Rule("POST", "/me/delete", "outsider", 422, options=build_body()),
    Rule("GET", "/productions", "outsider"),
    Rule("POST", "/productions", "outsider", options=NAME_BODY),
    Rule("GET", "/invites/{code}", "outsider", target="code"),
    Rule("POST", "/productions/join", "outsider", options=build_body(code="<code>")),
    Rule("PATCH", "/productions/{id}", "admin", options=NAME_BODY),
    Rule("DELETE", "/productions/{id}", "admin", 204),
    Rule("POST", "/productions/{id}/invite/regenerate", "admin"),
    Rule(
        "PATCH", "/productions/{id}/members/{userId}", "admin", options=build_body(role="manager")
    ),
    Rule("DELETE", "/productions/{id}/members/{userId}", "admin", 204),
    Rule("GET", "/productions/{id}/changes", "member"),
    Rule("GET", "/warehouses", "member", options=PRODUCTION_QUERY),
    Rule(
        "POST",
        "/warehouses",
        "manager",
        options=build_scoped_body(name="Annex", colorIndex=0, iconIndex=0),
    ),
    Rule("PATCH", "/warehouses/{id}", "manager", target="warehouse", options=NAME_BODY),
    Rule("DELETE", "/warehouses/{id}", "manager", 204, target="warehouse"),
    Rule("GET", "/actors", "member", options=PRODUCTION_QUERY),
    Rule("POST", "/actors", "manager", options=build_scoped_body(name="Nurse")),
    Rule("PATCH", "/actors/{id}", "manager", target="actor", options=NAME_BODY),
    Rule("DELETE", "/actors/{id}", "manager", 204, target="actor"),
    Rule("GET", "/decors", "member", options=PRODUCTION_QUERY),
    Rule("POST", "/decors", "manager", options=build_scoped_body(name="Ward")),
    Rule("PATCH", "/decors/{id}", "manager", target="decor", options=NAME_BODY),
    Rule("DELETE", "/decors/{id}", "manager", 204, target="decor"),
    Rule("GET", "/props", "member", options=PRODUCTION_QUERY),
    Rule("POST", "/props", "member", options=build_scoped_body()),
    Rule("GET", "/props/{id}", "member", target="prop"),
    Rule(
        "PATCH",
        "/props/{id}",
        "member",
        target="prop",
        options=build_body(**EDIT_FIELDS, note="Wet"),
    ),
    Rule("GET", "/props/{id}/events", "member", target="prop"),
    Rule(
        "POST",
        "/props/bulk-edit",
        "member",
        options=build_scoped_body(
            **EDIT_FIELDS, edits=[{"propIds": ["<prop>"], "changes": {"note": "Wet"}}]
        ),
    ),
    Rule(
        "POST", "/props/bulk-delete", "manager", 204, options=build_scoped_body(propIds=["<prop>"])
    ),
    Rule(
        "POST",
        "/props/{id}/photos",
        "member",
        target="prop",
        options={"files": {"file": create_jpeg()}},
    ),
    Rule("GET", "/photos/{id}", "member", target="photo"),
    Rule("DELETE", "/photos/{id}", "manager", 204, target="photo"),
    Rule(
        "POST",
        "/productions/{production_id}/documents",
        "member",
        202,
        options=build_body(kind="pull_list"),
    ),
    Rule("GET", "/documents/{document_id}", "member", target="document"),
    Rule("GET", "/documents/{document_id}/file", "member", target="document"),
    Rule("GET", "/productions/{production_id}/export.csv", "member"),
    Rule("GET", "/productions/{production_id}/export.zip", "admin"),
]


@pytest.fixture
def target_ids(production, create_user, run_in_transaction):
    """The ids of rows that belong to a colleague, so that no caller owns them."""
    colleague = create_user("Colleague", production)
    prop = production.create_prop(colleague)
    production.create_photo(prop, colleague)

    async def insert_document(session):
        job = DocumentJob(
            production_id=production.id,
            options={"kind": "pull_list"},
            status=DocumentStatus.DONE,
            prop_count=1,
            content=b"%PDF",
        )
        session.add(job)
        await session.flush()
        return str(job.id)

    return {
        "production": production.id,
        "code": production.invite_code,
        "colleague": colleague.id,
        "email": colleague.email,
        "warehouse": production.create_warehouse()["id"],
        "actor": production.create_actor()["id"],
        "decor": production.create_decor()["id"],
        "prop": prop["id"],
        "photo": production.create_photo(prop, colleague)["id"],
        "document": run_in_transaction(insert_document),
    }


def replace_placeholders(value, target_ids):
    if isinstance(value, dict):
        return {key: replace_placeholders(item, target_ids) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_placeholders(item, target_ids) for item in value]
    is_placeholder = isinstance(value, str) and value.startswith("<")
    return target_ids[value.strip("<>")] if is_placeholder else value


def get_expected_status(rule, caller):
    if CALLERS.index(caller) >= CALLERS.index(rule.minimum_caller):
        return rule.status
    return 401 if caller == "anonymous" else 403


@pytest.mark.parametrize("rule", RULES, ids=lambda rule: f"{rule.method} {rule.route}")
def test_r3_route_authorizes_exactly_its_callers(
    rule, client, outsider, member, manager, admin, target_ids
):
    path = re.sub(
        r"\{\w+\}", target_ids[rule.target], rule.route.replace("{userId}", target_ids["colleague"])
    )
    options = replace_placeholders(rule.options, target_ids)
    callers = zip(CALLERS, [client, outsider, member, manager, admin], strict=True)

    # The refused callers go first, and an authorized request is idempotent.
    statuses = {
        name: caller.request(rule.method, path, **options).status_code for name, caller in callers
    }

    assert statuses == {name: get_expected_status(rule, name) for name in CALLERS}


def test_every_route_has_a_rule(client):
    routes = {
        (method, route.path)
        for route in iter_route_contexts(client.app.routes)
        for method in route.methods or ()
    }

    assert routes == {(rule.method, rule.route) for rule in RULES}
