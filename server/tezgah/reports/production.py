"""Approved output and scrap, on the day each entry was submitted."""

from dataclasses import replace
from datetime import date
from typing import Any

from sqlalchemy import Integer, Select, case, cast, select

from tezgah.core.references import RefType
from tezgah.machines.models import Machine
from tezgah.production.models import EntryStatus, ProductionEntry, WorkOrder
from tezgah.products.models import Product
from tezgah.reports.aggregation import Grouping, Report


def _select_entries(qty: Any, from_date: date, to_date: date) -> Select[*tuple[Any, ...]]:
    has_scrap = ProductionEntry.scrap_qty > 0
    return (
        select(
            ProductionEntry.business_date.label("day"),
            Product.unit,
            ProductionEntry.work_order_id.label("ref_id"),
            ProductionEntry.product_id,
            ProductionEntry.machine_id,
            ProductionEntry.scrap_reason,
            qty.label("qty"),
            ProductionEntry.scrap_qty,
            case((has_scrap, ProductionEntry.scrap_cost)).label("scrap_cost"),
            cast(has_scrap & ProductionEntry.scrap_cost.is_(None), Integer).label(
                "unknown_cost_count"
            ),
        )
        .join(Product, Product.id == ProductionEntry.product_id)
        .where(
            ProductionEntry.status == EntryStatus.APPROVED,
            ProductionEntry.business_date.between(from_date, to_date),
        )
    )


def _select_output(from_date: date, to_date: date) -> Select[*tuple[Any, ...]]:
    """Only the last card's good quantity is output; scrap counts on every card."""
    output_qty = case((ProductionEntry.is_last_card, ProductionEntry.good_qty), else_=0)
    return _select_entries(output_qty, from_date, to_date)


def _select_throughput(from_date: date, to_date: date) -> Select[*tuple[Any, ...]]:
    """A machine's work is the good quantity of every card that it ran."""
    return _select_entries(ProductionEntry.good_qty, from_date, to_date)


def _select_scrap(from_date: date, to_date: date) -> Select[*tuple[Any, ...]]:
    return _select_output(from_date, to_date).where(ProductionEntry.scrap_qty > 0)


def _select_work_orders() -> Select[*tuple[Any, ...]]:
    return select(WorkOrder.id, WorkOrder.no, Product.name.label("title")).join(WorkOrder.product)


SCRAP_MEASURES = ("scrap_qty", "scrap_cost", "unknown_cost_count")

OUTPUT_REPORT = Report(
    select_facts=_select_output,
    measures=("qty", *SCRAP_MEASURES),
    groupings={
        "day": Grouping("day", has_unit=True),
        "product": Grouping("product_id", Product, has_unit=True),
        "machine": Grouping("machine_id", Machine, has_unit=True),
        "scrap_reason": Grouping("scrap_reason", has_unit=True),
    },
    ref_type=RefType.WORK_ORDER,
    select_records=_select_work_orders,
    has_unit_totals=True,
)


def get_production_report(group_by: str) -> Report:
    if group_by == "machine":
        return replace(OUTPUT_REPORT, select_facts=_select_throughput)
    if group_by == "scrap_reason":
        return replace(OUTPUT_REPORT, select_facts=_select_scrap, measures=SCRAP_MEASURES)
    return OUTPUT_REPORT
