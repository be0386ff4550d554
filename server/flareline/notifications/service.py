"""Writes the outbox. Call send in the transaction of the change, and request_delivery after its commit."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import insert

from flareline.auth.models import UserSession
from flareline.database import db
from flareline.devices.models import Device
from flareline.devices.service import get_devices_by_user_id
from flareline.errors import ApiError, ErrorCode
from flareline.notifications.models import Channel, Notification
from flareline.notifications.payloads import build_test_payload, restore_payload
from flareline.notifications.schemas import NotificationPayload, SharedPayload
from flareline.settings import get_settings
from flareline.task_queue import publish_task

DISPATCH_TASK_NAME = "flareline.worker.dispatch_notifications"


def send(user_ids: Sequence[UUID], payload: SharedPayload, *, always_emails: bool = False) -> None:
    """Queue payload for each user's sockets and devices.

    A user whom push cannot reach gets an email. With always_emails, every user does.
    """
    push_user_ids = get_devices_by_user_id(user_ids=user_ids).keys() if get_settings().push_relay_url else ()
    push_user_channels = (
        (Channel.SOCKET, Channel.PUSH, Channel.EMAIL) if always_emails else (Channel.SOCKET, Channel.PUSH)
    )
    rows = [
        _build_row(user_id, channel, payload) | {"has_email_fallback": channel == Channel.PUSH and not always_emails}
        for user_id in user_ids
        for channel in (push_user_channels if user_id in push_user_ids else (Channel.SOCKET, Channel.EMAIL))
    ]
    if rows:
        db.session.execute(insert(Notification), rows)


def queue_email(*, user_id: UUID, payload: SharedPayload, expires_at: datetime | None = None) -> None:
    db.session.add(Notification(**_build_row(user_id, Channel.EMAIL, payload), expires_at=expires_at))


def request_delivery(*, changed_report_id: UUID | None = None) -> None:
    """Have a worker read the outbox now, and tell the readers of changed_report_id to refetch it."""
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


def _build_row(user_id: UUID, channel: Channel, payload: SharedPayload) -> dict[str, object]:
    return {
        "user_id": user_id,
        "channel": channel,
        "payload_id": payload.id,
        "event": payload.event,
        "title": payload.title,
        "body": payload.body,
        "report_id": payload.report_id,
    }
