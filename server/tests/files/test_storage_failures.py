import errno
from io import BytesIO
from unittest.mock import Mock

import pytest

from flareline.database import db
from tests.api_calls import post_file, upload_file
from tests.applications import create_app_from_environment, create_client
from tests.processes import find_free_port
from tests.responses import get_error
from tests.sample_files import PDF_CONTENT, build_image

DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture(
    params=[
        pytest.param(("tempfile.SpooledTemporaryFile.write", 0), id="request-body"),
        # Each stored file is flushed, and then its directory.
        pytest.param(("os.fsync", 0), id="thumbnail"),
        pytest.param(("os.fsync", 2), id="image"),
        pytest.param(("os.fsync", 3), id="directory"),
    ]
)
def full_disk(request, app, disk_storage, monkeypatch):
    function_name, success_count = request.param
    monkeypatch.setitem(app.extensions, "file_storage", disk_storage)
    monkeypatch.setattr(function_name, Mock(side_effect=[None] * success_count + [DISK_FULL_ERROR]))


@pytest.fixture(params=["missing-bucket", "stopped-server"])
def failing_s3_client(request, s3_environment, issue_tokens, supplier):
    overrides = {
        "missing-bucket": {"S3_BUCKET": "Invalid_Bucket"},
        "stopped-server": {"S3_ENDPOINT_URL": f"http://127.0.0.1:{find_free_port()}"},
    }
    app = create_app_from_environment(s3_environment | overrides[request.param])
    return create_client(app, issue_tokens(supplier).access_token)


@pytest.mark.usefixtures("full_disk")
def test_full_disk_is_named_in_the_error(supplier_client):
    response = post_file(supplier_client, build_image())

    assert get_error(response) == (503, "service_unavailable")
    assert "No space left on device" in response.json["message"]


@pytest.mark.usefixtures("full_disk")
def test_full_disk_leaves_no_file(supplier_client, tmp_path):
    post_file(supplier_client, build_image())

    assert [path for path in tmp_path.rglob("*") if path.is_file()] == []


def test_upload_to_a_failing_object_store_is_retryable(failing_s3_client):
    assert get_error(post_file(failing_s3_client)) == (503, "service_unavailable")


def test_download_from_a_failing_object_store_is_retryable(supplier_client, failing_s3_client):
    path = upload_file(supplier_client)

    assert get_error(failing_s3_client.get(f"/files/{path}")) == (503, "service_unavailable")


def test_upload_holds_no_transaction_while_it_waits_for_the_storage(app, supplier_client, monkeypatch):
    transaction_states = []

    def save_file(key, content):
        transaction_states.append(db.session().in_transaction())

    monkeypatch.setattr(app.extensions["file_storage"], "save_file", save_file)

    post_file(supplier_client)

    assert transaction_states == [False]


def test_download_holds_no_transaction_while_it_waits_for_the_storage(app, supplier_client, monkeypatch):
    path = upload_file(supplier_client)
    transaction_states = []

    def open_file(key):
        transaction_states.append(db.session().in_transaction())
        return BytesIO(PDF_CONTENT)

    monkeypatch.setattr(app.extensions["file_storage"], "open_file", open_file)

    supplier_client.get(f"/files/{path}")

    assert transaction_states == [False]
