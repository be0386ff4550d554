from flask import Blueprint
from sqlalchemy import select

from flareline.api.operations import define_operation
from flareline.database import db
from flareline.health import service
from flareline.health.schemas import HealthResponse, StatusResponse
from flareline.reports.models import Report

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@define_operation("getHealth", {200: HealthResponse}, is_public=True)
def get_health() -> HealthResponse:
    """Succeed while the database answers and has the reports table."""
    db.session.execute(select(Report.id).limit(1))
    return HealthResponse(status="ok")


@blueprint.get("/status")
@define_operation("getStatus", {200: StatusResponse}, is_public=True)
def get_status() -> StatusResponse:
    """Show whether the worker runs and notifications are delivered on time."""
    return service.get_status()
