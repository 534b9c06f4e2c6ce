"""Makes psycopg2 yield to other requests while it waits for PostgreSQL, and bounds the wait."""

from typing import Any

from psycogreen.gevent import gevent_wait_callback
from psycopg2 import OperationalError, extensions

from tezgah.config import DATABASE_CONNECT_TIMEOUT_SECONDS


def install_wait_callback(statement_timeout_seconds: int) -> None:
    """An unresponsive server enforces no statement_timeout, and with a wait callback libpq
    ignores connect_timeout, so the callback enforces both.
    """
    # One second later than the server, whose own cancellation keeps the connection usable.
    response_timeout = statement_timeout_seconds + 1 if statement_timeout_seconds else None

    def wait_for_server(connection: Any) -> None:
        is_connected = connection.status in (extensions.STATUS_READY, extensions.STATUS_BEGIN)
        timeout = response_timeout if is_connected else DATABASE_CONNECT_TIMEOUT_SECONDS
        try:
            gevent_wait_callback(connection, timeout)
        except TimeoutError as error:
            raise OperationalError(f"PostgreSQL did not answer within {timeout} s") from error

    extensions.set_wait_callback(wait_for_server)
