from uuid import UUID

from flareline.api.schemas import ResponseSchema
from flareline.notifications.models import NotificationEvent


class SharedPayload(ResponseSchema):
    """The fields of a payload that are the same for every recipient."""

    id: UUID
    event: NotificationEvent
    title: str
    body: str
    report_id: UUID | None


class NotificationPayload(SharedPayload):
    """The data of a push and of the Socket.IO event "notification". id is the same on every channel and retry."""

    recipient_id: UUID
