from functools import partial

import pytest
from sqlalchemy import text

from tests.api_calls import build_registration, file_report, post_login, upload_file
from tests.concurrency import run_concurrently
from tests.database import factory_session
from tests.factories import PASSWORD, NotificationRouteFactory, UserFactory
from tests.responses import get_error, get_item_ids, get_sorted_statuses


def delete_account(client, password=PASSWORD):
    return client.post("/me/deletion", json={"password": password})


@pytest.fixture
def deleted_user(supplier, supplier_client):
    assert delete_account(supplier_client).status_code == 204
    return supplier


def test_deletion_needs_the_password(supplier_client):
    assert get_error(delete_account(supplier_client, "incorrect")) == (422, "wrong_password")


def test_deletion_removes_access(deleted_user, supplier_client):
    assert get_error(supplier_client.get("/me")) == (401, "unauthorized")
    assert get_error(post_login(supplier_client, deleted_user.email)) == (401, "invalid_credentials")


@pytest.mark.parametrize("field", ["email", "full_name", "phone_number", "password_hash"])
def test_deletion_removes_personal_data(sign_in, field):
    user = UserFactory(phone_number="+44 7700 900123")

    delete_account(sign_in(user))

    assert getattr(user, field) not in factory_session.scalar(text("SELECT users::text FROM users"))


def test_deletion_keeps_reports_and_their_files(supplier_client, monitor_client):
    path = upload_file(supplier_client)
    report_path = f"/reports/{file_report(supplier_client, attachmentPaths=[path])['id']}"
    expected_report = monitor_client.get(report_path).json

    assert delete_account(supplier_client).status_code == 204

    assert monitor_client.get(report_path).json == expected_report
    assert monitor_client.get(f"/files/{path}", buffered=True).status_code == 200


def test_address_can_register_again(deleted_user, anonymous_client):
    assert anonymous_client.post("/auth/register", json=build_registration(email=deleted_user.email)).status_code == 201


@pytest.mark.usefixtures("deleted_user")
def test_deleted_user_is_not_listed(admin_client, admin):
    assert get_item_ids(admin_client.get("/users")) == [str(admin.id)]


def test_deleted_user_cannot_be_enabled(deleted_user, admin_client):
    assert admin_client.patch(f"/users/{deleted_user.id}", json={"status": "active"}).status_code == 404


def test_deleted_user_cannot_be_a_route_target(deleted_user, admin_client):
    route = {"event": "update_posted", "targetUserId": str(deleted_user.id)}

    assert get_error(admin_client.post("/notification-routes", json=route)) == (422, "invalid_route_target")


def test_deletion_removes_routes_to_the_user(monitor, monitor_client, admin_client):
    NotificationRouteFactory(target_role=None, target_user_id=monitor.id)

    delete_account(monitor_client)

    assert get_item_ids(admin_client.get("/notification-routes")) == []


def test_last_admin_cannot_be_deleted(admin_client, admin):
    assert get_error(delete_account(admin_client)) == (409, "last_admin")
    assert admin_client.get("/me").json["email"] == admin.email


def test_concurrent_deletions_leave_one_admin(sign_in):
    responses = run_concurrently(
        [partial(delete_account, sign_in(UserFactory(role="admin"))) for _ in range(2)], last_table="email_codes"
    )

    assert get_sorted_statuses(responses) == [204, 409]
