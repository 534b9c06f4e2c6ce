"""What is short, and the document that would cover each shortage."""

from collections.abc import Iterable
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tezgah.core.context import get_member
from tezgah.core.decimals import ZERO, round_quantity
from tezgah.core.modules import Module
from tezgah.core.records import get_record
from tezgah.core.references import RefType
from tezgah.extensions import db
from tezgah.planning.flows import list_flows
from tezgah.planning.netting import Flow, PlanItem, Shortage, SupplyMethod, compute_shortages
from tezgah.planning.sources import (
    Components,
    list_last_purchases,
    list_last_subcontracts,
    list_recipes,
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
    flows, recipes, subcontracts = list_flows(), list_recipes(), list_last_subcontracts()
    # Read last, so that it has every product that the rows above name.
    products = _list_products()
    items = {
        product.id: _build_item(product, recipes.get(product.id), subcontracts.get(product.id))
        for product in products
    }
    methods = [
        name
        for name, module in METHOD_MODULES.items()
        if method in (None, name) and get_member().has_module(module)
    ]
    shortages = {
        shortage.item.id: shortage
        for shortage in compute_shortages(items, flows)
        if shortage.item.method in methods
    }
    purchases = list_last_purchases(
        [
            item_id
            for item_id, shortage in shortages.items()
            if shortage.item.method == SupplyMethod.PURCHASE
        ]
    )
    return [
        _build_requirement(
            product, shortages[product.id], purchases.get(product.id), subcontracts.get(product.id)
        )
        for product in products
        if product.id in shortages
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


def _list_products() -> Any:
    columns = (Product.id, Product.code, Product.name, Product.unit, Product.active)
    statement = select(*columns, Product.total_qty, Product.critical_level)
    return db.session.execute(statement.order_by(Product.name, Product.id)).all()


def _build_item(
    product: Any, recipe: Components | None, subcontract: SubcontractOrder | None
) -> PlanItem:
    """An inactive product cannot be ordered or made, so it needs no reserve and no inputs."""
    method, inputs = SupplyMethod.PURCHASE, []
    if recipe is not None:
        method, inputs = SupplyMethod.WORK_ORDER, recipe
    elif subcontract:
        sent_qty_per_unit = subcontract.sent_qty / subcontract.expected_qty
        method, inputs = (
            SupplyMethod.SUBCONTRACT,
            [(subcontract.sent_product_id, sent_qty_per_unit)],
        )
    return PlanItem(
        id=product.id,
        code=product.code,
        stock_qty=product.total_qty,
        critical_level=(product.critical_level or ZERO) if product.active else ZERO,
        is_discrete=product.unit == Unit.PIECES,
        method=method,
        inputs=inputs if product.active else [],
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
    if item.method == SupplyMethod.SUBCONTRACT and last_subcontract:
        sent_qty = (
            shortage.suggested_qty * last_subcontract.sent_qty / last_subcontract.expected_qty
        )
        requirement |= {"last_subcontract": last_subcontract, "sent_qty": round_quantity(sent_qty)}
    return requirement


def _sum_flows(flows: Iterable[Flow], ref_type: RefType) -> Decimal:
    return sum((flow.qty for flow in flows if flow.ref_type == ref_type), ZERO)
