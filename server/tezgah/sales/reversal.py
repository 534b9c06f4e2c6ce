"""Reversing receipts: the correction of a mistake, or a return of goods."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from tezgah.accounts.models import LedgerEntryType
from tezgah.accounts.posting import post_ledger_entry
from tezgah.core.decimals import ZERO, add_vat, compute_total, round_money
from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.fields import format_plain_decimal
from tezgah.core.ids import create_id
from tezgah.core.records import add_record, check_all_found, flush_in_bulk
from tezgah.orders.progress import lock_order
from tezgah.sales.drafts import lock_receipt
from tezgah.sales.models import ReceiptStatus, SalesReceipt, SalesReceiptLine
from tezgah.sales.posting import compute_cost_amount, get_line_movements, issue_receipt
from tezgah.sales.queries import get_receipt
from tezgah.sales.shipments import apply_shipment
from tezgah.stock.models import StockMovement
from tezgah.stock.posting import build_reversal, post_stock_movements


def reverse_receipt(
    receipt_id: UUID, reason: str, lines: list[dict[str, Any]] | None = None
) -> SalesReceipt:
    """Reverse lines of line_id and qty, or all that is left. Returns the original receipt."""
    original = lock_receipt(receipt_id)
    _check_reversible(original)
    qtys = _get_reversal_qtys(original, lines)
    movements = get_line_movements(original)
    reversal = _build_reversal_receipt(original, qtys, movements, reason)
    _mark_reversed(original, qtys)
    if original.order_id:
        apply_shipment(lock_order(original.order_id), reversal.lines)

    reference = issue_receipt(reversal)
    for line in reversal.lines:
        line.date = reversal.date
    add_record(reversal)
    post_stock_movements(
        reference, [build_reversal(movements[line_id], qty) for line_id, qty in qtys.items()]
    )
    post_ledger_entry(
        reference,
        account_id=original.account_id,
        amount=reversal.grand_total,
        type=LedgerEntryType.SALE,
        source_id=original.id,
        is_reversal=True,
        note=reason,
    )
    return get_receipt(original.id)


def _check_reversible(receipt: SalesReceipt) -> None:
    if receipt.status == ReceiptStatus.REVERSED:
        raise ConflictError("already_reversed", f"receipt {receipt.no} is already reversed")
    if receipt.status in (ReceiptStatus.DRAFT, ReceiptStatus.REVERSAL):
        raise ConflictError(
            "receipt_not_reversible", f"receipt {receipt.id} has status {receipt.status}"
        )


def _get_reversal_qtys(
    receipt: SalesReceipt, line_values: list[dict[str, Any]] | None
) -> dict[UUID, Decimal]:
    """Return the positive quantity to reverse, by line id."""
    reversible_qtys = {line.id: line.reversible_qty for line in receipt.lines}
    qtys = reversible_qtys if line_values is None else _sum_line_qtys(line_values, reversible_qtys)
    if not any(qtys.values()):
        raise InvalidInputError("no_reversal_qty", "every qty in lines is 0", field="lines")
    return {line_id: qty for line_id, qty in qtys.items() if qty}


def _sum_line_qtys(
    line_values: list[dict[str, Any]], reversible_qtys: dict[UUID, Decimal]
) -> dict[UUID, Decimal]:
    line_ids = [values["line_id"] for values in line_values]
    check_all_found(SalesReceiptLine, line_ids, reversible_qtys)
    qtys = dict.fromkeys(line_ids, ZERO)
    for index, values in enumerate(line_values):
        line_id = values["line_id"]
        qtys[line_id] += values["qty"]
        if qtys[line_id] > reversible_qtys[line_id]:
            raise InvalidInputError(
                "exceeds_reversible_qty",
                f"qty {qtys[line_id]} exceeds reversibleQty {reversible_qtys[line_id]} "
                f"of line {line_id}",
                field=f"lines.{index}.qty",
                reversibleQty=format_plain_decimal(reversible_qtys[line_id]),
            )
    return qtys


def _build_reversal_receipt(
    original: SalesReceipt,
    qtys: dict[UUID, Decimal],
    movements: dict[UUID, StockMovement],
    reason: str,
) -> SalesReceipt:
    """Each amount is the change of the original's rounded net amount, so that the parts add up."""
    lines = [
        _build_reversal_line(line, qtys[line.id], movements[line.id])
        for line in original.lines
        if line.id in qtys
    ]
    total = sum((line.amount for line in lines), ZERO)
    net_total = compute_total((line.reversible_qty, line.unit_price) for line in original.lines)
    vat_rate = original.vat_rate
    return SalesReceipt(
        id=create_id(),
        status=ReceiptStatus.REVERSAL,
        reverses_id=original.id,
        reason=reason,
        account_id=original.account_id,
        warehouse_id=original.warehouse_id,
        order_id=original.order_id,
        vat_rate=vat_rate,
        total=total,
        grand_total=add_vat(net_total + total, vat_rate) - add_vat(net_total, vat_rate),
        lines=lines,
    )


def _build_reversal_line(
    line: SalesReceiptLine, qty: Decimal, movement: StockMovement
) -> SalesReceiptLine:
    net_amount_before = round_money(line.reversible_qty * line.unit_price)
    net_amount_after = round_money((line.reversible_qty - qty) * line.unit_price)
    return SalesReceiptLine(
        position=line.position,
        product_id=line.product_id,
        order_line_id=line.order_line_id,
        qty=-qty,
        unit_price=line.unit_price,
        amount=net_amount_after - net_amount_before,
        cost_amount=compute_cost_amount(-qty, movement),
    )


def _mark_reversed(receipt: SalesReceipt, qtys: dict[UUID, Decimal]) -> None:
    for line in receipt.lines:
        line.reversed_qty += qtys.get(line.id, ZERO)
    flush_in_bulk(receipt.lines, ["reversed_qty"])
    has_remainder = any(line.reversible_qty for line in receipt.lines)
    receipt.status = ReceiptStatus.PARTIALLY_REVERSED if has_remainder else ReceiptStatus.REVERSED
