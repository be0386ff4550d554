from zoneinfo import ZoneInfo

from flask import Blueprint

from flareline.api.operations import define_operation
from flareline.auth.guards import require_role
from flareline.dashboard import overview, service
from flareline.dashboard.schemas import DashboardCountsQuery, DashboardCountsResponse, OverviewQuery, OverviewResponse
from flareline.users.models import STAFF_ROLES

blueprint = Blueprint("dashboard", __name__)


@blueprint.get("/dashboard/counts")
@require_role(*STAFF_ROLES)
@define_operation("getDashboardCounts", {200: DashboardCountsResponse})
def get_dashboard_counts(query: DashboardCountsQuery) -> DashboardCountsResponse:
    """Count the active and unacknowledged reports, and those closed since dayStart (default: midnight UTC)."""
    return service.count_reports(day_start=query.day_start)


@blueprint.get("/dashboard/overview")
@require_role(*STAFF_ROLES)
@define_operation("getOverview", {200: OverviewResponse})
def get_overview(query: OverviewQuery) -> OverviewResponse:
    """Count the reports of the last 12 weeks in timeZone by type, with median times to acknowledge and to close."""
    return overview.build_overview(time_zone=ZoneInfo(query.time_zone))
