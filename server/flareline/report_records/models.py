from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ColumnElement,
    Computed,
    ForeignKey,
    Identity,
    Index,
    Text,
    and_,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from flareline.database import Record
from flareline.report_records.attachments import Attachment
from flareline.search import UNICODE_COLLATION, build_search_text
from flareline.users.models import User

REFERENCE_PREFIX = "INC-"
MIN_DESCRIPTION_LENGTH = 10
MAX_DESCRIPTION_LENGTH = 2000
SEARCHABLE_TEXT_SQL = f"'{REFERENCE_PREFIX}' || number::text || chr(10) || location || chr(10) || description"


class ReportType(StrEnum):
    FIRE = auto()
    FLOOD = auto()
    STOPPAGE = auto()
    SAFETY = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    CLOSED = auto()


class ProductionStatus(StrEnum):
    RUNNING = auto()
    REDUCED = auto()
    STOPPED = auto()


class UpdateKind(StrEnum):
    FILING = auto()
    STAFF_UPDATE = auto()
    REPLY = auto()
    ACKNOWLEDGEMENT = auto()
    TAKEOVER = auto()


class ImpactColumns:
    """NULL means unknown on a report, and unchanged on an update."""

    has_injuries: Mapped[bool | None]
    production_status: Mapped[ProductionStatus | None]
    expected_recovery_date: Mapped[date | None]
    affected_parts: Mapped[str | None]
    stock_cover_days: Mapped[int | None]


def _define_computed_text(expression: ColumnElement[str]) -> Mapped[str]:
    return mapped_column(Text(collation=UNICODE_COLLATION), Computed(expression, persisted=True), deferred=True)


class ReportUpdate(ImpactColumns, Record):
    """One entry of a report's timeline. It is never edited or deleted."""

    __tablename__ = "report_updates"
    __table_args__ = (
        CheckConstraint(
            "from_status IS NULL OR (to_status IS NOT NULL AND to_status NOT IN (from_status, 'open'))",
            name="valid_transition",
        ),
        Index(None, "report_id", "sequence_number"),
        Index("uq_report_updates_initial", "report_id", unique=True, postgresql_where=text("to_status = 'open'")),
    )

    # Orders the timeline, because the clocks of two servers can differ.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"))
    kind: Mapped[UpdateKind]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    author_name: Mapped[str]
    from_status: Mapped[ReportStatus | None]
    to_status: Mapped[ReportStatus | None]
    action: Mapped[str | None]
    note: Mapped[str | None]

    attachments: Mapped[list[Attachment]] = relationship(order_by=Attachment.sort_index, viewonly=True, lazy="joined")


class Report(ImpactColumns, Record):
    """An emergency. supplier_name and company_name keep the values that they had when it was filed."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("(closed_at IS NOT NULL) = (status = 'closed')", name="closed_at_matches_status"),
        CheckConstraint(
            f"char_length(description) BETWEEN {MIN_DESCRIPTION_LENGTH} AND {MAX_DESCRIPTION_LENGTH}",
            name="description_length",
        ),
        CheckConstraint(
            "num_nulls(acknowledged_at, assigned_at, assignee_id, assignee_name) IN (0, 4)", name="complete_assignment"
        ),
        Index(None, "created_at", "id"),
        Index(None, "supplier_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "type", "created_at", "id"),
        Index(None, "company_key", "created_at", "id"),
        Index(None, "assignee_id", "created_at", "id"),
        Index(None, "has_injuries", "created_at", "id"),
        Index(None, "production_status", "created_at", "id"),
        Index("ix_reports_unacknowledged", "created_at", "id", postgresql_where=text("acknowledged_at IS NULL")),
        Index("ix_reports_overview", "created_at", postgresql_include=["type", "acknowledged_at", "closed_at"]),
        Index("ix_reports_active", "created_at", "id", postgresql_where=text("status <> 'closed'")),
        Index("ix_reports_search_ngrams", text("build_ngram_vector(search_text)"), postgresql_using="gin"),
    )

    number: Mapped[int] = mapped_column(BigInteger, Identity(start=1001), unique=True)
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    supplier_name: Mapped[str]
    company_name: Mapped[str]
    type: Mapped[ReportType]
    occurred_at: Mapped[datetime]
    location: Mapped[str]
    description: Mapped[str]
    status: Mapped[ReportStatus]
    updated_at: Mapped[datetime]
    closed_at: Mapped[datetime | None] = mapped_column(index=True)
    # The first acknowledgement. A takeover changes only the three columns below it.
    acknowledged_at: Mapped[datetime | None]
    assigned_at: Mapped[datetime | None]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    assignee_name: Mapped[str | None]
    company_key: Mapped[str] = _define_computed_text(build_search_text(literal_column("company_name")))
    search_text: Mapped[str] = _define_computed_text(build_search_text(literal_column(SEARCHABLE_TEXT_SQL)))

    supplier: Mapped[User] = relationship(foreign_keys=supplier_id, viewonly=True)
    updates: Mapped[list[ReportUpdate]] = relationship(order_by=ReportUpdate.sequence_number)
    attachments: Mapped[list[Attachment]] = relationship(
        primaryjoin=lambda: and_(Attachment.report_id == Report.id, Attachment.update_id.is_(None)),
        order_by=Attachment.sort_index,
        viewonly=True,
    )

    @property
    def reference(self) -> str:
        return f"{REFERENCE_PREFIX}{self.number}"

    @property
    def supplier_phone_number(self) -> str | None:
        return self.supplier.phone_number
