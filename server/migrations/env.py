"""Alembic's environment; run it through the flask db command."""

from alembic import context

from tezgah.extensions import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        # Building an index may take longer than any request is allowed to.
        context.execute("SET LOCAL statement_timeout = 0")
        context.run_migrations()
