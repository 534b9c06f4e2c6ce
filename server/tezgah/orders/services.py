from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from tezgah.accounts.models import Account
from tezgah.core.clock import get_business_date
from tezgah.core.errors import ConflictError
from tezgah.core.events import Resource
from tezgah.core.modules import Module
from tezgah.core.numbering import DocumentPrefix, allocate_document_number
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import add_record, get_record, translate_violation, update_record
from tezgah.core.references import RefType
from tezgah.core.search import SearchSources, match_joined_search
from tezgah.core.transaction import mark_changed
from tezgah.notifications.services import NotificationContent, notify_members
from tezgah.orders.line_summaries import add_line_summaries
from tezgah.orders.lines import replace_lines
from tezgah.orders.models import PENDING_ORDER_STATUSES, CustomerOrder, OrderLine, OrderStatus
from tezgah.orders.progress import lock_order, refresh_order_status


def list_orders(
    page: PageRequest,
    search: str | None = None,
    status: OrderStatus | None = None,
    pending: bool = False,
    overdue: bool = False,
    account_id: UUID | None = None,
) -> Page[Any]:
    """List pending orders by due date, and any other selection newest first."""
    search_sources: SearchSources = {
        CustomerOrder: CustomerOrder.id,
        Account: CustomerOrder.account_id,
    }
    is_pending = CustomerOrder.status.in_(PENDING_ORDER_STATUSES)
    statement = (
        select(
            *(CustomerOrder.id, CustomerOrder.no, CustomerOrder.status),
            *(CustomerOrder.due_date, CustomerOrder.total),
            is_pending.label("is_pending"),
            Account.name.label("account_name"),
        )
        .join(CustomerOrder.account)
        .where(match_joined_search(search, search_sources))
    )
    if status:
        statement = statement.where(CustomerOrder.status == status)
    if account_id:
        statement = statement.where(CustomerOrder.account_id == account_id)
    if overdue:
        statement = statement.where(CustomerOrder.due_date < get_business_date())
    creation_keys = [CustomerOrder.created_at, CustomerOrder.id]
    if pending or overdue:
        rows = paginate(statement.where(is_pending), page, [CustomerOrder.due_date, *creation_keys])
    else:
        rows = paginate(statement, page, creation_keys, descending=True)
    ready_qty = func.greatest(OrderLine.shipped_qty, OrderLine.produced_qty)
    return add_line_summaries(
        rows,
        OrderLine.order_id,
        shipped_ratio=func.avg(OrderLine.shipped_qty / OrderLine.qty),
        ready_ratio=func.avg(func.least(ready_qty / OrderLine.qty, 1)),
    )


def create_order(account_id: UUID, lines: list[dict[str, Any]], **values: Any) -> CustomerOrder:
    order = CustomerOrder(account=get_record(Account, account_id), **values)
    replace_lines(order, lines)
    order.no = allocate_document_number(DocumentPrefix.ORDER)
    add_record(order)
    _notify_new_order(order)
    mark_changed(Resource.ORDERS)
    return order


def update_order(
    order_id: UUID,
    account_id: UUID | None = None,
    lines: list[dict[str, Any]] | None = None,
    **values: Any,
) -> CustomerOrder:
    order = _lock_pending_order(order_id)
    if account_id and account_id != order.account_id:
        _change_account(order, account_id)
    if lines:
        replace_lines(order, lines)
    refresh_order_status(order)
    line_in_use_error = ConflictError(
        "order_line_in_use",
        f"a sales receipt or work order references a dropped line of order {order.no}",
        field="lines",
    )
    with translate_violation(line_in_use_error):
        return update_record(order, values)


def close_order(order_id: UUID, reason: str | None) -> CustomerOrder:
    """Complete an order without shipping its remainder."""
    order = _lock_pending_order(order_id)
    order.is_closed_short = True
    order.close_reason = reason
    refresh_order_status(order)
    return order


def reopen_order(order_id: UUID) -> CustomerOrder:
    """Undo close_order."""
    order = lock_order(order_id)
    if not order.is_closed_short:
        raise ConflictError("order_not_closed_short", f"order {order.no} was not closed short")
    order.is_closed_short = False
    order.close_reason = None
    refresh_order_status(order)
    return order


def cancel_order(order_id: UUID, reason: str | None) -> CustomerOrder:
    order = _lock_pending_order(order_id)
    if order.status == OrderStatus.PARTIALLY_SHIPPED:
        raise ConflictError("order_has_shipments", f"order {order.no} has shipped lines")
    if any(line.planned_qty > line.produced_qty for line in order.lines):
        raise ConflictError("order_has_work_orders", f"order {order.no} has open work orders")
    order.status = OrderStatus.CANCELLED
    order.close_reason = reason
    mark_changed(Resource.ORDERS)
    return order


def check_order_pending(order: CustomerOrder) -> None:
    if not order.is_pending:
        raise ConflictError("order_not_pending", f"order {order.no} has status {order.status}")


def _lock_pending_order(order_id: UUID) -> CustomerOrder:
    order = lock_order(order_id)
    check_order_pending(order)
    return order


def _change_account(order: CustomerOrder, account_id: UUID) -> None:
    if order.status == OrderStatus.PARTIALLY_SHIPPED:
        raise ConflictError(
            "order_account_locked", f"order {order.no} has shipped lines", field="accountId"
        )
    order.account = get_record(Account, account_id)


def _notify_new_order(order: CustomerOrder) -> None:
    notify_members(
        lambda member: member.has_module(Module.ORDERS),
        NotificationContent(
            title=f"Yeni sipariş: {order.no}",
            body=f"{order.account.name} · Termin {order.due_date:%d.%m.%Y}",
            ref_type=RefType.ORDER,
            ref_id=order.id,
        ),
    )
