from uuid import UUID

from flask import Blueprint

from flareline.api.operations import define_operation
from flareline.api.pagination import CursorQuery
from flareline.audit import service
from flareline.audit.schemas import AuditEntryPage
from flareline.auth.guards import require_role
from flareline.users.models import Role
from flareline.users.service import get_user

blueprint = Blueprint("audit", __name__)


@blueprint.get("/users/<uuid:user_id>/audit-entries")
@require_role(Role.ADMIN)
@define_operation("listAuditEntries", {200: AuditEntryPage}, errors=(404,))
def list_audit_entries(user_id: UUID, query: CursorQuery) -> AuditEntryPage:
    """List an account's history, newest first."""
    return AuditEntryPage.model_validate(service.list_audit_entries(user=get_user(user_id=user_id), query=query))
