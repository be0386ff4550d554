import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from tests.database import factory_session

TIMEOUT_SECONDS = 30
COUNT_BLOCKED_QUERIES = text("""
    SELECT count(*) FROM pg_locks WHERE NOT granted AND pid IN (
        SELECT pid FROM pg_locks JOIN pg_database ON oid = database WHERE datname = current_database()
    )
""")


def run_concurrently(functions, *, last_table):
    """Make the transactions overlap: last_table, which each writes last, stays locked until all are blocked."""
    factory_session.execute(text(f"LOCK TABLE {last_table} IN EXCLUSIVE MODE"))
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
        try:
            wait_for_blocked_queries(len(functions))
        finally:
            factory_session.commit()
    return [future.result() for future in futures]


def wait_for_blocked_queries(query_count):
    wait_until(lambda: factory_session.scalar(COUNT_BLOCKED_QUERIES) >= query_count)


def wait_until(predicate, timeout_seconds=TIMEOUT_SECONDS):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is still false after {timeout_seconds} s"
        time.sleep(0.01)
