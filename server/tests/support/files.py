"""Builds the files that users import, and reads the ones that the server generates."""

from io import BytesIO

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
