"""The Celery application: celery -A flareline.worker worker --beat"""

from threading import BoundedSemaphore
from uuid import UUID

from celery import Celery

from flareline import create_app
from flareline.email_codes import service as email_code_service
from flareline.files import service as file_service
from flareline.health import heartbeat
from flareline.notifications import delivery, escalation
from flareline.notifications.channels.sockets import emit_report_changed
from flareline.notifications.models import Channel
from flareline.notifications.service import DISPATCH_TASK_NAME

HEARTBEAT_INTERVAL_SECONDS = 5
OUTBOX_POLL_INTERVAL_SECONDS = 2
ESCALATION_POLL_INTERVAL_SECONDS = 2
CLEANUP_INTERVAL_SECONDS = 60 * 60
MAX_TASKS_PER_CHANNEL = 5
# More threads than the channels can occupy, so that an unresponsive channel cannot starve other tasks.
THREAD_COUNT = MAX_TASKS_PER_CHANNEL * len(Channel) + 3

flask_app = create_app(max_database_connections=THREAD_COUNT)
app: Celery = flask_app.extensions["celery"]
app.conf.update(
    worker_pool="threads",
    worker_concurrency=THREAD_COUNT,
    # The thread pool refills an exhausted prefetch window only once a second, which would delay a burst.
    worker_prefetch_multiplier=100,
    worker_enable_remote_control=False,
    broker_connection_max_retries=None,
    # The default scheduler writes a state file to the working directory.
    beat_scheduler="celery.beat:Scheduler",
)
channel_semaphores = {channel: BoundedSemaphore(MAX_TASKS_PER_CHANNEL) for channel in Channel}


@app.task(name=DISPATCH_TASK_NAME)
def dispatch_notifications(changed_report_id: UUID | None = None) -> None:
    with flask_app.app_context():
        for channel in delivery.list_due_channels():
            deliver_notifications.delay(channel)
        if changed_report_id:
            emit_report_changed(report_id=changed_report_id)


@app.task
def deliver_notifications(channel_name: str) -> None:
    channel = Channel(channel_name)
    # Each task that holds the semaphore publishes a successor, so this one need not wait.
    if not channel_semaphores[channel].acquire(blocking=False):
        return
    try:
        with flask_app.app_context():
            batch = delivery.lock_due_batch(channel=channel)
            if not batch:
                return
            if len(batch) == delivery.POLICIES[channel].batch_size:
                # Another task takes the remaining rows, in case this batch is slow.
                deliver_notifications.delay(channel)
            delivery.deliver_batch(channel=channel, batch=batch)
    finally:
        channel_semaphores[channel].release()
    deliver_notifications.delay(channel)


@app.task
def escalate_overdue_reports() -> None:
    with flask_app.app_context():
        escalation.escalate_overdue_reports()


@app.task
def delete_expired_uploads() -> None:
    with flask_app.app_context():
        file_service.delete_expired_uploads()


@app.task
def delete_expired_codes() -> None:
    with flask_app.app_context():
        email_code_service.delete_expired_codes()


@app.task
def record_heartbeat() -> None:
    with flask_app.app_context():
        heartbeat.record_heartbeat()


app.add_periodic_task(HEARTBEAT_INTERVAL_SECONDS, record_heartbeat.s())
app.add_periodic_task(OUTBOX_POLL_INTERVAL_SECONDS, dispatch_notifications.s())
app.add_periodic_task(ESCALATION_POLL_INTERVAL_SECONDS, escalate_overdue_reports.s())
app.add_periodic_task(CLEANUP_INTERVAL_SECONDS, delete_expired_uploads.s())
app.add_periodic_task(CLEANUP_INTERVAL_SECONDS, delete_expired_codes.s())
