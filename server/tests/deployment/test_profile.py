import pytest

from tests.deployment.accounts import create_account, log_in
from tests.helpers import PASSWORD, read_error

NEW_PASSWORD = "a new password"


def change_password(account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return account.post("/me/password", json=body)


@pytest.fixture(scope="module")
def colleague(api):
    return create_account(api)


def test_new_name_reaches_the_feed_of_a_colleague(account, colleague):
    production = account.create_production(colleague)
    cursor = production.get_cursor()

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
    assert read_error(account.delete_account("wrong")) == (403, "wrong_password")


def test_deleted_account_has_no_access(api, account):
    account.delete_account()

    assert account.get("/me").status_code == 401
    assert log_in(api, account.email).status_code == 401


def test_props_of_a_deleted_account_remain_without_an_author(account, colleague):
    production = colleague.create_production(account)
    account.upload_photo(production.create_prop(account))
    cursor = production.get_cursor()

    account.delete_account()

    [prop] = production.poll(colleague, cursor=cursor).json()["props"]
    assert (prop["createdBy"], prop["photos"][0]["uploadedBy"]) == (None, None)


def test_sole_admin_is_told_which_productions_block_the_deletion(account):
    account.create_production()

    response = account.delete_account()

    assert read_error(response) == (409, "sole_admin")
    assert response.json()["productionNames"] == ["Night Shift"]
