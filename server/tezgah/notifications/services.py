from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import insert, select

from tezgah.core.events import Resource
from tezgah.core.identity import Member
from tezgah.core.references import RefType
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.notifications.models import Notification


@dataclass(frozen=True)
class NotificationContent:
    """Turkish text that names no person, price or balance, and the record that a tap opens."""

    title: str
    body: str
    ref_type: RefType
    ref_id: UUID


def notify_members(is_recipient: Callable[[Member], bool], *contents: NotificationContent) -> None:
    """Add contents to the inbox of each active member for whom is_recipient is true."""
    if not contents:
        return
    with db.session.no_autoflush:
        members = db.session.scalars(select(Member).where(Member.active)).all()
        rows = [
            {"member_id": member.id, **vars(content)}
            for member in filter(is_recipient, members)
            for content in contents
        ]
        if rows:
            db.session.execute(insert(Notification), rows)
            mark_changed(Resource.NOTIFICATIONS)
