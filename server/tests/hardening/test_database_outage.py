import socket

import psycopg2
import pytest
from sqlalchemy import text

from tests.support.database import execute_sql
from tezgah.core import database_wait
from tezgah.extensions import db
from tezgah.warehouses import services


@pytest.mark.parametrize(
    "statement",
    [
        "SET LOCAL statement_timeout = 1; SELECT pg_sleep(5)",
        "SELECT pg_terminate_backend(pg_backend_pid())",
    ],
)
def test_timeout_or_lost_connection_gives_a_503(api, monkeypatch, statement):
    monkeypatch.setattr(services, "add_record", lambda record: db.session.execute(text(statement)))

    assert api.post("/warehouses", {"name": "Boya"}, status=503)["code"] == "database_unavailable"


def test_statements_time_out_before_the_app_does(app):
    assert execute_sql(app, "SHOW statement_timeout") == [("10s",)]


def test_worker_times_out_on_an_unresponsive_server(monkeypatch, request):
    monkeypatch.setattr(database_wait, "DATABASE_CONNECT_TIMEOUT_SECONDS", 0.1)
    request.addfinalizer(lambda: psycopg2.extensions.set_wait_callback(None))
    database_wait.install_wait_callback(10)

    with (
        socket.create_server(("127.0.0.1", 0)) as silent_server,
        pytest.raises(psycopg2.OperationalError, match="did not answer"),
    ):
        psycopg2.connect(host="127.0.0.1", port=silent_server.getsockname()[1])
