"""The wording of notifications.

Lock screens are public, so no payload has a description or a note. A title is also an email's subject, so it has no
text that a user typed.
"""

from uuid import UUID, uuid4

from flareline.notifications.models import Notification, NotificationEvent
from flareline.notifications.schemas import NotificationPayload
from flareline.reports.models import Report, ReportType
from flareline.users.models import User

REPORT_TYPE_LABELS = {
    ReportType.FIRE: "Fire",
    ReportType.FLOOD: "Flood",
    ReportType.STOPPAGE: "Production stoppage",
    ReportType.SAFETY: "Safety incident",
    ReportType.OTHER: "Other emergency",
}


def build_report_payload(report: Report) -> NotificationPayload:
    title = f"New emergency {report.reference}"
    return _build_payload(NotificationEvent.REPORT_CREATED, title, _summarize_report(report), report.id)


def build_update_payload(report: Report) -> NotificationPayload:
    title = f"Update on {report.reference}"
    return _build_payload(NotificationEvent.UPDATE_POSTED, title, _summarize_report(report), report.id)


def build_registration_payload(applicant: User) -> NotificationPayload:
    body = f"{applicant.full_name}, {applicant.company_name}"
    return _build_payload(NotificationEvent.REGISTRATION, "New registration request", body)


def build_test_payload() -> NotificationPayload:
    return _build_payload(NotificationEvent.TEST, "Test notification", "Notifications reach this device.")


def build_account_payload(title: str, body: str) -> NotificationPayload:
    return _build_payload(NotificationEvent.ACCOUNT, title, body)


def restore_payload(notification: Notification) -> NotificationPayload:
    return NotificationPayload(
        id=notification.payload_id,
        event=notification.event,
        title=notification.title,
        body=notification.body,
        report_id=notification.report_id,
    )


def _summarize_report(report: Report) -> str:
    return f"{REPORT_TYPE_LABELS[report.type]} at {report.company_name}"


def _build_payload(
    event: NotificationEvent, title: str, body: str, report_id: UUID | None = None
) -> NotificationPayload:
    return NotificationPayload(id=uuid4(), event=event, title=title, body=body, report_id=report_id)
