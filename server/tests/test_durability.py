import errno
import os
from pathlib import Path

import pytest

from pullsheet.photos import tasks
from tests.helpers import read_error


def raise_disk_full(*_, **__):
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


@pytest.fixture
def fail_commits(execute_sql):
    """Make PostgreSQL refuse the COMMIT of every transaction that takes a revision."""

    def create_trigger():
        execute_sql(
            "CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql "
            "AS $$ BEGIN RAISE 'commit refused'; END $$"
        )
        execute_sql(
            "CREATE CONSTRAINT TRIGGER fail_commit AFTER UPDATE ON productions "
            "INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()"
        )

    yield create_trigger
    execute_sql("DROP FUNCTION fail_commit CASCADE")


def test_failed_commit_is_not_acknowledged(production, fail_commits):
    fail_commits()

    assert read_error(production.post("/props")) == (503, "service_unavailable")
    assert production.list_props() == []


def test_failed_deletion_keeps_the_files(admin, production, prop, fail_commits):
    photo = production.create_photo(prop)
    fail_commits()

    assert production.delete_props(prop).status_code == 503
    assert admin.get(f"/photos/{photo['id']}").status_code == 200


def test_full_disk_stores_no_row_and_no_file(admin, production, prop, list_new_files, monkeypatch):
    monkeypatch.setattr(os, "fsync", raise_disk_full)

    response = admin.upload_photo(prop)

    assert read_error(response) == (503, "service_unavailable")
    assert (production.get_prop(prop)["photos"], list_new_files()) == ([], set())


def test_acknowledged_files_and_their_directory_are_synced(
    production, prop, list_new_files, monkeypatch
):
    synced_inodes = set()
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: synced_inodes.add(os.fstat(descriptor).st_ino)
    )

    production.create_photo(prop)

    photo_path, thumbnail_path = list_new_files()
    assert {
        path.stat().st_ino for path in (photo_path, thumbnail_path, photo_path.parent)
    } <= synced_inodes


def test_r8_failed_file_deletion_is_retried(production, prop, list_new_files, monkeypatch):
    production.create_photo(prop)
    with monkeypatch.context() as patch:
        patch.setattr(Path, "unlink", raise_disk_full)
        production.delete_props(prop)
    assert len(list_new_files()) == 2

    tasks.retry_file_deletions()

    assert list_new_files() == set()


def test_finished_file_deletion_leaves_no_record(production, prop, execute_sql):
    production.create_photo(prop)

    production.delete_props(prop)

    assert execute_sql("SELECT * FROM pending_file_deletions") == []


def test_retry_job_keeps_files_that_the_database_does_not_know(settings):
    unknown_path = settings.media_directory / "unknown.jpg"
    unknown_path.touch()

    tasks.retry_file_deletions()

    assert unknown_path.exists()
