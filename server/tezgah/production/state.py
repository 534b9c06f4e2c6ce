"""Loads and locks work orders, and derives their statuses."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import selectinload

from tezgah.core.errors import ConflictError
from tezgah.core.events import Resource
from tezgah.core.records import flush_in_bulk, lock_record
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.production.models import CardStatus, OperationCard, WorkOrder, WorkOrderStatus

WORK_ORDER_CHILDREN = (selectinload(WorkOrder.cards), selectinload(WorkOrder.components))

MUTABLE_CARD_COLUMNS = (
    *("status", "started_at", "machine_id"),
    *("target_qty", "good_qty", "scrap_qty", "pending_qty"),
)


def lock_work_order(work_order_id: UUID) -> WorkOrder:
    return lock_record(WorkOrder, work_order_id, *WORK_ORDER_CHILDREN)


def lock_work_orders(condition: ColumnElement[bool]) -> None:
    """Lock the matching work orders in id order, so that concurrent callers cannot deadlock."""
    db.session.execute(
        select(WorkOrder.id).where(condition).order_by(WorkOrder.id).with_for_update(key_share=True)
    )


def check_open(work_order: WorkOrder) -> None:
    if not work_order.is_open:
        raise ConflictError(
            "work_order_closed", f"work order {work_order.no} has status {work_order.status}"
        )


def save_progress(work_order: WorkOrder) -> None:
    """Derive the locked work order's totals and statuses from its cards, and write the cards."""
    work_order.produced_qty = work_order.cards[-1].good_qty
    work_order.status = _derive_status(work_order)
    for card in work_order.cards:
        card.target_qty = work_order.qty
        card.status = _derive_card_status(card, work_order)
    flush_in_bulk(work_order.cards, MUTABLE_CARD_COLUMNS)
    mark_changed(Resource.PRODUCTION, Resource.MACHINES)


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
