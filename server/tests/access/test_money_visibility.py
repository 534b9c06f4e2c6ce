"""No read shows a price, a cost or a balance to a member who holds only the other modules."""

from decimal import Decimal

import pytest

from tests.support.api import create_member
from tests.support.master_data import get_account_balance
from tests.support.operations import OPERATIONS
from tests.support.response_text import read_response_text
from tests.support.sample_company import PURCHASE_PRICE, SALES_PRICE, SUBCONTRACT_FEE
from tezgah.core.decimals import format_money
from tezgah.core.modules import Module

READER_MODULES = {
    "sales price": {"products", "sales", "orders", "accounts", "reports"},
    "purchase price": {"purchasing", "accounts", "reports"},
    "subcontract fee": {"subcontracting", "accounts", "reports"},
    "cost": {"reports"},
    "balance": {"accounts"},
}


@pytest.fixture(scope="module")
def amounts(company):
    return {
        "sales price": SALES_PRICE,
        "purchase price": PURCHASE_PRICE,
        "subcontract fee": SUBCONTRACT_FEE,
        "cost": company.get(f"/products/{company.ids['productId']}/overview")["averageCost"],
        "balance": get_account_balance(company, {"id": company.ids["accountId"]}),
    }


def iterate_revealing_operations(api, ids, amount):
    magnitude = abs(Decimal(amount))
    for operation in OPERATIONS:
        if operation.method == "GET":
            text = read_response_text(operation.send(api, ids))
            if f"{magnitude.normalize():f}" in text or format_money(magnitude) in text:
                yield str(operation)


@pytest.mark.parametrize("name", READER_MODULES)
def test_amount_is_hidden_without_its_modules(company, amounts, name):
    member = create_member(company, *set(Module) - READER_MODULES[name], can_approve=True)

    assert list(iterate_revealing_operations(member, company.ids, amounts[name])) == []


@pytest.mark.parametrize("name", READER_MODULES)
def test_amount_is_shown_to_the_admin(company, amounts, name):
    assert any(iterate_revealing_operations(company, company.ids, amounts[name]))
