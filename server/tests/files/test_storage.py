"""The contract of Storage, for each implementation."""

import random
from contextlib import closing
from uuid import uuid4

import pytest

from flareline.files.service import MAX_FILE_BYTES
from tests.files.stored_files import is_stored


@pytest.fixture
def key():
    return str(uuid4())


@pytest.mark.parametrize("size_bytes", [1, MAX_FILE_BYTES])
def test_saved_content_is_read_back(storage, key, size_bytes):
    content = random.randbytes(size_bytes)

    storage.save_file(key, content)

    with closing(storage.open_file(key)) as stream:
        assert stream.read() == content


def test_opening_a_missing_key_raises_os_error(storage, key):
    with pytest.raises(OSError, match=r"No such file|NoSuchKey"):
        storage.open_file(key)


@pytest.mark.parametrize("deletion_count", [1, 2])
def test_deletion_is_idempotent(storage, key, deletion_count):
    storage.save_file(key, b"content")

    for _ in range(deletion_count):
        storage.delete_file(key)

    assert not is_stored(storage, key)


def test_deletion_keeps_a_key_with_the_same_prefix(storage, key):
    storage.save_file(key, b"content")
    storage.save_file(f"{key}.thumbnail", b"thumbnail")

    storage.delete_file(key)

    assert is_stored(storage, f"{key}.thumbnail")
