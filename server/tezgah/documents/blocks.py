"""The parts from which documents are composed."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any

from reportlab.graphics.barcode.qr import QrCode
from reportlab.lib.units import mm
from reportlab.platypus import CondPageBreak, Flowable, KeepTogether, LongTable, Spacer, Table

from tezgah.documents import styles
from tezgah.documents.page import CONTENT_WIDTH
from tezgah.documents.styles import build_text

QR_SIZE = 30 * mm

# A label and its value; a fact without a value is left out.
Fact = tuple[str, str | None]

_TOP_ALIGNED = [("VALIGN", (0, 0), (-1, -1), "TOP"), ("LEFTPADDING", (0, 0), (-1, -1), 0)]


@dataclass(frozen=True)
class TableColumn:
    """Columns without a width share the rest of the page."""

    header: str
    width: float | None = None
    is_numeric: bool = False


def build_qr_code(value: str, size: float = QR_SIZE) -> Flowable:
    """size includes the quiet zone. Level M still reads with a part of the print smudged."""
    return QrCode(value, width=size, height=size, qrLevel="M")


def build_facts(facts: Sequence[Fact], qr_value: str | None = None) -> Flowable:
    """The head of a document: its first fact across the page, the others in three columns."""
    cells = [
        [build_text(label, styles.CAPTION), build_text(value, styles.VALUE)]
        for label, value in facts
        if value
    ]
    rows = [cells[:1], *(cells[start : start + 3] for start in range(1, len(cells), 3))]
    width = CONTENT_WIDTH - (QR_SIZE if qr_value else 0)
    style = [*_TOP_ALIGNED, ("SPAN", (0, 0), (-1, 0)), ("BOTTOMPADDING", (0, 0), (-1, -1), 6)]
    table = Table([[*row, "", ""][:3] for row in rows], [width / 3] * 3, style=style, spaceAfter=8)
    if qr_value is None:
        return table
    row = [table, build_qr_code(qr_value)]
    return Table([row], [width, QR_SIZE], style=_TOP_ALIGNED, spaceAfter=4)


def build_table(
    columns: Sequence[TableColumn],
    rows: Iterable[Sequence[Any]],
    *,
    width: float = CONTENT_WIDTH,
    has_grid: bool = False,
) -> Flowable:
    """A table whose header repeats on each page. A cell is text, None or flowables."""
    widths = [column.width for column in columns]
    shared_width = (width - sum(filter(None, widths))) / max(widths.count(None), 1)
    header = [
        build_text(
            column.header, styles.NUMBER_HEADER if column.is_numeric else styles.COLUMN_HEADER
        )
        for column in columns
    ]
    body = [[_build_cell(*cell) for cell in zip(columns, row, strict=True)] for row in rows]
    style = [
        ("BACKGROUND", (0, 0), (-1, 0), styles.TINT_COLOR),
        ("GRID" if has_grid else "LINEBELOW", (0, 0), (-1, -1), 0.4, styles.BORDER_COLOR),
        ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        *((f"{side}PADDING", (0, 0), (-1, -1), 5) for side in ("TOP", "BOTTOM", "LEFT", "RIGHT")),
    ]
    column_widths = [column_width or shared_width for column_width in widths]
    return LongTable([header, *body], column_widths, style=style, repeatRows=1, splitInRow=1)


def build_named_cell(name: str, caption: str | None) -> list[Flowable]:
    return [build_text(name, styles.STRONG), build_text(caption, styles.CAPTION)]


def build_heading(title: str) -> list[Flowable]:
    """A section's title, which moves to the next page rather than end one."""
    return [CondPageBreak(55 * mm), build_text(title, styles.SECTION)]


def build_totals(totals: Sequence[tuple[str, str]]) -> Flowable:
    """Labelled amounts at the right; the last one is the result."""
    *parts, (result_label, result) = totals
    rows = [[build_text(label), build_text(value, styles.NUMBER)] for label, value in parts]
    rows.append([build_text(result_label, styles.VALUE), build_text(result, styles.SUBTITLE)])
    style = [("BACKGROUND", (0, -1), (-1, -1), styles.TINT_COLOR)]
    table = Table(rows, [42 * mm, 53 * mm], style=style, hAlign="RIGHT")
    return KeepTogether([Spacer(0, 8), table])


def build_note(title: str, note: str | None) -> list[Flowable]:
    return [KeepTogether([build_text(title, styles.SECTION), build_text(note)])] if note else []


def build_signatures(left_label: str, right_label: str) -> Flowable:
    labels = [build_text(label, styles.CENTERED_CAPTION) for label in (left_label, "", right_label)]
    style = [("LINEABOVE", (index, 0), (index, 0), 0.5, styles.SECONDARY_COLOR) for index in (0, 2)]
    table = Table([labels], [65 * mm, CONTENT_WIDTH - 130 * mm, 65 * mm], style=style)
    return KeepTogether([Spacer(0, 24 * mm), table])


def _build_cell(column: TableColumn, value: Any) -> Any:
    if isinstance(value, str):
        return build_text(value, styles.NUMBER if column.is_numeric else styles.BODY)
    return value
