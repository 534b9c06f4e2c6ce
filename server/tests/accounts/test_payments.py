import pytest

from tests.support.accounts import (
    get_ledger,
    record_opening_balance,
    record_payment,
    reverse_payment,
)
from tests.support.master_data import create_account, get_account_balance


@pytest.fixture
def account(api):
    return create_account(api, "customer")


@pytest.mark.parametrize(("direction", "expected_balance"), [("in", "-500.00"), ("out", "500.00")])
def test_money_in_credits_and_money_out_debits(api, account, direction, expected_balance):
    record_payment(api, account, direction, "500")

    assert get_account_balance(api, account) == expected_balance


@pytest.mark.parametrize(("direction", "expected_prefix"), [("in", "TH-"), ("out", "OD-")])
def test_each_direction_has_its_own_numbers(api, account, direction, expected_prefix):
    assert record_payment(api, account, direction, "500")["no"].startswith(expected_prefix)


def test_payment_retried_after_a_timeout_posts_one_entry(api, account):
    record_payment(api, account, "in", "500", key="key-1")
    record_payment(api, account, "in", "500", key="key-1")

    assert [row["amount"] for row in get_ledger(api, account)["items"]] == ["-500.00"]


def test_future_date_is_refused(api, account):
    error = record_payment(api, account, "in", "500", date="2099-01-01", status=422)

    assert error["details"]["fields"] == {"date": "future_date"}


def test_reversal_restores_the_balance(api, account):
    reversed_payment = reverse_payment(api, record_payment(api, account, "in", "500"))

    assert reversed_payment["account"]["balance"] == "0.00"


def test_payment_is_reversed_once(api, account):
    payment = record_payment(api, account, "in", "500")
    reverse_payment(api, payment)

    assert reverse_payment(api, payment, status=409)["code"] == "already_reversed"


def test_second_opening_balance_is_refused(api, account):
    record_opening_balance(api, account, "debit", "10000")

    error = record_opening_balance(api, account, "debit", "1", status=409)

    assert error["code"] == "opening_balance_exists"


def test_reversed_opening_balance_can_be_entered_again(api, account):
    reverse_payment(api, record_opening_balance(api, account, "debit", "10000"))

    record_opening_balance(api, account, "credit", "250")

    assert get_account_balance(api, account) == "-250.00"


def test_manual_entry_needs_a_note(api, account):
    body = {"type": "manual", "side": "debit", "amount": "5"}

    error = api.post(f"/accounts/{account['id']}/entries", body, status=422)

    assert error["details"]["fields"] == {"note": "required"}
