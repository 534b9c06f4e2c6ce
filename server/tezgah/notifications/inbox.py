"""The current member's notifications."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from tezgah.core.context import get_member
from tezgah.core.errors import NotFoundError
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import get_record, update_record
from tezgah.extensions import db
from tezgah.notifications.models import Notification

# The badge shows "99+", and an inbox that is never read must not slow Home.
MAX_UNREAD_COUNT = 100


def list_notifications(page: PageRequest) -> Page[Notification]:
    statement = select(Notification).where(Notification.member_id == get_member().id)
    return paginate(statement, page, [Notification.created_at, Notification.id], descending=True)


def count_unread() -> int:
    """Return the number of unread notifications, at most MAX_UNREAD_COUNT."""
    unread = select(Notification.member_id).where(_match_unread()).limit(MAX_UNREAD_COUNT)
    return db.session.scalars(select(func.count()).select_from(unread.subquery())).one()


def mark_read(notification_id: UUID) -> Notification:
    notification = get_record(Notification, notification_id)
    if notification.member_id != get_member().id:
        raise NotFoundError("not_found", f"Notification with id {notification_id} does not exist")
    return update_record(notification, {"read": True})


def mark_all_read() -> None:
    db.session.execute(update(Notification).where(_match_unread()).values(read=True))


def _match_unread() -> ColumnElement[bool]:
    return (Notification.member_id == get_member().id) & ~Notification.read
