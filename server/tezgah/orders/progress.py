"""An order's production and shipment progress, and the status that follows from it."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import selectinload

from tezgah.core.events import Resource
from tezgah.core.records import check_all_found, get_record, lock_record
from tezgah.core.transaction import mark_changed
from tezgah.orders.models import CustomerOrder, OrderLine, OrderStatus


def lock_order(order_id: UUID) -> CustomerOrder:
    """Lock an order until commit, and read it with its lines."""
    return lock_record(CustomerOrder, order_id, selectinload(CustomerOrder.lines))


def lock_order_line(order_line_id: UUID) -> OrderLine:
    """Lock the line's order until commit, and return the line as it is under the lock."""
    order = lock_order(get_record(OrderLine, order_line_id).order_id)
    lines = {line.id: line for line in order.lines}
    check_all_found(OrderLine, [order_line_id], lines)
    return lines[order_line_id]


def set_line_production(line: OrderLine, *, planned_qty: Decimal, produced_qty: Decimal) -> None:
    """Store the totals of the work orders of a line that lock_order_line returned."""
    line.planned_qty = planned_qty
    line.produced_qty = produced_qty
    refresh_order_status(line.order)


def refresh_order_status(order: CustomerOrder) -> None:
    order.status = _derive_status(order)
    mark_changed(Resource.ORDERS)


def _derive_status(order: CustomerOrder) -> OrderStatus:
    if order.status == OrderStatus.CANCELLED:
        return OrderStatus.CANCELLED
    if order.is_closed_short or all(line.shipped_qty >= line.qty for line in order.lines):
        return OrderStatus.COMPLETED
    if any(line.shipped_qty for line in order.lines):
        return OrderStatus.PARTIALLY_SHIPPED
    if any(line.has_live_work_order for line in order.lines):
        return OrderStatus.IN_PRODUCTION
    return OrderStatus.OPEN
