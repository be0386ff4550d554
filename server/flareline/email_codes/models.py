from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from flareline.database import Record


class CodePurpose(StrEnum):
    PASSWORD_RESET = auto()
    EMAIL_CONFIRMATION = auto()


class EmailCode(Record):
    """A single-use code that client_address requested. It can be redeemed from any address."""

    __tablename__ = "email_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[CodePurpose]
    client_address: Mapped[str]
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class CodeFailure(Record):
    """A wrong guess. It outlives the codes, so that a new code does not reset the daily limits."""

    __tablename__ = "code_failures"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    client_address: Mapped[str]
