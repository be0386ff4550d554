from datetime import timedelta

import pytest
from sqlalchemy import select, text

from flareline.email_codes.codes import (
    FAILURE_WINDOW,
    MAX_FAILURES_PER_ADDRESS,
    MAX_FAILURES_PER_CODE_AND_ADDRESS,
    MAX_FAILURES_PER_USER,
)
from flareline.email_codes.models import CodeFailure, EmailCode
from flareline.email_codes.service import delete_expired_codes
from flareline.notifications.models import Notification
from tests.api_calls import post_login
from tests.applications import create_client_at
from tests.concurrency import run_concurrently
from tests.database import count_rows, factory_session, subtract_time
from tests.factories import NEW_PASSWORD, PASSWORD, UserFactory
from tests.responses import extract_code, get_error, get_invalid_fields, get_sorted_statuses

RESET_PATH = "/auth/password-reset"
CONFIRMATION_PATH = "/auth/email-confirmation"
INVALID_CODE = (422, "invalid_code")


def request_code(client, user, path=RESET_PATH):
    assert client.post(path, json={"email": user.email}).status_code == 204
    return extract_code(factory_session.scalar(select(Notification.body).order_by(Notification.id.desc())))


def post_code(client, user, code, path=RESET_PATH, new_password=NEW_PASSWORD):
    return client.post(f"{path}/confirm", json={"email": user.email, "code": code, "newPassword": new_password})


def post_wrong_codes(client, user, count=MAX_FAILURES_PER_CODE_AND_ADDRESS):
    for _ in range(count):
        assert get_error(post_code(client, user, "0")) == INVALID_CODE


@pytest.fixture
def code(anonymous_client, supplier):
    return request_code(anonymous_client, supplier)


def test_reset_replaces_the_password(anonymous_client, supplier, code):
    post_code(anonymous_client, supplier, code)

    assert post_login(anonymous_client, supplier.email, PASSWORD).status_code == 401
    assert post_login(anonymous_client, supplier.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_every_session(anonymous_client, supplier, supplier_client, code):
    post_code(anonymous_client, supplier, code)

    assert get_error(supplier_client.get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize("path", [RESET_PATH, CONFIRMATION_PATH])
def test_code_confirms_the_address_of_a_pending_account(anonymous_client, admin_client, path):
    applicant = UserFactory(status="pending")
    assert admin_client.get(f"/users/{applicant.id}").json["isEmailConfirmed"] is False

    post_code(anonymous_client, applicant, request_code(anonymous_client, applicant, path), path)

    assert admin_client.get(f"/users/{applicant.id}").json["isEmailConfirmed"] is True


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize("suffix", ["", "/confirm"])
@pytest.mark.parametrize("path", [RESET_PATH, CONFIRMATION_PATH])
def test_response_does_not_reveal_whether_the_account_exists(anonymous_client, supplier, path, suffix):
    known, unknown = (
        anonymous_client.post(path + suffix, json={"email": email, "code": "0", "newPassword": NEW_PASSWORD})
        for email in (supplier.email, "unknown@example.com")
    )

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        (RESET_PATH, {"status": "disabled"}),
        (RESET_PATH, {"status": "rejected"}),
        (CONFIRMATION_PATH, {"is_email_confirmed": True}),
    ],
)
def test_account_that_cannot_use_a_code_gets_none(anonymous_client, path, fields):
    response = anonymous_client.post(path, json={"email": UserFactory(**fields).email})

    assert (response.status_code, count_rows(Notification)) == (204, 0)


@pytest.mark.parametrize("digits", ["0123456789", "０１２３４５６７８９", "๐๑๒๓๔๕๖๗๘๙"])
def test_code_is_accepted_as_typed(anonymous_client, supplier, code, digits):
    typed_code = f" {code[:4]} - {code[4:]}\n".translate(str.maketrans("0123456789", digits))

    assert post_code(anonymous_client, supplier, typed_code).status_code == 204


def test_code_works_once_under_concurrent_requests(anonymous_client, supplier, code):
    responses = run_concurrently([lambda: post_code(anonymous_client, supplier, code)] * 3, last_table="email_codes")

    assert get_sorted_statuses(responses) == [204, 422, 422]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 204), (15, 422)])
def test_code_lasts_15_minutes(anonymous_client, supplier, code, age_minutes, expected_status):
    subtract_time(EmailCode.expires_at, timedelta(minutes=age_minutes))

    assert post_code(anonymous_client, supplier, code).status_code == expected_status


def test_confirmation_code_cannot_reset_a_password(anonymous_client, supplier):
    code = request_code(anonymous_client, supplier, CONFIRMATION_PATH)

    assert get_error(post_code(anonymous_client, supplier, code)) == INVALID_CODE


def test_code_of_another_account_is_refused(anonymous_client, admin, code):
    request_code(anonymous_client, admin)

    assert get_error(post_code(anonymous_client, admin, code)) == INVALID_CODE


def test_new_code_replaces_the_previous_code(anonymous_client, supplier, code):
    request_code(anonymous_client, supplier)

    assert get_error(post_code(anonymous_client, supplier, code)) == INVALID_CODE


def test_password_change_revokes_the_code(supplier_client, supplier, code):
    supplier_client.post("/me/password", json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    assert get_error(post_code(supplier_client, supplier, code)) == INVALID_CODE


def test_enabling_an_account_does_not_restore_its_code(admin_client, supplier, code):
    for status in ("disabled", "active"):
        admin_client.patch(f"/users/{supplier.id}", json={"status": status})

    assert get_error(post_code(admin_client, supplier, code)) == INVALID_CODE


def test_short_password_does_not_consume_the_code(anonymous_client, supplier, code):
    assert get_invalid_fields(post_code(anonymous_client, supplier, code, new_password="short")) == ["newPassword"]
    assert post_code(anonymous_client, supplier, code).status_code == 204


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 422)])
def test_address_has_5_attempts_for_a_code(anonymous_client, supplier, code, failure_count, expected_status):
    post_wrong_codes(anonymous_client, supplier, failure_count)

    assert post_code(anonymous_client, supplier, code).status_code == expected_status


@pytest.mark.usefixtures("code")
def test_concurrent_guesses_get_no_extra_attempts(anonymous_client, supplier):
    run_concurrently([lambda: post_code(anonymous_client, supplier, "0")] * 8, last_table="code_failures")

    assert count_rows(CodeFailure) == MAX_FAILURES_PER_CODE_AND_ADDRESS


@pytest.mark.parametrize(
    ("exhausted_code_count", "expected_status"),
    [(1, 204), (MAX_FAILURES_PER_ADDRESS // MAX_FAILURES_PER_CODE_AND_ADDRESS, 422)],
)
def test_new_codes_give_attempts_up_to_a_daily_limit(anonymous_client, supplier, exhausted_code_count, expected_status):
    for _ in range(exhausted_code_count):
        request_code(anonymous_client, supplier)
        post_wrong_codes(anonymous_client, supplier)

    response = post_code(anonymous_client, supplier, request_code(anonymous_client, supplier))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("age", "expected_status"), [(timedelta(), 422), (FAILURE_WINDOW, 204)])
def test_guesses_from_many_addresses_have_a_daily_limit(anonymous_client, supplier, code, age, expected_status):
    factory_session.add_all(
        CodeFailure(user_id=supplier.id, client_address=f"192.0.2.{index}") for index in range(MAX_FAILURES_PER_USER)
    )
    subtract_time(CodeFailure.created_at, age)

    assert post_code(anonymous_client, supplier, code).status_code == expected_status


def test_requests_and_guesses_from_another_address_leave_the_code_valid(app, anonymous_client, supplier, code):
    other_client = create_client_at(app, "192.0.2.1")
    request_code(other_client, supplier)
    post_wrong_codes(other_client, supplier)

    assert post_code(anonymous_client, supplier, code).status_code == 204


def test_code_is_stored_as_a_hash(code):
    assert code not in factory_session.scalar(text("SELECT email_codes::text FROM email_codes"))


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize(("age", "expected_count"), [(timedelta(), 1), (FAILURE_WINDOW, 0)])
def test_cleanup_deletes_only_expired_rows(app, anonymous_client, supplier, age, expected_count):
    post_wrong_codes(anonymous_client, supplier, 1)
    subtract_time(EmailCode.expires_at, age)
    subtract_time(CodeFailure.created_at, age)

    with app.app_context():
        delete_expired_codes()

    assert count_rows(EmailCode) == count_rows(CodeFailure) == expected_count
