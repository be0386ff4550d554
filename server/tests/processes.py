"""Real processes that a test starts and stops."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from tests.concurrency import wait_until

SERVER_DIRECTORY = Path(__file__).parent.parent
GUNICORN_COMMAND = [sys.executable, "-m", "gunicorn", "flareline:create_app()", "--workers=1", "--graceful-timeout=1"]
WORKER_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app=flareline.worker", "worker"]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(command, environment, **options):
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=os.environ | environment, **options) as process:
        try:
            yield process
        finally:
            process.terminate()


def build_redis_command(port):
    return ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]


@contextmanager
def run_redis(port):
    with run_process(build_redis_command(port), {}, stdout=subprocess.DEVNULL):
        wait_until(lambda: is_listening(port))
        yield


@contextmanager
def run_gunicorn(environment):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [*GUNICORN_COMMAND, f"--bind=fd://{listener.fileno()}"]
        with run_process(command, environment, pass_fds=[listener.fileno()]):
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"


def run_worker(environment, *options):
    return run_process([*WORKER_COMMAND, *options], environment)
