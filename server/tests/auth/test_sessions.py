from datetime import timedelta
from io import BytesIO

import pytest
from flask_jwt_extended import decode_token
from sqlalchemy import select

from flareline.auth.models import UserSession
from flareline.auth.tokens import ACCESS_TOKEN_LIFETIME
from flareline.database import get_current_time
from tests.api_calls import UPLOAD_BODY, UPLOAD_CONTENT_TYPE
from tests.applications import create_client
from tests.concurrency import run_concurrently
from tests.database import factory_session
from tests.responses import get_error, get_sorted_statuses


@pytest.fixture
def tokens(issue_tokens, supplier):
    return issue_tokens(supplier)


@pytest.fixture
def access_client(app, tokens):
    return create_client(app, tokens.access_token)


@pytest.fixture
def refresh_client(app, tokens):
    return create_client(app, tokens.refresh_token)


def test_refresh_returns_a_valid_access_token(app, refresh_client):
    access_token = refresh_client.post("/auth/refresh").json["accessToken"]

    assert create_client(app, access_token).get("/me").status_code == 200


def test_previous_refresh_token_stays_valid_after_a_lost_response(refresh_client):
    refresh_client.post("/auth/refresh")

    assert refresh_client.post("/auth/refresh").status_code == 200


def test_concurrent_refreshes_all_succeed(refresh_client):
    responses = run_concurrently([lambda: refresh_client.post("/auth/refresh")] * 5, last_table="user_sessions")

    assert get_sorted_statuses(responses) == [200] * 5


def test_access_token_lasts_15_minutes(app, tokens):
    with app.app_context():
        claims = decode_token(tokens.access_token)

    assert claims["exp"] - claims["iat"] == 15 * 60


def test_expired_access_token_is_unauthorized(app, monkeypatch, sign_in, supplier):
    monkeypatch.setitem(app.config, "JWT_ACCESS_TOKEN_EXPIRES", timedelta(seconds=-1))

    assert get_error(sign_in(supplier).get("/me")) == (401, "unauthorized")


def test_upload_completes_after_its_access_token_expires(app, monkeypatch, access_client):
    class TokenExpiringStream(BytesIO):
        def readinto(self, buffer):
            # A negative leeway has the effect of advancing the clock.
            monkeypatch.setitem(app.config, "JWT_DECODE_LEEWAY", -ACCESS_TOKEN_LIFETIME)
            return super().readinto(buffer)

    stream = TokenExpiringStream(UPLOAD_BODY)

    response = access_client.post("/files", input_stream=stream, content_type=UPLOAD_CONTENT_TYPE)

    assert (response.status_code, access_client.get("/me").status_code) == (201, 401)


def test_token_signed_with_another_key_is_unauthorized(app, monkeypatch, access_client):
    monkeypatch.setitem(app.config, "SECRET_KEY", "x" * 32)

    assert get_error(access_client.get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer a b", "Basic abc", "Bearer é", ",", "a, ,b"])
def test_malformed_authorization_header_is_unauthorized(anonymous_client, header):
    assert get_error(anonymous_client.get("/me", headers={"Authorization": header})) == (401, "unauthorized")


def test_access_token_cannot_refresh(access_client):
    assert get_error(access_client.post("/auth/refresh")) == (401, "unauthorized")


def test_refresh_token_cannot_read_data(refresh_client):
    assert get_error(refresh_client.get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize(("idle_days", "expected_status"), [(365, 200), (367, 401)])
def test_session_lasts_12_months_from_its_last_use(app, issue_tokens, supplier, idle_days, expected_status):
    tokens = issue_tokens(supplier, last_used_at=get_current_time() - timedelta(days=idle_days))

    assert create_client(app, tokens.refresh_token).post("/auth/refresh").status_code == expected_status


def test_refresh_extends_the_session(refresh_client):
    start_time = get_current_time()

    refresh_client.post("/auth/refresh")

    assert factory_session.scalar(select(UserSession.last_used_at)) > start_time


def test_logout_revokes_both_tokens(access_client, refresh_client):
    refresh_client.post("/auth/logout")

    assert get_error(access_client.get("/me")) == (401, "unauthorized")
    assert get_error(refresh_client.post("/auth/refresh")) == (401, "unauthorized")


def test_logout_keeps_the_sessions_of_other_devices(refresh_client, supplier_client):
    refresh_client.post("/auth/logout")

    assert supplier_client.get("/me").status_code == 200


def test_disabled_account_gets_access_denied_ahead_of_unauthorized(
    admin_client, supplier, access_client, refresh_client
):
    admin_client.patch(f"/users/{supplier.id}", json={"status": "disabled"})

    assert get_error(access_client.get("/me")) == (403, "access_denied")
    assert get_error(refresh_client.post("/auth/refresh")) == (403, "access_denied")


def test_enabling_an_account_does_not_restore_its_sessions(admin_client, supplier, refresh_client):
    admin_client.patch(f"/users/{supplier.id}", json={"status": "disabled"})
    admin_client.patch(f"/users/{supplier.id}", json={"status": "active"})

    assert get_error(refresh_client.post("/auth/refresh")) == (401, "unauthorized")
