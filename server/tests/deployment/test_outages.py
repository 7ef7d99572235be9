import shutil
import socket
from contextlib import contextmanager

import pytest

from tests.deployment.accounts import create_account, generate_email, log_in
from tests.deployment.sockets import REVISION_CHANGED_PACKET, open_subscription
from tests.helpers import read_error, read_json
from tests.storage import execute_maintenance_sql

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture(scope="module", params=["refusing", "unresponsive"])
def api_without_redis(request, deployment):
    with socket.socket() as redis_socket:
        redis_socket.bind(("127.0.0.1", 0))
        if request.param == "unresponsive":
            redis_socket.listen()
        api = deployment.start_api(REDIS_URL=f"redis://127.0.0.1:{redis_socket.getsockname()[1]}")
        yield api.wait_until_ready()
        api.kill()


@pytest.fixture
def private_api(private_deployment):
    return private_deployment.start_api().wait_until_ready()


@contextmanager
def refuse_database_connections(deployment):
    [[database_name]] = deployment.execute_sql("SELECT current_database()")
    execute_maintenance_sql(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
    execute_maintenance_sql(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
        " WHERE datname = $1 AND backend_type = 'client backend'",
        database_name,
    )
    yield
    execute_maintenance_sql(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")


def test_api_is_ready_without_redis(api_without_redis):
    assert api_without_redis.client.get("/ready").status_code == 200


def test_prop_can_be_pulled_without_redis(api_without_redis, account):
    account = account.start_session(api_without_redis)
    production = account.create_production()

    photo = account.upload_photo(production.create_prop(account)).json()

    assert production.poll(account).json()["props"][0]["photos"] == [photo]


def test_sign_in_is_limited_without_redis(api_without_redis):
    email = generate_email()

    responses = [log_in(api_without_redis, email) for _ in range(11)]

    assert [response.status_code for response in responses] == [401] * 10 + [429]


def test_events_reach_the_same_process_without_redis(api_without_redis):
    account = create_account(api_without_redis)
    production = account.create_production()

    with open_subscription(api_without_redis, account, production) as subscription:
        production.create_prop(account)

        assert subscription.receive_packet() == REVISION_CHANGED_PACKET


def test_reset_requested_without_redis_is_mailed_by_the_periodic_job(
    deployment, api_without_redis, account, mailbox
):
    api_without_redis.client.post("/auth/password-reset", json={"email": account.email})

    deployment.enqueue_task("accounts.send_password_reset_mails")

    assert mailbox.wait_for_reset_code(account.email).isdigit()


def test_database_outage_gives_503_until_it_ends(private_deployment, private_api):
    account = create_account(private_api)
    production = account.create_production()
    prop = production.create_prop(account)

    with refuse_database_connections(private_deployment):
        responses = [
            production.poll(account),
            account.upload_photo(prop),
            log_in(private_api, account.email),
            private_api.client.get("/ready"),
        ]

    assert [read_error(response) for response in responses] == [UNAVAILABLE] * 4
    assert account.upload_photo(prop).is_success


def test_unwritable_media_directory_gives_503_and_no_photo_row(private_deployment, private_api):
    account = create_account(private_api)
    prop = account.create_production().create_prop()
    (private_deployment.media_directory / "photos").write_text("not a directory")

    assert read_error(account.upload_photo(prop)) == UNAVAILABLE
    assert read_json(account.get(f"/props/{prop['id']}"))["photos"] == []


def test_api_is_not_ready_without_its_media_directory(private_deployment, private_api):
    shutil.rmtree(private_deployment.media_directory)

    assert read_error(private_api.client.get("/ready")) == UNAVAILABLE
