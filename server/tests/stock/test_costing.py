import pytest

from tests.support.api import create_member
from tests.support.master_data import (
    adjust_stock,
    create_product,
    create_warehouse,
    get_average_cost,
    reverse_document,
    transfer_stock,
)


@pytest.fixture
def sheet(api):
    product = create_product(api)
    adjust_stock(api, product, "100", unitCost="20")
    return product


def test_receipts_are_averaged_by_quantity(api, sheet):
    adjust_stock(api, sheet, "50", unitCost="26")

    assert get_average_cost(api, sheet) == 22


def test_reversal_uses_the_original_cost(api, sheet):
    reverse_document(api, adjust_stock(api, sheet, "50", unitCost="26"))

    assert get_average_cost(api, sheet) == 20


@pytest.mark.parametrize("consumed_qty", ["-100", "-95"], ids=["no_quantity", "no_value"])
def test_reversal_keeps_the_average_when_nothing_positive_remains(api, sheet, consumed_qty):
    receipt = adjust_stock(api, sheet, "50", unitCost="26")
    adjust_stock(api, sheet, consumed_qty)

    reverse_document(api, receipt)

    assert get_average_cost(api, sheet) == 22


@pytest.mark.parametrize("consumed_qty", ["-100", "-110"], ids=["zero", "negative"])
def test_incoming_cost_becomes_the_average_without_stock(api, sheet, consumed_qty):
    api.patch("/company", {"allowNegativeStock": True})
    adjust_stock(api, sheet, consumed_qty)

    adjust_stock(api, sheet, "30", unitCost="26")

    assert get_average_cost(api, sheet) == 26


def test_increase_without_a_cost_keeps_the_average(api, sheet):
    adjust_stock(api, sheet, "50")

    assert get_average_cost(api, sheet) == 20


def test_decrease_ignores_a_given_cost(api, sheet):
    adjust_stock(api, sheet, "-10", unitCost="90")

    assert get_average_cost(api, sheet) == 20


def test_reversed_transfer_keeps_the_average(api, sheet):
    transfer = transfer_stock(api, sheet, "40", create_warehouse(api))
    adjust_stock(api, sheet, "50", unitCost="26")

    reverse_document(api, transfer)

    assert get_average_cost(api, sheet) == 22


def test_unknown_cost_is_null(api):
    assert get_average_cost(api, create_product(api, stock="10")) is None


def test_member_who_cannot_see_costs_cannot_set_one(api, sheet):
    error = adjust_stock(create_member(api, "stock"), sheet, "1", unitCost="5", status=403)

    assert error["code"] == "module_required"
