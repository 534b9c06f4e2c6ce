"""The A4 page of every document, whose header and footer repeat on each page."""

from typing import Any

from reportlab.lib.pagesizes import A4, landscape
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, KeepInFrame, PageTemplate

from tezgah.documents.blocks import Document
from tezgah.documents.pdf import styles
from tezgah.documents.pdf.flowables import build_flowables
from tezgah.documents.pdf.styles import build_text

_MARGIN = 15 * mm
_HEADER_HEIGHT = 15 * mm
_TITLE_WIDTH = 75 * mm
_PAGE_COUNT_FORM = "page_count"
_NO_PADDING = {"leftPadding": 0, "rightPadding": 0, "topPadding": 0, "bottomPadding": 0}


def write_document(path: str, document: Document) -> None:
    width, height = landscape(A4) if document.is_landscape else A4
    content_width = width - 2 * _MARGIN
    header_bottom = height - 11 * mm - _HEADER_HEIGHT
    rule_y = header_bottom - mm

    def draw_page(canvas: Canvas, template: Any) -> None:
        name = [build_text(document.company_name, styles.HEADING)]
        titles = [
            build_text(document.title, styles.TITLE),
            build_text(document.subtitle, styles.SUBTITLE),
        ]
        title_left = width - _MARGIN - _TITLE_WIDTH
        draw_box(canvas, name, _MARGIN, header_bottom, title_left - _MARGIN, _HEADER_HEIGHT)
        draw_box(canvas, titles, title_left, header_bottom, _TITLE_WIDTH, _HEADER_HEIGHT)
        canvas.setStrokeColor(styles.BRAND_COLOR)
        canvas.line(_MARGIN, rule_y, width - _MARGIN, rule_y)
        canvas.setFillColor(styles.ACCENT_COLOR)
        canvas.rect(_MARGIN, rule_y - 1, 18 * mm, 2.5, stroke=0, fill=1)
        _draw_footer(canvas, width, document.printed_at, document.footnote)

    story = [item for block in document.blocks for item in build_flowables(block, content_width)]
    frame = Frame(_MARGIN, 18 * mm, content_width, rule_y - 24 * mm, **_NO_PADDING)
    BaseDocTemplate(
        path,
        pagesize=(width, height),
        pageTemplates=[PageTemplate(frames=[frame], onPage=draw_page)],
        title=f"{document.title} {document.subtitle}",
        author=document.company_name,
        lang="tr",
    ).build(story, canvasmaker=_PageCountCanvas)


def draw_box(
    canvas: Canvas, content: list[Flowable], x: float, y: float, width: float, height: float
) -> None:
    """Draw content in the middle of a fixed box, shrinking it if it is too long."""
    box = KeepInFrame(width, height, content, mode="shrink", fakeWidth=False)
    _, content_height = box.wrapOn(canvas, width, height)
    box.drawOn(canvas, x, y + (height - content_height) / 2)


def _draw_footer(canvas: Canvas, width: float, printed_at: str, footnote: str | None) -> None:
    canvas.setFillColor(styles.SECONDARY_COLOR)
    canvas.setFont(styles.BOLD_FONT, 8)
    canvas.drawCentredString(width / 2, 11 * mm, footnote or "")
    canvas.setFont(styles.MEDIUM_FONT, 8)
    canvas.drawString(_MARGIN, 11 * mm, f"Tezgah · {printed_at}")
    count_left = width - _MARGIN - 3 * mm
    canvas.drawRightString(count_left, 11 * mm, f"Sayfa {canvas.getPageNumber()} / ")
    canvas.saveState()
    canvas.translate(count_left, 11 * mm)
    canvas.doForm(_PAGE_COUNT_FORM)
    canvas.restoreState()


class _PageCountCanvas(Canvas):
    """Defines the form that each footer shows, once the page count is known."""

    def save(self) -> None:
        self.beginForm(_PAGE_COUNT_FORM, lowery=-10)
        self.setFillColor(styles.SECONDARY_COLOR)
        self.setFont(styles.MEDIUM_FONT, 8)
        self.drawString(0, 0, str(self.getPageNumber() - 1))
        self.endForm()
        super().save()
