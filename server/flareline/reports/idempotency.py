"""Recognizes a repeated create request by its client-generated id."""

from typing import TypeVar
from uuid import UUID

from flareline.database import Record, acquire_transaction_lock, db
from flareline.errors import ApiError, ErrorCode
from flareline.reports.models import Report, ReportUpdate
from flareline.reports.schemas import CreateReportRequest, CreateUpdateRequest
from flareline.users.models import User

RecordT = TypeVar("RecordT", bound=Record)


def find_repeated_report(*, supplier: User, content: CreateReportRequest) -> Report | None:
    report = _lock_record(Report, content.id)
    if report is None:
        return None
    is_same_content = (
        report.type == content.type
        and report.occurred_at == content.occurred_at
        and report.location == content.location
        and report.description == content.description
        and _get_attachment_paths(report) == content.attachment_paths
    )
    _validate_repeat(report, is_same_author=report.supplier_id == supplier.id, is_same_content=is_same_content)
    return report


def find_repeated_update(*, report_id: UUID, author: User, content: CreateUpdateRequest) -> ReportUpdate | None:
    update = _lock_record(ReportUpdate, content.id)
    if update is None:
        return None
    # from_status is a precondition, not content: the stored value is the status that the report really had.
    is_same_content = (
        update.report_id == report_id
        and update.to_status == content.to_status
        and update.action == content.action
        and update.note == content.note
        and _get_attachment_paths(update) == content.attachment_paths
    )
    _validate_repeat(update, is_same_author=update.author_id == author.id, is_same_content=is_same_content)
    return update


def _lock_record(model: type[RecordT], record_id: UUID) -> RecordT | None:
    # The row may not exist yet, so the lock is on its id. A concurrent repeat waits here, then finds the row.
    acquire_transaction_lock(str(record_id))
    return db.session.get(model, record_id)


def _get_attachment_paths(record: Report | ReportUpdate) -> list[str]:
    return [attachment.path for attachment in record.attachments]


def _validate_repeat(record: Record, *, is_same_author: bool, is_same_content: bool) -> None:
    if not is_same_author:
        raise ApiError(ErrorCode.CONFLICT, "id is already in use")
    if not is_same_content:
        raise ApiError(ErrorCode.CONTENT_MISMATCH, f"id={record.id} is already stored with other content")
