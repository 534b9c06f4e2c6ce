"""Encodes values as the <c> elements of a worksheet, a column of them at a time."""

import re
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from enum import Enum
from string import ascii_uppercase
from typing import Any

from tezgah.core.clock import BUSINESS_TIME_ZONE


class CellType(Enum):
    """The value is the index of the cell's style in templates/styles.xml.jinja."""

    QUANTITY = 0
    TEXT = 1
    MONEY = 2
    DATE = 3
    TIMESTAMP = 4
    HEADER = 5


# A spreadsheet stores a date as the number of days since this one.
_EPOCH_DATE = date(1899, 12, 30)
_EPOCH_TIME = datetime(1899, 12, 30, tzinfo=BUSINESS_TIME_ZONE)
_ONE_DAY = timedelta(days=1)

_XML_ENTITIES = {"&": "&amp;", "<": "&lt;", ">": "&gt;"}
_SPECIAL_CHARACTER = re.compile(r"[&<>_\x00-\x08\x0b-\x1f\ufffe\uffff]")
_ESCAPE_SEQUENCE = re.compile(r"_x[0-9A-Fa-f]{4}_")


def get_column_letter(index: int) -> str:
    """Return A for index 0, and AA for 26."""
    quotient, remainder = divmod(index, len(ascii_uppercase))
    return (get_column_letter(quotient - 1) if quotient else "") + ascii_uppercase[remainder]


def encode_cells(
    cell_type: CellType, letter: str, row_numbers: Iterable[str], values: Iterable[Any]
) -> list[str]:
    """Return an element for each of values, or "" for None. Text never becomes a formula."""
    style = str(cell_type.value)
    if cell_type in (CellType.TEXT, CellType.HEADER):
        return [
            f'<c r="{letter}{number}" s="{style}" t="inlineStr"><is><t xml:space="preserve">'
            f"{_SPECIAL_CHARACTER.sub(_escape_character, str(value))}</t></is></c>"
            if value is not None
            else ""
            for number, value in zip(row_numbers, values, strict=True)
        ]
    if cell_type == CellType.DATE:
        values = [value and (value - _EPOCH_DATE).days for value in values]
    elif cell_type == CellType.TIMESTAMP:
        # Two times of one zone are subtracted as wall-clock times.
        values = [
            value and (value.astimezone(BUSINESS_TIME_ZONE) - _EPOCH_TIME) / _ONE_DAY
            for value in values
        ]
    return [
        f'<c r="{letter}{number}" s="{style}"><v>{value!s}</v></c>' if value is not None else ""
        for number, value in zip(row_numbers, values, strict=True)
    ]


def _escape_character(match: re.Match[str]) -> str:
    """XML has no control characters, so the format writes them as _x001F_.

    An underscore is escaped only where the text itself looks like such a sequence.
    """
    if match[0] == "_" and not _ESCAPE_SEQUENCE.match(match.string, match.start()):
        return "_"
    return _XML_ENTITIES.get(match[0]) or f"_x{ord(match[0]):04X}_"
