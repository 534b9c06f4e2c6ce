"""Posted sales without VAT, and their gross margin. A reversing receipt counts on its own day."""

from datetime import date
from typing import Any

from sqlalchemy import Integer, Select, case, cast, select

from tezgah.accounts.models import Account
from tezgah.core.references import RefType
from tezgah.products.models import Product
from tezgah.reports.aggregation import Grouping, Report
from tezgah.sales.models import SalesReceipt, SalesReceiptLine


def _select_sold_lines(from_date: date, to_date: date) -> Select[*tuple[Any, ...]]:
    """A line of unknown cost is left out of the margin, and counted.

    The joins are outer so that PostgreSQL drops those that a grouping does not read.
    """
    has_cost = SalesReceiptLine.cost_amount.is_not(None)
    return (
        select(
            SalesReceiptLine.date.label("day"),
            Product.unit,
            SalesReceiptLine.receipt_id.label("ref_id"),
            SalesReceipt.account_id,
            SalesReceiptLine.product_id,
            SalesReceiptLine.amount,
            SalesReceiptLine.qty,
            (SalesReceiptLine.amount - SalesReceiptLine.cost_amount).label("margin"),
            case((has_cost, SalesReceiptLine.amount)).label("costed_amount"),
            cast(~has_cost, Integer).label("unknown_cost_count"),
        )
        .select_from(SalesReceiptLine)
        .outerjoin(SalesReceipt, SalesReceipt.id == SalesReceiptLine.receipt_id)
        .outerjoin(Product, Product.id == SalesReceiptLine.product_id)
        .where(SalesReceiptLine.date.between(from_date, to_date))
    )


def _select_receipts() -> Select[*tuple[Any, ...]]:
    statement = select(SalesReceipt.id, SalesReceipt.no, Account.name.label("title"))
    return statement.join(SalesReceipt.account)


SALES_REPORT = Report(
    select_facts=_select_sold_lines,
    measures=("amount", "qty", "margin", "costed_amount", "unknown_cost_count"),
    groupings={
        "day": Grouping("day"),
        "customer": Grouping("account_id", Account),
        "product": Grouping("product_id", Product, has_unit=True),
    },
    ref_type=RefType.SALES_RECEIPT,
    select_records=_select_receipts,
)
