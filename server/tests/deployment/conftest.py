"""Fixtures that run the server as separate processes, with PostgreSQL, Redis and SMTP."""

import asyncio
import secrets
from contextlib import contextmanager

import pytest
import redis

from tests.conftest import REDIS_URL, build_database_url, run_statement
from tests.deployment.accounts import create_account
from tests.deployment.deployment import Deployment
from tests.deployment.mailbox import Mailbox


def execute_maintenance_sql(*arguments):
    return asyncio.run(run_statement(build_database_url("postgres"), *arguments))


@contextmanager
def open_deployment(directory):
    name = f"pullsheet_test_{secrets.token_hex(6)}"
    execute_maintenance_sql(f"CREATE DATABASE {name}")
    deployment = Deployment(directory, build_database_url(name), REDIS_URL)
    try:
        deployment.run_script("alembic upgrade head")
        yield deployment
    finally:
        deployment.stop()
        execute_maintenance_sql(f"DROP DATABASE {name} WITH (FORCE)")
        with redis.Redis.from_url(REDIS_URL) as client:
            for key in client.scan_iter(f"{deployment.redis_key_prefix}*"):
                client.delete(key)


@pytest.fixture(scope="package")
def deployment(tmp_path_factory):
    with open_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture
def private_deployment(tmp_path):
    """A migrated deployment with no processes, for a test that damages or replaces its data."""
    with open_deployment(tmp_path) as deployment:
        yield deployment


@pytest.fixture(scope="package")
def api(deployment):
    return deployment.start_api().wait_until_ready()


@pytest.fixture(scope="package")
def second_api(deployment):
    return deployment.start_api().wait_until_ready()


@pytest.fixture(scope="package")
def worker(deployment):
    return deployment.start_worker().wait_until_ready()


@pytest.fixture(scope="package")
def mailbox(deployment, worker):
    mailbox = Mailbox(deployment.smtp_port)
    mailbox.controller.start()
    yield mailbox
    mailbox.controller.stop()


@pytest.fixture
def account(api):
    return create_account(api)
