"""Runs the scenario once. Each test then checks one guarantee."""

from collections import Counter

import pytest
from sqlalchemy import NullPool, create_engine

from durability.client import RetryingClient
from durability.cluster import DATABASE_URL, run_cluster
from durability.relay import FaultyRelay
from durability.workload import file_reports_during_faults
from flareline.notifications.models import Notification
from flareline.users.models import Role
from tests.concurrency import wait_until
from tests.database import count_rows, factory_session
from tests.factories import UserFactory
from tests.notifications.mock_servers import MockMailServer, run_mock_servers

SUPPLIER_COUNT = 20
DEVICE_COUNT = 19
DELIVERY_TIMEOUT_SECONDS = 180


@pytest.fixture(scope="session")
def relay():
    return FaultyRelay()


@pytest.fixture(scope="session")
def mail_server():
    return MockMailServer()


@pytest.fixture(scope="session")
def cluster(relay, mail_server, tmp_path_factory):
    log_path = tmp_path_factory.getbasetemp() / "cluster.log"
    print(f"\nlog_path={log_path}")
    variables = {"UPLOAD_DIRECTORY": str(tmp_path_factory.mktemp("uploads")), "ESCALATION_DELAY_SECONDS": "3600"}
    with (
        log_path.open("a") as log_file,
        run_mock_servers(relay, mail_server) as delivery_variables,
        run_cluster(variables=variables | delivery_variables, log_file=log_file) as cluster,
    ):
        factory_session.configure(bind=create_engine(DATABASE_URL, poolclass=NullPool))
        yield cluster
        factory_session.remove()


@pytest.fixture(scope="session")
def supplier_clients(cluster):
    return [RetryingClient(supplier) for supplier in UserFactory.create_batch(SUPPLIER_COUNT)]


@pytest.fixture(scope="session")
def device_tokens(cluster):
    tokens = [f"phone-{index}" for index in range(DEVICE_COUNT)]
    for token in tokens:
        client = RetryingClient(UserFactory(role=Role.MONITOR))
        client.send_request("PUT", "/me/device", json={"token": token, "platform": "ios"})
    return tokens


@pytest.fixture(scope="session")
def admin_without_device(cluster):
    return UserFactory(role=Role.ADMIN)


@pytest.fixture(scope="session")
def admin_client(admin_without_device):
    return RetryingClient(admin_without_device)


@pytest.fixture(scope="session", autouse=True)
def confirmed_reports(cluster, relay, supplier_clients, device_tokens, admin_without_device):
    reports = file_reports_during_faults(clients=supplier_clients, cluster=cluster, relay=relay)
    wait_until(lambda: count_rows(Notification) == 0, DELIVERY_TIMEOUT_SECONDS)
    print(f"push_count={len(relay.pushes)} unique_push_count={len(set(relay.pushes))}")
    return reports


@pytest.fixture(scope="session", autouse=True)
def outcome_counts(confirmed_reports, supplier_clients):
    counts = sum((client.outcome_counts for client in supplier_clients), Counter())
    print(f"outcome_counts={dict(counts)}")
    return counts
