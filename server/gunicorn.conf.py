"""Gunicorn reads this file from the working directory. Pass --bind and --workers on the command line."""

# A slow upload holds a greenlet instead of a worker or a thread.
worker_class = "gevent"

# Longer than the idle timeout of common reverse proxies (60 s), so that the proxy closes a connection first.
keepalive = 75

# The default socket path is the same for every Gunicorn instance of one operating-system user.
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    # Imported here because the application must load after the worker has applied gevent's monkey patches.
    from psycopg2.extensions import set_wait_callback

    from flareline.concurrency import wait_for_database

    set_wait_callback(wait_for_database)
