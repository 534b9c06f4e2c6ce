from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any
from uuid import UUID

from tezgah.core.bulk import insert_in_bulk
from tezgah.core.context import get_company_id
from tezgah.core.events import Resource, publish_event
from tezgah.core.ids import create_id
from tezgah.core.recipients import Recipient, list_recipients
from tezgah.core.references import RefType
from tezgah.core.transaction import mark_changed, run_after_commit
from tezgah.notifications.models import Notification

# An import can raise thousands of alerts at once; the rest reach only the inbox.
MAX_PUSH_MESSAGE_COUNT = 3


@dataclass(frozen=True)
class NotificationContent:
    """Turkish text that names no person, price or balance, and the record that a tap opens."""

    title: str
    body: str
    ref_type: RefType
    ref_id: UUID


def notify_members(
    is_recipient: Callable[[Recipient], bool], *contents: NotificationContent
) -> None:
    """Add contents to the inbox of each active member for whom is_recipient is true."""
    if not contents:
        return
    rows: list[dict[str, Any]] = []
    for member in filter(is_recipient, list_recipients()):
        member_rows = [_build_row(member, content) for content in contents]
        rows.extend(member_rows)
        for row in member_rows[:MAX_PUSH_MESSAGE_COUNT]:
            _push_after_commit(row, member.rooms)
    if rows:
        insert_in_bulk(Notification, rows)
        mark_changed(Resource.NOTIFICATIONS)


def _build_row(member: Recipient, content: NotificationContent) -> dict[str, Any]:
    return {"id": create_id(), "member_id": member.id, **vars(content)}


def _push_after_commit(row: dict[str, Any], rooms: list[str]) -> None:
    message = {
        "id": str(row["id"]),
        "companyId": str(get_company_id()),
        "title": row["title"],
        "body": row["body"],
        "refType": row["ref_type"],
        "refId": str(row["ref_id"]),
    }
    run_after_commit(partial(publish_event, "notification", message, rooms))
