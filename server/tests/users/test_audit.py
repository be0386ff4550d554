from datetime import datetime

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from flareline.database import get_current_time
from tests.api_calls import fetch_pages, post_route
from tests.database import factory_session
from tests.factories import UserFactory


def list_changes(client, user):
    pages = fetch_pages(client, f"/users/{user.id}/audit-entries", limit=1)
    return [(entry["action"], entry["oldValue"], entry["newValue"]) for page in pages for entry in page]


def test_decisions_are_listed_newest_first(admin_client):
    user = UserFactory(status="pending")

    admin_client.post(f"/users/{user.id}/reject", json={"reason": "Unknown company"})
    admin_client.post(f"/users/{user.id}/approve", json={"role": "monitor"})

    assert list_changes(admin_client, user) == [("approved", None, "monitor"), ("rejected", None, "Unknown company")]


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"role": "monitor"}, ("role_changed", "supplier", "monitor")),
        ({"status": "disabled"}, ("status_changed", "active", "disabled")),
        ({"companyName": "Nordic Seals"}, ("company_changed", "Acme Castings", "Nordic Seals")),
        ({"supplierCode": "SE-1"}, ("supplier_code_changed", None, "SE-1")),
    ],
)
def test_only_the_changed_field_is_recorded(admin_client, supplier, changes, expected):
    admin_client.patch(f"/users/{supplier.id}", json={"role": "supplier", "status": "active"} | changes)

    assert list_changes(admin_client, supplier) == [expected]


def test_entry_has_the_time_and_the_name_that_the_actor_had(admin_client, admin, supplier):
    started_at = get_current_time()

    admin_client.patch(f"/users/{supplier.id}", json={"role": "monitor"})
    admin_client.patch("/me", json={"fullName": "Another Name"})

    [entry] = admin_client.get(f"/users/{supplier.id}/audit-entries").json["items"]
    assert entry["actorName"] == admin.full_name
    assert started_at <= datetime.fromisoformat(entry["createdAt"]) <= get_current_time()


def test_refused_change_is_not_recorded(admin_client, admin):
    admin_client.patch(f"/users/{admin.id}", json={"status": "disabled"})

    assert list_changes(admin_client, admin) == []


def add_and_remove_route(client, **target):
    route = post_route(client, **target).json
    client.delete(f"/notification-routes/{route['id']}")


def test_user_route_is_only_in_the_history_of_its_target(admin_client, admin, monitor):
    add_and_remove_route(admin_client, targetUserId=str(monitor.id))

    value = "update_posted"
    assert list_changes(admin_client, monitor) == [("route_removed", value, None), ("route_added", None, value)]
    assert list_changes(admin_client, admin) == []


def test_role_route_is_in_the_history_of_its_actor(admin_client, admin):
    add_and_remove_route(admin_client, targetRole="monitor")

    value = "update_posted:monitor"
    assert list_changes(admin_client, admin) == [("route_removed", value, None), ("route_added", None, value)]


@pytest.mark.parametrize(
    "statement", ["UPDATE audit_entries SET actor_name = ''", "DELETE FROM audit_entries", "TRUNCATE audit_entries"]
)
def test_database_refuses_to_change_entries(statement):
    with pytest.raises(IntegrityError, match="append-only"):
        factory_session.execute(text(statement))
