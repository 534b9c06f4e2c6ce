"""Converts one cell to text, a number or a choice."""

import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import TypeVar

ChoiceT = TypeVar("ChoiceT")


class DecimalSeparator(StrEnum):
    COMMA = "comma"
    POINT = "point"


@dataclass(frozen=True, slots=True)
class Cell:
    """text is trimmed and never blank. number is set for a workbook's numeric cell."""

    text: str
    number: Decimal | None = None
    # The error code of a cell that no column accepts, such as a date or a failed formula.
    error_code: str | None = None


class CellError(Exception):
    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


_NUMBER_PATTERNS = {
    DecimalSeparator.COMMA: re.compile(r"([0-9]*|[1-9][0-9]{0,2}(?:[. ][0-9]{3})+)(?:,([0-9]+))?"),
    DecimalSeparator.POINT: re.compile(r"([0-9]*|[1-9][0-9]{0,2}(?:[, ][0-9]{3})+)(?:\.([0-9]+))?"),
}
_CURRENCY = re.compile(r"₺|TL\.?|TRY", re.IGNORECASE)
_NEGATIVE = re.compile(r"-(.+)|(.+)-|\((.+)\)")
_SCIENTIFIC_NOTATION = re.compile(r"-?\d([.,]\d+)?E[+-]\d\d")
_MAX_NUMBER_LENGTH = 60


def fold_label(text: str) -> str:
    """Reduce text to lower-case letters and digits without accents: "Stok Adı *" is stokadi."""
    letters = unicodedata.normalize("NFKD", text.replace("ı", "i")).lower()
    return "".join(filter(str.isalnum, letters))


def fold_code(code: str) -> str:
    """The SQL function fold_code, by which codes are unique."""
    return re.sub("[İIı]", "i", code).lower()


def get_exact_text(cell: Cell) -> str:
    """Refuse 8,69E+12, the rounded form in which a spreadsheet saves a long number to CSV."""
    if _SCIENTIFIC_NOTATION.fullmatch(cell.text):
        raise CellError("scientific_notation")
    return cell.text


def parse_choice(cell: Cell, choices: Mapping[str, ChoiceT], error_code: str) -> ChoiceT:
    """choices is keyed by folded label."""
    label = fold_label(cell.text)
    if label not in choices:
        raise CellError(error_code)
    return choices[label]


def parse_number(cell: Cell, separator: DecimalSeparator | None) -> Decimal:
    """Read either convention. separator decides only where both fit and differ, as in 1.250."""
    if cell.number is not None:
        return cell.number
    if len(cell.text) > _MAX_NUMBER_LENGTH:
        raise CellError("invalid_number")
    text = unicodedata.normalize("NFKC", get_exact_text(cell)).replace("−", "-")
    text = _CURRENCY.sub("", text).strip()
    negative = _NEGATIVE.fullmatch(text)
    digits = ("".join(negative.groups("")) if negative else text.removeprefix("+")).strip()
    readings = {
        candidate: Decimal(f"0{re.sub('[., ]', '', match[1])}.{match[2] or 0}")
        for candidate, pattern in _NUMBER_PATTERNS.items()
        if digits and (match := pattern.fullmatch(digits))
    }
    if not readings:
        raise CellError("invalid_number")
    number, *other_numbers = set(readings.values())
    if other_numbers:
        if separator is None:
            raise CellError("ambiguous_number")
        number = readings[separator]
    return -number if negative else number
