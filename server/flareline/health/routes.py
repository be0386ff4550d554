from flask import Blueprint

from flareline.api.operations import define_operation
from flareline.health import service
from flareline.health.schemas import HealthResponse, StatusResponse

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@define_operation("getHealth", {200: HealthResponse}, is_public=True)
def get_health() -> HealthResponse:
    """Succeed while the database answers and has the reports table."""
    return service.get_health()


@blueprint.get("/status")
@define_operation("getStatus", {200: StatusResponse}, is_public=True)
def get_status() -> StatusResponse:
    """Show whether the worker runs and notifications are delivered on time."""
    return service.get_status()
