"""A generated file, and its download response."""

import os
import re
from dataclasses import dataclass
from typing import IO

from flask import Response, send_file

XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
PDF_TYPE = "application/pdf"
FILE_SCHEMA = {"type": "string", "format": "binary"}
MAX_TITLE_LENGTH = 80

_EXTENSIONS = {XLSX_TYPE: "xlsx", PDF_TYPE: "pdf"}
_UNSAFE_CHARACTERS = re.compile(r"[^\w.-]+")


@dataclass(frozen=True)
class GeneratedFile:
    """content is an open temporary file, which is deleted when the response closes it."""

    title: str
    media_type: str
    content: IO[bytes]


def send_generated_file(file: GeneratedFile) -> Response:
    """The title may hold users' text, so the file name keeps only its letters and digits."""
    stem = _UNSAFE_CHARACTERS.sub(" ", file.title)[:MAX_TITLE_LENGTH].strip(" .")
    size = file.content.seek(0, os.SEEK_END)
    file.content.seek(0)
    response = send_file(
        file.content,
        file.media_type,
        as_attachment=True,
        download_name=f"{stem}.{_EXTENSIONS[file.media_type]}",
        conditional=False,
    )
    response.content_length = size
    response.cache_control.no_store = True
    return response
