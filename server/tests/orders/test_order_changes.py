from tests.support.database import count_statements
from tests.support.orders import (
    build_line,
    create_cabinet,
    create_customer,
    create_order,
    get_order,
)
from tests.support.sales import build_shipment_line, create_draft, ship_order


def update_order(api, order, *, status=None, **values):
    return api.patch(f"/orders/{order['id']}", values, status=status)


def build_kept_line(line, qty):
    return {"id": line["id"], "productId": line["productId"], "qty": qty}


def test_update_keeps_adds_and_drops_lines(api, cabinet):
    order = create_order(api, build_line(cabinet, "1"), build_line(cabinet, "2", unitPrice="100"))
    lines = [build_kept_line(order["lines"][1], "3"), build_line(create_cabinet(api), "4")]

    update_order(api, order, lines=lines)

    updated_order = get_order(api, order)
    assert [line["amount"] for line in updated_order["lines"]] == ["300.00", "3000.00"]
    assert updated_order["total"] == "3300.00"


def test_update_changes_account_and_due_date(api, order):
    values = {"accountId": create_customer(api)["id"], "dueDate": "2098-05-01"}

    assert update_order(api, order, **values).items() >= values.items()


def test_line_cannot_be_lowered_below_shipped_qty(api, order):
    ship_order(api, order, "120")

    error = update_order(api, order, lines=[build_kept_line(order["lines"][0], "119")], status=422)

    assert error["details"]["fields"] == {"lines.0.qty": "below_shipped_qty"}


def test_lowering_line_to_shipped_qty_completes_order(api, order):
    ship_order(api, order, "120")

    lines = [build_kept_line(order["lines"][0], "120")]

    assert update_order(api, order, lines=lines)["status"] == "completed"


def test_shipped_line_cannot_be_dropped(api, cabinet, order):
    ship_order(api, order, "1")

    error = update_order(api, order, lines=[build_line(cabinet, "5")], status=409)

    assert error["code"] == "order_line_in_use"


def test_only_the_line_of_a_draft_receipt_is_in_use(api, cabinet):
    order = create_order(api, build_line(cabinet, "1"), build_line(cabinet, "2"))
    line = order["lines"][1]

    create_draft(api, build_shipment_line(line, "1"), account={"id": order["accountId"]})

    assert get_order(api, order)["lineIdsInUse"] == [line["id"]]


def test_line_of_a_draft_receipt_cannot_be_dropped(api, cabinet, order):
    line = build_shipment_line(order["lines"][0], "1")
    create_draft(api, line, account={"id": order["accountId"]})

    error = update_order(api, order, lines=[build_line(cabinet, "5")], status=409)

    assert error["code"] == "order_line_in_use"


def test_line_keeps_its_product(api, order):
    line = build_line(create_cabinet(api), "1", id=order["lines"][0]["id"])

    assert update_order(api, order, lines=[line], status=409)["code"] == "order_line_product_locked"


def test_line_of_another_order_is_unknown(api, cabinet, order):
    other_line = create_order(api, build_line(cabinet, "1"))["lines"][0]

    update_order(api, order, lines=[build_kept_line(other_line, "1")], status=404)


def test_account_locks_at_the_first_shipment(api, order):
    ship_order(api, order, "1")

    error = update_order(api, order, accountId=create_customer(api)["id"], status=409)

    assert error["code"] == "order_account_locked"


def test_client_cannot_write_status(api, order):
    api.patch(f"/orders/{order['id']}", {"status": "completed"}, status=422)


def test_closing_short_completes_order_with_nothing_remaining(api, order):
    ship_order(api, order, "196")

    closed_order = api.post(f"/orders/{order['id']}/close", {"reason": "Müşteri vazgeçti"})

    assert (closed_order["status"], closed_order["lines"][0]["remainingQty"]) == ("completed", "0")


def test_reopening_restores_the_status(api, order):
    ship_order(api, order, "196")
    api.post(f"/orders/{order['id']}/close")

    assert api.post(f"/orders/{order['id']}/reopen")["status"] == "partially_shipped"


def test_only_an_order_closed_short_can_be_reopened(api, order):
    api.post(f"/orders/{order['id']}/reopen", status=409)


def test_cancelled_order_cannot_be_edited(api, order):
    api.post(f"/orders/{order['id']}/cancel")

    assert update_order(api, order, note="Acil", status=409)["code"] == "order_not_pending"


def test_order_with_shipments_cannot_be_cancelled(api, order):
    ship_order(api, order, "1")

    assert api.post(f"/orders/{order['id']}/cancel", status=409)["code"] == "order_has_shipments"


def count_update_statements(api, cabinet, line_count):
    order = create_order(api, *[build_line(cabinet, "1")] * line_count)
    lines = [build_kept_line(line, "2") for line in order["lines"]]
    return count_statements(api.app, lambda: update_order(api, order, lines=lines))


def test_statement_count_of_update_does_not_grow_with_lines(api, cabinet):
    assert count_update_statements(api, cabinet, 6) == count_update_statements(api, cabinet, 1)
