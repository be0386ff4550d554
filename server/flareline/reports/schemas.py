from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from flareline.api.pagination import PageQuery, PageResponse
from flareline.api.schemas import ResponseSchema, Schema, Timestamp, Trimmed, TrimmedOrNone
from flareline.files.schemas import AttachmentPaths, AttachmentResponse
from flareline.reports.models import MAX_DESCRIPTION_LENGTH, MIN_DESCRIPTION_LENGTH, ReportStatus, ReportType
from flareline.users.schemas import MAX_COMPANY_NAME_LENGTH


class CreateReportRequest(Schema):
    id: UUID = Field(default_factory=uuid4)
    type: ReportType
    occurred_at: Timestamp
    location: Annotated[str, Field(max_length=200), Trimmed]
    description: Annotated[str, Field(min_length=MIN_DESCRIPTION_LENGTH, max_length=MAX_DESCRIPTION_LENGTH), Trimmed]
    attachment_paths: AttachmentPaths = Field(default_factory=list)


class CreateUpdateRequest(Schema):
    """note is required unless toStatus is given."""

    id: UUID = Field(default_factory=uuid4)
    from_status: ReportStatus | None = None
    to_status: ReportStatus | None = None
    action: Annotated[str | None, Field(max_length=200), TrimmedOrNone] = None
    note: Annotated[str | None, Field(max_length=2000), TrimmedOrNone] = None
    attachment_paths: AttachmentPaths = Field(default_factory=list)


class ReportListQuery(PageQuery):
    status: ReportStatus | None = None
    type: ReportType | None = None
    supplier: Annotated[str | None, Field(max_length=MAX_COMPANY_NAME_LENGTH), TrimmedOrNone] = None
    is_active: bool | None = None
    closed_since: Timestamp | None = None


class UpdateResponse(ResponseSchema):
    id: UUID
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


class ReportDetail(ReportSummaryResponse):
    """The fields of a report that are the same for every reader."""

    supplier_name: str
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
