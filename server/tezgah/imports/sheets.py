"""Reads the filled rows of an .xlsx or .csv file."""

import csv
import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from decimal import Decimal
from io import BytesIO, StringIO
from itertools import islice
from typing import Any
from zipfile import ZipFile

from charset_normalizer import from_bytes

from tezgah.core.errors import ApiError, InvalidInputError, TooLargeError
from tezgah.imports.cells import Cell

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 100
# The header is among this many filled rows at the top.
HEAD_ROW_COUNT = 30

_MAX_FILLED_ROW_COUNT = MAX_ROW_COUNT + HEAD_ROW_COUNT
_MAX_WORKSHEET_ROW_COUNT = 1_048_576
_ENCODINGS = ["utf_8", "cp1254", "utf_16", "utf_16_le", "utf_16_be"]
_DELIMITERS = ";\t,|"
_ZIP_SIGNATURE = b"PK\x03\x04"
# No-break spaces become spaces; zero-width spaces and the DOS end-of-file mark are dropped.
_INVISIBLE_CHARACTERS = str.maketrans("\u00a0\u202f", "  ", "\u200b\ufeff\x1a")
# Programs write ="001" into a CSV file so that a spreadsheet keeps the zeros.
_TEXT_FORMULA = re.compile(r'="([^"]*)"')


@dataclass(frozen=True, slots=True)
class Row:
    """number is the row as a spreadsheet shows it; cells are the filled ones, by column index."""

    number: int
    cells: dict[int, Cell]
    # The field count of a CSV line, blank fields included.
    width: int = MAX_COLUMN_COUNT


@dataclass(frozen=True)
class Sheet:
    name: str | None
    rows: list[Row]


HeadScorer = Callable[[list[Row]], tuple[int, ...]]


def read_sheet(content: bytes, score_head: HeadScorer) -> Sheet:
    """Read the worksheet, or use the delimiter, whose first rows get the highest score_head."""
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError("import_too_large", f"file exceeds {MAX_FILE_BYTES} bytes")
    if content.startswith(_ZIP_SIGNATURE):
        return _read_workbook(content, score_head)
    return _read_csv(content, score_head)


def check_row_count(row_count: int, limit: int = MAX_ROW_COUNT) -> None:
    if row_count > limit:
        raise TooLargeError("import_too_many_rows", f"file has more than {MAX_ROW_COUNT} rows")


def _read_csv(content: bytes, score_head: HeadScorer) -> Sheet:
    # threshold=1 admits short files that consist mostly of codes and punctuation.
    matches = from_bytes(content, cp_isolation=_ENCODINGS, threshold=1)
    # Valid UTF-8 ranks first: the library's own order reads "10€" in it as Windows-1254.
    match = min(matches, key=lambda candidate: candidate.encoding != "utf_8", default=None)
    if match is None or "\0" in str(match):
        raise _build_unreadable_error("it is neither .xlsx nor text in a supported encoding")
    text = str(match)
    delimiter = max(
        _DELIMITERS,
        key=lambda candidate: score_head(_take_head(_iterate_csv(text, candidate, strict=False))),
    )
    return Sheet(None, _take_all(_iterate_csv(text, delimiter, strict=True)))


def _iterate_csv(text: str, delimiter: str, strict: bool) -> Iterator[Row]:
    lines = StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)
    number = 0
    try:
        for number, values in enumerate(reader, 1):
            if any(values):
                cells = [_build_csv_cell(value) for value in values[:MAX_COLUMN_COUNT]]
                yield Row(number, _index_cells(cells), len(values))
    except csv.Error as error:
        if strict:
            raise InvalidInputError(
                "import_malformed_csv", f"row {number + 1}: {error}", row=number + 1
            ) from error


def _build_csv_cell(value: str) -> Cell | None:
    formula = _TEXT_FORMULA.fullmatch(value)
    return _build_text_cell(formula[1] if formula else value)


def _build_text_cell(value: str) -> Cell | None:
    text = value.translate(_INVISIBLE_CHARACTERS).strip()
    return Cell(text) if text else None


def _read_workbook(content: bytes, score_head: HeadScorer) -> Sheet:
    # Imported here, since it adds 6 MB to a worker and imports are rare.
    from openpyxl import load_workbook

    try:
        _check_archive(content)
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        worksheet = max(
            (sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"),
            key=lambda sheet: score_head(_take_head(_iterate_worksheet(sheet))),
        )
        return Sheet(worksheet.title, _take_all(_iterate_worksheet(worksheet)))
    except ApiError:
        raise
    except Exception as error:  # openpyxl has no exception class for a damaged file.
        raise _build_unreadable_error(repr(error)) from error


def _check_archive(content: bytes) -> None:
    """Apply the limits before the slow parse. zipfile reads no more than a declared size."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise TooLargeError(
                "import_unpacked_too_large", f"file unpacks to over {MAX_UNPACKED_BYTES} bytes"
            )
        for member in archive.infolist():
            if member.filename.startswith("xl/worksheets/"):
                # Counts the rows whose last cell is filled, and so no row that is only formatted.
                with archive.open(member) as xml:
                    row_count = xml.read(member.file_size).count(b"</c></row>")
                check_row_count(row_count, _MAX_FILLED_ROW_COUNT)


def _iterate_worksheet(worksheet: Any) -> Iterator[Row]:
    worksheet.reset_dimensions()  # Some programs declare a wrong size.
    rows = islice(worksheet.iter_rows(), _MAX_WORKSHEET_ROW_COUNT)
    for number, sources in enumerate(rows, 1):
        cells = [_build_workbook_cell(source) for source in sources[:MAX_COLUMN_COUNT]]
        yield Row(number, _index_cells(cells))


def _build_workbook_cell(source: Any) -> Cell | None:
    value = source.value
    if value is None:
        return None
    if source.data_type == "e":
        return Cell(value, error_code="formula_error")
    if source.data_type == "d":
        return Cell(str(value).removesuffix(" 00:00:00"), error_code="date_cell")
    if source.data_type != "n":
        return _build_text_cell(str(value))
    # A spreadsheet keeps 15 digits; any further ones are binary rounding error.
    number = Decimal(f"{value:.15g}" if isinstance(value, float) else value)
    # The format 00000 shows the number 123 as the code 00123.
    digit_count = 0 if source.number_format.strip("0") else len(source.number_format)
    return Cell(f"{number:f}".zfill(digit_count), number)


def _index_cells(cells: list[Cell | None]) -> dict[int, Cell]:
    return {index: cell for index, cell in enumerate(cells) if cell}


def _take_head(rows: Iterator[Row]) -> list[Row]:
    return list(islice((row for row in rows if row.cells), HEAD_ROW_COUNT))


def _take_all(rows: Iterator[Row]) -> list[Row]:
    filled_rows = list(islice((row for row in rows if row.cells), _MAX_FILLED_ROW_COUNT + 1))
    check_row_count(len(filled_rows), _MAX_FILLED_ROW_COUNT)
    return filled_rows


def _build_unreadable_error(reason: str) -> InvalidInputError:
    return InvalidInputError("import_unreadable", f"file cannot be read: {reason}")
