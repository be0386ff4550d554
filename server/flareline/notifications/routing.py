"""Chooses the recipients of each event, and queues their notifications in the caller's transaction."""

from uuid import UUID

from sqlalchemy import ColumnElement, cast, or_, select

from flareline.database import db
from flareline.notification_routes.models import RouteEvent
from flareline.notification_routes.service import build_target_condition
from flareline.notifications.access import build_recipient_condition
from flareline.notifications.models import Notification
from flareline.notifications.payloads import build_registration_payload, build_report_payload, build_update_payload
from flareline.notifications.schemas import NotificationPayload
from flareline.notifications.service import send
from flareline.reports.models import Report
from flareline.users.models import STAFF_ROLES, Role, User


def notify_report_created(*, report: Report) -> None:
    payload = build_report_payload(report)
    _route_payload(payload, is_default_recipient=User.role.in_(STAFF_ROLES), actor_id=report.supplier_id)


def notify_update_posted(*, report: Report, author: User) -> None:
    payload = build_update_payload(report)
    _route_payload(payload, is_default_recipient=User.id == report.supplier_id, actor_id=author.id)


def notify_registration(*, applicant: User) -> None:
    payload = build_registration_payload(applicant)
    _route_payload(payload, is_default_recipient=User.role == Role.ADMIN, actor_id=applicant.id)


def _route_payload(payload: NotificationPayload, *, is_default_recipient: ColumnElement[bool], actor_id: UUID) -> None:
    event = cast(payload.event, Notification.event.type)
    report_id = cast(payload.report_id, Notification.report_id.type)
    statement = select(User.id).where(
        or_(is_default_recipient, build_target_condition(RouteEvent(payload.event))),
        build_recipient_condition(event, report_id),
        User.id != actor_id,
    )
    send(db.session.scalars(statement).all(), payload)
