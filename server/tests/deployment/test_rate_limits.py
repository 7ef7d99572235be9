import pytest

from tests.deployment.accounts import create_account, generate_email, log_in, sign_up
from tests.helpers import read_error, read_json, run_concurrently

RATE_LIMITED = (429, "rate_limited")
CREW_SIZE = 60


@pytest.fixture(scope="module")
def strict_api(deployment):
    api = deployment.start_api(
        REDIS_KEY_PREFIX=f"{deployment.redis_key_prefix}-strict",
        LOGIN_LIMIT_PER_EMAIL_AND_ADDRESS="2/hour",
        LOGIN_LIMIT_PER_EMAIL="3/hour",
        LOGIN_LIMIT_PER_ADDRESS="5/hour",
        SIGNUP_LIMIT_PER_ADDRESS="1/hour",
        INVITE_LIMIT_PER_USER="2/hour",
    )
    yield api.wait_until_ready()
    api.kill()


def test_eleventh_failed_sign_in_is_refused_across_processes(api, second_api):
    email = generate_email()

    responses = [log_in(process, email) for process in [api, second_api] * 5 + [second_api]]

    assert [response.status_code for response in responses] == [401] * 10 + [429]


def test_correct_password_is_refused_past_the_limit(strict_api, account):
    for _ in range(2):
        log_in(strict_api, account.email, "wrong", "192.0.2.1")

    assert read_error(log_in(strict_api, account.email, address="192.0.2.1")) == RATE_LIMITED


def test_failures_at_one_address_do_not_lock_out_another(strict_api, account):
    for _ in range(4):
        log_in(strict_api, account.email, "wrong", "192.0.2.2")

    assert log_in(strict_api, account.email, address="192.0.2.3").status_code == 200


def test_failures_from_all_addresses_share_a_limit(strict_api, account):
    for index in range(3):
        log_in(strict_api, account.email, "wrong", f"198.51.100.{index}")

    assert read_error(log_in(strict_api, account.email, address="192.0.2.4")) == RATE_LIMITED


def test_addresses_of_one_ipv6_network_share_a_limit(strict_api, account):
    for index in range(2):
        log_in(strict_api, account.email, "wrong", f"2001:db8::{index}")

    assert read_error(log_in(strict_api, account.email, address="2001:db8::9")) == RATE_LIMITED


def test_successful_sign_ins_are_not_failures(strict_api, account):
    responses = [log_in(strict_api, account.email, address="192.0.2.5") for _ in range(4)]

    assert [response.status_code for response in responses] == [200] * 4


def test_concurrent_failures_do_not_exceed_the_limit(strict_api, account):
    responses = run_concurrently(
        *[lambda: log_in(strict_api, account.email, "wrong", "192.0.2.6")] * 5
    )

    assert sorted(response.status_code for response in responses) == [401, 401, 429, 429, 429]


def test_one_address_cannot_try_unlimited_emails(strict_api):
    responses = [log_in(strict_api, generate_email(), address="192.0.2.7") for _ in range(6)]

    assert [response.status_code for response in responses] == [401] * 5 + [429]


def test_password_confirmation_counts_as_a_sign_in(strict_api, account):
    account.client = strict_api.client
    for _ in range(2):
        account.delete_account("wrong")

    assert read_error(account.delete_account()) == RATE_LIMITED


def test_sign_ups_are_limited(strict_api):
    create_account(strict_api)

    assert read_error(sign_up(strict_api)) == RATE_LIMITED


def test_crew_behind_one_address_can_sign_up_and_join_together(api, account):
    invite_code = account.create_production().invite_code

    def sign_up_and_join():
        member = create_account(api)
        read_json(member.get(f"/invites/{invite_code}"))
        return read_json(member.join_production(invite_code))["role"]

    assert run_concurrently(*[sign_up_and_join] * CREW_SIZE) == ["member"] * CREW_SIZE


def test_reset_requests_for_one_email_are_limited(api):
    body = {"email": generate_email()}

    responses = [api.client.post("/auth/password-reset", json=body) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


def test_invite_lookups_and_joins_share_a_limit(strict_api, account):
    account.client = strict_api.client
    for _ in range(2):
        account.get("/invites/ABCDEFGH")

    response = account.join_production("ABCDEFGH")

    assert read_error(response) == RATE_LIMITED
