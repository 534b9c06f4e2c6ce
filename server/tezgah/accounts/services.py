from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from stdnum.tr import tckimlik, vkn

from tezgah.accounts.models import Account, AccountKind
from tezgah.core.decimals import ZERO
from tezgah.core.events import Resource
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import add_record, get_record, update_record
from tezgah.core.search import match_search
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db

ACCOUNT_SORT_KEYS = (Account.name, Account.id)


class BalanceSide(StrEnum):
    RECEIVABLE = "receivable"
    PAYABLE = "payable"


def select_accounts(
    search: str | None = None, kind: AccountKind | None = None, side: BalanceSide | None = None
) -> Select[Account]:
    statement = select(Account).where(match_search(search, Account.search_text))
    if kind:
        statement = statement.where(Account.kind == kind)
    if side:
        is_receivable = side == BalanceSide.RECEIVABLE
        statement = statement.where(Account.balance > 0 if is_receivable else Account.balance < 0)
    return statement


def list_accounts(page: PageRequest, **filters: Any) -> Page[Account]:
    return paginate(select_accounts(**filters), page, ACCOUNT_SORT_KEYS)


def list_selectable_accounts(
    page: PageRequest, search: str | None = None, kind: AccountKind = AccountKind.CUSTOMER
) -> Page[Account]:
    """List every account, those of kind first: one firm can be customer and supplier."""
    return paginate(select_accounts(search), page, [Account.kind != kind, Account.name, Account.id])


def get_account_totals() -> dict[str, Decimal]:
    """Total receivables and payables apart, since one account's debt does not settle another's."""
    balance_sum = func.sum(Account.balance)
    receivable, payable = db.session.execute(
        select(balance_sum.filter(Account.balance > 0), -balance_sum.filter(Account.balance < 0))
    ).one()
    return {"receivable_total": receivable or ZERO, "payable_total": payable or ZERO}


def create_account(**values: Any) -> Account:
    mark_changed(Resource.ACCOUNTS)
    return add_record(Account(**values))


def update_account(account_id: UUID, **values: Any) -> Account:
    mark_changed(Resource.ACCOUNTS)
    return update_record(get_record(Account, account_id), values)


def is_valid_tax_no(tax_no: str) -> bool:
    """Whether tax_no has the checksum of a VKN or a TCKN."""
    return bool(vkn.is_valid(tax_no) or tckimlik.is_valid(tax_no))
