from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from flareline.database import Record
from flareline.users.models import Role, User


class RouteEvent(StrEnum):
    REPORT_CREATED = auto()
    UPDATE_POSTED = auto()
    REGISTRATION = auto()


class NotificationRoute(Record):
    """Adds a role or a user to the default recipients of an event."""

    __tablename__ = "notification_routes"
    __table_args__ = (
        CheckConstraint("(target_role IS NULL) <> (target_user_id IS NULL)", name="one_target"),
        UniqueConstraint("event", "target_role"),
        UniqueConstraint("event", "target_user_id"),
    )

    event: Mapped[RouteEvent]
    target_role: Mapped[Role | None]
    target_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    target_user: Mapped[User | None] = relationship(lazy="selectin")

    @property
    def target_user_name(self) -> str | None:
        return self.target_user.full_name if self.target_user else None
