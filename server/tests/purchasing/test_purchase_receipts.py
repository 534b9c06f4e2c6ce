from datetime import UTC, date, datetime

import time_machine

from tests.support.api import create_company, create_member
from tests.support.concurrency import run_concurrently
from tests.support.database import count_statements, execute_sql
from tests.support.master_data import create_product, get_average_cost, get_stock_qty, upload_photo
from tests.support.notifications import (
    list_notification_texts,
)
from tests.support.purchasing import (
    build_purchase_line,
    build_receipt,
    create_purchase,
    get_purchase,
    get_supplier_balance,
    receive_purchase,
    reverse_delivery,
)


def receive_with_raise(api, purchase, qty, ordered_qty, status=None):
    line = {"lineId": purchase["lines"][0]["id"], "qty": qty, "orderedQty": ordered_qty}
    return receive_purchase(api, purchase, lines=[line], status=status)


def test_partial_receipt_posts_stock_and_credits_the_supplier(api, sheet, purchase):
    received = receive_purchase(api, purchase, "40")

    assert (received["status"], received["receivedPercent"]) == ("partial", 40)
    assert get_stock_qty(api, sheet) == "40"
    assert get_supplier_balance(api, purchase) == "-400.00"


def test_delivery_keeps_its_photo_and_dispatch_note(api, purchase):
    attachments = {"photoKeys": [upload_photo(api)["key"]], "dispatchNoteNo": "A-104233"}

    [delivery] = receive_purchase(api, purchase, "40", **attachments)["deliveries"]

    assert attachments.items() <= delivery.items()


def test_tenths_add_up_exactly(api):
    purchase = create_purchase(api, qty="0.3")
    receive_purchase(api, purchase, "0.1")

    assert receive_purchase(api, purchase, "0.2")["status"] == "received"


def test_partial_credits_add_up_to_the_total_with_vat(api):
    purchase = create_purchase(api, qty="1.5", unit_price="10.01", vatRate="20")
    for _ in range(3):
        receive_purchase(api, purchase, "0.5")

    assert (purchase["totalWithVat"], get_supplier_balance(api, purchase)) == ("18.02", "-18.02")


def test_two_lines_of_one_product_are_received_apart(api, sheet):
    purchase = create_purchase(
        api, lines=[build_purchase_line(sheet), build_purchase_line(sheet, "50", "12")]
    )

    received = receive_purchase(api, purchase, "0", "50")

    assert [line["receivedQty"] for line in received["lines"]] == ["0", "50"]


def test_more_than_ordered_is_refused(api, purchase):
    error = receive_purchase(api, purchase, "100.001", status=422)

    assert error["details"]["fields"] == {"lines.0.qty": "exceeds_remaining_qty"}


def test_raise_based_on_an_outdated_received_qty_is_refused(api, purchase):
    receive_purchase(api, purchase, "50")

    receive_with_raise(api, purchase, "105", "105", status=422)

    assert get_purchase(api, purchase)["lines"][0]["qty"] == "100"


def test_mistyped_and_overweight_deliveries_balance_to_the_kurus(api):
    sheet = create_product(api, stock="300")
    purchase = create_purchase(api, sheet, "1000", "28.45")
    reverse_delivery(api, receive_purchase(api, purchase, "640")["deliveries"][0])

    assert receive_purchase(api, purchase, "460")["status"] == "partial"
    assert (get_stock_qty(api, sheet), get_supplier_balance(api, purchase)) == ("760", "-13087.00")

    receive_purchase(api, purchase, "583.5", status=422)

    assert receive_with_raise(api, purchase, "583.5", "1043.5")["status"] == "received"
    assert get_stock_qty(api, sheet) == "1343.5"
    assert get_supplier_balance(api, purchase) == "-29687.58"


def test_receipt_of_zeros_is_refused_and_uses_no_number(api, purchase):
    error = receive_purchase(api, purchase, "0", status=422)

    assert error["details"]["fields"] == {"lines": "no_delivered_qty"}
    assert receive_purchase(api, purchase, "1")["deliveries"][0]["no"].endswith("-0001")


def test_line_named_twice_is_refused(api, purchase):
    lines = build_receipt(purchase, "10")["lines"] * 2

    assert "lines" in receive_purchase(api, purchase, lines=lines, status=422)["details"]["fields"]


def test_line_of_another_order_is_unknown(api, purchase):
    lines = build_receipt(create_purchase(api), "10")["lines"]

    assert receive_purchase(api, purchase, lines=lines, status=404)["code"] == "not_found"


def test_product_deactivated_after_ordering_is_still_received(api, sheet, purchase):
    api.patch(f"/products/{sheet['id']}", {"active": False})

    assert receive_purchase(api, purchase, "100")["status"] == "received"


def test_repeated_idempotency_key_posts_once(api, sheet, purchase):
    responses = [receive_purchase(api, purchase, "40", key="receipt-1") for _ in range(2)]

    assert responses[0] == responses[1] == get_purchase(api, purchase)
    assert get_stock_qty(api, sheet) == "40"


def test_second_of_two_concurrent_full_receipts_is_refused(api, sheet, purchase):
    def send_receipt():
        path = f"/purchases/{purchase['id']}/receive"
        return api.send("POST", path, json=build_receipt(purchase, "100")).status_code

    assert sorted(run_concurrently(send_receipt, send_receipt)) == [200, 422]
    assert get_stock_qty(api, sheet) == "100"


def test_concurrent_first_receipts_share_one_balance_row(api, sheet, purchase):
    other_purchase = create_purchase(api, sheet)

    run_concurrently(
        lambda: receive_purchase(api, purchase, "40"),
        lambda: receive_purchase(api, other_purchase, "60"),
    )

    statement = "SELECT qty FROM stock_balances WHERE product_id = :id"
    assert execute_sql(api.app, statement, id=sheet["id"]) == [(100,)]


def test_ledger_date_is_that_of_istanbul(app):
    with time_machine.travel(datetime(2027, 2, 17, 22, 30, tzinfo=UTC)):
        api = create_company(app)
        purchase = receive_purchase(api, create_purchase(api), "1")

    statement = "SELECT date FROM ledger_entries WHERE account_id = :id"
    assert execute_sql(app, statement, id=purchase["accountId"]) == [(date(2027, 2, 18),)]


def test_goods_enter_at_the_line_price_without_vat(api, sheet):
    receive_purchase(api, create_purchase(api, sheet, "100", "20", vatRate="20"), "100")
    receive_purchase(api, create_purchase(api, sheet, "50", "26"), "50")

    assert get_average_cost(api, sheet) == 22


def test_receipt_notifies_the_other_purchasing_members(api, purchase):
    buyer, operator = create_member(api, "purchasing"), create_member(api, "production")

    receive_purchase(api, purchase, "40.5")

    expected = [("Mal kabul: Örnek Ticaret", f"{purchase['no']} · DKP Sac 40,5 kg")]
    assert [list_notification_texts(member) for member in (buyer, operator, api)] == [
        expected,
        [],
        [],
    ]


def test_statement_count_does_not_grow_with_lines(api):
    def count_flow_statements(line_count):
        lines = [build_purchase_line(create_product(api)) for _ in range(line_count)]

        def run_flow():
            purchase = create_purchase(api, lines=lines)
            received = receive_purchase(api, purchase, *["5"] * line_count)
            reverse_delivery(api, received["deliveries"][0])

        return count_statements(api.app, run_flow)

    assert count_flow_statements(2) == count_flow_statements(10)
