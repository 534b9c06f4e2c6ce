from decimal import Decimal
from enum import StrEnum
from typing import Any

from tezgah.core.decimals import round_half_up
from tezgah.core.pagination import Page, PageRequest
from tezgah.reports import aggregation
from tezgah.reports.aggregation import Figures, Report, ReportQuery
from tezgah.reports.machines import MACHINE_REPORT
from tezgah.reports.production import get_production_report
from tezgah.reports.purchasing import PURCHASING_REPORT
from tezgah.reports.sales import SALES_REPORT
from tezgah.reports.stock_value import STOCK_VALUE_REPORT

MAX_RANKED_COUNT = 100


class Subject(StrEnum):
    PRODUCTION = "production"
    PURCHASING = "purchasing"
    SALES = "sales"
    MACHINES = "machines"
    STOCK = "stock"


def get_report(subject: Subject, group_by: str) -> Report:
    return {
        Subject.PRODUCTION: get_production_report(group_by),
        Subject.PURCHASING: PURCHASING_REPORT,
        Subject.SALES: SALES_REPORT,
        Subject.MACHINES: MACHINE_REPORT,
        Subject.STOCK: STOCK_VALUE_REPORT,
    }[subject]


def compute_report(subject: Subject, query: ReportQuery) -> dict[str, Any]:
    """Return every day, or the MAX_RANKED_COUNT largest groups; the totals cover all groups."""
    limit = None if query.group_by == "day" else MAX_RANKED_COUNT
    summary = aggregation.summarize_groups(get_report(subject, query.group_by), query, limit)
    return {
        "items": [add_ratios(group) for group in summary.groups],
        "totals": [add_ratios(total) for total in summary.totals],
        "group_count": summary.group_count,
    }


def list_records(
    subject: Subject, query: ReportQuery, key: str, page: PageRequest
) -> Page[Figures]:
    records = aggregation.list_records(get_report(subject, query.group_by), query, key, page)
    return Page([add_ratios(record) for record in records.items], records.next_cursor)


def add_ratios(figures: Figures) -> Figures:
    """Add the figures that are quotients of sums, where figures has their parts."""
    ratios = {}
    if "scrap_qty" in figures and "qty" in figures:
        started_qty = figures["qty"] + figures["scrap_qty"]
        ratios["scrap_rate"] = _divide(figures["scrap_qty"], started_qty, scale=100)
    if "margin" in figures:
        ratios["margin_rate"] = _divide(figures["margin"], figures["costed_amount"], scale=100)
    if "repair_count" in figures:
        ratios["mean_repair_minutes"] = _divide(figures["repair_minutes"], figures["repair_count"])
    return figures | ratios


def _divide(dividend: Decimal | None, divisor: Decimal | None, scale: int = 1) -> Decimal | None:
    if dividend is None or divisor is None or divisor <= 0:
        return None
    return round_half_up(dividend * scale / divisor, 1)
