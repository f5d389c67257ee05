"""Storage of uploaded files. Callers pass generated names and already encrypted content."""

import os
from pathlib import Path
from typing import Protocol

PARTIAL_SUFFIX = ".partial"


class StorageGateway(Protocol):
    def write_file(self, name: str, content: bytes) -> None:
        """Store `content` durably under `name`, replacing any content atomically."""

    def read_file(self, name: str) -> bytes:
        """Return the content of `name`, or raise FileNotFoundError."""

    def delete_file(self, name: str) -> None:
        """Delete `name`. A missing file is not an error."""


class LocalDiskStorageGateway:
    """Files under `root_directory`, which every API and worker process must share."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def write_file(self, name: str, content: bytes) -> None:
        path = self._get_path(name)
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        partial_path = path.with_suffix(PARTIAL_SUFFIX)
        with partial_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        partial_path.replace(path)

    def read_file(self, name: str) -> bytes:
        return self._get_path(name).read_bytes()

    def delete_file(self, name: str) -> None:
        path = self._get_path(name)
        path.unlink(missing_ok=True)
        path.with_suffix(PARTIAL_SUFFIX).unlink(missing_ok=True)

    def _get_path(self, name: str) -> Path:
        # The two-character prefix keeps each directory small.
        return self._root_directory / name[:2] / name
