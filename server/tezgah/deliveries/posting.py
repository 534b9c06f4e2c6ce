"""Records deliveries and their reversals, and posts them to stock and the ledger.

The caller holds the order's lock, and keeps the order's quantities and status.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy.orm.attributes import set_committed_value

from tezgah.accounts.models import LedgerEntryType
from tezgah.accounts.posting import post_ledger_entry
from tezgah.core.bulk import insert_in_bulk
from tezgah.core.context import get_member
from tezgah.core.decimals import ZERO
from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.fields import format_plain_decimal
from tezgah.core.numbering import DocumentPrefix, allocate_document_number
from tezgah.core.records import build_record, check_all_found, flush_in_bulk
from tezgah.core.references import DocumentReference
from tezgah.deliveries.models import (
    Delivery,
    DeliveryLine,
    DeliveryReversal,
    DeliveryType,
    SupplyOrder,
)
from tezgah.media.services import attach_photos
from tezgah.products.models import Product
from tezgah.stock.models import MovementType
from tezgah.stock.posting import (
    StockChange,
    build_reversal,
    list_original_movements,
    post_stock_movements,
)
from tezgah.warehouses.models import Warehouse

MOVEMENT_TYPES = {
    DeliveryType.PURCHASE: MovementType.PURCHASE_IN,
    DeliveryType.SUBCONTRACT_OUT: MovementType.SUBCONTRACT_OUT,
    DeliveryType.SUBCONTRACT_IN: MovementType.SUBCONTRACT_IN,
}


@dataclass(frozen=True)
class DeliveredItem:
    """qty is unsigned; without unit_cost the goods move at the product's average cost."""

    line_id: UUID
    product: Product
    qty: Decimal
    unit_cost: Decimal | None = None
    amount: Decimal | None = None


def create_delivery(
    order: SupplyOrder,
    parent_type: DeliveryType,
    warehouse: Warehouse,
    items: Sequence[DeliveredItem],
    *,
    amount: Decimal = ZERO,
    is_unprocessed: bool = False,
    dispatch_note_no: str | None = None,
    photo_keys: Sequence[UUID] = (),
) -> Delivery:
    """Number and store a delivery; post_delivery then moves its stock and credits its amount."""
    attached_keys = attach_photos(photo_keys)
    # Read for the response now, since later the number's lock makes other deliveries wait.
    earlier_deliveries = list(order.deliveries) if order.has_deliveries else []
    values = {
        "no": allocate_document_number(DocumentPrefix.DELIVERY),
        "parent_type": parent_type,
        "parent_id": order.id,
        "warehouse_id": warehouse.id,
        "is_unprocessed": is_unprocessed,
        "dispatch_note_no": dispatch_note_no,
        "photo_keys": attached_keys,
        "amount": amount,
        "member_id": get_member().id,
    }
    [delivery_row] = insert_in_bulk(Delivery, [values])
    line_rows = [
        {
            "delivery_id": delivery_row["id"],
            "line_id": item.line_id,
            "position": index,
            "product_id": item.product.id,
            "qty": item.qty,
            "amount": item.amount,
        }
        for index, item in enumerate(items)
    ]
    lines = [
        build_record(DeliveryLine, **row, product=item.product)
        for row, item in zip(insert_in_bulk(DeliveryLine, line_rows), items, strict=True)
    ]
    delivery = build_record(
        Delivery, **delivery_row, warehouse=warehouse, member=get_member(), lines=lines
    )
    set_committed_value(order, "deliveries", [*earlier_deliveries, delivery])
    return delivery


def post_delivery(order: SupplyOrder, delivery: Delivery, items: Sequence[DeliveredItem]) -> None:
    """Post the delivery that create_delivery made of items."""
    sign = -1 if delivery.parent_type == DeliveryType.SUBCONTRACT_OUT else 1
    changes = [
        StockChange(
            product_id=line.product_id,
            warehouse_id=delivery.warehouse_id,
            qty=sign * line.qty,
            type=MOVEMENT_TYPES[delivery.parent_type],
            source_id=line.id,
            unit_cost=item.unit_cost,
        )
        for line, item in zip(delivery.lines, items, strict=True)
    ]
    post_stock_movements(_get_reference(order, delivery), changes)
    dispatch_note = f" · İrsaliye {delivery.dispatch_note_no}" if delivery.dispatch_note_no else ""
    _post_amount(order, delivery, -delivery.amount, note=order.no + dispatch_note)


def resolve_reversed_qtys(
    delivery: Delivery, lines: Sequence[dict[str, Any]] | None
) -> dict[UUID, Decimal]:
    """Return the quantities to reverse by line_id: those of lines, or all that is left."""
    if delivery.is_reversed:
        raise ConflictError("already_reversed", f"delivery {delivery.no} is already reversed")
    net_qtys = {line.line_id: line.net_qty for line in delivery.lines}
    if lines is None:
        return {line_id: qty for line_id, qty in net_qtys.items() if qty}
    check_all_found(DeliveryLine, [line["line_id"] for line in lines], net_qtys)
    for index, line in enumerate(lines):
        net_qty = net_qtys[line["line_id"]]
        if line["qty"] > net_qty:
            raise InvalidInputError(
                "exceeds_delivered_qty",
                f"qty {line['qty']} exceeds the unreversed {net_qty}",
                field=f"lines.{index}.qty",
                availableQty=format_plain_decimal(net_qty),
            )
    return {line["line_id"]: line["qty"] for line in lines if line["qty"]}


def post_delivery_reversal(
    order: SupplyOrder, delivery: Delivery, qtys: dict[UUID, Decimal], amount: Decimal, reason: str
) -> None:
    """Undo qtys, from resolve_reversed_qtys, at their original cost, and debit amount."""
    lines = {line.id: line for line in delivery.lines if line.line_id in qtys}
    for line in lines.values():
        line.reversed_qty += qtys[line.line_id]
    flush_in_bulk(list(lines.values()), ["reversed_qty"])
    delivery.reversals.append(DeliveryReversal(reason=reason, amount=amount, member=get_member()))
    changes = [
        build_reversal(movement, qtys[lines[movement.source_id].line_id])
        for movement in list_original_movements(list(lines))
    ]
    post_stock_movements(_get_reference(order, delivery), changes)
    _post_amount(order, delivery, amount, note=reason, is_reversal=True)


def _post_amount(
    order: SupplyOrder, delivery: Delivery, amount: Decimal, *, note: str, is_reversal: bool = False
) -> None:
    is_purchase = delivery.parent_type == DeliveryType.PURCHASE
    post_ledger_entry(
        _get_reference(order, delivery),
        account_id=order.account_id,
        amount=amount,
        type=LedgerEntryType.PURCHASE if is_purchase else LedgerEntryType.SUBCONTRACT_FEE,
        source_id=delivery.id,
        is_reversal=is_reversal,
        note=note,
    )


def _get_reference(order: SupplyOrder, delivery: Delivery) -> DocumentReference:
    return DocumentReference(order.ref_type, order.id, delivery.no)
