"""The link between work orders and customer order lines."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import contains_eager

from tezgah.core.decimals import ZERO
from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.extensions import db
from tezgah.orders.models import PENDING_ORDER_STATUSES, CustomerOrder, OrderLine
from tezgah.orders.progress import lock_order_line, set_line_production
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


def lock_order_lines(order_line_ids: Iterable[UUID | None]) -> dict[UUID, OrderLine]:
    """Lock the lines' orders in id order, so that concurrent callers cannot deadlock."""
    line_ids = [line_id for line_id in set(order_line_ids) if line_id]
    if len(line_ids) > 1:
        order_ids = select(OrderLine.order_id).where(OrderLine.id.in_(line_ids))
        db.session.execute(
            select(CustomerOrder.id)
            .where(CustomerOrder.id.in_(order_ids))
            .order_by(CustomerOrder.id)
            .with_for_update(key_share=True)
        )
    return {line_id: lock_order_line(line_id) for line_id in line_ids}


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


def refresh_order_lines(lines: Iterable[OrderLine]) -> None:
    """Store the totals of each locked line's work orders. A done one plans what it produced."""
    is_done = WorkOrder.status == WorkOrderStatus.DONE
    for line in lines:
        planned_qty, produced_qty = db.session.execute(
            select(
                func.sum(case((is_done, WorkOrder.produced_qty), else_=WorkOrder.qty)),
                func.sum(WorkOrder.produced_qty),
            ).where(
                WorkOrder.order_line_id == line.id, WorkOrder.status != WorkOrderStatus.CANCELLED
            )
        ).one()
        set_line_production(
            line, planned_qty=planned_qty or ZERO, produced_qty=produced_qty or ZERO
        )
