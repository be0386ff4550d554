"""Reminds staff of the reports that nobody has acknowledged. Times use the database's clock, as the outbox does."""

from datetime import datetime, timedelta

from sqlalchemy import delete, func, select

from flareline.database import acquire_transaction_lock, db
from flareline.notifications.models import LAST_ESCALATION_ID, LastEscalation, Notification, NotificationEvent
from flareline.notifications.routing import notify_escalation
from flareline.notifications.service import request_delivery
from flareline.report_records.models import Report
from flareline.report_records.overdue import build_overdue_condition
from flareline.settings import get_settings

# Reports that become overdue within this time of a reminder share the next one.
BATCHING_INTERVAL = timedelta(minutes=2)
MAX_REPEAT_INTERVAL = timedelta(hours=1)


def escalate_overdue_reports() -> None:
    """Queue a reminder if one is due. It is safe to call at any time, also concurrently."""
    acquire_transaction_lock("escalation")
    is_overdue = build_overdue_condition(func.now())
    oldest_report = db.session.scalar(select(Report).where(is_overdue).order_by(Report.created_at).limit(1))
    summary = select(func.count(), func.max(Report.created_at), func.now()).where(is_overdue)
    overdue_count, newest_created_at, now = db.session.execute(summary).one()
    if oldest_report is None or overdue_count == 0:
        return
    due_at, repeat_interval = _plan_reminder(newest_created_at)
    if now < due_at:
        return

    _delete_undelivered_reminders()
    notify_escalation(overdue_count=overdue_count, oldest_report=oldest_report)
    db.session.merge(LastEscalation(id=LAST_ESCALATION_ID, queued_at=now, repeat_interval=repeat_interval))
    db.session.commit()
    request_delivery()


def _plan_reminder(newest_created_at: datetime) -> tuple[datetime, timedelta]:
    """Return when the next reminder is due and the interval after it, given the newest overdue report."""
    delay = get_settings().escalation_delay
    overdue_at = newest_created_at + delay
    previous = db.session.get(LastEscalation, LAST_ESCALATION_ID)
    if previous is None:
        return overdue_at, delay
    if overdue_at > previous.queued_at:
        return previous.queued_at + min(delay, BATCHING_INTERVAL), delay
    max_interval = max(delay, MAX_REPEAT_INTERVAL)
    return previous.queued_at + previous.repeat_interval, min(2 * previous.repeat_interval, max_interval)


def _delete_undelivered_reminders() -> None:
    """The new reminder replaces them, so that the end of an outage releases no backlog."""
    is_reminder = Notification.event == NotificationEvent.ESCALATION
    unlocked_ids = select(Notification.id).where(is_reminder).with_for_update(skip_locked=True)
    db.session.execute(delete(Notification).where(Notification.id.in_(unlocked_ids)))
