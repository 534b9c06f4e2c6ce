import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import create_engine, event, make_url, text

from tezgah.extensions import db


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database on the server of DATABASE_URL."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))
    name = f"tezgah_test_{uuid4().hex}"
    engine = create_engine(
        server_url.set(drivername="postgresql+psycopg2", database="postgres"),
        isolation_level="AUTOCOMMIT",
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
        try:
            yield server_url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    engine.dispose()


def execute_sql(app, statement, **parameters):
    with app.app_context(), db.engine.begin() as connection:
        result = connection.execute(text(statement), parameters)
        return result.all() if result.returns_rows else None


def count_statements(app, action):
    """Return how many SQL statements action sends, counting each row of an executemany."""
    counts = []

    def record_statement(connection, cursor, statement, parameters, context, executemany):
        counts.append(len(parameters) if isinstance(parameters, list) else 1)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        action()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return sum(counts)
