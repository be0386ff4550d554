from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, func, select

from flareline.database import db, get_current_time
from flareline.reports.filters import IS_UNACKNOWLEDGED, build_overdue_condition
from flareline.reports.models import Report, ReportStatus


@dataclass(frozen=True)
class ReportCounts:
    open: int
    in_progress: int
    closed_today: int
    unacknowledged: int
    overdue: int
    oldest_unacknowledged_at: datetime | None

    @property
    def total_active(self) -> int:
        return self.open + self.in_progress


def _select_count(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(condition).scalar_subquery()


# A constant, because building this statement takes longer than running it.
SELECT_COUNTS = select(
    _select_count(Report.status == ReportStatus.OPEN),
    _select_count(Report.status == ReportStatus.IN_PROGRESS),
    _select_count(Report.closed_at >= bindparam("day_start")),
    _select_count(IS_UNACKNOWLEDGED),
    _select_count(build_overdue_condition(func.now())),
    select(func.min(Report.created_at)).where(IS_UNACKNOWLEDGED).scalar_subquery(),
)


def count_reports(*, day_start: datetime | None) -> ReportCounts:
    """Count in one statement, so that the counts share a snapshot. day_start defaults to midnight UTC."""
    day_start = day_start or get_current_time().replace(hour=0, minute=0, second=0, microsecond=0)
    return ReportCounts(*db.session.execute(SELECT_COUNTS, {"day_start": day_start}).one())
