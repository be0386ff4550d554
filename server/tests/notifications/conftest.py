import pytest
from sqlalchemy import func, update

from flareline.database import db
from flareline.notifications.delivery import deliver_batch, lock_due_batch
from flareline.notifications.models import Channel, Notification
from tests.applications import create_app_from_environment
from tests.notifications.mock_servers import MockMailServer, MockRelay, run_mock_servers


@pytest.fixture(scope="package")
def relay():
    return MockRelay()


@pytest.fixture(scope="package")
def mail_server():
    return MockMailServer()


@pytest.fixture(autouse=True)
def reset_mock_servers(relay, mail_server):
    yield
    relay.reset_state()
    mail_server.reset_state()


@pytest.fixture(scope="package")
def delivery_environment(environment, relay, mail_server):
    with run_mock_servers(relay, mail_server) as variables:
        yield environment | variables


@pytest.fixture(scope="package")
def app(app, delivery_environment):
    """An application on the migrated database that sends to the mock servers."""
    return create_app_from_environment(delivery_environment)


@pytest.fixture
def without_relay(app, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "push_relay_url", None)


@pytest.fixture
def deliver_outbox(app):
    """Make one attempt for each row in this process."""

    def deliver_outbox(*, skips_backoff=True):
        with app.app_context():
            if skips_backoff:
                db.session.execute(update(Notification).values(next_attempt_at=func.now()))
            for channel in Channel:
                while batch := lock_due_batch(channel=channel):
                    deliver_batch(channel=channel, batch=batch)

    return deliver_outbox


@pytest.fixture
def register_device(sign_in):
    """Sign in on a new device, and return its client."""

    def register_device(user, token="phone", platform="ios"):
        client = sign_in(user)
        assert client.put("/me/device", json={"token": token, "platform": platform}).status_code == 204
        return client

    return register_device
