from django.db import connection


def release_connection() -> None:
    """Return this thread's connection to the pool, unless a transaction is using it.

    Call it before waiting on another service, so that its outage cannot exhaust the pool.
    """
    if not connection.in_atomic_block:
        connection.close()
