from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from flareline.database import Record


class Role(StrEnum):
    SUPPLIER = auto()
    MONITOR = auto()
    ADMIN = auto()


class UserStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    REJECTED = auto()
    DISABLED = auto()


STAFF_ROLES = (Role.MONITOR, Role.ADMIN)


class User(Record):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(role IS NOT NULL) = (status IN ('active', 'disabled'))", name="role_matches_status"),
        Index(None, "created_at", "id"),
    )

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    full_name: Mapped[str]
    company_name: Mapped[str]
    supplier_code: Mapped[str | None]
    role: Mapped[Role | None] = mapped_column(index=True)
    status: Mapped[UserStatus]
    reject_reason: Mapped[str | None]
    approved_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    phone_number: Mapped[str | None]
    is_email_confirmed: Mapped[bool] = mapped_column(server_default=false())
    last_active_at: Mapped[datetime | None]
    # A deleted account stays as a disabled row without contact details, because incident records refer to it.
    deleted_at: Mapped[datetime | None]

    @property
    def is_active_admin(self) -> bool:
        return self.role == Role.ADMIN and self.status == UserStatus.ACTIVE
