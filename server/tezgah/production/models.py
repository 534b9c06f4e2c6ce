from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, func, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from tezgah.core.clock import get_business_date
from tezgah.core.decimals import ZERO
from tezgah.core.identity import Member
from tezgah.core.models import (
    COST,
    QUANTITY,
    RECIPE_QUANTITY,
    TIMESTAMP,
    CompanyRecord,
    company_foreign_key,
    company_key,
    enum_type,
    many_to_one,
    one_to_many,
    search_column,
)
from tezgah.core.references import RefType, build_qr_value
from tezgah.core.search import search_index
from tezgah.machines.models import Machine
from tezgah.personnel.models import Person
from tezgah.products.models import Product
from tezgah.stock.models import StockBalance, StockMovement
from tezgah.warehouses.models import Warehouse


class WorkOrderStatus(StrEnum):
    PLANNED = "planned"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    CANCELLED = "cancelled"


OPEN_WORK_ORDER_STATUSES = (WorkOrderStatus.PLANNED, WorkOrderStatus.IN_PROGRESS)


class CardStatus(StrEnum):
    WAITING = "waiting"
    ACTIVE = "active"
    DONE = "done"


class EntryStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    REVERSED = "reversed"


class ScrapReason(StrEnum):
    DIMENSION = "dimension"
    MATERIAL = "material"
    OTHER = "other"


class WorkOrder(CompanyRecord):
    """Its row's lock guards its cards, components and entries too."""

    __tablename__ = "work_orders"
    __table_args__ = (
        company_key(),
        company_foreign_key("product_id", "products"),
        company_foreign_key("warehouse_id", "warehouses"),
        company_foreign_key("output_warehouse_id", "warehouses"),
        company_foreign_key("machine_id", "machines"),
        company_foreign_key("order_id", "customer_orders"),
        company_foreign_key("order_line_id", "order_lines"),
        UniqueConstraint("company_id", "no"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "status", "created_at", "id"),
        Index(None, "product_id", "status"),
        Index(None, "order_id"),
        Index(None, "order_line_id"),
        Index(
            "ix_work_orders_open",
            "company_id",
            "created_at",
            "id",
            postgresql_where=text("status IN ('planned', 'in_progress')"),
        ),
        search_index(),
        CheckConstraint("qty > 0", name="positive_qty"),
    )

    no: Mapped[str]
    product_id: Mapped[UUID]
    qty: Mapped[Decimal] = mapped_column(QUANTITY)
    warehouse_id: Mapped[UUID]
    output_warehouse_id: Mapped[UUID]
    machine_id: Mapped[UUID | None]  # The default of steps without a machine.
    order_id: Mapped[UUID | None]
    order_line_id: Mapped[UUID | None]
    order_no: Mapped[str | None]
    due_date: Mapped[date | None]
    note: Mapped[str | None]
    close_reason: Mapped[str | None]
    status: Mapped[WorkOrderStatus] = mapped_column(enum_type(WorkOrderStatus))
    produced_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    has_entries: Mapped[bool] = mapped_column(default=False)  # Locks the product.
    has_postings: Mapped[bool] = mapped_column(default=False)  # Locks the warehouses.
    search_text: Mapped[str] = search_column("no", "order_no")

    product: Mapped[Product] = many_to_one("WorkOrder.product_id", "Product")
    warehouse: Mapped[Warehouse] = many_to_one("WorkOrder.warehouse_id", "Warehouse")
    output_warehouse: Mapped[Warehouse] = many_to_one("WorkOrder.output_warehouse_id", "Warehouse")
    machine: Mapped[Machine | None] = many_to_one("WorkOrder.machine_id", "Machine", lazy="select")
    cards: Mapped[list["OperationCard"]] = one_to_many(
        "WorkOrder",
        "OperationCard.work_order_id",
        order_by="OperationCard.seq",
        cascade="all, delete-orphan",
    )
    components: Mapped[list["WorkOrderComponent"]] = one_to_many(
        "WorkOrder",
        "WorkOrderComponent.work_order_id",
        order_by="WorkOrderComponent.position",
        cascade="all, delete-orphan",
    )

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_WORK_ORDER_STATUSES

    @property
    def has_approved_entries(self) -> bool:
        return any(card.good_qty or card.scrap_qty for card in self.cards)

    @property
    def pending_qty(self) -> Decimal:
        return self.cards[-1].pending_qty

    @property
    def scrap_qty(self) -> Decimal:
        return sum((card.scrap_qty for card in self.cards), ZERO)

    @property
    def qr_value(self) -> str:
        return build_qr_value(RefType.WORK_ORDER, self.id)


class WorkOrderComponent(CompanyRecord):
    """A recipe line as it was when the work order was created."""

    __tablename__ = "work_order_components"
    __table_args__ = (
        company_foreign_key("work_order_id", "work_orders"),
        company_foreign_key("product_id", "products"),
        UniqueConstraint("work_order_id", "product_id"),
        Index(None, "product_id"),
    )

    work_order_id: Mapped[UUID] = mapped_column()
    product_id: Mapped[UUID] = mapped_column()
    position: Mapped[int]
    qty_per_unit: Mapped[Decimal] = mapped_column(RECIPE_QUANTITY)
    step_seq: Mapped[int]
    consumed_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    # The balance in the work order's warehouse when the row was read.
    available_qty: Mapped[Decimal] = column_property(
        select(func.coalesce(func.sum(StockBalance.qty), ZERO))
        .join(WorkOrder, WorkOrder.warehouse_id == StockBalance.warehouse_id)
        .where(WorkOrder.id == work_order_id, StockBalance.product_id == product_id)
        .correlate_except(StockBalance, WorkOrder)
        .scalar_subquery()
    )

    product: Mapped[Product] = many_to_one("WorkOrderComponent.product_id", "Product")


class OperationCard(CompanyRecord):
    """One step of a work order. Every card of a finished or cancelled work order is done."""

    __tablename__ = "operation_cards"
    __table_args__ = (
        company_key(),
        company_foreign_key("work_order_id", "work_orders"),
        company_foreign_key("machine_id", "machines"),
        UniqueConstraint("work_order_id", "seq"),
        Index(None, "company_id", "status", "created_at", "seq", "id"),
        Index(None, "machine_id", "status"),
        Index(
            "ix_operation_cards_open",
            "company_id",
            "status",
            "created_at",
            "seq",
            "id",
            postgresql_where=text("status IN ('waiting', 'active')"),
        ),
        search_index(),
    )

    work_order_id: Mapped[UUID]
    seq: Mapped[int]
    name: Mapped[str]
    machine_id: Mapped[UUID | None]
    target_qty: Mapped[Decimal] = mapped_column(QUANTITY)
    status: Mapped[CardStatus] = mapped_column(enum_type(CardStatus), default=CardStatus.WAITING)
    started_at: Mapped[datetime | None] = mapped_column(TIMESTAMP)  # Of the latest start.
    # Sums of the approved entries, and the good quantity of the pending ones.
    good_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    scrap_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    pending_qty: Mapped[Decimal] = mapped_column(QUANTITY, default=ZERO)
    search_text: Mapped[str] = search_column("name")

    machine: Mapped[Machine | None] = many_to_one("OperationCard.machine_id", "Machine")
    work_order: Mapped[WorkOrder] = many_to_one(
        "OperationCard.work_order_id", "WorkOrder", lazy="select", viewonly=True
    )

    @property
    def previous_card(self) -> "OperationCard | None":
        return self.work_order.cards[self.seq - 2] if self.seq > 1 else None

    @property
    def qr_value(self) -> str:
        return build_qr_value(RefType.OPERATION_CARD, self.id)


class ProductionEntry(CompanyRecord):
    """Output reported on a card. It repeats what reports group by, so that they need no join."""

    __tablename__ = "production_entries"
    __table_args__ = (
        company_foreign_key("work_order_id", "work_orders"),
        company_foreign_key("card_id", "operation_cards"),
        company_foreign_key("product_id", "products"),
        company_foreign_key("machine_id", "machines"),
        company_foreign_key("operator_id", "persons"),
        company_foreign_key("member_id", "members"),
        company_foreign_key("reviewer_id", "members"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "status", "created_at", "id"),
        Index(None, "work_order_id", "created_at", "id"),
        Index(None, "card_id", "created_at", "id"),
        Index(None, "member_id", "created_at", "id"),
        Index(None, "product_id"),
        Index(None, "machine_id", "business_date"),
        Index(None, "operator_id"),
        Index(
            "ix_production_entries_report",
            "company_id",
            "business_date",
            postgresql_where=text("status = 'approved'"),
            postgresql_include=[
                *("product_id", "machine_id", "is_last_card"),
                *("good_qty", "scrap_qty", "scrap_reason", "scrap_cost"),
            ],
        ),
        CheckConstraint("good_qty >= 0 AND scrap_qty >= 0 AND good_qty + scrap_qty > 0", "qty"),
    )

    work_order_id: Mapped[UUID]
    card_id: Mapped[UUID]
    product_id: Mapped[UUID]
    machine_id: Mapped[UUID | None]
    operator_id: Mapped[UUID]
    member_id: Mapped[UUID]  # The submitter.
    business_date: Mapped[date] = mapped_column(default=get_business_date)  # Of the submission.
    is_last_card: Mapped[bool]
    good_qty: Mapped[Decimal] = mapped_column(QUANTITY)
    scrap_qty: Mapped[Decimal] = mapped_column(QUANTITY)
    scrap_reason: Mapped[ScrapReason | None] = mapped_column(enum_type(ScrapReason))
    scrap_cost: Mapped[Decimal | None] = mapped_column(COST)  # Set on approval; None is unknown.
    status: Mapped[EntryStatus] = mapped_column(enum_type(EntryStatus), default=EntryStatus.PENDING)
    reviewer_id: Mapped[UUID | None]
    reviewed_at: Mapped[datetime | None] = mapped_column(TIMESTAMP)
    reject_reason: Mapped[str | None]
    reversal_reason: Mapped[str | None]

    work_order: Mapped[WorkOrder] = many_to_one("ProductionEntry.work_order_id", "WorkOrder")
    card: Mapped[OperationCard] = many_to_one(
        "ProductionEntry.card_id", "OperationCard", lazy="select"
    )
    machine: Mapped[Machine | None] = many_to_one("ProductionEntry.machine_id", "Machine")
    operator: Mapped[Person] = many_to_one("ProductionEntry.operator_id", "Person")
    reviewer: Mapped[Member | None] = many_to_one("ProductionEntry.reviewer_id", "Member")
    movements: Mapped[list[StockMovement]] = one_to_many(
        "ProductionEntry",
        "StockMovement.source_id",
        order_by="StockMovement.created_at",
        viewonly=True,
    )

    @property
    def approved_by(self) -> UUID | None:
        return self.reviewer.id if self.reviewer and not self.reject_reason else None
