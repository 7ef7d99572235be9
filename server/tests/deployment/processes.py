"""Child processes that a test starts and stops."""

import os
import signal
import socket
import subprocess
import time
from contextlib import suppress
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
WAIT_TIMEOUT_SECONDS = 90


def wait_until(get_result, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"Condition not met in {timeout_seconds} s"
        time.sleep(0.05)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class Process:
    """A restartable command in its own process group, with its output in `log_path`."""

    def __init__(self, command, log_path, is_ready, **popen_options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self._is_ready = is_ready
        self._popen_options = {"cwd": SERVER_DIRECTORY, **popen_options}
        self._child = None
        self._log_offset = 0

    def start(self):
        with self.log_path.open("ab") as log:
            self._log_offset = log.tell()
            self._child = subprocess.Popen(
                self.command, stdout=log, stderr=log, start_new_session=True, **self._popen_options
            )
        return self

    def wait_until_ready(self):
        wait_until(lambda: not self.is_running() or self._is_ready(self))
        assert self.is_running(), f"{self.command} exited:\n{self.read_log()}"
        return self

    def is_running(self):
        return self._child is not None and self._child.poll() is None

    def read_log(self):
        """Return the output since the last start."""
        return self.log_path.read_bytes()[self._log_offset :].decode(errors="replace")

    def kill(self, signal_number=signal.SIGKILL):
        if self.is_running():
            with suppress(ProcessLookupError):
                os.killpg(self._child.pid, signal_number)
            self._child.wait()
