"""The A4 page of every document, whose header and footer repeat on each page."""

from collections.abc import Callable, Sequence
from tempfile import TemporaryFile
from typing import IO, Any

from gevent.monkey import get_original
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, KeepInFrame, PageTemplate

from tezgah.core.clock import BUSINESS_TIME_ZONE, get_current_time
from tezgah.core.context import get_member
from tezgah.core.threads import run_in_thread
from tezgah.documents import styles
from tezgah.documents.styles import build_text
from tezgah.exports.files import PDF_TYPE, GeneratedFile

MARGIN = 15 * mm
CONTENT_WIDTH = A4[0] - 2 * MARGIN
DISCLAIMER = "Bilgi amaçlıdır. Fatura veya sevk irsaliyesi yerine geçmez."

_HEADER_HEIGHT = 15 * mm
_TITLE_WIDTH = 75 * mm
_PAGE_COUNT_FORM = "page_count"
_NO_PADDING = {"leftPadding": 0, "rightPadding": 0, "topPadding": 0, "bottomPadding": 0}
# An operating system lock, since documents are rendered in threads rather than greenlets.
_FONT_LOCK = get_original("_thread", "allocate_lock")()


def render_pdf(title: str, write: Callable[[IO[bytes]], None]) -> GeneratedFile:
    """write runs in another thread, so it cannot query the database."""
    content = TemporaryFile()  # noqa: SIM115
    run_in_thread(lambda: write(content))
    return GeneratedFile(title, PDF_TYPE, content)


def render_document(
    title: str,
    subtitle: str,
    story: Sequence[Flowable],
    *,
    footnote: str | None = None,
    page_size: tuple[float, float] = A4,
) -> GeneratedFile:
    company_name = get_member().company.name
    printed_at = get_current_time().astimezone(BUSINESS_TIME_ZONE)
    width, height = page_size
    header_bottom = height - 11 * mm - _HEADER_HEIGHT
    rule_y = header_bottom - mm

    def draw_page(canvas: Canvas, document: Any) -> None:
        name = [build_text(company_name, styles.HEADING)]
        titles = [build_text(title, styles.TITLE), build_text(subtitle, styles.SUBTITLE)]
        title_left = width - MARGIN - _TITLE_WIDTH
        draw_box(canvas, name, MARGIN, header_bottom, title_left - MARGIN, _HEADER_HEIGHT)
        draw_box(canvas, titles, title_left, header_bottom, _TITLE_WIDTH, _HEADER_HEIGHT)
        canvas.setStrokeColor(styles.BRAND_COLOR)
        canvas.line(MARGIN, rule_y, width - MARGIN, rule_y)
        canvas.setFillColor(styles.ACCENT_COLOR)
        canvas.rect(MARGIN, rule_y - 1, 18 * mm, 2.5, stroke=0, fill=1)
        _draw_footer(canvas, width, f"{printed_at:%d.%m.%Y %H:%M}", footnote)

    def write(content: IO[bytes]) -> None:
        frame = Frame(MARGIN, 18 * mm, width - 2 * MARGIN, rule_y - 24 * mm, **_NO_PADDING)
        BaseDocTemplate(
            content,
            pagesize=page_size,
            pageTemplates=[PageTemplate(frames=[frame], onPage=draw_page)],
            title=f"{title} {subtitle}",
            author=company_name,
            lang="tr",
        ).build(list(story), canvasmaker=_PageCountCanvas)

    return render_pdf(f"{title} {subtitle}", write)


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
    canvas.drawString(MARGIN, 11 * mm, f"Tezgah · {printed_at}")
    count_left = width - MARGIN - 3 * mm
    canvas.drawRightString(count_left, 11 * mm, f"Sayfa {canvas.getPageNumber()} / ")
    canvas.saveState()
    canvas.translate(count_left, 11 * mm)
    canvas.doForm(_PAGE_COUNT_FORM)
    canvas.restoreState()


class ThreadSafeCanvas(Canvas):
    """Saving embeds the registered fonts, which all threads read through one file position."""

    def save(self) -> None:
        with _FONT_LOCK:
            super().save()


class _PageCountCanvas(ThreadSafeCanvas):
    """Defines the form that each footer shows, once the page count is known."""

    def save(self) -> None:
        self.beginForm(_PAGE_COUNT_FORM, lowery=-10)
        self.setFillColor(styles.SECONDARY_COLOR)
        self.setFont(styles.MEDIUM_FONT, 8)
        self.drawString(0, 0, str(self.getPageNumber() - 1))
        self.endForm()
        super().save()
