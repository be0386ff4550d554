from flask import Blueprint

from flareline.api.operations import define_operation
from flareline.config.schemas import ConfigResponse
from flareline.settings import get_settings

blueprint = Blueprint("config", __name__)


@blueprint.get("/config")
@define_operation("getConfig", {200: ConfigResponse}, is_public=True)
def get_config() -> ConfigResponse:
    """Get the settings that the app needs before sign-in."""
    return ConfigResponse(duty_phone_number=get_settings().duty_phone_number)
