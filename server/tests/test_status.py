from datetime import timedelta
from uuid import uuid4

import pytest

from flareline.health.heartbeat import record_heartbeat
from flareline.notifications.models import Notification
from tests.api_calls import file_report
from tests.concurrency import wait_until
from tests.database import subtract_time
from tests.processes import find_free_port, run_worker


@pytest.fixture(autouse=True)
def redis_namespace(settings, monkeypatch):
    """Hide the heartbeats of other tests' workers."""
    monkeypatch.setattr(settings, "redis_namespace", uuid4().hex)
    return settings.redis_namespace


@pytest.fixture
def recorded_heartbeat(app, redis_namespace):
    with app.app_context():
        record_heartbeat()


def test_status_is_degraded_without_a_worker(anonymous_client):
    expected = {"status": "degraded", "problems": ["worker_stopped"], "overdueNotificationCount": 0}

    assert anonymous_client.get("/status").json == expected


def test_status_is_ok_with_a_running_worker(anonymous_client, environment, redis_namespace):
    with run_worker(environment | {"REDIS_NAMESPACE": redis_namespace}, "--beat"):
        wait_until(lambda: not anonymous_client.get("/status").json["problems"])

        assert anonymous_client.get("/status").json["status"] == "ok"


def test_expired_heartbeat_shows_a_stopped_worker(app, anonymous_client, monkeypatch):
    monkeypatch.setattr("flareline.health.heartbeat.HEARTBEAT_LIFETIME", timedelta(seconds=1))
    with app.app_context():
        record_heartbeat()

    wait_until(lambda: anonymous_client.get("/status").json["problems"])

    assert anonymous_client.get("/status").json["problems"] == ["worker_stopped"]


def test_unreachable_redis_is_shown(anonymous_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "redis_url", f"redis://127.0.0.1:{find_free_port()}")

    assert anonymous_client.get("/status").json["problems"] == ["redis_unavailable"]


@pytest.mark.usefixtures("recorded_heartbeat", "monitor")
@pytest.mark.parametrize(("age_seconds", "expected_problems"), [(45, []), (61, ["notifications_overdue"])])
def test_notification_is_overdue_after_a_minute(supplier_client, anonymous_client, age_seconds, expected_problems):
    file_report(supplier_client)

    subtract_time(Notification.created_at, timedelta(seconds=age_seconds))

    assert anonymous_client.get("/status").json["problems"] == expected_problems


def test_undelivered_account_email_is_not_counted(anonymous_client, supplier):
    anonymous_client.post("/auth/password-reset", json={"email": supplier.email})

    subtract_time(Notification.created_at, timedelta(seconds=61))

    assert anonymous_client.get("/status").json["overdueNotificationCount"] == 0
