"""What a printed document holds, as plain data that the process in pdf/ lays out."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

# A label and its value; a fact without a value is left out.
Fact = tuple[str, str | None]

QR_SIZE_MM = 30


class TextStyle(Enum):
    CAPTION = auto()
    STRONG = auto()
    VALUE = auto()


@dataclass(frozen=True, slots=True)
class Text:
    value: str | None
    style: TextStyle


@dataclass(frozen=True)
class QrCode:
    value: str


Cell = str | QrCode | Sequence[Text] | None


@dataclass(frozen=True)
class TableColumn:
    """Columns without width_mm share the rest of the page."""

    header: str
    width_mm: float | None = None
    is_numeric: bool = False


@dataclass(frozen=True)
class Table:
    """Its header repeats on each page."""

    columns: Sequence[TableColumn]
    rows: Sequence[Sequence[Cell]]
    has_grid: bool = False


@dataclass(frozen=True)
class Facts:
    """The head of a document: its first fact across the page, the others in three columns."""

    facts: Sequence[Fact]
    qr_value: str | None = None


@dataclass(frozen=True)
class Heading:
    """A section's title, which moves to the next page rather than end one."""

    title: str


@dataclass(frozen=True)
class Totals:
    """Labelled amounts at the right; the last one is the result."""

    amounts: Sequence[tuple[str, str]]


@dataclass(frozen=True)
class Note:
    """Left out if it has no text."""

    title: str
    text: str | None


@dataclass(frozen=True)
class Signatures:
    left_label: str
    right_label: str


Block = Facts | Heading | Note | Signatures | Table | Totals


@dataclass(frozen=True)
class Document:
    company_name: str
    title: str
    subtitle: str
    blocks: Sequence[Block]
    printed_at: str
    footnote: str | None
    is_landscape: bool


@dataclass(frozen=True)
class Label:
    qr_value: str
    code: str
    name: str


def build_named_cell(name: str, caption: str | None) -> list[Text]:
    return [Text(name, TextStyle.STRONG), Text(caption, TextStyle.CAPTION)]
