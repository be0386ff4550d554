import pytest

from tests.api_calls import fetch_pages
from tests.factories import AcknowledgedReportFactory, ReportFactory


@pytest.mark.parametrize(
    ("query", "expected_locations"),
    [
        ({"order": "oldest"}, ["unknown", "injured", "mine", "theirs"]),
        ({"isUnacknowledged": "true"}, ["injured", "unknown"]),
        ({"isUnacknowledged": "false"}, ["theirs", "mine"]),
        ({"isAssignedToMe": "true"}, ["mine"]),
        ({"isAssignedToMe": "false"}, ["theirs", "injured", "unknown"]),
        ({"hasInjuries": "true"}, ["mine", "injured"]),
        ({"hasInjuries": "false"}, ["theirs"]),
        ({"productionStatus": "stopped"}, ["theirs"]),
        ({"isUnacknowledged": "true", "hasInjuries": "true"}, ["injured"]),
    ],
)
def test_query_selects_reports_across_pages(monitor_client, monitor, query, expected_locations):
    ReportFactory(location="unknown")
    ReportFactory(location="injured", has_injuries=True, production_status="reduced")
    AcknowledgedReportFactory(location="mine", assignee=monitor, has_injuries=True)
    AcknowledgedReportFactory(location="theirs", has_injuries=False, production_status="stopped")

    pages = fetch_pages(monitor_client, "/reports", limit=1, **query)

    assert [item["location"] for page in pages for item in page] == expected_locations
