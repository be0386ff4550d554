from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from flareline.database import Base, get_current_time

MAX_ATTACHMENT_COUNT = 10


class AttachmentKind(StrEnum):
    IMAGE = auto()
    PDF = auto()
    SPREADSHEET = auto()


class Attachment(Base):
    """An uploaded file. It has no report_id until it is attached, and no update_id in a report's header."""

    __tablename__ = "attachments"
    __table_args__ = (
        CheckConstraint("update_id IS NULL OR report_id IS NOT NULL", name="update_has_report"),
        CheckConstraint("(sort_index IS NULL) = (report_id IS NULL)", name="attached_has_sort_index"),
        CheckConstraint(f"sort_index >= 0 AND sort_index < {MAX_ATTACHMENT_COUNT}", name="sort_index_range"),
        CheckConstraint("size_bytes > 0", name="size_is_positive"),
    )

    path: Mapped[str] = mapped_column(primary_key=True)
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    kind: Mapped[AttachmentKind]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id"), index=True)
    update_id: Mapped[UUID | None] = mapped_column(ForeignKey("report_updates.id"), index=True)
    sort_index: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
