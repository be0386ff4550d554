from sqlalchemy import ColumnElement, true

from flareline.reports.models import Report
from flareline.users.models import STAFF_ROLES, User


def build_read_condition(reader: User) -> ColumnElement[bool]:
    """Match the reports that reader may read. Every query that exposes a report or its files includes this."""
    return true() if reader.role in STAFF_ROLES else Report.supplier_id == reader.id
