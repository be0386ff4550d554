from zoneinfo import ZoneInfo

from flareline.api.pagination import select_records
from flareline.concurrency import run_in_thread
from flareline.database import db, release_connection
from flareline.errors import ApiError, ErrorCode
from flareline.report_records.models import Report
from flareline.reports.filters import build_filter_conditions
from flareline.reports.schemas import ReportExportQuery
from flareline.reports.workbook import build_workbook
from flareline.users.models import User

MAX_EXPORT_ROWS = 10_000
# Other requests run while each batch is fetched.
FETCH_BATCH_SIZE = 500


def export_reports(*, reader: User, query: ReportExportQuery) -> bytes:
    conditions = build_filter_conditions(reader=reader, query=query)
    statement = select_records(Report, order=query.order).where(*conditions).limit(MAX_EXPORT_ROWS + 1)
    reports = list(db.session.scalars(statement.execution_options(yield_per=FETCH_BATCH_SIZE)))
    if len(reports) > MAX_EXPORT_ROWS:
        raise ApiError(ErrorCode.EXPORT_TOO_LARGE, f"The filters match more than {MAX_EXPORT_ROWS} reports")
    # A large workbook takes seconds.
    release_connection()
    return run_in_thread(build_workbook, reports, ZoneInfo(query.time_zone))
