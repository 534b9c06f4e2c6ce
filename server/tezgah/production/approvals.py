"""Approving and reversing entries: the postings of production."""

from collections.abc import Collection, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm.attributes import set_committed_value

from tezgah.core.decimals import ZERO
from tezgah.core.records import flush_in_bulk, set_for_bulk_flush
from tezgah.core.references import DocumentReference, RefType
from tezgah.core.row_writes import combine_writes
from tezgah.extensions import db
from tezgah.orders.progress import lock_order_lines
from tezgah.production.calculations import compute_material_cost
from tezgah.production.effects import (
    APPROVAL,
    REVERSAL,
    StockEffect,
    compute_effects,
    compute_joint_effects,
)
from tezgah.production.entries import (
    check_status,
    get_entries,
    lock_entries,
    record_review,
    save_reviews,
)
from tezgah.production.models import EntryStatus, ProductionEntry, WorkOrder
from tezgah.production.order_links import refresh_order_lines
from tezgah.production.state import refresh_progress, save_progress
from tezgah.products.services import lock_products
from tezgah.stock.models import MovementType, StockMovement
from tezgah.stock.posting import StockChange, StockPosting, build_reversal, post_stock_movements


def preview_approvals(entry_ids: Collection[UUID]) -> list[StockEffect]:
    entries = get_entries(entry_ids)
    check_status(entries, EntryStatus.PENDING)
    return compute_joint_effects(entries)


def approve_entries(entry_ids: Collection[UUID]) -> Sequence[ProductionEntry]:
    """Approve every entry, or none of them."""
    entries = lock_entries(entry_ids, EntryStatus.PENDING)
    work_orders = list({entry.work_order for entry in entries})
    lines = lock_order_lines(work_order.order_line_id for work_order in work_orders)
    # All products at once: this keeps the lock order, and no average cost changes concurrently.
    products = lock_products(
        {work_order.product_id for work_order in work_orders}
        | {item.product_id for work_order in work_orders for item in work_order.components}
    )
    posting = StockPosting(products)
    for entry in entries:
        posting.add(_get_reference(entry), _approve_entry(entry))
    with combine_writes():
        save_reviews(entries)
        _save_totals(work_orders)
        posting.write()
    movements = posting.build_movements()
    for entry in entries:
        own_movements = [movement for movement in movements if movement.source_id == entry.id]
        set_committed_value(entry, "movements", own_movements)
    refresh_order_lines(lines.values())
    return entries


def reverse_entry(entry_id: UUID, reason: str) -> ProductionEntry:
    [entry] = lock_entries([entry_id], EntryStatus.APPROVED)
    lines = lock_order_lines([entry.work_order.order_line_id])
    originals = _get_original_movements(entry)
    effects = compute_effects(entry.work_order, [entry], REVERSAL)
    entry.status, entry.reversal_reason = EntryStatus.REVERSED, reason
    _update_totals(entry, effects, REVERSAL)
    _save_totals([entry.work_order])
    changes = [build_reversal(originals[effect.product.id], abs(effect.qty)) for effect in effects]
    post_stock_movements(_get_reference(entry), changes)
    refresh_order_lines(lines.values())
    return entry


def _approve_entry(entry: ProductionEntry) -> list[StockChange]:
    """Update the entry and its work order in memory, and return the changes to post."""
    work_order, card = entry.work_order, entry.card
    effects = compute_effects(work_order, [entry], APPROVAL)
    unit_cost = _compute_cost(work_order, Decimal(1), len(work_order.cards))
    scrap_cost = _compute_cost(work_order, entry.scrap_qty, card.seq) if entry.scrap_qty else ZERO
    record_review(entry, EntryStatus.APPROVED, scrap_cost=scrap_cost)
    set_for_bulk_flush(work_order, has_postings=True)
    _update_totals(entry, effects, APPROVAL)
    return [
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


def _update_totals(entry: ProductionEntry, effects: Sequence[StockEffect], sign: int) -> None:
    set_for_bulk_flush(
        entry.card,
        good_qty=entry.card.good_qty + sign * entry.good_qty,
        scrap_qty=entry.card.scrap_qty + sign * entry.scrap_qty,
    )
    moved_qtys = {effect.product.id: effect.qty for effect in effects}
    for component in entry.work_order.components:
        moved_qty = moved_qtys.get(component.product_id, ZERO)
        set_for_bulk_flush(component, consumed_qty=component.consumed_qty - moved_qty)
    refresh_progress(entry.work_order)


def _save_totals(work_orders: Sequence[WorkOrder]) -> None:
    components = [component for work_order in work_orders for component in work_order.components]
    flush_in_bulk(components, ["consumed_qty"])
    save_progress(*work_orders)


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
