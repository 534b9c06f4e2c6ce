from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, PrimaryKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.identity import Member
from tezgah.core.models import (
    COST,
    FREQUENT_UPDATES,
    QUANTITY,
    CompanyRecord,
    CompanyScoped,
    company_foreign_key,
    company_key,
    enum_type,
    many_to_one,
    one_to_many,
)
from tezgah.core.references import DocumentReference, RefType
from tezgah.extensions import Base
from tezgah.products.models import Product
from tezgah.warehouses.models import Warehouse


class MovementType(StrEnum):
    PURCHASE_IN = "purchase_in"
    PRODUCTION_IN = "production_in"
    CONSUMPTION_OUT = "consumption_out"
    SALE_OUT = "sale_out"
    SUBCONTRACT_OUT = "sub_out"
    SUBCONTRACT_IN = "sub_in"
    TRANSFER = "transfer"
    ADJUSTMENT = "adjust"


class StockBalance(CompanyScoped, Base):
    """The sum of a product's movements in one warehouse."""

    __tablename__ = "stock_balances"
    __table_args__ = (
        PrimaryKeyConstraint("product_id", "warehouse_id"),
        company_foreign_key("product_id", "products"),
        company_foreign_key("warehouse_id", "warehouses"),
        Index(None, "warehouse_id"),
        FREQUENT_UPDATES,
    )

    product_id: Mapped[UUID]
    warehouse_id: Mapped[UUID]
    qty: Mapped[Decimal] = mapped_column(QUANTITY)


class StockMovement(CompanyRecord):
    """An append-only change of stock. A reversal keeps the type and has the opposite sign."""

    __tablename__ = "stock_movements"
    __table_args__ = (
        company_key(),
        company_foreign_key("product_id", "products"),
        company_foreign_key("warehouse_id", "warehouses"),
        company_foreign_key("member_id", "members"),
        company_foreign_key("reverses_id", "stock_movements"),
        Index(None, "company_id", "created_at", "id"),
        # The columns after id let a scan apply a second filter without reading the table.
        Index(None, "product_id", "created_at", "id", "type", "warehouse_id"),
        Index(None, "warehouse_id", "created_at", "id", "type"),
        Index(None, "company_id", "type", "created_at", "id", "warehouse_id"),
        Index(None, "source_id"),
        CheckConstraint("qty <> 0", name="non_zero_qty"),
    )

    product_id: Mapped[UUID]
    warehouse_id: Mapped[UUID]
    qty: Mapped[Decimal] = mapped_column(QUANTITY)
    type: Mapped[MovementType] = mapped_column(enum_type(MovementType))
    unit_cost: Mapped[Decimal | None] = mapped_column(COST)
    ref_type: Mapped[RefType] = mapped_column(enum_type(RefType))
    ref_id: Mapped[UUID]
    ref_no: Mapped[str]
    # The document line, entry or document that posted the movement, by which a reversal finds it.
    source_id: Mapped[UUID]
    reverses_id: Mapped[UUID | None]
    is_reversal: Mapped[bool]
    member_id: Mapped[UUID]

    product: Mapped[Product] = many_to_one("StockMovement.product_id", "Product")


class StockDocumentType(StrEnum):
    TRANSFER = "transfer"
    ADJUSTMENT = "adjust"
    COUNT = "count"


class StockDocument(CompanyRecord):
    """A transfer, adjustment or count. Its lines are the movements whose source it is."""

    __tablename__ = "stock_documents"
    __table_args__ = (
        company_key(),
        company_foreign_key("warehouse_id", "warehouses"),
        company_foreign_key("to_warehouse_id", "warehouses"),
        company_foreign_key("member_id", "members"),
        UniqueConstraint("company_id", "no"),
        Index(None, "company_id", "type", "created_at", "id"),
    )

    no: Mapped[str]
    type: Mapped[StockDocumentType] = mapped_column(enum_type(StockDocumentType))
    warehouse_id: Mapped[UUID]
    to_warehouse_id: Mapped[UUID | None]
    reason: Mapped[str | None]
    reversal_reason: Mapped[str | None]
    member_id: Mapped[UUID]

    warehouse: Mapped[Warehouse] = many_to_one("StockDocument.warehouse_id", "Warehouse")
    to_warehouse: Mapped[Warehouse | None] = many_to_one(
        "StockDocument.to_warehouse_id", "Warehouse"
    )
    member: Mapped[Member] = many_to_one("StockDocument.member_id", "Member")
    movements: Mapped[list[StockMovement]] = one_to_many(
        "StockDocument",
        "StockMovement.source_id",
        order_by="StockMovement.created_at",
        viewonly=True,
    )
    count_lines: Mapped[list["StockCountLine"]] = one_to_many(
        "StockDocument", "StockCountLine.document_id", order_by="StockCountLine.position"
    )

    @property
    def reference(self) -> DocumentReference:
        return DocumentReference(RefType.STOCK_DOCUMENT, self.id, self.no)

    @property
    def lines(self) -> list[StockMovement]:
        """One movement per line; of a transfer's pair, the one that arrives."""
        warehouse_id = self.to_warehouse_id or self.warehouse_id
        return [
            movement
            for movement in self.movements
            if movement.warehouse_id == warehouse_id and not movement.is_reversal
        ]


class StockCountLine(CompanyRecord):
    """A counted product. It is kept even when it matched the balance and posted no movement."""

    __tablename__ = "stock_count_lines"
    __table_args__ = (
        company_foreign_key("document_id", "stock_documents"),
        company_foreign_key("product_id", "products"),
        UniqueConstraint("document_id", "product_id"),
        Index(None, "product_id"),
        CheckConstraint("counted_qty >= 0", name="non_negative_qty"),
    )

    document_id: Mapped[UUID]
    product_id: Mapped[UUID]
    position: Mapped[int]
    based_on_qty: Mapped[Decimal] = mapped_column(QUANTITY)
    counted_qty: Mapped[Decimal] = mapped_column(QUANTITY)

    product: Mapped[Product] = many_to_one("StockCountLine.product_id", "Product")
