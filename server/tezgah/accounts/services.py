from typing import Any

from sqlalchemy import select

from tezgah.accounts.models import Account, AccountKind
from tezgah.core.events import Resource
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import add_record
from tezgah.core.search import match_search
from tezgah.core.transaction import mark_changed


def list_selectable_accounts(
    page: PageRequest, search: str | None = None, kind: AccountKind = AccountKind.CUSTOMER
) -> Page[Account]:
    """List every account, those of kind first: one firm can be customer and supplier."""
    statement = select(Account).where(match_search(search, Account.search_text))
    return paginate(statement, page, [Account.kind != kind, Account.name, Account.id])


def create_account(**values: Any) -> Account:
    mark_changed(Resource.ACCOUNTS)
    return add_record(Account(**values))
