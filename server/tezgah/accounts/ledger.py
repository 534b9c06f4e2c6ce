"""An account's ledger, with running balances."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, literal, select, tuple_

from tezgah.accounts.models import Account, LedgerEntry, LedgerMonthTotal
from tezgah.core.decimals import ZERO
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import get_record
from tezgah.extensions import db

LEDGER_ORDER = (LedgerEntry.date, LedgerEntry.created_at, LedgerEntry.id)


@dataclass(frozen=True)
class LedgerRow:
    entry: LedgerEntry
    balance: Decimal
    is_reversed: bool


@dataclass
class LedgerPage(Page[LedgerRow]):
    # The balance before the date range; given on the last page only.
    brought_forward: Decimal | None


def select_ledger_entries(
    account_id: UUID, from_date: date | None = None, to_date: date | None = None
) -> Select[LedgerEntry]:
    statement = select(LedgerEntry).where(LedgerEntry.account_id == account_id)
    if from_date:
        statement = statement.where(LedgerEntry.date >= from_date)
    if to_date:
        statement = statement.where(LedgerEntry.date <= to_date)
    return statement


def get_brought_forward(account_id: UUID, from_date: date | None) -> Decimal:
    if not from_date:
        return ZERO
    return _get_balance_without(account_id, from_date, LedgerEntry.date >= from_date)


def list_ledger(
    account_id: UUID, page: PageRequest, from_date: date | None = None, to_date: date | None = None
) -> LedgerPage:
    """List entries from newest to oldest, each with the balance after it."""
    get_record(Account, account_id)
    statement = select_ledger_entries(account_id, from_date, to_date)
    entries = paginate(statement, page, LEDGER_ORDER, descending=True)
    is_last_page = entries.next_cursor is None and from_date is not None
    return LedgerPage(
        _build_rows(account_id, entries.items),
        entries.next_cursor,
        get_brought_forward(account_id, from_date) if is_last_page else None,
    )


def _build_rows(account_id: UUID, entries: list[LedgerEntry]) -> list[LedgerRow]:
    if not entries:
        return []
    newest_key = tuple_(*(literal(getattr(entries[0], column.key)) for column in LEDGER_ORDER))
    balance = _get_balance_without(account_id, entries[0].date, tuple_(*LEDGER_ORDER) > newest_key)
    reversed_amounts = _sum_reversals(entries)
    rows = []
    for entry in entries:
        rows.append(LedgerRow(entry, balance, reversed_amounts.get(entry.id) == -entry.amount))
        balance -= entry.amount
    return rows


def _get_balance_without(
    account_id: UUID, first_date: date, is_later_entry: ColumnElement[bool]
) -> Decimal:
    """Count back from the stored balance; first_date is where the later entries begin.

    Only the entries of that month are read, and the following months from their totals.
    """
    next_month = (first_date.replace(day=1) + timedelta(days=31)).replace(day=1)
    entry_sum = select(func.coalesce(func.sum(LedgerEntry.amount), 0)).where(
        LedgerEntry.account_id == account_id, is_later_entry, LedgerEntry.date < next_month
    )
    month_sum = select(func.coalesce(func.sum(LedgerMonthTotal.amount), 0)).where(
        LedgerMonthTotal.account_id == account_id, LedgerMonthTotal.month >= next_month
    )
    statement = select(Account.balance - entry_sum.scalar_subquery() - month_sum.scalar_subquery())
    return db.session.scalars(statement.where(Account.id == account_id)).one()


def _sum_reversals(entries: list[LedgerEntry]) -> dict[Any, Decimal]:
    rows = db.session.execute(
        select(LedgerEntry.reverses_id, func.sum(LedgerEntry.amount))
        .where(LedgerEntry.source_id.in_({entry.source_id for entry in entries}))
        .where(LedgerEntry.is_reversal)
        .group_by(LedgerEntry.reverses_id)
    )
    return dict(rows.all())
