"""Listing, creating, editing and reopening subcontract orders."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy.orm import joinedload, lazyload

from tezgah.accounts.models import Account
from tezgah.companies.services import resolve_vat_rate
from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.events import Resource
from tezgah.core.numbering import DocumentPrefix, allocate_document_number
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import add_record, get_record, lock_record, update_record
from tezgah.core.transaction import mark_changed
from tezgah.deliveries.orders import check_not_closed, check_unchanged, select_orders
from tezgah.products.services import get_active_products
from tezgah.products.summary import SUMMARY_COLUMNS
from tezgah.subcontracting.models import SubcontractOrder, SubcontractStatus
from tezgah.subcontracting.progress import compute_fee, refresh_progress
from tezgah.warehouses.services import get_active_warehouse

PRODUCT_FIELDS = {"sent_product_id": "sentProductId", "return_product_id": "returnProductId"}
WAREHOUSE_FIELDS = {"warehouse_id": "warehouseId", "return_warehouse_id": "returnWarehouseId"}
REFERENCE_FIELDS = {"account_id": "accountId", **PRODUCT_FIELDS, **WAREHOUSE_FIELDS}
PRICE_FIELDS = {"unit_fee": "unitFee", "vat_rate": "vatRate"}


def list_subcontracts(
    page: PageRequest,
    search: str | None = None,
    account_id: UUID | None = None,
    statuses: Sequence[SubcontractStatus] = (),
    due_by: date | None = None,
    sent_product_id: UUID | None = None,
) -> Page[SubcontractOrder]:
    statement = select_orders(SubcontractOrder, search, account_id, due_by).options(
        joinedload(SubcontractOrder.return_product).load_only(*SUMMARY_COLUMNS),
        lazyload(SubcontractOrder.sent_product),
        lazyload(SubcontractOrder.return_warehouse),
    )
    if statuses:
        statement = statement.where(SubcontractOrder.status.in_(statuses))
    if sent_product_id:
        statement = statement.where(SubcontractOrder.sent_product_id == sent_product_id)
    sort_keys = [SubcontractOrder.created_at, SubcontractOrder.id]
    return paginate(statement, page, sort_keys, descending=True)


def create_subcontract(vat_rate: Decimal | None = None, **values: Any) -> SubcontractOrder:
    """Create a draft; return_warehouse_id defaults to warehouse_id."""
    values.setdefault("return_warehouse_id", values["warehouse_id"])
    _check_references(values)
    order = SubcontractOrder(
        no=allocate_document_number(DocumentPrefix.SUBCONTRACT),
        status=SubcontractStatus.DRAFT,
        vat_rate=resolve_vat_rate(vat_rate),
        **values,
    )
    order.total = compute_fee(order, order.expected_qty)
    mark_changed(Resource.SUBCONTRACTS)
    return get_record(SubcontractOrder, add_record(order).id)


def update_subcontract(subcontract_id: UUID, **values: Any) -> SubcontractOrder:
    order = lock_record(SubcontractOrder, subcontract_id)
    changes = {name: value for name, value in values.items() if value != getattr(order, name)}
    _check_changes(order, changes)
    _check_references(changes)
    update_record(order, changes)
    refresh_progress(order)
    return get_record(SubcontractOrder, subcontract_id)


def reopen_subcontract(subcontract_id: UUID) -> SubcontractOrder:
    """Undo a manual close that moved no stock; reversing its unprocessed return undoes the rest."""
    order = lock_record(SubcontractOrder, subcontract_id)
    if not order.close_reason:
        raise ConflictError("supply_order_not_closed", f"order {order.no} was not closed by hand")
    if order.unprocessed_qty:
        raise ConflictError(
            "has_unprocessed_return", f"order {order.no} has an unreversed unprocessed return"
        )
    order.close_reason = None
    refresh_progress(order)
    return order


def _check_changes(order: SubcontractOrder, changes: dict[str, Any]) -> None:
    check_not_closed(order)
    if order.deliveries:
        check_unchanged(order, changes, REFERENCE_FIELDS, "locked_by_delivery")
    if order.is_sent:
        check_unchanged(order, changes, {"sent_qty": "sentQty"}, "locked_by_delivery")
    if order.returned_qty:
        check_unchanged(order, changes, PRICE_FIELDS, "price_locked")
    if "expected_qty" in changes and changes["expected_qty"] < order.returned_qty:
        raise InvalidInputError(
            "below_delivered_qty",
            f"expectedQty {changes['expected_qty']} is below returnedQty {order.returned_qty}",
            field="expectedQty",
        )


def _check_references(values: dict[str, Any]) -> None:
    """Check that each account, product and warehouse in values can be selected."""
    for name, value in values.items():
        if name == "account_id":
            get_record(Account, value)
        elif name in PRODUCT_FIELDS:
            get_active_products([value], PRODUCT_FIELDS[name])
        elif name in WAREHOUSE_FIELDS:
            get_active_warehouse(value, WAREHOUSE_FIELDS[name])
