from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_member
from tezgah.core.pagination import Page
from tezgah.core.schemas import PageQuerySchema
from tezgah.notifications import inbox
from tezgah.notifications.models import Notification
from tezgah.notifications.schemas import NotificationPageSchema, NotificationSchema

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@require_member
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, NotificationPageSchema)
def list_notifications(query: dict[str, Any]) -> Page[Notification]:
    return inbox.list_notifications(**query)


@blueprint.post("/notifications/<uuid:notification_id>/read")
@require_member
@blueprint.response(200, NotificationSchema)
def mark_read(notification_id: UUID) -> Notification:
    return inbox.mark_read(notification_id)


@blueprint.post("/notifications/read-all")
@require_member
@blueprint.response(204)
def mark_all_read() -> None:
    inbox.mark_all_read()
