"""Approving and reversing entries: the postings of production."""

from collections.abc import Collection, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from tezgah.core.decimals import ZERO
from tezgah.core.records import flush_in_bulk
from tezgah.core.references import DocumentReference, RefType
from tezgah.extensions import db
from tezgah.production.calculations import compute_material_cost
from tezgah.production.effects import (
    APPROVAL,
    REVERSAL,
    StockEffect,
    compute_effects,
    compute_joint_effects,
)
from tezgah.production.entries import check_status, get_entries, lock_entries, record_review
from tezgah.production.models import EntryStatus, ProductionEntry, WorkOrder
from tezgah.production.order_links import lock_order_lines, refresh_order_lines
from tezgah.production.state import save_progress
from tezgah.products.models import Product
from tezgah.products.services import lock_products
from tezgah.stock.models import MovementType, StockMovement
from tezgah.stock.posting import StockChange, build_reversal, post_stock_movements


def preview_approvals(entry_ids: Collection[UUID]) -> list[StockEffect]:
    entries = get_entries(entry_ids)
    check_status(entries, EntryStatus.PENDING)
    return compute_joint_effects(entries)


def approve_entries(entry_ids: Collection[UUID]) -> Sequence[ProductionEntry]:
    """Approve every entry, or none of them."""
    entries = lock_entries(entry_ids, EntryStatus.PENDING)
    work_orders = {entry.work_order for entry in entries}
    lines = lock_order_lines(work_order.order_line_id for work_order in work_orders)
    # All products at once: this keeps the lock order, and no average cost changes concurrently.
    products = lock_products(
        {work_order.product_id for work_order in work_orders}
        | {item.product_id for work_order in work_orders for item in work_order.components}
    )
    for entry in entries:
        _approve_entry(entry, products)
    refresh_order_lines(lines.values())
    return entries


def reverse_entry(entry_id: UUID, reason: str) -> ProductionEntry:
    [entry] = lock_entries([entry_id], EntryStatus.APPROVED)
    lines = lock_order_lines([entry.work_order.order_line_id])
    originals = _get_original_movements(entry)
    effects = compute_effects(entry.work_order, [entry], REVERSAL)
    entry.status, entry.reversal_reason = EntryStatus.REVERSED, reason
    _update_totals(entry, effects, REVERSAL)
    changes = [build_reversal(originals[effect.product.id], abs(effect.qty)) for effect in effects]
    post_stock_movements(_get_reference(entry), changes)
    refresh_order_lines(lines.values())
    return entry


def _approve_entry(entry: ProductionEntry, products: dict[UUID, Product]) -> None:
    work_order = entry.work_order
    effects = compute_effects(work_order, [entry], APPROVAL)
    unit_cost = _compute_cost(work_order, Decimal(1), len(work_order.cards))
    record_review(entry, EntryStatus.APPROVED)
    entry.scrap_cost = (
        _compute_cost(work_order, entry.scrap_qty, entry.card.seq) if entry.scrap_qty else ZERO
    )
    entry.card.pending_qty -= entry.good_qty
    work_order.has_postings = True
    _update_totals(entry, effects, APPROVAL)
    changes = [
        StockChange(
            product_id=effect.product.id,
            warehouse_id=effect.warehouse.id,
            qty=effect.qty,
            type=MovementType.PRODUCTION_IN if effect.qty > 0 else MovementType.CONSUMPTION_OUT,
            source_id=entry.id,
            unit_cost=unit_cost if effect.qty > 0 else None,
        )
        for effect in effects
    ]
    post_stock_movements(_get_reference(entry), changes, products)


def _update_totals(entry: ProductionEntry, effects: Sequence[StockEffect], sign: int) -> None:
    entry.card.good_qty += sign * entry.good_qty
    entry.card.scrap_qty += sign * entry.scrap_qty
    moved_qtys = {effect.product.id: effect.qty for effect in effects}
    for component in entry.work_order.components:
        component.consumed_qty -= moved_qtys.get(component.product_id, ZERO)
    flush_in_bulk(entry.work_order.components, ["consumed_qty"])
    save_progress(entry.work_order)


def _compute_cost(work_order: WorkOrder, unit_count: Decimal, step_seq: int) -> Decimal | None:
    """Return the material cost of units that reached step_seq; unknown without a recipe."""
    if not work_order.components:
        return None
    components = [
        (component.qty_per_unit, component.product.average_cost)
        for component in work_order.components
        if component.step_seq <= step_seq
    ]
    return compute_material_cost(unit_count, components)


def _get_original_movements(entry: ProductionEntry) -> dict[UUID, StockMovement]:
    """Return by product the entry's own movement, or else the work order's latest.

    A reversal can return material that an entry on another card consumed.
    """
    entry_ids = select(ProductionEntry.id).filter_by(work_order_id=entry.work_order_id)
    movements = db.session.scalars(
        select(StockMovement)
        .where(StockMovement.source_id.in_(entry_ids), ~StockMovement.is_reversal)
        .ext(distinct_on(StockMovement.product_id))
        .order_by(
            StockMovement.product_id,
            StockMovement.source_id != entry.id,
            StockMovement.created_at.desc(),
        )
    )
    return {movement.product_id: movement for movement in movements}


def _get_reference(entry: ProductionEntry) -> DocumentReference:
    return DocumentReference(RefType.PRODUCTION_ENTRY, entry.id, entry.work_order.no)
