"""Reads how each product is obtained: its recipe, last subcontract or last purchase."""

from collections import defaultdict
from collections.abc import Collection
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Text, select, true
from sqlalchemy.orm import aliased

from tezgah.accounts.models import Account
from tezgah.core.context import get_company_id
from tezgah.extensions import db
from tezgah.products.models import Product, RecipeLine, RecipeStep
from tezgah.purchasing.models import PurchaseLine, PurchaseOrder, PurchaseStatus
from tezgah.subcontracting.models import SubcontractOrder

Components = list[tuple[UUID, Decimal]]


def list_recipes() -> dict[UUID, Components]:
    """Return the (component_id, qty_per_unit) of each product with components or steps."""
    recipes: dict[UUID, Components] = defaultdict(list)
    # An id stands in many lines, and parsing it each time would be most of the work.
    parse_id = cache(UUID)
    lines = select(
        RecipeLine.product_id.cast(Text),
        RecipeLine.component_id.cast(Text),
        RecipeLine.qty_per_unit,
    )
    for product_id, component_id, qty_per_unit in db.session.execute(lines):
        recipes[parse_id(product_id)].append((parse_id(component_id), qty_per_unit))
    first_steps = select(RecipeStep.product_id.cast(Text)).where(RecipeStep.seq == 1)
    for product_id in db.session.scalars(first_steps):
        recipes.setdefault(parse_id(product_id), [])
    return dict(recipes)


def list_recipe_tree(product_id: UUID) -> dict[UUID, Components]:
    """Return the components of product_id and of every product under it; a leaf has none."""
    lines = RecipeLine.__table__.c
    select_lines = select(lines.product_id, lines.component_id, lines.qty_per_unit, lines.position)
    tree = select_lines.where(
        lines.company_id == get_company_id(), lines.product_id == product_id
    ).cte(recursive=True)
    tree = tree.union(select_lines.where(lines.product_id == tree.c.component_id))
    recipes: dict[UUID, Components] = {product_id: []}
    for line in db.session.execute(select(tree).order_by(tree.c.position)):
        recipes.setdefault(line.product_id, []).append((line.component_id, line.qty_per_unit))
        recipes.setdefault(line.component_id, [])
    return recipes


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
