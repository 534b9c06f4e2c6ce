"""Today's stock at its average cost. Goods at subcontractors count, without a warehouse."""

from datetime import date
from typing import Any

from sqlalchemy import Integer, Select, Uuid, cast, func, literal, null, select, union_all

from tezgah.core.bulk import get_table
from tezgah.core.clock import get_business_date
from tezgah.core.decimals import MONEY_PLACES
from tezgah.core.references import RefType
from tezgah.products.models import Product
from tezgah.reports.aggregation import Grouping, Report
from tezgah.stock.models import StockBalance
from tezgah.warehouses.models import Warehouse


def _select_balances(from_date: date, to_date: date) -> Select[*tuple[Any, ...]]:
    """The date range does not apply.

    The union reads plain tables, and the join to Product scopes it to the company: PostgreSQL
    cannot look up one product in a union whose members have their own conditions.
    """
    stock, products = get_table(StockBalance).c, get_table(Product).alias().c
    balances = union_all(
        select(stock.product_id, stock.warehouse_id, stock.qty),
        select(products.id, cast(null(), Uuid), products.at_subcontractor_qty),
    ).subquery()
    return (
        select(
            literal(get_business_date()).label("day"),
            Product.unit,
            Product.id.label("ref_id"),
            Product.id.label("product_id"),
            Product.category,
            balances.c.warehouse_id,
            func.round(balances.c.qty * Product.average_cost, MONEY_PLACES).label("amount"),
            balances.c.qty,
            cast(Product.average_cost.is_(None), Integer).label("unknown_cost_count"),
        )
        .join(balances, balances.c.product_id == Product.id)
        .where(balances.c.qty != 0)
    )


def _select_products() -> Select[*tuple[Any, ...]]:
    return select(
        Product.id,
        Product.code.label("no"),
        Product.name.label("title"),
        Product.code_key.label("sort_key"),
    )


STOCK_VALUE_REPORT = Report(
    select_facts=_select_balances,
    measures=("amount", "qty", "unknown_cost_count"),
    groupings={
        "warehouse": Grouping("warehouse_id", Warehouse),
        "category": Grouping("category"),
        "product": Grouping("product_id", Product, has_unit=True),
    },
    ref_type=RefType.PRODUCT,
    select_records=_select_products,
)
