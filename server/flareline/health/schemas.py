from enum import StrEnum, auto
from typing import Literal

from flareline.api.schemas import ResponseSchema


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


class StatusProblem(StrEnum):
    REDIS_UNAVAILABLE = auto()
    WORKER_STOPPED = auto()
    NOTIFICATIONS_OVERDUE = auto()


class StatusResponse(ResponseSchema):
    status: Literal["ok", "degraded"]
    problems: list[StatusProblem]
    overdue_notification_count: int
