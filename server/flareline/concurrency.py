"""Keeps database waits and CPU-bound work from blocking a worker's gevent event loop."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from gevent import get_hub
from gevent.socket import wait_read, wait_write
from psycopg2 import extensions

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def run_in_thread(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Call function on a native thread, outside the application context, and wait for its result."""

    # gevent prints every exception that leaves a pool thread, including those that the caller handles.
    def capture_outcome() -> ResultT | Exception:
        try:
            return function(*args, **kwargs)
        except Exception as error:
            return error

    outcome = get_hub().threadpool.apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


def wait_for_database(connection: extensions.connection) -> None:
    """The psycopg2 wait callback: yield to other greenlets until connection is ready."""
    while (state := connection.poll()) != extensions.POLL_OK:
        if state == extensions.POLL_READ:
            wait_read(connection.fileno())
        else:
            wait_write(connection.fileno())
