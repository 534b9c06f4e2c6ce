from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.deliveries.orders import select_orders
from tezgah.extensions import db
from tezgah.purchasing.models import PurchaseLine, PurchaseOrder, PurchaseStatus

PURCHASE_SORT_KEYS = (PurchaseOrder.created_at, PurchaseOrder.id)


def select_purchases(
    search: str | None = None,
    account_id: UUID | None = None,
    statuses: Sequence[PurchaseStatus] = (),
    due_by: date | None = None,
) -> Select[PurchaseOrder]:
    statement = select_orders(PurchaseOrder, search, account_id, due_by)
    return statement.where(PurchaseOrder.status.in_(statuses)) if statuses else statement


def list_purchases(page: PageRequest, **filters: Any) -> Page[PurchaseOrder]:
    return paginate(select_purchases(**filters), page, PURCHASE_SORT_KEYS, descending=True)


def find_last_price(product_id: UUID, account_id: UUID | None = None) -> Decimal | None:
    """Return the product's last ordered price from account_id, or else from any supplier."""
    statement = (
        select(PurchaseLine.unit_price)
        .join(PurchaseOrder, PurchaseOrder.id == PurchaseLine.purchase_id)
        .where(PurchaseLine.product_id == product_id)
        .where(PurchaseOrder.status != PurchaseStatus.CANCELLED)
        .order_by(PurchaseLine.created_at.desc())
        .limit(1)
    )
    if account_id:
        supplier_price = db.session.scalar(statement.where(PurchaseOrder.account_id == account_id))
        if supplier_price is not None:
            return supplier_price
    return db.session.scalar(statement)
