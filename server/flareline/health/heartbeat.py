"""A Redis key that a periodic task renews. It exists only while a scheduler, Redis and a worker all run."""

from datetime import timedelta

from redis import Redis

from flareline.settings import get_settings
from flareline.task_queue import REDIS_TIMEOUT_OPTIONS

HEARTBEAT_LIFETIME = timedelta(seconds=30)


def record_heartbeat() -> None:
    with _connect_to_redis() as redis:
        redis.set(_get_heartbeat_key(), "", ex=HEARTBEAT_LIFETIME)


def has_heartbeat() -> bool:
    with _connect_to_redis() as redis:
        return bool(redis.exists(_get_heartbeat_key()))


def _connect_to_redis() -> Redis:
    return Redis.from_url(str(get_settings().redis_url), **REDIS_TIMEOUT_OPTIONS)


def _get_heartbeat_key() -> str:
    return f"{get_settings().redis_namespace}:worker_heartbeat"
