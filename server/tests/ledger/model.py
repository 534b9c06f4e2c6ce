"""An independent model of stock, accounts and documents. It imports nothing from the server.

Nothing is stored that can be derived: every figure is recomputed from the documents' net state.
"""

from collections import Counter
from dataclasses import dataclass, field
from decimal import ROUND_HALF_UP, Decimal

VAT_RATE = Decimal(18)
QTY_PER_UNIT = Decimal("0.333333")


def round_to_unit(value, unit):
    return value.quantize(Decimal(unit), ROUND_HALF_UP)


def compute_gross_amount(qty, unit_price):
    total = round_to_unit(qty * unit_price, "0.01")
    return total + round_to_unit(total * VAT_RATE / 100, "0.01")


@dataclass
class Posting:
    """A posted quantity or amount; net is what its reversals have left of it."""

    record: dict
    net: Decimal
    scrap_qty: Decimal = Decimal(0)


@dataclass
class Document:
    """An order of one line, with the postings that fulfil it."""

    record: dict
    qty: Decimal
    unit_price: Decimal = Decimal(0)
    postings: list[Posting] = field(default_factory=list)

    @property
    def fulfilled_qty(self):
        return sum_net(self.postings)

    def select_status(self, untouched, partial, fulfilled):
        if self.fulfilled_qty >= self.qty:
            return fulfilled
        return partial if self.fulfilled_qty else untouched


def sum_net(postings):
    return sum((posting.net for posting in postings), Decimal(0))


@dataclass
class Model:
    """Sheet is bought, moved and sent out; cabinets are produced, returned and sold."""

    purchase: Document
    order: Document
    work_order: Document
    subcontract: Document
    opening_sheet_qty: Decimal
    opening_cabinet_qty: Decimal
    transfers: list[Posting] = field(default_factory=list)
    payments: list[Posting] = field(default_factory=list)
    number_counts: Counter = field(default_factory=Counter)

    def compute_consumed_qty(self):
        entries = self.work_order.postings
        started_qty = sum((entry.net + entry.scrap_qty for entry in entries), Decimal(0))
        return round_to_unit(started_qty * QTY_PER_UNIT, "0.001")

    def compute_stock(self):
        moved_qty = sum_net(self.transfers)
        sheet_qty = self.opening_sheet_qty + self.purchase.fulfilled_qty
        cabinet_qty = self.opening_cabinet_qty - self.order.fulfilled_qty
        made_qty = self.work_order.fulfilled_qty + self.subcontract.fulfilled_qty
        return {
            ("sheet", "main"): sheet_qty - self.compute_consumed_qty() - moved_qty,
            ("sheet", "second"): moved_qty,
            ("cabinet", "main"): cabinet_qty + made_qty,
        }

    def compute_account_balance(self):
        """Each receipt rounds by itself, while an order's deliveries round as one amount."""
        sold_amount = sum(
            compute_gross_amount(receipt.net, self.order.unit_price)
            for receipt in self.order.postings
        )
        bought_amount = sum(
            compute_gross_amount(document.fulfilled_qty, document.unit_price)
            for document in (self.purchase, self.subcontract)
        )
        return sold_amount - bought_amount - sum_net(self.payments)

    def is_valid(self):
        """Whether the rules allow this state: no negative stock, and nothing beyond an order."""
        return (
            min(self.compute_stock().values()) >= 0
            and self.purchase.fulfilled_qty <= self.purchase.qty
            and self.order.fulfilled_qty <= self.order.qty
        )

    def compute_progress(self):
        """Return each order's fulfilled quantity and status."""
        statuses = [
            (self.purchase, self.purchase.select_status("open", "partial", "received")),
            (self.order, self.order.select_status("open", "partially_shipped", "completed")),
            (self.work_order, self.work_order.select_status("in_progress", "in_progress", "done")),
            (self.subcontract, self.subcontract.select_status("sent", "partial_return", "closed")),
        ]
        return [(document.fulfilled_qty, status) for document, status in statuses]
