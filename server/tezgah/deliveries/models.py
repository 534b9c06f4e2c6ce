from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, Uuid, select, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from tezgah.accounts.models import Account
from tezgah.core.decimals import ZERO, add_vat
from tezgah.core.identity import Member
from tezgah.core.models import (
    MONEY,
    PERCENTAGE,
    QUANTITY,
    CompanyRecord,
    company_foreign_key,
    company_key,
    enum_type,
    many_to_one,
    one_to_many,
    search_column,
)
from tezgah.core.references import RefType
from tezgah.products.models import Product
from tezgah.warehouses.models import Warehouse


class DeliveryType(StrEnum):
    PURCHASE = "purchase"
    SUBCONTRACT_OUT = "sub_out"
    SUBCONTRACT_IN = "sub_in"


class DeliveryLine(CompanyRecord):
    """The source of one stock movement and of its reversals."""

    __tablename__ = "delivery_lines"
    __table_args__ = (
        company_foreign_key("delivery_id", "deliveries"),
        company_foreign_key("product_id", "products"),
        UniqueConstraint("delivery_id", "line_id"),
        Index(None, "product_id"),
        # Not partial, since the planner ignores a partial index's statistics of the date.
        Index(
            "ix_delivery_lines_report",
            "company_id",
            text("date(timezone('Europe/Istanbul', created_at))"),
            postgresql_include=[
                *("created_at", "delivery_id", "product_id"),
                *("qty", "reversed_qty", "amount"),
            ],
        ),
        CheckConstraint("qty > 0 AND reversed_qty BETWEEN 0 AND qty", name="valid_qty"),
    )

    delivery_id: Mapped[UUID]
    # The purchase line's id, or the id of a subcontract, which has no lines.
    line_id: Mapped[UUID]
    position: Mapped[int]
    product_id: Mapped[UUID]
    qty: Mapped[Decimal] = mapped_column(QUANTITY)
    reversed_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    # Of a purchase only: the value of net_qty without VAT, which the purchasing report sums.
    amount: Mapped[Decimal | None] = mapped_column(MONEY)

    product: Mapped[Product] = many_to_one("DeliveryLine.product_id", "Product")

    @property
    def net_qty(self) -> Decimal:
        return self.qty - self.reversed_qty


class DeliveryReversal(CompanyRecord):
    __tablename__ = "delivery_reversals"
    __table_args__ = (
        company_foreign_key("delivery_id", "deliveries"),
        company_foreign_key("member_id", "members"),
        Index(None, "delivery_id"),
    )

    delivery_id: Mapped[UUID]
    reason: Mapped[str]
    # Debited to the account, VAT included.
    amount: Mapped[Decimal] = mapped_column(MONEY)
    member_id: Mapped[UUID]

    member: Mapped[Member] = many_to_one("DeliveryReversal.member_id", "Member")


class Delivery(CompanyRecord):
    """Goods that arrived from a supplier or subcontractor, or left for a subcontractor."""

    __tablename__ = "deliveries"
    __table_args__ = (
        company_key(),
        company_foreign_key("warehouse_id", "warehouses"),
        company_foreign_key("member_id", "members"),
        UniqueConstraint("company_id", "no"),
        Index(None, "parent_id"),
    )

    no: Mapped[str]
    parent_type: Mapped[DeliveryType] = mapped_column(enum_type(DeliveryType))
    parent_id: Mapped[UUID]
    warehouse_id: Mapped[UUID]
    # True for sent goods that a subcontractor gave back as they were.
    is_unprocessed: Mapped[bool] = mapped_column(default=False)
    dispatch_note_no: Mapped[str | None]
    photo_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # Credited to the account, VAT included.
    amount: Mapped[Decimal] = mapped_column(MONEY)
    member_id: Mapped[UUID]

    warehouse: Mapped[Warehouse] = many_to_one("Delivery.warehouse_id", "Warehouse")
    member: Mapped[Member] = many_to_one("Delivery.member_id", "Member")
    lines: Mapped[list[DeliveryLine]] = one_to_many(
        "Delivery", "DeliveryLine.delivery_id", order_by="DeliveryLine.position", lazy="selectin"
    )
    reversals: Mapped[list[DeliveryReversal]] = one_to_many(
        "Delivery",
        "DeliveryReversal.delivery_id",
        order_by="DeliveryReversal.created_at",
        lazy="selectin",
    )

    @property
    def is_reversed(self) -> bool:
        return not any(line.net_qty for line in self.lines)


class SupplyOrder(CompanyRecord):
    """An order that deliveries fulfil: a purchase or a subcontract."""

    __abstract__ = True

    ref_type: ClassVar[RefType]

    no: Mapped[str]
    account_id: Mapped[UUID]
    warehouse_id: Mapped[UUID]
    due_date: Mapped[date | None]
    note: Mapped[str | None]
    vat_rate: Mapped[Decimal] = mapped_column(PERCENTAGE)
    # The ordered value, without VAT.
    total: Mapped[Decimal] = mapped_column(MONEY, default=ZERO)
    # The net credit of the deliveries so far, VAT included.
    posted_amount: Mapped[Decimal] = mapped_column(MONEY, default=ZERO)
    # Set while the order is closed by hand.
    close_reason: Mapped[str | None]
    search_text: Mapped[str] = search_column("no")

    @declared_attr
    @classmethod
    def account(cls) -> Mapped[Account]:
        return many_to_one(f"{cls.__name__}.account_id", "Account")

    @declared_attr
    @classmethod
    def warehouse(cls) -> Mapped[Warehouse]:
        return many_to_one(f"{cls.__name__}.warehouse_id", "Warehouse")

    @declared_attr
    @classmethod
    def deliveries(cls) -> Mapped[list[Delivery]]:
        return one_to_many(
            cls.__name__,
            "Delivery.parent_id",
            order_by=[Delivery.created_at, Delivery.no],
            viewonly=True,
        )

    @declared_attr
    @classmethod
    def has_deliveries(cls) -> Mapped[bool]:
        """Not an EXISTS, which PostgreSQL answers for a list by hashing every delivery."""
        first_delivery = select(Delivery.parent_id).where(Delivery.parent_id == cls.id).limit(1)
        return column_property(first_delivery.scalar_subquery().is_not(None))

    @property
    def total_with_vat(self) -> Decimal:
        return add_vat(self.total, self.vat_rate)
