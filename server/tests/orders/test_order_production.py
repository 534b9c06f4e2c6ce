import pytest

from tests.support.master_data import create_product
from tests.support.orders import build_line, create_cabinet, create_order, get_order
from tests.support.production import (
    close_work_order,
    create_assembly,
    create_work_order,
    produce_output,
)
from tests.support.sales import ship_order


@pytest.fixture
def cabinet(api):
    return create_assembly(
        api, (create_product(api, stock="500"), "1"), salesPrice="750", stock="50"
    )


@pytest.fixture
def work_order(api, cabinet, order):
    """A work order for 150 of the 200 ordered."""
    return create_work_order(api, cabinet, "150", orderLineId=order["lines"][0]["id"])


def get_line(api, order):
    return get_order(api, order)["lines"][0]


def test_work_order_puts_order_in_production(api, order, work_order):
    assert get_order(api, order)["status"] == "in_production"


def test_shipment_takes_precedence_over_production_in_the_status(api, order, work_order):
    ship_order(api, order, "1")

    assert get_order(api, order)["status"] == "partially_shipped"


def test_cancelled_work_order_leaves_order_open(api, order, work_order):
    api.post(f"/work-orders/{work_order['id']}/cancel")

    assert get_order(api, order)["status"] == "open"


def test_approved_output_counts_as_produced(api, order, work_order):
    produce_output(api, work_order, "40")

    assert get_line(api, order)["producedQty"] == "40"


def test_shipment_from_stock_lowers_uncovered_qty(api, order, work_order):
    ship_order(api, order, "20")

    assert get_line(api, order)["uncoveredQty"] == "30"


def test_shipment_of_output_keeps_uncovered_qty(api, order, work_order):
    produce_output(api, work_order, "40")
    ship_order(api, order, "40")

    assert get_line(api, order)["uncoveredQty"] == "50"


def test_work_order_closed_short_uncovers_its_remainder(api, order, work_order):
    produce_output(api, work_order, "146")
    close_work_order(api, work_order)

    assert get_line(api, order)["uncoveredQty"] == "54"


def test_order_with_an_open_work_order_cannot_be_cancelled(api, order, work_order):
    assert api.post(f"/orders/{order['id']}/cancel", status=409)["code"] == "order_has_work_orders"


def test_line_of_a_cancelled_work_order_is_in_use(api, order, work_order):
    api.post(f"/work-orders/{work_order['id']}/cancel", {"reason": "Vazgeçildi"})

    assert api.get(f"/orders/{order['id']}")["lineIdsInUse"] == [order["lines"][0]["id"]]


@pytest.mark.parametrize(
    ("change", "expected"),
    [({"type": "semi"}, True), ({"type": "raw"}, False), ({"active": False}, False)],
)
def test_only_an_active_made_product_can_be_produced(api, change, expected):
    product = create_cabinet(api)
    order = create_order(api, build_line(product, "1"))

    api.patch(f"/products/{product['id']}", change)

    assert get_line(api, order)["canProduce"] is expected


def test_line_with_a_work_order_cannot_be_dropped(api, cabinet, order, work_order):
    error = api.patch(f"/orders/{order['id']}", {"lines": [build_line(cabinet, "1")]}, status=409)

    assert error["code"] == "order_line_in_use"
