"""One application and one temporary database for the whole run.

Requests commit for real. Tests stay independent by creating their own users and productions.
"""

import secrets
from functools import partial
from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from passlib.hash import bcrypt_sha256
from sqlalchemy import Engine, event

from pullsheet.accounts.models import User
from pullsheet.accounts.sessions import create_session
from pullsheet.live.server import SELECT_ROOMS
from pullsheet.main import create_app
from pullsheet.productions.models import Membership, Role
from pullsheet.settings import get_settings
from tests.helpers import PASSWORD, ApiProduction, ApiUser
from tests.storage import REDIS_URL, create_temporary_database, execute_statement

# The minimum cost: the default takes 0.3 s for each hash and each verification.
PASSWORD_HASH = bcrypt_sha256.using(rounds=4).hash(PASSWORD)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory, pytestconfig):
    environment = {
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": f"pullsheet-test-{secrets.token_hex(6)}",
        "SECRET_KEY": secrets.token_hex(32),
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
        "PUBLIC_URL": "https://props.example.com",
        "LOG_LEVEL": "WARNING",
    }
    with pytest.MonkeyPatch.context() as patch:
        for name, value in environment.items():
            patch.setenv(name, value)
        get_settings.cache_clear()
        command.upgrade(Config(pytestconfig.rootpath / "alembic.ini"), "head")
        yield get_settings()


@pytest.fixture(scope="session")
def client(settings):
    """An anonymous client. It can be called from several threads at once."""
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture(scope="session")
def run_in_transaction(client):
    """Call `async function(session)` on the application's database, and commit."""

    async def run_function(function):
        async with client.app.state.database.begin() as session:
            return await function(session)

    return lambda function: client.portal.call(run_function, function)


@pytest.fixture(scope="session")
def execute_sql(settings):
    return partial(execute_statement, settings.database_url)


@pytest.fixture(scope="session")
def create_user(client, run_in_transaction):
    """Create a signed-in user, optionally as a member of `production`."""

    def create_signed_in_user(display_name="Dresser", production=None, role=Role.MEMBER):
        user_id = uuid4()
        email = f"{user_id}@example.com"

        async def insert_user(session):
            session.add(
                User(
                    id=user_id, email=email, display_name=display_name, password_hash=PASSWORD_HASH
                )
            )
            await session.flush()
            if production:
                session.add(Membership(production_id=production.id, user_id=user_id, role=role))
            return create_session(session, user_id)

        return ApiUser(client, str(user_id), email, run_in_transaction(insert_user))

    return create_signed_in_user


@pytest.fixture
def admin(create_user):
    return create_user("Production Designer")


@pytest.fixture
def production(admin):
    return ApiProduction(admin)


@pytest.fixture
def manager(create_user, production):
    return create_user("Prop Master", production, Role.MANAGER)


@pytest.fixture
def member(create_user, production):
    return create_user("Set Dresser", production)


@pytest.fixture
def outsider(create_user):
    return create_user("Outsider")


@pytest.fixture
def other_production(outsider):
    return ApiProduction(outsider, "Day Shift")


@pytest.fixture
def prop(production):
    return production.create_prop()


@pytest.fixture
def list_new_files(settings):
    """List the media files that were written since the test began and still exist."""

    def list_files():
        return {path for path in settings.media_directory.rglob("*") if path.is_file()}

    initial_files = list_files()
    return lambda: list_files() - initial_files


@pytest.fixture
def executed_statements():
    """The SQL statements that requests execute during the test."""
    statements = []

    def record_statement(_connection, _cursor, statement, _parameters, context, _is_many):
        # Live updates are sent by a background task, at any time after a write.
        if context.invoked_statement is not SELECT_ROOMS:
            statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)
