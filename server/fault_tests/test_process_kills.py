"""Kills each server process in turn while the app's sync engine uploads 400 photos."""

import json
import os
import signal
from types import SimpleNamespace

import pytest

from tests.deployment.accounts import create_account
from tests.deployment.processes import SERVER_DIRECTORY, Process, wait_until
from tests.helpers import create_jpeg, read_json

PHOTO_COUNT = 400
UPLOAD_TIMEOUT_SECONDS = 240


class UploadingPhone(Process):
    """Runs tests/sync/uploadPhotos.ts, which prints one JSON object for each event."""

    def __init__(self, directory, account, production):
        photo_path = directory / "photo.jpg"
        photo_path.write_bytes(create_jpeg(size=(800, 600)))
        options = {
            "apiUrl": str(account.client.base_url),
            "authentication": {"token": account.token, "user": account.user},
            "productionId": production.id,
            "photoPath": str(photo_path),
            "photoCount": PHOTO_COUNT,
        }
        super().__init__(
            ["node", "--import", "tsx", "tests/sync/uploadPhotos.ts", json.dumps(options)],
            directory / "phone.log",
            lambda phone: phone.list_events("captured"),
            cwd=SERVER_DIRECTORY.parent,
            env={**os.environ, "TMPDIR": str(directory)},
        )

    def list_events(self, event_type):
        complete_lines = self.read_log().split("\n")[:-1]
        events = [json.loads(line) for line in complete_lines if line.startswith("{")]
        return [event for event in events if event["type"] == event_type]

    def wait_for_uploads(self, upload_count):
        wait_until(
            lambda: len(self.list_events("uploaded")) >= upload_count or not self.is_running(),
            UPLOAD_TIMEOUT_SECONDS,
        )

    def interrupt_upload(self, process, upload_count, signal_number=signal.SIGKILL):
        self.wait_for_uploads(upload_count)
        process.kill(signal_number)
        assert upload_count <= len(self.list_events("uploaded")) < PHOTO_COUNT, self.read_log()


@pytest.fixture(scope="module")
def interrupted_upload(deployment, postgres, redis):
    api = deployment.start_api().wait_until_ready()
    worker = deployment.start_worker().wait_until_ready()
    production = create_account(api).create_production()
    phone = UploadingPhone(deployment.directory, production.admin, production)
    try:
        phone.start().wait_until_ready()

        phone.interrupt_upload(worker, upload_count=30)
        worker.start()

        phone.interrupt_upload(api, upload_count=80)
        worker.wait_until_ready()
        api.start().wait_until_ready()

        phone.interrupt_upload(redis, upload_count=160)
        phone.wait_for_uploads(220)
        redis.start().wait_until_ready()

        # SIGQUIT aborts every backend and forces crash recovery. SIGKILL would miss the backends,
        # which have their own process groups.
        phone.interrupt_upload(postgres, upload_count=280, signal_number=signal.SIGQUIT)
        wait_until(lambda: any(event["status"] == 503 for event in phone.list_events("polled")))
        postgres.start().wait_until_ready()

        wait_until(lambda: not phone.is_running(), UPLOAD_TIMEOUT_SECONDS)
    finally:
        phone.kill()
    return SimpleNamespace(phone=phone, production=production)


def test_queue_drains_without_user_action(interrupted_upload):
    [event] = interrupted_upload.phone.list_events("finished")

    assert event["waitingChanges"] == []


def test_every_capture_is_stored_exactly_once(deployment, interrupted_upload):
    captures = interrupted_upload.phone.list_events("captured")

    rows = deployment.execute_sql(
        "SELECT props.id::text, photos.id::text FROM props LEFT JOIN photos ON prop_id = props.id"
        " ORDER BY serial_number"
    )

    assert len(captures) == PHOTO_COUNT
    assert [tuple(row) for row in rows] == [(item["propId"], item["photoId"]) for item in captures]


def test_no_history_event_is_duplicated(deployment, interrupted_upload):
    rows = deployment.execute_sql("SELECT type::text, count(*) FROM prop_events GROUP BY type")

    assert dict(rows) == {"created": PHOTO_COUNT, "photo_added": PHOTO_COUNT}


def test_every_photo_row_has_its_files(deployment, interrupted_upload):
    rows = deployment.execute_sql("SELECT storage_key, thumbnail_key, byte_count FROM photos")

    assert len(rows) == PHOTO_COUNT
    for storage_key, thumbnail_key, byte_count in rows:
        assert (deployment.media_directory / storage_key).stat().st_size == byte_count
        assert (deployment.media_directory / thumbnail_key).stat().st_size > 0


def test_replica_has_every_photo(interrupted_upload):
    [event] = interrupted_upload.phone.list_events("finished")
    captures = interrupted_upload.phone.list_events("captured")

    assert sorted(event["photoIds"]) == sorted(capture["photoId"] for capture in captures)


def test_worker_reconnects_to_the_restarted_redis(interrupted_upload):
    production = interrupted_upload.production
    admin = production.admin

    job = read_json(admin.post(f"{production.path}/documents", json={"kind": "pull_list"}))

    assert wait_until(lambda: read_json(admin.get(f"/documents/{job['id']}"))["status"] == "done")
