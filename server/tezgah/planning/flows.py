"""Reads the demand and supply of open documents, in one statement per kind."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from tezgah.core.references import RefType
from tezgah.extensions import db
from tezgah.orders.models import PENDING_ORDER_STATUSES, CustomerOrder, OrderLine
from tezgah.planning.netting import Flow
from tezgah.production.calculations import compute_required_qty
from tezgah.production.models import (
    OPEN_WORK_ORDER_STATUSES,
    OperationCard,
    WorkOrder,
    WorkOrderComponent,
)
from tezgah.purchasing.models import PENDING_PURCHASE_STATUSES, PurchaseLine, PurchaseOrder
from tezgah.subcontracting.models import (
    PENDING_SUBCONTRACT_STATUSES,
    SubcontractOrder,
    SubcontractStatus,
)


def list_flows(product_id: UUID | None = None) -> list[Flow]:
    """Return the flows of product_id, or of every product."""
    statements = [
        (RefType.ORDER, _select_unshipped_lines()),
        (RefType.PURCHASE, _select_unreceived_lines()),
        (RefType.WORK_ORDER, _select_unproduced_output()),
        (RefType.SUBCONTRACT, _select_unsent_goods()),
        (RefType.SUBCONTRACT, _select_expected_returns()),
    ]
    flows = [
        Flow(row_product_id, qty, ref_type, *reference)
        for ref_type, statement in statements
        for row_product_id, qty, *reference in _read_rows(statement, product_id)
    ]
    flows += _list_unconsumed_components(product_id)
    return [flow for flow in flows if flow.qty]


def _read_rows(statement: Select[*tuple[Any, ...]], product_id: UUID | None) -> Any:
    """The first column of statement is the product's id."""
    if product_id:
        statement = statement.where(statement.selected_columns[0] == product_id)
    return db.session.execute(statement)


def _select_unshipped_lines() -> Select[*tuple[Any, ...]]:
    qty = OrderLine.shipped_qty - OrderLine.qty
    return (
        select(OrderLine.product_id, qty, CustomerOrder.id, CustomerOrder.no, OrderLine.id)
        .join(CustomerOrder, CustomerOrder.id == OrderLine.order_id)
        .where(CustomerOrder.status.in_(PENDING_ORDER_STATUSES))
    )


def _select_unreceived_lines() -> Select[*tuple[Any, ...]]:
    qty = PurchaseLine.qty - PurchaseLine.received_qty
    return (
        select(PurchaseLine.product_id, qty, PurchaseOrder.id, PurchaseOrder.no)
        .join(PurchaseOrder, PurchaseOrder.id == PurchaseLine.purchase_id)
        .where(PurchaseOrder.status.in_(PENDING_PURCHASE_STATUSES))
    )


def _select_unproduced_output() -> Select[*tuple[Any, ...]]:
    qty = WorkOrder.qty - WorkOrder.produced_qty
    statement = select(WorkOrder.product_id, qty, WorkOrder.id, WorkOrder.no)
    return statement.where(WorkOrder.status.in_(OPEN_WORK_ORDER_STATUSES))


def _select_unsent_goods() -> Select[*tuple[Any, ...]]:
    order = SubcontractOrder
    statement = select(order.sent_product_id, -order.sent_qty, order.id, order.no)
    return statement.where(order.status == SubcontractStatus.DRAFT)


def _select_expected_returns() -> Select[*tuple[Any, ...]]:
    order = SubcontractOrder
    qty = order.expected_qty - order.returned_qty
    statement = select(order.return_product_id, qty, order.id, order.no)
    return statement.where(
        order.status.in_([SubcontractStatus.DRAFT, *PENDING_SUBCONTRACT_STATUSES])
    )


def _list_unconsumed_components(product_id: UUID | None) -> list[Flow]:
    """A unit scrapped after it used a component is made again, and uses it again."""
    scrap_qty = select(func.coalesce(func.sum(OperationCard.scrap_qty), Decimal(0))).where(
        OperationCard.work_order_id == WorkOrder.id,
        OperationCard.seq >= WorkOrderComponent.step_seq,
    )
    statement = (
        select(
            WorkOrderComponent.product_id,
            WorkOrderComponent.qty_per_unit,
            WorkOrderComponent.consumed_qty,
            (WorkOrder.qty + scrap_qty.scalar_subquery()).label("unit_count"),
            WorkOrder.id,
            WorkOrder.no,
        )
        .join(WorkOrder, WorkOrder.id == WorkOrderComponent.work_order_id)
        .where(WorkOrder.status.in_(OPEN_WORK_ORDER_STATUSES))
    )
    return [
        Flow(
            row.product_id,
            -compute_required_qty(row.qty_per_unit, row.unit_count, row.consumed_qty),
            RefType.WORK_ORDER,
            row.id,
            row.no,
        )
        for row in _read_rows(statement, product_id)
    ]
