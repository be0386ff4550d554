"""Real processes that a test starts and stops."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from tests.helpers import wait_until

SERVER_DIRECTORY = Path(__file__).parent.parent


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


@contextmanager
def run_redis(port):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(command, {}, stdout=subprocess.DEVNULL):
        wait_until(lambda: is_listening(port))
        yield


@contextmanager
def run_gunicorn(environment):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = ["--workers=1", "--graceful-timeout=1", f"--bind=fd://{listener.fileno()}"]
        command = [sys.executable, "-m", "gunicorn", *options, "flareline:create_app()"]
        with run_process(command, environment, pass_fds=[listener.fileno()]):
            yield listener.getsockname()


def run_worker(environment, *options):
    command = [sys.executable, "-m", "celery", "--quiet", "--app=flareline.worker", "worker", *options]
    return run_process(command, environment)
