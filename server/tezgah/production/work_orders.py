"""Opening, editing and ending work orders."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tezgah.core.access import check_module
from tezgah.core.clock import get_current_time
from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.modules import Module
from tezgah.core.numbering import DocumentPrefix, allocate_document_number
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import add_record, get_record
from tezgah.core.search import SearchSources, match_joined_search
from tezgah.extensions import db
from tezgah.machines.services import get_active_machine
from tezgah.orders.progress import lock_order_lines
from tezgah.production.entries import reject_pending_entries
from tezgah.production.models import (
    CardStatus,
    OperationCard,
    WorkOrder,
    WorkOrderComponent,
    WorkOrderStatus,
)
from tezgah.production.order_links import link_order_line, refresh_order_lines
from tezgah.production.state import WORK_ORDER_CHILDREN, check_open, lock_work_order, save_progress
from tezgah.products.models import Product, ProductType
from tezgah.products.recipes import get_recipe
from tezgah.products.services import get_active_products
from tezgah.products.summary import PRODUCT_SUMMARY
from tezgah.warehouses.services import get_active_warehouse

DEFAULT_STEP_NAME = "Üretim"
CANCELLATION_REJECT_REASON = "İş emri iptal edildi"

_LAST_CARD_PENDING_QTY = (
    select(OperationCard.pending_qty)
    .where(OperationCard.work_order_id == WorkOrder.id)
    .order_by(OperationCard.seq.desc())
    .limit(1)
)
_ROWS = select(
    *(WorkOrder.id, WorkOrder.no, WorkOrder.order_no, WorkOrder.status),
    *(WorkOrder.qty, WorkOrder.produced_qty, WorkOrder.due_date, WorkOrder.created_at),
    *(WorkOrder.warehouse_id, WorkOrder.output_warehouse_id),
    _LAST_CARD_PENDING_QTY.label("pending_qty"),
    PRODUCT_SUMMARY,
).join(WorkOrder.product)


def list_work_orders(
    page: PageRequest,
    search: str | None = None,
    statuses: Sequence[WorkOrderStatus] = (),
    order_id: UUID | None = None,
    product_id: UUID | None = None,
) -> Page[Any]:
    """List work orders, newest first. The orders module may list only those of one order."""
    search_sources: SearchSources = {WorkOrder: WorkOrder.id, Product: WorkOrder.product_id}
    statement = _ROWS.where(match_joined_search(search, search_sources))
    if order_id:
        statement = statement.where(WorkOrder.order_id == order_id)
    else:
        check_module(Module.PRODUCTION)
    if statuses:
        statement = statement.where(WorkOrder.status.in_(statuses))
    if product_id:
        statement = statement.where(WorkOrder.product_id == product_id)
    return paginate(statement, page, [WorkOrder.created_at, WorkOrder.id], descending=True)


def get_work_order(work_order_id: UUID) -> WorkOrder:
    return get_record(WorkOrder, work_order_id, *WORK_ORDER_CHILDREN)


def create_work_order(
    product_id: UUID,
    warehouse_id: UUID,
    output_warehouse_id: UUID | None = None,
    machine_id: UUID | None = None,
    order_line_id: UUID | None = None,
    **values: Any,
) -> WorkOrder:
    lines = lock_order_lines([order_line_id])
    work_order = WorkOrder(status=WorkOrderStatus.PLANNED, **values)
    _set_warehouses(work_order, warehouse_id, output_warehouse_id)
    _set_machine(work_order, machine_id)
    _copy_recipe(work_order, product_id)
    link_order_line(work_order, lines[order_line_id] if order_line_id else None)
    work_order.no = allocate_document_number(DocumentPrefix.WORK_ORDER)
    add_record(work_order)
    save_progress(work_order)
    refresh_order_lines(lines.values())
    return get_work_order(work_order.id)


def update_work_order(work_order_id: UUID, **values: Any) -> WorkOrder:
    work_order = lock_work_order(work_order_id)
    check_open(work_order)
    order_line_id = values.get("order_line_id", work_order.order_line_id)
    lines = lock_order_lines([work_order.order_line_id, order_line_id])

    work_order.due_date = values.get("due_date", work_order.due_date)
    work_order.note = values.get("note", work_order.note)
    work_order.qty = values.get("qty", work_order.qty)
    if work_order.qty < work_order.produced_qty:
        raise InvalidInputError(
            "below_produced_qty",
            f"qty {work_order.qty} is less than producedQty {work_order.produced_qty}",
            field="qty",
        )
    has_one_warehouse = work_order.output_warehouse_id == work_order.warehouse_id
    current_output_id = None if has_one_warehouse else work_order.output_warehouse_id
    _set_warehouses(
        work_order,
        values.get("warehouse_id", work_order.warehouse_id),
        values.get("output_warehouse_id", current_output_id),
    )
    _set_machine(work_order, values.get("machine_id", work_order.machine_id))
    _replace_product(work_order, values.get("product_id", work_order.product_id))
    link_order_line(work_order, lines[order_line_id] if order_line_id else None)
    save_progress(work_order)
    refresh_order_lines(lines.values())
    return get_work_order(work_order_id)


def close_work_order(work_order_id: UUID, reason: str) -> WorkOrder:
    work_order = lock_work_order(work_order_id)
    check_open(work_order)
    lines = lock_order_lines([work_order.order_line_id])
    work_order.close_reason = reason
    save_progress(work_order)
    refresh_order_lines(lines.values())
    return work_order


def cancel_work_order(work_order_id: UUID, reason: str | None = None) -> WorkOrder:
    work_order = lock_work_order(work_order_id)
    check_open(work_order)
    if work_order.has_approved_entries:
        raise ConflictError(
            "work_order_has_approvals", f"work order {work_order.no} has approved entries"
        )
    lines = lock_order_lines([work_order.order_line_id])
    reject_pending_entries(work_order, CANCELLATION_REJECT_REASON)
    work_order.status, work_order.close_reason = WorkOrderStatus.CANCELLED, reason
    save_progress(work_order)
    refresh_order_lines(lines.values())
    return work_order


def _set_warehouses(
    work_order: WorkOrder, warehouse_id: UUID, output_warehouse_id: UUID | None
) -> None:
    output_warehouse_id = output_warehouse_id or warehouse_id
    if warehouse_id != work_order.warehouse_id:
        _check_no_postings(work_order, "warehouseId")
        work_order.warehouse = get_active_warehouse(warehouse_id)
    if output_warehouse_id != work_order.output_warehouse_id:
        _check_no_postings(work_order, "outputWarehouseId")
        work_order.output_warehouse = get_active_warehouse(output_warehouse_id, "outputWarehouseId")


def _check_no_postings(work_order: WorkOrder, field: str) -> None:
    if work_order.has_postings:
        raise ConflictError(
            "work_order_posted", f"work order {work_order.no} has postings", field=field
        )


def _set_machine(work_order: WorkOrder, machine_id: UUID | None) -> None:
    """Set the default machine, and move the waiting cards that had the previous one or none."""
    if machine_id == work_order.machine_id:
        return
    if machine_id:
        get_active_machine(machine_id)
    for card in work_order.cards:
        if card.status == CardStatus.WAITING and card.machine_id in (None, work_order.machine_id):
            card.machine_id = machine_id
    work_order.machine_id = machine_id


def _replace_product(work_order: WorkOrder, product_id: UUID) -> None:
    if product_id == work_order.product_id:
        return
    if work_order.has_entries:
        raise ConflictError(
            "work_order_has_entries", f"work order {work_order.no} has entries", field="productId"
        )
    # The old rows go first, since the new ones reuse their unique keys.
    work_order.cards, work_order.components = [], []
    db.session.flush()
    _copy_recipe(work_order, product_id)
    db.session.flush()


def _copy_recipe(work_order: WorkOrder, product_id: UUID) -> None:
    product = get_active_products([product_id], "productId")[product_id]
    if product.type == ProductType.RAW:
        raise InvalidInputError(
            "raw_product_work_order", f"product {product_id} has type raw", field="productId"
        )
    recipe = get_recipe(product_id)
    steps = [
        (step.name, step.machine_id if step.machine and step.machine.active else None)
        for step in recipe.steps
    ] or [(DEFAULT_STEP_NAME, None)]
    created_at = get_current_time()  # One value keeps the cards together in list_cards.
    work_order.product = product
    work_order.cards = [
        OperationCard(
            seq=seq,
            name=name,
            machine_id=machine_id or work_order.machine_id,
            target_qty=work_order.qty,
            created_at=created_at,
        )
        for seq, (name, machine_id) in enumerate(steps, 1)
    ]
    work_order.components = [
        WorkOrderComponent(
            product_id=line.component_id,
            position=line.position,
            qty_per_unit=line.qty_per_unit,
            step_seq=line.step_seq,
        )
        for line in recipe.lines
    ]
