from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, ForeignKey, Identity, Index, Uuid, false, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from flareline.database import Base
from flareline.users.models import User

LAST_ESCALATION_ID = 1


class NotificationEvent(StrEnum):
    REPORT_CREATED = auto()
    UPDATE_POSTED = auto()
    REPORT_ACKNOWLEDGED = auto()
    REPLY_POSTED = auto()
    INJURY_REPORTED = auto()
    ESCALATION = auto()
    REGISTRATION = auto()
    TEST = auto()
    # About the recipient's own account. It is sent by email only.
    ACCOUNT = auto()


class Channel(StrEnum):
    PUSH = auto()
    SOCKET = auto()
    EMAIL = auto()


class Notification(Base):
    """An outbox row: one payload for one user on one channel. It is deleted when its delivery ends."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "channel", "next_attempt_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    channel: Mapped[Channel]
    payload_id: Mapped[UUID]
    event: Mapped[NotificationEvent]
    title: Mapped[str]
    body: Mapped[str]
    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id"))
    # Limits a push to the devices of these sessions. NULL means every device of the user.
    session_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    has_email_fallback: Mapped[bool] = mapped_column(server_default=false())
    failure_count: Mapped[int] = mapped_column(server_default="0")
    # A row that is still undelivered at this time is deleted unsent.
    expires_at: Mapped[datetime | None]
    # Both times use the database's clock, because the clocks of a server and a worker can differ.
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    user: Mapped[User] = relationship()


class LastEscalation(Base):
    """The most recent reminder. All overdue reports share one schedule, so the table has at most one row."""

    __tablename__ = "last_escalation"
    __table_args__ = (CheckConstraint(f"id = {LAST_ESCALATION_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    queued_at: Mapped[datetime]
    repeat_interval: Mapped[timedelta]
