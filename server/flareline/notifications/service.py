"""Writes the outbox. Call send in the transaction of the change, and request_delivery after its commit."""

from collections.abc import Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Boolean, Insert, Uuid, bindparam, cast, func, insert, or_, select, true

from flareline.auth.models import UserSession
from flareline.auth.service import build_unexpired_condition
from flareline.database import db
from flareline.devices.models import Device
from flareline.errors import ApiError, ErrorCode
from flareline.notifications.models import Channel, Notification
from flareline.notifications.payloads import build_test_payload, restore_payload
from flareline.notifications.schemas import NotificationPayload, SharedPayload
from flareline.settings import get_settings
from flareline.task_queue import publish_task

DISPATCH_TASK_NAME = "flareline.worker.dispatch_notifications"
PAYLOAD_COLUMNS = (
    Notification.payload_id,
    Notification.event,
    Notification.title,
    Notification.body,
    Notification.report_id,
)


def send(user_ids: Sequence[UUID], payload: SharedPayload, *, always_emails: bool = False) -> None:
    """Queue payload for the sockets and devices of user_ids, which must be distinct.

    A user whom push cannot reach gets an email. With always_emails, every user does.
    """
    options = {"has_relay": get_settings().push_relay_url is not None, "always_emails": always_emails}
    db.session.execute(_build_outbox_insert(), {"user_ids": user_ids, **options, **_build_payload_columns(payload)})


def queue_email(*, user_id: UUID, payload: SharedPayload, expires_at: datetime | None = None) -> None:
    db.session.add(Notification(**_build_row(user_id, Channel.EMAIL, payload), expires_at=expires_at))


def request_delivery(*, changed_report_id: UUID | None = None) -> None:
    """Publish the task that delivers the outbox and emits report_changed for changed_report_id."""
    publish_task(DISPATCH_TASK_NAME, changed_report_id)


def send_test_notification(*, session: UserSession) -> NotificationPayload:
    if get_settings().push_relay_url is None:
        raise ApiError(ErrorCode.PUSH_UNAVAILABLE, "PUSH_RELAY_URL is not set")
    if db.session.get(Device, session.id) is None:
        raise ApiError(ErrorCode.PUSH_UNAVAILABLE, f"session_id={session.id} has no device")
    row = _build_row(session.user_id, Channel.PUSH, build_test_payload())
    notification = Notification(**row, session_ids=[session.id])
    db.session.add(notification)
    db.session.commit()
    request_delivery()
    return restore_payload(notification)


@cache
def _build_outbox_insert() -> Insert:
    """Insert one row for each user and channel. The payload is bound once, whatever the number of users."""
    always_emails = bindparam("always_emails", type_=Boolean)
    recipients = select(func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))).label("id")).subquery()
    # A lateral join reads only the sessions of the recipients. With EXISTS, PostgreSQL scans those of every user.
    first_device = (
        select(Device.session_id)
        .join(UserSession)
        .where(UserSession.user_id == recipients.c.id, build_unexpired_condition())
        .limit(1)
        .lateral()
    )
    can_push = bindparam("has_relay", type_=Boolean) & first_device.c.session_id.is_not(None)

    channels = select(func.unnest(func.enum_range(cast(None, Notification.channel.type))).label("name")).subquery()
    is_push = channels.c.name == Channel.PUSH
    is_email = channels.c.name == Channel.EMAIL
    uses_channel = or_(channels.c.name == Channel.SOCKET, is_push & can_push, is_email & (always_emails | ~can_push))

    payload_values = [cast(bindparam(column.key), column.type) for column in PAYLOAD_COLUMNS]
    rows = (
        select(recipients.c.id, channels.c.name, is_push & ~always_emails, *payload_values)
        .outerjoin_from(recipients, first_device, true())
        .join(channels, uses_channel)
    )
    columns = [Notification.user_id, Notification.channel, Notification.has_email_fallback, *PAYLOAD_COLUMNS]
    # Without "raw", the ORM would take the parameters for a row to insert.
    return insert(Notification).from_select(columns, rows).execution_options(dml_strategy="raw")


def _build_row(user_id: UUID, channel: Channel, payload: SharedPayload) -> dict[str, object]:
    return {"user_id": user_id, "channel": channel, **_build_payload_columns(payload)}


def _build_payload_columns(payload: SharedPayload) -> dict[str, object]:
    return {
        "payload_id": payload.id,
        "event": payload.event,
        "title": payload.title,
        "body": payload.body,
        "report_id": payload.report_id,
    }
