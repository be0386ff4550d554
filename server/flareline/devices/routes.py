from flask import Blueprint

from flareline.api.operations import define_operation
from flareline.auth.guards import get_current_session, require_role
from flareline.devices import service
from flareline.devices.schemas import RegisterDeviceRequest
from flareline.users.models import Role

blueprint = Blueprint("devices", __name__)


@blueprint.put("/me/device")
@require_role(*Role)
@define_operation("registerDevice", {204: None})
def register_device(json: RegisterDeviceRequest) -> tuple[str, int]:
    """Set the push token of the caller's session."""
    service.register_device(session_id=get_current_session().id, token=json.token, platform=json.platform)
    return "", 204


@blueprint.delete("/me/device")
@require_role(*Role)
@define_operation("unregisterDevice", {204: None})
def unregister_device() -> tuple[str, int]:
    """Delete the push token of the caller's session, if it has one."""
    service.unregister_device(session_id=get_current_session().id)
    return "", 204
