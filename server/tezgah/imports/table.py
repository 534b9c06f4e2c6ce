"""A file's rows as validated values, with what is wrong in them by row and column."""

import re
from collections.abc import Callable, Hashable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from xlsxwriter.utility import xl_col_to_name

from tezgah.core.errors import InvalidInputError
from tezgah.imports.cells import CellError, DecimalSeparator, fold_label
from tezgah.imports.columns import Column, recognize_columns, score_header
from tezgah.imports.sheets import HEAD_ROW_COUNT, Row, check_row_count, read_sheet

MAX_EXCERPT_LENGTH = 60
SAMPLE_ROW_COUNT = 20

_TOTAL_LABEL = re.compile(r"(genel|ara)?toplam(lar|tutar|miktar|bakiye)?|(grand|sub)?total")


@dataclass(frozen=True, slots=True)
class Issue:
    """row and column locate it as a spreadsheet does; detail completes the code's message."""

    code: str
    row: int | None = None
    column: str | None = None
    field: str | None = None
    value: str | None = None
    detail: str | None = None


@dataclass(slots=True)
class Entry:
    """A data row. values has the fields whose cells are filled and valid."""

    row: Row
    values: dict[str, Any] = field(default_factory=dict)
    invalid_fields: tuple[str, ...] = ()


@dataclass
class Table:
    sheet_name: str | None
    header: Row
    mapping: Mapping[str, int]
    entries: list[Entry] = field(default_factory=list)
    errors: list[Issue] = field(default_factory=list)
    warnings: list[Issue] = field(default_factory=list)
    missing_fields: set[str] = field(default_factory=set)

    def add_error(self, entry: Entry, field_name: str, code: str, detail: Any = None) -> None:
        entry.invalid_fields += (field_name,)
        self.errors.append(self._build_issue(entry.row, field_name, code, detail))

    def add_warning(self, entry: Entry, field_name: str, code: str, detail: Any = None) -> None:
        self.warnings.append(self._build_issue(entry.row, field_name, code, detail))

    def require_value(self, entry: Entry, field_name: str) -> None:
        """Report a blank cell, or once for the whole file, a column that is not mapped."""
        if field_name not in self.mapping:
            if field_name not in self.missing_fields:
                self.missing_fields.add(field_name)
                self.errors.append(Issue("missing_column", field=field_name))
        elif field_name not in entry.values and field_name not in entry.invalid_fields:
            self.add_error(entry, field_name, "required")

    def index_entries(
        self, field_name: str, get_key: Callable[[Entry], Hashable]
    ) -> dict[Any, Entry]:
        """Return the entries that have field_name by key, and report each repeated key."""
        entries: dict[Any, Entry] = {}
        for entry in self.entries:
            if field_name in entry.values:
                first_entry = entries.setdefault(get_key(entry), entry)
                if first_entry is not entry:
                    self.add_error(entry, field_name, "repeated", first_entry.row.number)
        return entries

    def describe_columns(self) -> list[dict[str, Any]]:
        """Return each column of the file with its first value and the field that it fills."""
        rows = [entry.row for entry in self.entries[:SAMPLE_ROW_COUNT]]
        samples = {index: _get_excerpt(row, index) for row in rows[::-1] for index in row.cells}
        field_names = {index: field_name for field_name, index in self.mapping.items()}
        return [
            {
                "index": index,
                "letter": xl_col_to_name(index),
                "header": _get_excerpt(self.header, index),
                "sample": samples.get(index),
                "field": field_names.get(index),
            }
            for index in sorted({*self.header.cells, *samples})
        ]

    def _build_issue(self, row: Row, field_name: str, code: str, detail: Any) -> Issue:
        index = self.mapping.get(field_name)
        return Issue(
            code,
            row.number,
            column=None if index is None else xl_col_to_name(index),
            field=field_name,
            value=None if index is None else _get_excerpt(row, index),
            detail=None if detail is None else str(detail),
        )


def read_table(
    content: bytes,
    columns: Sequence[Column],
    mapping: Mapping[str, int] | None,
    separator: DecimalSeparator | None,
) -> Table:
    """mapping gives the column index of each field; None recognises them by header."""
    sheet = read_sheet(
        content, lambda rows: max((score_header(row, columns) for row in rows), default=(0, 0))
    )
    head = sheet.rows[:HEAD_ROW_COUNT]
    header = max(head, key=lambda row: score_header(row, columns), default=None)
    rows = [row for row in sheet.rows if header and _is_data_row(row, header)]
    if header is None or not rows:
        raise InvalidInputError("import_empty", "file has no data row under its header")

    if mapping is None:
        mapping = recognize_columns(header, columns)
    table = Table(sheet.name, header, mapping)
    total_numbers = {row.number for row in rows if _is_total_row(row, mapping)}
    check_row_count(len(rows) - len(total_numbers))
    for row in rows:
        if row.number in total_numbers:
            table.warnings.append(Issue("total_row", row.number))
        elif max(row.cells) >= header.width:
            # An unquoted delimiter, as in 13,75, has shifted the cells.
            table.errors.append(Issue("extra_cells", row.number))
        else:
            table.entries.append(_parse_row(table, row, columns, separator))
    return table


def _is_total_row(row: Row, mapping: Mapping[str, int]) -> bool:
    """A row with a name and a unit is a product, even if its code is Toplam."""
    is_product = all(mapping.get(name) in row.cells for name in ("code", "name", "unit"))
    label = fold_label(row.cells[min(row.cells)].text)
    return not is_product and bool(_TOTAL_LABEL.fullmatch(label))


def _is_data_row(row: Row, header: Row) -> bool:
    # A printed report repeats its header on every page, and draws rules of dashes.
    has_content = any(fold_label(cell.text) for cell in row.cells.values())
    return row.number > header.number and row.cells != header.cells and has_content


def _parse_row(
    table: Table, row: Row, columns: Sequence[Column], separator: DecimalSeparator | None
) -> Entry:
    entry = Entry(row)
    for column in columns:
        cell = row.cells.get(table.mapping.get(column.field, -1))
        if cell is None:
            if column.is_required:
                table.require_value(entry, column.field)
        elif cell.error_code:
            table.add_error(entry, column.field, cell.error_code)
        else:
            try:
                if (value := column.parse(cell, separator)) is not None:
                    entry.values[column.field] = value
            except CellError as error:
                table.add_error(entry, column.field, error.code)
    return entry


def _get_excerpt(row: Row, index: int) -> str | None:
    cell = row.cells.get(index)
    if cell is None:
        return None
    # A numeric cell is shown with a decimal comma, as the user's spreadsheet shows it.
    text = cell.text if cell.number is None else cell.text.replace(".", ",")
    return text if len(text) <= MAX_EXCERPT_LENGTH else text[:MAX_EXCERPT_LENGTH] + "…"
