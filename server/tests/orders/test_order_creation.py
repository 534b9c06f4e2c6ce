from datetime import UTC, datetime

import time_machine

from tests.support.api import create_company, create_member
from tests.support.concurrency import run_concurrently
from tests.support.database import count_statements, execute_sql
from tests.support.orders import build_line, create_cabinet, create_customer, create_order


def get_sequence(order):
    return order["no"].rpartition("-")[2]


def test_new_order_is_open(api, cabinet):
    assert create_order(api, build_line(cabinet, "200"))["status"] == "open"


def test_unit_price_defaults_to_sales_price(api, cabinet):
    order = create_order(api, build_line(cabinet, "200"))

    assert (order["lines"][0]["unitPrice"], order["total"]) == ("750.00", "150000.00")


def test_product_without_sales_price_needs_unit_price(api):
    error = create_order(api, build_line(create_cabinet(api, salesPrice=None), "1"), status=422)

    assert error["details"]["fields"] == {"lines.0.unitPrice": "price_required"}


def test_inactive_product_is_refused(api):
    error = create_order(api, build_line(create_cabinet(api, active=False), "1"), status=422)

    assert error["details"]["fields"] == {"lines.0.productId": "product_inactive"}


def test_account_of_another_company_is_unknown(api, other_api, cabinet):
    create_order(api, build_line(cabinet, "1"), account=create_customer(other_api), status=404)


def test_creation_needs_orders_module(api, cabinet):
    create_order(create_member(api, "sales"), build_line(cabinet, "1"), status=403)


def test_new_order_notifies_only_members_with_orders_module(app, api, cabinet):
    orders_api = create_member(api, "orders")
    create_member(api, "stock")

    order = create_order(api, build_line(cabinet, "1"))

    rows = execute_sql(
        app, "SELECT member_id::text FROM notifications WHERE ref_id = :id", id=order["id"]
    )
    assert {member_id for (member_id,) in rows} == {api.member_id, orders_api.member_id}


@time_machine.travel(datetime(2026, 12, 31, 21, 30, tzinfo=UTC))
def test_number_has_the_year_in_istanbul(app):
    api = create_company(app)

    assert create_order(api, build_line(create_cabinet(api), "1"))["no"] == "SP-2027-0001"


def test_concurrent_first_orders_are_numbered_without_gaps(api, cabinet):
    customer = create_customer(api)

    orders = run_concurrently(
        *[lambda: create_order(api, build_line(cabinet, "1"), account=customer)] * 20
    )

    assert sorted(map(get_sequence, orders)) == [f"{number:04d}" for number in range(1, 21)]


def test_number_after_9999_has_five_digits(app, api, cabinet):
    create_order(api, build_line(cabinet, "1"))
    execute_sql(
        app,
        "UPDATE document_counters SET last_number = 9999 WHERE company_id = :id",
        id=api.company_id,
    )

    assert get_sequence(create_order(api, build_line(cabinet, "1"))) == "10000"


def test_statement_count_does_not_grow_with_lines(app, api):
    lines = [build_line(create_cabinet(api), "1") for _ in range(5)]

    one_line_count = count_statements(app, lambda: create_order(api, lines[0]))

    assert count_statements(app, lambda: create_order(api, *lines)) == one_line_count
