"""Fixtures that run the server as separate processes, with PostgreSQL, Redis and SMTP."""

import pytest

from tests.deployment.accounts import create_account
from tests.deployment.deployment import open_deployment
from tests.deployment.mailbox import Mailbox
from tests.helpers import create_jpeg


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


@pytest.fixture
def photo(account):
    """A photo of `account` that is larger than the minimum size for gzip."""
    production = account.create_production()
    return production.create_photo(production.create_prop(), content=create_jpeg((800, 600)))
