import time
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def start_thread(function, *args):
    """Call `function` on its own thread and database connection, and return the Future."""

    def call_and_disconnect():
        try:
            return function(*args)
        finally:
            connection.close()

    executor = ThreadPoolExecutor(max_workers=1)
    future = executor.submit(call_and_disconnect)
    executor.shutdown(wait=False)
    return future


def run_in_parallel(function, arguments):
    futures = [start_thread(function, argument) for argument in arguments]
    return [future.result() for future in futures]


def wait_until(condition, *, timeout_seconds=90):
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} seconds.")
        time.sleep(0.02)
    return result


def has_blocked_query():
    """Return whether another connection is waiting for a lock that this one holds."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone() is not None
