from collections.abc import Sequence
from contextlib import closing, suppress
from smtplib import SMTP, SMTP_SSL
from ssl import create_default_context

from flask import current_app
from flask_mail import Connection, Message

from flareline.email_addresses import encode_email_domain
from flareline.notifications.channels.outcome import Outcome
from flareline.notifications.models import Notification, NotificationEvent
from flareline.settings import get_settings

SMTP_TIMEOUT_SECONDS = 15


class SmtpConnection(Connection):
    """Adds a timeout and certificate verification, which Flask-Mail's connection lacks."""

    def configure_host(self) -> SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        host = (
            SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=create_default_context())
            if settings.mail_use_ssl
            else SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if settings.mail_use_tls:
            host.starttls(context=create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host

    def __exit__(self, *exception_info: object) -> None:
        # A failed QUIT would otherwise count as a failed delivery, and the accepted message would be sent again.
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()


def send_emails(batch: Sequence[Notification]) -> dict[Notification, Outcome]:
    for notification in batch:
        message = Message(
            subject=f"Flareline: {notification.title}",
            recipients=[encode_email_domain(notification.user.email)],
            body=_build_body(notification),
            extra_headers={"Auto-Submitted": "auto-generated"},
        )
        with SmtpConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    return dict.fromkeys(batch, Outcome.DELIVERED)


def _build_body(notification: Notification) -> str:
    if notification.event == NotificationEvent.ACCOUNT:
        return f"{notification.title}\n\n{notification.body}\n"
    return f"{notification.title}\n{notification.body}\n\nOpen Flareline to see the details.\n"
