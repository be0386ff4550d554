from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select, update

from flareline.auth.models import UserSession
from flareline.auth.passwords import verify_password
from flareline.auth.tokens import SESSION_LIFETIME, TokenClaims
from flareline.database import db, get_current_time
from flareline.errors import ApiError, ErrorCode
from flareline.users.models import User, UserStatus


def create_session(*, email: str, password: str) -> UserSession:
    password_hash = db.session.scalar(select(User.password_hash).where(User.email == email))
    # Return the connection to the pool while the hash is computed, so that a burst of sign-ins cannot exhaust it.
    db.session.commit()
    if not verify_password(password, password_hash):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")

    # The shared lock orders this sign-in with a concurrent deactivation, which deletes the user's sessions.
    user = db.session.scalars(select(User).where(User.email == email).with_for_update(read=True)).one()
    _validate_active(user)
    session = UserSession(user=user)
    db.session.add(session)
    db.session.commit()
    return session


def authenticate_session(*, claims: TokenClaims) -> UserSession:
    """Load the session of a verified token. An inactive account is reported ahead of a revoked session."""
    session = db.session.get(UserSession, claims.session_id)
    user = session.user if session else db.session.get(User, claims.user_id)
    if user is not None:
        _validate_active(user)
    if session is None or session.last_used_at + SESSION_LIFETIME < get_current_time():
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session is revoked or expired")
    return session


def extend_session(*, session_id: UUID) -> None:
    db.session.execute(update(UserSession).where(UserSession.id == session_id).values(last_used_at=get_current_time()))
    db.session.commit()


def revoke_session(*, session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()


def build_unexpired_condition() -> ColumnElement[bool]:
    return UserSession.last_used_at >= get_current_time() - SESSION_LIFETIME


def select_active_session_ids() -> Select[UUID]:
    """Select the unexpired sessions of active users. Further conditions can refer to User."""
    return select(UserSession.id).join(User).where(User.status == UserStatus.ACTIVE, build_unexpired_condition())


def _validate_active(user: User) -> None:
    if user.status != UserStatus.ACTIVE:
        code = ErrorCode.AWAITING_APPROVAL if user.status == UserStatus.PENDING else ErrorCode.ACCESS_DENIED
        raise ApiError(code, f"The account has status={user.status}")
