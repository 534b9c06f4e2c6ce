import pytest

from tests.support.concurrency import run_concurrently
from tests.support.database import count_statements
from tests.support.orders import build_line, create_cabinet, create_order, get_order
from tests.support.sales import (
    build_shipment_line,
    create_draft,
    create_sale,
    post_receipt,
    reverse_receipt,
    ship_order,
)


@pytest.fixture
def order(api, cabinet, customer):
    return create_order(api, build_line(cabinet, "5", unitPrice="700"), account=customer)


def get_progress(api, order):
    current_order = get_order(api, order)
    return current_order["status"], current_order["lines"][0]["shippedQty"]


def test_draft_ships_nothing(api, customer, order):
    create_draft(api, build_shipment_line(order["lines"][0], "5"), account=customer)

    assert get_progress(api, order) == ("open", "0")


def test_partial_shipment_marks_order_partially_shipped(api, order):
    ship_order(api, order, "2")

    assert get_progress(api, order) == ("partially_shipped", "2")


def test_shipping_the_remainder_completes_order(api, customer, order):
    ship_order(api, order, "2")

    line = build_shipment_line(order["lines"][0], "3")
    post_receipt(api, create_draft(api, line, account=customer))

    assert get_progress(api, order) == ("completed", "5")


def test_order_with_an_unshipped_line_is_not_completed(api, cabinet):
    order = create_order(api, build_line(cabinet, "5"), build_line(cabinet, "1"))

    ship_order(api, order, "5")

    assert get_order(api, order)["status"] == "partially_shipped"


def test_unit_price_defaults_to_the_order_price(api, order):
    assert ship_order(api, order, "1")["total"] == "700.00"


def test_shipping_more_than_ordered_is_refused(api, order):
    ship_order(api, order, "2")

    error = ship_order(api, order, "4", status=422)

    assert error["details"]["fields"] == {"lines.0.qty": "exceeds_ordered_qty"}


def test_lines_of_one_order_line_are_summed_for_the_cap(api, customer, order):
    line = build_shipment_line(order["lines"][0], "3")

    error = create_sale(api, line, line, account=customer, status=422)

    assert error["details"]["fields"] == {"lines.1.qty": "exceeds_ordered_qty"}


def test_concurrent_shipments_cannot_exceed_the_order(api, customer, order):
    line = build_shipment_line(order["lines"][0], "3")
    drafts = [create_draft(api, line, account=customer) for _ in range(2)]

    paths = [f"/sales-receipts/{draft['id']}/post" for draft in drafts]
    run_concurrently(*(lambda path=path: api.send("POST", path) for path in paths))

    assert get_progress(api, order) == ("partially_shipped", "3")


def test_reversal_reopens_a_completed_order(api, order):
    reverse_receipt(api, ship_order(api, order, "5"))

    assert get_progress(api, order) == ("open", "0")


def test_reversal_keeps_an_order_closed_short(api, order):
    receipt = ship_order(api, order, "3")
    api.post(f"/orders/{order['id']}/close")

    reverse_receipt(api, receipt, "1")

    assert get_progress(api, order) == ("completed", "2")


def test_draft_of_a_cancelled_order_cannot_be_posted(api, customer, order):
    draft = create_draft(api, build_shipment_line(order["lines"][0], "1"), account=customer)
    api.post(f"/orders/{order['id']}/cancel")

    assert post_receipt(api, draft, status=409)["code"] == "order_not_pending"


def test_shipment_to_another_account_is_refused(api, order):
    error = create_sale(api, build_shipment_line(order["lines"][0], "1"), status=422)

    assert error["code"] == "order_account_mismatch"


def test_shipment_of_another_product_is_refused(api, order):
    error = ship_order(api, order, "1", productId=create_cabinet(api)["id"], status=422)

    assert error["code"] == "order_line_mismatch"


def test_receipt_ships_only_one_order(api, cabinet, customer, order):
    second_order = create_order(api, build_line(cabinet, "1"), account=customer)
    lines = [build_shipment_line(item["lines"][0], "1") for item in (order, second_order)]

    assert create_sale(api, *lines, account=customer, status=422)["code"] == "order_line_mismatch"


def test_order_still_ships_after_its_product_is_deactivated(api, cabinet, order):
    api.patch(f"/products/{cabinet['id']}", {"active": False})

    assert ship_order(api, order, "5")["posted"] is True


def count_shipment_statements(api, customer, line_count):
    """Count the statements that draft, post and reverse a shipment of line_count lines."""
    order_lines = [build_line(create_cabinet(api, stock="1"), "1") for _ in range(line_count)]
    order = create_order(api, *order_lines, account=customer)
    lines = [build_shipment_line(line, "1") for line in order["lines"]]

    def ship_and_reverse():
        reverse_receipt(api, post_receipt(api, create_draft(api, *lines, account=customer)))

    return count_statements(api.app, ship_and_reverse)


def test_statement_count_does_not_grow_with_lines(api, customer):
    one_line_count = count_shipment_statements(api, customer, 1)

    assert count_shipment_statements(api, customer, 6) == one_line_count
