"""Runs the backup and restore commands as docs/operations.md prints them."""

import re
import shutil
from types import SimpleNamespace

import pytest

from tests.deployment.accounts import create_account
from tests.deployment.deployment import open_deployment
from tests.deployment.processes import SERVER_DIRECTORY
from tests.helpers import read_error


def run_documented_script(deployment, heading):
    manual = (SERVER_DIRECTORY.parent / "docs" / "operations.md").read_text()
    script = re.search(rf"\n## {heading}\n.*?```sh\n(.*?)```", manual, re.DOTALL)[1]
    deployment.run_script(script, BACKUP_DIRECTORY=str(deployment.directory))


@pytest.fixture(scope="module")
def restored_server(tmp_path_factory):
    """A restored server whose revision has passed that of `old_cursor`, issued after the backup."""
    with open_deployment(tmp_path_factory.mktemp("restore")) as deployment:
        api = deployment.start_api().wait_until_ready()
        old_session = create_account(api)
        production = old_session.create_production()
        photo = old_session.upload_photo(production.create_prop(old_session, name="Kept")).json()
        run_documented_script(deployment, "Backup")
        production.create_prop(old_session, name="Lost")
        old_cursor = production.get_cursor()

        api.kill()
        shutil.rmtree(deployment.media_directory / "photos")
        run_documented_script(deployment, "Restore")
        api.start().wait_until_ready()

        account = old_session.start_session(api)
        for name in ("New 1", "New 2"):
            production.create_prop(account, name=name)
        yield SimpleNamespace(
            account=account,
            old_session=old_session,
            old_cursor=old_cursor,
            production=production,
            photo=photo,
        )


def test_restore_revokes_sessions(restored_server):
    assert read_error(restored_server.old_session.get("/me")) == (401, "invalid_token")


def test_cursor_from_before_the_restore_is_refused(restored_server):
    response = restored_server.production.poll(
        restored_server.account, cursor=restored_server.old_cursor
    )

    assert read_error(response) == (410, "invalid_cursor")


def test_rebuilt_replica_has_the_backup_and_the_later_writes(restored_server):
    props = restored_server.production.poll(restored_server.account).json()["props"]

    assert [prop["name"] for prop in props] == ["Kept", "New 1", "New 2"]


def test_photo_files_are_restored(restored_server):
    response = restored_server.account.get(f"/photos/{restored_server.photo['id']}")

    assert len(response.content) == restored_server.photo["bytes"]
