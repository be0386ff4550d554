from uuid import UUID

from flareline.api.pagination import CursorQuery, Page, paginate_records
from flareline.audit.models import AuditAction, AuditEntry
from flareline.database import db
from flareline.users.models import User


def add_audit_entry(
    action: AuditAction, *, user_id: UUID, actor: User, old_value: str | None = None, new_value: str | None = None
) -> None:
    """Append to the history of user_id in the caller's transaction."""
    entry = AuditEntry(
        user_id=user_id,
        actor_id=actor.id,
        actor_name=actor.full_name,
        action=action,
        old_value=old_value,
        new_value=new_value,
    )
    db.session.add(entry)


def list_audit_entries(*, user: User, query: CursorQuery) -> Page[AuditEntry]:
    return paginate_records(AuditEntry, conditions=[AuditEntry.user_id == user.id], query=query)
