from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from tezgah.accounts.models import Account
from tezgah.core.clock import match_date_range
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import get_record
from tezgah.core.search import SearchSources, match_joined_search
from tezgah.orders.line_summaries import add_line_summaries
from tezgah.sales.models import ReceiptStatus, SalesReceipt, SalesReceiptLine
from tezgah.stock.queries import get_available_qtys


def list_receipts(
    page: PageRequest,
    search: str | None = None,
    status: ReceiptStatus | None = None,
    account_id: UUID | None = None,
    order_id: UUID | None = None,
    from_date: date | None = None,
    to_date: date | None = None,
) -> Page[Any]:
    search_sources: SearchSources = {
        SalesReceipt: SalesReceipt.id,
        Account: SalesReceipt.account_id,
    }
    statement = (
        select(
            *(SalesReceipt.id, SalesReceipt.no, SalesReceipt.status, SalesReceipt.issued_at),
            *(SalesReceipt.warehouse_id, SalesReceipt.grand_total),
            Account.name.label("account_name"),
        )
        .join(SalesReceipt.account)
        .where(
            match_joined_search(search, search_sources),
            *match_date_range(SalesReceipt.issued_at, from_date, to_date),
        )
    )
    if status:
        statement = statement.where(SalesReceipt.status == status)
    if account_id:
        statement = statement.where(SalesReceipt.account_id == account_id)
    if order_id:
        statement = statement.where(SalesReceipt.order_id == order_id)
    rows = paginate(statement, page, [SalesReceipt.issued_at, SalesReceipt.id], descending=True)
    return add_line_summaries(rows, SalesReceiptLine.receipt_id)


def get_receipt(receipt_id: UUID) -> SalesReceipt:
    return get_record(
        SalesReceipt,
        receipt_id,
        joinedload(SalesReceipt.order),
        selectinload(SalesReceipt.lines),
        selectinload(SalesReceipt.reversals).selectinload(SalesReceipt.lines),
    )


def get_available_qty(product_id: UUID, warehouse_id: UUID) -> Decimal:
    return get_available_qtys([product_id], warehouse_id)[product_id]
