"""Publishes Socket.IO events to every server process. Delivery is unconfirmed; the app's polling covers a loss."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from flask import current_app
from socketio import RedisManager

from flareline.auth.service import select_active_session_ids
from flareline.database import db
from flareline.notifications.channels.outcome import Outcome
from flareline.notifications.models import Notification
from flareline.notifications.payloads import restore_payload
from flareline.report_records.access import build_reader_condition
from flareline.users.models import User


def emit_notifications(batch: Sequence[Notification]) -> dict[Notification, Outcome]:
    sessions = select_active_session_ids().add_columns(User.id).where(User.id.in_({row.user_id for row in batch}))
    session_ids_by_user_id = defaultdict(list)
    for session_id, user_id in db.session.execute(sessions):
        session_ids_by_user_id[user_id].append(session_id)
    for notification in batch:
        payload = restore_payload(notification).model_dump(mode="json")
        _emit_event("notification", payload, session_ids=session_ids_by_user_id[notification.user_id])
    return dict.fromkeys(batch, Outcome.DELIVERED)


def emit_report_changed(*, report_id: UUID) -> None:
    session_ids = db.session.scalars(select_active_session_ids().where(build_reader_condition(report_id))).all()
    _emit_event("report_changed", {"reportId": str(report_id)}, session_ids=session_ids)


def _emit_event(event_name: str, data: object, *, session_ids: Sequence[UUID]) -> None:
    rooms = [str(session_id) for session_id in session_ids]
    # Socket.IO broadcasts an event that names no room.
    if rooms:
        publisher: RedisManager = current_app.extensions["socket_publisher"]
        publisher.emit(event_name, data, room=rooms)
