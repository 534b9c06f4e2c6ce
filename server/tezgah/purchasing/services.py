"""Creating, editing, closing and cancelling purchase orders."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from tezgah.accounts.models import Account
from tezgah.companies.services import resolve_vat_rate
from tezgah.core.decimals import ZERO
from tezgah.core.errors import ConflictError
from tezgah.core.numbering import DocumentPrefix, allocate_document_number
from tezgah.core.records import (
    add_record,
    get_record,
    lock_record,
    update_record,
)
from tezgah.deliveries.orders import check_not_closed, check_unchanged
from tezgah.extensions import db
from tezgah.products.services import get_active_products
from tezgah.purchasing.lines import replace_lines
from tezgah.purchasing.models import PurchaseLine, PurchaseOrder, PurchaseStatus
from tezgah.purchasing.progress import has_received_goods, refresh_progress, save_progress
from tezgah.warehouses.services import get_active_warehouse


def create_purchase(
    account_id: UUID,
    warehouse_id: UUID,
    lines: list[dict[str, Any]],
    vat_rate: Decimal | None = None,
    **values: Any,
) -> PurchaseOrder:
    """Create an open order of lines with product_id, qty and unit_price."""
    products = get_active_products([line["product_id"] for line in lines])
    order = PurchaseOrder(
        account=get_record(Account, account_id),
        warehouse=get_active_warehouse(warehouse_id),
        vat_rate=resolve_vat_rate(vat_rate),
        lines=[
            PurchaseLine(
                **line, position=index, product=products[line["product_id"]], received_qty=ZERO
            )
            for index, line in enumerate(lines)
        ],
        **values,
    )
    refresh_progress(order)
    order.no = allocate_document_number(DocumentPrefix.PURCHASE)
    return add_record(order)


def update_purchase(
    purchase_id: UUID, lines: list[dict[str, Any]] | None = None, **values: Any
) -> PurchaseOrder:
    """Update the order. lines replaces all of its lines; one with an id edits that line."""
    order = lock_record(PurchaseOrder, purchase_id)
    check_not_closed(order)
    if order.deliveries:
        locked_fields = {"account_id": "accountId", "warehouse_id": "warehouseId"}
        check_unchanged(order, values, locked_fields, "locked_by_delivery")
    if has_received_goods(order):
        check_unchanged(order, values, {"vat_rate": "vatRate"}, "price_locked")
    if "account_id" in values:
        get_record(Account, values["account_id"])
    if values.get("warehouse_id", order.warehouse_id) != order.warehouse_id:
        get_active_warehouse(values["warehouse_id"])
    if lines:
        replace_lines(order, lines)
    update_record(order, values)
    db.session.expire_all()
    save_progress(order)
    return order


def close_purchase(purchase_id: UUID, reason: str) -> PurchaseOrder:
    """Close a partly received order without its remainder."""
    order = lock_record(PurchaseOrder, purchase_id)
    if order.status != PurchaseStatus.PARTIAL:
        raise ConflictError("purchase_not_partial", f"order {order.no} is {order.status}")
    return _set_close_reason(order, reason)


def cancel_purchase(purchase_id: UUID, reason: str) -> PurchaseOrder:
    order = lock_record(PurchaseOrder, purchase_id)
    check_not_closed(order)
    if has_received_goods(order):
        raise ConflictError("purchase_has_receipts", f"order {order.no} has received goods")
    return _set_close_reason(order, reason)


def reopen_purchase(purchase_id: UUID) -> PurchaseOrder:
    """Undo close_purchase or cancel_purchase."""
    order = lock_record(PurchaseOrder, purchase_id)
    if not order.close_reason:
        raise ConflictError("supply_order_not_closed", f"order {order.no} was not closed by hand")
    return _set_close_reason(order, None)


def _set_close_reason(order: PurchaseOrder, reason: str | None) -> PurchaseOrder:
    order.close_reason = reason
    save_progress(order)
    return order
