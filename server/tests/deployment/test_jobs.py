from pullsheet.worker import celery_app
from tests.deployment.accounts import create_account
from tests.deployment.processes import wait_until


def test_every_scheduled_task_is_registered(settings):
    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in celery_app.conf.beat_schedule.values()} < {*celery_app.tasks}


def test_only_expired_credentials_are_deleted(deployment, api, worker, account):
    expired_account = create_account(api)
    for email in (account.email, expired_account.email):
        api.client.post("/auth/password-reset", json={"email": email})
    for table in ("user_sessions", "password_reset_codes"):
        statement = f"UPDATE {table} SET expires_at = now() WHERE user_id = $1"
        deployment.execute_sql(statement, expired_account.id)

    def count_credentials(user):
        statement = (
            "SELECT FROM user_sessions WHERE user_id = $1"
            " UNION ALL SELECT FROM password_reset_codes WHERE user_id = $1"
        )
        return len(deployment.execute_sql(statement, user.id))

    deployment.enqueue_task("accounts.delete_expired_credentials")

    wait_until(lambda: count_credentials(expired_account) == 0)
    assert count_credentials(account) == 2


def test_file_deletion_job_deletes_only_recorded_files(deployment, api, worker):
    recorded_path = deployment.media_directory / "recorded.jpg"
    unknown_path = deployment.media_directory / "unknown.jpg"
    recorded_path.touch()
    unknown_path.touch()
    statement = "INSERT INTO pending_file_deletions (storage_key) VALUES ($1)"
    deployment.execute_sql(statement, recorded_path.name)

    deployment.enqueue_task("photos.retry_file_deletions")

    wait_until(lambda: not recorded_path.exists())
    assert unknown_path.exists()
