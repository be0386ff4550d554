"""Gunicorn reads this file from the working directory. Pass --bind and --workers on the command line."""

# A slow upload holds a greenlet instead of a worker or a thread.
worker_class = "gevent"

# Each open socket counts, and a worker at this limit accepts no request. The open-file limit must be higher.
worker_connections = 4000

# Longer than the idle timeout of common reverse proxies (60 s), so that the proxy closes a connection first.
keepalive = 75

# A stopping server accepts nothing, and one open socket makes it wait this long. The app retries an interrupted upload.
graceful_timeout = 5

# The default socket path is the same for every Gunicorn instance of one operating-system user.
control_socket_disable = True

# --access-logfile enables this log. It omits the query string, which can contain search terms.
access_log_format = (
    '%(t)s request_id=%({x-request-id}o)s "%(m)s %(U)s" status=%(s)s bytes=%(B)s duration_ms=%(M)s'
    ' peer=%(h)s forwarded_for="%({x-forwarded-for}i)s"'
)


def post_worker_init(worker: object) -> None:
    # Imported here because the application must load after the worker has applied gevent's monkey patches.
    from psycopg2.extensions import set_wait_callback

    from flareline.api.request_ids import configure_logging
    from flareline.concurrency import wait_for_database

    configure_logging()
    set_wait_callback(wait_for_database)
