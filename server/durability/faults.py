"""Each fault returns once the failed part runs again. A sleep sets the duration of a fault, and waits for no result."""

import time
from contextlib import contextmanager
from signal import SIGINT, SIGKILL, SIGQUIT

from redis import Redis

from durability.cluster import REDIS_PORT
from flareline.notifications.channels.relay import RELAY_TIMEOUT_SECONDS
from tests.concurrency import TIMEOUT_SECONDS

OUTAGE_SECONDS = 3


def restart_service(service, signal_number):
    service.stop_process(signal_number)
    time.sleep(OUTAGE_SECONDS)
    service.start_process()


@contextmanager
def stall_pushes(relay):
    """Enter once a worker waits for the relay. Every request that arrives before the exit fails."""
    relay.has_failed_request.clear()
    relay.may_respond.clear()
    relay.is_failing = True
    assert relay.has_failed_request.wait(TIMEOUT_SECONDS), f"No push reached the relay in {TIMEOUT_SECONDS} s"
    yield
    relay.is_failing = False
    relay.may_respond.set()


def kill_server(cluster, relay):
    restart_service(cluster.servers[0], SIGKILL)


def kill_workers_during_delivery(cluster, relay):
    with stall_pushes(relay):
        # Either worker can hold the stalled batch.
        for worker in cluster.workers:
            restart_service(worker, SIGKILL)


def flush_redis(cluster, relay):
    with Redis("127.0.0.1", REDIS_PORT) as redis:
        redis.flushall()


def restart_redis(cluster, relay):
    restart_service(cluster.redis, SIGKILL)


def restart_postgresql(cluster, relay):
    restart_service(cluster.postgresql, SIGINT)


def crash_postgresql(cluster, relay):
    # SIGQUIT skips the shutdown checkpoint, so the next start recovers from the write-ahead log.
    restart_service(cluster.postgresql, SIGQUIT)


def fail_relay(cluster, relay):
    with stall_pushes(relay):
        relay.may_respond.set()
        time.sleep(OUTAGE_SECONDS)


def stall_relay(cluster, relay):
    with stall_pushes(relay):
        time.sleep(RELAY_TIMEOUT_SECONDS + 1)


FAULTS = [
    kill_server,
    fail_relay,
    stall_relay,
    kill_workers_during_delivery,
    restart_postgresql,
    crash_postgresql,
    flush_redis,
    restart_redis,
]
