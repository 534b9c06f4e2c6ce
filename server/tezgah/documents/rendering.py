"""Renders PDFs in a child process, so that no worker holds ReportLab or a document's layout."""

from collections.abc import Sequence
from tempfile import NamedTemporaryFile
from typing import Any

from tezgah.core.clock import BUSINESS_TIME_ZONE, get_current_time
from tezgah.core.context import get_member
from tezgah.core.processes import run_in_process
from tezgah.documents.blocks import Block, Document, Label
from tezgah.exports.files import PDF_TYPE, GeneratedFile

DISCLAIMER = "Bilgi amaçlıdır. Fatura veya sevk irsaliyesi yerine geçmez."


def render_document(
    title: str,
    subtitle: str,
    blocks: Sequence[Block],
    *,
    footnote: str | None = None,
    is_landscape: bool = False,
) -> GeneratedFile:
    company_name = get_member().company.name
    printed_at = f"{get_current_time().astimezone(BUSINESS_TIME_ZONE):%d.%m.%Y %H:%M}"
    document = Document(company_name, title, subtitle, blocks, printed_at, footnote, is_landscape)
    return _render_pdf(f"{title} {subtitle}", "tezgah.documents.pdf.page:write_document", document)


def render_label_sheets(title: str, labels: Sequence[Label]) -> GeneratedFile:
    company_name = get_member().company.name
    function_name = "tezgah.documents.pdf.labels:write_label_sheets"
    return _render_pdf(title, function_name, title, company_name, labels)


def _render_pdf(title: str, function_name: str, *arguments: Any) -> GeneratedFile:
    content = NamedTemporaryFile()  # noqa: SIM115
    run_in_process(function_name, content.name, *arguments)
    return GeneratedFile(title, PDF_TYPE, content)
