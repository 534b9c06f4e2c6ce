from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.api import create_company, create_member
from tests.support.concurrency import run_concurrently
from tests.support.database import count_statements, execute_sql
from tests.support.master_data import create_account, create_product, create_warehouse
from tests.support.purchasing import (
    build_purchase_line,
    create_purchase,
    receive_purchase,
    reverse_delivery,
)

REASON = {"reason": "Gelmeyecek"}


def update_first_line(api, purchase, *, status=None, **changes):
    line = purchase["lines"][0]
    values = {name: line[name] for name in ("id", "productId", "qty", "unitPrice")}
    return api.patch(f"/purchases/{purchase['id']}", {"lines": [values | changes]}, status=status)


def test_total_rounds_each_line_half_up(api, sheet):
    purchase = create_purchase(api, lines=[build_purchase_line(sheet, "2.5", "10.01")] * 2)

    assert purchase["total"] == "50.06"


def test_vat_rate_defaults_to_the_company_rate(api):
    api.patch("/company", {"defaultVatRate": "20"})

    assert create_purchase(api)["totalWithVat"] == "1200.00"


def test_numbering_year_is_that_of_istanbul(app):
    with time_machine.travel(datetime(2026, 12, 31, 21, 30, tzinfo=UTC)):
        assert create_purchase(create_company(app))["no"] == "SA-2027-0001"


def test_concurrent_first_orders_get_gapless_numbers(api, sheet):
    account_id = create_account(api)["id"]

    orders = run_concurrently(*[lambda: create_purchase(api, sheet, accountId=account_id)] * 20)

    assert sorted(order["no"][8:] for order in orders) == [f"{n:04d}" for n in range(1, 21)]


def test_number_after_9999_is_10000(api, purchase):
    statement = "UPDATE document_counters SET last_number = 9999 WHERE company_id = :id"
    execute_sql(api.app, statement, id=api.company_id)

    assert create_purchase(api)["no"].endswith("-10000")


def test_inactive_product_cannot_be_ordered(api):
    error = create_purchase(api, create_product(api, active=False), status=422)

    assert error["details"]["fields"] == {"lines.0.productId": "product_inactive"}


def test_account_of_another_company_is_unknown(api, other_api):
    error = create_purchase(api, accountId=create_account(other_api)["id"], status=404)

    assert error["code"] == "not_found"


def test_member_without_the_module_cannot_list_orders(api):
    assert create_member(api, "stock").get("/purchases", status=403)["code"] == "module_required"


def test_list_filters_by_status(api, purchase):
    receive_purchase(api, create_purchase(api), "100")

    pending = api.send("GET", "/purchases?status=open&status=partial").json["items"]

    assert [item["id"] for item in pending] == [purchase["id"]]


@pytest.mark.parametrize("search", ["celik", "0002"])
def test_search_matches_supplier_or_number(api, purchase, search):
    expected = create_purchase(api, accountId=create_account(api, name="ÖRNEK ÇELİK")["id"])

    assert [item["id"] for item in api.get("/purchases", search=search)["items"]] == [
        expected["id"]
    ]


def test_list_statement_count_does_not_grow_with_rows(api, purchase):
    single_row_count = count_statements(api.app, lambda: api.get("/purchases"))
    create_purchase(api)

    assert count_statements(api.app, lambda: api.get("/purchases")) == single_row_count


def test_last_price_prefers_the_supplier(api, sheet, purchase):
    create_purchase(api, sheet, unit_price="12")
    query = {"productId": sheet["id"], "accountId": purchase["accountId"]}

    assert api.get("/lookups/last-purchase-price", **query) == {"unitPrice": "10.00"}


def test_last_price_falls_back_to_any_supplier(api, sheet, purchase):
    query = {"productId": sheet["id"], "accountId": create_account(api)["id"]}

    assert api.get("/lookups/last-purchase-price", **query) == {"unitPrice": "10.00"}


def test_edit_updates_adds_and_removes_lines(api, sheet):
    purchase = create_purchase(
        api, lines=[build_purchase_line(sheet), build_purchase_line(sheet, "5")]
    )
    kept_line = {"id": purchase["lines"][1]["id"], **build_purchase_line(sheet, "7")}
    lines = [build_purchase_line(create_product(api, name="Cıvata"), "3", "2"), kept_line]

    updated = api.patch(f"/purchases/{purchase['id']}", {"lines": lines})

    summary = [(line["product"]["name"], line["qty"]) for line in updated["lines"]]
    assert (summary, updated["total"]) == ([("Cıvata", "3"), ("DKP Sac", "7")], "76.00")


def test_edit_changes_the_supplier_before_any_delivery(api, purchase):
    body = {"accountId": create_account(api, name="Örnek Boya")["id"]}

    assert api.patch(f"/purchases/{purchase['id']}", body)["accountName"] == "Örnek Boya"


def test_warehouse_locks_at_the_first_delivery(api, purchase):
    receive_purchase(api, purchase, "1")
    body = {"warehouseId": create_warehouse(api)["id"]}

    error = api.patch(f"/purchases/{purchase['id']}", body, status=409)

    assert error["details"]["fields"] == {"warehouseId": "locked_by_delivery"}


def test_line_cannot_go_below_its_received_qty(api, purchase):
    receive_purchase(api, purchase, "40")

    assert update_first_line(api, purchase, qty="39", status=422)["code"] == "below_delivered_qty"


def test_lowering_a_line_to_its_received_qty_completes_the_order(api, purchase):
    receive_purchase(api, purchase, "40")

    assert update_first_line(api, purchase, qty="40")["status"] == "received"


def test_price_of_a_received_line_is_locked(api, purchase):
    receive_purchase(api, purchase, "40")

    assert update_first_line(api, purchase, unitPrice="11", status=409)["code"] == "price_locked"


def test_price_can_be_corrected_after_a_full_reversal(api, purchase):
    reverse_delivery(api, receive_purchase(api, purchase, "40")["deliveries"][0])

    assert update_first_line(api, purchase, unitPrice="11")["total"] == "1100.00"


def test_delivered_line_cannot_be_removed(api, sheet, purchase):
    receive_purchase(api, purchase, "40")

    error = api.patch(
        f"/purchases/{purchase['id']}", {"lines": [build_purchase_line(sheet)]}, status=409
    )

    assert error["code"] == "delivered_line_removed"


def test_status_cannot_be_written(api, purchase):
    error = api.patch(f"/purchases/{purchase['id']}", {"status": "received"}, status=422)

    assert "status" in error["details"]["fields"]


def test_closing_the_remainder_completes_the_order(api, purchase):
    receive_purchase(api, purchase, "40")

    assert api.post(f"/purchases/{purchase['id']}/close", REASON)["status"] == "received"


def test_reopening_a_closed_order_makes_it_partial(api, purchase):
    receive_purchase(api, purchase, "40")
    api.post(f"/purchases/{purchase['id']}/close", REASON)

    assert api.post(f"/purchases/{purchase['id']}/reopen")["status"] == "partial"


def test_order_with_nothing_received_can_be_cancelled(api, purchase):
    assert api.post(f"/purchases/{purchase['id']}/cancel", REASON)["status"] == "cancelled"


def test_order_with_received_goods_cannot_be_cancelled(api, purchase):
    receive_purchase(api, purchase, "40")

    error = api.post(f"/purchases/{purchase['id']}/cancel", REASON, status=409)

    assert error["code"] == "purchase_has_receipts"


def test_cancelled_order_accepts_no_delivery(api, purchase):
    api.post(f"/purchases/{purchase['id']}/cancel", REASON)

    assert receive_purchase(api, purchase, "1", status=409)["code"] == "supply_order_closed"
