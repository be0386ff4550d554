"""The wording of notifications.

Lock screens are public, so no payload has a description or a note. A title is also an email's subject, so it has no
text that a user typed.
"""

from uuid import UUID, uuid4

from flareline.notifications.models import Notification, NotificationEvent
from flareline.notifications.schemas import NotificationPayload, SharedPayload
from flareline.report_records.labels import REPORT_TYPE_LABELS
from flareline.report_records.models import Report
from flareline.users.models import User


def build_report_payload(report: Report) -> SharedPayload:
    title = f"New emergency {report.reference}"
    return _build_payload(NotificationEvent.REPORT_CREATED, title, _summarize_report(report), report.id)


def build_update_payload(report: Report) -> SharedPayload:
    title = f"Update on {report.reference}"
    return _build_payload(NotificationEvent.UPDATE_POSTED, title, _summarize_report(report), report.id)


def build_acknowledgement_payload(report: Report) -> SharedPayload:
    body = f"{report.assignee_name} is handling your report: {_summarize_report(report)}"
    return _build_payload(NotificationEvent.REPORT_ACKNOWLEDGED, f"{report.reference} acknowledged", body, report.id)


def build_reply_payload(report: Report) -> SharedPayload:
    title = f"Supplier reply on {report.reference}"
    return _build_payload(NotificationEvent.REPLY_POSTED, title, _summarize_report(report), report.id)


def build_injury_payload(report: Report) -> SharedPayload:
    title = f"Injury reported on {report.reference}"
    return _build_payload(NotificationEvent.INJURY_REPORTED, title, _summarize_report(report), report.id)


def build_escalation_payload(*, overdue_count: int, oldest_report: Report) -> SharedPayload:
    subject = "1 report is" if overdue_count == 1 else f"{overdue_count} reports are"
    body = f"Waiting longest: {oldest_report.reference}, {_summarize_report(oldest_report)}"
    return _build_payload(NotificationEvent.ESCALATION, f"{subject} still unacknowledged", body)


def build_registration_payload(applicant: User) -> SharedPayload:
    body = f"{applicant.full_name}, {applicant.company_name}"
    return _build_payload(NotificationEvent.REGISTRATION, "New registration request", body)


def build_test_payload() -> SharedPayload:
    return _build_payload(NotificationEvent.TEST, "Test notification", "Notifications reach this device.")


def build_account_payload(title: str, body: str) -> SharedPayload:
    """Anyone can register any address, so title and body must have no text that a registrant typed, not even a name."""
    return _build_payload(NotificationEvent.ACCOUNT, title, body)


def restore_payload(notification: Notification) -> NotificationPayload:
    return NotificationPayload(
        id=notification.payload_id,
        event=notification.event,
        title=notification.title,
        body=notification.body,
        report_id=notification.report_id,
        recipient_id=notification.user_id,
    )


def _summarize_report(report: Report) -> str:
    return f"{REPORT_TYPE_LABELS[report.type]} at {report.company_name}"


def _build_payload(event: NotificationEvent, title: str, body: str, report_id: UUID | None = None) -> SharedPayload:
    return SharedPayload(id=uuid4(), event=event, title=title, body=body, report_id=report_id)
