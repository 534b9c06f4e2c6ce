"""Reversing a subcontract's dispatch, return or unprocessed return."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from tezgah.core.decimals import QUANTITY_PLACES, ZERO, round_quantity
from tezgah.core.errors import ConflictError
from tezgah.core.records import get_record, lock_record
from tezgah.deliveries.models import Delivery, DeliveryType
from tezgah.deliveries.orders import check_not_closed
from tezgah.deliveries.posting import post_delivery_reversal, resolve_reversed_qtys
from tezgah.subcontracting.models import SubcontractOrder
from tezgah.subcontracting.progress import add_returned_qty, refresh_progress

SMALLEST_QTY = Decimal(1).scaleb(-QUANTITY_PLACES)


def reverse_subcontract_delivery(
    subcontract_id: UUID, delivery_id: UUID, reason: str, lines: list[dict[str, Any]] | None
) -> Delivery:
    order = lock_record(SubcontractOrder, subcontract_id)
    delivery = get_record(Delivery, delivery_id)
    qtys = resolve_reversed_qtys(delivery, lines)
    qty, amount = qtys[order.id], ZERO
    if delivery.parent_type == DeliveryType.SUBCONTRACT_OUT:
        _reverse_dispatch(order, qty)
    elif delivery.is_unprocessed:
        _reverse_unprocessed_return(order, qty)
    else:
        amount = -add_returned_qty(order, -qty)
    refresh_progress(order)
    post_delivery_reversal(order, delivery, qtys, amount, reason)
    return delivery


def _reverse_dispatch(order: SubcontractOrder, qty: Decimal) -> None:
    """All of sent_qty makes the order a draft again; a part lowers expected_qty in proportion."""
    check_not_closed(order)
    sent_qty = order.sent_qty - qty
    if qty > order.at_subcontractor_qty or (order.returned_qty and not sent_qty):
        raise ConflictError(
            "subcontract_has_returns",
            f"qty {qty} includes goods that have returned; reverse the returns first",
        )
    if not sent_qty:
        order.is_sent = False
        return
    expected_qty = round_quantity(order.expected_qty * sent_qty / order.sent_qty)
    order.expected_qty = max(expected_qty, order.returned_qty, SMALLEST_QTY)
    order.sent_qty = sent_qty


def _reverse_unprocessed_return(order: SubcontractOrder, qty: Decimal) -> None:
    """A part becomes loss; all of it undoes the manual close that posted it."""
    order.unprocessed_qty -= qty
    if not order.unprocessed_qty:
        order.close_reason = None
