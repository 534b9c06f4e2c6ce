"""QR labels on the common A4 sheet of 3 × 7 labels of 63.5 × 38.1 mm."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import IO, TypeVar
from uuid import UUID

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from sqlalchemy import select

from tezgah.core.context import get_member
from tezgah.core.errors import InvalidInputError
from tezgah.core.records import get_records
from tezgah.documents import styles
from tezgah.documents.blocks import build_qr_code
from tezgah.documents.page import ThreadSafeCanvas, draw_box, render_pdf
from tezgah.documents.styles import build_text
from tezgah.exports.files import GeneratedFile
from tezgah.extensions import db
from tezgah.machines.models import Machine
from tezgah.products.models import Product

COLUMN_COUNT = 3
ROW_COUNT = 7
MAX_LABEL_COUNT = 2100

_LABEL_WIDTH = 63.5 * mm
_LABEL_HEIGHT = 38.1 * mm
_COLUMN_GAP = 2.5 * mm
_LEFT_MARGIN = (A4[0] - COLUMN_COUNT * (_LABEL_WIDTH + _COLUMN_GAP) + _COLUMN_GAP) / 2
_TOP = (A4[1] + ROW_COUNT * _LABEL_HEIGHT) / 2
_QR_SIZE = 28 * mm
_PADDING = 2.5 * mm

LabelledT = TypeVar("LabelledT", Product, Machine)


@dataclass(frozen=True)
class Label:
    qr_value: str
    code: str
    name: str


def render_labels(title: str, model: type[LabelledT], ids: Sequence[UUID]) -> GeneratedFile:
    """One label for each of ids, which may repeat; without ids, for each active record."""
    if ids:
        records_by_id = get_records(model, ids)
        records = [records_by_id[record_id] for record_id in ids]
    else:
        statement = select(model).where(model.active).order_by(model.code)
        records = list(db.session.scalars(statement.limit(MAX_LABEL_COUNT + 1)))
    if not records:
        raise InvalidInputError("no_labels", f"company has no active {model.__name__}")
    if len(records) > MAX_LABEL_COUNT:
        raise InvalidInputError("too_many_labels", f"label count exceeds {MAX_LABEL_COUNT}")
    labels = [Label(record.qr_value, record.code, record.name) for record in records]
    company_name = get_member().company.name
    return render_pdf(title, lambda content: _write_sheets(content, title, company_name, labels))


def _write_sheets(content: IO[bytes], title: str, company_name: str, labels: list[Label]) -> None:
    canvas = ThreadSafeCanvas(content, pagesize=A4, lang="tr")
    canvas.setTitle(title)
    page_label_count = COLUMN_COUNT * ROW_COUNT
    for start in range(0, len(labels), page_label_count):
        header = [build_text(f"{company_name} · {title}", styles.CENTERED_CAPTION)]
        draw_box(canvas, header, _LEFT_MARGIN, _TOP + mm, A4[0] - 2 * _LEFT_MARGIN, 8 * mm)
        for index, label in enumerate(labels[start : start + page_label_count]):
            row, column = divmod(index, COLUMN_COUNT)
            x = _LEFT_MARGIN + column * (_LABEL_WIDTH + _COLUMN_GAP)
            _draw_label(canvas, label, x, _TOP - (row + 1) * _LABEL_HEIGHT)
        canvas.showPage()
    canvas.save()


def _draw_label(canvas: Canvas, label: Label, x: float, y: float) -> None:
    # The outline is the cutting line on plain paper.
    canvas.setStrokeColor(styles.BORDER_COLOR)
    canvas.setLineWidth(0.3)
    canvas.roundRect(x, y, _LABEL_WIDTH, _LABEL_HEIGHT, _PADDING)
    canvas.setFillGray(0)
    qr_code = build_qr_code(label.qr_value, _QR_SIZE)
    qr_code.drawOn(canvas, x + mm, y + (_LABEL_HEIGHT - _QR_SIZE) / 2)
    texts = [build_text(label.code, styles.HEADING), build_text(label.name)]
    text_width = _LABEL_WIDTH - _QR_SIZE - mm - _PADDING
    text_height = _LABEL_HEIGHT - 2 * _PADDING
    draw_box(canvas, texts, x + mm + _QR_SIZE, y + _PADDING, text_width, text_height)
