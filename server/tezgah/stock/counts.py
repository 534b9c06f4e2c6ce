"""Stock counts: counted totals, posted as the differences from the balances."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from tezgah.core.bulk import insert_in_bulk
from tezgah.core.errors import ConflictError
from tezgah.core.fields import format_plain_decimal
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import get_record
from tezgah.products.services import lock_products
from tezgah.stock.documents import create_stock_document
from tezgah.stock.models import MovementType, StockCountLine, StockDocument, StockDocumentType
from tezgah.stock.posting import StockChange, post_stock_movements
from tezgah.stock.queries import get_available_qtys
from tezgah.warehouses.models import Warehouse
from tezgah.warehouses.services import get_active_warehouse


def post_stock_count(warehouse_id: UUID, lines: list[dict[str, Any]]) -> StockDocument:
    """Post lines of product_id, counted_qty and based_on_qty; other products are unchanged."""
    warehouse = get_active_warehouse(warehouse_id)
    document = create_stock_document(StockDocumentType.COUNT, warehouse, reason=None)
    # Every posting locks its products, so the checked balances hold until the commit.
    lock_products([line["product_id"] for line in lines])
    _check_balances_unchanged(warehouse_id, lines)

    line_rows = [
        {"document_id": document.id, "position": index, **line} for index, line in enumerate(lines)
    ]
    insert_in_bulk(StockCountLine, line_rows)
    changes = [
        StockChange(
            product_id=line["product_id"],
            warehouse_id=warehouse_id,
            qty=line["counted_qty"] - line["based_on_qty"],
            type=MovementType.ADJUSTMENT,
            source_id=document.id,
        )
        for line in lines
    ]
    post_stock_movements(document.reference, changes)
    return get_record(StockDocument, document.id)


def list_stock_counts(page: PageRequest) -> Page[Any]:
    line_count = select(func.count()).where(StockCountLine.document_id == StockDocument.id)
    difference_count = line_count.where(StockCountLine.counted_qty != StockCountLine.based_on_qty)
    statement = (
        select(
            StockDocument.id,
            StockDocument.no,
            StockDocument.warehouse_id,
            StockDocument.reversal_reason,
            StockDocument.created_at,
            Warehouse.name.label("warehouse_name"),
            line_count.label("line_count"),
            difference_count.label("difference_count"),
        )
        .join(Warehouse, Warehouse.id == StockDocument.warehouse_id)
        .where(StockDocument.type == StockDocumentType.COUNT)
    )
    return paginate(statement, page, [StockDocument.created_at, StockDocument.id], descending=True)


def _check_balances_unchanged(warehouse_id: UUID, lines: list[dict[str, Any]]) -> None:
    based_on_qtys = {line["product_id"]: line["based_on_qty"] for line in lines}
    current_qtys = get_available_qtys(list(based_on_qtys), warehouse_id)
    changed_lines = [
        {"productId": product_id, "currentQty": format_plain_decimal(qty)}
        for product_id, qty in current_qtys.items()
        if qty != based_on_qtys[product_id]
    ]
    if changed_lines:
        product_ids = ", ".join(str(line["productId"]) for line in changed_lines)
        raise ConflictError(
            "balance_changed",
            f"balance differs from basedOnQty for products: {product_ids}",
            changedLines=changed_lines,
        )
