import pytest

from flareline.users.models import UserStatus
from tests.api_calls import build_registration, post_login
from tests.applications import create_client
from tests.factories import UserFactory
from tests.responses import get_error


def test_login_returns_an_access_token_for_the_user(app, anonymous_client, supplier):
    body = post_login(anonymous_client, supplier.email).json

    assert create_client(app, body["accessToken"]).get("/me").json == body["user"]


def test_email_is_trimmed_and_case_insensitive(anonymous_client, supplier):
    response = post_login(anonymous_client, f" {supplier.email.upper()} ")

    assert response.json["user"]["id"] == str(supplier.id)


def test_stored_email_with_a_non_ascii_local_part_can_sign_in(anonymous_client):
    user = UserFactory(email="müller@example.com")

    assert post_login(anonymous_client, user.email).status_code == 200


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [(" padded password ", "awaiting_approval"), ("padded password", "invalid_credentials")],
)
def test_password_is_taken_as_typed(anonymous_client, password, expected_code):
    user = anonymous_client.post("/auth/register", json=build_registration(password=" padded password ")).json

    assert post_login(anonymous_client, user["email"], password).json["code"] == expected_code


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [("pending", "awaiting_approval"), ("rejected", "access_denied"), ("disabled", "access_denied")],
)
def test_inactive_account_is_refused(anonymous_client, status, expected_code):
    user = UserFactory(status=status)

    assert get_error(post_login(anonymous_client, user.email)) == (403, expected_code)


@pytest.mark.parametrize("status", UserStatus)
def test_wrong_password_does_not_reveal_the_account_status(anonymous_client, status):
    user = UserFactory(status=status)

    assert get_error(post_login(anonymous_client, user.email, "wrong")) == (401, "invalid_credentials")


def test_unknown_email_gets_the_response_of_a_wrong_password(anonymous_client, supplier):
    expected_body = post_login(anonymous_client, supplier.email, "wrong").json

    assert post_login(anonymous_client, "unknown@example.com").json == expected_body


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [({"password_hash": "replaced"}, (401, "invalid_credentials")), ({"status": "disabled"}, (403, "access_denied"))],
)
def test_change_during_the_password_check_prevents_the_session(
    anonymous_client, supplier, change_user_before, changes, expected_error
):
    change_user_before("flareline.auth.rate_limits.verify_password", supplier, **changes)

    assert get_error(post_login(anonymous_client, supplier.email)) == expected_error
