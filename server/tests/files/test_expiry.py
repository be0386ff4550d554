from datetime import timedelta

import pytest

from flareline.files.service import delete_expired_uploads
from flareline.report_records.attachments import Attachment
from tests.api_calls import file_report, upload_file
from tests.database import count_rows, subtract_time
from tests.files.stored_files import is_stored
from tests.sample_files import build_image


@pytest.mark.parametrize(("age_days", "is_attached", "expected_count"), [(8, False, 0), (6, False, 1), (8, True, 1)])
def test_only_expired_unattached_uploads_are_deleted(
    app, storage, supplier_client, age_days, is_attached, expected_count
):
    path = upload_file(supplier_client)
    file_report(supplier_client, attachmentPaths=[path] if is_attached else [])
    subtract_time(Attachment.created_at, timedelta(days=age_days))

    with app.app_context():
        delete_expired_uploads()

    assert count_rows(Attachment) == expected_count
    assert is_stored(storage, path) == bool(expected_count)


@pytest.mark.parametrize("write_count", [1, 2], ids=["after-thumbnail", "after-image"])
def test_files_of_a_crashed_upload_are_deleted(app, storage, supplier_client, monkeypatch, write_count):
    saved_keys = []
    save_file = storage.save_file

    def save_file_and_exit(key, content):
        save_file(key, content)
        saved_keys.append(key)
        if len(saved_keys) == write_count:
            raise SystemExit

    monkeypatch.setattr(storage, "save_file", save_file_and_exit)
    with pytest.raises(SystemExit):
        upload_file(supplier_client, build_image())
    subtract_time(Attachment.created_at, timedelta(days=8))

    with app.app_context():
        delete_expired_uploads()

    assert [key for key in saved_keys if is_stored(storage, key)] == []
