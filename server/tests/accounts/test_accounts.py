import pytest

from tests.support.accounts import record_opening_balance
from tests.support.api import create_member
from tests.support.master_data import create_account


def test_receivables_and_payables_are_totalled_apart(api, other_api):
    record_opening_balance(api, create_account(api), "debit", "100")
    record_opening_balance(api, create_account(api), "credit", "30")
    record_opening_balance(other_api, create_account(other_api), "credit", "999")

    assert api.get("/account-totals") == {"receivableTotal": "100.00", "payableTotal": "30.00"}


def test_side_filter_lists_only_payables(api):
    record_opening_balance(api, create_account(api), "debit", "100")
    record_opening_balance(api, create_account(api), "credit", "30")

    assert [item["balance"] for item in api.get("/accounts", side="payable")["items"]] == ["-30.00"]


def test_lookup_lists_the_requested_kind_first(api):
    create_account(api, "customer", name="A")
    create_account(api, "supplier", name="B")

    items = api.get("/lookups/accounts", kind="supplier")["items"]

    assert [item["name"] for item in items] == ["B", "A"]


def test_purchasing_member_creates_a_supplier_without_seeing_a_balance(api):
    assert "balance" not in create_account(create_member(api, "purchasing"))


@pytest.mark.parametrize(
    ("tax_no", "expected"), [("4540536920", True), ("10000000146", True), ("4540536921", False)]
)
def test_tax_number_checksum_is_checked(api, tax_no, expected):
    assert api.get("/tax-number-check", taxNo=tax_no)["isValid"] is expected


def test_invalid_tax_number_is_still_saved(api):
    assert create_account(api, taxNo="123")["taxNo"] == "123"
