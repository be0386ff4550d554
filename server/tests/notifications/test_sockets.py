"""The socket, the request and the delivery are each handled by a different process."""

from collections import defaultdict
from contextlib import ExitStack

import pytest
import socketio

from tests.api_calls import file_report, post_update
from tests.applications import create_client
from tests.concurrency import TIMEOUT_SECONDS, wait_until
from tests.factories import ReportFactory, UserFactory
from tests.processes import run_gunicorn, run_worker


@pytest.fixture(scope="module")
def server_url(app, delivery_environment):
    with run_gunicorn(delivery_environment) as server_url, run_worker(delivery_environment):
        yield server_url


@pytest.fixture
def open_socket(server_url):
    """Connect, and return the received data by event name."""
    with ExitStack() as clients:

        def open_socket(token, **websocket_options):
            events = defaultdict(list)
            client = socketio.Client(
                reconnection=False, request_timeout=TIMEOUT_SECONDS, websocket_extra_options=websocket_options
            )
            client.on("connect", lambda: events["connect"].append(True))
            for name in ("connect_error", "disconnect", "notification", "report_changed"):
                client.on(name, events[name].append)
            clients.callback(client.disconnect)
            client.connect(server_url, auth={"token": token}, transports=["websocket"], wait=False)
            wait_until(lambda: events["connect"] or events["connect_error"])
            return events

        yield open_socket


def get_report_ids(events):
    """Staff can also receive the late report_changed event of an earlier test."""
    return {data["reportId"] for data in events["notification"] + events["report_changed"]}


@pytest.mark.parametrize("token", [None, 7, "invalid", "\ud800"], ids=["null", "number", "text", "surrogate"])
def test_invalid_token_is_refused(open_socket, token):
    assert open_socket(token)["connect_error"] == [{"message": "unauthorized"}]


def test_refresh_token_is_refused(open_socket, issue_tokens, monitor):
    assert open_socket(issue_tokens(monitor).refresh_token)["connect_error"] == [{"message": "unauthorized"}]


def test_disabled_user_is_refused(open_socket, issue_tokens):
    token = issue_tokens(UserFactory(status="disabled")).access_token

    assert open_socket(token)["connect_error"] == [{"message": "access_denied"}]


def test_origin_of_a_tls_proxy_is_accepted(open_socket, issue_tokens, monitor):
    assert open_socket(issue_tokens(monitor).access_token, origin="https://flareline.example.com")["connect"] == [True]


def test_socket_and_push_carry_the_same_payload(
    open_socket, issue_tokens, register_device, monitor, supplier_client, relay
):
    register_device(monitor)
    events = open_socket(issue_tokens(monitor).access_token)

    file_report(supplier_client)

    wait_until(lambda: events["notification"] and relay.messages)
    assert events["notification"] == [relay.messages[0]["data"]["body"]]


def test_other_staff_receive_a_silent_change(open_socket, issue_tokens, admin, monitor_client):
    report = ReportFactory()
    events = open_socket(issue_tokens(admin).access_token)

    post_update(monitor_client, report, note="Called the site")

    wait_until(lambda: {"reportId": str(report.id)} in events["report_changed"])
    assert events["notification"] == []


def test_supplier_receives_only_events_of_own_reports(open_socket, issue_tokens, supplier, monitor_client):
    own_report = ReportFactory(supplier=supplier)
    events = open_socket(issue_tokens(supplier).access_token)

    post_update(monitor_client, ReportFactory(), note="Called the site")
    post_update(monitor_client, own_report, note="Called the site")

    wait_until(lambda: events["notification"] and events["report_changed"])
    assert get_report_ids(events) == {str(own_report.id)}


@pytest.mark.parametrize("changes", [{"status": "disabled"}, {"role": "supplier"}])
def test_socket_that_lost_access_is_closed_without_further_events(
    open_socket, issue_tokens, monitor, admin_client, supplier_client, changes
):
    events = open_socket(issue_tokens(monitor).access_token)

    admin_client.patch(f"/users/{monitor.id}", json=changes)
    report = file_report(supplier_client)

    wait_until(lambda: events["disconnect"])
    assert report["id"] not in get_report_ids(events)


def test_sign_out_closes_only_the_socket_of_that_session(app, open_socket, issue_tokens, monitor):
    tokens = issue_tokens(monitor)
    other_events = open_socket(issue_tokens(monitor).access_token)
    events = open_socket(tokens.access_token)

    create_client(app, tokens.refresh_token).post("/auth/logout")

    wait_until(lambda: events["disconnect"])
    assert other_events["disconnect"] == []
