"""Writes .xlsx files row by row, so that memory use does not depend on their size."""

from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from enum import Enum
from itertools import count, islice
from tempfile import TemporaryDirectory, TemporaryFile
from typing import Any

from xlsxwriter import Workbook

from tezgah.core.clock import BUSINESS_TIME_ZONE
from tezgah.core.pagination import Page, PageRequest
from tezgah.core.threads import run_in_thread
from tezgah.exports.files import XLSX_TYPE, GeneratedFile

BATCH_SIZE = 500
# A worksheet has 1,048,576 rows; further ones continue on another sheet.
MAX_SHEET_ROW_COUNT = 1_048_575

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
    """source is a row's key or dotted attribute, or a function of the row. None stays blank."""

    header: str
    source: str | Callable[[Any], Any]
    type: CellType = CellType.TEXT
    width: int = 16
    # The values that the spreadsheet offers in a drop-down list.
    options: Sequence[str] = ()
    # The text to write for each stored value.
    labels: Mapping[Any, str] | None = None

    def read_value(self, row: Any) -> Any:
        value = self.source(row) if callable(self.source) else _read_path(row, self.source)
        return self.labels.get(value, value) if self.labels else value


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


def iterate_pages(list_page: Callable[..., Page[Any]], **filters: Any) -> Iterator[Any]:
    """Yield every item of a paginated list, in its order. A page among filters is ignored."""
    cursor = None
    while True:
        page = list_page(**{**filters, "page": PageRequest(BATCH_SIZE, cursor)})
        yield from page.items
        cursor = page.next_cursor
        if cursor is None:
            return


def _read_path(row: Any, path: str) -> Any:
    for name in path.split("."):
        if row is not None:
            row = row[name] if isinstance(row, dict) else getattr(row, name)
    return row


def _write_sheet(workbook: Workbook, sheet: SheetData) -> None:
    rows = iter(sheet.rows)
    for part in count(1):
        worksheet = workbook.add_worksheet(sheet.name if part == 1 else f"{sheet.name} {part}")
        _write_header(workbook, worksheet, sheet.columns)
        row_index = 0
        for row_index, row in enumerate(islice(rows, MAX_SHEET_ROW_COUNT), 1):
            for index, column in enumerate(sheet.columns):
                _write_cell(worksheet, row_index, index, column.type, column.read_value(row))
        worksheet.autofilter(0, 0, row_index, len(sheet.columns) - 1)
        if row_index < MAX_SHEET_ROW_COUNT:
            return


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
            worksheet.data_validation(1, index, MAX_SHEET_ROW_COUNT, index, rule)


def _write_cell(worksheet: Any, row: int, column: int, cell_type: CellType, value: Any) -> None:
    """A cell takes the format of its column. Only write() would turn text into a formula."""
    if value is None:
        return
    if cell_type == CellType.TEXT:
        worksheet.write_string(row, column, str(value))
    elif cell_type == CellType.TIMESTAMP:
        local_time = value.astimezone(BUSINESS_TIME_ZONE).replace(tzinfo=None)
        worksheet.write_datetime(row, column, local_time)
    elif cell_type == CellType.DATE:
        worksheet.write_datetime(row, column, value)
    else:
        worksheet.write_number(row, column, float(value))
