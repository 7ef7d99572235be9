import unicodedata
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from tests.deployment.accounts import create_account, generate_email, log_in, sign_up
from tests.helpers import read_error, read_json


def set_session_expiry(deployment, account, expires_at):
    statement = "UPDATE user_sessions SET expires_at = $1 WHERE user_id = $2"
    deployment.execute_sql(statement, expires_at, account.id)


def get_session_expiry(deployment, account):
    statement = "SELECT expires_at FROM user_sessions WHERE user_id = $1"
    return deployment.execute_sql(statement, account.id)[0][0]


def test_token_from_sign_up_identifies_the_user(account):
    assert read_json(account.get("/me")) == account.user


def test_email_ignores_case_and_surrounding_spaces(api, account):
    assert log_in(api, f" {account.email.upper()} ").json()["user"] == account.user


def test_registered_email_cannot_sign_up_again(api, account):
    assert read_error(sign_up(api, email=account.email.upper())) == (409, "email_taken")


@pytest.mark.parametrize(
    "fields",
    [
        {"email": "dresser"},
        {"password": "x" * 7},
        {"password": "x" * 257},
        {"displayName": "  "},
        {"displayName": "a\x00b"},
    ],
)
def test_invalid_sign_up_is_refused(api, fields):
    assert read_error(sign_up(api, **fields)) == (422, "invalid_input")


def test_wrong_password_is_refused(api, account):
    assert read_error(log_in(api, account.email, "wrong")) == (401, "invalid_credentials")


def test_unknown_email_gets_the_response_of_a_wrong_password(api, account):
    assert log_in(api, generate_email()).json() == log_in(api, account.email, "wrong").json()


def test_password_bytes_after_the_72nd_are_compared(api):
    account = create_account(api, password="x" * 72 + "a")

    assert log_in(api, account.email, "x" * 72 + "b").status_code == 401


def test_password_matches_in_either_unicode_form(api):
    account = create_account(api, password=unicodedata.normalize("NFC", "étagère 1"))

    assert log_in(api, account.email, unicodedata.normalize("NFD", "étagère 1")).status_code == 200


def test_token_signed_with_another_key_is_refused(account):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    account.token = jwt.encode(claims, jwt.Key.from_secret("x" * 32, "HS256"), "HS256")

    assert read_error(account.get("/me")) == (401, "invalid_token")


def test_logout_revokes_the_token(account):
    account.post("/auth/logout")

    assert read_error(account.get("/me")) == (401, "invalid_token")


def test_logout_keeps_the_other_sessions(api, account):
    other_session = account.start_session(api)

    account.post("/auth/logout")

    assert read_json(other_session.get("/me")) == account.user


def test_expired_session_is_refused(deployment, account):
    set_session_expiry(deployment, account, datetime.now(UTC))

    assert read_error(account.get("/me")) == (401, "invalid_token")


def test_request_extends_the_session(deployment, account):
    set_session_expiry(deployment, account, datetime.now(UTC) + timedelta(hours=1))

    read_json(account.get("/me"))

    assert get_session_expiry(deployment, account) > datetime.now(UTC) + timedelta(days=89)


def test_unchanged_poll_extends_the_session(deployment, account):
    production = account.create_production()
    cursor = production.get_cursor()
    set_session_expiry(deployment, account, datetime.now(UTC) + timedelta(hours=1))

    production.poll(account, cursor=cursor)

    assert get_session_expiry(deployment, account) > datetime.now(UTC) + timedelta(days=89)


def test_recently_extended_session_is_not_written(deployment, account):
    expected_expiry = get_session_expiry(deployment, account)

    read_json(account.get("/me"))

    assert get_session_expiry(deployment, account) == expected_expiry
