"""The contract of Storage, for each implementation."""

import random
from contextlib import closing
from uuid import uuid4

import pytest

from flareline.files.service import MAX_FILE_BYTES
from tests.files.stored_files import is_stored


@pytest.fixture
def storage_key():
    return str(uuid4())


@pytest.mark.parametrize("size_bytes", [1, MAX_FILE_BYTES])
def test_saved_content_is_read_back(storage, storage_key, size_bytes):
    content = random.randbytes(size_bytes)

    storage.save_file(storage_key, content)

    with closing(storage.open_file(storage_key)) as stream:
        assert stream.read() == content


def test_opening_a_missing_key_raises_os_error(storage, storage_key):
    with pytest.raises(OSError, match=r"No such file|NoSuchKey"):
        storage.open_file(storage_key)


@pytest.mark.parametrize("deletion_count", [1, 2])
def test_deletion_is_idempotent(storage, storage_key, deletion_count):
    storage.save_file(storage_key, b"content")

    for _ in range(deletion_count):
        storage.delete_file(storage_key)

    assert not is_stored(storage, storage_key)


def test_deletion_keeps_a_key_with_the_same_prefix(storage, storage_key):
    storage.save_file(storage_key, b"content")
    storage.save_file(f"{storage_key}.thumbnail", b"thumbnail")

    storage.delete_file(storage_key)

    assert is_stored(storage, f"{storage_key}.thumbnail")


def test_deletion_removes_the_partial_file_of_a_crashed_write(disk_storage, storage_key, tmp_path):
    partial_path = tmp_path / storage_key[:2] / f"{storage_key}.partial"
    partial_path.parent.mkdir()
    partial_path.write_bytes(b"cont")

    disk_storage.delete_file(storage_key)

    assert not partial_path.exists()
