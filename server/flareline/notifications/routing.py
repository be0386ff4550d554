"""Chooses the recipients of each event, and queues their notifications in the caller's transaction."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, cast, select

from flareline.database import db
from flareline.notification_routes.models import RouteEvent
from flareline.notification_routes.service import build_target_condition
from flareline.notifications.access import build_recipient_condition
from flareline.notifications.models import Notification
from flareline.notifications.payloads import (
    build_acknowledgement_payload,
    build_escalation_payload,
    build_injury_payload,
    build_registration_payload,
    build_reply_payload,
    build_report_payload,
    build_update_payload,
)
from flareline.notifications.schemas import SharedPayload
from flareline.notifications.service import send
from flareline.report_records.models import Report
from flareline.users.models import STAFF_ROLES, Role, User

IS_STAFF = User.role.in_(STAFF_ROLES)
MAY_READ_SUBJECT = build_recipient_condition(
    cast(bindparam("payload_event"), Notification.event.type),
    cast(bindparam("payload_report_id"), Notification.report_id.type),
)


def notify_report_created(*, report: Report) -> None:
    payload = build_report_payload(report)
    _route_payload(payload, is_default_recipient=IS_STAFF, actor_id=report.supplier_id)


def notify_update_posted(*, report: Report, author: User) -> None:
    payload = build_update_payload(report)
    _route_payload(payload, is_default_recipient=User.id == report.supplier_id, actor_id=author.id)


def notify_report_acknowledged(*, report: Report, assignee: User) -> None:
    payload = build_acknowledgement_payload(report)
    send(_list_recipient_ids(payload, User.id == report.supplier_id, actor_id=assignee.id), payload)


def notify_reply_posted(*, report: Report) -> None:
    payload = build_reply_payload(report)
    assignee_ids = _list_recipient_ids(payload, User.id == report.assignee_id, actor_id=report.supplier_id)
    send(assignee_ids or _list_recipient_ids(payload, IS_STAFF, actor_id=report.supplier_id), payload)


def notify_injury_reported(*, report: Report) -> None:
    payload = build_injury_payload(report)
    send(_list_recipient_ids(payload, IS_STAFF, actor_id=report.supplier_id), payload)


def notify_escalation(*, overdue_count: int, oldest_report: Report) -> None:
    payload = build_escalation_payload(overdue_count=overdue_count, oldest_report=oldest_report)
    send(_list_recipient_ids(payload, IS_STAFF, actor_id=None), payload, always_emails=True)


def notify_registration(*, applicant: User) -> None:
    payload = build_registration_payload(applicant)
    _route_payload(payload, is_default_recipient=User.role == Role.ADMIN, actor_id=applicant.id)


def _route_payload(payload: SharedPayload, *, is_default_recipient: ColumnElement[bool], actor_id: UUID) -> None:
    is_candidate = is_default_recipient | build_target_condition(RouteEvent(payload.event))
    send(_list_recipient_ids(payload, is_candidate, actor_id=actor_id), payload)


def _list_recipient_ids(
    payload: SharedPayload, is_candidate: ColumnElement[bool], *, actor_id: UUID | None
) -> Sequence[UUID]:
    """Return the candidates who may read the subject of payload, except actor_id."""
    statement = select(User.id).where(is_candidate, MAY_READ_SUBJECT, User.id != actor_id)
    return db.session.scalars(statement, {"payload_event": payload.event, "payload_report_id": payload.report_id}).all()
