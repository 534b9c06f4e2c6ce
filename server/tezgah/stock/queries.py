"""Reads of balances and movements."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, cast, exists, func, or_, select, text

from tezgah.core.bulk import get_table
from tezgah.core.clock import match_date_range
from tezgah.core.decimals import ZERO
from tezgah.core.identity import Member
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.search import match_joined_search, match_search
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

STOCK_SORT_KEYS = (~Product.is_critical, Product.name, Product.id)
MOVEMENT_SORT_KEYS = (StockMovement.created_at, StockMovement.id)

# Tables, unlike models, get no company filter, which would slow down each of these lookups.
# They are read only through the id of a filtered row.
_BALANCES = get_table(StockBalance)
_DOCUMENTS = get_table(StockDocument)
_MEMBERS = get_table(Member)
_WAREHOUSES = get_table(Warehouse)

_BALANCE_OBJECT = func.json_build_object(
    *(text("'warehouse_id'"), _BALANCES.c.warehouse_id),
    *(text("'warehouse_name'"), _WAREHOUSES.c.name),
    *(text("'qty'"), cast(_BALANCES.c.qty, Text)),
)
# A product's non-zero balances as a JSON array, by warehouse name.
_WAREHOUSE_BALANCES = func.to_json(
    func.array(
        select(_BALANCE_OBJECT)
        .join_from(_BALANCES, _WAREHOUSES, _WAREHOUSES.c.id == _BALANCES.c.warehouse_id)
        .where(_BALANCES.c.product_id == Product.id, _BALANCES.c.qty != 0)
        .order_by(_WAREHOUSES.c.name)
        .scalar_subquery()
    )
)

_STOCK_ITEMS = select(
    Product.id.label("product_id"),
    Product.code.label("product_code"),
    Product.name.label("product_name"),
    Product.unit,
    Product.active,
    Product.total_qty,
    Product.at_subcontractor_qty,
    Product.critical_level,
    Product.is_critical,
    _WAREHOUSE_BALANCES.label("warehouses"),
)
_IS_LISTED = or_(Product.active, Product.total_qty != 0, Product.at_subcontractor_qty != 0)

_DOCUMENT_TYPE = select(_DOCUMENTS.c.type).where(_DOCUMENTS.c.id == StockMovement.ref_id)
_MOVEMENTS = (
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
        _DOCUMENT_TYPE.scalar_subquery()
        .is_not_distinct_from(StockDocumentType.COUNT)
        .label("is_count"),
        StockMovement.created_at,
        Product.code.label("product_code"),
        Product.name.label("product_name"),
        Product.unit,
        _WAREHOUSES.c.name.label("warehouse_name"),
        _MEMBERS.c.user_id,
        _MEMBERS.c.name.label("user_name"),
    )
    .join(Product, Product.id == StockMovement.product_id)
    .join(_WAREHOUSES, _WAREHOUSES.c.id == StockMovement.warehouse_id)
    .join(_MEMBERS, _MEMBERS.c.id == StockMovement.member_id)
)


def list_stock(page: PageRequest, **filters: Any) -> Page[Any]:
    """List products, critical ones first."""
    return paginate(select_stock(**filters), page, STOCK_SORT_KEYS)


def select_stock(
    search: str | None = None,
    product_id: UUID | None = None,
    warehouse_id: UUID | None = None,
    critical: bool | None = None,
) -> Select[*tuple[Any, ...]]:
    """Select products with their balances; qty is that of warehouse_id, or else the total."""
    statement = _STOCK_ITEMS.where(match_search(search, Product.search_text))
    qty = _select_balance(warehouse_id) if warehouse_id else Product.total_qty
    if product_id:
        statement = statement.where(Product.id == product_id)
    elif warehouse_id:
        has_stock = exists().where(
            StockBalance.product_id == Product.id,
            StockBalance.warehouse_id == warehouse_id,
            StockBalance.qty != 0,
        )
        statement = statement.where(has_stock)
    else:
        statement = statement.where(_IS_LISTED)
    if critical is not None:
        statement = statement.where(Product.is_critical == critical)
    return statement.add_columns(qty.label("qty"))


def _select_balance(warehouse_id: UUID) -> ColumnElement[Decimal]:
    balance = select(StockBalance.qty).where(
        StockBalance.product_id == Product.id, StockBalance.warehouse_id == warehouse_id
    )
    return func.coalesce(balance.scalar_subquery(), ZERO)


def count_critical_products() -> int:
    return db.session.scalar(select(func.count(Product.id)).where(Product.is_critical)) or 0


def list_warehouse_balances(product_id: UUID) -> Any:
    return db.session.scalar(
        select(_WAREHOUSE_BALANCES).select_from(Product).where(Product.id == product_id)
    )


def get_available_qtys(product_ids: Collection[UUID], warehouse_id: UUID) -> dict[UUID, Decimal]:
    """Return the balance of each of product_ids in the warehouse."""
    rows = db.session.execute(
        select(StockBalance.product_id, StockBalance.qty).where(
            StockBalance.product_id.in_(product_ids), StockBalance.warehouse_id == warehouse_id
        )
    )
    return dict.fromkeys(product_ids, ZERO) | {row.product_id: row.qty for row in rows}


def list_movements(page: PageRequest, **filters: Any) -> Page[Any]:
    return paginate(select_movements(**filters), page, MOVEMENT_SORT_KEYS, descending=True)


def select_movements(
    search: str | None = None,
    product_id: UUID | None = None,
    warehouse_id: UUID | None = None,
    type: MovementType | None = None,
    from_date: date | None = None,
    to_date: date | None = None,
) -> Select[*tuple[Any, ...]]:
    statement = _MOVEMENTS.where(
        match_joined_search(search, {Product: StockMovement.product_id}),
        *match_date_range(StockMovement.created_at, from_date, to_date),
    )
    if product_id:
        statement = statement.where(StockMovement.product_id == product_id)
    if warehouse_id:
        statement = statement.where(StockMovement.warehouse_id == warehouse_id)
    if type:
        statement = statement.where(StockMovement.type == type)
    return statement
