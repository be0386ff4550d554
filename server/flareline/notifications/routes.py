from flask import Blueprint

from flareline.api.operations import define_operation
from flareline.auth.guards import get_current_session, require_role
from flareline.notifications import service
from flareline.notifications.schemas import NotificationPayload
from flareline.users.models import Role

blueprint = Blueprint("notifications", __name__)


@blueprint.post("/me/test-notification")
@require_role(*Role)
@define_operation("sendTestNotification", {202: NotificationPayload}, errors=(409,))
def send_test_notification() -> tuple[NotificationPayload, int]:
    """Queue a push to the device of the caller's session."""
    return service.send_test_notification(session=get_current_session()), 202
