"""The type and colours of printed documents. ReportLab's built-in fonts lack Turkish letters."""

from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

MEDIUM_FONT = "Mulish-Medium"
BOLD_FONT = "Mulish-Bold"
EXTRA_BOLD_FONT = "Mulish-ExtraBold"

for _name in (MEDIUM_FONT, BOLD_FONT, EXTRA_BOLD_FONT):
    pdfmetrics.registerFont(TTFont(_name, Path(__file__).parent / "fonts" / f"{_name}.ttf"))

BRAND_COLOR = HexColor("#233E55")
TEXT_COLOR = HexColor("#16232E")
SECONDARY_COLOR = HexColor("#566573")
TINT_COLOR = HexColor("#ECF1F7")
BORDER_COLOR = HexColor("#B9C5D1")
ACCENT_COLOR = HexColor("#F06000")

BODY = ParagraphStyle("body", fontName=MEDIUM_FONT, fontSize=9, leading=12, textColor=TEXT_COLOR)
CAPTION = ParagraphStyle("caption", BODY, fontSize=8, leading=10.5, textColor=SECONDARY_COLOR)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
VALUE = ParagraphStyle("value", STRONG, fontSize=10.5, leading=14)
COLUMN_HEADER = ParagraphStyle("column", STRONG, fontSize=8, leading=10.5, textColor=BRAND_COLOR)
HEADING = ParagraphStyle(
    "heading", BODY, fontName=EXTRA_BOLD_FONT, fontSize=12, leading=15, textColor=BRAND_COLOR
)
SECTION = ParagraphStyle("section", HEADING, fontSize=11, spaceBefore=14, spaceAfter=6)
TITLE = ParagraphStyle("title", HEADING, fontSize=16, leading=20, alignment=TA_RIGHT)
SUBTITLE = ParagraphStyle("subtitle", VALUE, alignment=TA_RIGHT)
NUMBER = ParagraphStyle("number", BODY, alignment=TA_RIGHT)
NUMBER_HEADER = ParagraphStyle("number_column", COLUMN_HEADER, alignment=TA_RIGHT)
CENTERED_CAPTION = ParagraphStyle("centered_caption", CAPTION, alignment=TA_CENTER)


def build_text(text: str | None, style: ParagraphStyle = BODY) -> Paragraph:
    """A Paragraph reads markup, so all text passes through here to be escaped."""
    return Paragraph(escape(text or ""), style)
