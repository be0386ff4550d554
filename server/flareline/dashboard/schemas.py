from datetime import date, datetime

from flareline.api.schemas import ResponseSchema, Schema, Timestamp, TimeZoneName


class DashboardCountsQuery(Schema):
    day_start: Timestamp | None = None


class DashboardCountsResponse(ResponseSchema):
    open: int
    in_progress: int
    closed_today: int
    total_active: int
    unacknowledged: int
    overdue: int
    oldest_unacknowledged_at: datetime | None


class OverviewQuery(Schema):
    time_zone: TimeZoneName = "UTC"


class OverviewWeek(ResponseSchema):
    """The number of reports of each type filed in the week from the Monday weekStart."""

    week_start: date
    fire: int
    flood: int
    stoppage: int
    safety: int
    other: int


class OverviewResponse(ResponseSchema):
    """The medians are measured from filing, over the reports filed in these weeks."""

    weeks: list[OverviewWeek]
    median_seconds_to_acknowledge: int | None
    median_seconds_to_close: int | None
