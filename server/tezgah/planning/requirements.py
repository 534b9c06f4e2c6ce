"""What is short, and the document that would cover each shortage."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import replace
from decimal import Decimal
from typing import Any
from uuid import UUID

from tezgah.core.context import get_member
from tezgah.core.decimals import ZERO, round_quantity
from tezgah.core.modules import Module
from tezgah.core.records import get_record, get_records
from tezgah.core.references import RefType
from tezgah.exports.snapshot import begin_snapshot
from tezgah.planning.flows import list_flows
from tezgah.planning.netting import Flow, PlanItem, Shortage, SupplyMethod, compute_shortages
from tezgah.planning.sources import (
    list_components,
    list_last_purchases,
    list_products_at_risk,
    list_supply_tree,
)
from tezgah.products.models import Product, Unit
from tezgah.subcontracting.models import SubcontractOrder

METHOD_MODULES = {
    SupplyMethod.WORK_ORDER: Module.PRODUCTION,
    SupplyMethod.SUBCONTRACT: Module.SUBCONTRACTING,
    SupplyMethod.PURCHASE: Module.PURCHASING,
}


def list_requirements(method: SupplyMethod | None = None) -> list[dict[str, Any]]:
    """Return the shortages that the member's modules can cover, by product name."""
    methods = [
        name
        for name, module in METHOD_MODULES.items()
        if method in (None, name) and get_member().has_module(module)
    ]
    begin_snapshot()
    shortages = [
        (product, shortage)
        for product, shortage in _compute_product_shortages()
        if shortage.item.method in methods
    ]
    products_by_method = defaultdict(list)
    for product, shortage in shortages:
        products_by_method[shortage.item.method].append(product)
    purchases = list_last_purchases(
        [product.id for product in products_by_method[SupplyMethod.PURCHASE]]
    )
    subcontracts = get_records(
        SubcontractOrder,
        [product.subcontract_id for product in products_by_method[SupplyMethod.SUBCONTRACT]],
    )
    return [
        _build_requirement(
            product, shortage, purchases.get(product.id), subcontracts.get(product.subcontract_id)
        )
        for product, shortage in shortages
    ]


def get_projection(product_id: UUID) -> dict[str, Decimal]:
    """Return the product's stock once every open document is fulfilled, and the main causes."""
    product = get_record(Product, product_id)
    flows = list_flows(product_id)
    demand = [flow for flow in flows if flow.qty < 0]
    supply = [flow for flow in flows if flow.qty > 0]
    return {
        "on_order_qty": _sum_flows(supply, RefType.PURCHASE),
        "in_production_qty": _sum_flows(supply, RefType.WORK_ORDER),
        "expected_return_qty": _sum_flows(supply, RefType.SUBCONTRACT),
        "work_order_need_qty": -_sum_flows(demand, RefType.WORK_ORDER),
        "unshipped_qty": -_sum_flows(demand, RefType.ORDER),
        "unsent_qty": -_sum_flows(demand, RefType.SUBCONTRACT),
        "projected_qty": product.total_qty + sum((flow.qty for flow in flows), ZERO),
    }


def _compute_product_shortages() -> list[tuple[Any, Shortage]]:
    """Only a shortage adds demand, so netting reads just what lies under the direct ones."""
    flows = list_flows()
    products = list_supply_tree(_list_directly_short_ids(flows))
    components = list_components([product.id for product in products if product.has_recipe])
    items = {
        product.id: _build_item(product, components.get(product.id, ())) for product in products
    }
    shortages = {shortage.item.id: shortage for shortage in compute_shortages(items, flows)}
    return [(product, shortages[product.id]) for product in products if product.id in shortages]


def _list_directly_short_ids(flows: Sequence[Flow]) -> list[UUID]:
    """Return the products that are short before any suggestion consumes them."""
    products = list_products_at_risk({flow.product_id for flow in flows if flow.qty < 0})
    items = {product.id: replace(_build_item(product, ()), inputs=()) for product in products}
    return [shortage.item.id for shortage in compute_shortages(items, flows)]


def _build_item(product: Any, components: Sequence[tuple[UUID, Decimal]]) -> PlanItem:
    """An inactive product cannot be ordered or made, so it needs no reserve and no inputs."""
    method, inputs = SupplyMethod.PURCHASE, components
    if product.has_recipe:
        method = SupplyMethod.WORK_ORDER
    elif product.subcontract_id:
        method = SupplyMethod.SUBCONTRACT
        inputs = [(product.sent_product_id, product.sent_qty / product.expected_qty)]
    return PlanItem(
        id=product.id,
        code=product.code,
        stock_qty=product.total_qty,
        critical_level=(product.critical_level or ZERO) if product.active else ZERO,
        is_discrete=product.unit == Unit.PIECES,
        method=method,
        inputs=inputs if product.active else (),
    )


def _build_requirement(
    product: Any, shortage: Shortage, last_purchase: Any, last_subcontract: SubcontractOrder | None
) -> dict[str, Any]:
    item = shortage.item
    order_line_ids = [flow.order_line_id for flow in shortage.flows if flow.order_line_id]
    requirement = {
        "product_id": product.id,
        "product": product,
        "is_active": product.active,
        "method": item.method,
        "shortage_qty": shortage.shortage_qty,
        "suggested_qty": shortage.suggested_qty,
        "stock_qty": item.stock_qty,
        "critical_level": item.critical_level,
        "flows": shortage.flows,
        "order_line_id": order_line_ids[0] if len(order_line_ids) == 1 else None,
        "last_purchase": last_purchase,
    }
    if last_subcontract:
        sent_qty = (
            shortage.suggested_qty * last_subcontract.sent_qty / last_subcontract.expected_qty
        )
        requirement |= {"last_subcontract": last_subcontract, "sent_qty": round_quantity(sent_qty)}
    return requirement


def _sum_flows(flows: Iterable[Flow], ref_type: RefType) -> Decimal:
    return sum((flow.qty for flow in flows if flow.ref_type == ref_type), ZERO)
