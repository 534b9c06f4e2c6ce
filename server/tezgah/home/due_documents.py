"""Overdue orders, deliveries that are due, and overdue subcontracts."""

from decimal import Decimal
from typing import Any

from sqlalchemy import Select, func, select
from sqlalchemy.orm import lazyload, selectinload

from tezgah.core.clock import get_business_date
from tezgah.core.identity import Member
from tezgah.core.modules import Module
from tezgah.core.references import RefType
from tezgah.extensions import db
from tezgah.orders.models import PENDING_ORDER_STATUSES, CustomerOrder
from tezgah.products.models import Product
from tezgah.purchasing.models import PENDING_PURCHASE_STATUSES, PurchaseOrder
from tezgah.subcontracting.models import PENDING_SUBCONTRACT_STATUSES, SubcontractOrder

MAX_DOCUMENTS_PER_GROUP = 3

Document = CustomerOrder | PurchaseOrder | SubcontractOrder


def list_due_groups(member: Member) -> list[dict[str, Any]]:
    """Return one group for each of member's modules that has a due document."""
    groups = [
        _build_group(ref_type, select_documents())
        for module, ref_type, select_documents in (
            (Module.ORDERS, RefType.ORDER, _select_overdue_orders),
            (Module.PURCHASING, RefType.PURCHASE, _select_due_purchases),
            (Module.SUBCONTRACTING, RefType.SUBCONTRACT, _select_overdue_subcontracts),
        )
        if member.has_module(module)
    ]
    return [group for group in groups if group["documents"]]


def _select_overdue_orders() -> Select[Any]:
    return (
        select(CustomerOrder)
        .where(CustomerOrder.status.in_(PENDING_ORDER_STATUSES))
        .where(CustomerOrder.due_date < get_business_date())
        .order_by(CustomerOrder.due_date, CustomerOrder.created_at)
        .options(selectinload(CustomerOrder.lines))
    )


def _select_due_purchases() -> Select[Any]:
    return (
        select(PurchaseOrder)
        .where(PurchaseOrder.status.in_(PENDING_PURCHASE_STATUSES))
        .where(PurchaseOrder.due_date <= get_business_date())
        .order_by(PurchaseOrder.due_date, PurchaseOrder.created_at)
        .options(selectinload(PurchaseOrder.lines), lazyload(PurchaseOrder.warehouse))
    )


def _select_overdue_subcontracts() -> Select[Any]:
    return (
        select(SubcontractOrder)
        .where(SubcontractOrder.status.in_(PENDING_SUBCONTRACT_STATUSES))
        .where(SubcontractOrder.due_date < get_business_date())
        .order_by(SubcontractOrder.due_date, SubcontractOrder.created_at)
        .options(
            lazyload(SubcontractOrder.sent_product),
            lazyload(SubcontractOrder.warehouse),
            lazyload(SubcontractOrder.return_warehouse),
        )
    )


def _build_group(ref_type: RefType, statement: Select[Any]) -> dict[str, Any]:
    rows = db.session.execute(
        statement.add_columns(func.count().over()).limit(MAX_DOCUMENTS_PER_GROUP)
    ).all()
    return {
        "ref_type": ref_type,
        "total_count": rows[0][1] if rows else 0,
        "documents": [_summarize_document(document) for document, _ in rows],
    }


def _summarize_document(document: Document) -> dict[str, Any]:
    remaining_lines = _list_remaining_lines(document)
    summary = {
        "id": document.id,
        "no": document.no,
        "account_name": document.account.name,
        "due_date": document.due_date,
        "remaining_line_count": len(remaining_lines),
    }
    if len(remaining_lines) != 1:
        return summary
    product, remaining_qty = remaining_lines[0]
    return summary | {"remaining_qty": remaining_qty, "unit": product.unit}


def _list_remaining_lines(document: Document) -> list[tuple[Product, Decimal]]:
    if isinstance(document, SubcontractOrder):
        return [(document.return_product, document.remaining_qty)]
    return [(line.product, line.remaining_qty) for line in document.lines if line.remaining_qty]
