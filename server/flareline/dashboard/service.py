from datetime import datetime

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, func, select

from flareline.dashboard.schemas import DashboardCountsResponse
from flareline.database import db, get_current_time
from flareline.report_records.models import Report, ReportStatus
from flareline.report_records.overdue import IS_UNACKNOWLEDGED, build_overdue_condition


def _select_count(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(condition).scalar_subquery()


# A constant, because building this statement takes longer than running it.
SELECT_COUNTS = select(
    _select_count(Report.status == ReportStatus.OPEN).label("open"),
    _select_count(Report.status == ReportStatus.IN_PROGRESS).label("in_progress"),
    _select_count(Report.closed_at >= bindparam("day_start")).label("closed_today"),
    _select_count(IS_UNACKNOWLEDGED).label("unacknowledged"),
    _select_count(build_overdue_condition(func.now())).label("overdue"),
    select(func.min(Report.created_at)).where(IS_UNACKNOWLEDGED).label("oldest_unacknowledged_at"),
)


def count_reports(*, day_start: datetime | None) -> DashboardCountsResponse:
    """Count in one statement, so that the counts share a snapshot. day_start defaults to midnight UTC."""
    day_start = day_start or get_current_time().replace(hour=0, minute=0, second=0, microsecond=0)
    counts = db.session.execute(SELECT_COUNTS, {"day_start": day_start}).one()
    return DashboardCountsResponse(**counts._asdict(), total_active=counts.open + counts.in_progress)
