from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.decimals import ZERO
from tezgah.core.models import (
    COST,
    FREQUENT_UPDATES,
    MONEY,
    QUANTITY,
    RECIPE_QUANTITY,
    TURKISH_TEXT,
    CompanyRecord,
    code_key_column,
    company_foreign_key,
    company_key,
    enum_type,
    many_to_one,
    search_column,
)
from tezgah.core.references import RefType, build_qr_value
from tezgah.core.search import search_index
from tezgah.machines.models import Machine


class Unit(StrEnum):
    PIECES = "pcs"
    KILOGRAM = "kg"
    METRE = "m"
    LITRE = "l"


UNIT_LABELS = {Unit.PIECES: "adet", Unit.KILOGRAM: "kg", Unit.METRE: "m", Unit.LITRE: "lt"}


class ProductType(StrEnum):
    RAW = "raw"
    SEMI_FINISHED = "semi"
    FINISHED = "finished"


class Product(CompanyRecord):
    __tablename__ = "products"
    __table_args__ = (
        company_key(),
        UniqueConstraint("company_id", "code_key"),
        Index(None, "company_id", "name", "id"),
        Index("ix_products_critical_first", "company_id", text("(NOT is_critical)"), "name", "id"),
        Index("ix_products_critical", "company_id", postgresql_where=text("is_critical")),
        Index(None, "company_id", "category", "name", "id"),
        Index(
            "ix_products_inactive", "company_id", "name", "id", postgresql_where=text("NOT active")
        ),
        search_index(),
        FREQUENT_UPDATES,
    )

    code: Mapped[str] = mapped_column(TURKISH_TEXT)
    name: Mapped[str] = mapped_column(TURKISH_TEXT)
    unit: Mapped[Unit] = mapped_column(enum_type(Unit))
    type: Mapped[ProductType] = mapped_column(enum_type(ProductType))
    category: Mapped[str | None] = mapped_column(TURKISH_TEXT)
    critical_level: Mapped[Decimal | None] = mapped_column(QUANTITY)
    sales_price: Mapped[Decimal | None] = mapped_column(MONEY)
    active: Mapped[bool] = mapped_column(default=True)
    code_key: Mapped[str] = code_key_column()
    search_text: Mapped[str] = search_column("code", "name")

    # Derived by postings, under the row's lock.
    total_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    at_subcontractor_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    average_cost: Mapped[Decimal | None] = mapped_column(COST)
    is_critical: Mapped[bool] = mapped_column(default=False)
    is_alert_sent: Mapped[bool] = mapped_column(default=False)

    @property
    def qr_value(self) -> str:
        return build_qr_value(RefType.PRODUCT, self.id)


class RecipeLine(CompanyRecord):
    __tablename__ = "recipe_lines"
    __table_args__ = (
        company_foreign_key("product_id", "products", ondelete="CASCADE"),
        company_foreign_key("component_id", "products"),
        UniqueConstraint("product_id", "component_id"),
        Index(None, "company_id", "component_id"),
        CheckConstraint("qty_per_unit > 0", name="positive_qty"),
    )

    product_id: Mapped[UUID]
    component_id: Mapped[UUID]
    position: Mapped[int]
    qty_per_unit: Mapped[Decimal] = mapped_column(RECIPE_QUANTITY)
    step_seq: Mapped[int] = mapped_column(default=1)

    component: Mapped[Product] = many_to_one("RecipeLine.component_id", "Product")


class RecipeStep(CompanyRecord):
    __tablename__ = "recipe_steps"
    __table_args__ = (
        company_foreign_key("product_id", "products", ondelete="CASCADE"),
        company_foreign_key("machine_id", "machines"),
        UniqueConstraint("product_id", "seq"),
    )

    product_id: Mapped[UUID]
    seq: Mapped[int]
    name: Mapped[str]
    machine_id: Mapped[UUID | None]

    machine: Mapped[Machine | None] = many_to_one("RecipeStep.machine_id", "Machine")
