"""Received goods at their line price, without VAT. A reversal lowers its delivery's day."""

from datetime import date
from typing import Any

from sqlalchemy import Date, Select, func, select

from tezgah.accounts.models import Account
from tezgah.core.clock import to_business_time
from tezgah.core.references import RefType
from tezgah.deliveries.models import Delivery, DeliveryLine
from tezgah.products.models import Product
from tezgah.purchasing.models import PurchaseOrder
from tezgah.reports.aggregation import Grouping, Report


def _select_received_lines(from_date: date, to_date: date) -> Select[*tuple[Any, ...]]:
    """The joins are outer so that PostgreSQL drops those that a grouping does not read."""
    day = func.date(to_business_time(DeliveryLine.created_at), type_=Date)
    qty = DeliveryLine.qty - DeliveryLine.reversed_qty
    return (
        select(
            day.label("day"),
            Product.unit,
            Delivery.parent_id.label("ref_id"),
            PurchaseOrder.account_id,
            DeliveryLine.product_id,
            DeliveryLine.amount,
            qty.label("qty"),
        )
        .select_from(DeliveryLine)
        .outerjoin(Delivery, Delivery.id == DeliveryLine.delivery_id)
        .outerjoin(PurchaseOrder, PurchaseOrder.id == Delivery.parent_id)
        .outerjoin(Product, Product.id == DeliveryLine.product_id)
        .where(
            DeliveryLine.amount.is_not(None),
            day.between(from_date, to_date),
            qty > 0,
        )
    )


def _select_purchases() -> Select[*tuple[Any, ...]]:
    statement = select(PurchaseOrder.id, PurchaseOrder.no, Account.name.label("title"))
    return statement.join(PurchaseOrder.account)


PURCHASING_REPORT = Report(
    select_facts=_select_received_lines,
    measures=("amount", "qty"),
    groupings={
        "day": Grouping("day"),
        "supplier": Grouping("account_id", Account),
        "product": Grouping("product_id", Product, has_unit=True),
    },
    ref_type=RefType.PURCHASE,
    select_records=_select_purchases,
)
