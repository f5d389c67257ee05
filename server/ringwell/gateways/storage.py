"""Storage of uploaded files. Callers pass generated names and already encrypted content."""

import os
from pathlib import Path
from typing import Protocol


class StorageGateway(Protocol):
    def write_file(self, name: str, content: bytes) -> None:
        """Store `content` durably under the new `name`."""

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
        with path.open("xb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())

    def read_file(self, name: str) -> bytes:
        return self._get_path(name).read_bytes()

    def delete_file(self, name: str) -> None:
        self._get_path(name).unlink(missing_ok=True)

    def _get_path(self, name: str) -> Path:
        # The two-character prefix keeps each directory small.
        return self._root_directory / name[:2] / name
