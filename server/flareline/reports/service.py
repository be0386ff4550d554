from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from flareline.api.pagination import Page, fetch_page, select_records
from flareline.database import db, get_current_time
from flareline.errors import ApiError, ErrorCode, InvalidFieldsError
from flareline.files.service import attach_uploads
from flareline.notifications.routing import (
    notify_injury_reported,
    notify_reply_posted,
    notify_report_acknowledged,
    notify_report_created,
    notify_update_posted,
)
from flareline.notifications.service import request_delivery
from flareline.report_records.access import build_read_condition
from flareline.report_records.models import Report, ReportStatus, ReportUpdate, UpdateKind
from flareline.reports.filters import build_filter_conditions
from flareline.reports.idempotency import find_repeated_report, find_repeated_update
from flareline.reports.schemas import (
    CreateReplyRequest,
    CreateReportRequest,
    CreateUpdateRequest,
    Impact,
    ReportListQuery,
)
from flareline.reports.search import search_reports
from flareline.reports.transitions import validate_transition
from flareline.users.models import User

INITIAL_ACTION = "Report filed"
FUTURE_TOLERANCE = timedelta(minutes=5)
# A constant, so that each request does not build the options again.
HEADER_LOAD_OPTIONS = (joinedload(Report.attachments), joinedload(Report.supplier).load_only(User.phone_number))


def create_report(*, supplier: User, content: CreateReportRequest) -> tuple[Report, bool]:
    """Return the report, and whether this call created it."""
    if stored_report := find_repeated_report(supplier=supplier, content=content):
        return stored_report, False

    now = get_current_time()
    _validate_occurred_at(content.occurred_at, latest_time=now + FUTURE_TOLERANCE)
    initial_update = _build_update(
        UpdateKind.FILING,
        report_id=content.id,
        author=supplier,
        to_status=ReportStatus.OPEN,
        action=INITIAL_ACTION,
        has_injuries=content.has_injuries,
        production_status=content.production_status,
        created_at=now,
        attachments=[],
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
        has_injuries=content.has_injuries,
        production_status=content.production_status,
        status=ReportStatus.OPEN,
        created_at=now,
        updated_at=now,
        updates=[initial_update],
    )
    if not content.attachment_paths:
        # Saves the query that would load the empty collection for the response.
        report.attachments = []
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
    update = _build_update(
        UpdateKind.STAFF_UPDATE,
        report_id=report_id,
        author=author,
        id=content.id,
        to_status=content.to_status,
        action=content.action,
        note=content.note,
    )
    if stored_update := find_repeated_update(new_update=update, attachment_paths=content.attachment_paths):
        return stored_update, False

    report = get_report(report_id=report_id, reader=author, for_update=True)
    if content.to_status:
        validate_transition(
            current_status=report.status, from_status=content.from_status, to_status=content.to_status, role=author.role
        )
    _append_update(report, update)
    if report.assignee_id is None:
        _assign_to_author(report, update)
    attach_uploads(paths=content.attachment_paths, uploader=author, report_id=report.id, update_id=update.id)
    notify_update_posted(report=report, author=author)
    db.session.commit()
    request_delivery(changed_report_id=report.id)
    return update, True


def create_reply(*, report_id: UUID, supplier: User, content: CreateReplyRequest) -> tuple[ReportUpdate, bool]:
    """Return the reply, and whether this call created it."""
    impact_changes = Impact.model_validate(content).model_dump(by_alias=False, exclude_none=True)
    has_information = bool(content.note or impact_changes)
    if not has_information and not content.attachment_paths:
        raise InvalidFieldsError({"note": "note is required when attachmentPaths and every impact field are absent"})
    reply = _build_update(
        UpdateKind.REPLY, report_id=report_id, author=supplier, id=content.id, note=content.note, **impact_changes
    )
    if stored_reply := find_repeated_update(new_update=reply, attachment_paths=content.attachment_paths):
        return stored_reply, False

    report = get_report(report_id=report_id, reader=supplier, for_update=True)
    if has_information:
        _validate_not_closed(report)
    is_new_injury = content.has_injuries and not report.has_injuries
    for field_name, value in impact_changes.items():
        setattr(report, field_name, value)
    _append_update(report, reply)
    attach_uploads(paths=content.attachment_paths, uploader=supplier, report_id=report.id, update_id=reply.id)
    if is_new_injury:
        notify_injury_reported(report=report)
    else:
        notify_reply_posted(report=report)
    db.session.commit()
    request_delivery(changed_report_id=report.id)
    return reply, True


def acknowledge_report(*, report_id: UUID, assignee: User, expected_assignee_id: UUID | None) -> Report:
    report = get_report(report_id=report_id, reader=assignee, for_update=True)
    if report.assignee_id == assignee.id:
        return report
    _validate_not_closed(report)
    if report.assignee_id != expected_assignee_id:
        raise ApiError(
            ErrorCode.ASSIGNEE_CHANGED,
            f"report_id={report.id} has assignee_id={report.assignee_id}, expected {expected_assignee_id}",
        )

    kind = UpdateKind.TAKEOVER if report.assignee_id else UpdateKind.ACKNOWLEDGEMENT
    update = _build_update(kind, report_id=report.id, author=assignee)
    _append_update(report, update)
    _assign_to_author(report, update)
    notify_report_acknowledged(report=report, assignee=assignee)
    db.session.commit()
    request_delivery(changed_report_id=report.id)
    return report


def get_report(*, report_id: UUID, reader: User, for_update: bool = False) -> Report:
    """Load a report that reader may read. for_update locks it until the transaction ends."""
    statement = select(Report).where(Report.id == report_id, build_read_condition(reader))
    if for_update:
        statement = statement.with_for_update().execution_options(populate_existing=True)
    else:
        statement = statement.options(*HEADER_LOAD_OPTIONS)
    report = db.session.scalars(statement).unique().one_or_none()
    if report is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"report_id={report_id} does not exist")
    return report


def list_reports(*, reader: User, query: ReportListQuery) -> Page[Report]:
    query_without_term = query.model_copy(update={"q": None})
    conditions = build_filter_conditions(reader=reader, query=query_without_term)
    statement = select_records(Report, order=query.order, cursor=query.cursor).where(*conditions)
    if query.q:
        return search_reports(statement, term=query.q, order=query.order, limit=query.limit)
    return fetch_page(statement, limit=query.limit)


def _build_update(kind: UpdateKind, *, report_id: UUID, author: User, **columns: object) -> ReportUpdate:
    return ReportUpdate(kind=kind, report_id=report_id, author_id=author.id, author_name=author.full_name, **columns)


def _append_update(report: Report, update: ReportUpdate) -> None:
    """The caller must hold the report's lock, so that the times follow the order of the timeline."""
    update.created_at = report.updated_at = get_current_time()
    if update.to_status:
        update.from_status = report.status
        report.status = update.to_status
        report.closed_at = update.created_at if update.to_status == ReportStatus.CLOSED else None
    db.session.add(update)
    db.session.flush()


def _assign_to_author(report: Report, update: ReportUpdate) -> None:
    report.acknowledged_at = report.acknowledged_at or update.created_at
    report.assigned_at = update.created_at
    report.assignee_id = update.author_id
    report.assignee_name = update.author_name


def _validate_not_closed(report: Report) -> None:
    if report.status == ReportStatus.CLOSED:
        raise ApiError(ErrorCode.REPORT_CLOSED, f"report_id={report.id} is closed")


def _validate_occurred_at(occurred_at: datetime, *, latest_time: datetime) -> None:
    if occurred_at > latest_time:
        raise InvalidFieldsError({"occurredAt": f"occurredAt must not be later than {latest_time.isoformat()}"})
