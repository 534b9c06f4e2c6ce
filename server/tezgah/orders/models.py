from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.accounts.models import Account
from tezgah.core.clock import get_business_date
from tezgah.core.decimals import ZERO, round_money
from tezgah.core.models import (
    MONEY,
    QUANTITY,
    CompanyRecord,
    company_foreign_key,
    company_key,
    enum_type,
    many_to_one,
    one_to_many,
    search_column,
)
from tezgah.core.search import search_index
from tezgah.products.models import Product, ProductType


class OrderStatus(StrEnum):
    OPEN = "open"
    IN_PRODUCTION = "in_production"
    PARTIALLY_SHIPPED = "partially_shipped"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


PENDING_ORDER_STATUSES = (
    OrderStatus.OPEN,
    OrderStatus.IN_PRODUCTION,
    OrderStatus.PARTIALLY_SHIPPED,
)


class CustomerOrder(CompanyRecord):
    __tablename__ = "customer_orders"
    __table_args__ = (
        company_key(),
        company_foreign_key("account_id", "accounts"),
        UniqueConstraint("company_id", "no"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "status", "created_at", "id"),
        Index(None, "account_id", "created_at", "id"),
        search_index(),
        Index(
            "ix_customer_orders_pending",
            "company_id",
            "due_date",
            "created_at",
            "id",
            postgresql_where=text("status IN ('open', 'in_production', 'partially_shipped')"),
        ),
    )

    no: Mapped[str]
    account_id: Mapped[UUID]
    due_date: Mapped[date]
    note: Mapped[str | None]
    is_closed_short: Mapped[bool] = mapped_column(default=False)
    # Why the order was closed short or cancelled.
    close_reason: Mapped[str | None]
    search_text: Mapped[str] = search_column("no")

    # Derived, under the row's lock.
    status: Mapped[OrderStatus] = mapped_column(enum_type(OrderStatus), default=OrderStatus.OPEN)
    total: Mapped[Decimal] = mapped_column(MONEY, default=ZERO)

    account: Mapped[Account] = many_to_one("CustomerOrder.account_id", "Account")
    lines: Mapped[list["OrderLine"]] = one_to_many(
        "CustomerOrder",
        "OrderLine.order_id",
        order_by="OrderLine.position",
        back_populates="order",
        cascade="all, delete-orphan",
    )

    @property
    def is_pending(self) -> bool:
        return self.status in PENDING_ORDER_STATUSES

    @property
    def is_overdue(self) -> bool:
        return self.is_pending and self.due_date < get_business_date()


class OrderLine(CompanyRecord):
    __tablename__ = "order_lines"
    __table_args__ = (
        company_key(),
        company_foreign_key("order_id", "customer_orders"),
        company_foreign_key("product_id", "products"),
        Index(None, "order_id"),
        Index(None, "product_id"),
        CheckConstraint("qty > 0 AND shipped_qty BETWEEN 0 AND qty", name="valid_quantities"),
    )

    order_id: Mapped[UUID]
    position: Mapped[int]
    product_id: Mapped[UUID]
    qty: Mapped[Decimal] = mapped_column(QUANTITY)
    unit_price: Mapped[Decimal] = mapped_column(MONEY)

    # Derived from sales receipts and work orders, under the order's lock.
    shipped_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    # What the line's work orders have produced or are still expected to produce.
    planned_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    produced_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)

    order: Mapped[CustomerOrder] = many_to_one(
        "OrderLine.order_id", "CustomerOrder", lazy="select", back_populates="lines"
    )
    product: Mapped[Product] = many_to_one("OrderLine.product_id", "Product")

    @property
    def amount(self) -> Decimal:
        return round_money(self.qty * self.unit_price)

    @property
    def has_live_work_order(self) -> bool:
        """False if every work order was cancelled, or closed without output."""
        return self.planned_qty > 0

    @property
    def can_produce(self) -> bool:
        return self.product.active and self.product.type != ProductType.RAW

    @property
    def remaining_qty(self) -> Decimal:
        """What is still to ship; nothing once the order is closed or cancelled."""
        return self.qty - self.shipped_qty if self.order.is_pending else ZERO

    @property
    def uncovered_qty(self) -> Decimal:
        """The part of remaining_qty that no work order covers. Output counts as shipped first."""
        unshipped_planned_qty = self.planned_qty - min(self.produced_qty, self.shipped_qty)
        return max(ZERO, self.remaining_qty - unshipped_planned_qty)
