import pytest

from pullsheet.accounts.password_reset import MAIL_LEASE_DURATION
from tests.deployment.accounts import create_account, generate_email, log_in
from tests.deployment.processes import wait_until
from tests.helpers import PASSWORD, read_error, read_json

NEW_PASSWORD = "a new password"
INVALID_CODE = (400, "invalid_reset_code")


def request_reset(api, email, language="en"):
    return api.client.post("/auth/password-reset", json={"email": email, "language": language})


def confirm_reset(api, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return api.client.post("/auth/password-reset/confirm", json=body)


def expire_mail_lease(deployment, account):
    statement = (
        "UPDATE password_reset_codes SET mail_due_at = mail_due_at - $2::interval"
        " WHERE user_id = $1"
    )
    deployment.execute_sql(statement, account.id, MAIL_LEASE_DURATION)


@pytest.fixture
def code(api, account, mailbox):
    request_reset(api, account.email)
    return mailbox.wait_for_reset_code(account.email)


def test_mailed_code_sets_a_new_password(api, account, code):
    confirm_reset(api, account.email, code)

    assert log_in(api, account.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_the_existing_sessions(api, account, code):
    confirm_reset(api, account.email, code)

    assert account.get("/me").status_code == 401


def test_reset_returns_a_new_session(api, account, code):
    account.token = read_json(confirm_reset(api, account.email, code))["token"]

    assert read_json(account.get("/me")) == account.user


def test_code_ignores_spaces_and_dashes(api, account, code):
    assert confirm_reset(api, account.email, f" {code[:4]} - {code[4:]}").status_code == 200


def test_code_works_once(api, account, code):
    confirm_reset(api, account.email, code)

    assert read_error(confirm_reset(api, account.email, code)) == INVALID_CODE


def test_code_does_not_reset_another_account(api, mailbox, code):
    other_account = create_account(api)
    request_reset(api, other_account.email)
    mailbox.wait_for_mail(other_account.email)

    assert read_error(confirm_reset(api, other_account.email, code)) == INVALID_CODE


def test_expired_code_is_refused(deployment, api, account, code):
    statement = "UPDATE password_reset_codes SET expires_at = now() WHERE user_id = $1"
    deployment.execute_sql(statement, account.id)

    assert read_error(confirm_reset(api, account.email, code)) == INVALID_CODE


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(api, account, code, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_reset(api, account.email, "0")

    assert confirm_reset(api, account.email, code).status_code == expected_status


def test_new_request_invalidates_the_previous_code(api, account, code):
    request_reset(api, account.email)

    assert read_error(confirm_reset(api, account.email, code)) == INVALID_CODE


def test_password_change_invalidates_the_code(api, account, code):
    account.post("/me/password", json={"currentPassword": PASSWORD, "newPassword": "x" * 8})

    assert read_error(confirm_reset(api, account.email, code)) == INVALID_CODE


def test_unknown_email_gets_the_same_response(api, account):
    responses = [request_reset(api, email) for email in (account.email, generate_email())]

    assert [(response.status_code, response.text) for response in responses] == [(202, "null")] * 2


def test_mail_is_retried_after_a_temporary_smtp_failure(api, account, mailbox):
    mailbox.deferred_recipients.add(account.email)

    request_reset(api, account.email)

    code = mailbox.wait_for_reset_code(account.email)
    assert account.email not in mailbox.deferred_recipients
    assert confirm_reset(api, account.email, code).status_code == 200


def test_mail_is_sent_after_the_worker_was_killed_while_sending_it(
    deployment, api, worker, account, mailbox
):
    mailbox.stalled_recipients.add(account.email)
    request_reset(api, account.email)
    wait_until(lambda: account.email not in mailbox.stalled_recipients)

    worker.kill()
    worker.start().wait_until_ready()
    expire_mail_lease(deployment, account)
    deployment.enqueue_task("accounts.send_password_reset_mails")

    code = mailbox.wait_for_reset_code(account.email)
    assert confirm_reset(api, account.email, code).status_code == 200


def test_delivered_code_is_not_replaced_later(deployment, api, account, mailbox, code):
    other_account = create_account(api)

    expire_mail_lease(deployment, account)
    request_reset(api, other_account.email)
    mailbox.wait_for_mail(other_account.email)

    assert confirm_reset(api, account.email, code).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("en", "Reset your Pullsheet password"),
        ("fr", "Réinitialisez votre mot de passe Pullsheet"),
        ("de", "Pullsheet-Passwort zurücksetzen"),
        ("es", "Restablece tu contraseña de Pullsheet"),
    ],
)
def test_mail_is_in_the_requested_language(api, account, mailbox, language, expected_subject):
    request_reset(api, account.email, language)

    assert mailbox.wait_for_mail(account.email)["Subject"] == expected_subject


def test_display_name_stays_text_in_the_mail(api, mailbox):
    account = create_account(api, displayName="<b>{code}</b> & co")

    request_reset(api, account.email)

    mail = mailbox.wait_for_mail(account.email)
    assert "&lt;b&gt;{code}&lt;/b&gt; &amp; co" in mail.get_body(["html"]).get_content()
    assert "<b>{code}</b> & co" in mail.get_body(["plain"]).get_content()


def test_code_is_not_logged(api, worker, account, code):
    confirm_reset(api, account.email, code)

    assert code not in api.read_log() + worker.read_log()
