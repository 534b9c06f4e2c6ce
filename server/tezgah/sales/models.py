import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.accounts.models import Account
from tezgah.core.decimals import ZERO
from tezgah.core.identity import Member
from tezgah.core.models import (
    COST,
    MONEY,
    PERCENTAGE,
    QUANTITY,
    TIMESTAMP,
    CompanyRecord,
    company_foreign_key,
    company_key,
    enum_type,
    many_to_one,
    one_to_many,
    search_column,
)
from tezgah.core.search import search_index
from tezgah.orders.models import CustomerOrder
from tezgah.products.models import Product
from tezgah.warehouses.models import Warehouse


class ReceiptStatus(StrEnum):
    DRAFT = "draft"
    POSTED = "posted"
    PARTIALLY_REVERSED = "partially_reversed"
    REVERSED = "reversed"
    REVERSAL = "reversal"


class SalesReceipt(CompanyRecord):
    """A sale, or the reversal of one. A reversal's quantities and amounts are negative."""

    __tablename__ = "sales_receipts"
    __table_args__ = (
        company_key(),
        company_foreign_key("account_id", "accounts"),
        company_foreign_key("warehouse_id", "warehouses"),
        company_foreign_key("order_id", "customer_orders"),
        company_foreign_key("reverses_id", "sales_receipts"),
        company_foreign_key("member_id", "members"),
        UniqueConstraint("company_id", "no"),
        Index(None, "company_id", "issued_at", "id"),
        Index(None, "company_id", "status", "issued_at", "id"),
        Index(None, "account_id", "issued_at", "id"),
        Index(None, "order_id"),
        Index(None, "reverses_id"),
        search_index(),
    )

    # A draft has neither number nor date, so deleting one leaves no gap.
    no: Mapped[str | None]
    date: Mapped[datetime.date | None]
    # When the receipt was posted, or the draft last saved.
    issued_at: Mapped[datetime.datetime] = mapped_column(TIMESTAMP)
    status: Mapped[ReceiptStatus] = mapped_column(enum_type(ReceiptStatus))
    account_id: Mapped[UUID]
    warehouse_id: Mapped[UUID]
    order_id: Mapped[UUID | None]
    vat_rate: Mapped[Decimal] = mapped_column(PERCENTAGE)
    total: Mapped[Decimal] = mapped_column(MONEY)
    # total plus VAT: what the ledger gets.
    grand_total: Mapped[Decimal] = mapped_column(MONEY)
    reverses_id: Mapped[UUID | None]
    reason: Mapped[str | None]
    member_id: Mapped[UUID]
    search_text: Mapped[str] = search_column("no")

    account: Mapped[Account] = many_to_one("SalesReceipt.account_id", "Account")
    warehouse: Mapped[Warehouse] = many_to_one("SalesReceipt.warehouse_id", "Warehouse")
    member: Mapped[Member] = many_to_one("SalesReceipt.member_id", "Member")
    order: Mapped[CustomerOrder | None] = many_to_one(
        "SalesReceipt.order_id", "CustomerOrder", lazy="select"
    )
    original: Mapped["SalesReceipt | None"] = many_to_one(
        "SalesReceipt.reverses_id",
        "SalesReceipt",
        lazy="select",
        remote_side="SalesReceipt.id",
        viewonly=True,
    )
    reversals: Mapped[list["SalesReceipt"]] = one_to_many(
        "SalesReceipt",
        "SalesReceipt.reverses_id",
        remote_side="SalesReceipt.reverses_id",
        order_by="SalesReceipt.issued_at",
        viewonly=True,
    )
    lines: Mapped[list["SalesReceiptLine"]] = one_to_many(
        "SalesReceipt",
        "SalesReceiptLine.receipt_id",
        order_by="SalesReceiptLine.position",
        cascade="all, delete-orphan",
    )

    @property
    def posted(self) -> bool:
        return self.status != ReceiptStatus.DRAFT

    @property
    def first_line(self) -> "SalesReceiptLine":
        return self.lines[0]

    @property
    def line_count(self) -> int:
        return len(self.lines)

    @property
    def reverses_no(self) -> str | None:
        return self.original.no if self.reverses_id and self.original else None

    @property
    def vat_amount(self) -> Decimal:
        return self.grand_total - self.total


class SalesReceiptLine(CompanyRecord):
    """Summing qty, amount and cost_amount over a range of date gives net sales and their cost."""

    __tablename__ = "sales_receipt_lines"
    __table_args__ = (
        company_foreign_key("receipt_id", "sales_receipts"),
        company_foreign_key("product_id", "products"),
        company_foreign_key("order_line_id", "order_lines"),
        Index(None, "receipt_id"),
        Index(None, "product_id"),
        Index(None, "order_line_id"),
        Index(
            "ix_sales_receipt_lines_report",
            "company_id",
            "date",
            postgresql_include=["product_id", "receipt_id", "qty", "amount", "cost_amount"],
            postgresql_where=text("date IS NOT NULL"),
        ),
        CheckConstraint(
            "qty <> 0 AND reversed_qty BETWEEN 0 AND greatest(qty, 0)", name="valid_quantities"
        ),
    )

    receipt_id: Mapped[UUID]
    position: Mapped[int]
    product_id: Mapped[UUID]
    order_line_id: Mapped[UUID | None]
    qty: Mapped[Decimal] = mapped_column(QUANTITY)
    unit_price: Mapped[Decimal] = mapped_column(MONEY)
    # Without VAT.
    amount: Mapped[Decimal] = mapped_column(MONEY)
    reversed_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)

    # Set by the posting: the receipt's date, and qty at the movement's unit cost if that is known.
    date: Mapped[datetime.date | None]
    cost_amount: Mapped[Decimal | None] = mapped_column(COST)

    product: Mapped[Product] = many_to_one("SalesReceiptLine.product_id", "Product")

    @property
    def reversible_qty(self) -> Decimal:
        return max(ZERO, self.qty - self.reversed_qty)
