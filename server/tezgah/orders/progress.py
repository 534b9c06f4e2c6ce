"""An order's production and shipment progress, and the status that follows from it."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload
from sqlalchemy.orm.attributes import set_committed_value

from tezgah.core.events import Resource
from tezgah.core.records import check_all_found, flush_in_bulk, lock_record, lock_rows
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.orders.models import CustomerOrder, OrderLine, OrderStatus


def lock_order(order_id: UUID) -> CustomerOrder:
    """Lock an order until commit, and read it with its lines."""
    return lock_record(CustomerOrder, order_id, selectinload(CustomerOrder.lines))


def lock_order_lines(order_line_ids: Iterable[UUID | None]) -> dict[UUID, OrderLine]:
    """Lock the lines' orders until commit, and return the lines as they are under the lock."""
    line_ids = {line_id for line_id in order_line_ids if line_id}
    if not line_ids:
        return {}
    has_line = CustomerOrder.id.in_(select(OrderLine.order_id).where(OrderLine.id.in_(line_ids)))
    lock_rows(CustomerOrder, has_line)
    statement = select(CustomerOrder).where(has_line).options(selectinload(CustomerOrder.lines))
    lines = {}
    for order in db.session.scalars(statement.execution_options(populate_existing=True)):
        for line in order.lines:
            if line.id in line_ids:
                set_committed_value(line, "order", order)
                lines[line.id] = line
    check_all_found(OrderLine, line_ids, lines)
    return lines


def save_line_production(lines: Sequence[OrderLine]) -> None:
    """Write planned_qty and produced_qty of locked lines, and their orders' status."""
    flush_in_bulk(lines, ["planned_qty", "produced_qty"])
    orders = list({line.order for line in lines})
    for order in orders:
        refresh_order_status(order)
    flush_in_bulk(orders, ["status"])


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
