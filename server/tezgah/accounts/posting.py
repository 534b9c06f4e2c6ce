"""The only code that writes ledger entries and account balances."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import insert, select, update

from tezgah.accounts.models import Account, LedgerEntry, LedgerEntryType
from tezgah.core.clock import get_business_date
from tezgah.core.context import get_member
from tezgah.core.events import Resource
from tezgah.core.references import DocumentReference
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db


def post_ledger_entry(
    reference: DocumentReference,
    *,
    account_id: UUID,
    amount: Decimal,
    type: LedgerEntryType,
    source_id: UUID,
    is_reversal: bool = False,
    note: str | None = None,
    entry_date: date | None = None,
) -> None:
    """Debit (positive amount) or credit the account. An amount of zero is skipped.

    A reversal references the entry that source_id posted. Call it after post_stock_movements,
    since the account is the last lock of a posting.
    """
    if not amount:
        return
    db.session.execute(
        update(Account).where(Account.id == account_id).values(balance=Account.balance + amount)
    )
    db.session.execute(
        insert(LedgerEntry).values(
            account_id=account_id,
            amount=amount,
            type=type,
            date=entry_date or get_business_date(),
            note=note,
            ref_type=reference.type,
            ref_id=reference.id,
            ref_no=reference.no,
            source_id=source_id,
            is_reversal=is_reversal,
            reverses_id=_find_original_entry_id(source_id) if is_reversal else None,
            member_id=get_member().id,
        )
    )
    mark_changed(Resource.ACCOUNTS)


def _find_original_entry_id(source_id: UUID) -> UUID | None:
    return db.session.scalar(
        select(LedgerEntry.id).where(LedgerEntry.source_id == source_id, ~LedgerEntry.is_reversal)
    )
