"""The one place that commits, and the side effects that wait for it."""

from collections.abc import Callable

from flask import current_app

from tezgah.core.events import (
    Resource,
    get_event_publisher,
    list_recipient_rooms,
    publish_changes,
    report_lost_event,
)
from tezgah.extensions import db


def mark_changed(*resources: Resource) -> None:
    """Announce resources to the current company's members once the transaction commits."""
    db.session.info.setdefault("changed_resources", set()).update(resources)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Publish an event once the transaction commits. A failure is logged, not reported."""
    db.session.info.setdefault("commit_callbacks", []).append(callback)


def commit_transaction() -> None:
    """Commit, then publish. What is committed is acknowledged, so publishing never raises."""
    db.session.flush()  # A changed membership decides the recipients.
    resources = db.session.info.get("changed_resources")
    rooms = list_recipient_rooms(resources) if resources else {}
    callbacks = db.session.info.get("commit_callbacks", [])
    db.session.info.clear()
    db.session.commit()
    try:
        with get_event_publisher().batch_events():
            publish_changes(rooms)
            for callback in callbacks:
                callback()
    except Exception:
        current_app.logger.exception("publishing a committed change failed")
        report_lost_event()
