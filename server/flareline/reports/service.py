from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from flareline.api.pagination import Page, paginate_newest_first
from flareline.database import db, get_current_time
from flareline.errors import ApiError, ErrorCode, InvalidFieldsError
from flareline.files.service import attach_uploads
from flareline.notifications.routing import notify_report_created, notify_update_posted
from flareline.notifications.service import request_delivery
from flareline.reports.access import build_read_condition
from flareline.reports.idempotency import find_repeated_report, find_repeated_update
from flareline.reports.models import Report, ReportStatus, ReportUpdate
from flareline.reports.schemas import CreateReportRequest, CreateUpdateRequest, ReportListQuery
from flareline.reports.transitions import validate_transition
from flareline.search import fold_case, match_substring
from flareline.users.models import User

INITIAL_ACTION = "Report filed"
FUTURE_TOLERANCE = timedelta(minutes=5)


def create_report(*, supplier: User, content: CreateReportRequest) -> tuple[Report, bool]:
    """Return the report, and whether this call created it."""
    if stored_report := find_repeated_report(supplier=supplier, content=content):
        return stored_report, False

    now = get_current_time()
    _validate_occurred_at(content.occurred_at, latest_time=now + FUTURE_TOLERANCE)
    initial_update = ReportUpdate(
        author_id=supplier.id,
        author_name=supplier.full_name,
        to_status=ReportStatus.OPEN,
        action=INITIAL_ACTION,
        created_at=now,
    )
    report = Report(
        id=content.id,
        supplier_id=supplier.id,
        supplier_name=supplier.full_name,
        company_name=supplier.company_name,
        type=content.type,
        occurred_at=content.occurred_at,
        location=content.location,
        description=content.description,
        status=ReportStatus.OPEN,
        created_at=now,
        updated_at=now,
        updates=[initial_update],
    )
    db.session.add(report)
    db.session.flush()
    attach_uploads(paths=content.attachment_paths, uploader=supplier, report_id=report.id)
    notify_report_created(report=report)
    db.session.commit()
    request_delivery(changed_report_id=report.id)
    return report, True


def create_update(*, report_id: UUID, author: User, content: CreateUpdateRequest) -> tuple[ReportUpdate, bool]:
    """Return the update, and whether this call created it."""
    if content.to_status is None and content.note is None:
        raise InvalidFieldsError({"note": "note is required when toStatus is absent"})
    if stored_update := find_repeated_update(report_id=report_id, author=author, content=content):
        return stored_update, False

    report = get_report(report_id=report_id, reader=author, for_update=True)
    now = get_current_time()
    update = ReportUpdate(
        id=content.id,
        report_id=report.id,
        author_id=author.id,
        author_name=author.full_name,
        from_status=report.status if content.to_status else None,
        to_status=content.to_status,
        action=content.action,
        note=content.note,
        created_at=now,
    )
    if content.to_status:
        validate_transition(
            current_status=report.status, from_status=content.from_status, to_status=content.to_status, role=author.role
        )
        report.status = content.to_status
        report.closed_at = now if content.to_status == ReportStatus.CLOSED else None
    report.updated_at = now
    db.session.add(update)
    db.session.flush()
    attach_uploads(paths=content.attachment_paths, uploader=author, report_id=report.id, update_id=update.id)
    notify_update_posted(report=report, author=author)
    db.session.commit()
    request_delivery(changed_report_id=report.id)
    return update, True


def get_report(*, report_id: UUID, reader: User, for_update: bool = False) -> Report:
    """Load a report that reader may read. for_update locks it until the transaction ends."""
    statement = select(Report).where(Report.id == report_id, build_read_condition(reader))
    if for_update:
        statement = statement.with_for_update().execution_options(populate_existing=True)
    else:
        statement = statement.options(joinedload(Report.attachments))
    report = db.session.scalars(statement).unique().one_or_none()
    if report is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"report_id={report_id} does not exist")
    return report


def list_reports(*, reader: User, query: ReportListQuery) -> Page[Report]:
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
        conditions.append(Report.company_key == fold_case(query.supplier))
    if query.q:
        conditions.append(match_substring(Report.search_text, query.q))
    return paginate_newest_first(Report, conditions=conditions, query=query)


def _validate_occurred_at(occurred_at: datetime, *, latest_time: datetime) -> None:
    if occurred_at > latest_time:
        raise InvalidFieldsError({"occurredAt": f"occurredAt must not be later than {latest_time.isoformat()}"})
