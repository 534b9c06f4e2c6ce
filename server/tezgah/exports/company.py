"""All of a company's data: one sheet for each table, so that a new table cannot be forgotten."""

from collections.abc import Iterable
from operator import itemgetter
from typing import Any

from sqlalchemy import (
    ARRAY,
    Boolean,
    Column,
    ColumnElement,
    Date,
    DateTime,
    Enum,
    Integer,
    Numeric,
    Table,
    Text,
    select,
)

from tezgah.core.clock import get_business_date
from tezgah.core.context import get_company_id, get_member
from tezgah.core.decimals import MONEY_PLACES
from tezgah.exports.company_headers import COLUMN_HEADERS, SHEET_NAMES
from tezgah.exports.files import GeneratedFile
from tezgah.exports.labels import MODULE_LABELS, VALUE_LABELS
from tezgah.exports.rows import check_row_count, stream_rows
from tezgah.exports.snapshot import begin_snapshot
from tezgah.exports.workbook import CellType, SheetColumn, SheetData, write_workbook
from tezgah.extensions import db

# The server's own bookkeeping, and the members' personal inboxes, are left out.
_OMITTED_TABLES = (
    "document_counters",
    "idempotency_records",
    "ledger_month_totals",
    "notifications",
)
_OMITTED_COLUMNS = (
    *("company_id", "user_id", "is_alert_sent", "is_due_notified", "is_attached", "order_no"),
    *("has_entries", "has_open_fault", "has_postings", "is_setup_dismissed"),
    *("line_count", "pending_line_count", "received_percent"),
)
# A reference is shown by the first of these that its table has.
_LABEL_COLUMNS = ("no", "code", "name")


def export_company() -> GeneratedFile:
    begin_snapshot()
    names = dict.fromkeys([*SHEET_NAMES, *db.metadata.tables])
    tables = [db.metadata.tables[name] for name in names if name not in _OMITTED_TABLES]
    tables = [table for table in tables if "company_id" in table.c or _is_company(table)]
    check_row_count(
        (select(table).where(_match_company(table)) for table in tables), "company_export_too_large"
    )
    title = f"Tüm Veriler {get_business_date():%d.%m.%Y} {get_member().company.name}"
    return write_workbook(title, map(_build_sheet, tables))


def _is_company(table: Table) -> bool:
    return table.name == "companies"


def _match_company(table: Table) -> ColumnElement[bool]:
    return table.c["id" if _is_company(table) else "company_id"] == get_company_id()


def _build_sheet(table: Table) -> SheetData:
    """The readable columns come first, then the ids that link the sheets."""
    columns = [
        column
        for column in table.c
        if column.computed is None and column.name not in _OMITTED_COLUMNS
    ]
    source: Any = table
    values, ids = [], []
    for column in columns:
        header = COLUMN_HEADERS.get(column.name, column.name)
        if column.name != "id" and not column.name.endswith("_id"):
            values.append((header, column))
            continue
        # As text, since parsing each id as a UUID would take longer than writing it.
        ids.append((f"{header} Kimliği", column.cast(Text)))
        if (label := _find_label_column(column)) is not None:
            source = source.outerjoin(label.table, label.table.c.id == column)
            values.append((header, label))

    selected = [*values, *ids]
    statement = (
        select(*(column.label(f"value_{index}") for index, (_, column) in enumerate(selected)))
        .select_from(source)
        .where(_match_company(table))
        .order_by(*(table.c[name] for name in ("created_at", "position") if name in table.c))
    )
    return SheetData(
        SHEET_NAMES.get(table.name, table.name),
        [_build_column(index, *item) for index, item in enumerate(selected)],
        stream_rows(statement),
    )


def _find_label_column(column: Column[Any]) -> Any:
    """Return the label of the record that column references, in a new alias of its table."""
    for key in column.foreign_keys:
        target = key.column.table.alias()
        return next((target.c[name] for name in _LABEL_COLUMNS if name in target.c), None)
    return None


def _build_column(index: int, header: str, column: ColumnElement[Any]) -> SheetColumn:
    get_value = itemgetter(index)
    match column.type:
        case Enum() | Boolean():
            return SheetColumn(header, get_value, labels=VALUE_LABELS)
        case ARRAY():
            return SheetColumn(header, lambda row: _join_items(row[index] or ()))
        case DateTime():
            return SheetColumn(header, get_value, CellType.TIMESTAMP, width=17)
        case Date():
            return SheetColumn(header, get_value, CellType.DATE)
        case Numeric(scale=scale) if scale == MONEY_PLACES:
            return SheetColumn(header, get_value, CellType.MONEY)
        case Numeric() | Integer():
            return SheetColumn(header, get_value, CellType.QUANTITY)
    return SheetColumn(header, get_value, width=24)


def _join_items(items: Iterable[Any]) -> str:
    """items are modules or photo keys."""
    return ", ".join(MODULE_LABELS.get(item) or str(item) for item in items)
