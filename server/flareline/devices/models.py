from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from flareline.database import Base


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class Device(Base):
    """The push token of a session. Revoking the session deletes it."""

    __tablename__ = "devices"

    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"), primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
