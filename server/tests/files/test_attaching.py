from datetime import timedelta

import pytest

from flareline.report_records.attachments import Attachment
from flareline.report_records.models import Report
from tests.api_calls import build_report, fetch_report, post_update, upload_file
from tests.concurrency import run_concurrently
from tests.database import count_rows, subtract_time
from tests.factories import ReportFactory
from tests.responses import get_error, get_sorted_statuses


def post_report(client, paths):
    return client.post("/reports", json=build_report(attachmentPaths=paths))


def get_paths(record):
    return [attachment["path"] for attachment in record["attachments"]]


def test_report_files_appear_in_its_header_only_in_submitted_order(supplier_client):
    paths = [upload_file(supplier_client) for _ in range(10)][::-1]

    report = post_report(supplier_client, paths).json

    assert (get_paths(report), get_paths(report["updates"][0])) == (paths, [])


def test_update_files_appear_on_the_update_only(monitor_client):
    report = ReportFactory()
    paths = [upload_file(monitor_client) for _ in range(3)]

    post_update(monitor_client, report, note="Recovery plan", attachmentPaths=paths)

    body = fetch_report(monitor_client, report)
    assert (get_paths(body), get_paths(body["updates"][0])) == ([], paths)


def test_update_file_is_readable_only_by_readers_of_its_report(
    monitor_client, supplier, supplier_client, other_supplier_client
):
    path = upload_file(monitor_client)

    post_update(monitor_client, ReportFactory(supplier=supplier), note="Recovery plan", attachmentPaths=[path])

    assert supplier_client.get(f"/files/{path}").status_code == 200
    assert other_supplier_client.get(f"/files/{path}").status_code == 404


def test_unattached_upload_is_hidden_even_from_an_admin(supplier_client, admin_client):
    assert get_error(admin_client.get(f"/files/{upload_file(supplier_client)}")) == (404, "not_found")


def test_upload_of_another_user_cannot_be_attached(supplier_client, other_supplier_client):
    path = upload_file(other_supplier_client)

    assert get_error(post_report(supplier_client, [path])) == (404, "attachment_not_found")


def test_upload_is_attached_to_only_one_of_concurrent_reports(supplier_client):
    path = upload_file(supplier_client)

    responses = run_concurrently([lambda: post_report(supplier_client, [path])] * 4, last_table="notifications")

    assert get_sorted_statuses(responses) == [201, 404, 404, 404]


@pytest.mark.parametrize(("age", "expected_status"), [(timedelta(days=6, hours=23), 201), (timedelta(days=7), 404)])
def test_unattached_upload_expires_after_7_days(supplier_client, age, expected_status):
    path = upload_file(supplier_client)
    subtract_time(Attachment.created_at, age)

    assert post_report(supplier_client, [path]).status_code == expected_status


def test_error_names_the_index_of_each_unavailable_path(supplier_client):
    response = post_report(supplier_client, ["unknown", upload_file(supplier_client), "also-unknown"])

    assert list(response.json["fieldErrors"]) == ["attachmentPaths.0", "attachmentPaths.2"]


def test_unavailable_path_stores_no_report(supplier_client):
    post_report(supplier_client, ["unknown"])

    assert count_rows(Report) == 0


def test_unavailable_path_changes_no_status(monitor_client):
    report = ReportFactory()

    post_update(monitor_client, report, toStatus="closed", attachmentPaths=["unknown"])

    assert fetch_report(monitor_client, report)["status"] == "open"
