from decimal import Decimal

from tezgah.core.decimals import ZERO, round_money
from tezgah.core.events import Resource
from tezgah.core.records import flush_in_bulk
from tezgah.core.transaction import mark_changed
from tezgah.deliveries.orders import update_posted_amount
from tezgah.products.services import lock_products
from tezgah.subcontracting.models import (
    PENDING_SUBCONTRACT_STATUSES,
    SubcontractOrder,
    SubcontractStatus,
)


def refresh_progress(order: SubcontractOrder) -> None:
    """Derive the order's total and status, and what is at the subcontractor.

    It locks both products in one step, so call it after taking a number and before posting stock.
    """
    order.total = compute_fee(order, order.expected_qty)
    order.status = _derive_status(order)
    previous_qty = order.at_subcontractor_qty
    is_pending = order.status in PENDING_SUBCONTRACT_STATUSES
    order.at_subcontractor_qty = order.unreturned_sent_qty if is_pending else ZERO
    products = lock_products({order.sent_product_id, order.return_product_id})
    products[order.sent_product_id].at_subcontractor_qty += (
        order.at_subcontractor_qty - previous_qty
    )
    mark_changed(Resource.SUBCONTRACTS, Resource.STOCK)


def compute_fee(order: SubcontractOrder, qty: Decimal) -> Decimal:
    return round_money(qty * (order.unit_fee or ZERO))


def add_returned_qty(order: SubcontractOrder, qty: Decimal) -> Decimal:
    """Add the signed qty to returned_qty, and return the amount to credit."""
    order.returned_qty += qty
    amount = update_posted_amount(order, compute_fee(order, order.returned_qty))
    flush_in_bulk([order], ["returned_qty", "posted_amount"])
    return amount


def _derive_status(order: SubcontractOrder) -> SubcontractStatus:
    if order.close_reason or not order.remaining_qty:
        return SubcontractStatus.CLOSED
    if not order.is_sent:
        return SubcontractStatus.DRAFT
    return SubcontractStatus.PARTIAL_RETURN if order.returned_qty else SubcontractStatus.SENT
