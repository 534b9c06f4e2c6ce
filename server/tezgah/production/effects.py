"""What approving or reversing entries does to stock. Previews and postings share this code."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from uuid import UUID

from tezgah.production.calculations import CardTotals, compute_consumed_qty
from tezgah.production.models import EntryStatus, ProductionEntry, WorkOrder
from tezgah.products.models import Product
from tezgah.stock.models import StockMovement
from tezgah.warehouses.models import Warehouse

APPROVAL = 1
REVERSAL = -1


@dataclass(frozen=True)
class StockEffect:
    """A signed change of one balance. available_qty is set where a component is consumed."""

    product: Product
    warehouse: Warehouse
    qty: Decimal
    available_qty: Decimal | None = None


def compute_effects(
    work_order: WorkOrder, entries: Sequence[ProductionEntry], sign: int
) -> list[StockEffect]:
    """Return the output, then the components, that entries move; sign is APPROVAL or REVERSAL."""
    totals = {card.id: CardTotals(card.good_qty, card.scrap_qty) for card in work_order.cards}
    for entry in entries:
        good_qty, scrap_qty = totals[entry.card_id]
        totals[entry.card_id] = CardTotals(
            good_qty + sign * entry.good_qty, scrap_qty + sign * entry.scrap_qty
        )
    cards = list(totals.values())

    output_qty = cards[-1].good_qty - work_order.produced_qty
    effects = [StockEffect(work_order.product, work_order.output_warehouse, output_qty)]
    for component in work_order.components:
        consumed_qty = compute_consumed_qty(component.qty_per_unit, component.step_seq, cards)
        qty = component.consumed_qty - consumed_qty
        available_qty = component.available_qty if qty < 0 else None
        effects.append(StockEffect(component.product, work_order.warehouse, qty, available_qty))
    return [effect for effect in effects if effect.qty]


def preview_next_posting(entry: ProductionEntry) -> list[StockEffect]:
    """Return the effect of approving a pending entry, or of reversing an approved one."""
    sign = {EntryStatus.PENDING: APPROVAL, EntryStatus.APPROVED: REVERSAL}.get(entry.status)
    return compute_effects(entry.work_order, [entry], sign) if sign else []


def compute_joint_effects(entries: Sequence[ProductionEntry]) -> list[StockEffect]:
    """Return the net effect of approving entries together, which is not the sum of previews."""
    entries_by_work_order = defaultdict(list)
    for entry in entries:
        entries_by_work_order[entry.work_order].append(entry)
    return sum_effects(
        [
            effect
            for work_order, own_entries in entries_by_work_order.items()
            for effect in compute_effects(work_order, own_entries, APPROVAL)
        ]
    )


def list_posted_effects(entries: Sequence[ProductionEntry]) -> list[StockEffect]:
    """Return the net effect that the approval of entries had, increases first."""
    return sum_effects(
        [
            _build_posted_effect(movement, entry.work_order)
            for entry in entries
            if entry.reviewer
            for movement in entry.movements
            if not movement.is_reversal
        ]
    )


def _build_posted_effect(movement: StockMovement, work_order: WorkOrder) -> StockEffect:
    warehouse = work_order.output_warehouse if movement.qty > 0 else work_order.warehouse
    return StockEffect(movement.product, warehouse, movement.qty)


def sum_effects(effects: Sequence[StockEffect]) -> list[StockEffect]:
    """Merge the effects on each balance, and put increases first."""
    merged: dict[tuple[UUID, UUID], StockEffect] = {}
    for effect in sorted(effects, key=lambda effect: effect.qty < 0):
        key = (effect.product.id, effect.warehouse.id)
        merged[key] = replace(effect, qty=effect.qty + merged[key].qty) if key in merged else effect
    return [effect for effect in merged.values() if effect.qty]
