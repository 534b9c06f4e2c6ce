"""Writes .xlsx files row by row, so that memory use does not depend on their size."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from enum import Enum
from operator import attrgetter
from tempfile import TemporaryDirectory, TemporaryFile
from typing import Any

from xlsxwriter import Workbook

from tezgah.core.clock import BUSINESS_TIME_ZONE
from tezgah.core.threads import run_in_thread
from tezgah.exports.files import XLSX_TYPE, GeneratedFile

_LAST_ROW_INDEX = 1_048_575
_HEADER_FORMAT = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#233E55", "valign": "vcenter"}


class CellType(Enum):
    """The value is the number format, which the spreadsheet shows in its user's locale."""

    TEXT = "@"
    QUANTITY = "General"
    MONEY = "#,##0.00"
    DATE = "dd\\.mm\\.yyyy"
    TIMESTAMP = "dd\\.mm\\.yyyy hh:mm"


@dataclass(frozen=True)
class SheetColumn:
    """source is a row's dotted attribute, or a function of the row. None stays blank."""

    header: str
    source: str | Callable[[Any], Any]
    type: CellType = CellType.TEXT
    width: int = 16
    # The values that the spreadsheet offers in a drop-down list.
    options: Sequence[str] = ()
    # The text to write for each stored value.
    labels: Mapping[Any, str] | None = None


@dataclass(frozen=True)
class SheetData:
    """rows is read once, so it may be a generator."""

    name: str
    columns: Sequence[SheetColumn]
    rows: Iterable[Any]


def write_workbook(title: str, sheets: Iterable[SheetData]) -> GeneratedFile:
    content = TemporaryFile()  # noqa: SIM115
    with TemporaryDirectory() as directory:
        workbook = Workbook(content, {"constant_memory": True, "tmpdir": directory})
        for sheet in sheets:
            _write_sheet(workbook, sheet)
        run_in_thread(workbook.close)
    return GeneratedFile(title, XLSX_TYPE, content)


def _write_sheet(workbook: Workbook, sheet: SheetData) -> None:
    worksheet = workbook.add_worksheet(sheet.name)
    _write_header(workbook, worksheet, sheet.columns)
    cell_handlers = [
        (index, _build_reader(column), _build_writer(worksheet, column.type))
        for index, column in enumerate(sheet.columns)
    ]
    row_index = 0
    for row_index, row in enumerate(sheet.rows, 1):
        for column_index, read_value, write_cell in cell_handlers:
            if (value := read_value(row)) is not None:
                write_cell(row_index, column_index, value)
    worksheet.autofilter(0, 0, row_index, len(sheet.columns) - 1)


def _write_header(workbook: Workbook, worksheet: Any, columns: Sequence[SheetColumn]) -> None:
    header_format = workbook.add_format(_HEADER_FORMAT)
    worksheet.set_row(0, 22)
    worksheet.freeze_panes(1, 0)
    worksheet.repeat_rows(0)
    worksheet.ignore_errors({"number_stored_as_text": "A1:XFD1048576"})
    for index, column in enumerate(columns):
        column_format = workbook.add_format({"num_format": column.type.value})
        worksheet.set_column(index, index, column.width, column_format)
        worksheet.write_string(0, index, column.header, header_format)
        if column.options:
            rule = {"validate": "list", "source": list(column.options), "show_error": False}
            worksheet.data_validation(1, index, _LAST_ROW_INDEX, index, rule)


def _build_reader(column: SheetColumn) -> Callable[[Any], Any]:
    read_value = column.source if callable(column.source) else attrgetter(column.source)
    if (labels := column.labels) is None:
        return read_value
    return lambda row: labels.get(value := read_value(row), value)


def _build_writer(worksheet: Any, cell_type: CellType) -> Callable[[int, int, Any], object]:
    """A cell takes the format of its column. Only write() would turn text into a formula."""
    match cell_type:
        case CellType.TEXT:
            return lambda row, column, value: worksheet.write_string(row, column, str(value))
        case CellType.DATE:
            return lambda row, column, value: worksheet.write_datetime(row, column, value)
        case CellType.TIMESTAMP:
            return lambda row, column, value: worksheet.write_datetime(
                row, column, value.astimezone(BUSINESS_TIME_ZONE).replace(tzinfo=None)
            )
        case CellType.QUANTITY | CellType.MONEY:
            return lambda row, column, value: worksheet.write_number(row, column, float(value))
