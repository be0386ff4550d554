from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from flareline.api.pagination import Page, paginate_newest_first
from flareline.auth.models import UserSession
from flareline.auth.passwords import hash_password
from flareline.database import acquire_transaction_lock, db
from flareline.errors import ApiError, ErrorCode
from flareline.notifications.routing import notify_registration
from flareline.notifications.service import request_delivery
from flareline.search import fold_case, match_substring
from flareline.users.models import Role, User, UserStatus
from flareline.users.schemas import RegisterRequest, UpdateUserRequest, UserListQuery


def register_user(*, registration: RegisterRequest) -> User:
    user = _insert_user(registration, status=UserStatus.PENDING, role=None)
    notify_registration(applicant=user)
    db.session.commit()
    request_delivery()
    return user


def create_admin(*, registration: RegisterRequest) -> User:
    admin = _insert_user(registration, status=UserStatus.ACTIVE, role=Role.ADMIN)
    db.session.commit()
    return admin


def get_user(*, user_id: UUID) -> User:
    # Authentication has already loaded the caller's own row, which may have changed since.
    user = db.session.get(User, user_id, populate_existing=True)
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"user_id={user_id} does not exist")
    return user


def list_users(*, query: UserListQuery) -> Page[User]:
    conditions = []
    if query.status:
        conditions.append(User.status == query.status)
    if query.role:
        conditions.append(User.role == query.role)
    if query.q:
        search_text = func.concat_ws("\n", User.full_name, User.email, User.company_name, User.supplier_code)
        conditions.append(match_substring(fold_case(search_text), query.q))
    return paginate_newest_first(User, conditions=conditions, query=query)


def count_pending_users() -> int:
    return db.session.scalars(select(func.count()).where(User.status == UserStatus.PENDING)).one()


def approve_user(*, user_id: UUID, role: Role, approver: User) -> User:
    user = _lock_user(user_id)
    _validate_status(user, allowed_statuses=(UserStatus.PENDING, UserStatus.REJECTED))
    user.status = UserStatus.ACTIVE
    user.role = role
    user.approved_by = approver.id
    user.reject_reason = None
    db.session.commit()
    return user


def reject_user(*, user_id: UUID, reason: str | None) -> User:
    user = _lock_user(user_id)
    _validate_status(user, allowed_statuses=(UserStatus.PENDING,))
    user.status = UserStatus.REJECTED
    user.reject_reason = reason
    db.session.commit()
    return user


def update_user(*, user_id: UUID, changes: UpdateUserRequest) -> User:
    user = _lock_user(user_id)
    if changes.role or changes.status:
        _validate_status(user, allowed_statuses=(UserStatus.ACTIVE, UserStatus.DISABLED))

    was_active_admin = user.is_active_admin
    user.role = changes.role or user.role
    user.status = changes.status or user.status
    user.company_name = changes.company_name or user.company_name
    if "supplier_code" in changes.model_fields_set:
        user.supplier_code = changes.supplier_code
    db.session.flush()

    if was_active_admin and not _has_active_admin():
        raise ApiError(ErrorCode.LAST_ADMIN, f"user_id={user_id} is the last active administrator")
    if changes.status == UserStatus.DISABLED:
        db.session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    db.session.commit()
    return user


def _insert_user(registration: RegisterRequest, *, status: UserStatus, role: Role | None) -> User:
    statement = insert(User).values(
        email=registration.email,
        password_hash=hash_password(registration.password),
        full_name=registration.full_name,
        company_name=registration.company_name,
        supplier_code=registration.supplier_code,
        status=status,
        role=role,
    )
    user = db.session.scalar(statement.on_conflict_do_nothing(index_elements=[User.email]).returning(User))
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, f"email={registration.email} is already registered")
    return user


def _lock_user(user_id: UUID) -> User:
    # One lock covers all accounts: with row locks, two administrators could disable each other concurrently.
    acquire_transaction_lock("user_administration")
    return get_user(user_id=user_id)


def _validate_status(user: User, *, allowed_statuses: tuple[UserStatus, ...]) -> None:
    if user.status not in allowed_statuses:
        raise ApiError(
            ErrorCode.INVALID_USER_STATUS,
            f"user_id={user.id} has status={user.status}, expected {' or '.join(allowed_statuses)}",
        )


def _has_active_admin() -> bool:
    return db.session.scalars(select(exists().where(User.role == Role.ADMIN, User.status == UserStatus.ACTIVE))).one()
