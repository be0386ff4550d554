from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert

from flareline.api.pagination import Page, PageQuery, paginate_newest_first
from flareline.database import db
from flareline.errors import ApiError, ErrorCode, InvalidFieldsError
from flareline.notification_routes.models import NotificationRoute, RouteEvent
from flareline.notification_routes.schemas import CreateNotificationRouteRequest
from flareline.search import fold_case, match_substring
from flareline.users.models import STAFF_ROLES, Role, User

TARGET_ROLES_BY_EVENT: dict[RouteEvent, tuple[Role, ...]] = {
    # The only new reports that a supplier may read are the result of their own action.
    RouteEvent.REPORT_CREATED: STAFF_ROLES,
    RouteEvent.UPDATE_POSTED: tuple(Role),
    RouteEvent.REGISTRATION: (Role.ADMIN,),
}


def list_routes(*, query: PageQuery) -> Page[NotificationRoute]:
    conditions = []
    if query.q:
        conditions.append(NotificationRoute.target_user.has(match_substring(fold_case(User.full_name), query.q)))
    return paginate_newest_first(NotificationRoute, conditions=conditions, query=query)


def create_route(*, content: CreateNotificationRouteRequest) -> NotificationRoute:
    _validate_target(content)
    statement = insert(NotificationRoute).values(
        event=content.event, target_role=content.target_role, target_user_id=content.target_user_id
    )
    route = db.session.scalar(statement.on_conflict_do_nothing().returning(NotificationRoute))
    if route is None:
        raise ApiError(ErrorCode.ROUTE_EXISTS, f"event={content.event} already has a route to this target")
    db.session.commit()
    return route


def delete_route(*, route_id: UUID) -> None:
    statement = delete(NotificationRoute).where(NotificationRoute.id == route_id).returning(NotificationRoute.id)
    if db.session.scalar(statement) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"route_id={route_id} does not exist")
    db.session.commit()


def build_target_condition(event: RouteEvent) -> ColumnElement[bool]:
    """Match the users whom a route of event targets."""
    return exists().where(
        NotificationRoute.event == event,
        or_(NotificationRoute.target_role == User.role, NotificationRoute.target_user_id == User.id),
    )


def _validate_target(content: CreateNotificationRouteRequest) -> None:
    if (content.target_role is None) == (content.target_user_id is None):
        raise InvalidFieldsError({"targetRole": "exactly one of targetRole and targetUserId is required"})
    role = content.target_role or db.session.scalar(select(User.role).where(User.id == content.target_user_id))
    if role not in TARGET_ROLES_BY_EVENT[content.event]:
        raise ApiError(
            ErrorCode.INVALID_ROUTE_TARGET, f"A target with role={role} cannot receive event={content.event}"
        )
