from datetime import UTC, date, datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from tests.factories import ReportFactory
from tests.responses import get_error


def export_rows(client, **query):
    """Return each row's cells by column title."""
    content = client.get("/reports/export", query_string=query).data
    header, *rows = load_workbook(BytesIO(content)).active.iter_rows()
    return [{title.value: cell for title, cell in zip(header, row, strict=True)} for row in rows]


@pytest.fixture
def row_limit(monkeypatch):
    monkeypatch.setattr("flareline.reports.export.MAX_EXPORT_ROWS", 2)
    return 2


def test_export_follows_the_filters_and_order(monitor_client):
    floods = ReportFactory.create_batch(2, type="flood")
    ReportFactory(type="fire")

    rows = export_rows(monitor_client, type="flood", order="oldest")

    assert [row["Reference"].value for row in rows] == [report.reference for report in floods]


@pytest.mark.parametrize(
    "text", ["=1+1", "{=1+1}", "+1", "@SUM(A1)", "#N/A", "007", "<r>&</r>", "火災", "a\x0bb\uffff", "_x0041_"]
)
def test_users_text_stays_text(monitor_client, text):
    ReportFactory(location=text)

    cell = export_rows(monitor_client)[0]["Location"]

    assert (cell.data_type, unescape(cell.value)) == ("s", text)


def test_time_is_a_date_cell_in_the_callers_time_zone(monitor_client):
    ReportFactory(created_at=datetime(2025, 3, 9, 20, tzinfo=UTC))

    [row] = export_rows(monitor_client, timeZone="Asia/Calcutta")

    assert row["Filed (Asia/Calcutta)"].value.isoformat() == "2025-03-10T01:30:00"


def test_recovery_date_and_stock_keep_their_types(monitor_client):
    ReportFactory(expected_recovery_date=date(2025, 3, 14), stock_cover_days=0)

    [row] = export_rows(monitor_client, timeZone="America/Detroit")

    assert (row["Expected recovery"].value.date(), row["Days of stock"].value) == (date(2025, 3, 14), 0)


@pytest.mark.parametrize(("has_injuries", "expected_text"), [(True, "Yes"), (False, "No"), (None, "Unknown")])
def test_unanswered_question_differs_from_no(monitor_client, has_injuries, expected_text):
    ReportFactory(has_injuries=has_injuries)

    assert export_rows(monitor_client)[0]["Anyone hurt"].value == expected_text


def test_export_at_the_row_limit_is_complete(monitor_client, row_limit):
    ReportFactory.create_batch(row_limit)

    assert len(export_rows(monitor_client)) == row_limit


def test_export_over_the_row_limit_is_refused(monitor_client, row_limit):
    ReportFactory.create_batch(row_limit + 1)

    assert get_error(monitor_client.get("/reports/export")) == (422, "export_too_large")
