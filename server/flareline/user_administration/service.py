from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select

from flareline.api.pagination import Page, paginate_records
from flareline.audit.models import AuditAction
from flareline.audit.service import add_audit_entry
from flareline.auth.service import revoke_user_sessions
from flareline.database import db, get_current_time
from flareline.email_codes.codes import revoke_codes
from flareline.errors import ApiError, ErrorCode
from flareline.notification_routes.service import delete_user_routes
from flareline.notifications.service import request_delivery
from flareline.search import build_search_text, match_substring
from flareline.user_administration.emails import queue_approval_email, queue_rejection_email
from flareline.user_administration.schemas import UpdateUserRequest, UserListQuery
from flareline.users.models import Role, User, UserStatus
from flareline.users.service import lock_user

AUDIT_ACTIONS_BY_FIELD = {
    "role": AuditAction.ROLE_CHANGED,
    "status": AuditAction.STATUS_CHANGED,
    "company_name": AuditAction.COMPANY_CHANGED,
    "supplier_code": AuditAction.SUPPLIER_CODE_CHANGED,
}


def list_users(*, query: UserListQuery) -> Page[User]:
    conditions: list[ColumnElement[bool]] = [User.deleted_at.is_(None)]
    if query.status:
        conditions.append(User.status == query.status)
    if query.role:
        conditions.append(User.role == query.role)
    if query.q:
        search_text = func.concat_ws("\n", User.full_name, User.email, User.company_name, User.supplier_code)
        conditions.append(match_substring(build_search_text(search_text), query.q))
    return paginate_records(User, conditions=conditions, query=query)


def count_pending_users() -> int:
    return db.session.scalars(select(func.count()).where(User.status == UserStatus.PENDING)).one()


def approve_user(*, user_id: UUID, role: Role, actor: User) -> User:
    user = _lock_user_as_admin(user_id, actor)
    _validate_status(user, allowed_statuses=(UserStatus.PENDING, UserStatus.REJECTED))
    user.status = UserStatus.ACTIVE
    user.role = role
    user.approved_by = actor.id
    user.reject_reason = None
    add_audit_entry(AuditAction.APPROVED, user_id=user_id, actor=actor, new_value=role)
    queue_approval_email(user=user)
    db.session.commit()
    request_delivery()
    return user


def reject_user(*, user_id: UUID, reason: str | None, actor: User) -> User:
    user = _lock_user_as_admin(user_id, actor)
    _validate_status(user, allowed_statuses=(UserStatus.PENDING,))
    user.status = UserStatus.REJECTED
    user.reject_reason = reason
    add_audit_entry(AuditAction.REJECTED, user_id=user_id, actor=actor, new_value=reason)
    queue_rejection_email(user=user)
    db.session.commit()
    request_delivery()
    return user


def update_user(*, user_id: UUID, changes: UpdateUserRequest, actor: User) -> User:
    user = _lock_user_as_admin(user_id, actor)
    if changes.role or changes.status:
        _validate_status(user, allowed_statuses=(UserStatus.ACTIVE, UserStatus.DISABLED))

    was_active_admin = user.is_active_admin
    for field_name, action in AUDIT_ACTIONS_BY_FIELD.items():
        old_value, new_value = getattr(user, field_name), getattr(changes, field_name)
        if field_name in changes.model_fields_set and new_value != old_value:
            setattr(user, field_name, new_value)
            add_audit_entry(action, user_id=user_id, actor=actor, old_value=old_value, new_value=new_value)
    _apply_access_change(user, was_active_admin=was_active_admin)
    db.session.commit()
    return user


def delete_user(*, user_id: UUID) -> None:
    """Remove contact details and access. Reports, updates and audit entries keep their copies of the name."""
    user = lock_user(user_id=user_id)
    delete_user_routes(user=user)
    was_active_admin = user.is_active_admin
    user.status = UserStatus.DISABLED
    user.deleted_at = get_current_time()
    # Email validation refuses the reserved domain "invalid", so no request can name this account.
    user.email = f"{user.id}@deleted.invalid"
    user.password_hash = ""
    user.full_name = "Deleted user"
    user.phone_number = None
    _apply_access_change(user, was_active_admin=was_active_admin)
    db.session.commit()


def _lock_user_as_admin(user_id: UUID, actor: User) -> User:
    user = lock_user(user_id=user_id)
    # The actor was authorized before the body arrived and the lock was acquired, and can have lost access since.
    db.session.refresh(actor)
    if not actor.is_active_admin:
        raise ApiError(ErrorCode.FORBIDDEN, f"actor_id={actor.id} is no longer an active administrator")
    return user


def _apply_access_change(user: User, *, was_active_admin: bool) -> None:
    db.session.flush()
    if was_active_admin and not _has_active_admin():
        raise ApiError(ErrorCode.LAST_ADMIN, f"user_id={user.id} is the last active administrator")
    if user.status == UserStatus.DISABLED:
        revoke_user_sessions(user_id=user.id)
        revoke_codes(user_id=user.id)


def _validate_status(user: User, *, allowed_statuses: tuple[UserStatus, ...]) -> None:
    if user.status not in allowed_statuses:
        raise ApiError(
            ErrorCode.INVALID_USER_STATUS,
            f"user_id={user.id} has status={user.status}, expected {' or '.join(allowed_statuses)}",
        )


def _has_active_admin() -> bool:
    return db.session.scalars(select(exists().where(User.role == Role.ADMIN, User.status == UserStatus.ACTIVE))).one()
