"""Queues the emails about a registration's outcome, in the caller's transaction."""

from flareline.notifications.payloads import build_account_payload
from flareline.notifications.service import queue_email
from flareline.users.models import User


def queue_approval_email(*, user: User) -> None:
    body = "You can now sign in to the Flareline app with this email address."
    queue_email(user_id=user.id, payload=build_account_payload("Your registration was approved", body))


def queue_rejection_email(*, user: User) -> None:
    body = "If you think this is a mistake, speak to your contact at the manufacturer."
    if user.reject_reason:
        body = f"Reason: {user.reject_reason}\n\n{body}"
    queue_email(user_id=user.id, payload=build_account_payload("Your registration was rejected", body))
