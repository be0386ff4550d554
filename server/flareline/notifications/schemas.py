from uuid import UUID

from flareline.api.schemas import ResponseSchema
from flareline.notifications.models import NotificationEvent


class NotificationPayload(ResponseSchema):
    """The data of a push and of the Socket.IO event "notification". id is the same on every channel and retry."""

    id: UUID
    event: NotificationEvent
    title: str
    body: str
    report_id: UUID | None
