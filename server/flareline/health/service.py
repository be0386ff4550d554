from datetime import timedelta

from redis import RedisError
from sqlalchemy import func, select

from flareline.database import db
from flareline.health.heartbeat import has_heartbeat
from flareline.health.schemas import HealthResponse, StatusProblem, StatusResponse
from flareline.notifications.models import Notification, NotificationEvent
from flareline.report_records.models import Report

MAX_NOTIFICATION_AGE = timedelta(minutes=1)


def get_health() -> HealthResponse:
    db.session.execute(select(Report.id).limit(1))
    return HealthResponse(status="ok")


def get_status() -> StatusResponse:
    # Redis is read first, so that its timeout holds no database connection.
    problems = _list_worker_problems()
    overdue_count = _count_overdue_notifications()
    if overdue_count:
        problems.append(StatusProblem.NOTIFICATIONS_OVERDUE)
    return StatusResponse(
        status="degraded" if problems else "ok", problems=problems, overdue_notification_count=overdue_count
    )


def _list_worker_problems() -> list[StatusProblem]:
    try:
        return [] if has_heartbeat() else [StatusProblem.WORKER_STOPPED]
    except RedisError:
        return [StatusProblem.REDIS_UNAVAILABLE]


def _count_overdue_notifications() -> int:
    statement = select(func.count()).where(
        Notification.created_at < func.now() - MAX_NOTIFICATION_AGE,
        # Anyone can register an undeliverable address, which must not alert the operator.
        Notification.event != NotificationEvent.ACCOUNT,
    )
    return db.session.scalars(statement).one()
