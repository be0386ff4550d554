"""Queues emails about the recipient's own account, in the caller's transaction.

Anyone can register any address, so these emails have no text that a registrant typed, not even a name.
"""

from datetime import datetime, timedelta

from flareline.email_codes.codes import CODE_LIFETIME
from flareline.email_codes.models import CodePurpose
from flareline.notifications.payloads import build_account_payload
from flareline.notifications.service import queue_email
from flareline.users.models import User

CODE_TITLES = {
    CodePurpose.PASSWORD_RESET: "Reset your password",
    CodePurpose.EMAIL_CONFIRMATION: "Confirm your email address",
}


def queue_code_email(*, user: User, purpose: CodePurpose, code: str, expires_at: datetime) -> None:
    body = (
        f"Enter this code in the Flareline app:\n\n{code}\n\n"
        f"It works once and expires in {CODE_LIFETIME // timedelta(minutes=1)} minutes. Do not share it with anyone.\n"
        "If you did not ask for a code, you can ignore this email."
    )
    queue_email(user_id=user.id, payload=build_account_payload(CODE_TITLES[purpose], body), expires_at=expires_at)


def queue_approval_email(*, user: User) -> None:
    body = "You can now sign in to the Flareline app with this email address."
    queue_email(user_id=user.id, payload=build_account_payload("Your registration was approved", body))


def queue_rejection_email(*, user: User) -> None:
    body = "If you think this is a mistake, speak to your contact at the manufacturer."
    if user.reject_reason:
        body = f"Reason: {user.reject_reason}\n\n{body}"
    queue_email(user_id=user.id, payload=build_account_payload("Your registration was rejected", body))
