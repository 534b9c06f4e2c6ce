"""Opening stock: a file sets a product's balance only until the product first moves."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by, array_agg

from tezgah.core.access import check_module
from tezgah.core.bulk import match_any
from tezgah.core.context import get_member
from tezgah.core.decimals import ZERO, format_quantity
from tezgah.core.modules import Module
from tezgah.core.numbering import DocumentCounter, DocumentPrefix
from tezgah.extensions import db
from tezgah.imports.table import Entry, Issue, Table
from tezgah.stock.models import StockDocument, StockMovement
from tezgah.warehouses.models import Warehouse
from tezgah.warehouses.services import get_active_warehouse

# The reason of the adjustment, by which a later import recognises its movements.
OPENING_REASON = "Açılış stoku"


@dataclass(frozen=True)
class OpeningStock:
    warehouse: Warehouse
    lines: list[dict[str, Any]]
    product_count: int
    reason: str = OPENING_REASON


@dataclass(frozen=True, slots=True)
class StockHistory:
    """A product's movements in one warehouse."""

    qty: Decimal = ZERO
    opening_qty: Decimal = ZERO
    opening_cost: Decimal | None = None
    has_moved: bool = False


def lock_adjustment_numbers() -> None:
    """Every posting locks its number before its products, and so must an import."""
    db.session.execute(
        select(DocumentCounter.year).filter_by(prefix=DocumentPrefix.ADJUSTMENT).with_for_update()
    )


def plan_opening_stock(
    table: Table, entries: Mapping[UUID, Entry], warehouse_id: UUID | None, is_dry_run: bool
) -> OpeningStock | None:
    """Return the lines to post for entries, which are keyed by product id; None for no line."""
    if not any("qty" in entry.values for entry in entries.values()):
        return None
    if is_dry_run and not get_member().has_module(Module.STOCK):
        table.errors.append(Issue("stock_module_required", field="qty"))
        return None
    check_module(Module.STOCK)
    has_cost = any("unit_cost" in entry.values for entry in entries.values())
    if has_cost and not get_member().has_module(Module.REPORTS):
        table.errors.append(Issue("reports_module_required", field="unit_cost"))
    warehouse = get_active_warehouse(warehouse_id) if warehouse_id else _find_only_warehouse()
    if warehouse is None:
        table.errors.append(Issue("warehouse_required", field="qty"))
        return None

    histories = _list_histories(entries.keys(), warehouse.id)
    lines = [
        {"product_id": product_id, **line}
        for product_id, entry in entries.items()
        if "qty" in entry.values
        for line in _build_lines(table, entry, histories.get(product_id, StockHistory()))
    ]
    product_count = len({line["product_id"] for line in lines})
    return OpeningStock(warehouse, lines, product_count) if lines else None


def _build_lines(table: Table, entry: Entry, history: StockHistory) -> list[dict[str, Any]]:
    qty = entry.values["qty"]
    if history.has_moved:
        if qty not in (history.qty, history.opening_qty):
            table.add_warning(entry, "qty", "stock_has_moved", format_quantity(history.qty))
        return []
    unit_cost = entry.values.get("unit_cost", history.opening_cost)
    if qty == history.qty and unit_cost == history.opening_cost:
        return []
    # The earlier opening stock leaves as a whole, so that the new one enters at its own cost.
    lines = [{"qty": -history.qty}, {"qty": qty, "unit_cost": unit_cost}]
    return [line for line in lines if line["qty"]]


def _find_only_warehouse() -> Warehouse | None:
    warehouses = db.session.scalars(select(Warehouse).where(Warehouse.active).limit(2)).all()
    return warehouses[0] if len(warehouses) == 1 else None


def _list_histories(product_ids: Collection[UUID], warehouse_id: UUID) -> dict[UUID, StockHistory]:
    is_opening = StockMovement.source_id.in_(
        select(StockDocument.id).where(StockDocument.reason == OPENING_REASON)
    )
    latest_costs = array_agg(
        aggregate_order_by(StockMovement.unit_cost, StockMovement.created_at.desc())
    ).filter(is_opening, StockMovement.qty > 0)
    rows = db.session.execute(
        select(
            StockMovement.product_id,
            func.sum(StockMovement.qty),
            func.coalesce(func.sum(StockMovement.qty).filter(is_opening), 0),
            latest_costs[1],
            func.bool_or(~is_opening),
        )
        .where(
            match_any(StockMovement.product_id, product_ids),
            StockMovement.warehouse_id == warehouse_id,
        )
        .group_by(StockMovement.product_id)
    )
    return {row[0]: StockHistory(*row[1:]) for row in rows}
