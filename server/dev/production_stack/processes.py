"""Child processes with log files, and their ports."""

import os
import shutil
import signal
import socket
import subprocess
from collections.abc import Mapping, Sequence
from contextlib import suppress
from pathlib import Path

import psutil


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


class ManagedProcess:
    """A process group that appends its output to `log_path`."""

    def __init__(
        self,
        command: Sequence[str],
        environment: Mapping[str, str],
        directory: Path,
        log_path: Path,
    ) -> None:
        if shutil.which(command[0], path=environment["PATH"]) is None:
            raise FileNotFoundError(f"Install {command[0]} and put it on PATH")
        self.log_path = log_path
        with log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                command,
                cwd=directory,
                env=environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def check_running(self) -> None:
        if self._process.poll() is not None:
            raise RuntimeError(f"{self._process.args!r} exited:\n{self.log_path.read_text()}")

    def list_workers(self) -> list[psutil.Process]:
        return psutil.Process(self._process.pid).children()

    def kill_group(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self._process.pid, signal.SIGKILL)
        self._process.wait()
