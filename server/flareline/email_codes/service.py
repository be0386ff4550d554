from sqlalchemy import delete, select

from flareline.auth.passwords import hash_password
from flareline.auth.service import revoke_user_sessions
from flareline.database import db, get_current_time
from flareline.email_codes.codes import FAILURE_WINDOW, issue_code, redeem_code, revoke_codes
from flareline.email_codes.emails import queue_code_email
from flareline.email_codes.models import CodeFailure, CodePurpose, EmailCode
from flareline.errors import ApiError, ErrorCode
from flareline.notifications.service import request_delivery
from flareline.users.models import User, UserStatus


def request_code(*, email: str, purpose: CodePurpose, client_address: str) -> None:
    """Email a code if the account exists and can use one."""
    user = _lock_eligible_user(email)
    if user is None or (purpose == CodePurpose.EMAIL_CONFIRMATION and user.is_email_confirmed):
        return
    code, expires_at = issue_code(user=user, purpose=purpose, client_address=client_address)
    queue_code_email(user=user, purpose=purpose, code=code, expires_at=expires_at)
    db.session.commit()
    request_delivery()


def reset_password(*, email: str, code: str, new_password: str, client_address: str) -> None:
    # Computed first, so that neither a connection nor a lock is held meanwhile.
    password_hash = hash_password(new_password)
    user = _authenticate_code(email, CodePurpose.PASSWORD_RESET, code, client_address)
    user.password_hash = password_hash
    user.is_email_confirmed = True
    revoke_user_sessions(user_id=user.id)
    revoke_codes(user_id=user.id)
    db.session.commit()


def confirm_email(*, email: str, code: str, client_address: str) -> None:
    user = _authenticate_code(email, CodePurpose.EMAIL_CONFIRMATION, code, client_address)
    user.is_email_confirmed = True
    db.session.commit()


def delete_expired_codes() -> None:
    now = get_current_time()
    db.session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
    db.session.execute(delete(CodeFailure).where(CodeFailure.created_at <= now - FAILURE_WINDOW))
    db.session.commit()


def _authenticate_code(email: str, purpose: CodePurpose, code: str, client_address: str) -> User:
    user = _lock_eligible_user(email)
    if user is None or not redeem_code(user=user, purpose=purpose, code=code, client_address=client_address):
        # The error would otherwise roll back the record of the wrong guess.
        db.session.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "code is wrong, expired, used or out of attempts")
    return user


def _lock_eligible_user(email: str) -> User | None:
    statement = select(User).where(User.email == email, User.status.in_((UserStatus.PENDING, UserStatus.ACTIVE)))
    return db.session.scalar(statement.with_for_update(key_share=True))
