"""Creates and updates accounts, which have no code, by name and tax number."""

from collections import defaultdict
from collections.abc import Mapping
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select

from tezgah.accounts.models import Account, AccountKind, LedgerEntry, LedgerEntryType
from tezgah.accounts.payments import EntrySide, list_opening_balances, post_opening_balances
from tezgah.accounts.services import is_valid_tax_no
from tezgah.core.bulk import insert_in_bulk, match_any
from tezgah.core.decimals import ZERO, format_money
from tezgah.core.events import Resource
from tezgah.core.ids import create_id
from tezgah.core.records import flush_in_bulk
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.imports.account_columns import Balance
from tezgah.imports.cells import fold_code
from tezgah.imports.outcome import Outcome
from tezgah.imports.records import assign_values
from tezgah.imports.table import Entry, Table

_FIELDS = ("name", "kind", "tax_no", "phone")


def import_accounts(table: Table, is_dry_run: bool) -> Outcome:
    entries_by_name = table.index_entries("name", lambda entry: _fold_name(entry.values["name"]))
    entries = _match_accounts(table, entries_by_name)
    statement = select(Account).where(match_any(Account.id, entries))
    if not is_dry_run:
        statement = statement.order_by(Account.id).with_for_update(key_share=True)
    accounts = {account.id: account for account in db.session.scalars(statement)}
    for entry in entries.values():
        if "tax_no" in entry.values and not is_valid_tax_no(entry.values["tax_no"]):
            table.add_warning(entry, "tax_no", "invalid_tax_no")
    amounts = _plan_opening_balances(table, entries, accounts)

    updated_accounts = list(accounts.values())
    outcome = Outcome(
        created_count=len(entries) - len(updated_accounts),
        updated_count=len(updated_accounts),
        opening_count=len(amounts),
        receivable_total=sum((amount for amount in amounts.values() if amount > 0), ZERO),
        payable_total=sum((-amount for amount in amounts.values() if amount < 0), ZERO),
    )
    if is_dry_run or table.errors:
        return outcome

    changed_accounts = []
    for account in updated_accounts:
        if assign_values(account, entries[account.id].values, _FIELDS):
            changed_accounts.append(account)
    flush_in_bulk(changed_accounts, _FIELDS)
    insert_in_bulk(
        Account, [_build_row(key, entry) for key, entry in entries.items() if key not in accounts]
    )
    post_opening_balances(amounts)
    mark_changed(Resource.ACCOUNTS)
    return outcome


def _fold_name(name: str) -> str:
    return "".join(filter(str.isalnum, fold_code(name))) or name


def _match_accounts(table: Table, entries_by_name: Mapping[str, Entry]) -> dict[UUID, Entry]:
    """Key each entry by the id of its account, or by a new id."""
    accounts_by_name, unnamed_by_tax_no = defaultdict(list), defaultdict(list)
    for account in db.session.execute(select(Account.id, Account.name, Account.tax_no)):
        name = _fold_name(account.name)
        accounts_by_name[name].append(account)
        # An account that the file does not name may be in it under another spelling.
        if name not in entries_by_name and account.tax_no and is_valid_tax_no(account.tax_no):
            unnamed_by_tax_no[account.tax_no].append(account)

    entries: dict[UUID, Entry] = {}
    for name, entry in entries_by_name.items():
        tax_no = entry.values.get("tax_no", "")
        matches = accounts_by_name[name] or unnamed_by_tax_no[tax_no]
        if len(matches) > 1:
            matches = [account for account in matches if account.tax_no == tax_no] or matches
        if len(matches) > 1:
            table.add_error(entry, "name", "several_accounts")
            continue
        first_entry = entries.setdefault(matches[0].id if matches else create_id(), entry)
        if first_entry is not entry:
            table.add_error(entry, "tax_no", "repeated", first_entry.row.number)
    return entries


def _plan_opening_balances(
    table: Table, entries: Mapping[UUID, Entry], accounts: Mapping[UUID, Account]
) -> dict[UUID, Decimal]:
    """Return the amounts to post. An account with an opening balance or any entry gets none."""
    openings = list_opening_balances(list(accounts))
    has_entries = exists().where(
        LedgerEntry.account_id == Account.id, LedgerEntry.type != LedgerEntryType.OPENING_BALANCE
    )
    statement = select(Account.id).where(match_any(Account.id, accounts), has_entries)
    ids_in_use = {*openings, *db.session.scalars(statement)}
    amounts = {}
    for account_id, entry in entries.items():
        amount = _read_amount(table, entry)
        if amount and account_id not in ids_in_use:
            amounts[account_id] = amount
        elif amount and amount not in (accounts[account_id].balance, openings.get(account_id)):
            balance = accounts[account_id].balance
            detail = f"{format_money(abs(balance))} ({'A' if balance < 0 else 'B'})"
            table.add_warning(entry, "name", "balance_exists", detail)
    return amounts


def _read_amount(table: Table, entry: Entry) -> Decimal:
    """Return the row's balance, positive when the account owes the company."""
    values = entry.values
    balance: Balance | None = values.get("balance")
    if values.get("debit") or values.get("credit"):
        amount: Decimal = values.get("debit", ZERO) - values.get("credit", ZERO)
        if balance and abs(balance.amount) != abs(amount):
            table.add_error(entry, "balance", "balance_mismatch", format_money(abs(amount)))
        return amount
    if balance is None:
        return ZERO
    amount = balance.amount
    side = balance.side or values.get("side")
    if side == EntrySide.CREDIT:
        return -abs(amount)
    if side == EntrySide.DEBIT and amount < 0:
        table.add_error(entry, "balance", "negative_debit")
    if not side and amount > 0 and values.get("kind", AccountKind.CUSTOMER) != AccountKind.CUSTOMER:
        table.add_warning(entry, "balance", "supplier_debit")
    return amount


def _build_row(account_id: UUID, entry: Entry) -> dict[str, Any]:
    values = {"kind": AccountKind.CUSTOMER, **entry.values}
    return {"id": account_id, **{name: values.get(name) for name in _FIELDS}}
