from concurrent.futures import FIRST_COMPLETED, ThreadPoolExecutor, wait
from threading import Barrier, Event

import pytest
import requests
from sqlalchemy import text
from werkzeug.security import check_password_hash

from tests.api_calls import build_registration, post_file, post_login
from tests.applications import create_app_from_environment, create_client_at
from tests.concurrency import TIMEOUT_SECONDS
from tests.database import factory_session
from tests.factories import NEW_PASSWORD, PASSWORD
from tests.processes import find_free_port, run_gunicorn
from tests.responses import get_error, get_sorted_statuses

MAX_WRONG_PASSWORDS = 10
BURST_SIZE = MAX_WRONG_PASSWORDS + 1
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


@pytest.fixture
def send_burst(monkeypatch):
    """Send BURST_SIZE requests, none of which finishes its password check before all have started theirs."""
    barrier = Barrier(BURST_SIZE, timeout=TIMEOUT_SECONDS)

    def check_after_barrier(password_hash, password):
        barrier.wait()
        return check_password_hash(password_hash, password)

    def send_burst(send_request):
        with ThreadPoolExecutor(BURST_SIZE) as executor:
            futures = [executor.submit(send_request) for _ in range(BURST_SIZE)]
        return [future.result() for future in futures]

    monkeypatch.setattr("flareline.auth.passwords.check_password_hash", check_after_barrier)
    return send_burst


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


def test_concurrent_wrong_passwords_get_no_extra_attempts(anonymous_client, supplier, send_burst):
    responses = send_burst(lambda: post_login(anonymous_client, supplier.email, "incorrect"))

    assert get_sorted_statuses(responses) == [401] * MAX_WRONG_PASSWORDS + [429]


def test_concurrent_correct_passwords_all_succeed(anonymous_client, supplier, send_burst):
    responses = send_burst(lambda: post_login(anonymous_client, supplier.email))

    assert get_sorted_statuses(responses) == [200] * BURST_SIZE


def test_correct_password_is_refused_if_the_limit_is_reached_during_its_check(anonymous_client, supplier, monkeypatch):
    has_started, may_finish = Event(), Event()

    def delay_correct_password(password_hash, password):
        if password == PASSWORD:
            has_started.set()
            may_finish.wait(TIMEOUT_SECONDS)
        return check_password_hash(password_hash, password)

    monkeypatch.setattr("flareline.auth.passwords.check_password_hash", delay_correct_password)
    with ThreadPoolExecutor() as executor:
        correct_login = executor.submit(post_login, anonymous_client, supplier.email)
        assert has_started.wait(TIMEOUT_SECONDS)
        exhaust_login_attempts(anonymous_client, supplier)
        may_finish.set()

    assert get_error(correct_login.result()) == (429, "rate_limited")


def test_blocked_sign_in_does_not_reveal_whether_the_password_is_correct(anonymous_client, supplier):
    exhaust_login_attempts(anonymous_client, supplier)

    correct, wrong = (post_login(anonymous_client, supplier.email, password) for password in (PASSWORD, "incorrect"))

    assert (correct.status_code, correct.text) == (wrong.status_code, wrong.text)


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


def test_concurrent_deletions_get_no_extra_attempts(supplier_client, send_burst):
    responses = send_burst(lambda: supplier_client.post("/me/deletion", json={"password": "incorrect"}))

    assert get_sorted_statuses(responses) == [422] * MAX_WRONG_PASSWORDS + [429]


@pytest.mark.parametrize("path", CODE_REQUEST_PATHS)
def test_one_address_cannot_exhaust_the_code_requests_of_another(app, path):
    assert [request_code(app, path, "192.0.2.1") for _ in range(25)] == [204] * 5 + [429] * 20
    assert request_code(app, path, "192.0.2.2") == 204


@pytest.mark.parametrize("path", CODE_REQUEST_PATHS)
def test_many_addresses_share_the_code_requests_for_one_email(app, path):
    assert [request_code(app, path, f"192.0.2.{index}") for index in range(21)] == [204] * 20 + [429]


@pytest.mark.parametrize("path", CODE_REQUEST_PATHS)
def test_code_requests_in_progress_count_for_their_email(app, path):
    for index in range(19):
        request_code(app, path, f"192.0.2.{index}")
    factory_session.execute(text("LOCK TABLE users"))

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(request_code, app, path, f"198.51.100.{index}") for index in range(2)]
        # Only a refused request can finish while the table is locked.
        wait(futures, TIMEOUT_SECONDS, return_when=FIRST_COMPLETED)
        factory_session.commit()

    assert sorted(future.result() for future in futures) == [204, 429]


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
