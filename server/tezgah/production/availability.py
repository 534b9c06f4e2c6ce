"""Whether a warehouse holds the components that a work order needs."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from tezgah.core.decimals import QUANTITY_PLACES, ZERO
from tezgah.core.records import get_record
from tezgah.production.calculations import compute_covered_qty, compute_required_qty
from tezgah.production.models import WorkOrder
from tezgah.products.models import Product, Unit
from tezgah.products.recipes import get_recipe
from tezgah.stock.queries import get_available_qtys
from tezgah.warehouses.models import Warehouse


@dataclass(frozen=True)
class ComponentAvailability:
    product: Product
    qty_per_unit: Decimal
    available_qty: Decimal
    required_qty: Decimal  # Still to be consumed.
    consumed_qty: Decimal = ZERO
    spent_unit_count: Decimal = ZERO  # Units that used the component and are finished or scrap.

    @property
    def short_qty(self) -> Decimal:
        return max(ZERO, self.required_qty - max(ZERO, self.available_qty))


@dataclass(frozen=True)
class Availability:
    components: Sequence[ComponentAvailability]
    makeable_qty: Decimal | None  # None without components, since nothing limits the output.


def get_recipe_availability(product_id: UUID, qty: Decimal, warehouse_id: UUID) -> Availability:
    """Return the availability for a work order that does not exist yet."""
    recipe = get_recipe(product_id)
    warehouse = get_record(Warehouse, warehouse_id)
    available_qtys = get_available_qtys([line.component_id for line in recipe.lines], warehouse.id)
    components = [
        ComponentAvailability(
            product=line.component,
            qty_per_unit=line.qty_per_unit,
            available_qty=available_qtys[line.component_id],
            required_qty=compute_required_qty(line.qty_per_unit, qty, ZERO),
        )
        for line in recipe.lines
    ]
    return Availability(components, _compute_makeable_qty(recipe.product, components))


def compute_availability(work_order: WorkOrder) -> Availability:
    """Return the availability for the rest of work_order. Scrapped units are made again."""
    components = []
    for component in work_order.components:
        cards = work_order.cards[component.step_seq - 1 :]
        scrap_qty = sum((card.scrap_qty for card in cards), ZERO)
        unit_count = work_order.qty + scrap_qty if work_order.is_open else ZERO
        components.append(
            ComponentAvailability(
                product=component.product,
                qty_per_unit=component.qty_per_unit,
                available_qty=component.available_qty,
                required_qty=compute_required_qty(
                    component.qty_per_unit, unit_count, component.consumed_qty
                ),
                consumed_qty=component.consumed_qty,
                spent_unit_count=work_order.produced_qty + scrap_qty,
            )
        )
    return Availability(components, _compute_makeable_qty(work_order.product, components))


def _compute_makeable_qty(
    product: Product, components: Sequence[ComponentAvailability]
) -> Decimal | None:
    """Return how many more units can be finished from stock and from work in progress."""
    places = 0 if product.unit == Unit.PIECES else QUANTITY_PLACES
    limits = [
        compute_covered_qty(
            item.qty_per_unit, max(ZERO, item.available_qty) + item.consumed_qty, places
        )
        - item.spent_unit_count
        for item in components
    ]
    return max(ZERO, min(limits)) if limits else None
