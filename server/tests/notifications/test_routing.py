from uuid import uuid4

import pytest
from sqlalchemy import select

from flareline.notifications.models import Channel, Notification
from flareline.reports.models import Report
from tests.factories import ReportFactory, UserFactory, factory_session
from tests.helpers import (
    build_registration,
    count_rows,
    file_report,
    get_error,
    get_invalid_fields,
    get_item_ids,
    post_update,
)


def get_recipient_ids():
    return sorted(factory_session.scalars(select(Notification.user_id).where(Notification.channel == Channel.SOCKET)))


def post_route(client, event="update_posted", **target):
    return client.post("/notification-routes", json={"event": event, **target})


def test_report_notifies_active_staff(supplier_client, monitor, admin):
    UserFactory()
    UserFactory(role="monitor", status="disabled")

    file_report(supplier_client)

    assert get_recipient_ids() == sorted([monitor.id, admin.id])


def test_repeated_report_notifies_once(supplier_client, monitor):
    report = file_report(supplier_client)

    file_report(supplier_client, id=report["id"])

    assert get_recipient_ids() == [monitor.id]


def test_report_is_not_stored_without_its_notifications(supplier_client, monkeypatch):
    def fail_send(user_ids, payload):
        raise RuntimeError

    monkeypatch.setattr("flareline.notifications.routing.send", fail_send)

    file_report(supplier_client)

    assert count_rows(Report) == 0


def test_update_notifies_the_supplier(monitor_client, supplier, admin):
    post_update(monitor_client, ReportFactory(supplier=supplier), note="Called the site")

    assert get_recipient_ids() == [supplier.id]


def test_registration_notifies_admins(anonymous_client, supplier, monitor, admin):
    anonymous_client.post("/auth/register", json=build_registration())

    assert get_recipient_ids() == [admin.id]


def test_overlapping_routes_add_a_recipient_once(admin_client, supplier, monitor):
    post_route(admin_client, targetRole="monitor")
    post_route(admin_client, targetUserId=monitor.id)

    post_update(admin_client, ReportFactory(supplier=supplier), note="Called the site")

    assert get_recipient_ids() == sorted([supplier.id, monitor.id])


@pytest.mark.parametrize("role", ["supplier", "admin"], ids=["other supplier", "author"])
def test_route_adds_no_ineligible_recipient(admin_client, supplier, role):
    UserFactory()
    post_route(admin_client, targetRole=role)

    post_update(admin_client, ReportFactory(supplier=supplier), note="Called the site")

    assert get_recipient_ids() == [supplier.id]


def test_route_is_listed_with_its_target_name(admin_client, monitor):
    post_route(admin_client, targetUserId=monitor.id)

    assert admin_client.get("/notification-routes").json["items"][0]["targetUserName"] == monitor.full_name


def test_search_matches_the_target_name(admin_client):
    route = post_route(admin_client, targetUserId=UserFactory(role="monitor", full_name="Mai Tran").id).json
    post_route(admin_client, targetRole="monitor")

    assert get_item_ids(admin_client.get("/notification-routes?q=tran")) == [route["id"]]


def test_deleted_route_is_not_listed(admin_client):
    route = post_route(admin_client, targetRole="monitor").json

    admin_client.delete(f"/notification-routes/{route['id']}")

    assert get_item_ids(admin_client.get("/notification-routes")) == []


def test_duplicate_route_is_refused(admin_client):
    post_route(admin_client, targetRole="monitor")

    assert get_error(post_route(admin_client, targetRole="monitor")) == (409, "route_exists")


@pytest.mark.parametrize("target", [{}, {"targetRole": "admin", "targetUserId": uuid4()}])
def test_route_needs_exactly_one_target(admin_client, target):
    assert get_invalid_fields(post_route(admin_client, **target)) == ["targetRole"]


@pytest.mark.parametrize(
    ("event", "target"),
    [
        ("registration", {"targetRole": "monitor"}),
        ("report_created", {"targetRole": "supplier"}),
        ("update_posted", {"targetUserId": uuid4()}),
    ],
)
def test_target_that_cannot_receive_the_event_is_refused(admin_client, event, target):
    assert get_error(post_route(admin_client, event, **target)) == (422, "invalid_route_target")
