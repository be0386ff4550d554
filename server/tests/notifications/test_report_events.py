import pytest
from sqlalchemy import select

from flareline.notifications.models import Channel, Notification
from tests.api_calls import post_acknowledgement, post_reply
from tests.database import factory_session
from tests.factories import AcknowledgedReportFactory, UserFactory

pytestmark = pytest.mark.usefixtures("monitor", "admin")


def list_queued_events():
    statement = select(Notification.event, Notification.user_id).where(Notification.channel == Channel.SOCKET)
    return sorted(factory_session.execute(statement))


def build_events(event, *recipients):
    return sorted((event, recipient.id) for recipient in recipients)


def test_repeated_acknowledgement_notifies_the_supplier_once(monitor_client, supplier, report):
    post_acknowledgement(monitor_client, report)
    post_acknowledgement(monitor_client, report)

    assert list_queued_events() == build_events("report_acknowledged", supplier)


def test_repeated_reply_notifies_the_assignee_once(supplier_client, supplier, monitor):
    report = AcknowledgedReportFactory(supplier=supplier, assignee=monitor)

    reply = post_reply(supplier_client, report, note="The fire is out").json
    post_reply(supplier_client, report, id=reply["id"], note=reply["note"])

    assert list_queued_events() == build_events("reply_posted", monitor)


def test_reply_without_an_assignee_notifies_all_staff(supplier_client, monitor, admin, report):
    post_reply(supplier_client, report, note="The fire is out")

    assert list_queued_events() == build_events("reply_posted", monitor, admin)


@pytest.mark.parametrize("fields", [{"role": "monitor", "status": "disabled"}, {"role": "supplier"}])
def test_reply_notifies_all_staff_if_the_assignee_lost_access(supplier_client, supplier, monitor, admin, fields):
    report = AcknowledgedReportFactory(supplier=supplier, assignee=UserFactory(**fields))

    post_reply(supplier_client, report, note="The fire is out")

    assert list_queued_events() == build_events("reply_posted", monitor, admin)


@pytest.mark.parametrize("previous_answer", [None, False])
def test_new_injury_alerts_all_staff(supplier_client, supplier, monitor, admin, previous_answer):
    report = AcknowledgedReportFactory(supplier=supplier, assignee=monitor, has_injuries=previous_answer)

    post_reply(supplier_client, report, hasInjuries=True)

    assert list_queued_events() == build_events("injury_reported", monitor, admin)


def test_known_injury_is_a_plain_reply(supplier_client, supplier, monitor):
    report = AcknowledgedReportFactory(supplier=supplier, assignee=monitor, has_injuries=True)

    post_reply(supplier_client, report, hasInjuries=True)

    assert list_queued_events() == build_events("reply_posted", monitor)
