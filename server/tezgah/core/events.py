"""Live updates: after a commit, tells each signed-in member what changed."""

from collections import defaultdict
from collections.abc import Collection
from enum import StrEnum
from uuid import UUID

from flask import Flask, current_app
from socketio import RedisManager
from sqlalchemy import select

from tezgah.config import REDIS_TIMEOUTS
from tezgah.core.clock import get_current_time
from tezgah.core.identity import Member, UserSession
from tezgah.core.modules import Module
from tezgah.extensions import db


class Resource(StrEnum):
    """A group of records that the app refetches together."""

    ACCOUNTS = "accounts"
    COMPANY = "company"
    MACHINES = "machines"
    MEMBERS = "members"
    NOTIFICATIONS = "notifications"
    ORDERS = "orders"
    PERSONNEL = "personnel"
    PRODUCTION = "production"
    PRODUCTS = "products"
    PURCHASES = "purchases"
    SALES = "sales"
    STOCK = "stock"
    SUBCONTRACTS = "subcontracts"
    WAREHOUSES = "warehouses"


# Resources that are not listed reach every member, who reads them through lookups.
READER_MODULES = {
    Resource.ORDERS: (Module.ORDERS, Module.SALES, Module.PRODUCTION, Module.PURCHASING),
    Resource.PRODUCTION: (Module.PRODUCTION, Module.ORDERS, Module.MACHINES, Module.REPORTS),
    Resource.PURCHASES: (Module.PURCHASING, Module.REPORTS),
    Resource.SALES: (Module.SALES, Module.ORDERS, Module.REPORTS),
    Resource.SUBCONTRACTS: (Module.SUBCONTRACTING,),
}


def init_event_publisher(app: Flask) -> None:
    app.extensions["event_publisher"] = RedisManager(
        app.config["REDIS_URL"],
        channel=get_event_channel(app),
        write_only=True,
        redis_options=REDIS_TIMEOUTS,
    )


def get_event_channel(app: Flask) -> str:
    return f"{app.config['REDIS_PREFIX']}:events"


def get_socket_room(member_id: UUID, user_session_id: UUID) -> str:
    return f"{member_id}:{user_session_id}"


def list_recipient_rooms(resources: Collection[Resource]) -> dict[tuple[Resource, ...], list[str]]:
    """Group the current company's socket rooms by the resources that they may hear of.

    Recipients are read from the database each time, so a revoked permission applies at once.
    """
    recipients = db.session.execute(
        select(Member, UserSession.id)
        .join(UserSession, UserSession.user_id == Member.user_id)
        .where(Member.active, UserSession.expires_at > get_current_time())
    )
    rooms = defaultdict(list)
    for member, user_session_id in recipients:
        readable = tuple(resource for resource in sorted(resources) if _can_read(member, resource))
        if readable:
            rooms[readable].append(get_socket_room(member.id, user_session_id))
    return rooms


def publish_changes(rooms_by_resources: dict[tuple[Resource, ...], list[str]]) -> None:
    for resources, rooms in rooms_by_resources.items():
        current_app.extensions["event_publisher"].emit(
            "changed", {"resources": list(resources)}, room=rooms
        )


def _can_read(member: Member, resource: Resource) -> bool:
    return resource not in READER_MODULES or member.has_module(*READER_MODULES[resource])
