from datetime import datetime

from sqlalchemy import ColumnElement, Interval, SQLColumnExpression, and_, bindparam

from flareline.report_records.models import Report
from flareline.settings import get_settings

IS_UNACKNOWLEDGED = Report.acknowledged_at.is_(None)
# Read at execution, so that a statement can be built outside the application context.
ESCALATION_DELAY = bindparam("escalation_delay", type_=Interval, callable_=lambda: get_settings().escalation_delay)


def build_overdue_condition(time: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
    """Match the unacknowledged reports whose escalation delay had elapsed at time."""
    return and_(IS_UNACKNOWLEDGED, Report.created_at <= time - ESCALATION_DELAY)
