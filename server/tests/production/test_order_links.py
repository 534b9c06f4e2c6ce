import pytest

from tests.support.api import create_member
from tests.support.master_data import create_product, get_stock_qty
from tests.support.orders import build_line, create_order, get_order
from tests.support.production import (
    close_work_order,
    create_assembly,
    create_work_order,
    produce_output,
    reverse_entry,
)


@pytest.fixture
def bolt(api):
    return create_product(api, unit="pcs", stock="1000")


@pytest.fixture
def cabinet(api, bolt):
    body = create_product(api, unit="pcs", type="semi", stock="196")
    return create_assembly(api, (body, "1"), (bolt, "4"), salesPrice="750")


@pytest.fixture
def order(api, cabinet):
    return create_order(api, build_line(cabinet, "200"))


@pytest.fixture
def linked_work_order(api, cabinet, order):
    return create_work_order(api, cabinet, "200", orderLineId=order["lines"][0]["id"])


def test_closing_without_output_reopens_the_order(api, order, linked_work_order):
    close_work_order(api, linked_work_order)

    assert get_order(api, order)["status"] == "open"


def test_unlinking_reopens_the_order(api, order, linked_work_order):
    api.patch(f"/work-orders/{linked_work_order['id']}", {"orderLineId": None})

    assert get_order(api, order)["status"] == "open"


def test_cabinets_closed_short_leave_the_expected_stock(api, bolt, cabinet, linked_work_order):
    produce_output(api, linked_work_order, "196")

    assert close_work_order(api, linked_work_order)["status"] == "done"
    assert (get_stock_qty(api, cabinet), get_stock_qty(api, bolt)) == ("196", "216")


def test_line_counts_only_unreversed_output(api, order, linked_work_order):
    produce_output(api, linked_work_order, "30")

    reverse_entry(api, produce_output(api, linked_work_order, "5"))

    assert get_order(api, order)["lines"][0]["producedQty"] == "30"


def test_closing_short_uncovers_the_rest_of_the_line(api, cabinet, linked_work_order):
    produce_output(api, linked_work_order, "196")
    close_work_order(api, linked_work_order)

    [line] = api.get("/work-orders/order-lines", productId=cabinet["id"])["items"]

    assert line["uncoveredQty"] == "4"


def test_line_of_another_product_is_refused(api, order):
    line_id = order["lines"][0]["id"]

    error = create_work_order(api, create_assembly(api), orderLineId=line_id, status=422)

    assert error["code"] == "order_line_mismatch"


def test_cancelled_order_accepts_no_work_order(api, cabinet, order):
    api.post(f"/orders/{order['id']}/cancel", {"reason": "Vazgeçildi"})

    error = create_work_order(api, cabinet, orderLineId=order["lines"][0]["id"], status=409)

    assert error["code"] == "linked_order_closed"


def test_orders_module_lists_the_work_orders_of_an_order(api, order, linked_work_order):
    items = create_member(api, "orders").get("/work-orders", orderId=order["id"])["items"]

    assert [item["no"] for item in items] == [linked_work_order["no"]]
