"""Every route against every kind of caller. The report and the file belong to "supplier"."""

from io import BytesIO

import pytest

from flareline.users.models import UserStatus
from tests.api_calls import build_registration, build_report, upload_file
from tests.applications import create_client
from tests.factories import PASSWORD, NotificationRouteFactory, UserFactory
from tests.sample_files import PDF_CONTENT

CALLERS = ("anonymous", "disabled", "supplier", "other_supplier", "monitor", "admin")

# The columns follow CALLERS. The formatter would remove their alignment.
# fmt: off
EXPECTED_STATUSES = {
    "GET /health":                                 (200, 200, 200, 200, 200, 200),
    "GET /status":                                 (200, 200, 200, 200, 200, 200),
    "POST /auth/register":                         (201, 201, 201, 201, 201, 201),
    "POST /auth/login":                            (200, 200, 200, 200, 200, 200),
    "POST /auth/refresh":                          (401, 403, 200, 200, 200, 200),
    "POST /auth/logout":                           (401, 403, 204, 204, 204, 204),
    "GET /me":                                     (401, 403, 200, 200, 200, 200),
    "GET /users":                                  (401, 403, 403, 403, 403, 200),
    "GET /users/counts":                           (401, 403, 403, 403, 403, 200),
    "GET /users/<uuid:user_id>":                   (401, 403, 403, 403, 403, 200),
    "PATCH /users/<uuid:user_id>":                 (401, 403, 403, 403, 403, 200),
    "POST /users/<uuid:user_id>/approve":          (401, 403, 403, 403, 403, 200),
    "POST /users/<uuid:user_id>/reject":           (401, 403, 403, 403, 403, 200),
    "POST /files":                                 (401, 403, 201, 201, 201, 201),
    "GET /files/<uuid:path>":                      (401, 403, 200, 404, 200, 200),
    "GET /reports":                                (401, 403, 200, 200, 200, 200),
    "POST /reports":                               (401, 403, 201, 201, 403, 403),
    "GET /reports/<uuid:report_id>":               (401, 403, 200, 404, 200, 200),
    "POST /reports/<uuid:report_id>/updates":      (401, 403, 403, 403, 201, 201),
    "POST /reports/<uuid:report_id>/replies":      (401, 403, 201, 404, 403, 403),
    "POST /reports/<uuid:report_id>/acknowledge":  (401, 403, 403, 403, 200, 200),
    "GET /reports/export":                         (401, 403, 403, 403, 200, 200),
    "GET /companies":                              (401, 403, 403, 403, 200, 200),
    "GET /dashboard/counts":                       (401, 403, 403, 403, 200, 200),
    "GET /dashboard/overview":                     (401, 403, 403, 403, 200, 200),
    "PUT /me/device":                              (401, 403, 204, 204, 204, 204),
    "DELETE /me/device":                           (401, 403, 204, 204, 204, 204),
    "POST /me/test-notification":                  (401, 403, 409, 409, 409, 409),
    "GET /notification-routes":                    (401, 403, 403, 403, 403, 200),
    "POST /notification-routes":                   (401, 403, 403, 403, 403, 201),
    "DELETE /notification-routes/<uuid:route_id>": (401, 403, 403, 403, 403, 204),
    "GET /config":                                 (200, 200, 200, 200, 200, 200),
    "POST /auth/password-reset":                   (204, 204, 204, 204, 204, 204),
    "POST /auth/password-reset/confirm":           (422, 422, 422, 422, 422, 422),
    "POST /auth/email-confirmation":               (204, 204, 204, 204, 204, 204),
    "POST /auth/email-confirmation/confirm":       (422, 422, 422, 422, 422, 422),
    "PATCH /me":                                   (401, 403, 200, 200, 200, 200),
    "POST /me/password":                           (401, 403, 204, 204, 204, 204),
    "POST /me/deletion":                           (401, 403, 204, 204, 204, 409),
    "GET /users/<uuid:user_id>/audit-entries":     (401, 403, 403, 403, 403, 200),
}
# fmt: on

REFRESH_TOKEN_ROUTES = ("POST /auth/refresh", "POST /auth/logout")


@pytest.fixture
def create_caller_client(app, issue_tokens, supplier, monitor, admin):
    users = {
        "disabled": UserFactory(role=admin.role, status=UserStatus.DISABLED),
        "supplier": supplier,
        "other_supplier": UserFactory(company_name=supplier.company_name),
        "monitor": monitor,
        "admin": admin,
    }

    def create_caller_client(caller, route):
        if caller == "anonymous":
            return app.test_client()
        tokens = issue_tokens(users[caller])
        return create_client(app, tokens.refresh_token if route in REFRESH_TOKEN_ROUTES else tokens.access_token)

    return create_caller_client


@pytest.fixture
def send_valid_request(supplier, supplier_client):
    file_path = upload_file(supplier_client)
    path_values = {
        "<uuid:path>": file_path,
        "<uuid:route_id>": str(NotificationRouteFactory().id),
        "<uuid:report_id>": supplier_client.post("/reports", json=build_report(attachmentPaths=[file_path])).json["id"],
        "<uuid:user_id>": str(UserFactory(status=UserStatus.PENDING).id),
    }
    code_body = {"json": {"email": supplier.email, "code": "00000000", "newPassword": PASSWORD}}
    bodies = {
        "POST /auth/password-reset": code_body,
        "POST /auth/password-reset/confirm": code_body,
        "POST /auth/email-confirmation": code_body,
        "POST /auth/email-confirmation/confirm": code_body,
        "PATCH /me": {"json": {"fullName": "Mai Tran"}},
        "POST /me/password": {"json": {"currentPassword": PASSWORD, "newPassword": PASSWORD}},
        "POST /me/deletion": {"json": {"password": PASSWORD}},
        "PUT /me/device": {"json": {"token": "phone", "platform": "ios"}},
        "POST /notification-routes": {"json": {"event": "update_posted", "targetRole": "admin"}},
        "POST /auth/register": {"json": build_registration()},
        "POST /auth/login": {"json": {"email": supplier.email, "password": PASSWORD}},
        "PATCH /users/<uuid:user_id>": {"json": {"companyName": "Nordic Seals"}},
        "POST /users/<uuid:user_id>/approve": {"json": {"role": "supplier"}},
        "POST /files": {"data": {"file": (BytesIO(PDF_CONTENT), "document.pdf")}},
        "POST /reports": {"json": build_report()},
        "POST /reports/<uuid:report_id>/updates": {"json": {"note": "Called the site"}},
        "POST /reports/<uuid:report_id>/replies": {"json": {"note": "The fire is out"}},
        "POST /reports/<uuid:report_id>/acknowledge": {"json": {"expectedAssigneeId": None}},
    }

    def send_valid_request(client, route):
        method, rule = route.split()
        path = "/".join(path_values.get(segment, segment) for segment in rule.split("/"))
        return client.open(path, method=method, buffered=True, **bodies.get(route, {}))

    return send_valid_request


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("route", EXPECTED_STATUSES)
def test_route_returns_the_expected_status_for_caller(route, caller, create_caller_client, send_valid_request):
    response = send_valid_request(create_caller_client(caller, route), route)

    assert response.status_code == EXPECTED_STATUSES[route][CALLERS.index(caller)]


def test_table_lists_every_route(app):
    routes = {f"{method} {rule}" for rule in app.url_map.iter_rules() for method in rule.methods - {"HEAD", "OPTIONS"}}

    assert set(EXPECTED_STATUSES) == routes
