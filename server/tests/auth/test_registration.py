import pytest

from flareline.users.models import User
from tests.api_calls import build_registration
from tests.concurrency import run_concurrently
from tests.database import count_rows
from tests.factories import UserFactory
from tests.responses import get_error, get_invalid_fields, get_sorted_statuses


def post_registration(client, **overrides):
    return client.post("/auth/register", json=build_registration(**overrides))


def test_registration_is_pending_without_a_role_whatever_the_body_claims(anonymous_client):
    user = post_registration(anonymous_client, role="admin", status="active").json

    assert (user["status"], user["role"]) == ("pending", None)


def test_response_contains_no_password_field(anonymous_client):
    response = post_registration(anonymous_client)

    assert response.status_code == 201
    assert "password" not in response.text


def test_email_is_trimmed_and_lower_cased(anonymous_client):
    assert post_registration(anonymous_client, email=" Mai@Example.COM ").json["email"] == "mai@example.com"


def test_email_may_have_an_international_domain(anonymous_client):
    assert post_registration(anonymous_client, email="mai@müller.example.com").status_code == 201


def test_blank_supplier_code_is_stored_as_null(anonymous_client):
    assert post_registration(anonymous_client, supplierCode="  ").json["supplierCode"] is None


def test_registered_email_is_refused_in_any_case(anonymous_client):
    UserFactory(email="mai@example.com")

    assert get_error(post_registration(anonymous_client, email="MAI@example.com")) == (409, "email_taken")


def test_concurrent_registrations_create_one_account(anonymous_client):
    responses = run_concurrently([lambda: post_registration(anonymous_client)] * 3, last_table="notifications")

    assert get_sorted_statuses(responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("fullName", "   "),
        ("fullName", "x" * 101),
        ("fullName", 42),
        ("email", "mai.example.com"),
        ("email", "müller@example.com"),
        ("email", "mai@example.com\r\nBcc: other@example.com"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("password", "password\ud800"),
        ("companyName", None),
        ("companyName", "x" * 121),
        ("supplierCode", "x" * 41),
    ],
)
def test_invalid_field_is_refused_without_a_write(anonymous_client, field, value):
    response = post_registration(anonymous_client, **{field: value})

    assert get_invalid_fields(response) == [field]
    assert count_rows(User) == 0
