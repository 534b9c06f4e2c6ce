"""Alembic's environment; run it through the flask db command."""

from alembic import context

from tezgah.extensions import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
