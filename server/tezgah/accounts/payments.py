"""Money in and out, opening balances and manual entries."""

import datetime
from collections.abc import Collection, Mapping
from dataclasses import replace
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tezgah.accounts.models import Account, LedgerEntryType, Payment
from tezgah.accounts.posting import LedgerChange, post_ledger_entries
from tezgah.core.bulk import insert_in_bulk
from tezgah.core.clock import get_business_date
from tezgah.core.context import get_member
from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.ids import create_id
from tezgah.core.numbering import DocumentPrefix, allocate_document_number
from tezgah.core.records import add_record, get_record, lock_record, translate_violation
from tezgah.core.references import DocumentReference, RefType
from tezgah.extensions import db


class PaymentDirection(StrEnum):
    IN = "in"
    OUT = "out"


class EntrySide(StrEnum):
    DEBIT = "debit"
    CREDIT = "credit"


NUMBER_PREFIXES = {
    LedgerEntryType.MONEY_IN: DocumentPrefix.MONEY_IN,
    LedgerEntryType.MONEY_OUT: DocumentPrefix.MONEY_OUT,
}


def record_payment(
    account_id: UUID,
    direction: PaymentDirection,
    amount: Decimal,
    date: datetime.date | None,
    note: str | None,
) -> Payment:
    if direction == PaymentDirection.IN:
        return record_entry(
            account_id, LedgerEntryType.MONEY_IN, EntrySide.CREDIT, amount, date, note
        )
    return record_entry(account_id, LedgerEntryType.MONEY_OUT, EntrySide.DEBIT, amount, date, note)


def record_entry(
    account_id: UUID,
    type: LedgerEntryType,
    side: EntrySide,
    amount: Decimal,
    date: datetime.date | None,
    note: str | None,
) -> Payment:
    get_record(Account, account_id)
    if date and date > get_business_date():
        raise InvalidInputError("future_date", f"date {date} is after today", field="date")
    payment = Payment(
        no=allocate_document_number(NUMBER_PREFIXES[type]) if type in NUMBER_PREFIXES else None,
        type=type,
        account_id=account_id,
        amount=amount if side == EntrySide.DEBIT else -amount,
        date=date or get_business_date(),
        note=note,
        member_id=get_member().id,
    )
    with translate_violation(_build_opening_balance_error()):
        add_record(payment)
    post_ledger_entries([_build_change(payment)])
    return get_record(Payment, payment.id)


def reverse_payment(payment_id: UUID, reason: str) -> Payment:
    payment = lock_record(Payment, payment_id)
    if payment.reversal_reason:
        raise ConflictError("already_reversed", f"payment {payment_id} is already reversed")
    payment.reversal_reason = reason
    reversal = replace(
        _build_change(payment),
        amount=-payment.amount,
        is_reversal=True,
        note=reason,
        entry_date=None,
    )
    post_ledger_entries([reversal])
    return get_record(Payment, payment_id)


def list_opening_balances(account_ids: Collection[UUID]) -> dict[UUID, Decimal]:
    """Return the unreversed opening balance of each of account_ids that has one."""
    rows = db.session.execute(
        select(Payment.account_id, Payment.amount).where(
            Payment.account_id.in_(account_ids),
            Payment.type == LedgerEntryType.OPENING_BALANCE,
            Payment.reversal_reason.is_(None),
        )
    )
    return {row.account_id: row.amount for row in rows}


def post_opening_balances(amounts: Mapping[UUID, Decimal]) -> None:
    """Post signed amounts by account id, in a fixed number of statements. Zeros are skipped."""
    changes = [
        _build_opening_change(account_id, amount)
        for account_id, amount in sorted(amounts.items())
        if amount
    ]
    with translate_violation(_build_opening_balance_error()):
        insert_in_bulk(Payment, [_build_payment_row(change) for change in changes])
    post_ledger_entries(changes)


def _build_opening_change(account_id: UUID, amount: Decimal) -> LedgerChange:
    payment_id = create_id()
    return LedgerChange(
        reference=DocumentReference(RefType.PAYMENT, payment_id, None),
        account_id=account_id,
        amount=amount,
        type=LedgerEntryType.OPENING_BALANCE,
        source_id=payment_id,
        entry_date=get_business_date(),
    )


def _build_payment_row(change: LedgerChange) -> dict[str, Any]:
    return {
        "id": change.source_id,
        "type": change.type,
        "account_id": change.account_id,
        "amount": change.amount,
        "date": change.entry_date,
        "member_id": get_member().id,
    }


def _build_change(payment: Payment) -> LedgerChange:
    return LedgerChange(
        reference=DocumentReference(RefType.PAYMENT, payment.id, payment.no),
        account_id=payment.account_id,
        amount=payment.amount,
        type=payment.type,
        source_id=payment.id,
        note=payment.note,
        entry_date=payment.date,
    )


def _build_opening_balance_error() -> ConflictError:
    return ConflictError("opening_balance_exists", "account already has an opening balance")
