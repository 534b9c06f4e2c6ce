"""QR labels on the common A4 sheet of 3 × 7 labels of 63.5 × 38.1 mm."""

from collections.abc import Sequence

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from tezgah.documents.blocks import Label
from tezgah.documents.pdf import styles
from tezgah.documents.pdf.page import draw_box
from tezgah.documents.pdf.qr_codes import QrCodeFlowable
from tezgah.documents.pdf.styles import build_text

COLUMN_COUNT = 3
ROW_COUNT = 7

_LABEL_WIDTH = 63.5 * mm
_LABEL_HEIGHT = 38.1 * mm
_COLUMN_GAP = 2.5 * mm
_LEFT_MARGIN = (A4[0] - COLUMN_COUNT * (_LABEL_WIDTH + _COLUMN_GAP) + _COLUMN_GAP) / 2
_TOP = (A4[1] + ROW_COUNT * _LABEL_HEIGHT) / 2
_QR_SIZE = 28 * mm
_PADDING = 2.5 * mm


def write_label_sheets(path: str, title: str, company_name: str, labels: Sequence[Label]) -> None:
    canvas = Canvas(path, pagesize=A4, lang="tr")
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
    qr_code = QrCodeFlowable(label.qr_value, _QR_SIZE)
    qr_code.drawOn(canvas, x + mm, y + (_LABEL_HEIGHT - _QR_SIZE) / 2)
    texts = [build_text(label.code, styles.HEADING), build_text(label.name)]
    text_width = _LABEL_WIDTH - _QR_SIZE - mm - _PADDING
    text_height = _LABEL_HEIGHT - 2 * _PADDING
    draw_box(canvas, texts, x + mm + _QR_SIZE, y + _PADDING, text_width, text_height)
