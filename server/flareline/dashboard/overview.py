from datetime import datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, cast, extract, func, literal, select, union_all

from flareline.dashboard.schemas import OverviewResponse, OverviewWeek
from flareline.database import db, get_current_time
from flareline.report_records.models import Report, ReportType

WEEK_COUNT = 12


def build_overview(*, time_zone: ZoneInfo) -> OverviewResponse:
    boundaries = _list_week_boundaries(time_zone)
    medians = select(_build_median_seconds(Report.acknowledged_at), _build_median_seconds(Report.closed_at))
    is_in_period = _build_period_condition(boundaries[0], boundaries[-1])
    seconds_to_acknowledge, seconds_to_close = db.session.execute(medians.where(is_in_period)).one()
    return OverviewResponse(
        weeks=_count_weeks(boundaries),
        median_seconds_to_acknowledge=seconds_to_acknowledge,
        median_seconds_to_close=seconds_to_close,
    )


def _list_week_boundaries(time_zone: ZoneInfo) -> list[datetime]:
    """Return the start of each week, oldest first, and then the end of the current week."""
    today = get_current_time().astimezone(time_zone).date()
    next_monday = datetime.combine(today + timedelta(days=7 - today.weekday()), time.min, time_zone)
    return [next_monday - timedelta(weeks=offset) for offset in range(WEEK_COUNT, -1, -1)]


def _count_weeks(boundaries: list[datetime]) -> list[OverviewWeek]:
    counts = [func.count().filter(Report.type == report_type).label(report_type.value) for report_type in ReportType]
    # One index range for each week needs no sort, unlike grouping by an expression.
    weeks = [
        select(literal(start.date()).label("week_start"), *counts).where(_build_period_condition(start, end))
        for start, end in pairwise(boundaries)
    ]
    return [OverviewWeek.model_validate(row) for row in db.session.execute(union_all(*weeks).order_by("week_start"))]


def _build_period_condition(start: datetime, end: datetime) -> ColumnElement[bool]:
    return (Report.created_at >= start) & (Report.created_at < end)


def _build_median_seconds(end_time: SQLColumnExpression[datetime | None]) -> ColumnElement[int]:
    return cast(extract("epoch", func.percentile_cont(0.5).within_group(end_time - Report.created_at)), Integer)
