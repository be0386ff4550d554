"""Delivers outbox rows at least once.

A row stays locked while it is sent, so no other worker takes it. If the worker dies, PostgreSQL releases the lock and
the row is due again.
"""

import logging
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import func, or_, select

from flareline.database import db
from flareline.notifications.access import build_recipient_condition
from flareline.notifications.channels.mail import send_emails
from flareline.notifications.channels.outcome import Outcome
from flareline.notifications.channels.push import send_pushes
from flareline.notifications.channels.relay import MAX_MESSAGES_PER_REQUEST
from flareline.notifications.channels.sockets import emit_notifications
from flareline.notifications.models import Channel, Notification, NotificationEvent
from flareline.notifications.payloads import restore_payload
from flareline.notifications.service import queue_email, request_delivery
from flareline.report_records.models import Report
from flareline.report_records.overdue import build_overdue_condition

MAX_RETRY_DELAY_SECONDS = 60
EMAIL_FALLBACK_FAILURE_COUNT = 3

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ChannelPolicy:
    send_batch: Callable[[Sequence[Notification]], dict[Notification, Outcome]]
    batch_size: int
    max_attempts: int


POLICIES = {
    Channel.PUSH: ChannelPolicy(send_pushes, batch_size=MAX_MESSAGES_PER_REQUEST, max_attempts=60),
    Channel.SOCKET: ChannelPolicy(emit_notifications, batch_size=200, max_attempts=5),
    Channel.EMAIL: ChannelPolicy(send_emails, batch_size=1, max_attempts=7 * 24 * 60),
}


def list_due_channels() -> Sequence[Channel]:
    statement = select(Notification.channel).where(Notification.next_attempt_at <= func.now()).distinct()
    return db.session.scalars(statement).all()


def lock_due_batch(*, channel: Channel) -> Sequence[Notification]:
    statement = (
        select(Notification)
        .where(Notification.channel == channel, Notification.next_attempt_at <= func.now())
        # First attempts precede retries, so that failing recipients do not delay the others.
        .order_by(Notification.failure_count, Notification.id)
        .limit(POLICIES[channel].batch_size)
        .with_for_update(skip_locked=True)
    )
    return db.session.scalars(statement).all()


def deliver_batch(*, channel: Channel, batch: Sequence[Notification]) -> None:
    """Send a batch from lock_due_batch, then commit the outcomes, which releases its locks."""
    outcomes = _send_batch(channel, _delete_undeliverable(batch))
    has_queued_email = False
    for notification, outcome in outcomes.items():
        if outcome == Outcome.FAILED:
            notification.failure_count += 1
        if _needs_email(notification, outcome):
            queue_email(user_id=notification.user_id, payload=restore_payload(notification))
            notification.has_email_fallback = False
            has_queued_email = True
        if outcome == Outcome.FAILED:
            _schedule_retry(notification)
        else:
            db.session.delete(notification)
    db.session.commit()
    if has_queued_email:
        request_delivery()


def _delete_undeliverable(batch: Sequence[Notification]) -> list[Notification]:
    """Delete the rows that are expired or obsolete or whose user has lost access, and return the others."""
    # ORDER BY makes the planner use the index of unacknowledged reports. With EXISTS it can scan the table.
    overdue_report_id = (
        select(Report.id)
        .where(build_overdue_condition(Notification.created_at))
        .order_by(Report.created_at)
        .limit(1)
        .scalar_subquery()
    )
    statement = (
        select(Notification.id)
        .join(Notification.user)
        .where(
            Notification.id.in_([notification.id for notification in batch]),
            build_recipient_condition(Notification.event, Notification.report_id),
            or_(Notification.expires_at.is_(None), Notification.expires_at > func.now()),
            or_(Notification.event != NotificationEvent.ESCALATION, overdue_report_id.is_not(None)),
        )
    )
    deliverable_ids = set(db.session.scalars(statement))
    for notification in batch:
        if notification.id not in deliverable_ids:
            db.session.delete(notification)
    return [notification for notification in batch if notification.id in deliverable_ids]


def _send_batch(channel: Channel, batch: Sequence[Notification]) -> dict[Notification, Outcome]:
    try:
        return POLICIES[channel].send_batch(batch)
    # Any error must count as a failure. Otherwise the same rows would stay first in the outbox and block it.
    except Exception as error:
        logger.warning("Sending row_count=%d on channel=%s failed: %r", len(batch), channel, error)
        return dict.fromkeys(batch, Outcome.FAILED)


def _needs_email(notification: Notification, outcome: Outcome) -> bool:
    has_reached_failure_count = notification.failure_count >= EMAIL_FALLBACK_FAILURE_COUNT
    return notification.has_email_fallback and (outcome == Outcome.UNREACHABLE or has_reached_failure_count)


def _schedule_retry(notification: Notification) -> None:
    if notification.failure_count >= POLICIES[notification.channel].max_attempts:
        logger.error(
            "Discarding payload_id=%s for user_id=%s on channel=%s after failure_count=%d",
            notification.payload_id,
            notification.user_id,
            notification.channel,
            notification.failure_count,
        )
        db.session.delete(notification)
        return
    delay = timedelta(seconds=min(2**notification.failure_count, MAX_RETRY_DELAY_SECONDS))
    notification.next_attempt_at = func.clock_timestamp() + delay
