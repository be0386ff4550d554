from uuid import UUID

from flask import Blueprint

from flareline.api.operations import define_operation
from flareline.api.pagination import PageQuery
from flareline.auth.guards import get_current_user, require_role
from flareline.notification_routes import service
from flareline.notification_routes.schemas import (
    CreateNotificationRouteRequest,
    NotificationRoutePage,
    NotificationRouteResponse,
)
from flareline.users.models import Role

blueprint = Blueprint("notification_routes", __name__)


@blueprint.get("/notification-routes")
@require_role(Role.ADMIN)
@define_operation("listNotificationRoutes", {200: NotificationRoutePage})
def list_routes(query: PageQuery) -> NotificationRoutePage:
    """List the routes that add recipients, newest first. q searches the target user's name."""
    return NotificationRoutePage.model_validate(service.list_routes(query=query))


@blueprint.post("/notification-routes")
@require_role(Role.ADMIN)
@define_operation("createNotificationRoute", {201: NotificationRouteResponse}, errors=(409,))
def create_route(json: CreateNotificationRouteRequest) -> tuple[NotificationRouteResponse, int]:
    """Add either a role or a user to the recipients of an event."""
    route = service.create_route(content=json, actor=get_current_user())
    return NotificationRouteResponse.model_validate(route), 201


@blueprint.delete("/notification-routes/<uuid:route_id>")
@require_role(Role.ADMIN)
@define_operation("deleteNotificationRoute", {204: None}, errors=(404,))
def delete_route(route_id: UUID) -> tuple[str, int]:
    """Delete a route."""
    service.delete_route(route_id=route_id, actor=get_current_user())
    return "", 204
