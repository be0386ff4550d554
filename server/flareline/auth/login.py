from sqlalchemy import select

from flareline.auth.models import UserSession
from flareline.auth.rate_limits import verify_password_within_limit
from flareline.auth.service import validate_active
from flareline.database import db, get_current_time, release_connection
from flareline.errors import ApiError, ErrorCode
from flareline.users.models import User


def create_session(*, email: str, password: str, client_address: str) -> UserSession:
    password_hash = db.session.scalar(select(User.password_hash).where(User.email == email))
    # A burst of sign-ins would otherwise exhaust the pool while their hashes are computed.
    release_connection()
    if not verify_password_within_limit(password, password_hash, limit_key=f"{client_address} {email}"):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")

    # The lock orders this sign-in with a concurrent deactivation or password change, which deletes sessions.
    statement = select(User).where(User.email == email, User.password_hash == password_hash)
    user = db.session.scalar(statement.with_for_update(key_share=True))
    if user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "A concurrent request changed the credentials")
    validate_active(user)
    user.last_active_at = get_current_time()
    session = UserSession(user=user)
    db.session.add(session)
    db.session.commit()
    return session
