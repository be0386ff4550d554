"""Loads the sample data through the server's services, so that it obeys the same rules as real data."""

from datetime import timedelta
from io import BytesIO

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from dev.database.sample_files import build_sample_files
from dev.database.schemas import (
    SampleEntry,
    SampleReply,
    SampleReport,
    SampleUpdate,
    SampleUser,
    read_accounts,
    read_reports,
)
from flareline.database import db, get_current_time
from flareline.files.service import upload_file
from flareline.notifications.models import Notification
from flareline.report_records.models import Report
from flareline.reports.schemas import CreateReplyRequest, CreateReportRequest, CreateUpdateRequest
from flareline.reports.service import acknowledge_report, create_reply, create_report, create_update
from flareline.user_administration.registration import create_admin, register_user
from flareline.user_administration.schemas import UpdateUserRequest
from flareline.user_administration.service import approve_user, reject_user, update_user
from flareline.users.models import Role, User, UserStatus
from flareline.users.schemas import RegisterRequest

ACCOUNTS = read_accounts()
REPORTING_DELAY = timedelta(minutes=4)


def load_sample_data() -> None:
    """Load everything in one transaction, unless the database already has a user."""
    with db.engine.begin() as connection:
        if connection.scalar(select(User.id).limit(1)):
            return
        # Each service commits. In this session a commit only releases a savepoint of the outer transaction.
        with Session(connection, join_transaction_mode="create_savepoint", expire_on_commit=False) as session:
            db.session.registry.set(session)  # type: ignore[arg-type]  # Flask-SQLAlchemy's subclass ignores bind.
            users_by_email = _create_users()
            for sample in sorted(read_reports(), key=lambda report: report.age, reverse=True):
                _create_report(sample, users_by_email)
            # The sample events are in the past, so nobody is notified of them.
            session.execute(delete(Notification))
            session.commit()


def create_test_admin() -> User:
    return create_admin(registration=_build_registration(ACCOUNTS.test_logins[Role.ADMIN]))


def _build_registration(sample: SampleUser) -> RegisterRequest:
    return RegisterRequest(
        email=sample.email,
        password=ACCOUNTS.password,
        full_name=sample.full_name,
        company_name=sample.company_name,
        supplier_code=sample.supplier_code,
        phone_number=sample.phone_number,
    )


def _create_users() -> dict[str, User]:
    admin = create_test_admin()
    users_by_email = {}
    for sample in [*ACCOUNTS.test_logins.values(), *ACCOUNTS.other_users]:
        user = admin if sample.email == admin.email else _create_user(sample, admin=admin)
        user.created_at -= sample.age
        user.is_email_confirmed = sample.is_email_confirmed
        users_by_email[user.email] = user
    return users_by_email


def _create_user(sample: SampleUser, *, admin: User) -> User:
    user = register_user(registration=_build_registration(sample))
    if sample.status == UserStatus.REJECTED:
        reject_user(user_id=user.id, reason=sample.reject_reason, actor=admin)
    if sample.status in (UserStatus.ACTIVE, UserStatus.DISABLED):
        approve_user(user_id=user.id, role=sample.role, actor=admin)
    if sample.status == UserStatus.DISABLED:
        update_user(user_id=user.id, changes=UpdateUserRequest(status=UserStatus.DISABLED), actor=admin)
    return user


def _create_report(sample: SampleReport, users_by_email: dict[str, User]) -> None:
    supplier = users_by_email[sample.supplier]
    created_at = get_current_time() - sample.age
    content = CreateReportRequest(
        type=sample.type,
        occurred_at=created_at - REPORTING_DELAY,
        location=sample.location,
        description=sample.description,
        has_injuries=sample.has_injuries,
        production_status=sample.production_status,
        attachment_paths=_upload_files(sample.files, uploader=supplier),
    )
    report, _ = create_report(supplier=supplier, content=content)
    report.created_at = report.updated_at = report.updates[0].created_at = created_at
    for entry in sample.updates:
        _create_entry(entry, report=report, author=users_by_email[entry.author])
        _backdate_last_entry(report, delay=entry.delay)


def _create_entry(sample: SampleEntry, *, report: Report, author: User) -> None:
    if isinstance(sample, SampleUpdate):
        _create_update(sample, report=report, author=author)
    elif isinstance(sample, SampleReply):
        _create_reply(sample, report=report, author=author)
    else:
        acknowledge_report(report_id=report.id, assignee=author, expected_assignee_id=report.assignee_id)


def _create_update(sample: SampleUpdate, *, report: Report, author: User) -> None:
    content = CreateUpdateRequest(
        from_status=report.status,
        to_status=sample.to_status,
        action=sample.action,
        note=sample.note,
        attachment_paths=_upload_files(sample.files, uploader=author),
    )
    create_update(report_id=report.id, author=author, content=content)


def _create_reply(sample: SampleReply, *, report: Report, author: User) -> None:
    content = CreateReplyRequest(
        note=sample.note,
        attachment_paths=_upload_files(sample.files, uploader=author),
        has_injuries=sample.has_injuries,
        production_status=sample.production_status,
        expected_recovery_date=(report.created_at + sample.recovery_delay).date() if sample.recovery_delay else None,
        affected_parts=sample.affected_parts,
        stock_cover_days=sample.stock_cover_days,
    )
    create_reply(report_id=report.id, supplier=author, content=content)


def _backdate_last_entry(report: Report, *, delay: timedelta) -> None:
    """Move the entry, and each time of the report that it set, to delay after filing."""
    db.session.expire(report, ["updates"])
    entry = report.updates[-1]
    created_at = report.created_at + delay
    for field_name in ("updated_at", "acknowledged_at", "assigned_at", "closed_at"):
        if getattr(report, field_name) == entry.created_at:
            setattr(report, field_name, created_at)
    entry.created_at = created_at


def _upload_files(file_names: tuple[str, ...], *, uploader: User) -> list[str]:
    contents = build_sample_files()
    return [upload_file(uploader=uploader, file_name=name, stream=BytesIO(contents[name])).path for name in file_names]
