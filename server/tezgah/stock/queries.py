"""Reads of balances and movements."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import exists, func, or_, select

from tezgah.core.clock import match_date_range
from tezgah.core.decimals import ZERO
from tezgah.core.identity import Member
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.search import match_search
from tezgah.extensions import db
from tezgah.products.models import Product
from tezgah.stock.models import (
    MovementType,
    StockBalance,
    StockDocument,
    StockDocumentType,
    StockMovement,
)
from tezgah.warehouses.models import Warehouse


def list_stock(
    page: PageRequest,
    search: str | None = None,
    product_id: UUID | None = None,
    warehouse_id: UUID | None = None,
    critical: bool | None = None,
) -> Page[dict[str, Any]]:
    """List products, critical ones first; qty is that of warehouse_id, or else the total."""
    statement = select(
        Product.id.label("product_id"),
        Product.code.label("product_code"),
        Product.name.label("product_name"),
        Product.unit,
        Product.active,
        Product.total_qty,
        Product.at_subcontractor_qty,
        Product.critical_level,
        Product.is_critical,
    ).where(match_search(search, Product.search_text))
    has_stock = exists().where(StockBalance.product_id == Product.id, StockBalance.qty != 0)
    if product_id:
        statement = statement.where(Product.id == product_id)
    elif warehouse_id:
        statement = statement.where(has_stock.where(StockBalance.warehouse_id == warehouse_id))
    else:
        statement = statement.where(
            or_(Product.active, Product.total_qty != 0, Product.at_subcontractor_qty != 0)
        )
    if critical is not None:
        statement = statement.where(Product.is_critical == critical)

    products = paginate(statement, page, [~Product.is_critical, Product.name, Product.id])
    balances = list_warehouse_balances([product.product_id for product in products.items])
    items = [
        {
            **product._asdict(),
            "warehouses": balances[product.product_id],
            "qty": _sum_balances(balances[product.product_id], warehouse_id),
        }
        for product in products.items
    ]
    return Page(items, products.next_cursor)


def count_critical_products() -> int:
    return db.session.scalar(select(func.count(Product.id)).where(Product.is_critical)) or 0


def list_warehouse_balances(product_ids: Collection[UUID]) -> dict[UUID, list[Any]]:
    """Return the non-zero balances of each product, by warehouse name."""
    rows = db.session.execute(
        select(
            StockBalance.product_id,
            StockBalance.warehouse_id,
            StockBalance.qty,
            Warehouse.name.label("warehouse_name"),
        )
        .join(Warehouse, Warehouse.id == StockBalance.warehouse_id)
        .where(StockBalance.product_id.in_(product_ids), StockBalance.qty != 0)
        .order_by(Warehouse.name)
    )
    balances = defaultdict(list)
    for row in rows:
        balances[row.product_id].append(row)
    return balances


def get_available_qtys(product_ids: Collection[UUID], warehouse_id: UUID) -> dict[UUID, Decimal]:
    """Return the balance of each of product_ids in the warehouse."""
    rows = db.session.execute(
        select(StockBalance.product_id, StockBalance.qty).where(
            StockBalance.product_id.in_(product_ids), StockBalance.warehouse_id == warehouse_id
        )
    )
    return dict.fromkeys(product_ids, ZERO) | {row.product_id: row.qty for row in rows}


def list_movements(
    page: PageRequest,
    search: str | None = None,
    product_id: UUID | None = None,
    warehouse_id: UUID | None = None,
    type: MovementType | None = None,
    from_date: date | None = None,
    to_date: date | None = None,
) -> Page[Any]:
    document_type = select(StockDocument.type).where(StockDocument.id == StockMovement.ref_id)
    is_count = document_type.scalar_subquery().is_not_distinct_from(StockDocumentType.COUNT)
    statement = (
        select(
            StockMovement.id,
            StockMovement.product_id,
            StockMovement.warehouse_id,
            StockMovement.qty,
            StockMovement.type,
            StockMovement.ref_type,
            StockMovement.ref_id,
            StockMovement.ref_no,
            StockMovement.is_reversal,
            is_count.label("is_count"),
            StockMovement.created_at,
            Product.code.label("product_code"),
            Product.name.label("product_name"),
            Product.unit,
            Warehouse.name.label("warehouse_name"),
            Member.user_id,
            Member.name.label("user_name"),
        )
        .join(Product, Product.id == StockMovement.product_id)
        .join(Warehouse, Warehouse.id == StockMovement.warehouse_id)
        .join(Member, Member.id == StockMovement.member_id)
        .where(
            match_search(search, Product.search_text),
            *match_date_range(StockMovement.created_at, from_date, to_date),
        )
    )
    if product_id:
        statement = statement.where(StockMovement.product_id == product_id)
    if warehouse_id:
        statement = statement.where(StockMovement.warehouse_id == warehouse_id)
    if type:
        statement = statement.where(StockMovement.type == type)
    return paginate(statement, page, [StockMovement.created_at, StockMovement.id], descending=True)


def _sum_balances(balances: list[Any], warehouse_id: UUID | None) -> Decimal:
    return sum((row.qty for row in balances if warehouse_id in (None, row.warehouse_id)), ZERO)
