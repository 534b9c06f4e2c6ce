from io import BytesIO

import pypdfium2
from openpyxl import load_workbook

from tezgah.exports.files import PDF_TYPE, XLSX_TYPE


def read_response_text(response):
    """Return all the text that a JSON, PDF or workbook response shows."""
    if response.mimetype == PDF_TYPE:
        pages = pypdfium2.PdfDocument(response.data)
        return "\n".join(page.get_textpage().get_text_range() for page in pages)
    if response.mimetype == XLSX_TYPE:
        workbook = load_workbook(BytesIO(response.data), read_only=True)
        return str([list(worksheet.values) for worksheet in workbook])
    return str(response.json)
