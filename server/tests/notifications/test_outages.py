"""Real workers, on a Redis instance that each test starts for itself."""

import socket
from threading import Event

import pytest
import requests

from flareline import create_app
from flareline.notifications.models import Notification
from tests.api_calls import file_report
from tests.applications import create_app_from_environment, create_client
from tests.concurrency import TIMEOUT_SECONDS, wait_until
from tests.database import count_rows
from tests.factories import PASSWORD
from tests.processes import find_free_port, run_gunicorn, run_redis, run_worker

# More than a worker has threads.
BLOCKED_PUSH_COUNT = 25
NO_RELAY_TIMEOUT_OPTION = "--include=tests.notifications.no_relay_timeout"


def file_report_and_wait_for_email(client, mail_server):
    previous_count = len(mail_server.messages)
    file_report(client)
    wait_until(lambda: len(mail_server.messages) > previous_count)


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def outage_environment(delivery_environment, redis_port):
    return delivery_environment | {"REDIS_URL": f"redis://127.0.0.1:{redis_port}"}


@pytest.fixture
def supplier_client(outage_environment, issue_tokens, supplier, settings):
    yield create_client(create_app_from_environment(outage_environment), issue_tokens(supplier).access_token)
    # The limiter uses the Redis of the newest application in the process.
    create_app(settings)


@pytest.fixture(autouse=True)
def register_monitor_device(register_device, monitor):
    register_device(monitor)


def test_report_filed_without_redis_or_a_worker_is_notified_later(
    supplier_client, redis_port, outage_environment, relay, caplog
):
    file_report(supplier_client)
    wait_until(lambda: f"{redis_port}. Connection refused" in caplog.text)

    with run_redis(redis_port), run_worker(outage_environment, "--beat"):
        wait_until(lambda: count_rows(Notification) == 0)

    assert relay.get_tokens() == ["phone"]


def test_sign_in_succeeds_with_an_unresponsive_redis(outage_environment, supplier, redis_port):
    body = {"email": supplier.email, "password": PASSWORD}
    with socket.create_server(("127.0.0.1", redis_port)), run_gunicorn(outage_environment) as server_url:
        response = requests.post(f"{server_url}/auth/login", json=body, timeout=TIMEOUT_SECONDS)

    assert response.status_code == 200


def test_filing_does_not_wait_for_the_task_queue(supplier_client, monkeypatch):
    events = []
    may_publish = Event()

    def send_task(task_name, args):
        may_publish.wait(TIMEOUT_SECONDS)
        events.append("published")

    monkeypatch.setattr(supplier_client.application.extensions["celery"], "send_task", send_task)

    file_report(supplier_client)
    events.append("responded")
    may_publish.set()

    wait_until(lambda: "published" in events)
    assert events == ["responded", "published"]


def test_push_of_a_killed_worker_is_sent_again(supplier_client, redis_port, outage_environment, relay):
    relay.may_respond.clear()
    with run_redis(redis_port):
        with run_worker(outage_environment) as worker:
            file_report(supplier_client)
            wait_until(lambda: relay.messages)
            worker.kill()
        relay.may_respond.set()

        with run_worker(outage_environment, "--beat"):
            wait_until(lambda: count_rows(Notification) == 0)

    assert relay.get_tokens() == ["phone", "phone"]


def test_unresponsive_relay_does_not_block_email(
    supplier_client, admin, redis_port, outage_environment, relay, mail_server
):
    relay.may_respond.clear()
    with run_redis(redis_port), run_worker(outage_environment, NO_RELAY_TIMEOUT_OPTION):
        try:
            for _ in range(BLOCKED_PUSH_COUNT):
                file_report_and_wait_for_email(supplier_client, mail_server)
        finally:
            # The worker stops only after its requests have ended.
            relay.may_respond.set()

    assert mail_server.get_recipients() == [admin.email] * BLOCKED_PUSH_COUNT
