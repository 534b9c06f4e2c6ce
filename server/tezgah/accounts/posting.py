"""The only code that writes ledger entries and account balances."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Update, select

from tezgah.accounts.models import Account, LedgerEntry, LedgerEntryType
from tezgah.core.bulk import (
    build_row_source,
    build_row_update,
    get_table,
    insert_in_bulk,
)
from tezgah.core.clock import get_business_date
from tezgah.core.context import get_member
from tezgah.core.decimals import ZERO
from tezgah.core.events import Resource
from tezgah.core.references import DocumentReference
from tezgah.core.row_writes import combine_writes, write_rows
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db


@dataclass(frozen=True, kw_only=True)
class LedgerChange:
    """A debit (positive amount) or credit. A reversal references the entry of source_id."""

    reference: DocumentReference
    account_id: UUID
    amount: Decimal
    type: LedgerEntryType
    source_id: UUID
    is_reversal: bool = False
    note: str | None = None
    entry_date: date | None = None

    @property
    def debit_amount(self) -> Decimal:
        """A reversal lowers the side of its original, instead of raising the other side."""
        return self.amount if (self.amount > 0) != self.is_reversal else ZERO


def post_ledger_entry(reference: DocumentReference, **values: Any) -> None:
    """Post one LedgerChange, after post_stock_movements: the account is a posting's last lock."""
    post_ledger_entries([LedgerChange(reference=reference, **values)])


def post_ledger_entries(changes: Sequence[LedgerChange]) -> None:
    """Post changes, each to a different account. Amounts of zero are skipped."""
    changes = [change for change in changes if change.amount]
    if not changes:
        return
    db.session.flush()
    increments = [
        {"id": change.account_id, "balance": change.amount, "debit_total": change.debit_amount}
        for change in changes
    ]
    with combine_writes():
        write_rows(_build_balance_update(), increments)
        insert_in_bulk(LedgerEntry, [_build_entry_row(change) for change in changes])
    mark_changed(Resource.ACCOUNTS)


@cache
def _build_balance_update() -> Update:
    accounts = get_table(Account)
    increments = build_row_source(accounts, ["id", "balance", "debit_total"])
    return build_row_update(accounts, increments).values(
        balance=accounts.c.balance + increments.c.balance,
        debit_total=accounts.c.debit_total + increments.c.debit_total,
    )


def _build_entry_row(change: LedgerChange) -> dict[str, Any]:
    return {
        "account_id": change.account_id,
        "amount": change.amount,
        "type": change.type,
        "date": change.entry_date or get_business_date(),
        "note": change.note,
        "ref_type": change.reference.type,
        "ref_id": change.reference.id,
        "ref_no": change.reference.no,
        "source_id": change.source_id,
        "is_reversal": change.is_reversal,
        "reverses_id": _find_original_entry_id(change.source_id) if change.is_reversal else None,
        "member_id": get_member().id,
    }


def _find_original_entry_id(source_id: UUID) -> UUID | None:
    return db.session.scalar(
        select(LedgerEntry.id).where(LedgerEntry.source_id == source_id, ~LedgerEntry.is_reversal)
    )
