from tezgah.core.decimals import compute_total
from tezgah.core.events import Resource
from tezgah.core.transaction import mark_changed
from tezgah.purchasing.models import PurchaseOrder, PurchaseStatus


def refresh_progress(order: PurchaseOrder) -> None:
    """Derive the order's total, counts and status from its lines and close_reason."""
    lines = order.lines
    order.total = compute_total((line.qty, line.unit_price) for line in lines)
    order.line_count = len(lines)
    order.pending_line_count = sum(1 for line in lines if line.remaining_qty)
    percents = [100 * line.received_qty / line.qty for line in lines]
    order.received_percent = int(sum(percents) / len(lines))
    order.status = _derive_status(order)
    mark_changed(Resource.PURCHASES)


def has_received_goods(order: PurchaseOrder) -> bool:
    return any(line.received_qty for line in order.lines)


def _derive_status(order: PurchaseOrder) -> PurchaseStatus:
    if not has_received_goods(order):
        return PurchaseStatus.CANCELLED if order.close_reason else PurchaseStatus.OPEN
    if order.close_reason or not order.pending_line_count:
        return PurchaseStatus.RECEIVED
    return PurchaseStatus.PARTIAL
