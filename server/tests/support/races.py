"""Makes requests overlap on every run, by blocking their writes in the database."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import text

from dev.production_server import wait_until
from hashmark.core.database import execute_sql, open_transaction

COUNT_BLOCKED_CONNECTIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@contextmanager
def lock_table(server, table, mode="SHARE"):
    """Hold the lock until the block ends. The default mode blocks writes, but not reads."""
    portal = server.client.portal
    with portal.wrap_async_context_manager(open_transaction(server.runtime.engine)) as session:
        portal.call(execute_sql, session, text(f"LOCK TABLE {table} IN {mode} MODE"))
        yield


def count_blocked_connections(server):
    return server.select_rows(COUNT_BLOCKED_CONNECTIONS)[0][0]


def run_overlapping(server, table, *functions):
    """Return the results of `functions`, which all start before any can write to `table`.

    Each starts once the earlier ones are blocked or done. So code that checks and then writes,
    without a lock, passes its check in all of them.
    """
    futures = []

    def are_all_blocked_or_done():
        return sum(not future.done() for future in futures) <= count_blocked_connections(server)

    with ThreadPoolExecutor(len(functions)) as executor, lock_table(server, table):
        for function in functions:
            futures.append(executor.submit(function))
            wait_until(are_all_blocked_or_done, f"{len(futures)} requests are blocked or done")
    return [future.result() for future in futures]
