from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.decimals import ZERO, round_quantity
from tezgah.core.models import (
    COST,
    MONEY,
    QUANTITY,
    company_foreign_key,
    company_key,
    enum_type,
    many_to_one,
)
from tezgah.core.references import RefType
from tezgah.core.search import search_index
from tezgah.deliveries.models import SupplyOrder
from tezgah.products.models import Product
from tezgah.warehouses.models import Warehouse


class SubcontractStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    PARTIAL_RETURN = "partial_return"
    CLOSED = "closed"


PENDING_SUBCONTRACT_STATUSES = (SubcontractStatus.SENT, SubcontractStatus.PARTIAL_RETURN)


class SubcontractOrder(SupplyOrder):
    """warehouse is where the sent goods leave from, and total is the fee of expected_qty."""

    __tablename__ = "subcontract_orders"
    __table_args__ = (
        company_key(),
        company_foreign_key("account_id", "accounts"),
        company_foreign_key("warehouse_id", "warehouses"),
        company_foreign_key("return_warehouse_id", "warehouses"),
        company_foreign_key("sent_product_id", "products"),
        company_foreign_key("return_product_id", "products"),
        UniqueConstraint("company_id", "no"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "status", "created_at", "id"),
        Index(None, "account_id", "created_at", "id"),
        Index(None, "sent_product_id", "created_at", "id"),
        Index(None, "return_product_id", "created_at", "id"),
        Index(
            "ix_subcontract_orders_open",
            "company_id",
            "created_at",
            "id",
            postgresql_where=text("status IN ('draft', 'sent', 'partial_return')"),
        ),
        search_index(),
        CheckConstraint(
            "sent_qty > 0 AND expected_qty > 0 AND returned_qty >= 0", name="valid_qty"
        ),
    )

    ref_type = RefType.SUBCONTRACT

    status: Mapped[SubcontractStatus] = mapped_column(enum_type(SubcontractStatus))
    sent_product_id: Mapped[UUID]
    sent_qty: Mapped[Decimal] = mapped_column(QUANTITY)
    return_product_id: Mapped[UUID]
    return_warehouse_id: Mapped[UUID]
    expected_qty: Mapped[Decimal] = mapped_column(QUANTITY)
    unit_fee: Mapped[Decimal | None] = mapped_column(MONEY)

    # Derived by postings. returned_qty is in the return product's unit, the others in the sent's.
    is_sent: Mapped[bool] = mapped_column(default=False)
    sent_unit_cost: Mapped[Decimal | None] = mapped_column(COST)
    returned_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    unprocessed_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    at_subcontractor_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)

    sent_product: Mapped[Product] = many_to_one("SubcontractOrder.sent_product_id", "Product")
    return_product: Mapped[Product] = many_to_one("SubcontractOrder.return_product_id", "Product")
    return_warehouse: Mapped[Warehouse] = many_to_one(
        "SubcontractOrder.return_warehouse_id", "Warehouse"
    )

    @property
    def remaining_qty(self) -> Decimal:
        return max(ZERO, self.expected_qty - self.returned_qty)

    @property
    def unreturned_sent_qty(self) -> Decimal:
        """The part of sent_qty that the returns so far do not account for."""
        if not self.is_sent:
            return ZERO
        return round_quantity(self.sent_qty * self.remaining_qty / self.expected_qty)

    @property
    def loss_qty(self) -> Decimal:
        return self.unreturned_sent_qty - self.unprocessed_qty if self.close_reason else ZERO
