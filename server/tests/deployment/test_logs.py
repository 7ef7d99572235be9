import json

from tests.deployment.processes import wait_until
from tests.helpers import PASSWORD, read_json


def wait_for_record(api, response):
    request_id = response.headers["X-Request-ID"]
    lines = wait_until(lambda: [line for line in api.read_log().splitlines() if request_id in line])
    return json.loads(lines[0])


def test_request_is_logged_as_json_under_its_request_id(api):
    record = wait_for_record(api, api.client.get("/me"))

    assert (record["method"], record["route"], record["status"]) == ("GET", "/me", 401)


def test_request_id_of_a_proxy_is_kept(api):
    response = api.client.get("/me", headers={"X-Request-ID": "proxy-request-1"})

    assert wait_for_record(api, response)["request_id"] == "proxy-request-1"


def test_malformed_request_id_is_replaced(api):
    response = api.client.get("/me", headers={"X-Request-ID": "not an id"})

    assert response.headers["X-Request-ID"] != "not an id"


def test_successful_poll_is_not_logged(api, account):
    request_id = account.create_production().poll().headers["X-Request-ID"]

    wait_for_record(api, api.client.get("/me"))

    assert request_id not in api.read_log()


def test_log_holds_no_secrets(api, account):
    invite_code = account.create_production().invite_code

    read_json(account.get(f"/invites/{invite_code}"))
    api.client.get(f"/join/{invite_code}")
    wait_for_record(api, api.client.get(f"/join/{invite_code}/unknown?token={account.token}"))

    secrets = [invite_code, account.token, account.email, PASSWORD]
    assert [secret for secret in secrets if secret in api.read_log()] == []
