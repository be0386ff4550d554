from flask import Blueprint

from flareline.api.operations import define_operation
from flareline.auth.guards import require_role
from flareline.dashboard import service
from flareline.dashboard.schemas import DashboardCountsQuery, DashboardCountsResponse
from flareline.users.models import STAFF_ROLES

blueprint = Blueprint("dashboard", __name__)


@blueprint.get("/dashboard/counts")
@require_role(*STAFF_ROLES)
@define_operation("getDashboardCounts", {200: DashboardCountsResponse})
def get_dashboard_counts(query: DashboardCountsQuery) -> DashboardCountsResponse:
    """Count the active reports, and those closed since dayStart (default: midnight UTC)."""
    return DashboardCountsResponse.model_validate(service.count_reports(day_start=query.day_start))
