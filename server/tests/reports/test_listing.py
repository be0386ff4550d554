from datetime import UTC, datetime

import pytest

from flareline.database import get_current_time
from tests.api_calls import fetch_pages
from tests.factories import ReportFactory
from tests.responses import get_invalid_fields, get_item_ids


@pytest.fixture
def list_report_ids(monitor_client):
    return lambda **query: get_item_ids(monitor_client.get("/reports", query_string=query))


def test_staff_list_every_report_newest_first(list_report_ids):
    reports = ReportFactory.create_batch(3)

    assert list_report_ids() == [str(report.id) for report in reversed(reports)]


@pytest.mark.parametrize("query", [{}, {"q": "smoke"}, {"supplier": "Acme Castings"}])
def test_supplier_lists_only_own_reports_even_within_one_company(supplier_client, supplier, query):
    own_report = ReportFactory(supplier=supplier)
    ReportFactory(company_name=supplier.company_name)

    assert get_item_ids(supplier_client.get("/reports", query_string=query)) == [str(own_report.id)]


@pytest.mark.parametrize(
    ("fields", "query"),
    [
        ({"status": "in_progress"}, {"status": "in_progress"}),
        ({"status": "closed"}, {"isActive": "false"}),
        ({"type": "flood"}, {"type": "flood"}),
        ({"company_name": "Acme"}, {"supplier": "ACME"}),
        ({"company_name": "Завод Урал"}, {"supplier": "завод урал"}),
        ({"location": "Loading dock"}, {"q": "DOCK"}),
    ],
)
def test_filter_selects_only_the_matching_report(list_report_ids, fields, query):
    ReportFactory()
    report = ReportFactory(**fields)

    assert list_report_ids(**query) == [str(report.id)]


def test_active_filter_selects_open_and_in_progress_reports(list_report_ids):
    active_reports = [ReportFactory(status="open"), ReportFactory(status="in_progress")]
    ReportFactory(status="closed")

    assert set(list_report_ids(isActive="true")) == {str(report.id) for report in active_reports}


def test_closed_since_filter_is_inclusive(list_report_ids):
    ReportFactory(status="closed", closed_at=datetime(2025, 3, 8, 16, 59, tzinfo=UTC))
    report = ReportFactory(status="closed", closed_at=datetime(2025, 3, 8, 17, 0, tzinfo=UTC))

    assert list_report_ids(closedSince="2025-03-09T00:00:00+07:00") == [str(report.id)]


def test_page_holds_20_reports_by_default(list_report_ids, supplier):
    ReportFactory.create_batch(21, supplier=supplier)

    assert len(list_report_ids()) == 20


def test_pages_contain_each_report_once_when_creation_times_are_equal(monitor_client):
    reports = ReportFactory.create_batch(5, created_at=get_current_time())

    pages = fetch_pages(monitor_client, "/reports", limit=2)

    assert sorted(item["id"] for page in pages for item in page) == sorted(str(report.id) for report in reports)


def test_new_report_does_not_shift_the_next_page(monitor_client, list_report_ids):
    older_report, _newer_report = ReportFactory.create_batch(2)
    cursor = monitor_client.get("/reports?limit=1").json["nextCursor"]
    ReportFactory()

    assert list_report_ids(cursor=cursor) == [str(older_report.id)]


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("status", "done"),
        ("limit", "0"),
        ("limit", "101"),
        ("cursor", "not-a-cursor"),
        ("cursor", "火"),
        ("q", "x" * 101),
        ("q", "\x00"),
        ("closedSince", "2025-03-09"),
    ],
)
def test_invalid_parameter_is_refused(monitor_client, parameter, value):
    assert get_invalid_fields(monitor_client.get("/reports", query_string={parameter: value})) == [parameter]
