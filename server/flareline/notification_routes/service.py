from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert

from flareline.api.pagination import Page, PageQuery, paginate_records
from flareline.audit.models import AuditAction
from flareline.audit.service import add_audit_entry
from flareline.database import db
from flareline.errors import ApiError, ErrorCode, InvalidFieldsError
from flareline.notification_routes.models import NotificationRoute, RouteEvent
from flareline.notification_routes.schemas import CreateNotificationRouteRequest
from flareline.search import build_search_text, match_substring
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
        conditions.append(
            NotificationRoute.target_user.has(match_substring(build_search_text(User.full_name), query.q))
        )
    return paginate_records(NotificationRoute, conditions=conditions, query=query)


def create_route(*, content: CreateNotificationRouteRequest, actor: User) -> NotificationRoute:
    _validate_target(content)
    statement = insert(NotificationRoute).values(
        event=content.event, target_role=content.target_role, target_user_id=content.target_user_id
    )
    route = db.session.scalar(statement.on_conflict_do_nothing().returning(NotificationRoute))
    if route is None:
        raise ApiError(ErrorCode.ROUTE_EXISTS, f"event={content.event} already has a route to this target")
    user_id, value = _describe_route(route, actor)
    add_audit_entry(AuditAction.ROUTE_ADDED, user_id=user_id, actor=actor, new_value=value)
    db.session.commit()
    return route


def delete_route(*, route_id: UUID, actor: User) -> None:
    if not _delete_routes(NotificationRoute.id == route_id, actor):
        raise ApiError(ErrorCode.NOT_FOUND, f"route_id={route_id} does not exist")
    db.session.commit()


def delete_user_routes(*, user: User) -> None:
    """Delete the routes to a user who is deleting their account, in the caller's transaction."""
    _delete_routes(NotificationRoute.target_user_id == user.id, user)


def build_target_condition(event: RouteEvent) -> ColumnElement[bool]:
    """Match the users whom a route of event targets."""
    return exists().where(
        NotificationRoute.event == event,
        or_(NotificationRoute.target_role == User.role, NotificationRoute.target_user_id == User.id),
    )


def _delete_routes(condition: ColumnElement[bool], actor: User) -> int:
    """Return the number of deleted routes."""
    routes = db.session.scalars(delete(NotificationRoute).where(condition).returning(NotificationRoute)).all()
    for route in routes:
        user_id, value = _describe_route(route, actor)
        add_audit_entry(AuditAction.ROUTE_REMOVED, user_id=user_id, actor=actor, old_value=value)
    return len(routes)


def _describe_route(route: NotificationRoute, actor: User) -> tuple[UUID, str]:
    """Return the user_id and the value of the route's audit entry. A role route goes in its actor's history."""
    if route.target_user_id:
        return route.target_user_id, route.event
    return actor.id, f"{route.event}:{route.target_role}"


def _validate_target(content: CreateNotificationRouteRequest) -> None:
    if (content.target_role is None) == (content.target_user_id is None):
        raise InvalidFieldsError({"targetRole": "exactly one of targetRole and targetUserId is required"})
    statement = select(User.role).where(User.id == content.target_user_id, User.deleted_at.is_(None))
    role = content.target_role or db.session.scalar(statement)
    if role not in TARGET_ROLES_BY_EVENT[content.event]:
        raise ApiError(
            ErrorCode.INVALID_ROUTE_TARGET, f"A target with role={role} cannot receive event={content.event}"
        )
