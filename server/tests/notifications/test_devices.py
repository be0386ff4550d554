import pytest

from flareline.auth.models import UserSession
from flareline.auth.tokens import SESSION_LIFETIME
from tests.api_calls import file_report
from tests.applications import create_client
from tests.database import subtract_time
from tests.responses import get_error, get_invalid_fields


def test_next_user_of_a_phone_gets_no_push_of_the_previous_user(
    register_device, monitor, supplier, deliver_outbox, relay, supplier_client
):
    register_device(monitor)
    file_report(supplier_client)
    register_device(supplier)

    deliver_outbox()

    assert relay.messages == []


def test_sign_out_with_only_the_refresh_token_unregisters_the_device(
    app, issue_tokens, monitor, supplier_client, deliver_outbox, relay
):
    tokens = issue_tokens(monitor)
    create_client(app, tokens.access_token).put("/me/device", json={"token": "phone", "platform": "ios"})
    file_report(supplier_client)

    create_client(app, tokens.refresh_token).post("/auth/logout")
    deliver_outbox()

    assert relay.messages == []


def test_user_whose_session_expired_gets_an_email_instead_of_a_push(
    register_device, sign_in, monitor, supplier, deliver_outbox, relay, mail_server
):
    register_device(monitor)
    subtract_time(UserSession.last_used_at, SESSION_LIFETIME)
    file_report(sign_in(supplier))

    deliver_outbox()

    assert (relay.messages, mail_server.get_recipients()) == ([], [monitor.email])


def test_unregistering_affects_only_that_device(register_device, monitor, supplier_client, deliver_outbox, relay):
    register_device(monitor, "tablet")
    register_device(monitor, "phone").delete("/me/device")

    file_report(supplier_client)
    deliver_outbox()

    assert relay.get_tokens() == ["tablet"]


def test_new_token_replaces_the_token_of_the_session(register_device, monitor, supplier_client, deliver_outbox, relay):
    register_device(monitor, "old").put("/me/device", json={"token": "new", "platform": "ios"})

    file_report(supplier_client)
    deliver_outbox()

    assert relay.get_tokens() == ["new"]


@pytest.mark.parametrize("token", ["", "a\x00b", "火", "a" * 1025], ids=["empty", "NUL", "not ASCII", "too long"])
def test_malformed_token_is_refused(monitor_client, token):
    assert get_invalid_fields(monitor_client.put("/me/device", json={"token": token, "platform": "ios"})) == ["token"]


def test_test_notification_reaches_only_the_calling_device(register_device, supplier, deliver_outbox, relay):
    register_device(supplier, "tablet")

    register_device(supplier, "phone").post("/me/test-notification")
    deliver_outbox()

    assert relay.get_tokens() == ["phone"]


def test_test_notification_has_no_email_fallback(register_device, supplier, deliver_outbox, relay, mail_server):
    relay.errors_by_token["phone"] = "Unregistered"

    register_device(supplier).post("/me/test-notification")
    deliver_outbox()

    assert mail_server.messages == []


def test_test_notification_needs_a_device(supplier_client):
    assert get_error(supplier_client.post("/me/test-notification")) == (409, "push_unavailable")


@pytest.mark.usefixtures("without_relay")
def test_test_notification_needs_a_relay(register_device, supplier):
    assert get_error(register_device(supplier).post("/me/test-notification")) == (409, "push_unavailable")
