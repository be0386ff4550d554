from datetime import UTC, datetime, timedelta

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


@pytest.mark.parametrize(
    ("text", "term"),
    [
        ("Пожар в цехе", "пОЖАР"),
        ("工場で火災が発生", "火災"),
        ("Hauptstraße", "STRASSE"),
        ("ΣΕΙΣΜΟΣ", "σεισ"),
        ("İzmir", "izmir"),
        ("cha\u0301y", "ch\u00e1y"),
    ],
)
def test_search_is_case_insensitive_in_any_script(list_report_ids, text, term):
    ReportFactory()
    report = ReportFactory(description=f"Site report: {text}")

    assert list_report_ids(q=term) == [str(report.id)]


@pytest.mark.parametrize("term", ["%", "_", "\\", "'", ".*"])
def test_search_term_is_literal(list_report_ids, term):
    ReportFactory()
    report = ReportFactory(description=f"Site report: {term}")

    assert list_report_ids(q=term) == [str(report.id)]


@pytest.mark.parametrize("term_template", ["INC-{}", "inc-{}", "{}"])
def test_search_finds_the_reference(list_report_ids, term_template):
    ReportFactory()
    report = ReportFactory()

    assert list_report_ids(q=term_template.format(report.number)) == [str(report.id)]


@pytest.mark.parametrize(("term", "match_count"), [("ต้น", 1), ("ต่น", 0), ("ตน", 0), ("ตcน", 0)])
def test_search_distinguishes_thai_tone_marks(list_report_ids, term, match_count):
    ReportFactory(description="Site report: ต้นเพลิง")

    assert len(list_report_ids(q=term)) == match_count


def test_search_continues_from_recent_reports_into_older_ones(monitor_client):
    reports = [
        ReportFactory(location="Boiler room", created_at=get_current_time() - timedelta(days=age_in_days))
        for age_in_days in (1, 2, 3, 400, 401)
    ]

    pages = fetch_pages(monitor_client, "/reports", q="boiler", limit=2)

    assert [item["id"] for page in pages for item in page] == [str(report.id) for report in reports]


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
