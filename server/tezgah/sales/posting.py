"""Posting a receipt: it takes a number, deducts stock and debits the customer."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from tezgah.accounts.models import LedgerEntryType
from tezgah.accounts.posting import post_ledger_entry
from tezgah.core.clock import get_business_date, get_current_time
from tezgah.core.context import get_member
from tezgah.core.events import Resource
from tezgah.core.numbering import DocumentPrefix, allocate_document_number
from tezgah.core.records import flush_in_bulk
from tezgah.core.references import DocumentReference, RefType
from tezgah.core.transaction import mark_changed
from tezgah.orders.progress import lock_order
from tezgah.sales.drafts import create_draft, lock_draft
from tezgah.sales.models import ReceiptStatus, SalesReceipt
from tezgah.sales.shipments import apply_shipment, check_shipment
from tezgah.stock.models import MovementType, StockMovement
from tezgah.stock.posting import StockChange, list_original_movements, post_stock_movements


def create_receipt(post_now: bool, **values: Any) -> SalesReceipt:
    """Create a draft, and with post_now post it, so that a refusal leaves no draft behind."""
    receipt = create_draft(**values)
    if post_now:
        _post_locked_draft(receipt)
    return receipt


def post_receipt(receipt_id: UUID) -> SalesReceipt:
    receipt = lock_draft(receipt_id)
    if receipt.order_id:
        check_shipment(lock_order(receipt.order_id), receipt.account_id, receipt.lines)
    _post_locked_draft(receipt)
    return receipt


def issue_receipt(receipt: SalesReceipt) -> DocumentReference:
    """Give receipt its number, date and author, and return the reference of its postings."""
    receipt.no = number = allocate_document_number(DocumentPrefix.SALES_RECEIPT)
    receipt.date = get_business_date()
    receipt.issued_at = get_current_time()
    receipt.member = get_member()
    mark_changed(Resource.SALES)
    return DocumentReference(RefType.SALES_RECEIPT, receipt.id, number)


def get_line_movements(receipt: SalesReceipt) -> dict[UUID, StockMovement]:
    """Return the movement that each line posted, by line id."""
    movements = list_original_movements([line.id for line in receipt.lines])
    return {movement.source_id: movement for movement in movements}


def compute_cost_amount(qty: Decimal, movement: StockMovement) -> Decimal | None:
    return None if movement.unit_cost is None else qty * movement.unit_cost


def _post_locked_draft(receipt: SalesReceipt) -> None:
    if receipt.order:
        apply_shipment(receipt.order, receipt.lines)
    reference = issue_receipt(receipt)
    receipt.status = ReceiptStatus.POSTED
    post_stock_movements(reference, _build_stock_changes(receipt))
    _store_line_costs(receipt)
    post_ledger_entry(
        reference,
        account_id=receipt.account_id,
        amount=receipt.grand_total,
        type=LedgerEntryType.SALE,
        source_id=receipt.id,
    )


def _build_stock_changes(receipt: SalesReceipt) -> list[StockChange]:
    return [
        StockChange(
            product_id=line.product_id,
            warehouse_id=receipt.warehouse_id,
            qty=-line.qty,
            type=MovementType.SALE_OUT,
            source_id=line.id,
        )
        for line in receipt.lines
    ]


def _store_line_costs(receipt: SalesReceipt) -> None:
    movements = get_line_movements(receipt)
    for line in receipt.lines:
        line.date = receipt.date
        line.cost_amount = compute_cost_amount(line.qty, movements[line.id])
    flush_in_bulk(receipt.lines, ["date", "cost_amount"])
