"""Creates accounts."""

from sqlalchemy.dialects.postgresql import insert

from flareline.auth.passwords import hash_password
from flareline.database import db
from flareline.errors import ApiError, ErrorCode
from flareline.notifications.routing import notify_registration
from flareline.notifications.service import request_delivery
from flareline.users.models import Role, User, UserStatus
from flareline.users.schemas import RegisterRequest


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


def _insert_user(registration: RegisterRequest, *, status: UserStatus, role: Role | None) -> User:
    statement = insert(User).values(
        email=registration.email,
        password_hash=hash_password(registration.password),
        full_name=registration.full_name,
        company_name=registration.company_name,
        supplier_code=registration.supplier_code,
        phone_number=registration.phone_number,
        status=status,
        role=role,
    )
    user = db.session.scalar(statement.on_conflict_do_nothing(index_elements=[User.email]).returning(User))
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, f"email={registration.email} is already registered")
    return user
