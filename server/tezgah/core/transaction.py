"""The one place that commits, and the side effects that wait for it."""

from collections.abc import Callable

from flask import current_app

from tezgah.core.events import Resource, list_recipient_rooms, publish_changes, report_lost_event
from tezgah.extensions import db


def mark_changed(*resources: Resource) -> None:
    """Announce resources to the current company's members once the transaction commits."""
    db.session.info.setdefault("changed_resources", set()).update(resources)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Publish an event once the transaction commits. A failure is logged, not reported."""
    db.session.info.setdefault("commit_callbacks", []).append(callback)


def commit_transaction() -> None:
    """Commit, then publish. What is committed is acknowledged, so only the commit can raise."""
    resources = db.session.info.pop("changed_resources", None)
    callbacks = db.session.info.pop("commit_callbacks", [])
    db.session.commit()
    try:
        if resources:
            rooms = list_recipient_rooms(resources)
            db.session.commit()  # Releases the connection before waiting for Redis.
            publish_changes(rooms)
        for callback in callbacks:
            callback()
    except Exception:
        current_app.logger.exception("publishing a committed change failed")
        db.session().invalidate()
        report_lost_event()
