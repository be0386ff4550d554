from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select, true

from flareline.report_records.models import Report
from flareline.users.models import STAFF_ROLES, User


def build_read_condition(reader: User) -> ColumnElement[bool]:
    """Match the reports that reader may read. Every query that exposes a report or its files includes this."""
    return true() if reader.role in STAFF_ROLES else Report.supplier_id == reader.id


def build_reader_condition(report_id: UUID | SQLColumnExpression[UUID | None]) -> ColumnElement[bool]:
    """Match the users who may read a report: the inverse of build_read_condition."""
    supplier_id = select(Report.supplier_id).where(Report.id == report_id).correlate_except(Report).scalar_subquery()
    return or_(User.role.in_(STAFF_ROLES), User.id == supplier_id)
