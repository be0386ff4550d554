"""Real workers, on a Redis instance that each test starts for itself."""

import socket
import time
from functools import partial

import pytest
import requests

from flareline import create_app
from flareline.notifications.channels.relay import RELAY_TIMEOUT_SECONDS
from flareline.notifications.models import Notification
from flareline.task_queue import REDIS_TIMEOUT_OPTIONS
from tests.api_calls import build_report, file_report
from tests.applications import create_app_from_environment, create_client
from tests.concurrency import TIMEOUT_SECONDS, wait_until
from tests.database import count_rows
from tests.factories import PASSWORD
from tests.processes import find_free_port, run_gunicorn, run_redis, run_worker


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


def test_unresponsive_redis_delays_neither_sign_in_nor_filing(outage_environment, issue_tokens, supplier, redis_port):
    headers = {"Authorization": f"Bearer {issue_tokens(supplier).access_token}"}
    # A request that waited for the task queue would exceed this timeout.
    send_post = partial(requests.post, timeout=REDIS_TIMEOUT_OPTIONS["socket_timeout"])
    with socket.create_server(("127.0.0.1", redis_port)), run_gunicorn(outage_environment) as server_url:
        requests.get(f"{server_url}/health", timeout=TIMEOUT_SECONDS)
        login_response = send_post(f"{server_url}/auth/login", json={"email": supplier.email, "password": PASSWORD})
        report_response = send_post(f"{server_url}/reports", json=build_report(), headers=headers)

    assert (login_response.status_code, report_response.status_code) == (200, 201)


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


def test_unresponsive_relay_does_not_delay_email(
    supplier_client, admin, redis_port, outage_environment, relay, mail_server
):
    report_count = 25
    relay.may_respond.clear()
    with run_redis(redis_port), run_worker(outage_environment):
        file_report(supplier_client)
        wait_until(lambda: relay.messages)
        started_at = time.monotonic()
        for _ in range(report_count - 1):
            file_report(supplier_client)
        wait_until(lambda: len(mail_server.messages) == report_count)
        elapsed_seconds = time.monotonic() - started_at
        relay.may_respond.set()

    assert elapsed_seconds < RELAY_TIMEOUT_SECONDS
