"""Recognizes a repeated create request by its client-generated id."""

from typing import TypeVar
from uuid import UUID

from flareline.database import Record, acquire_transaction_lock, db
from flareline.errors import ApiError, ErrorCode
from flareline.report_records.models import Report, ReportUpdate
from flareline.reports.schemas import CreateReportRequest, Impact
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
        # A reply can revise the report's impact, so the filing entry has the values to compare.
        and report.updates[0].has_injuries == content.has_injuries
        and report.updates[0].production_status == content.production_status
        and _get_attachment_paths(report) == content.attachment_paths
    )
    _validate_repeat(report, is_same_author=report.supplier_id == supplier.id, is_same_content=is_same_content)
    return report


def find_repeated_update(*, new_update: ReportUpdate, attachment_paths: list[str]) -> ReportUpdate | None:
    update = _lock_record(ReportUpdate, new_update.id)
    if update is None:
        return None
    # from_status is a precondition, not content: the stored value is the report's actual status.
    is_same_content = (
        update.report_id == new_update.report_id
        and update.kind == new_update.kind
        and update.to_status == new_update.to_status
        and update.action == new_update.action
        and update.note == new_update.note
        and Impact.model_validate(update) == Impact.model_validate(new_update)
        and _get_attachment_paths(update) == attachment_paths
    )
    _validate_repeat(update, is_same_author=update.author_id == new_update.author_id, is_same_content=is_same_content)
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
