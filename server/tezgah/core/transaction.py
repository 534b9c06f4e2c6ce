"""The one place that commits, and the side effects that wait for it."""

from collections.abc import Callable

from tezgah.core.events import Resource, list_recipient_rooms, publish_changes
from tezgah.extensions import db


def mark_changed(*resources: Resource) -> None:
    """Announce resources to the current company's members once the transaction commits."""
    db.session.info.setdefault("changed_resources", set()).update(resources)


def run_after_commit(callback: Callable[[], object]) -> None:
    db.session.info.setdefault("commit_callbacks", []).append(callback)


def commit_transaction() -> None:
    resources = db.session.info.pop("changed_resources", None)
    callbacks = db.session.info.pop("commit_callbacks", [])
    db.session.commit()
    if resources:
        rooms = list_recipient_rooms(resources)
        db.session.commit()  # Releases the connection before waiting for Redis.
        publish_changes(rooms)
    for callback in callbacks:
        callback()
