"""Issues and checks codes in the caller's transaction, which must hold the lock on the user's row."""

import hmac
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select

from flareline.database import db, get_current_time
from flareline.email_codes.models import CodeFailure, CodePurpose, EmailCode
from flareline.settings import get_settings
from flareline.users.models import User

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=15)
FAILURE_WINDOW = timedelta(days=1)
MAX_FAILURES_PER_CODE_AND_ADDRESS = 5
MAX_FAILURES_PER_ADDRESS = 20
MAX_FAILURES_PER_USER = 100


def issue_code(*, user: User, purpose: CodePurpose, client_address: str) -> tuple[str, datetime]:
    """Return a new code and its expiry. Codes that other addresses requested stay valid."""
    db.session.execute(
        delete(EmailCode).where(_build_owner_condition(user, purpose), EmailCode.client_address == client_address)
    )
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    row = EmailCode(
        user_id=user.id,
        purpose=purpose,
        client_address=client_address,
        code_hash=_hash_code(user, code),
        expires_at=get_current_time() + CODE_LIFETIME,
    )
    db.session.add(row)
    return code, row.expires_at


def redeem_code(*, user: User, purpose: CodePurpose, code: str, client_address: str) -> bool:
    """Return whether code is valid. A success deletes the codes for purpose, and a wrong guess is recorded."""
    candidates = _list_redeemable_codes(user, purpose, client_address)
    if not candidates:
        return False
    code_hash = _hash_code(user, code)
    if not any(hmac.compare_digest(candidate.code_hash, code_hash) for candidate in candidates):
        db.session.add(CodeFailure(user_id=user.id, client_address=client_address))
        return False
    db.session.execute(delete(EmailCode).where(_build_owner_condition(user, purpose)))
    return True


def revoke_codes(*, user_id: UUID) -> None:
    db.session.execute(delete(EmailCode).where(EmailCode.user_id == user_id))


def _list_redeemable_codes(user: User, purpose: CodePurpose, client_address: str) -> list[EmailCode]:
    now = get_current_time()
    failures = db.session.scalars(
        select(CodeFailure).where(CodeFailure.user_id == user.id, CodeFailure.created_at > now - FAILURE_WINDOW)
    ).all()
    address_failures = [failure for failure in failures if failure.client_address == client_address]
    if len(failures) >= MAX_FAILURES_PER_USER or len(address_failures) >= MAX_FAILURES_PER_ADDRESS:
        return []
    rows = db.session.scalars(
        select(EmailCode).where(_build_owner_condition(user, purpose), EmailCode.expires_at > now)
    )
    return [
        row
        for row in rows
        if sum(failure.created_at >= row.created_at for failure in address_failures) < MAX_FAILURES_PER_CODE_AND_ADDRESS
    ]


def _build_owner_condition(user: User, purpose: CodePurpose) -> ColumnElement[bool]:
    return and_(EmailCode.user_id == user.id, EmailCode.purpose == purpose)


def _hash_code(user: User, code: str) -> str:
    # An unkeyed hash of 8 digits can be reversed by enumeration.
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), f"email_code:{user.id}:{code}".encode(), "sha256").hexdigest()
