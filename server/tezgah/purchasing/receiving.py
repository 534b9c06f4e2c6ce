"""Goods receipts of purchase orders, and their reversal."""

from collections import defaultdict
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import exists, update

from tezgah.core.decimals import ZERO, compute_total, round_money
from tezgah.core.errors import InvalidInputError
from tezgah.core.fields import format_plain_decimal
from tezgah.core.records import (
    check_all_found,
    flush_in_bulk,
    get_record,
    lock_record,
    set_for_bulk_flush,
)
from tezgah.core.row_writes import combine_writes
from tezgah.deliveries.models import Delivery, DeliveryType
from tezgah.deliveries.notifications import notify_delivery
from tezgah.deliveries.orders import check_not_closed, update_posted_amount
from tezgah.deliveries.posting import (
    DeliveredItem,
    create_delivery,
    post_delivery,
    post_delivery_reversal,
    resolve_reversed_qtys,
)
from tezgah.extensions import db
from tezgah.products.models import Product
from tezgah.purchasing.models import PurchaseLine, PurchaseOrder
from tezgah.purchasing.progress import has_received_goods, save_progress
from tezgah.stock.models import MovementType, StockMovement


def receive_purchase(
    purchase_id: UUID, lines: list[dict[str, Any]], **attachments: Any
) -> PurchaseOrder:
    """Receive lines of line_id and qty; a line's ordered_qty first raises what was ordered."""
    order = lock_record(PurchaseOrder, purchase_id)
    check_not_closed(order)
    order_lines = {line.id: line for line in order.lines}
    check_all_found(PurchaseLine, [values["line_id"] for values in lines], order_lines)
    items = [
        _receive_line(order_lines[values["line_id"]], values, f"lines.{index}.qty")
        for index, values in enumerate(lines)
        if values["qty"]
    ]
    with combine_writes():
        amount = _save_received_qtys(order)
        notify_delivery(order, DeliveryType.PURCHASE, items)
    with combine_writes():
        delivery = create_delivery(
            order, DeliveryType.PURCHASE, order.warehouse, items, amount=amount, **attachments
        )
        post_delivery(order, delivery, items)
    return order


def reverse_purchase_delivery(
    purchase_id: UUID, delivery_id: UUID, reason: str, lines: list[dict[str, Any]] | None
) -> Delivery:
    """A closed order stays closed, unless nothing received is left on it."""
    order = lock_record(PurchaseOrder, purchase_id)
    delivery = get_record(Delivery, delivery_id)
    qtys = resolve_reversed_qtys(delivery, lines)
    for line in order.lines:
        line.received_qty -= qtys.get(line.id, 0)
    if not has_received_goods(order):
        order.close_reason = None
    amount = _save_received_qtys(order)
    post_delivery_reversal(order, delivery, qtys, -amount, reason)
    _refresh_delivered_amounts(order)
    _clear_reversed_costs({line.product_id for line in delivery.lines})
    return delivery


def _receive_line(line: PurchaseLine, values: dict[str, Any], field: str) -> DeliveredItem:
    qty = values["qty"]
    set_for_bulk_flush(line, qty=max(line.qty, values.get("ordered_qty", line.qty)))
    if qty > line.remaining_qty:
        raise InvalidInputError(
            "exceeds_remaining_qty",
            f"qty {qty} exceeds the remaining {line.remaining_qty} of line {line.id}",
            field=field,
            remainingQty=format_plain_decimal(line.remaining_qty),
        )
    amount = _compute_added_amount(line.received_qty, qty, line.unit_price)
    set_for_bulk_flush(line, received_qty=line.received_qty + qty)
    return DeliveredItem(line.id, line.product, qty, line.unit_price, amount)


def _compute_added_amount(earlier_qty: Decimal, qty: Decimal, unit_price: Decimal) -> Decimal:
    """Round cumulatively, as the ledger does, so that a line's deliveries add up to its total."""
    return round_money((earlier_qty + qty) * unit_price) - round_money(earlier_qty * unit_price)


def _refresh_delivered_amounts(order: PurchaseOrder) -> None:
    """A reversal changes the rounding of the line's later deliveries too."""
    unit_prices = {line.id: line.unit_price for line in order.lines}
    earlier_qtys: dict[UUID, Decimal] = defaultdict(Decimal)
    delivered_lines = [line for delivery in order.deliveries for line in delivery.lines]
    for line in delivered_lines:
        # A purchase line can be removed once all of its deliveries are reversed.
        unit_price = unit_prices.get(line.line_id, ZERO)
        line.amount = _compute_added_amount(earlier_qtys[line.line_id], line.net_qty, unit_price)
        earlier_qtys[line.line_id] += line.net_qty
    flush_in_bulk(delivered_lines, ["amount"])


def _save_received_qtys(order: PurchaseOrder) -> Decimal:
    """Store the lines' quantities and what follows from them; return the amount to credit."""
    flush_in_bulk(order.lines, ["qty", "received_qty"])
    received_total = compute_total((line.received_qty, line.unit_price) for line in order.lines)
    amount = update_posted_amount(order, received_total)
    save_progress(order)
    return amount


def _clear_reversed_costs(product_ids: set[UUID]) -> None:
    """Make the average cost unknown again where only reversed receipts had set it.

    Stock of unknown cost takes the price of its first receipt, and would keep a mistyped one.
    """
    has_receipt = exists().where(
        PurchaseLine.product_id == Product.id, PurchaseLine.received_qty > 0
    )
    has_other_costed_input = exists().where(
        StockMovement.product_id == Product.id,
        StockMovement.type.not_in([MovementType.PURCHASE_IN, MovementType.TRANSFER]),
        StockMovement.qty > 0,
        StockMovement.unit_cost.is_not(None),
        ~StockMovement.is_reversal,
    )
    db.session.execute(
        update(Product)
        .where(Product.id.in_(product_ids), Product.total_qty > 0)
        .where(~has_receipt, ~has_other_costed_input)
        .values(average_cost=None)
    )
