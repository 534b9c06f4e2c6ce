"""The columns that an import accepts, and their recognition by header."""

import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from marshmallow import ValidationError, fields

from tezgah.imports.cells import (
    Cell,
    CellError,
    DecimalSeparator,
    fold_label,
    get_exact_text,
    parse_choice,
    parse_number,
)
from tezgah.imports.sheets import Row

CellParser = Callable[[Cell, DecimalSeparator | None], Any]

# A remark such as (TL) or (zorunlu) is ignored, unless it changes the meaning of an amount.
_REMARK = re.compile(r"\((?![^()]*(?:usd|eur|dolar|döviz|[$€£]|dahil))[^()]*\)", re.IGNORECASE)
# Accounting formats show an empty amount as a dash.
_DASHES = ("-", "–", "—")


@dataclass(frozen=True)
class Column:
    """headers are in order of preference. The template has the first, if there is a hint."""

    field: str
    headers: Sequence[str]
    parse: CellParser
    hint: str | None = None
    is_required: bool = False
    is_numeric: bool = False
    options: Sequence[str] = ()


def build_text_parser(rule: fields.Field[Any]) -> CellParser:
    return lambda cell, _: apply_rule(rule, get_exact_text(cell))


def build_number_parser(rule: fields.Field[Any]) -> CellParser:
    return lambda cell, separator: (
        None if cell.text in _DASHES else apply_rule(rule, parse_number(cell, separator))
    )


def build_choice_parser(labels: Mapping[Any, Sequence[str]], error_code: str) -> CellParser:
    choices = {fold_label(label): value for value in labels for label in labels[value]}
    return lambda cell, _: parse_choice(cell, choices, error_code)


def apply_rule(rule: fields.Field[Any], value: Any) -> Any:
    """Validate value with the API's own field, whose messages start with their code."""
    try:
        return rule.deserialize(value)
    except ValidationError as error:
        raise CellError(str(error.messages[0]).partition(":")[0]) from error


def recognize_columns(row: Row, columns: Sequence[Column]) -> dict[str, int]:
    """Return the column index of each field that row names."""
    indexes = {_fold_header(cell.text): index for index, cell in reversed(row.cells.items())}
    mapping = {}
    for column in columns:
        labels = [label for label in map(fold_label, column.headers) if label in indexes]
        if labels:
            mapping[column.field] = indexes.pop(labels[0])
    return mapping


def _fold_header(header: str) -> str:
    # The currency signs survive as a letter, so that Fiyat ($) is not Fiyat.
    return fold_label(re.sub("[$€£]", "x", _REMARK.sub("", header)))


def score_header(row: Row, columns: Sequence[Column]) -> tuple[int, int]:
    """Rank a row as the header: by recognised columns, or with none, by filled cells."""
    recognized_count = len(recognize_columns(row, columns))
    return recognized_count, 0 if recognized_count > 1 else len(row.cells)
