from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.factories import UserFactory
from tests.responses import get_error, get_invalid_fields, get_sorted_statuses


def patch_user(client, user, **changes):
    return client.patch(f"/users/{user.id}", json=changes)


def test_omitted_fields_keep_their_values(admin_client):
    user = UserFactory(supplier_code="S-100")
    original_body = admin_client.get(f"/users/{user.id}").json

    patch_user(admin_client, user, companyName="Nordic Seals")

    assert admin_client.get(f"/users/{user.id}").json == original_body | {"companyName": "Nordic Seals"}


@pytest.mark.parametrize("empty_value", [None, ""])
def test_supplier_code_can_be_cleared(admin_client, empty_value):
    user = UserFactory(supplier_code="S-100")

    assert patch_user(admin_client, user, supplierCode=empty_value).json["supplierCode"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [("role", None), ("role", "owner"), ("status", None), ("status", "pending"), ("companyName", " ")],
)
def test_invalid_change_is_refused(admin_client, supplier, field, value):
    assert get_invalid_fields(patch_user(admin_client, supplier, **{field: value})) == [field]


@pytest.mark.parametrize("changes", [{"status": "active"}, {"role": "supplier"}])
def test_editing_cannot_replace_approval(admin_client, changes):
    applicant = UserFactory(status="pending")

    assert get_error(patch_user(admin_client, applicant, **changes)) == (409, "invalid_user_status")


def test_role_change_applies_to_an_existing_token(admin_client, monitor, monitor_client):
    patch_user(admin_client, monitor, role="supplier")

    assert get_error(monitor_client.get("/dashboard/counts")) == (403, "forbidden")


@pytest.mark.parametrize("changes", [{"status": "disabled"}, {"role": "monitor"}])
def test_last_active_admin_cannot_be_removed(admin_client, admin, changes):
    UserFactory(role="admin", status="disabled")

    assert get_error(patch_user(admin_client, admin, **changes)) == (409, "last_admin")
    assert admin_client.get("/users").status_code == 200


def test_concurrent_deactivations_leave_one_admin(sign_in):
    admins = UserFactory.create_batch(2, role="admin")

    responses = run_concurrently(
        [partial(patch_user, sign_in(admin), admin, status="disabled") for admin in admins], last_table="email_codes"
    )

    assert get_sorted_statuses(responses) == [200, 409]


@pytest.mark.parametrize("changes", [{"status": "disabled"}, {"role": "monitor"}])
def test_request_in_progress_cannot_restore_a_removed_admin(admin_client, admin, change_user_before, changes):
    change_user_before("flareline.users.service.acquire_transaction_lock", admin, **changes)

    assert get_error(patch_user(admin_client, admin, role="admin", status="active")) == (403, "forbidden")
