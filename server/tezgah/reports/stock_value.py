"""Today's stock at its average cost. Goods at subcontractors count, without a warehouse."""

from datetime import date
from typing import Any

from sqlalchemy import Integer, Select, cast, func, literal, null, select, union_all

from tezgah.core.clock import get_business_date
from tezgah.core.decimals import MONEY_PLACES
from tezgah.core.references import RefType
from tezgah.products.models import Product
from tezgah.reports.aggregation import Grouping, Report
from tezgah.stock.models import StockBalance
from tezgah.warehouses.models import Warehouse


def _select_balances(from_date: date, to_date: date) -> Select[*tuple[Any, ...]]:
    """The date range does not apply."""
    balances = union_all(
        select(StockBalance.product_id, StockBalance.warehouse_id, StockBalance.qty),
        select(Product.id, null(), Product.at_subcontractor_qty),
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
    return select(Product.id, Product.code.label("no"), Product.name.label("title"))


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
