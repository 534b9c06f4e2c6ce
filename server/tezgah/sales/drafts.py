"""Receipts before their posting, which have no number and no effect."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy.orm import selectinload

from tezgah.accounts.models import Account
from tezgah.companies.services import resolve_vat_rate
from tezgah.core.clock import get_current_time
from tezgah.core.context import get_member
from tezgah.core.decimals import ZERO, add_vat, round_money
from tezgah.core.errors import ConflictError
from tezgah.core.events import Resource
from tezgah.core.records import add_record, get_record, lock_record
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.orders.lines import get_unit_price
from tezgah.orders.models import CustomerOrder, OrderLine
from tezgah.orders.progress import lock_order_lines
from tezgah.products.models import Product
from tezgah.products.services import get_active_products
from tezgah.sales.models import ReceiptStatus, SalesReceipt, SalesReceiptLine
from tezgah.sales.shipments import check_shipment
from tezgah.warehouses.services import get_active_warehouse


def create_draft(
    account_id: UUID,
    warehouse_id: UUID,
    lines: list[dict[str, Any]],
    vat_rate: Decimal | None = None,
) -> SalesReceipt:
    """Create a draft. The order that it ships, if any, stays locked until commit."""
    draft = SalesReceipt(
        status=ReceiptStatus.DRAFT,
        account=get_record(Account, account_id),
        warehouse=get_active_warehouse(warehouse_id),
        vat_rate=resolve_vat_rate(vat_rate),
        reversals=[],
    )
    _replace_lines(draft, lines)
    _refresh_draft(draft)
    return add_record(draft)


def update_draft(
    receipt_id: UUID,
    account_id: UUID | None = None,
    warehouse_id: UUID | None = None,
    lines: list[dict[str, Any]] | None = None,
    vat_rate: Decimal | None = None,
) -> SalesReceipt:
    draft = lock_draft(receipt_id)
    if account_id:
        draft.account = get_record(Account, account_id)
    if warehouse_id and warehouse_id != draft.warehouse_id:
        draft.warehouse = get_active_warehouse(warehouse_id)
    if vat_rate is not None:
        draft.vat_rate = vat_rate
    if lines:
        _replace_lines(draft, lines)
    _refresh_draft(draft)
    db.session.flush()
    return draft


def delete_draft(receipt_id: UUID) -> None:
    db.session.delete(lock_draft(receipt_id))
    mark_changed(Resource.SALES)


def lock_receipt(receipt_id: UUID) -> SalesReceipt:
    return lock_record(SalesReceipt, receipt_id, selectinload(SalesReceipt.lines))


def lock_draft(receipt_id: UUID) -> SalesReceipt:
    receipt = lock_receipt(receipt_id)
    if receipt.posted:
        raise ConflictError("receipt_already_posted", f"receipt {receipt.no} is already posted")
    return receipt


def _refresh_draft(draft: SalesReceipt) -> None:
    draft.total = sum((line.amount for line in draft.lines), ZERO)
    draft.grand_total = add_vat(draft.total, draft.vat_rate)
    draft.issued_at = get_current_time()
    draft.member = get_member()
    mark_changed(Resource.SALES)


def _replace_lines(draft: SalesReceipt, line_values: list[dict[str, Any]]) -> None:
    order = _lock_shipped_order(line_values)
    order_lines = {line.id: line for line in order.lines} if order else {}
    products = get_active_products(
        [values["product_id"] for values in line_values],
        already_selected_ids={line.product_id for line in draft.lines}
        | {line.product_id for line in order_lines.values()},
    )
    lines = [
        _build_line(
            products[values["product_id"]], order_lines.get(values["order_line_id"]), values, index
        )
        for index, values in enumerate(line_values)
    ]
    if order:
        check_shipment(order, draft.account.id, lines)
    draft.order = order
    draft.lines = lines


def _lock_shipped_order(line_values: list[dict[str, Any]]) -> CustomerOrder | None:
    """A receipt ships at most one order: that of its first line with an order_line_id."""
    for values in line_values:
        if line_id := values["order_line_id"]:
            return lock_order_lines([line_id])[line_id].order
    return None


def _build_line(
    product: Product, order_line: OrderLine | None, values: dict[str, Any], index: int
) -> SalesReceiptLine:
    default_price = order_line.unit_price if order_line else product.sales_price
    unit_price = get_unit_price(values, default_price, index)
    return SalesReceiptLine(
        position=index,
        product=product,
        product_id=product.id,
        order_line_id=values["order_line_id"],
        qty=values["qty"],
        unit_price=unit_price,
        amount=round_money(values["qty"] * unit_price),
    )
