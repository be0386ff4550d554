"""Celery on Redis. A task only triggers work that PostgreSQL records, so losing one loses no notification."""

import logging
from threading import Thread

from celery import Celery
from flask import Flask, current_app
from kombu.exceptions import OperationalError
from redis import RedisError

from flareline.settings import Settings

REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 3, "socket_connect_timeout": 3}

logger = logging.getLogger(__name__)


def register_task_queue(app: Flask, settings: Settings) -> None:
    celery = Celery(app.name, broker=str(settings.redis_url))
    celery.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_namespace}:", **REDIS_TIMEOUT_OPTIONS},
        task_ignore_result=True,
        task_publish_retry=False,
    )
    app.extensions["celery"] = celery


def publish_task(task_name: str, *args: object) -> None:
    """Publish in the background, so that the caller never waits for Redis."""
    celery: Celery = current_app.extensions["celery"]

    def send_task() -> None:
        try:
            celery.send_task(task_name, args=args)
        except (OperationalError, RedisError) as error:
            logger.warning("Publishing task_name=%s failed: %s", task_name, error)

    Thread(target=send_task, daemon=True).start()
