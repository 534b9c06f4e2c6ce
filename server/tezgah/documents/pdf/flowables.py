"""Lays out a document's blocks."""

from collections.abc import Sequence
from typing import Any

from reportlab.lib.units import mm
from reportlab.platypus import CondPageBreak, Flowable, KeepTogether, LongTable, Spacer, Table

from tezgah.documents import blocks
from tezgah.documents.pdf import styles
from tezgah.documents.pdf.qr_codes import QrCodeFlowable
from tezgah.documents.pdf.styles import build_text

_QR_SIZE = blocks.QR_SIZE_MM * mm
_TOP_ALIGNED = [("VALIGN", (0, 0), (-1, -1), "TOP"), ("LEFTPADDING", (0, 0), (-1, -1), 0)]
_TEXT_STYLES = {
    blocks.TextStyle.CAPTION: styles.CAPTION,
    blocks.TextStyle.STRONG: styles.STRONG,
    blocks.TextStyle.VALUE: styles.VALUE,
}


def build_flowables(block: blocks.Block, width: float) -> list[Flowable]:
    match block:
        case blocks.Facts(facts, qr_value):
            return [_build_facts(facts, qr_value, width)]
        case blocks.Heading(title):
            return [CondPageBreak(55 * mm), build_text(title, styles.SECTION)]
        case blocks.Note(title, text):
            paragraphs = [build_text(title, styles.SECTION), build_text(text)]
            return [KeepTogether(paragraphs)] if text else []
        case blocks.Signatures(left_label, right_label):
            return [_build_signatures(left_label, right_label, width)]
        case blocks.Table():
            return [_build_table(block, width)]
        case blocks.Totals(amounts):
            return [_build_totals(amounts)]


def _build_facts(facts: Sequence[blocks.Fact], qr_value: str | None, width: float) -> Flowable:
    cells = [
        [build_text(label, styles.CAPTION), build_text(value, styles.VALUE)]
        for label, value in facts
        if value
    ]
    rows = [cells[:1], *(cells[start : start + 3] for start in range(1, len(cells), 3))]
    width -= _QR_SIZE if qr_value else 0
    style = [*_TOP_ALIGNED, ("SPAN", (0, 0), (-1, 0)), ("BOTTOMPADDING", (0, 0), (-1, -1), 6)]
    table = Table([[*row, "", ""][:3] for row in rows], [width / 3] * 3, style=style, spaceAfter=8)
    if qr_value is None:
        return table
    row = [table, QrCodeFlowable(qr_value, _QR_SIZE)]
    return Table([row], [width, _QR_SIZE], style=_TOP_ALIGNED, spaceAfter=4)


def _build_table(table: blocks.Table, width: float) -> Flowable:
    columns = table.columns
    widths = [column.width_mm and column.width_mm * mm for column in columns]
    shared_width = (width - sum(filter(None, widths))) / max(widths.count(None), 1)
    header = [
        build_text(
            column.header, styles.NUMBER_HEADER if column.is_numeric else styles.COLUMN_HEADER
        )
        for column in columns
    ]
    body = [[_build_cell(*cell) for cell in zip(columns, row, strict=True)] for row in table.rows]
    style = [
        ("BACKGROUND", (0, 0), (-1, 0), styles.TINT_COLOR),
        ("GRID" if table.has_grid else "LINEBELOW", (0, 0), (-1, -1), 0.4, styles.BORDER_COLOR),
        ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        *((f"{side}PADDING", (0, 0), (-1, -1), 5) for side in ("TOP", "BOTTOM", "LEFT", "RIGHT")),
    ]
    column_widths = [column_width or shared_width for column_width in widths]
    return LongTable([header, *body], column_widths, style=style, repeatRows=1, splitInRow=1)


def _build_cell(column: blocks.TableColumn, cell: blocks.Cell) -> Any:
    if not cell:
        return None
    if isinstance(cell, str):
        return build_text(cell, styles.NUMBER if column.is_numeric else styles.BODY)
    if isinstance(cell, blocks.QrCode):
        return QrCodeFlowable(cell.value, _QR_SIZE)
    return [build_text(text.value, _TEXT_STYLES[text.style]) for text in cell]


def _build_totals(amounts: Sequence[tuple[str, str]]) -> Flowable:
    *parts, (result_label, result) = amounts
    rows = [[build_text(label), build_text(value, styles.NUMBER)] for label, value in parts]
    rows.append([build_text(result_label, styles.VALUE), build_text(result, styles.SUBTITLE)])
    style = [("BACKGROUND", (0, -1), (-1, -1), styles.TINT_COLOR)]
    table = Table(rows, [42 * mm, 53 * mm], style=style, hAlign="RIGHT")
    return KeepTogether([Spacer(0, 8), table])


def _build_signatures(left_label: str, right_label: str, width: float) -> Flowable:
    labels = [build_text(label, styles.CENTERED_CAPTION) for label in (left_label, "", right_label)]
    style = [("LINEABOVE", (index, 0), (index, 0), 0.5, styles.SECONDARY_COLOR) for index in (0, 2)]
    table = Table([labels], [65 * mm, width - 130 * mm, 65 * mm], style=style)
    return KeepTogether([Spacer(0, 24 * mm), table])
