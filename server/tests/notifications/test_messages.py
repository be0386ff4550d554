import json
from unittest.mock import ANY

import pytest

from tests.api_calls import file_report, post_reply, post_update
from tests.factories import ReportFactory, UserFactory


@pytest.fixture
def register_both_platforms(register_device, monitor, supplier):
    for user in (monitor, supplier):
        for platform in ("ios", "android"):
            register_device(user, f"{user.role}-{platform}", platform)


@pytest.mark.usefixtures("register_both_platforms")
def test_both_platforms_carry_the_payload_in_body(supplier_client, monitor, deliver_outbox, relay):
    report = file_report(supplier_client)

    deliver_outbox()

    ios, android = relay.sort_messages_by_platform()
    assert json.loads(android["data"]["body"]) == ios["data"]["body"]
    assert ios["data"]["body"] == {
        "id": ANY,
        "event": "report_created",
        "title": f"New emergency {report['reference']}",
        "body": "Fire at Acme Castings",
        "reportId": report["id"],
        "recipientId": str(monitor.id),
    }


@pytest.mark.usefixtures("register_both_platforms")
def test_new_report_is_urgent(supplier_client, deliver_outbox, relay):
    file_report(supplier_client)

    deliver_outbox()

    ios, android = relay.sort_messages_by_platform()
    assert (ios["interruption_level"], android["data"]["channelId"]) == ("time-sensitive", "emergencies")


def test_injury_is_urgent(supplier_client, report, monitor, register_device, deliver_outbox, relay):
    register_device(monitor)
    post_reply(supplier_client, report, hasInjuries=True)

    deliver_outbox()

    assert [message["interruption_level"] for message in relay.messages] == ["time-sensitive"]


@pytest.mark.usefixtures("register_both_platforms")
def test_update_is_not_urgent(monitor_client, supplier, deliver_outbox, relay):
    post_update(monitor_client, ReportFactory(supplier=supplier), note="Called the site")

    deliver_outbox()

    ios, android = relay.sort_messages_by_platform()
    assert (ios["interruption_level"], android["data"]["channelId"]) == ("active", "updates")


@pytest.mark.usefixtures("register_both_platforms")
def test_push_has_no_description_or_note(supplier_client, monitor_client, supplier, deliver_outbox, relay):
    file_report(supplier_client, description="Confidential description")
    post_update(monitor_client, ReportFactory(supplier=supplier), note="Confidential note")

    deliver_outbox()

    assert len(relay.messages) == 4
    assert "Confidential" not in json.dumps(relay.messages)


def test_company_name_stays_text_in_an_email(sign_in, monitor, deliver_outbox, mail_server):
    company_name = "<b>火災</b>\r\nBcc: other@example.com"
    file_report(sign_in(UserFactory(company_name=company_name)))

    deliver_outbox()

    [message] = mail_server.messages
    assert (message.get_content_type(), message["Bcc"]) == ("text/plain", None)
    assert company_name in message.get_content()
