"""Writes .xlsx files in batches of rows, so that memory use does not depend on their size."""

from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice
from operator import attrgetter
from tempfile import TemporaryFile
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from jinja2 import Environment, PackageLoader, StrictUndefined

from tezgah.exports.cells import CellType, encode_cells, get_column_letter
from tezgah.exports.files import XLSX_TYPE, GeneratedFile

BATCH_SIZE = 250

_TEMPLATES = Environment(
    loader=PackageLoader("tezgah.exports"), autoescape=True, undefined=StrictUndefined
)
_TEMPLATE_NAMES_BY_PART = {
    "[Content_Types].xml": "content_types",
    "_rels/.rels": "package_relationships",
    "xl/_rels/workbook.xml.rels": "workbook_relationships",
    "xl/workbook.xml": "workbook",
    "xl/styles.xml": "styles",
}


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

    def read_values(self, rows: Iterable[Any]) -> Iterable[Any]:
        values = map(self.source if callable(self.source) else attrgetter(self.source), rows)
        return [self.labels.get(value, value) for value in values] if self.labels else values


@dataclass(frozen=True)
class SheetData:
    """rows is read once, so it may be a generator."""

    name: str
    columns: Sequence[SheetColumn]
    rows: Iterable[Any]


@dataclass(frozen=True)
class _WrittenSheet:
    name: str
    last_letter: str
    last_row_number: int


def write_workbook(title: str, sheets: Iterable[SheetData]) -> GeneratedFile:
    content = TemporaryFile()  # noqa: SIM115
    with ZipFile(content, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        written_sheets = [
            _write_sheet(archive, number, sheet) for number, sheet in enumerate(sheets, 1)
        ]
        for path, template_name in _TEMPLATE_NAMES_BY_PART.items():
            archive.writestr(path, _render_template(template_name, sheets=written_sheets))
    return GeneratedFile(title, XLSX_TYPE, content)


def _write_sheet(archive: ZipFile, sheet_number: int, sheet: SheetData) -> _WrittenSheet:
    columns = {get_column_letter(index): column for index, column in enumerate(sheet.columns)}
    with archive.open(f"xl/worksheets/sheet{sheet_number}.xml", "w") as xml:
        xml.write(_render_template("sheet_start", columns=columns))
        xml.write(_encode_header(columns))
        last_row_number = 1
        for batch in _iterate_batches(iter(sheet.rows)):
            xml.write(_encode_rows(columns, last_row_number + 1, batch))
            last_row_number += len(batch)
        written_sheet = _WrittenSheet(sheet.name, list(columns)[-1], last_row_number)
        xml.write(_render_template("sheet_end", columns=columns, sheet=written_sheet))
    return written_sheet


def _iterate_batches(rows: Iterator[Any]) -> Iterator[list[Any]]:
    while batch := list(islice(rows, BATCH_SIZE)):
        yield batch


def _encode_header(columns: Mapping[str, SheetColumn]) -> bytes:
    cells = [
        cell
        for letter, column in columns.items()
        for cell in encode_cells(CellType.HEADER, letter, ["1"], [column.header])
    ]
    return f'<row r="1" ht="22" customHeight="1">{"".join(cells)}</row>'.encode()


def _encode_rows(columns: Mapping[str, SheetColumn], first_number: int, rows: list[Any]) -> bytes:
    numbers = [str(first_number + index) for index in range(len(rows))]
    cells_by_column = [
        encode_cells(column.type, letter, numbers, column.read_values(rows))
        for letter, column in columns.items()
    ]
    return "".join(
        f'<row r="{number}">{"".join(cells)}</row>'
        for number, *cells in zip(numbers, *cells_by_column, strict=True)
    ).encode()


def _render_template(name: str, **values: Any) -> bytes:
    return _TEMPLATES.get_template(f"{name}.xml.jinja").render(values).encode()
