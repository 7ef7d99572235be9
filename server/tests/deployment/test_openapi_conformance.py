"""Schemathesis sends generated requests to every operation in openapi.json, as an Admin."""

import json
import random
import re

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from pullsheet.settings import Settings
from tests.deployment.accounts import create_account
from tests.deployment.processes import SERVER_DIRECTORY
from tests.helpers import PASSWORD, create_jpeg, read_json

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
BOUNDARY_STRINGS = [
    "a\x00b",
    "a\ud800b",
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
]
EXISTING_ID_PROBABILITY = 0.8
VALID_VALUE_PROBABILITY = 0.5
BOUNDARY_STRING_PROBABILITY = 0.1
# The coverage phase needs minutes to build its cases, and nearly all of them get 422.
CONFIGURATION = {"phases": {"coverage": {"enabled": False}}}

schema = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.json", config=schemathesis.Config.from_dict(CONFIGURATION)
)


class SeededProduction:
    """Random ids match no row, so most of them are replaced by the ids of this production."""

    def __init__(self, api):
        self.account = create_account(api)
        production = self.account.create_production()
        prop = production.create_prop()
        document = self.account.post(f"{production.path}/documents", json={"kind": "pull_list"})
        self._random = random.Random(0)
        self._valid_strings = {
            "code": production.invite_code,
            "cursor": "",
            "email": self.account.email,
            "password": PASSWORD,
        }
        self._ids = {
            "production": production.id,
            "warehouse": production.create_warehouse()["id"],
            "actor": production.create_actor()["id"],
            "decor": production.create_decor()["id"],
            "prop": prop["id"],
            "photo": production.create_photo(prop)["id"],
            "document": read_json(document)["id"],
            "user": self.account.id,
        }

    def adapt_case(self, case):
        # In a path such as /props/{id}, the first segment names the entity.
        entity_name = case.path.split("/")[1]
        case.path_parameters = {
            name: self._replace_values(entity_name if name == "id" else name, value)
            for name, value in case.path_parameters.items()
        }
        case.query = self._replace_values("", case.query)
        if case.media_type == "application/json" and isinstance(case.body, dict):
            body = self._replace_values("", case.body, BOUNDARY_STRING_PROBABILITY)
            # Schemathesis cannot process a lone surrogate, but sends bytes as they are.
            case.body = json.dumps(body).encode()
        elif (
            isinstance(case.body, dict)
            and "file" in case.body
            and self._random.random() < VALID_VALUE_PROBABILITY
        ):
            case.body["file"] = create_jpeg()

    def _replace_values(self, name, value, boundary_probability=0):
        if isinstance(value, dict):
            return {
                key: self._replace_values(key, item, boundary_probability)
                for key, item in value.items()
            }
        if isinstance(value, list):
            return [self._replace_values(name, item, boundary_probability) for item in value]
        if not isinstance(value, str):
            return value
        if UUID_PATTERN.fullmatch(value) and self._random.random() < EXISTING_ID_PROBABILITY:
            return next((id for entity, id in self._ids.items() if name.startswith(entity)), value)
        if name in self._valid_strings and self._random.random() < VALID_VALUE_PROBABILITY:
            return self._valid_strings[name]
        if self._random.random() < boundary_probability:
            return self._random.choice(BOUNDARY_STRINGS)
        return value


@pytest.fixture(scope="module")
def unlimited_api(deployment):
    limits = {name.upper(): "100000/hour" for name in Settings.model_fields if "_limit_" in name}
    api = deployment.start_api(**limits)
    yield api.wait_until_ready()
    api.kill()


@pytest.fixture
def seeded_production(unlimited_api, worker):
    return SeededProduction(unlimited_api)


@schema.parametrize()
@settings(max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_response_is_documented_and_not_a_server_error(case, seeded_production):
    account = seeded_production.account
    seeded_production.adapt_case(case)

    case.call_and_validate(
        base_url=str(account.client.base_url),
        headers={"Authorization": f"Bearer {account.token}"},
        checks=CHECKS,
    )
