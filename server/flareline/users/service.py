from uuid import UUID

from flareline.database import acquire_transaction_lock, db
from flareline.errors import ApiError, ErrorCode
from flareline.users.models import User


def get_user(*, user_id: UUID) -> User:
    # Authentication has already loaded the caller's own row, which may have changed since.
    user = db.session.get(User, user_id, populate_existing=True)
    if user is None or user.deleted_at:
        raise ApiError(ErrorCode.NOT_FOUND, f"user_id={user_id} does not exist")
    return user


def lock_user(*, user_id: UUID) -> User:
    # One lock covers all accounts: with row locks, two administrators could disable each other concurrently.
    acquire_transaction_lock("user_administration")
    return get_user(user_id=user_id)
