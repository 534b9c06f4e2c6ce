"""Sending goods to a subcontractor, taking them back, and closing the order by hand."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from tezgah.core.decimals import COST_PLACES, ZERO, round_half_up
from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.records import lock_record
from tezgah.deliveries.models import DeliveryType
from tezgah.deliveries.notifications import notify_delivery
from tezgah.deliveries.posting import DeliveredItem, create_delivery, post_delivery
from tezgah.subcontracting.models import SubcontractOrder, SubcontractStatus
from tezgah.subcontracting.progress import add_returned_qty, refresh_progress
from tezgah.warehouses.models import Warehouse


def send_subcontract(subcontract_id: UUID, **attachments: Any) -> SubcontractOrder:
    order = _lock_unclosed_order(subcontract_id)
    if order.is_sent:
        raise ConflictError("subcontract_already_sent", f"order {order.no} is {order.status}")
    order.is_sent = True
    item = DeliveredItem(order.id, order.sent_product, order.sent_qty)
    _deliver_item(order, DeliveryType.SUBCONTRACT_OUT, order.warehouse, item, **attachments)
    order.sent_unit_cost = order.sent_product.average_cost
    return order


def receive_subcontract(subcontract_id: UUID, qty: Decimal, **attachments: Any) -> SubcontractOrder:
    """Take back qty of the return product. More than expected is accepted, and closes the order."""
    order = _lock_unclosed_order(subcontract_id)
    if not order.is_sent:
        raise ConflictError("subcontract_not_sent", f"order {order.no} is a draft")
    item = DeliveredItem(order.id, order.return_product, qty, _compute_return_cost(order, qty))
    amount = add_returned_qty(order, qty)
    _deliver_item(
        order,
        DeliveryType.SUBCONTRACT_IN,
        order.return_warehouse,
        item,
        amount=amount,
        **attachments,
    )
    return order


def close_subcontract(
    subcontract_id: UUID, reason: str, unprocessed_qty: Decimal | None = None
) -> SubcontractOrder:
    """Close the order; unprocessed_qty returns to the source warehouse, and the rest is loss."""
    order = _lock_unclosed_order(subcontract_id)
    order.close_reason = reason
    if not unprocessed_qty:
        refresh_progress(order)
        return order
    if unprocessed_qty > order.at_subcontractor_qty:
        raise InvalidInputError(
            "exceeds_at_subcontractor_qty",
            f"unprocessedQty {unprocessed_qty} exceeds {order.at_subcontractor_qty}",
            field="unprocessedQty",
        )
    order.unprocessed_qty = unprocessed_qty
    item = DeliveredItem(order.id, order.sent_product, unprocessed_qty, order.sent_unit_cost)
    _deliver_item(order, DeliveryType.SUBCONTRACT_IN, order.warehouse, item, is_unprocessed=True)
    return order


def _lock_unclosed_order(subcontract_id: UUID) -> SubcontractOrder:
    order = lock_record(SubcontractOrder, subcontract_id)
    if order.status == SubcontractStatus.CLOSED:
        raise ConflictError("supply_order_closed", f"order {order.no} is closed")
    return order


def _deliver_item(
    order: SubcontractOrder,
    delivery_type: DeliveryType,
    warehouse: Warehouse,
    item: DeliveredItem,
    **values: Any,
) -> None:
    notify_delivery(order, delivery_type, [item])
    delivery = create_delivery(order, delivery_type, warehouse, [item], **values)
    refresh_progress(order)
    post_delivery(order, delivery, [item])


def _compute_return_cost(order: SubcontractOrder, qty: Decimal) -> Decimal | None:
    """Return the sent goods' cost per returned unit plus the fee, or None if it is unknown.

    Units beyond expected_qty add no material, so the returns never carry more than was sent.
    """
    if order.sent_unit_cost is None:
        return None
    used_sent_qty = order.sent_qty * min(qty, order.remaining_qty) / order.expected_qty
    material_cost = used_sent_qty * order.sent_unit_cost / qty
    return round_half_up(material_cost + (order.unit_fee or ZERO), COST_PLACES)
