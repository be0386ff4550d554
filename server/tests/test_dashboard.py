from datetime import UTC, datetime, time, timedelta

import pytest

from flareline.database import get_current_time
from tests.factories import AcknowledgedReportFactory, OverdueReportFactory, ReportFactory
from tests.responses import get_invalid_fields


def close_reports_around(day_start):
    ReportFactory(status="closed", closed_at=day_start - timedelta(seconds=1))
    ReportFactory(status="closed", closed_at=day_start)


def test_total_active_is_open_plus_in_progress(monitor_client):
    for status in ["open", "open", "in_progress", "closed"]:
        ReportFactory(status=status)

    counts = monitor_client.get("/dashboard/counts?dayStart=2025-01-01T00:00:00Z").json

    assert counts.items() >= {"open": 2, "inProgress": 1, "closedToday": 1, "totalActive": 3}.items()


@pytest.mark.parametrize(
    "day_start",
    [
        pytest.param("2025-03-09T00:00:00+07:00", id="Bangkok"),
        pytest.param("2025-03-09T00:00:00-05:00", id="Detroit before daylight saving"),
        pytest.param("2025-03-10T00:00:00-04:00", id="Detroit in daylight saving"),
    ],
)
def test_closed_today_starts_at_the_callers_midnight(monitor_client, day_start):
    close_reports_around(datetime.fromisoformat(day_start))

    assert monitor_client.get("/dashboard/counts", query_string={"dayStart": day_start}).json["closedToday"] == 1


def test_closed_today_includes_the_last_hour_of_a_25_hour_day(monitor_client):
    ReportFactory(status="closed", closed_at=datetime.fromisoformat("2025-11-02T23:30:00-05:00"))

    assert monitor_client.get("/dashboard/counts?dayStart=2025-11-02T00:00:00-04:00").json["closedToday"] == 1


def test_day_start_defaults_to_midnight_utc(monitor_client):
    close_reports_around(datetime.combine(get_current_time().date(), time.min, UTC))

    assert monitor_client.get("/dashboard/counts").json["closedToday"] == 1


def test_day_start_requires_an_offset(monitor_client):
    assert get_invalid_fields(monitor_client.get("/dashboard/counts?dayStart=2025-03-09T00:00:00")) == ["dayStart"]


def test_counts_describe_the_unacknowledged_queue(monitor_client):
    AcknowledgedReportFactory(created_at=get_current_time() - timedelta(days=1))
    oldest_report = OverdueReportFactory()
    ReportFactory()

    counts = monitor_client.get("/dashboard/counts").json

    assert (counts["unacknowledged"], counts["overdue"]) == (2, 1)
    assert datetime.fromisoformat(counts["oldestUnacknowledgedAt"]) == oldest_report.created_at


def test_empty_queue_has_no_oldest_time(monitor_client):
    assert monitor_client.get("/dashboard/counts").json["oldestUnacknowledgedAt"] is None
