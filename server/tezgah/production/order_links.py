"""The link between work orders and customer order lines."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import contains_eager

from tezgah.core.decimals import ZERO
from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.extensions import db
from tezgah.orders.models import PENDING_ORDER_STATUSES, CustomerOrder, OrderLine
from tezgah.orders.progress import save_line_production
from tezgah.production.models import WorkOrder, WorkOrderStatus


def list_linkable_lines(page: PageRequest, product_id: UUID) -> Page[OrderLine]:
    statement = (
        select(OrderLine)
        .join(OrderLine.order)
        .options(contains_eager(OrderLine.order))
        .where(
            OrderLine.product_id == product_id,
            OrderLine.shipped_qty < OrderLine.qty,
            CustomerOrder.status.in_(PENDING_ORDER_STATUSES),
        )
    )
    return paginate(statement, page, [CustomerOrder.due_date, OrderLine.id])


def link_order_line(work_order: WorkOrder, line: OrderLine | None) -> None:
    """Link work_order to a locked line of its product, or to none."""
    if line and line.product_id != work_order.product.id:
        raise InvalidInputError(
            "order_line_mismatch", f"order line {line.id} has another product", field="orderLineId"
        )
    if line and line.id != work_order.order_line_id and not line.order.is_pending:
        raise ConflictError(
            "linked_order_closed",
            f"order {line.order.no} has status {line.order.status}",
            field="orderLineId",
        )
    work_order.order_line_id = line.id if line else None
    work_order.order_id = line.order_id if line else None
    work_order.order_no = line.order.no if line else None


def refresh_order_lines(lines: Collection[OrderLine]) -> None:
    """Store the totals of each locked line's work orders. A done one plans what it produced."""
    if not lines:
        return
    is_done = WorkOrder.status == WorkOrderStatus.DONE
    rows = db.session.execute(
        select(
            WorkOrder.order_line_id,
            func.sum(case((is_done, WorkOrder.produced_qty), else_=WorkOrder.qty)),
            func.sum(WorkOrder.produced_qty),
        )
        .where(WorkOrder.order_line_id.in_([line.id for line in lines]))
        .where(WorkOrder.status != WorkOrderStatus.CANCELLED)
        .group_by(WorkOrder.order_line_id)
    )
    totals = {line_id: (planned_qty, produced_qty) for line_id, planned_qty, produced_qty in rows}
    for line in lines:
        line.planned_qty, line.produced_qty = totals.get(line.id, (ZERO, ZERO))
    save_line_production(list(lines))
