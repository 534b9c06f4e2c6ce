"""Received goods at their line price, without VAT. A reversal lowers its delivery's day."""

from datetime import date
from typing import Any

from sqlalchemy import Select, func, select

from tezgah.accounts.models import Account
from tezgah.core.clock import match_date_range, to_business_time
from tezgah.core.decimals import MONEY_PLACES
from tezgah.core.references import RefType
from tezgah.deliveries.models import Delivery, DeliveryLine, DeliveryType
from tezgah.products.models import Product
from tezgah.purchasing.models import PurchaseLine, PurchaseOrder
from tezgah.reports.aggregation import Grouping, Report


def _select_received_lines(from_date: date, to_date: date) -> Select[*tuple[Any, ...]]:
    qty = DeliveryLine.qty - DeliveryLine.reversed_qty
    # Rounded cumulatively, as the ledger is, so that a line's deliveries add up to its total.
    cumulative_qty = func.sum(qty).over(
        partition_by=DeliveryLine.line_id, order_by=(Delivery.created_at, Delivery.id)
    )
    cumulative_amount = func.round(cumulative_qty * PurchaseLine.unit_price, MONEY_PLACES)
    previous_amount = func.round((cumulative_qty - qty) * PurchaseLine.unit_price, MONEY_PLACES)
    return (
        select(
            func.date(to_business_time(Delivery.created_at)).label("day"),
            Product.unit,
            PurchaseOrder.id.label("ref_id"),
            PurchaseOrder.account_id,
            DeliveryLine.product_id,
            (cumulative_amount - previous_amount).label("amount"),
            qty.label("qty"),
        )
        .select_from(Delivery)
        .join(DeliveryLine, DeliveryLine.delivery_id == Delivery.id)
        .join(PurchaseLine, PurchaseLine.id == DeliveryLine.line_id)
        .join(PurchaseOrder, PurchaseOrder.id == Delivery.parent_id)
        .join(Product, Product.id == DeliveryLine.product_id)
        .where(
            Delivery.parent_type == DeliveryType.PURCHASE,
            *match_date_range(Delivery.created_at, from_date, to_date),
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
