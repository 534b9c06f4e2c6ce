"""Reads how each product is obtained: its recipe, last subcontract or last purchase."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Select,
    SQLColumnExpression,
    exists,
    func,
    or_,
    select,
    true,
    union_all,
)

from tezgah.accounts.models import Account
from tezgah.core.bulk import match_any
from tezgah.core.context import get_company_id
from tezgah.extensions import db
from tezgah.products.models import Product, RecipeLine, RecipeStep
from tezgah.purchasing.models import PurchaseLine, PurchaseOrder, PurchaseStatus
from tezgah.subcontracting.models import SubcontractOrder

Components = list[tuple[UUID, Decimal]]


def list_products_at_risk(demanded_ids: Collection[UUID]) -> Sequence[Any]:
    """Return the products of demanded_ids, and those under their critical level or under zero."""
    is_low = Product.total_qty < func.coalesce(Product.critical_level, 0)
    statement = _select_products().where(or_(match_any(Product.id, demanded_ids), is_low))
    return db.session.execute(statement).all()


def list_supply_tree(product_ids: Collection[UUID]) -> Sequence[Any]:
    """Return the products of product_ids and, at any depth, all that supplying them consumes."""
    products, lines = Product.__table__.c, RecipeLine.__table__.c
    tree = select(products.id).where(match_any(products.id, product_ids)).cte(recursive=True)
    components = select(lines.component_id).where(lines.product_id == tree.c.id)
    sent_product = _select_last_subcontract(tree.c.id, "sent_product_id")
    inputs = union_all(components.correlate(tree), sent_product.correlate(tree)).lateral()
    tree = tree.union(select(inputs.c.component_id).select_from(tree).join(inputs, true()))
    statement = _select_products().join(tree, tree.c.id == Product.id)
    return db.session.execute(statement.order_by(Product.name, Product.id)).all()


def list_components(product_ids: Collection[UUID]) -> dict[UUID, Components]:
    """Return the (component_id, qty_per_unit) of each of product_ids."""
    lines = select(RecipeLine.product_id, RecipeLine.component_id, RecipeLine.qty_per_unit)
    components = defaultdict(list)
    for product_id, component_id, qty_per_unit in db.session.execute(
        lines.where(match_any(RecipeLine.product_id, product_ids))
    ):
        components[product_id].append((component_id, qty_per_unit))
    return components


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
        .where(match_any(Product.id, product_ids))
    )
    return {row.id: row for row in rows}


def _select_products() -> Select[*tuple[Any, ...]]:
    """Select each product's stock, whether it has a recipe, and its last subcontract."""
    has_recipe = or_(
        exists().where(RecipeLine.product_id == Product.id),
        exists().where(RecipeStep.product_id == Product.id),
    )
    column_names = ("id", "sent_product_id", "sent_qty", "expected_qty")
    subcontract = _select_last_subcontract(Product.id, *column_names).lateral()
    return (
        select(
            *(Product.id, Product.code, Product.name, Product.unit, Product.active),
            *(Product.total_qty, Product.critical_level),
            has_recipe.label("has_recipe"),
            subcontract.c.id.label("subcontract_id"),
            *subcontract.c["sent_product_id", "sent_qty", "expected_qty"],
        )
        .select_from(Product)
        .outerjoin(subcontract, true())
    )


def _select_last_subcontract(
    product_id: SQLColumnExpression[UUID], *column_names: str
) -> Select[*tuple[Any, ...]]:
    """Select the newest subcontract from which the product has come back."""
    orders = SubcontractOrder.__table__.c
    return (
        select(*(orders[name] for name in column_names))
        .where(orders.return_product_id == product_id, orders.returned_qty > 0)
        .order_by(orders.created_at.desc())
        .limit(1)
    )
