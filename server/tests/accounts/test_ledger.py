import pytest

from tests.support.accounts import (
    get_ledger,
    record_opening_balance,
    record_payment,
    reverse_payment,
)
from tests.support.master_data import create_account


@pytest.fixture
def account(api):
    """Owes 10.000, then pays 1.000, 2.000 and 4.000, entered out of date order."""
    account = create_account(api, "customer")
    record_opening_balance(api, account, "debit", "10000", date="2026-01-01")
    record_payment(api, account, "in", "4000", date="2026-03-05")
    record_payment(api, account, "in", "1000", date="2026-02-01")
    record_payment(api, account, "in", "2000", date="2026-02-28")
    return account


def list_balances(ledger):
    return [row["balance"] for row in ledger["items"]]


def test_running_balance_follows_the_dates(api, account):
    assert list_balances(get_ledger(api, account)) == ["3000.00", "7000.00", "9000.00", "10000.00"]


def test_running_balance_continues_on_the_next_page(api, account):
    cursor = get_ledger(api, account, limit=2)["nextCursor"]

    assert list_balances(get_ledger(api, account, cursor=cursor)) == ["9000.00", "10000.00"]


def test_date_range_includes_its_first_and_last_day(api, account):
    ledger = get_ledger(api, account, **{"from": "2026-02-01", "to": "2026-02-28"})

    assert list_balances(ledger) == ["7000.00", "9000.00"]


def test_brought_forward_is_the_balance_before_the_range(api, account):
    assert get_ledger(api, account, **{"from": "2026-02-02"})["broughtForward"] == "9000.00"


def test_backdated_entry_changes_the_balances_after_it(api, account):
    record_payment(api, account, "in", "500", date="2026-01-31")

    ledger = get_ledger(api, account, to="2026-02-01")

    assert list_balances(ledger) == ["8500.00", "9500.00", "10000.00"]


def test_reversed_entry_stays_in_the_ledger_and_is_marked(api, account):
    reverse_payment(api, record_payment(api, account, "out", "50"))

    rows = get_ledger(api, account, limit=2)["items"]

    assert [(row["isReversal"], row["isReversed"]) for row in rows] == [
        (True, False),
        (False, True),
    ]


def test_debit_and_credit_totals_are_net_of_reversals(api, account):
    reverse_payment(api, record_payment(api, account, "out", "50"))
    reverse_payment(api, record_payment(api, account, "in", "70"))

    detail = api.get(f"/accounts/{account['id']}")

    assert (detail["debitTotal"], detail["creditTotal"]) == ("10000.00", "7000.00")
