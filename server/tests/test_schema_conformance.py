"""Schemathesis sends valid and invalid requests, generated from openapi.json, to every operation."""

import os

import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from flareline.auth.rate_limits import limiter
from flareline.openapi import OPENAPI_PATH
from flareline.users.models import UserStatus
from tests.api_calls import file_report, upload_file
from tests.factories import NotificationRouteFactory, UserFactory
from tests.sample_files import build_image

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
CONFIG = {
    "seed": int(os.environ.get("SCHEMATHESIS_SEED", "1")),
    "generation": {
        "max-examples": int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "10")),
        "database": "none",
        "with-security-parameters": False,
    },
    "phases": {"coverage": {"unexpected-methods": []}},
    "suppress-health-check": ["all"],
}
SUPPLIER_OPERATIONS = ("POST /reports", "POST /reports/{report_id}/replies")
REFRESH_TOKEN_OPERATIONS = ("POST /auth/refresh", "POST /auth/logout")

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config.from_dict(CONFIG))


@pytest.fixture
def path_parameters(supplier_client):
    """Existing records, because a generated id would end every request with 404."""
    path = upload_file(supplier_client, build_image())
    return {
        "path": path,
        "report_id": file_report(supplier_client, attachmentPaths=[path])["id"],
        "route_id": str(NotificationRouteFactory().id),
        "user_id": str(UserFactory(status=UserStatus.PENDING).id),
    }


@pytest.fixture
def get_token(issue_tokens, supplier, admin):
    supplier_tokens, admin_tokens = issue_tokens(supplier), issue_tokens(admin)

    def get_token(operation):
        tokens = supplier_tokens if operation.label in SUPPLIER_OPERATIONS else admin_tokens
        return tokens.refresh_token if operation.label in REFRESH_TOKEN_OPERATIONS else tokens.access_token

    return get_token


@schema.parametrize()
def test_response_conforms_to_the_schema(case, app, supplier, path_parameters, get_token):
    limiter.reset()
    case.path_parameters = {name: path_parameters[name] for name in case.path_parameters}
    # A generated address would end every request at validation.
    if isinstance(case.body, dict) and isinstance(case.body.get("email"), str) and case.body["email"].isascii():
        case.body = case.body | {"email": supplier.email}

    case.call_and_validate(app=app, headers={"Authorization": f"Bearer {get_token(case.operation)}"}, checks=CHECKS)
