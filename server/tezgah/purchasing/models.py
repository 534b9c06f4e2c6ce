from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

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
)
from tezgah.core.references import RefType, build_qr_value
from tezgah.core.search import search_index
from tezgah.deliveries.models import SupplyOrder
from tezgah.products.models import Product


class PurchaseStatus(StrEnum):
    OPEN = "open"
    PARTIAL = "partial"
    RECEIVED = "received"
    CANCELLED = "cancelled"


PENDING_PURCHASE_STATUSES = (PurchaseStatus.OPEN, PurchaseStatus.PARTIAL)


class PurchaseLine(CompanyRecord):
    __tablename__ = "purchase_lines"
    __table_args__ = (
        company_foreign_key("purchase_id", "purchase_orders"),
        company_foreign_key("product_id", "products"),
        Index(None, "purchase_id"),
        Index(None, "product_id", "created_at"),
        CheckConstraint("qty > 0 AND received_qty BETWEEN 0 AND qty", name="valid_qty"),
    )

    purchase_id: Mapped[UUID]
    position: Mapped[int]
    product_id: Mapped[UUID]
    qty: Mapped[Decimal] = mapped_column(QUANTITY)
    received_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    unit_price: Mapped[Decimal] = mapped_column(MONEY)

    product: Mapped[Product] = many_to_one("PurchaseLine.product_id", "Product")

    @property
    def amount(self) -> Decimal:
        return round_money(self.qty * self.unit_price)

    @property
    def remaining_qty(self) -> Decimal:
        return self.qty - self.received_qty


class PurchaseOrder(SupplyOrder):
    __tablename__ = "purchase_orders"
    __table_args__ = (
        company_key(),
        company_foreign_key("account_id", "accounts"),
        company_foreign_key("warehouse_id", "warehouses"),
        UniqueConstraint("company_id", "no"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "status", "created_at", "id"),
        Index(None, "account_id", "created_at", "id"),
        Index(
            "ix_purchase_orders_open",
            "company_id",
            "created_at",
            "id",
            postgresql_where=text("status IN ('open', 'partial')"),
        ),
        search_index(),
    )

    ref_type = RefType.PURCHASE

    status: Mapped[PurchaseStatus] = mapped_column(enum_type(PurchaseStatus))
    line_count: Mapped[int]
    pending_line_count: Mapped[int]
    # The mean of the lines' received shares, rounded down, since their units may differ.
    received_percent: Mapped[int]

    lines: Mapped[list[PurchaseLine]] = one_to_many(
        "PurchaseOrder", "PurchaseLine.purchase_id", order_by="PurchaseLine.position"
    )

    @property
    def qr_value(self) -> str:
        return build_qr_value(RefType.PURCHASE, self.id)
