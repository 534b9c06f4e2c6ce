"""The only code that writes stock movements and balances.

Every posting takes its locks in one order: document, number, products, account.
"""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Insert, select
from sqlalchemy.dialects.postgresql import insert

from tezgah.core.bulk import build_row_source, get_table, insert_in_bulk
from tezgah.core.context import get_company_id, get_member
from tezgah.core.errors import InvalidInputError
from tezgah.core.events import Resource
from tezgah.core.fields import format_plain_decimal
from tezgah.core.records import build_record, flush_in_bulk, get_records, set_for_bulk_flush
from tezgah.core.references import DocumentReference
from tezgah.core.row_writes import combine_writes, execute_with_rows, write_rows
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.products.critical_level import refresh_critical_flag, send_critical_alerts
from tezgah.products.models import Product
from tezgah.products.services import lock_products
from tezgah.stock.costing import compute_average_cost
from tezgah.stock.models import MovementType, StockBalance, StockMovement
from tezgah.warehouses.models import Warehouse

BalanceKey = tuple[UUID, UUID]  # (product_id, warehouse_id)

DERIVED_PRODUCT_COLUMNS = ("total_qty", "average_cost", "is_critical", "is_alert_sent")


@dataclass(frozen=True, kw_only=True)
class StockChange:
    """A movement to post. qty is signed; without unit_cost it moves at the average cost."""

    product_id: UUID
    warehouse_id: UUID
    qty: Decimal
    type: MovementType
    source_id: UUID
    unit_cost: Decimal | None = None
    is_reversal: bool = False
    reverses_id: UUID | None = None

    @property
    def has_unknown_cost(self) -> bool:
        """Whether output or a subcontract return enters without the cost of its inputs."""
        is_processed = self.type in (MovementType.PRODUCTION_IN, MovementType.SUBCONTRACT_IN)
        return is_processed and self.unit_cost is None and not self.is_reversal


class StockPosting:
    """Applies changes to locked products in memory, then writes all of them at once."""

    def __init__(self, locked_products: Mapping[UUID, Product]) -> None:
        self._products = locked_products
        self._previous_totals: dict[Product, Decimal] = {}
        self._changes: list[StockChange] = []
        self._movement_rows: list[Mapping[str, Any]] = []

    def add(self, reference: DocumentReference, changes: Sequence[StockChange]) -> None:
        """Update the totals and average costs by changes, none of which is zero."""
        shared_values = {
            "ref_type": reference.type,
            "ref_id": reference.id,
            "ref_no": reference.no,
            "member_id": get_member().id,
        }
        for change in changes:
            product = self._products[change.product_id]
            self._previous_totals.setdefault(product, product.total_qty)
            unit_cost = _apply_change(change, product)
            self._movement_rows.append({**vars(change), **shared_values, "unit_cost": unit_cost})
        self._changes += changes

    def write(self) -> None:
        """Store the movements, balances and products, or raise insufficient_stock."""
        if not self._changes:
            return
        changed_products = [
            product
            for product, previous_total in self._previous_totals.items()
            if product.total_qty != previous_total
        ]
        with combine_writes():
            _update_balances(self._changes, self._products)
            for product in changed_products:
                refresh_critical_flag(product)
            send_critical_alerts(changed_products)
            flush_in_bulk(list(self._previous_totals), DERIVED_PRODUCT_COLUMNS)
            self._movement_rows = list(insert_in_bulk(StockMovement, self._movement_rows))
        mark_changed(Resource.STOCK)

    def build_movements(self) -> list[StockMovement]:
        """Return the written movements, for a response, without reading them back."""
        return [
            build_record(StockMovement, **row, product=self._products[row["product_id"]])
            for row in self._movement_rows
        ]


def post_stock_movements(reference: DocumentReference, changes: Sequence[StockChange]) -> None:
    """Post one document's changes, or raise insufficient_stock. Changes of zero are skipped."""
    if changes := [change for change in changes if change.qty]:
        posting = StockPosting(lock_products({change.product_id for change in changes}))
        posting.add(reference, changes)
        posting.write()


def list_original_movements(source_ids: Collection[UUID]) -> Sequence[StockMovement]:
    """Return the movements that source_ids posted, without their reversals."""
    return db.session.scalars(
        select(StockMovement)
        .where(StockMovement.source_id.in_(source_ids), ~StockMovement.is_reversal)
        .order_by(StockMovement.created_at)
    ).all()


def build_reversal(movement: StockMovement, qty: Decimal | None = None) -> StockChange:
    """Return the change that undoes the unsigned qty of movement, or all of it, at its cost."""
    return StockChange(
        product_id=movement.product_id,
        warehouse_id=movement.warehouse_id,
        qty=-(movement.qty if qty is None else qty.copy_sign(movement.qty)),
        type=movement.type,
        source_id=movement.source_id,
        unit_cost=None if movement.type == MovementType.TRANSFER else movement.unit_cost,
        is_reversal=True,
        reverses_id=movement.id,
    )


def _apply_change(change: StockChange, product: Product) -> Decimal | None:
    """Update the product's total and average cost, and return the movement's unit cost."""
    # Without stock the incoming cost becomes the average, even when it is unknown.
    is_cost_reset = change.has_unknown_cost and product.total_qty <= 0
    average_cost = None if is_cost_reset else product.average_cost
    set_for_bulk_flush(
        product,
        average_cost=compute_average_cost(
            product.total_qty, average_cost, change.qty, change.unit_cost
        ),
        total_qty=product.total_qty + change.qty,
    )
    return average_cost if change.unit_cost is None else change.unit_cost


def _update_balances(changes: Sequence[StockChange], products: Mapping[UUID, Product]) -> None:
    net_qtys: dict[BalanceKey, Decimal] = defaultdict(Decimal)
    for change in changes:
        net_qtys[change.product_id, change.warehouse_id] += change.qty

    company_id = get_company_id()
    rows = [
        {
            "company_id": company_id,
            "product_id": product_id,
            "warehouse_id": warehouse_id,
            "qty": qty,
        }
        for (product_id, warehouse_id), qty in net_qtys.items()
    ]
    if min(net_qtys.values()) >= 0:
        write_rows(_build_balance_upsert(), rows)
        return
    balances = execute_with_rows(_build_balance_upsert(), rows)
    negative_qtys = {
        (product_id, warehouse_id): qty
        for product_id, warehouse_id, qty in balances
        if qty < 0 and net_qtys[product_id, warehouse_id] < 0
    }
    if negative_qtys and not get_member().company.allow_negative_stock:
        raise _build_shortfall_error(negative_qtys, net_qtys, products)


@cache
def _build_balance_upsert() -> Insert:
    balances = get_table(StockBalance)
    names = ["product_id", "warehouse_id", "qty"]
    source = build_row_source(balances, ["company_id", *names])
    statement = insert(balances).from_select(source.c.keys(), select(source))
    return statement.on_conflict_do_update(
        constraint="pk_stock_balances", set_={"qty": balances.c.qty + statement.excluded.qty}
    ).returning(*balances.c[*names])


def _build_shortfall_error(
    negative_qtys: dict[BalanceKey, Decimal],
    net_qtys: dict[BalanceKey, Decimal],
    products: Mapping[UUID, Product],
) -> InvalidInputError:
    warehouses = get_records(Warehouse, {warehouse_id for _, warehouse_id in negative_qtys})
    shortfalls = [
        {
            "productId": product_id,
            "productName": products[product_id].name,
            "unit": products[product_id].unit,
            "warehouseId": warehouse_id,
            "warehouseName": warehouses[warehouse_id].name,
            "requiredQty": format_plain_decimal(-net_qtys[product_id, warehouse_id]),
            "availableQty": format_plain_decimal(qty - net_qtys[product_id, warehouse_id]),
        }
        for (product_id, warehouse_id), qty in negative_qtys.items()
    ]
    message = "; ".join(
        "product {productId} in warehouse {warehouseId}: "
        "required {requiredQty}, available {availableQty}".format(**shortfall)
        for shortfall in shortfalls
    )
    return InvalidInputError("insufficient_stock", message, shortfalls=shortfalls)
