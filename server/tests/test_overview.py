from datetime import datetime, timedelta

import pytest

from tests.factories import AcknowledgedReportFactory, ReportFactory
from tests.responses import get_invalid_fields

# The Wednesday after daylight saving began in Detroit.
NOW = datetime.fromisoformat("2025-03-12T12:00:00Z")


@pytest.fixture
def fetch_overview(monitor_client, monkeypatch):
    monkeypatch.setattr("flareline.dashboard.overview.get_current_time", lambda: NOW)
    return lambda **query: monitor_client.get("/dashboard/overview", query_string=query)


def test_overview_has_12_weeks_up_to_the_current_one(fetch_overview):
    weeks = fetch_overview().json["weeks"]

    assert (len(weeks), weeks[0]["weekStart"], weeks[-1]["weekStart"]) == (12, "2024-12-23", "2025-03-10")


def test_week_counts_reports_by_type(fetch_overview):
    for report_type in ("flood", "flood", "other"):
        ReportFactory(type=report_type, created_at=NOW)

    week = fetch_overview().json["weeks"][-1]

    assert week == {"weekStart": "2025-03-10", "fire": 0, "flood": 2, "stoppage": 0, "safety": 0, "other": 1}


@pytest.mark.parametrize(
    ("time_zone", "midnight", "expected_counts"),
    [
        ("Asia/Calcutta", "2025-03-10T00:00+05:30", [0, 1, 1]),
        ("America/Detroit", "2025-03-10T00:00-04:00", [0, 1, 1]),
        ("America/Detroit", "2025-03-03T00:00-05:00", [1, 1, 0]),
    ],
)
def test_week_starts_at_local_midnight(fetch_overview, time_zone, midnight, expected_counts):
    ReportFactory(created_at=datetime.fromisoformat(midnight) - timedelta(seconds=1))
    ReportFactory(created_at=datetime.fromisoformat(midnight))

    weeks = fetch_overview(timeZone=time_zone).json["weeks"]

    assert [week["fire"] for week in weeks[-3:]] == expected_counts


def test_median_to_acknowledge_skips_unacknowledged_reports(fetch_overview):
    ReportFactory(created_at=NOW)
    for seconds in (10, 60, 900):
        AcknowledgedReportFactory(created_at=NOW, acknowledged_at=NOW + timedelta(seconds=seconds))

    assert fetch_overview().json["medianSecondsToAcknowledge"] == 60


def test_median_to_close_skips_reports_filed_before_the_period(fetch_overview):
    for days in (1, 2, 100):
        ReportFactory(status="closed", created_at=NOW - timedelta(days=days), closed_at=NOW)

    assert fetch_overview().json["medianSecondsToClose"] == timedelta(hours=36).total_seconds()


def test_medians_are_null_without_reports(fetch_overview):
    overview = fetch_overview().json

    assert (overview["medianSecondsToAcknowledge"], overview["medianSecondsToClose"]) == (None, None)


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Asia", "../UTC", ""])
def test_unknown_time_zone_is_refused(fetch_overview, time_zone):
    assert get_invalid_fields(fetch_overview(timeZone=time_zone)) == ["timeZone"]
