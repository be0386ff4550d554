from unittest.mock import Mock, PropertyMock

import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from flareline import create_app
from tests.api_calls import build_report, post_file
from tests.responses import get_error


@pytest.mark.parametrize("path", ["/unknown", "/reports/1042", "/files/%00"])
def test_unknown_path_gets_the_error_format(monitor_client, path):
    response = monitor_client.get(path)

    assert (response.status_code, response.json) == (404, {"code": "not_found", "message": "Not Found"})


def test_unsupported_method_gets_the_error_format(monitor_client):
    assert get_error(monitor_client.delete("/reports")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    ("body", "content_type"),
    [
        ('{"companyName": ', "application/json"),
        ("[]", "application/json"),
        ("null", "application/json"),
        (b"\xff\xfe\xfd", "application/json"),
        pytest.param("[" * 100_000, "application/json", id="deep-nesting"),
        ('{"companyName": "Acme"}', "text/plain"),
        ("companyName=Acme", "application/x-www-form-urlencoded"),
        ("", "multipart/form-data"),
    ],
)
def test_body_that_is_not_a_json_object_is_refused(admin_client, supplier, body, content_type):
    response = admin_client.patch(f"/users/{supplier.id}", data=body, content_type=content_type)

    assert get_error(response) == (422, "validation_error")


def test_json_body_over_128_kb_is_refused(supplier_client):
    response = supplier_client.post("/reports", json=build_report(description="x" * 128 * 1024))

    assert get_error(response) == (413, "request_too_large")


def test_unexpected_exception_gets_the_error_format_without_details(monitor_client, monkeypatch):
    monkeypatch.setattr("flareline.reports.service.list_reports", Mock(side_effect=RuntimeError("internal detail")))

    response = monitor_client.get("/reports")

    assert (response.status_code, response.json) == (
        500,
        {"code": "internal_error", "message": "Internal Server Error"},
    )


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [
        (OperationalError("SELECT", None, ConnectionResetError()), (503, "service_unavailable")),
        (PoolTimeoutError(), (503, "service_unavailable")),
        (RuntimeError(), (500, "internal_error")),
    ],
)
def test_database_outage_during_serialization_is_recognized(supplier_client, monkeypatch, error, expected_error):
    class UnloadedAttachment:
        path = PropertyMock(side_effect=error)

    monkeypatch.setattr("flareline.files.service.upload_file", Mock(return_value=UnloadedAttachment()))

    assert get_error(post_file(supplier_client)) == expected_error


def test_health_check_fails_without_the_database(settings):
    app = create_app(settings.model_copy(update={"database_url": settings.sqlalchemy_url.set(database="missing")}))

    assert get_error(app.test_client().get("/health")) == (503, "service_unavailable")


@pytest.mark.parametrize("path", ["/reports", "/unknown"])
def test_response_is_not_cacheable(monitor_client, path):
    assert monitor_client.get(path).headers["Cache-Control"] == "no-store"


def test_allowed_origin_can_read_the_headers_that_the_app_uses(anonymous_client):
    response = anonymous_client.get("/me", headers={"Origin": "https://app.example.com"})

    assert response.headers["Access-Control-Expose-Headers"] == "Content-Disposition, Date, Retry-After"


@pytest.mark.parametrize("path", ["/reports", "/reports/abc"])
def test_preflight_succeeds_for_any_path(anonymous_client, path):
    headers = {"Origin": "https://app.example.com", "Access-Control-Request-Method": "GET"}

    response = anonymous_client.options(path, headers=headers)

    assert (response.status_code, response.access_control_allow_origin) == (200, "https://app.example.com")


def test_other_origin_is_not_allowed(anonymous_client):
    response = anonymous_client.get("/health", headers={"Origin": "https://other.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
