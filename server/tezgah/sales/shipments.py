"""What a receipt's lines ship of a customer order."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from tezgah.core.errors import InvalidInputError
from tezgah.core.fields import format_plain_decimal
from tezgah.core.records import flush_in_bulk
from tezgah.orders.models import CustomerOrder, OrderLine
from tezgah.orders.progress import refresh_order_status
from tezgah.orders.services import check_order_pending
from tezgah.sales.models import SalesReceiptLine


def check_shipment(
    order: CustomerOrder, account_id: UUID, lines: Sequence[SalesReceiptLine]
) -> None:
    """Refuse lines that the order does not allow to be shipped to account_id."""
    check_order_pending(order)
    if account_id != order.account_id:
        raise InvalidInputError(
            "order_account_mismatch",
            f"accountId {account_id} is not the account of order {order.no}",
            field="accountId",
        )
    order_lines = {line.id: line for line in order.lines}
    shipment_qtys: dict[UUID, Decimal] = defaultdict(Decimal)
    for index, line in enumerate(lines):
        if line.order_line_id is None:
            continue
        order_line = order_lines.get(line.order_line_id)
        if order_line is None or order_line.product_id != line.product_id:
            raise InvalidInputError(
                "order_line_mismatch",
                f"orderLineId {line.order_line_id} is not a line of order {order.no} "
                f"with productId {line.product_id}",
                field=f"lines.{index}.productId",
            )
        shipment_qtys[order_line.id] += line.qty
        _check_remaining_qty(order_line, shipment_qtys[order_line.id], index)


def apply_shipment(order: CustomerOrder, lines: Sequence[SalesReceiptLine]) -> None:
    """Add the signed quantities of lines to the shipped quantities of the locked order."""
    order_lines = {line.id: line for line in order.lines}
    for line in lines:
        if line.order_line_id:
            order_lines[line.order_line_id].shipped_qty += line.qty
    flush_in_bulk(order.lines, ["shipped_qty"])
    refresh_order_status(order)


def _check_remaining_qty(order_line: OrderLine, qty: Decimal, index: int) -> None:
    if qty > order_line.remaining_qty:
        raise InvalidInputError(
            "exceeds_ordered_qty",
            f"qty {qty} exceeds remainingQty {order_line.remaining_qty} of line {order_line.id}",
            field=f"lines.{index}.qty",
            remainingQty=format_plain_decimal(order_line.remaining_qty),
        )
