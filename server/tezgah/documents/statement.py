"""An account's statement for a date range."""

from dataclasses import replace
from datetime import date
from decimal import Decimal
from itertools import islice
from uuid import UUID

from tezgah.accounts.models import Account
from tezgah.core.clock import get_business_date
from tezgah.core.decimals import ZERO, format_money
from tezgah.core.errors import InvalidInputError
from tezgah.core.records import get_record
from tezgah.documents import blocks
from tezgah.documents.blocks import TableColumn
from tezgah.documents.formats import format_date, format_lira
from tezgah.documents.rendering import DISCLAIMER, render_document
from tezgah.documents.trade import list_account_facts
from tezgah.exports.files import GeneratedFile
from tezgah.exports.ledger import StatementLine, iterate_statement
from tezgah.exports.snapshot import begin_snapshot

MAX_STATEMENT_LINE_COUNT = 3000

_COLUMNS = (
    TableColumn("Tarih", 22),
    TableColumn("İşlem"),
    TableColumn("Borç", 30, is_numeric=True),
    TableColumn("Alacak", 30, is_numeric=True),
    TableColumn("Bakiye", 36, is_numeric=True),
)


def render_statement(
    account_id: UUID, from_date: date | None = None, to_date: date | None = None
) -> GeneratedFile:
    begin_snapshot()
    account = get_record(Account, account_id)
    all_lines = iterate_statement(account_id, from_date, to_date)
    lines = list(islice(all_lines, MAX_STATEMENT_LINE_COUNT + 1))
    if len(lines) > MAX_STATEMENT_LINE_COUNT:
        raise InvalidInputError(
            "statement_too_long", f"statement has more than {MAX_STATEMENT_LINE_COUNT} lines"
        )
    end_date = to_date or get_business_date()
    start_date = lines[0].date if lines else end_date
    totals = [
        ("Dönem borcu", format_lira(sum((line.debit or ZERO for line in lines), ZERO))),
        ("Dönem alacağı", format_lira(sum((line.credit or ZERO for line in lines), ZERO))),
        ("Bakiye", f"₺{_format_balance(lines[-1].balance if lines else ZERO)}"),
    ]
    if from_date:
        totals.insert(0, ("Devir", f"₺{_format_balance(lines[0].balance)}"))
    facts = [
        *list_account_facts("Cari hesap", account),
        ("Bakiye yönü", "(B) borçlu, (A) alacaklı"),
    ]
    content: list[blocks.Block] = [
        blocks.Facts(facts),
        blocks.Table(_COLUMNS, [_build_row(line) for line in lines]),
        blocks.Totals(totals),
    ]
    period = f"{format_date(start_date)} – {format_date(end_date)}"
    file = render_document("Cari Hesap Ekstresi", period, content, footnote=DISCLAIMER)
    return replace(file, title=f"Ekstre {format_date(end_date)} {account.name}")


def _build_row(line: StatementLine) -> list[blocks.Cell]:
    return [
        format_date(line.date),
        blocks.build_named_cell(line.label, " · ".join(filter(None, [line.no, line.note]))),
        format_money(line.debit) if line.debit else None,
        format_money(line.credit) if line.credit else None,
        _format_balance(line.balance),
    ]


def _format_balance(balance: Decimal) -> str:
    side = " (B)" if balance > 0 else " (A)" if balance < 0 else ""
    return format_money(abs(balance)) + side
