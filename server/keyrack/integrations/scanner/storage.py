"""The encrypted files of document copies, named by their row's id. These functions block."""

import os
import time
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from cryptography.fernet import Fernet


def write_encrypted_file(path: Path, content: bytes, file_key: bytes) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(Fernet(file_key).encrypt(content))
        # Without fsync, a power loss could leave a committed DocumentCopy with an empty file.
        file.flush()
        os.fsync(file.fileno())


def read_encrypted_file(path: Path, file_key: bytes) -> bytes:
    return Fernet(file_key).decrypt(path.read_bytes())


def list_file_ids(directory: Path, min_age: timedelta) -> list[UUID]:
    # The system clock, not the runtime's, sets a file's modification time.
    max_modified_time = time.time() - min_age.total_seconds()
    copy_ids = []
    for path in directory.glob("*"):
        # Another process has deleted the file, or its name is not an id.
        with suppress(FileNotFoundError, ValueError):
            if path.stat().st_mtime <= max_modified_time:
                copy_ids.append(UUID(path.name))
    return copy_ids


def delete_files(directory: Path, copy_ids: set[UUID]) -> None:
    for copy_id in copy_ids:
        (directory / str(copy_id)).unlink(missing_ok=True)
