from datetime import timedelta

import pytest
from sqlalchemy import update

from flareline.database import get_current_time
from flareline.files.models import Attachment
from flareline.files.service import delete_expired_uploads
from tests.factories import factory_session
from tests.helpers import count_rows, file_report, is_stored, upload_file


@pytest.mark.parametrize(("age_days", "is_attached", "expected_count"), [(8, False, 0), (6, False, 1), (8, True, 1)])
def test_only_expired_unattached_uploads_are_deleted(
    app, storage, supplier_client, age_days, is_attached, expected_count
):
    path = upload_file(supplier_client)
    file_report(supplier_client, attachmentPaths=[path] if is_attached else [])
    factory_session.execute(update(Attachment).values(created_at=get_current_time() - timedelta(days=age_days)))
    factory_session.commit()

    with app.app_context():
        delete_expired_uploads()

    assert count_rows(Attachment) == expected_count
    assert is_stored(storage, path) == bool(expected_count)
