import pytest

from tests.support.api import create_member
from tests.support.concurrency import run_concurrently
from tests.support.master_data import adjust_stock, get_average_cost, get_stock_qty, upload_photo
from tests.support.purchasing import (
    create_purchase,
    get_purchase,
    get_supplier_balance,
    receive_purchase,
    reverse_delivery,
)


@pytest.fixture
def delivery(api, purchase):
    """A receipt of 60 kg."""
    return receive_purchase(api, purchase, "60")["deliveries"][0]


def add_photos(api, delivery, photo_count, status=None):
    keys = [upload_photo(api)["key"] for _ in range(photo_count)]
    return api.post(f"/deliveries/{delivery['id']}/photos", {"photoKeys": keys}, status=status)


def test_full_reversal_restores_stock_status_and_balance(api, sheet, purchase):
    reverse_delivery(api, receive_purchase(api, purchase, "2")["deliveries"][0])

    assert get_stock_qty(api, sheet) == "0"
    assert get_purchase(api, purchase)["status"] == "open"
    assert get_supplier_balance(api, purchase) == "0.00"


def test_reversal_undoes_only_its_own_delivery(api, purchase, delivery):
    reverse_delivery(api, receive_purchase(api, purchase, "20")["deliveries"][1])

    assert get_purchase(api, purchase)["lines"][0]["receivedQty"] == "60"


def test_partial_reversal_debits_its_share(api, purchase, delivery):
    reversed_delivery = reverse_delivery(api, delivery, "15")

    assert reversed_delivery["lines"][0]["reversedQty"] == "15"
    assert reversed_delivery["reversals"][0]["amount"] == "150.00"
    assert get_supplier_balance(api, purchase) == "-450.00"


def test_reversals_cannot_exceed_the_delivery(api, delivery):
    reverse_delivery(api, delivery, "15")

    assert reverse_delivery(api, delivery, "46", status=422)["code"] == "exceeds_delivered_qty"


def test_reversal_without_lines_reverses_the_remainder(api, sheet, delivery):
    reverse_delivery(api, delivery, "15")

    assert reverse_delivery(api, delivery)["isReversed"]
    assert get_stock_qty(api, sheet) == "0"


def test_concurrent_reversals_post_once(api, sheet, delivery):
    adjust_stock(api, sheet, "100")

    def send_reversal():
        path = f"/deliveries/{delivery['id']}/reverse"
        return api.send("POST", path, json={"reason": "Yanlış giriş"}).status_code

    assert sorted(run_concurrently(send_reversal, send_reversal)) == [200, 409]
    assert get_stock_qty(api, sheet) == "100"


def test_reversal_of_used_goods_changes_nothing(api, sheet, purchase, delivery):
    adjust_stock(api, sheet, "-30")
    previous_purchase = get_purchase(api, purchase)

    assert reverse_delivery(api, delivery, status=422)["code"] == "insufficient_stock"
    assert get_purchase(api, purchase) == previous_purchase


def test_reversal_needs_a_reason(api, delivery):
    error = api.post(f"/deliveries/{delivery['id']}/reverse", {"reason": " "}, status=422)

    assert error["details"]["fields"] == {"reason": "required"}


def test_reversal_restores_the_average_cost(api, sheet):
    receive_purchase(api, create_purchase(api, sheet, "100", "20"), "100")
    second_purchase = receive_purchase(api, create_purchase(api, sheet, "50", "26"), "50")

    reverse_delivery(api, second_purchase["deliveries"][0])

    assert get_average_cost(api, sheet) == 20


def test_reversed_price_does_not_stay_on_stock_of_unknown_cost(api, sheet):
    adjust_stock(api, sheet, "300")
    mistyped_purchase = receive_purchase(api, create_purchase(api, sheet, "10", "260"), "10")

    reverse_delivery(api, mistyped_purchase["deliveries"][0])

    assert get_average_cost(api, sheet) is None


def test_reversal_of_the_only_receipt_keeps_the_opening_cost(api, sheet, purchase):
    adjust_stock(api, sheet, "300", unitCost="10")

    reverse_delivery(api, receive_purchase(api, purchase, "60")["deliveries"][0])

    assert get_average_cost(api, sheet) == 10


@pytest.mark.parametrize(("qty", "expected_status"), [("10", "received"), ("60", "open")])
def test_closed_order_reopens_only_when_nothing_is_left(
    api, purchase, delivery, qty, expected_status
):
    api.post(f"/purchases/{purchase['id']}/close", {"reason": "Gelmeyecek"})

    reverse_delivery(api, delivery, qty)

    assert get_purchase(api, purchase)["status"] == expected_status


def test_subcontracting_member_cannot_reverse_a_purchase(api, delivery):
    member = create_member(api, "subcontracting")

    assert reverse_delivery(member, delivery, status=403)["code"] == "module_required"


def test_delivery_of_another_company_is_unknown(other_api, delivery):
    assert reverse_delivery(other_api, delivery, status=404)["code"] == "not_found"


def test_photos_added_later_join_the_earlier_ones(api, delivery):
    add_photos(api, delivery, 1)

    assert len(add_photos(api, delivery, 2)["photoKeys"]) == 3


def test_delivery_holds_at_most_ten_photos(api, delivery):
    add_photos(api, delivery, 10)

    assert add_photos(api, delivery, 1, status=422)["code"] == "too_many_photos"
