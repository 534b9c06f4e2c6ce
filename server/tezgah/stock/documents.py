"""Transfers and adjustments."""

from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy.orm.attributes import set_committed_value

from tezgah.core.bulk import insert_in_bulk
from tezgah.core.context import get_member
from tezgah.core.errors import ConflictError
from tezgah.core.events import Resource
from tezgah.core.numbering import DocumentPrefix, allocate_document_number
from tezgah.core.records import build_record, get_record, lock_record
from tezgah.core.row_writes import combine_writes
from tezgah.core.transaction import mark_changed
from tezgah.products.services import lock_products
from tezgah.stock.models import MovementType, StockDocument, StockDocumentType
from tezgah.stock.posting import (
    StockChange,
    StockPosting,
    build_reversal,
    list_original_movements,
    post_stock_movements,
)
from tezgah.warehouses.models import Warehouse
from tezgah.warehouses.services import get_active_warehouse


def post_stock_document(
    type: StockDocumentType,
    warehouse_id: UUID,
    lines: list[dict[str, Any]],
    to_warehouse_id: UUID | None = None,
    reason: str | None = None,
) -> StockDocument:
    """Post lines of product_id, qty and an optional unit_cost; an adjustment's qty is signed."""
    is_transfer = type == StockDocumentType.TRANSFER
    # Stock that an open document delivered to an inactive warehouse can still leave it.
    warehouse = (
        get_record(Warehouse, warehouse_id) if is_transfer else get_active_warehouse(warehouse_id)
    )
    to_warehouse = (
        get_active_warehouse(to_warehouse_id, "toWarehouseId") if to_warehouse_id else None
    )
    with combine_writes():
        document = create_stock_document(type, warehouse, reason, to_warehouse)
        posting = post_document_lines(document, lines)
    set_committed_value(document, "movements", posting.build_movements())
    return document


def post_document_lines(document: StockDocument, lines: list[dict[str, Any]]) -> StockPosting:
    changes = [change for line in lines for change in _build_changes(document, line)]
    posting = StockPosting(lock_products({change.product_id for change in changes}))
    posting.add(document.reference, changes)
    posting.write()
    return posting


def create_stock_document(
    type: StockDocumentType,
    warehouse: Warehouse,
    reason: str | None,
    to_warehouse: Warehouse | None = None,
) -> StockDocument:
    is_transfer = type == StockDocumentType.TRANSFER
    prefix = DocumentPrefix.TRANSFER if is_transfer else DocumentPrefix.ADJUSTMENT
    mark_changed(Resource.STOCK)
    values = {
        "no": allocate_document_number(prefix),
        "type": type,
        "warehouse_id": warehouse.id,
        "to_warehouse_id": to_warehouse.id if to_warehouse else None,
        "reason": reason,
        "member_id": get_member().id,
    }
    [row] = insert_in_bulk(StockDocument, [values])
    return build_record(
        StockDocument, **row, warehouse=warehouse, to_warehouse=to_warehouse, member=get_member()
    )


def reverse_stock_document(document_id: UUID, reason: str) -> StockDocument:
    document = lock_record(StockDocument, document_id)
    if document.reversal_reason:
        raise ConflictError("already_reversed", f"document {document.no} is already reversed")
    movements = list_original_movements([document.id])
    if not movements:
        raise ConflictError("no_movements", f"document {document.no} posted no movement")
    document.reversal_reason = reason
    post_stock_movements(document.reference, [build_reversal(item) for item in movements])
    return document


def _build_changes(document: StockDocument, line: dict[str, Any]) -> list[StockChange]:
    change = StockChange(
        product_id=line["product_id"],
        warehouse_id=document.warehouse_id,
        qty=line["qty"],
        type=MovementType.ADJUSTMENT,
        source_id=document.id,
    )
    if document.to_warehouse_id is None:
        return [replace(change, unit_cost=line.get("unit_cost") if change.qty > 0 else None)]
    return [
        replace(change, type=MovementType.TRANSFER, qty=-change.qty),
        replace(change, type=MovementType.TRANSFER, warehouse_id=document.to_warehouse_id),
    ]
