from tezgah.extensions import db


def begin_snapshot() -> None:
    """Make the rest of a read-only request see one moment, so that a file's figures agree."""
    db.session.rollback()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
