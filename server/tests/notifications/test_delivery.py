"""Each test starts with one report in the outbox, for a monitor whose device token is "phone"."""

from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest

from flareline.devices.models import Device
from flareline.notifications.channels.relay import PLATFORM_CODES
from flareline.notifications.delivery import EMAIL_FALLBACK_FAILURE_COUNT, POLICIES, lock_due_batch
from flareline.notifications.models import Channel, Notification
from tests.api_calls import file_report
from tests.database import count_rows


@pytest.fixture(autouse=True)
def queue_report(register_device, monitor, supplier_client):
    register_device(monitor)
    file_report(supplier_client)


def test_successful_push_is_sent_once_without_an_email(deliver_outbox, relay, mail_server):
    deliver_outbox()
    deliver_outbox()

    assert (relay.get_tokens(), mail_server.messages) == (["phone"], [])


@pytest.mark.parametrize(
    ("error", "expected_device_count"),
    [
        ("BadDeviceToken", 0),
        ("Unregistered", 0),
        ("Requested entity was not found.", 0),
        ("The registration token is not a valid FCM registration token", 0),
        ("ExpiredProviderToken", 1),
        ("DeviceTokenNotForTopic", 1),
        ("max capacity reached", 1),
    ],
)
def test_only_an_invalid_token_is_deleted(deliver_outbox, relay, error, expected_device_count):
    relay.errors_by_token["phone"] = error

    deliver_outbox()

    assert count_rows(Device) == expected_device_count


def test_user_whose_only_token_is_invalid_gets_an_email(deliver_outbox, relay, mail_server, monitor):
    relay.errors_by_token["phone"] = "Unregistered"

    deliver_outbox()

    assert mail_server.get_recipients() == [monitor.email]


@pytest.mark.usefixtures("without_relay")
def test_user_gets_an_email_without_a_relay(deliver_outbox, mail_server, monitor):
    deliver_outbox()

    assert mail_server.get_recipients() == [monitor.email]


def test_push_that_keeps_failing_causes_one_email(deliver_outbox, relay, mail_server, monitor):
    relay.status = 500

    for _ in range(EMAIL_FALLBACK_FAILURE_COUNT + 2):
        deliver_outbox()

    assert mail_server.get_recipients() == [monitor.email]


def test_push_is_discarded_after_its_last_attempt(deliver_outbox, relay):
    relay.status = 500

    for _ in range(POLICIES[Channel.PUSH].max_attempts):
        deliver_outbox()

    assert count_rows(Notification) == 0


def test_retry_waits_for_its_backoff(deliver_outbox, relay):
    # The delay after this many failures is 32 seconds, which cannot elapse during the test.
    failure_count = 5
    relay.status = 500
    for _ in range(failure_count):
        deliver_outbox()

    deliver_outbox(skips_backoff=False)

    assert len(relay.messages) == failure_count


def test_retry_repeats_the_same_message(deliver_outbox, relay):
    relay.status = 500

    deliver_outbox()
    deliver_outbox()

    assert relay.messages[0] == relay.messages[1]


def test_failure_with_a_masked_token_is_retried(deliver_outbox, relay):
    relay.errors_by_token["phone"] = "Unregistered"
    relay.masks_tokens = True

    deliver_outbox()
    deliver_outbox()

    assert relay.get_tokens() == ["phone", "phone"]


def test_push_for_a_disabled_platform_is_retried(register_device, monitor, deliver_outbox, relay):
    register_device(monitor, "tablet", "android")
    relay.enabled_platforms.remove(PLATFORM_CODES["ios"])
    deliver_outbox()

    relay.enabled_platforms.add(PLATFORM_CODES["ios"])
    deliver_outbox()

    assert relay.get_tokens() == ["tablet", "phone"]


def test_retry_addresses_only_the_failed_device(register_device, monitor, deliver_outbox, relay):
    register_device(monitor, "tablet")
    relay.errors_by_token["phone"] = "ServiceUnavailable"

    deliver_outbox()
    deliver_outbox()

    assert sorted(relay.get_tokens()) == ["phone", "phone", "tablet"]


@pytest.mark.usefixtures("without_relay")
def test_refused_email_is_retried(deliver_outbox, mail_server, monitor):
    mail_server.refused_addresses.add(monitor.email)
    deliver_outbox()

    mail_server.refused_addresses.clear()
    deliver_outbox()

    assert mail_server.get_recipients() == [monitor.email]


@pytest.mark.usefixtures("without_relay")
def test_accepted_email_is_not_repeated_after_a_failed_quit(deliver_outbox, mail_server, monitor, monkeypatch):
    monkeypatch.setattr("smtplib.SMTP.quit", Mock(side_effect=SMTPServerDisconnected))

    deliver_outbox()
    deliver_outbox()

    assert mail_server.get_recipients() == [monitor.email]


@pytest.mark.usefixtures("without_relay")
def test_refused_email_does_not_block_another(deliver_outbox, mail_server, monitor, admin, supplier_client):
    mail_server.refused_addresses.add(monitor.email)
    file_report(supplier_client)

    deliver_outbox()

    assert mail_server.get_recipients() == [admin.email]


@pytest.mark.parametrize("changes", [{"status": "disabled"}, {"role": "supplier"}])
def test_user_who_lost_access_receives_nothing(admin_client, monitor, deliver_outbox, relay, mail_server, changes):
    admin_client.patch(f"/users/{monitor.id}", json=changes)

    deliver_outbox()

    assert (relay.messages, mail_server.messages) == ([], [])


def test_locked_row_is_not_given_to_another_worker(app):
    with app.app_context():
        first_batch = lock_due_batch(channel=Channel.PUSH)
        with app.app_context():
            second_batch = lock_due_batch(channel=Channel.PUSH)

    assert (len(first_batch), len(second_batch)) == (1, 0)
