from sqlalchemy import ColumnElement

from flareline.report_records.access import build_read_condition
from flareline.report_records.models import Report, ReportStatus
from flareline.report_records.overdue import IS_UNACKNOWLEDGED
from flareline.reports.schemas import ReportSelection
from flareline.search import build_search_text, match_substring
from flareline.users.models import User


def build_filter_conditions(*, reader: User, query: ReportSelection) -> list[ColumnElement[bool]]:
    """Match the reports that reader may read and that pass every filter of query."""
    conditions = [build_read_condition(reader)]
    if query.status:
        conditions.append(Report.status == query.status)
    if query.is_active is not None:
        is_closed = Report.status == ReportStatus.CLOSED
        conditions.append(~is_closed if query.is_active else is_closed)
    if query.closed_since:
        conditions.append(Report.closed_at >= query.closed_since)
    if query.type:
        conditions.append(Report.type == query.type)
    if query.supplier:
        conditions.append(Report.company_key == build_search_text(query.supplier))
    if query.q:
        conditions.append(match_substring(Report.search_text, query.q))
    if query.is_unacknowledged is not None:
        conditions.append(IS_UNACKNOWLEDGED if query.is_unacknowledged else ~IS_UNACKNOWLEDGED)
    if query.is_assigned_to_me is not None:
        is_assigned = Report.assignee_id == reader.id
        conditions.append(is_assigned if query.is_assigned_to_me else is_assigned.is_not(True))
    if query.has_injuries is not None:
        conditions.append(Report.has_injuries == query.has_injuries)
    if query.production_status:
        conditions.append(Report.production_status == query.production_status)
    return conditions
