"""Nets demand against supply, level by level, as plain functions on decimals."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from decimal import ROUND_CEILING, Decimal
from enum import StrEnum
from graphlib import CycleError, TopologicalSorter
from uuid import UUID

from tezgah.core.decimals import ZERO, round_quantity
from tezgah.core.references import RefType


class SupplyMethod(StrEnum):
    WORK_ORDER = "work_order"
    SUBCONTRACT = "subcontract"
    PURCHASE = "purchase"


@dataclass(frozen=True, slots=True)
class Flow:
    """A future change of a product's stock: negative for demand, positive for supply.

    ref_type is product when the demand comes from the suggestion for another product.
    """

    product_id: UUID
    qty: Decimal
    ref_type: RefType
    ref_id: UUID
    ref_no: str
    order_line_id: UUID | None = None


@dataclass(frozen=True, slots=True)
class PlanItem:
    """inputs are the (product_id, quantity per unit) that supplying the product consumes."""

    id: UUID
    code: str
    stock_qty: Decimal
    critical_level: Decimal
    is_discrete: bool
    method: SupplyMethod
    inputs: Sequence[tuple[UUID, Decimal]]


@dataclass(frozen=True, slots=True)
class Shortage:
    item: PlanItem
    shortage_qty: Decimal
    suggested_qty: Decimal
    flows: Sequence[Flow]


def compute_shortages(items: Mapping[UUID, PlanItem], flows: Iterable[Flow]) -> list[Shortage]:
    flows_by_product = defaultdict(list)
    for flow in flows:
        flows_by_product[flow.product_id].append(flow)

    shortages = []
    for item in _sort_consumers_first(items):
        item_flows = flows_by_product[item.id]
        projected_qty = item.stock_qty + sum((flow.qty for flow in item_flows), ZERO)
        shortage_qty = item.critical_level - projected_qty
        if shortage_qty <= 0:
            continue
        qty = shortage_qty.to_integral(ROUND_CEILING) if item.is_discrete else shortage_qty
        shortages.append(Shortage(item, shortage_qty, qty, item_flows))
        for input_id, qty_per_unit in item.inputs:
            input_qty = round_quantity(qty_per_unit * qty)
            flows_by_product[input_id].append(
                Flow(input_id, -input_qty, RefType.PRODUCT, item.id, item.code)
            )
    return shortages


def _sort_consumers_first(items: Mapping[UUID, PlanItem]) -> list[PlanItem]:
    """Order items so that all demand for a product is known before it is netted.

    Recipes have no cycles, but subcontracts can form one, as when a part returns under its own
    code. Such a subcontract adds no stock, so its product is bought instead.
    """
    # The sorter hashes each key many times, and an int hashes far faster than a UUID.
    nodes = {item.id.int: item for item in items.values()}
    while True:
        graph = {key: [input_id.int for input_id, _ in item.inputs] for key, item in nodes.items()}
        try:
            inputs_first = list(TopologicalSorter(graph).static_order())
        except CycleError as error:
            key = next(
                key for key in error.args[1] if nodes[key].method == SupplyMethod.SUBCONTRACT
            )
            nodes[key] = replace(nodes[key], method=SupplyMethod.PURCHASE, inputs=())
        else:
            return [nodes[key] for key in reversed(inputs_first)]
