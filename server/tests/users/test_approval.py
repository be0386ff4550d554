from uuid import uuid4

import pytest

from tests.factories import UserFactory
from tests.responses import get_error


def test_approval_activates_the_account_with_its_role_and_approver(admin_client, admin):
    applicant = UserFactory(status="pending")

    admin_client.post(f"/users/{applicant.id}/approve", json={"role": "monitor"})

    user = admin_client.get(f"/users/{applicant.id}").json
    assert (user["status"], user["role"], user["approvedBy"]) == ("active", "monitor", str(admin.id))


@pytest.mark.parametrize(("body", "expected_reason"), [({"reason": "Unknown company"}, "Unknown company"), ({}, None)])
def test_rejection_records_the_optional_reason(admin_client, body, expected_reason):
    applicant = UserFactory(status="pending")

    admin_client.post(f"/users/{applicant.id}/reject", json=body)

    user = admin_client.get(f"/users/{applicant.id}").json
    assert (user["status"], user["rejectReason"]) == ("rejected", expected_reason)


def test_approving_a_rejected_account_clears_the_reason(admin_client):
    applicant = UserFactory(status="rejected", reject_reason="Unknown company")

    user = admin_client.post(f"/users/{applicant.id}/approve", json={"role": "supplier"}).json

    assert (user["status"], user["rejectReason"]) == ("active", None)


@pytest.mark.parametrize("decision", ["approve", "reject"])
@pytest.mark.parametrize("status", ["active", "disabled"])
def test_approved_account_takes_no_further_decision(admin_client, decision, status):
    user = UserFactory(status=status)

    response = admin_client.post(f"/users/{user.id}/{decision}", json={"role": "admin"})

    assert get_error(response) == (409, "invalid_user_status")


def test_unknown_account_is_not_found(admin_client):
    assert get_error(admin_client.post(f"/users/{uuid4()}/reject")) == (404, "not_found")


def test_pending_count_includes_only_pending_accounts(admin_client):
    UserFactory.create_batch(2, status="pending")
    UserFactory(status="rejected")

    assert admin_client.get("/users/counts").json == {"pending": 2}


@pytest.mark.parametrize("decision", ["approve", "reject"])
def test_admin_demoted_during_the_request_cannot_decide(admin_client, admin, change_user_before, decision):
    applicant = UserFactory(status="pending")
    change_user_before("flareline.users.service.acquire_transaction_lock", admin, role="monitor")

    response = admin_client.post(f"/users/{applicant.id}/{decision}", json={"role": "admin"})

    assert get_error(response) == (403, "forbidden")
