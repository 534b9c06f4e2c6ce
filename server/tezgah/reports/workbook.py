"""A report as a workbook: one sheet per grouping, with every group."""

from collections.abc import Callable
from dataclasses import replace
from datetime import date
from itertools import chain, islice
from types import SimpleNamespace
from typing import Any

from tezgah.core.decimals import round_money
from tezgah.exports.files import GeneratedFile
from tezgah.exports.labels import VALUE_LABELS
from tezgah.exports.rows import stream_rows
from tezgah.exports.workbook import CellType, SheetColumn, SheetData, write_workbook
from tezgah.products.models import UNIT_LABELS
from tezgah.reports.aggregation import NO_KEY, Figures, ReportQuery, select_groups
from tezgah.reports.services import Subject, add_ratios, get_report

TITLES = {
    Subject.PRODUCTION: "Üretim raporu",
    Subject.PURCHASING: "Satın alma raporu",
    Subject.SALES: "Satış raporu",
    Subject.MACHINES: "Makine raporu",
    Subject.STOCK: "Stok değeri",
}

GROUP_HEADERS = {
    "day": "Gün",
    "product": "Ürün",
    "machine": "Makine",
    "scrap_reason": "Fire nedeni",
    "supplier": "Tedarikçi",
    "customer": "Müşteri",
    "warehouse": "Depo",
    "category": "Kategori",
}

# A sheet has those of these columns that its groups have.
FIGURE_COLUMNS = [
    SheetColumn("Miktar", "qty", CellType.QUANTITY),
    SheetColumn("Fire", "scrap_qty", CellType.QUANTITY),
    SheetColumn("Birim", "unit", labels=UNIT_LABELS),
    SheetColumn("Fire oranı (%)", "scrap_rate", CellType.QUANTITY),
    SheetColumn("Fire maliyeti", "scrap_cost", CellType.MONEY),
    SheetColumn("Tutar (KDV hariç)", "amount", CellType.MONEY, width=20),
    SheetColumn("Brüt kâr", "margin", CellType.MONEY),
    SheetColumn("Kâr oranı (%)", "margin_rate", CellType.QUANTITY),
    SheetColumn("Maliyeti bilinmeyen kayıt", "unknown_cost_count", CellType.QUANTITY, width=26),
    SheetColumn("Duruş (dk)", "downtime_minutes", CellType.QUANTITY),
    SheetColumn("Arıza sayısı", "fault_count", CellType.QUANTITY),
    SheetColumn("Ortalama onarım (dk)", "mean_repair_minutes", CellType.QUANTITY, width=22),
]
# A cell holds the figure that the app shows.
ROUNDING_BY_FIGURE: dict[str, Callable[[Any], Any]] = {
    "scrap_cost": round_money,
    "amount": round_money,
    "margin": round_money,
    "downtime_minutes": int,
    "mean_repair_minutes": int,
}


def export_report(subject: Subject, query: ReportQuery) -> GeneratedFile:
    """The grouping of query comes first."""
    groupings = dict.fromkeys([query.group_by, *get_report(subject, query.group_by).groupings])
    sheets = (_build_sheet(subject, replace(query, group_by=group_by)) for group_by in groupings)
    dates = f"{query.from_date:%d.%m.%Y} - {query.to_date:%d.%m.%Y}"
    title = TITLES[subject] if subject == Subject.STOCK else f"{TITLES[subject]} {dates}"
    return write_workbook(title, sheets)


def _build_sheet(subject: Subject, query: ReportQuery) -> SheetData:
    statement = select_groups(get_report(subject, query.group_by), query)
    groups = (_round_figures(add_ratios(row._asdict())) for row in stream_rows(statement))
    first_groups = list(islice(groups, 1))
    header = GROUP_HEADERS[query.group_by]
    group_column = SheetColumn(
        header,
        lambda row: _get_group_label(query.group_by, vars(row)),
        CellType.DATE if query.group_by == "day" else CellType.TEXT,
        width=32,
    )
    figure_columns = [
        column for group in first_groups for column in FIGURE_COLUMNS if column.source in group
    ]
    rows = (SimpleNamespace(**group) for group in chain(first_groups, groups))
    return SheetData(header, [group_column, *figure_columns], rows)


def _round_figures(figures: Figures) -> Figures:
    return figures | {
        name: round_figure(figures[name])
        for name, round_figure in ROUNDING_BY_FIGURE.items()
        if figures.get(name) is not None
    }


def _get_group_label(group_by: str, row: Figures) -> Any:
    if row["key"] == NO_KEY:
        return "Fasonda" if group_by == "warehouse" else "Belirtilmemiş"
    if group_by == "day":
        return date.fromisoformat(row["key"])
    if group_by == "scrap_reason":
        return VALUE_LABELS[row["key"]]
    return row["name"] or row["key"]
