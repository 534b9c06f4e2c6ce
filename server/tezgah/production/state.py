"""Loads and locks work orders, and derives their statuses."""

from collections.abc import Collection
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import joinedload, selectinload

from tezgah.core.errors import ConflictError
from tezgah.core.events import Resource
from tezgah.core.records import flush_in_bulk, lock_record, set_for_bulk_flush
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.production.models import CardStatus, OperationCard, WorkOrder, WorkOrderStatus

WORK_ORDER_CHILDREN = (selectinload(WorkOrder.cards), selectinload(WorkOrder.components))

DERIVED_WORK_ORDER_COLUMNS = ("status", "produced_qty", "has_entries", "has_postings")
MUTABLE_CARD_COLUMNS = (
    *("status", "started_at", "machine_id"),
    *("target_qty", "good_qty", "scrap_qty", "pending_qty"),
)


def lock_work_order(work_order_id: UUID) -> WorkOrder:
    return lock_record(WorkOrder, work_order_id, *WORK_ORDER_CHILDREN)


def get_work_orders(work_order_ids: Collection[UUID]) -> dict[UUID, WorkOrder]:
    """Return the work orders by id, with their cards and components."""
    work_orders = db.session.scalars(_build_work_order_query(), {"ids": list(work_order_ids)})
    return {work_order.id: work_order for work_order in work_orders.unique()}


@cache
def _build_work_order_query() -> Select[WorkOrder]:
    return (
        select(WorkOrder)
        .where(WorkOrder.id.in_(bindparam("ids")))
        .options(joinedload(WorkOrder.cards), selectinload(WorkOrder.components))
    )


def check_open(work_order: WorkOrder) -> None:
    if not work_order.is_open:
        raise ConflictError(
            "work_order_closed", f"work order {work_order.no} has status {work_order.status}"
        )


def save_progress(*work_orders: WorkOrder) -> None:
    """Refresh the progress of the locked work_orders, and write it with their cards."""
    for work_order in work_orders:
        refresh_progress(work_order)
    cards = [card for work_order in work_orders for card in work_order.cards]
    flush_in_bulk(cards, MUTABLE_CARD_COLUMNS)
    flush_in_bulk(work_orders, DERIVED_WORK_ORDER_COLUMNS)
    mark_changed(Resource.PRODUCTION, Resource.MACHINES)


def refresh_progress(work_order: WorkOrder) -> None:
    """Derive the work order's totals and statuses from its cards, for save_progress to write."""
    set_for_bulk_flush(work_order, produced_qty=work_order.cards[-1].good_qty)
    set_for_bulk_flush(work_order, status=_derive_status(work_order))
    for card in work_order.cards:
        set_for_bulk_flush(card, target_qty=work_order.qty)
        set_for_bulk_flush(card, status=_derive_card_status(card, work_order))


def _derive_status(work_order: WorkOrder) -> WorkOrderStatus:
    if work_order.status == WorkOrderStatus.CANCELLED:
        return WorkOrderStatus.CANCELLED
    if work_order.close_reason or work_order.produced_qty >= work_order.qty:
        return WorkOrderStatus.DONE
    if work_order.has_entries or any(card.started_at for card in work_order.cards):
        return WorkOrderStatus.IN_PROGRESS
    return WorkOrderStatus.PLANNED


def _derive_card_status(card: OperationCard, work_order: WorkOrder) -> CardStatus:
    if not work_order.is_open or card.good_qty >= card.target_qty:
        return CardStatus.DONE
    return CardStatus.ACTIVE if card.status == CardStatus.ACTIVE else CardStatus.WAITING
