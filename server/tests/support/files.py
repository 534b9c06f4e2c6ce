"""Builds the files that users import, and reads the ones that the server generates."""

from io import BytesIO

import pypdfium2
import zxingcpp
from openpyxl import Workbook, load_workbook

from tests.support.api import read_json


def upload_file(api, kind, content, *, status=None, dry_run=False, **form):
    """content is bytes, or text that is sent as UTF-8."""
    data = content.encode() if isinstance(content, str) else content
    response = api.send(
        "POST",
        f"/imports/{kind}",
        query_string={"dryRun": dry_run},
        data={"file": (BytesIO(data), "liste"), **form},
    )
    return read_json(response, status)


def list_issues(api, kind, content, key="errors", **form):
    """Return the preview's errors or warnings as (row, column, code)."""
    report = upload_file(api, kind, content, dry_run=True, **form)
    return [(issue["row"], issue["column"], issue["code"]) for issue in report[key]]


def build_workbook(rows, edit=None):
    """edit may change the worksheet before it is saved."""
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    if edit:
        edit(workbook.active)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def download_file(api, path, **query):
    with api.send("GET", path, query_string=query) as response:
        assert response.status_code == 200, response.text
        return response.data


def download_workbook(api, path, **query):
    return load_workbook(BytesIO(download_file(api, path, **query)))


def read_rows(worksheet):
    """Return each row under the header as a dict by header."""
    header, *rows = worksheet.values
    return [dict(zip(header, row, strict=True)) for row in rows]


def download_rows(api, path, **query):
    return read_rows(download_workbook(api, path, **query).active)


def read_page_texts(api, path, **query):
    """Return the text of each page of a PDF, with single spaces between words."""
    with pypdfium2.PdfDocument(download_file(api, path, **query)) as document:
        return [" ".join(page.get_textpage().get_text_range().split()) for page in document]


def decode_qr_codes(api, path, **query):
    """Render a PDF at 144 dpi, and return the values of its QR codes in reading order."""
    values = []
    with pypdfium2.PdfDocument(download_file(api, path, **query)) as document:
        for page in document:
            codes = zxingcpp.read_barcodes(page.render(scale=2).to_pil())
            codes.sort(key=lambda code: (code.position.top_left.y // 50, code.position.top_left.x))
            values += [code.text for code in codes]
    return values
