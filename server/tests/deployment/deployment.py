"""The server's processes, started with the commands in docs/operations.md."""

import os
import secrets
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx
import redis

from tests.deployment.processes import SERVER_DIRECTORY, Process, find_free_port, is_port_open
from tests.storage import REDIS_URL, create_temporary_database, execute_statement


class Deployment:
    def __init__(self, directory, database_url, redis_url):
        self.directory = directory
        self.database_url = database_url
        self.media_directory = directory / "media"
        self.smtp_port = find_free_port()
        self.redis_key_prefix = f"pullsheet_test_{secrets.token_hex(6)}"
        self.environment = {
            "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
            "PYTHONUNBUFFERED": "1",
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_url,
            "SECRET_KEY": secrets.token_hex(32),
            "MEDIA_DIRECTORY": str(self.media_directory),
            "PUBLIC_URL": "https://props.example.com",
            "REDIS_KEY_PREFIX": self.redis_key_prefix,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self.smtp_port),
            "SMTP_SECURITY": "none",
        }
        self._processes = []

    def execute_sql(self, statement, *arguments):
        return execute_statement(self.database_url, statement, *arguments)

    def run_script(self, script, **variables):
        result = subprocess.run(
            ["sh", "-ec", script],
            cwd=SERVER_DIRECTORY,
            env=self._build_environment(variables),
            capture_output=True,
            text=True,
        )
        assert result.returncode == 0, result.stdout + result.stderr
        return result.stdout

    def enqueue_task(self, name):
        self.run_script(f"celery --app pullsheet.worker call {name}")

    def start_api(self, **variables):
        """Return the process, whose `client` attribute sends requests to it."""
        port = find_free_port()
        command = ["uvicorn", "pullsheet.main:create_app", "--factory", "--port", port]
        api = self._start_process(command, lambda _: is_port_open(port), variables)
        api.client = httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False)
        return api

    def start_worker(self, **variables):
        command = ["celery", "--app", "pullsheet.worker", "worker", "--concurrency", 1]
        return self._start_process(
            command, lambda worker: " ready." in worker.read_log(), variables
        )

    def stop(self):
        for process in self._processes:
            process.kill()

    def _start_process(self, command, is_ready, variables):
        log_path = self.directory / f"{len(self._processes)}-{command[0]}.log"
        process = Process(command, log_path, is_ready, env=self._build_environment(variables))
        self._processes.append(process)
        return process.start()

    def _build_environment(self, variables):
        libpq_variables = {key: value for key, value in os.environ.items() if key.startswith("PG")}
        return {"HOME": str(Path.home()), **libpq_variables, **self.environment, **variables}


@contextmanager
def open_deployment(directory):
    """Yield a migrated deployment with no processes, and delete its data on exit."""
    with create_temporary_database() as database_url:
        deployment = Deployment(directory, database_url, REDIS_URL)
        try:
            deployment.run_script("alembic upgrade head")
            yield deployment
        finally:
            deployment.stop()
            with redis.Redis.from_url(REDIS_URL) as client:
                for key in client.scan_iter(f"{deployment.redis_key_prefix}*"):
                    client.delete(key)
