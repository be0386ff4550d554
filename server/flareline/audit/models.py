from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from flareline.database import Record


class AuditAction(StrEnum):
    APPROVED = auto()
    REJECTED = auto()
    ROLE_CHANGED = auto()
    STATUS_CHANGED = auto()
    COMPANY_CHANGED = auto()
    SUPPLIER_CODE_CHANGED = auto()
    ROUTE_ADDED = auto()
    ROUTE_REMOVED = auto()


class AuditEntry(Record):
    """One change in the history of user_id. A database trigger refuses UPDATE, DELETE and TRUNCATE."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # A copy, because the actor can rename or delete their account.
    actor_name: Mapped[str]
    action: Mapped[AuditAction]
    old_value: Mapped[str | None]
    new_value: Mapped[str | None]
