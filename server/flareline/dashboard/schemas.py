from flareline.api.schemas import ResponseSchema, Schema, Timestamp


class DashboardCountsQuery(Schema):
    day_start: Timestamp | None = None


class DashboardCountsResponse(ResponseSchema):
    open: int
    in_progress: int
    closed_today: int
    total_active: int
