import os
from pathlib import Path
from typing import IO, Protocol

from flask import Flask, current_app

from flareline.concurrency import run_in_thread
from flareline.files.s3_storage import S3Storage
from flareline.settings import Settings


class Storage(Protocol):
    """Stores bytes under keys that the server generates. Methods raise OSError on failure."""

    def save_file(self, key: str, content: bytes) -> None:
        """Store content durably, either completely or not at all."""

    def open_file(self, key: str) -> IO[bytes]:
        """Open the stored content for reading. The caller closes it."""

    def delete_file(self, key: str) -> None:
        """Delete the stored content and whatever an interrupted save left, if there is any."""


class DiskStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory.resolve()

    def save_file(self, key: str, content: bytes) -> None:
        run_in_thread(_write_atomically, self._get_path(key), content)

    def open_file(self, key: str) -> IO[bytes]:
        return self._get_path(key).open("rb")

    def delete_file(self, key: str) -> None:
        path = self._get_path(key)
        _get_temporary_path(path).unlink(missing_ok=True)
        path.unlink(missing_ok=True)

    def _get_path(self, key: str) -> Path:
        # Keys are random, so their prefixes spread the files evenly over subdirectories.
        return self._root_directory / key[:2] / key


def register_storage(app: Flask, settings: Settings) -> None:
    directory = settings.upload_directory
    app.extensions["file_storage"] = DiskStorage(directory) if directory else S3Storage(settings)


def get_storage() -> Storage:
    storage: Storage = current_app.extensions["file_storage"]
    return storage


def _write_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = _get_temporary_path(path)
    try:
        temporary_path.write_bytes(content)
        _flush_to_disk(temporary_path)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
    _flush_to_disk(path.parent)


def _get_temporary_path(path: Path) -> Path:
    return path.with_name(f"{path.name}.partial")


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
