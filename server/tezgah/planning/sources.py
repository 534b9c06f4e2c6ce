"""Reads how each product is obtained: its recipe, last subcontract or last purchase."""

from collections import defaultdict
from collections.abc import Collection
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.orm import aliased

from tezgah.accounts.models import Account
from tezgah.extensions import db
from tezgah.products.models import Product, RecipeLine, RecipeStep
from tezgah.purchasing.models import PurchaseLine, PurchaseOrder, PurchaseStatus
from tezgah.subcontracting.models import SubcontractOrder

Components = list[tuple[UUID, Decimal]]


def list_recipes() -> dict[UUID, Components]:
    """Return the (component_id, qty_per_unit) of each product with components or steps."""
    recipes: dict[UUID, Components] = defaultdict(list)
    lines = select(RecipeLine.product_id, RecipeLine.component_id, RecipeLine.qty_per_unit)
    for product_id, component_id, qty_per_unit in db.session.execute(lines):
        recipes[product_id].append((component_id, qty_per_unit))
    for product_id in db.session.scalars(select(RecipeStep.product_id).where(RecipeStep.seq == 1)):
        recipes.setdefault(product_id, [])
    return dict(recipes)


def list_last_subcontracts() -> dict[UUID, SubcontractOrder]:
    """Return, by product id, the newest subcontract from which the product has come back."""
    candidate = aliased(SubcontractOrder)
    last_id = (
        select(candidate.id)
        .where(candidate.return_product_id == Product.id, candidate.returned_qty > 0)
        .order_by(candidate.created_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    last_ids = select(last_id).select_from(Product)
    orders = db.session.scalars(select(SubcontractOrder).where(SubcontractOrder.id.in_(last_ids)))
    return {order.return_product_id: order for order in orders}


def list_last_purchases(product_ids: Collection[UUID]) -> dict[UUID, Any]:
    """Return, by product id, the supplier, price and warehouse of its newest purchase line."""
    last_line = (
        select(PurchaseLine.unit_price, PurchaseOrder.account_id, PurchaseOrder.warehouse_id)
        .join(PurchaseOrder, PurchaseOrder.id == PurchaseLine.purchase_id)
        .where(PurchaseLine.product_id == Product.id)
        .where(PurchaseOrder.status != PurchaseStatus.CANCELLED)
        .order_by(PurchaseLine.created_at.desc())
        .limit(1)
        .lateral()
    )
    rows = db.session.execute(
        select(Product.id, last_line, Account.name.label("account_name"))
        .select_from(Product)
        .join(last_line, true())
        .join(Account, Account.id == last_line.c.account_id)
        .where(Product.id.in_(product_ids))
    )
    return {row.id: row for row in rows}
