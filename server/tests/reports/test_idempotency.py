from uuid import uuid4

import pytest

from flareline.report_records.models import Report, ReportUpdate
from tests.api_calls import build_report, post_update, upload_file
from tests.concurrency import run_concurrently
from tests.database import count_rows
from tests.factories import ReportFactory
from tests.responses import get_error, get_sorted_statuses


@pytest.fixture
def report_body(supplier_client):
    return build_report(attachmentPaths=[upload_file(supplier_client)])


@pytest.fixture
def update_body(monitor_client):
    paths = [upload_file(monitor_client)]
    return {"id": str(uuid4()), "fromStatus": "open", "toStatus": "in_progress", "attachmentPaths": paths}


def test_repeated_report_returns_the_stored_report(supplier_client, report_body):
    lost_response = supplier_client.post("/reports", json=report_body)

    response = supplier_client.post("/reports", json=report_body)

    assert (response.status_code, response.json) == (200, lost_response.json)


def test_concurrent_repeats_store_one_report_with_one_update(supplier_client, report_body):
    responses = run_concurrently(
        [lambda: supplier_client.post("/reports", json=report_body)] * 6, last_table="notifications"
    )

    assert get_sorted_statuses(responses) == [200] * 5 + [201]
    assert (count_rows(Report), count_rows(ReportUpdate)) == (1, 1)


def test_report_can_be_repeated_after_staff_added_files(supplier_client, monitor_client, report_body, update_body):
    supplier_client.post("/reports", json=report_body)
    monitor_client.post(f"/reports/{report_body['id']}/updates", json=update_body)

    response = supplier_client.post("/reports", json=report_body)

    assert (response.status_code, response.json["status"]) == (200, "in_progress")


@pytest.mark.parametrize(
    "changes",
    [
        {"type": "flood"},
        {"occurredAt": "2025-03-09T06:31:00Z"},
        {"location": "Hall 3"},
        {"description": "The fire has spread"},
        {"attachmentPaths": []},
    ],
)
def test_report_id_with_other_content_is_a_mismatch(supplier_client, report_body, changes):
    supplier_client.post("/reports", json=report_body)

    assert get_error(supplier_client.post("/reports", json=report_body | changes)) == (409, "content_mismatch")


def test_report_id_of_another_supplier_gets_a_bare_conflict(supplier_client, other_supplier_client, report_body):
    supplier_client.post("/reports", json=report_body)

    response = other_supplier_client.post("/reports", json=report_body)

    assert (response.status_code, response.json) == (409, {"code": "conflict", "message": "id is already in use"})


def test_repeated_update_returns_the_stored_update_after_the_status_changed(monitor_client, update_body):
    report = ReportFactory()
    lost_response = post_update(monitor_client, report, **update_body)
    post_update(monitor_client, report, toStatus="closed")

    response = post_update(monitor_client, report, **update_body)

    assert (response.status_code, response.json) == (200, lost_response.json)


def test_update_with_a_stale_from_status_can_be_repeated(monitor_client):
    report = ReportFactory(status="in_progress")
    body = {"id": str(uuid4()), "fromStatus": "open", "toStatus": "closed"}
    post_update(monitor_client, report, **body)

    assert post_update(monitor_client, report, **body).status_code == 200


def test_concurrent_repeats_store_one_update(monitor_client, update_body):
    report = ReportFactory()

    responses = run_concurrently(
        [lambda: post_update(monitor_client, report, **update_body)] * 6, last_table="notifications"
    )

    assert get_sorted_statuses(responses) == [200] * 5 + [201]
    assert count_rows(ReportUpdate) == 1


@pytest.mark.parametrize(
    "changes", [{"toStatus": "closed"}, {"action": "Called"}, {"note": "No answer"}, {"attachmentPaths": []}]
)
def test_update_id_with_other_content_is_a_mismatch(monitor_client, update_body, changes):
    report = ReportFactory()
    post_update(monitor_client, report, **update_body)

    assert get_error(post_update(monitor_client, report, **update_body | changes)) == (409, "content_mismatch")


def test_update_id_on_another_report_is_a_mismatch(monitor_client, update_body):
    post_update(monitor_client, ReportFactory(), **update_body)

    assert get_error(post_update(monitor_client, ReportFactory(), **update_body)) == (409, "content_mismatch")


def test_update_id_of_another_author_is_a_conflict(monitor_client, admin_client, update_body):
    report = ReportFactory()
    post_update(monitor_client, report, **update_body)

    assert get_error(post_update(admin_client, report, **update_body)) == (409, "conflict")
