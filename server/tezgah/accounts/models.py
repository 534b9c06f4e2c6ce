import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, PrimaryKeyConstraint, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.decimals import ZERO
from tezgah.core.identity import Member
from tezgah.core.models import (
    FREQUENT_UPDATES,
    MONEY,
    TURKISH_TEXT,
    CompanyRecord,
    CompanyScoped,
    company_foreign_key,
    company_key,
    enum_type,
    many_to_one,
    search_column,
)
from tezgah.core.references import RefType
from tezgah.core.search import search_index
from tezgah.extensions import Base


class AccountKind(StrEnum):
    CUSTOMER = "customer"
    SUPPLIER = "supplier"
    SUBCONTRACTOR = "subcontractor"


class Account(CompanyRecord):
    __tablename__ = "accounts"
    __table_args__ = (
        company_key(),
        Index(None, "company_id", "name", "id"),
        # The orders of the pickers, which list one kind first.
        *(
            Index(
                f"ix_accounts_{kind}_first", "company_id", text(f"(kind <> '{kind}')"), "name", "id"
            )
            for kind in AccountKind
        ),
        search_index(),
        FREQUENT_UPDATES,
    )

    name: Mapped[str] = mapped_column(TURKISH_TEXT)
    kind: Mapped[AccountKind] = mapped_column(enum_type(AccountKind))
    tax_no: Mapped[str | None]
    phone: Mapped[str | None]
    search_text: Mapped[str] = search_column("name", "tax_no")

    # Derived by postings. balance is the sum of the ledger entries, positive when the account
    # owes the company; debit_total is the sum of the debits, net of their reversals.
    balance: Mapped[Decimal] = mapped_column(MONEY, default=ZERO)
    debit_total: Mapped[Decimal] = mapped_column(MONEY, default=ZERO)

    @property
    def credit_total(self) -> Decimal:
        return self.debit_total - self.balance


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
        Index(
            None,
            "account_id",
            "date",
            "created_at",
            "id",
            postgresql_include=["company_id", "amount"],
        ),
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
    ref_no: Mapped[str | None]
    # The delivery, receipt or payment that posted the entry, by which a reversal finds it.
    source_id: Mapped[UUID]
    reverses_id: Mapped[UUID | None]
    is_reversal: Mapped[bool]
    member_id: Mapped[UUID]


class LedgerMonthTotal(CompanyScoped, Base):
    """The sum of an account's entries of one month. A trigger on ledger_entries writes it."""

    __tablename__ = "ledger_month_totals"
    __table_args__ = (
        PrimaryKeyConstraint("account_id", "month"),
        company_foreign_key("account_id", "accounts"),
    )

    account_id: Mapped[UUID]
    # The first day of the month.
    month: Mapped[datetime.date]
    amount: Mapped[Decimal] = mapped_column(MONEY)


class Payment(CompanyRecord):
    """A document that only touches the ledger: money in or out, opening balance, manual entry."""

    __tablename__ = "payments"
    __table_args__ = (
        company_foreign_key("account_id", "accounts"),
        company_foreign_key("member_id", "members"),
        UniqueConstraint("company_id", "no"),
        Index(
            "uq_payments_opening_balance",
            "account_id",
            unique=True,
            postgresql_where=text("type = 'opening_balance' AND reversal_reason IS NULL"),
        ),
    )

    # Only money in and money out are numbered.
    no: Mapped[str | None]
    type: Mapped[LedgerEntryType] = mapped_column(enum_type(LedgerEntryType))
    account_id: Mapped[UUID]
    # Signed as its ledger entry.
    amount: Mapped[Decimal] = mapped_column(MONEY)
    date: Mapped[datetime.date]
    note: Mapped[str | None]
    reversal_reason: Mapped[str | None]
    member_id: Mapped[UUID]

    account: Mapped[Account] = many_to_one("Payment.account_id", "Account")
    member: Mapped[Member] = many_to_one("Payment.member_id", "Member")
