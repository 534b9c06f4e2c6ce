from tezgah.core.decimals import compute_total
from tezgah.core.events import Resource
from tezgah.core.records import flush_in_bulk, set_for_bulk_flush
from tezgah.core.transaction import mark_changed
from tezgah.purchasing.models import PurchaseOrder, PurchaseStatus

DERIVED_ORDER_COLUMNS = (
    *("total", "line_count", "pending_line_count"),
    *("received_percent", "status", "posted_amount"),
)


def save_progress(order: PurchaseOrder) -> None:
    refresh_progress(order)
    flush_in_bulk([order], DERIVED_ORDER_COLUMNS)


def refresh_progress(order: PurchaseOrder) -> None:
    """Derive the order's total, counts and status from its lines and close_reason."""
    lines = order.lines
    percents = [100 * line.received_qty / line.qty for line in lines]
    set_for_bulk_flush(
        order,
        total=compute_total((line.qty, line.unit_price) for line in lines),
        line_count=len(lines),
        pending_line_count=sum(1 for line in lines if line.remaining_qty),
        received_percent=int(sum(percents) / len(lines)),
    )
    set_for_bulk_flush(order, status=_derive_status(order))
    mark_changed(Resource.PURCHASES)


def has_received_goods(order: PurchaseOrder) -> bool:
    return any(line.received_qty for line in order.lines)


def _derive_status(order: PurchaseOrder) -> PurchaseStatus:
    if not has_received_goods(order):
        return PurchaseStatus.CANCELLED if order.close_reason else PurchaseStatus.OPEN
    if order.close_reason or not order.pending_line_count:
        return PurchaseStatus.RECEIVED
    return PurchaseStatus.PARTIAL
