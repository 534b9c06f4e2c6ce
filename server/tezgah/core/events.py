"""Live updates: after a commit, tells each signed-in member what changed."""

from collections import defaultdict
from collections.abc import Collection
from enum import StrEnum
from typing import Any
from uuid import UUID

from flask import Flask, current_app
from redis import Redis
from socketio import PubSubManager

from tezgah.config import REDIS_TIMEOUTS
from tezgah.core.event_publisher import EventPublisher
from tezgah.core.modules import Module
from tezgah.core.recipients import Recipient, list_recipients


class Resource(StrEnum):
    """A group of records that the app refetches together."""

    ACCOUNTS = "accounts"
    COMPANY = "company"
    MACHINES = "machines"
    MEMBERS = "members"
    NOTIFICATIONS = "notifications"
    ORDERS = "orders"
    PERSONNEL = "personnel"
    PLANNING = "planning"
    PRODUCTION = "production"
    PRODUCTS = "products"
    PURCHASES = "purchases"
    SALES = "sales"
    STOCK = "stock"
    SUBCONTRACTS = "subcontracts"
    WAREHOUSES = "warehouses"


# Resources that are not listed reach every member, who reads them through lookups.
READER_MODULES = {
    Resource.ORDERS: (Module.ORDERS, Module.SALES, Module.PRODUCTION),
    Resource.PLANNING: (
        Module.PRODUCTION,
        Module.PURCHASING,
        Module.SUBCONTRACTING,
        Module.STOCK,
        Module.PRODUCTS,
    ),
    Resource.PRODUCTION: (Module.PRODUCTION, Module.ORDERS, Module.MACHINES, Module.REPORTS),
    Resource.PURCHASES: (Module.PURCHASING, Module.REPORTS),
    Resource.SALES: (Module.SALES, Module.ORDERS, Module.REPORTS),
    Resource.SUBCONTRACTS: (Module.SUBCONTRACTING,),
}

# Planning is computed from these documents, which its readers may not all read.
PLANNED_RESOURCES = {
    Resource.ORDERS,
    Resource.PRODUCTION,
    Resource.PURCHASES,
    Resource.SUBCONTRACTS,
}


def init_event_publisher(app: Flask) -> None:
    publisher: EventPublisher = EventPublisher(
        Redis.from_url(app.config["REDIS_URL"], **REDIS_TIMEOUTS),
        get_event_channel(app),
        resynchronize=lambda: emit_full_change(publisher),
    )
    app.extensions["event_publisher"] = publisher


def emit_full_change(manager: PubSubManager) -> None:
    """Make every socket refetch, after events were lost. It says nothing of any company."""
    manager.emit("changed", {"resources": list(Resource)})


def get_event_publisher() -> EventPublisher:
    publisher: EventPublisher = current_app.extensions["event_publisher"]
    return publisher


def report_lost_event() -> None:
    get_event_publisher().start_recovery()


def get_event_channel(app: Flask) -> str:
    return f"{app.config['REDIS_PREFIX']}:events"


def get_user_room(user_id: UUID) -> str:
    """The room of all of a user's sockets. It outlives a membership, so it carries no data."""
    return f"user:{user_id}"


def list_recipient_rooms(resources: Collection[Resource]) -> dict[tuple[Resource, ...], list[str]]:
    """Group the current company's socket rooms by the resources that they may hear of."""
    if not PLANNED_RESOURCES.isdisjoint(resources):
        resources = {*resources, Resource.PLANNING}
    rooms_by_resources = defaultdict(list)
    for member in list_recipients():
        if member.session_ids and (readable := _filter_readable(member, resources)):
            rooms_by_resources[readable].extend(member.rooms)
    return rooms_by_resources


def publish_changes(rooms_by_resources: dict[tuple[Resource, ...], list[str]]) -> None:
    for resources, rooms in rooms_by_resources.items():
        publish_event("changed", {"resources": list(resources)}, rooms)


def publish_profile_change(user_id: UUID) -> None:
    publish_event("profileChanged", {}, [get_user_room(user_id)])


def publish_event(name: str, payload: dict[str, Any], rooms: list[str]) -> None:
    # Socket.IO reads an empty room list as a broadcast.
    if rooms:
        get_event_publisher().emit(name, payload, room=rooms)


def _filter_readable(member: Recipient, resources: Collection[Resource]) -> tuple[Resource, ...]:
    return tuple(
        resource
        for resource in sorted(resources)
        if resource not in READER_MODULES or member.has_module(*READER_MODULES[resource])
    )
