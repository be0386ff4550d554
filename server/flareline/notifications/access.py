from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, true

from flareline.notifications.models import NotificationEvent
from flareline.report_records.access import build_reader_condition
from flareline.users.models import STAFF_ROLES, Role, User, UserStatus


def build_recipient_condition(
    event: SQLColumnExpression[NotificationEvent], report_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    """Match the users who may read a notification's subject. It applies when queuing and again when delivering."""
    may_read_subject = case(
        (event == NotificationEvent.TEST, true()),
        (event == NotificationEvent.REGISTRATION, User.role == Role.ADMIN),
        (event == NotificationEvent.ESCALATION, User.role.in_(STAFF_ROLES)),
        else_=build_reader_condition(report_id),
    )
    return case(
        (event == NotificationEvent.ACCOUNT, User.status != UserStatus.DISABLED),
        else_=and_(User.status == UserStatus.ACTIVE, may_read_subject),
    )
