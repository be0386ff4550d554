"""Publishes Socket.IO events to every server process. Delivery is unconfirmed; the app's polling covers a loss."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from flask import current_app
from socketio import RedisManager
from sqlalchemy import ColumnElement

from flareline.auth.service import select_active_session_ids
from flareline.database import db
from flareline.notifications.channels.outcome import Outcome
from flareline.notifications.models import Notification
from flareline.notifications.payloads import restore_payload
from flareline.reports.access import build_reader_condition
from flareline.users.models import User


def emit_notifications(batch: Sequence[Notification]) -> dict[Notification, Outcome]:
    rows_by_payload_id = defaultdict(list)
    for notification in batch:
        rows_by_payload_id[notification.payload_id].append(notification)
    for rows in rows_by_payload_id.values():
        payload = restore_payload(rows[0]).model_dump(mode="json")
        _emit_event("notification", payload, is_recipient=User.id.in_([row.user_id for row in rows]))
    return dict.fromkeys(batch, Outcome.DELIVERED)


def emit_report_changed(*, report_id: UUID) -> None:
    _emit_event("report_changed", {"reportId": str(report_id)}, is_recipient=build_reader_condition(report_id))


def _emit_event(event_name: str, data: object, *, is_recipient: ColumnElement[bool]) -> None:
    rooms = [str(session_id) for session_id in db.session.scalars(select_active_session_ids().where(is_recipient))]
    # Socket.IO broadcasts an event that names no room.
    if rooms:
        publisher: RedisManager = current_app.extensions["socket_publisher"]
        publisher.emit(event_name, data, room=rooms)
