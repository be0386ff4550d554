from sqlalchemy import update

from flareline.auth.models import UserSession
from flareline.auth.passwords import hash_password
from flareline.auth.rate_limits import verify_password_within_limit
from flareline.auth.service import revoke_user_sessions
from flareline.database import db
from flareline.email_codes.codes import revoke_codes
from flareline.errors import ApiError, ErrorCode
from flareline.profile.schemas import UpdateProfileRequest
from flareline.user_administration.service import delete_user
from flareline.users.models import User
from flareline.users.service import lock_user


def update_profile(*, user: User, changes: UpdateProfileRequest) -> User:
    user = lock_user(user_id=user.id)
    user.full_name = changes.full_name or user.full_name
    if "phone_number" in changes.model_fields_set:
        user.phone_number = changes.phone_number
    db.session.commit()
    return user


def change_password(*, session: UserSession, current_password: str, new_password: str) -> None:
    user = session.user
    _validate_password(user, current_password)
    statement = (
        update(User)
        .where(User.id == user.id, User.password_hash == user.password_hash)
        .values(password_hash=hash_password(new_password))
    )
    if db.session.scalar(statement.returning(User.id)) is None:
        raise ApiError(ErrorCode.WRONG_PASSWORD, "A concurrent request changed the password")
    revoke_user_sessions(user_id=user.id, except_session_id=session.id)
    revoke_codes(user_id=user.id)
    db.session.commit()


def delete_account(*, user: User, password: str) -> None:
    _validate_password(user, password)
    delete_user(user_id=user.id)


def _validate_password(user: User, password: str) -> None:
    if not verify_password_within_limit(password, user.password_hash, limit_key=str(user.id)):
        raise ApiError(ErrorCode.WRONG_PASSWORD, "The current password is incorrect")
