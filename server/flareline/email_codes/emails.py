"""Queues the email that carries a code, in the caller's transaction."""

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
