import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from tests.support.concurrency import run_concurrently
from tests.support.database import execute_sql
from tezgah.extensions import db

BLOCK_TIMEOUT_SECONDS = 8
BLOCKED_SESSIONS_QUERY = """
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


def run_overlapping(app, table, column, value, *requests):
    """Hold a row's lock until every request waits in mid-transaction, then return the responses."""
    lock = text(f"SELECT FROM {table} WHERE {column} = :value FOR NO KEY UPDATE")
    with ThreadPoolExecutor(1) as executor:
        with app.app_context(), db.engine.begin() as connection:
            connection.execute(lock, {"value": value})
            responses = executor.submit(run_concurrently, *requests)
            deadline = time.monotonic() + BLOCK_TIMEOUT_SECONDS
            while len(execute_sql(app, BLOCKED_SESSIONS_QUERY)) < len(requests):
                assert time.monotonic() < deadline, "a request did not wait for any lock"
        return responses.result()
