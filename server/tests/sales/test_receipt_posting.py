from datetime import UTC, datetime
from decimal import Decimal

import time_machine

from tests.support.api import create_company, create_member
from tests.support.concurrency import run_concurrently
from tests.support.database import execute_sql
from tests.support.master_data import adjust_stock, get_account_balance, get_stock_qty
from tests.support.orders import build_line, create_cabinet, create_customer
from tests.support.sales import create_draft, create_sale, post_receipt, reverse_receipt


def post_concurrently(api, *drafts):
    """Return the sorted statuses of the responses."""
    paths = [f"/sales-receipts/{draft['id']}/post" for draft in drafts]
    responses = run_concurrently(*(lambda path=path: api.send("POST", path) for path in paths))
    return sorted(response.status_code for response in responses)


def sum_report_columns(api, product):
    statement = (
        "SELECT sum(qty), sum(amount), sum(cost_amount) FROM sales_receipt_lines "
        "WHERE product_id = :id AND date IS NOT NULL"
    )
    return tuple(execute_sql(api.app, statement, id=product["id"])[0])


def test_posting_deducts_stock(api, cabinet):
    post_receipt(api, create_draft(api, build_line(cabinet, "4")))

    assert get_stock_qty(api, cabinet) == "6"


def test_posting_debits_total_plus_vat(api, cabinet, customer):
    post_receipt(api, create_draft(api, build_line(cabinet, "4"), account=customer, vatRate="20"))

    assert get_account_balance(api, customer) == "3600.00"


def test_posting_needs_only_sales_module(api, cabinet):
    assert create_sale(create_member(api, "sales"), build_line(cabinet, "1"))["status"] == "posted"


def test_only_one_of_two_concurrent_sales_of_the_same_stock_is_posted(api, cabinet):
    adjust_stock(api, cabinet, "-5")
    drafts = [create_draft(api, build_line(cabinet, "5")) for _ in range(2)]

    assert post_concurrently(api, *drafts) == [200, 422]
    assert get_stock_qty(api, cabinet) == "0"


def test_draft_posted_twice_at_once_is_posted_once(api, cabinet):
    draft = create_draft(api, build_line(cabinet, "2"))

    assert post_concurrently(api, draft, draft) == [200, 409]
    assert get_stock_qty(api, cabinet) == "8"


def test_lines_of_one_product_are_summed_for_the_stock_check(api, cabinet, customer):
    line = build_line(cabinet, "6")

    error = post_receipt(api, create_draft(api, line, line, account=customer), status=422)

    assert error["details"]["shortfalls"][0]["requiredQty"] == "12"
    assert get_stock_qty(api, cabinet) == "10"
    assert api.get(f"/accounts/{customer['id']}/ledger")["items"] == []


def test_refused_posting_uses_no_number(api, cabinet):
    create_sale(api, build_line(cabinet, "11"), status=422)

    assert create_sale(api, build_line(cabinet, "1"))["no"].endswith("-0001")


def test_refused_immediate_posting_leaves_no_draft(api, cabinet):
    create_sale(api, build_line(cabinet, "11"), status=422)

    assert api.get("/sales-receipts")["items"] == []


def test_retry_with_the_same_key_returns_the_first_response(api, cabinet):
    draft = create_draft(api, build_line(cabinet, "4"))

    assert post_receipt(api, draft, key="retry") == post_receipt(api, draft, key="retry")


def test_posted_receipt_cannot_be_set_to_unposted(api, cabinet):
    path = f"/sales-receipts/{create_sale(api, build_line(cabinet, '1'))['id']}"

    api.patch(path, {"posted": False}, status=422)

    assert api.get(path)["posted"] is True


def test_posted_receipt_cannot_be_edited(api, cabinet):
    receipt = create_sale(api, build_line(cabinet, "1"))

    api.patch(f"/sales-receipts/{receipt['id']}", {"vatRate": "20"}, status=409)


def test_posted_receipt_cannot_be_deleted(api, cabinet):
    receipt = create_sale(api, build_line(cabinet, "1"))

    api.delete(f"/sales-receipts/{receipt['id']}", status=409)


@time_machine.travel(datetime(2027, 2, 17, 22, 30, tzinfo=UTC))
def test_posting_after_midnight_in_istanbul_has_that_date(app):
    api = create_company(app)
    customer = create_customer(api)

    receipt = create_sale(api, build_line(create_cabinet(api, stock="1"), "1"), account=customer)

    entry = api.get(f"/accounts/{customer['id']}/ledger")["items"][0]
    assert (receipt["date"], entry["date"]) == ("2027-02-18", "2027-02-18")


def test_lines_sum_to_net_quantity_amount_and_cost(api):
    product = create_cabinet(api)
    adjust_stock(api, product, "10", unitCost="142.90")
    receipt = create_sale(api, build_line(product, "4"))
    adjust_stock(api, product, "10", unitCost="500")
    create_draft(api, build_line(product, "1"))

    reverse_receipt(api, receipt, "1")

    assert sum_report_columns(api, product) == (3, 2250, Decimal("428.70"))


def test_unknown_cost_is_stored_as_null(api, cabinet):
    create_sale(api, build_line(cabinet, "4"))

    assert sum_report_columns(api, cabinet) == (4, 3000, None)
