"""An account's statement, from its oldest entry to its newest."""

import datetime
from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from tezgah.accounts.ledger import LEDGER_ORDER, get_brought_forward, select_ledger_entries
from tezgah.accounts.models import Account, LedgerEntry
from tezgah.core.records import get_record
from tezgah.exports.files import GeneratedFile
from tezgah.exports.labels import VALUE_LABELS
from tezgah.exports.rows import check_row_count, stream_rows
from tezgah.exports.snapshot import begin_snapshot
from tezgah.exports.workbook import CellType, SheetColumn, SheetData, write_workbook

LEDGER_COLUMNS = (
    SheetColumn("Tarih", "date", CellType.DATE, width=12),
    SheetColumn("Belge No", "no"),
    SheetColumn("İşlem", "label", width=26),
    SheetColumn("Açıklama", "note", width=40),
    SheetColumn("Borç", "debit", CellType.MONEY),
    SheetColumn("Alacak", "credit", CellType.MONEY),
    SheetColumn("Bakiye", "balance", CellType.MONEY),
)


@dataclass(frozen=True)
class StatementLine:
    date: datetime.date
    label: str
    balance: Decimal
    no: str | None = None
    note: str | None = None
    debit: Decimal | None = None
    credit: Decimal | None = None


def export_ledger(account_id: UUID, **date_range: datetime.date) -> GeneratedFile:
    begin_snapshot()
    account = get_record(Account, account_id)
    check_row_count([select_ledger_entries(account_id, **date_range)])
    sheet = SheetData("Ekstre", LEDGER_COLUMNS, iterate_statement(account_id, **date_range))
    return write_workbook(f"Ekstre {account.name}", [sheet])


def iterate_statement(
    account_id: UUID, from_date: datetime.date | None = None, to_date: datetime.date | None = None
) -> Iterator[StatementLine]:
    """With from_date, the first line is the balance brought forward."""
    balance = get_brought_forward(account_id, from_date)
    if from_date:
        yield StatementLine(from_date, "Devir", balance)
    statement = select_ledger_entries(account_id, from_date, to_date).order_by(*LEDGER_ORDER)
    for entry in stream_rows(statement):
        balance += entry.amount
        yield _build_line(entry, balance)


def _build_line(entry: LedgerEntry, balance: Decimal) -> StatementLine:
    label = VALUE_LABELS[entry.type]
    # A reversal is a negative amount on its original's side, as in the account's totals.
    is_debit = (entry.amount > 0) != entry.is_reversal
    return StatementLine(
        entry.date,
        f"Ters kayıt: {label}" if entry.is_reversal else label,
        balance,
        no=entry.ref_no,
        note=entry.note,
        debit=entry.amount if is_debit else None,
        credit=None if is_debit else -entry.amount,
    )
