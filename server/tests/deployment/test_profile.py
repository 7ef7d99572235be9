import pytest

from tests.deployment.accounts import create_account, log_in
from tests.helpers import PASSWORD, read_error, read_json

NEW_PASSWORD = "a new password"


def change_password(account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return account.post("/me/password", json=body)


def delete_account(account, password=PASSWORD):
    return account.post("/me/delete", json={"password": password})


@pytest.fixture(scope="module")
def colleague(api):
    return create_account(api)


def test_new_name_reaches_the_feed_of_a_colleague(account, colleague):
    production = account.create_production(colleague)
    cursor = production.poll(colleague).json()["cursor"]

    account.patch("/me", json={"displayName": " Prop Master "})

    members = production.poll(colleague, cursor=cursor).json()["members"]
    assert {member["displayName"] for member in members} == {"Prop Master", "Dresser"}


def test_new_password_replaces_the_old_one(api, account):
    change_password(account)

    assert log_in(api, account.email, NEW_PASSWORD).status_code == 200
    assert log_in(api, account.email, PASSWORD).status_code == 401


def test_new_password_revokes_only_the_other_sessions(api, account):
    other_session = account.start_session(api)

    change_password(account)

    assert other_session.get("/me").status_code == 401
    assert account.get("/me").status_code == 200


def test_password_change_needs_the_current_password(account):
    assert read_error(change_password(account, "wrong")) == (403, "wrong_password")


def test_account_deletion_needs_the_password(account):
    assert read_error(delete_account(account, "wrong")) == (403, "wrong_password")


def test_deleted_account_has_no_access(api, account):
    delete_account(account)

    assert account.get("/me").status_code == 401
    assert log_in(api, account.email).status_code == 401


def test_props_of_a_deleted_account_remain_without_an_author(account, colleague):
    production = colleague.create_production(account)
    account.upload_photo(production.create_prop(account))
    cursor = production.poll(colleague).json()["cursor"]

    delete_account(account)

    [prop] = production.poll(colleague, cursor=cursor).json()["props"]
    assert (prop["createdBy"], prop["photos"][0]["uploadedBy"]) == (None, None)


def test_history_of_a_deleted_account_remains_without_a_name(account, colleague):
    prop = colleague.create_production(account).create_prop(account)

    delete_account(account)

    [event] = read_json(colleague.get(f"/props/{prop['id']}/events"))
    assert (event["type"], event["userDisplayName"]) == ("created", None)


def test_sole_admin_is_told_which_productions_block_the_deletion(account):
    account.create_production()

    response = delete_account(account)

    assert read_error(response) == (409, "sole_admin")
    assert response.json()["productionNames"] == ["Night Shift"]
