from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StrictBool

from flareline.api.pagination import CursorQuery, PageResponse, SearchQuery, SortOrder
from flareline.api.schemas import CalendarDate, ResponseSchema, Schema, Timestamp, TimeZoneName, Trimmed, TrimmedOrNone
from flareline.files.schemas import AttachmentPaths, AttachmentResponse
from flareline.report_records.models import (
    MAX_DESCRIPTION_LENGTH,
    MIN_DESCRIPTION_LENGTH,
    ProductionStatus,
    ReportStatus,
    ReportType,
    UpdateKind,
)
from flareline.users.schemas import MAX_COMPANY_NAME_LENGTH

Note = Annotated[str | None, Field(max_length=2000), TrimmedOrNone]
StockCoverDays = Annotated[int, Field(strict=True, ge=0, le=999)]


class CreateReportRequest(Schema):
    id: UUID = Field(default_factory=uuid4)
    type: ReportType
    occurred_at: Timestamp
    location: Annotated[str, Field(max_length=200), Trimmed]
    description: Annotated[str, Field(min_length=MIN_DESCRIPTION_LENGTH, max_length=MAX_DESCRIPTION_LENGTH), Trimmed]
    has_injuries: StrictBool | None = None
    production_status: ProductionStatus | None = None
    attachment_paths: AttachmentPaths = Field(default_factory=list)


class CreateUpdateRequest(Schema):
    """note is required unless toStatus is given."""

    id: UUID = Field(default_factory=uuid4)
    from_status: ReportStatus | None = None
    to_status: ReportStatus | None = None
    action: Annotated[str | None, Field(max_length=200), TrimmedOrNone] = None
    note: Note = None
    attachment_paths: AttachmentPaths = Field(default_factory=list)


class CreateReplyRequest(Schema):
    """Needs a note, a file or an impact field. A null or blank impact field keeps the report's value."""

    id: UUID = Field(default_factory=uuid4)
    note: Note = None
    attachment_paths: AttachmentPaths = Field(default_factory=list)
    has_injuries: Annotated[StrictBool | None, TrimmedOrNone] = None
    production_status: Annotated[ProductionStatus | None, TrimmedOrNone] = None
    expected_recovery_date: Annotated[CalendarDate | None, TrimmedOrNone] = None
    affected_parts: Annotated[str | None, Field(max_length=500), TrimmedOrNone] = None
    stock_cover_days: Annotated[StockCoverDays | None, TrimmedOrNone] = None


class AcknowledgeReportRequest(Schema):
    """expectedAssigneeId is the assignee that the caller last saw, or null for an unacknowledged report."""

    expected_assignee_id: UUID | None


class ReportSelection(SearchQuery):
    """The filters and the order that the list and the export share."""

    status: ReportStatus | None = None
    type: ReportType | None = None
    supplier: Annotated[str | None, Field(max_length=MAX_COMPANY_NAME_LENGTH), TrimmedOrNone] = None
    is_active: bool | None = None
    closed_since: Timestamp | None = None
    is_unacknowledged: bool | None = None
    is_assigned_to_me: bool | None = None
    has_injuries: bool | None = None
    production_status: ProductionStatus | None = None
    order: SortOrder = SortOrder.NEWEST


class ReportListQuery(ReportSelection, CursorQuery):
    pass


class ReportExportQuery(ReportSelection):
    time_zone: TimeZoneName = "UTC"


class Impact(ResponseSchema):
    has_injuries: bool | None
    production_status: ProductionStatus | None
    expected_recovery_date: date | None
    affected_parts: str | None
    stock_cover_days: int | None


class UpdateResponse(Impact):
    """A timeline entry. An impact field is null unless this entry set it."""

    id: UUID
    kind: UpdateKind
    report_id: UUID
    author_id: UUID
    author_name: str
    from_status: ReportStatus | None
    to_status: ReportStatus | None
    action: str | None
    note: str | None
    attachments: list[AttachmentResponse]
    created_at: datetime


class ReportSummaryResponse(ResponseSchema):
    id: UUID
    reference: str
    supplier_id: UUID
    company_name: str
    type: ReportType
    occurred_at: datetime
    location: str
    description: str
    status: ReportStatus
    created_at: datetime
    updated_at: datetime
    closed_at: datetime | None
    acknowledged_at: datetime | None
    assignee_id: UUID | None
    assignee_name: str | None
    has_injuries: bool | None
    production_status: ProductionStatus | None


class ReportDetail(Impact, ReportSummaryResponse):
    """The fields of a report that are the same for every reader."""

    supplier_name: str
    supplier_phone_number: str | None
    assigned_at: datetime | None
    attachments: list[AttachmentResponse]
    updates: list[UpdateResponse]


class ReportResponse(ReportDetail):
    allowed_statuses: list[ReportStatus]


class ReportPage(PageResponse[ReportSummaryResponse]):
    pass


class CompanyResponse(ResponseSchema):
    name: str


class CompanyPage(PageResponse[CompanyResponse]):
    pass
