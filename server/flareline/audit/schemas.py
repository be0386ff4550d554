from datetime import datetime
from uuid import UUID

from flareline.api.pagination import PageResponse
from flareline.api.schemas import ResponseSchema
from flareline.audit.models import AuditAction


class AuditEntryResponse(ResponseSchema):
    id: UUID
    action: AuditAction
    actor_name: str
    old_value: str | None
    new_value: str | None
    created_at: datetime


class AuditEntryPage(PageResponse[AuditEntryResponse]):
    pass
