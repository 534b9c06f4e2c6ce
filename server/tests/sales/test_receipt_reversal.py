import pytest

from tests.support.concurrency import run_concurrently
from tests.support.master_data import get_account_balance, get_stock_qty
from tests.support.orders import build_line
from tests.support.sales import create_draft, create_sale, reverse_receipt


@pytest.fixture
def receipt(api, cabinet, customer):
    return create_sale(api, build_line(cabinet, "4"), account=customer, vatRate="20")


def test_full_reversal_restores_stock_and_account(api, cabinet, customer, receipt):
    reverse_receipt(api, receipt)

    assert (get_stock_qty(api, cabinet), get_account_balance(api, customer)) == ("10", "0.00")


def test_partial_reversal_restores_its_share(api, cabinet, customer, receipt):
    reverse_receipt(api, receipt, "1")

    assert (get_stock_qty(api, cabinet), get_account_balance(api, customer)) == ("7", "2700.00")


@pytest.mark.parametrize(("qty", "expected"), [("1", "partially_reversed"), ("4", "reversed")])
def test_status_follows_reversed_qty(api, receipt, qty, expected):
    assert reverse_receipt(api, receipt, qty)["status"] == expected


def test_reversing_receipt_has_its_own_number_and_names_the_original(api, receipt):
    reversal_id = reverse_receipt(api, receipt)["reversals"][0]["id"]

    reversal = api.get(f"/sales-receipts/{reversal_id}")
    assert (reversal["no"][-4:], reversal["reversesNo"]) == ("0002", receipt["no"])


def test_reversing_receipt_keeps_the_original_price(api, cabinet, receipt):
    api.patch(f"/products/{cabinet['id']}", {"salesPrice": "900"})

    line = reverse_receipt(api, receipt, "1")["reversals"][0]["lines"][0]

    assert (line["qty"], line["unitPrice"], line["amount"]) == ("-1", "750.00", "-750.00")


def test_rounded_partial_reversals_sum_to_the_total(api, cabinet, customer):
    line = build_line(cabinet, "1.5", unitPrice="10.01")
    receipt = create_sale(api, line, account=customer, vatRate="18")

    for _ in range(3):
        reverse_receipt(api, receipt, "0.5")

    assert get_account_balance(api, customer) == "0.00"


def test_reversal_without_lines_reverses_the_remainder(api, receipt):
    reverse_receipt(api, receipt, "1")

    assert reverse_receipt(api, receipt)["reversals"][-1]["lines"][0]["qty"] == "-3"


def test_reversal_is_capped_at_the_qty_not_yet_reversed(api, receipt):
    reverse_receipt(api, receipt, "3")

    error = reverse_receipt(api, receipt, "2", status=422)

    assert error["details"]["fields"] == {"lines.0.qty": "exceeds_reversible_qty"}


def test_repeated_line_is_summed_for_the_cap(api, receipt):
    line = {"lineId": receipt["lines"][0]["id"], "qty": "3"}

    body = {"reason": "İade", "lines": [line, line]}
    error = api.post(f"/sales-receipts/{receipt['id']}/reverse", body, status=422)

    assert error["code"] == "exceeds_reversible_qty"


def test_concurrent_full_reversals_reverse_once(api, cabinet, receipt):
    path = f"/sales-receipts/{receipt['id']}/reverse"

    responses = run_concurrently(*[lambda: api.send("POST", path, json={"reason": "İade"})] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert get_stock_qty(api, cabinet) == "10"


def test_reversal_of_zero_quantities_uses_no_number(api, receipt):
    reverse_receipt(api, receipt, "0", status=422)

    assert reverse_receipt(api, receipt)["reversals"][0]["no"].endswith("-0002")


def test_blank_reason_is_refused(api, receipt):
    error = api.post(f"/sales-receipts/{receipt['id']}/reverse", {"reason": " "}, status=422)

    assert error["details"]["fields"] == {"reason": "required"}


def test_draft_cannot_be_reversed(api, cabinet):
    reverse_receipt(api, create_draft(api, build_line(cabinet, "1")), status=409)


def test_reversing_receipt_cannot_be_reversed(api, receipt):
    reverse_receipt(api, reverse_receipt(api, receipt)["reversals"][0], status=409)
