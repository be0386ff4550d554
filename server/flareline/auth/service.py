from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, delete, func, select, update

from flareline.auth.models import UserSession
from flareline.auth.tokens import SESSION_LIFETIME, TokenClaims
from flareline.database import db, get_current_time
from flareline.errors import ApiError, ErrorCode
from flareline.users.models import User, UserStatus

ACTIVITY_WRITE_INTERVAL = timedelta(minutes=5)
# A constant, so that each request does not build it again.
SELECT_SESSION = select(UserSession).where(UserSession.id == bindparam("session_id"))


def authenticate_session(*, claims: TokenClaims) -> UserSession:
    """Load the session of a verified token. An inactive account is reported ahead of a revoked session."""
    session = db.session.scalar(SELECT_SESSION, {"session_id": claims.session_id})
    user = session.user if session else db.session.get(User, claims.user_id)
    if user is not None and user.deleted_at is None:
        validate_active(user)
    if session is None or session.last_used_at + SESSION_LIFETIME < get_current_time():
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session is revoked or expired")
    _record_activity(session.user)
    return session


def extend_session(*, session_id: UUID) -> None:
    db.session.execute(update(UserSession).where(UserSession.id == session_id).values(last_used_at=get_current_time()))
    db.session.commit()


def revoke_session(*, session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()


def revoke_user_sessions(*, user_id: UUID, except_session_id: UUID | None = None) -> None:
    """Delete the user's sessions in the caller's transaction."""
    db.session.execute(delete(UserSession).where(UserSession.user_id == user_id, UserSession.id != except_session_id))


def build_unexpired_condition() -> ColumnElement[bool]:
    # The database's clock, so that a cached statement can include this condition.
    return UserSession.last_used_at >= func.now() - SESSION_LIFETIME


def select_active_session_ids() -> Select[UUID]:
    """Select the unexpired sessions of active users. Further conditions can refer to User."""
    return select(UserSession.id).join(User).where(User.status == UserStatus.ACTIVE, build_unexpired_condition())


def validate_active(user: User) -> None:
    if user.status != UserStatus.ACTIVE:
        code = ErrorCode.AWAITING_APPROVAL if user.status == UserStatus.PENDING else ErrorCode.ACCESS_DENIED
        raise ApiError(code, f"The account has status={user.status}")


def _record_activity(user: User) -> None:
    now = get_current_time()
    if user.last_active_at is None or now - user.last_active_at >= ACTIVITY_WRITE_INTERVAL:
        user.last_active_at = now
        db.session.commit()
