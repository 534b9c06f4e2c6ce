import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.decimals import ZERO
from tezgah.core.models import (
    MONEY,
    TURKISH_TEXT,
    CompanyRecord,
    company_foreign_key,
    company_key,
    enum_type,
    search_column,
)
from tezgah.core.references import RefType


class AccountKind(StrEnum):
    CUSTOMER = "customer"
    SUPPLIER = "supplier"
    SUBCONTRACTOR = "subcontractor"


class Account(CompanyRecord):
    __tablename__ = "accounts"
    __table_args__ = (company_key(), Index(None, "company_id", "name", "id"))

    name: Mapped[str] = mapped_column(TURKISH_TEXT)
    kind: Mapped[AccountKind] = mapped_column(enum_type(AccountKind))
    tax_no: Mapped[str | None]
    phone: Mapped[str | None]
    # The sum of the ledger entries: positive when the account owes the company.
    balance: Mapped[Decimal] = mapped_column(MONEY, default=ZERO)
    search_text: Mapped[str] = search_column("name", "tax_no")


class LedgerEntryType(StrEnum):
    PURCHASE = "purchase"
    SUBCONTRACT_FEE = "subcontract_fee"
    SALE = "sale"
    MONEY_IN = "money_in"
    MONEY_OUT = "money_out"
    OPENING_BALANCE = "opening_balance"
    MANUAL = "manual"


class LedgerEntry(CompanyRecord):
    """An append-only debit (positive) or credit (negative). A reversal keeps the type."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        company_key(),
        company_foreign_key("account_id", "accounts"),
        company_foreign_key("member_id", "members"),
        company_foreign_key("reverses_id", "ledger_entries"),
        Index(None, "account_id", "date", "created_at", "id"),
        Index(None, "source_id"),
        CheckConstraint("amount <> 0", name="non_zero_amount"),
    )

    account_id: Mapped[UUID]
    amount: Mapped[Decimal] = mapped_column(MONEY)
    type: Mapped[LedgerEntryType] = mapped_column(enum_type(LedgerEntryType))
    date: Mapped[datetime.date]
    note: Mapped[str | None]
    ref_type: Mapped[RefType] = mapped_column(enum_type(RefType))
    ref_id: Mapped[UUID]
    ref_no: Mapped[str]
    # The delivery, receipt or payment that posted the entry, by which a reversal finds it.
    source_id: Mapped[UUID]
    reverses_id: Mapped[UUID | None]
    is_reversal: Mapped[bool]
    member_id: Mapped[UUID]
