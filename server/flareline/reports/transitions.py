from flareline.errors import ApiError, ErrorCode
from flareline.report_records.models import ReportStatus
from flareline.users.models import STAFF_ROLES, Role

ROLES_BY_TRANSITION: dict[tuple[ReportStatus, ReportStatus], tuple[Role, ...]] = {
    (ReportStatus.OPEN, ReportStatus.IN_PROGRESS): STAFF_ROLES,
    (ReportStatus.OPEN, ReportStatus.CLOSED): STAFF_ROLES,
    (ReportStatus.IN_PROGRESS, ReportStatus.CLOSED): STAFF_ROLES,
    (ReportStatus.CLOSED, ReportStatus.IN_PROGRESS): (Role.ADMIN,),
}


def get_allowed_statuses(current_status: ReportStatus, role: Role | None) -> list[ReportStatus]:
    return [status for status in ReportStatus if role in ROLES_BY_TRANSITION.get((current_status, status), ())]


def validate_transition(
    *, current_status: ReportStatus, from_status: ReportStatus | None, to_status: ReportStatus, role: Role | None
) -> None:
    """from_status is the status that the author last saw. Only reopening requires it to be current."""
    if to_status not in get_allowed_statuses(current_status, role):
        raise ApiError(
            ErrorCode.INVALID_TRANSITION,
            f"to_status={to_status} is not allowed from status={current_status} for role={role}",
        )
    if current_status == ReportStatus.CLOSED and from_status != ReportStatus.CLOSED:
        raise ApiError(ErrorCode.INVALID_TRANSITION, f"Reopening requires from_status=closed, received {from_status}")
