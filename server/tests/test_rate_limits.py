import pytest
import requests

from tests.api_calls import build_registration, post_file, post_login
from tests.applications import create_app_from_environment, create_client_at
from tests.concurrency import TIMEOUT_SECONDS
from tests.factories import NEW_PASSWORD, PASSWORD
from tests.processes import find_free_port, run_gunicorn
from tests.responses import get_error

MAX_WRONG_PASSWORDS = 10
CODE_REQUEST_PATHS = ["/auth/password-reset", "/auth/email-confirmation"]


def exhaust_login_attempts(client, user):
    for _ in range(MAX_WRONG_PASSWORDS):
        assert post_login(client, user.email, "incorrect").status_code == 401


def request_code(app, path, address):
    return create_client_at(app, address).post(path, json={"email": "mai@example.com"}).status_code


def create_forwarded_client(app, forwarded_for):
    client = app.test_client()
    client.environ_base["HTTP_X_FORWARDED_FOR"] = forwarded_for
    return client


def test_wrong_passwords_block_sign_in_with_a_retry_time(anonymous_client, supplier):
    exhaust_login_attempts(anonymous_client, supplier)

    response = post_login(anonymous_client, supplier.email.upper())

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) == pytest.approx(15 * 60, abs=TIMEOUT_SECONDS)


def test_wrong_passwords_do_not_block_another_account_at_the_address(anonymous_client, supplier, monitor):
    exhaust_login_attempts(anonymous_client, supplier)

    assert post_login(anonymous_client, monitor.email).status_code == 200


def test_correct_passwords_are_not_counted(anonymous_client, supplier):
    assert {post_login(anonymous_client, supplier.email).status_code for _ in range(MAX_WRONG_PASSWORDS + 1)} == {200}


@pytest.mark.parametrize(
    ("blocked_address", "address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("2001:db8::1", "2001:db8::2", 429),
    ],
)
def test_wrong_passwords_block_only_their_network(app, supplier, blocked_address, address, expected_status):
    exhaust_login_attempts(create_client_at(app, blocked_address), supplier)

    assert post_login(create_client_at(app, address), supplier.email).status_code == expected_status


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_status"),
    [("0", "192.0.2.2", 429), ("1", "192.0.2.2", 200), ("1", "192.0.2.2, 192.0.2.1", 429)],
)
def test_only_a_trusted_proxy_sets_the_address(environment, supplier, proxy_count, forwarded_for, expected_status):
    app = create_app_from_environment(environment | {"TRUSTED_PROXY_COUNT": proxy_count})
    exhaust_login_attempts(create_forwarded_client(app, "192.0.2.1"), supplier)

    assert post_login(create_forwarded_client(app, forwarded_for), supplier.email).status_code == expected_status


def test_sign_in_works_and_stays_limited_without_redis(environment, supplier):
    passwords = [PASSWORD] + ["incorrect"] * (MAX_WRONG_PASSWORDS + 1)
    with run_gunicorn(environment | {"REDIS_URL": f"redis://127.0.0.1:{find_free_port()}"}) as server_url:
        statuses = [
            requests.post(
                f"{server_url}/auth/login",
                json={"email": supplier.email, "password": password},
                timeout=TIMEOUT_SECONDS,
            ).status_code
            for password in passwords
        ]

    assert statuses == [200] + [401] * MAX_WRONG_PASSWORDS + [429]


def test_password_change_and_deletion_share_a_limit(supplier_client):
    for _ in range(MAX_WRONG_PASSWORDS):
        supplier_client.post("/me/password", json={"currentPassword": "incorrect", "newPassword": NEW_PASSWORD})

    assert get_error(supplier_client.post("/me/deletion", json={"password": PASSWORD})) == (429, "rate_limited")


@pytest.mark.parametrize("path", CODE_REQUEST_PATHS)
def test_one_address_cannot_exhaust_the_code_requests_of_another(app, path):
    assert [request_code(app, path, "192.0.2.1") for _ in range(25)] == [204] * 5 + [429] * 20
    assert request_code(app, path, "192.0.2.2") == 204


@pytest.mark.parametrize("path", CODE_REQUEST_PATHS)
def test_many_addresses_share_the_code_requests_for_one_email(app, path):
    assert [request_code(app, path, f"192.0.2.{index}") for index in range(21)] == [204] * 20 + [429]


@pytest.mark.parametrize(
    ("path", "limit"),
    [
        ("/auth/register", 300),
        ("/auth/login", 600),
        ("/auth/password-reset", 300),
        ("/auth/password-reset/confirm", 300),
    ],
)
def test_address_has_a_limit_across_accounts(anonymous_client, path, limit):
    bodies = (
        build_registration(email=f"applicant{index}@example.com", code="0", newPassword=NEW_PASSWORD)
        for index in range(limit + 1)
    )

    assert [anonymous_client.post(path, json=body).status_code for body in bodies].index(429) == limit


def test_uploads_are_limited_for_each_user(supplier_client, other_supplier_client):
    assert [post_file(supplier_client).status_code for _ in range(301)] == [201] * 300 + [429]
    assert post_file(other_supplier_client).status_code == 201
