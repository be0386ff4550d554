from uuid import UUID

from flareline.api.pagination import PageResponse
from flareline.api.schemas import ResponseSchema, Schema
from flareline.notification_routes.models import RouteEvent
from flareline.users.models import Role


class CreateNotificationRouteRequest(Schema):
    event: RouteEvent
    target_role: Role | None = None
    target_user_id: UUID | None = None


class NotificationRouteResponse(ResponseSchema):
    id: UUID
    event: RouteEvent
    target_role: Role | None
    target_user_id: UUID | None
    target_user_name: str | None


class NotificationRoutePage(PageResponse[NotificationRouteResponse]):
    pass
