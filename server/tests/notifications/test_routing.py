from unittest.mock import Mock

import pytest
from sqlalchemy import select

from flareline.notifications.models import Channel, Notification
from flareline.report_records.models import Report
from tests.api_calls import build_registration, file_report, post_route, post_update
from tests.database import count_rows, factory_session
from tests.factories import ReportFactory, UserFactory


def get_recipient_ids():
    return sorted(factory_session.scalars(select(Notification.user_id).where(Notification.channel == Channel.SOCKET)))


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
    monkeypatch.setattr("flareline.notifications.routing.send", Mock(side_effect=RuntimeError))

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
