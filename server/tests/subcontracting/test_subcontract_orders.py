import pytest

from tests.support.api import create_member
from tests.support.concurrency import run_concurrently
from tests.support.master_data import (
    create_product,
    create_warehouse,
    get_average_cost,
    get_stock_qty,
)
from tests.support.notifications import (
    list_notification_texts,
)
from tests.support.purchasing import get_supplier_balance
from tests.support.subcontracting import (
    close_subcontract,
    create_subcontract,
    get_at_subcontractor_qty,
    get_subcontract,
    receive_subcontract,
    send_subcontract,
)


def test_draft_moves_nothing(api, sheet, draft):
    assert (draft["status"], draft["total"]) == ("draft", "1750.00")
    assert (get_stock_qty(api, sheet), get_at_subcontractor_qty(api, sheet)) == ("300", "0")


def test_inactive_return_product_cannot_be_selected(api, sheet):
    error = create_subcontract(api, sheet, create_product(api, active=False), status=422)

    assert error["details"]["fields"] == {"returnProductId": "product_inactive"}


def test_member_without_the_module_cannot_send(api, draft):
    member = create_member(api, "purchasing")

    assert send_subcontract(member, draft, status=403)["code"] == "module_required"


def test_list_filters_by_sent_product(api, sheet, body, draft):
    create_subcontract(api, body, sheet)

    items = api.get("/subcontracts", sentProductId=sheet["id"])["items"]

    assert [item["id"] for item in items] == [draft["id"]]


def test_sending_moves_the_goods_to_the_subcontractor(api, sheet, sent_order):
    assert sent_order["status"] == "sent"
    assert (get_stock_qty(api, sheet), get_at_subcontractor_qty(api, sheet)) == ("200", "100")


def test_sending_more_than_the_stock_changes_nothing(api, sheet, body):
    order = create_subcontract(api, sheet, body, sentQty="301")

    assert send_subcontract(api, order, status=422)["code"] == "insufficient_stock"
    assert (get_subcontract(api, order), get_at_subcontractor_qty(api, sheet)) == (order, "0")


def test_order_is_sent_once(api, sent_order):
    assert send_subcontract(api, sent_order, status=409)["code"] == "subcontract_already_sent"


def test_draft_accepts_no_return(api, draft):
    assert receive_subcontract(api, draft, "1", status=409)["code"] == "subcontract_not_sent"


def test_returns_close_the_order_at_the_expected_qty(api, sent_order):
    statuses = [receive_subcontract(api, sent_order, qty)["status"] for qty in ("30", "20")]

    assert statuses == ["partial_return", "closed"]


def test_return_in_another_unit_moves_only_the_return_product(api, sheet, body, sent_order):
    receive_subcontract(api, sent_order, "30")

    assert (get_stock_qty(api, body), get_stock_qty(api, sheet)) == ("30", "200")
    assert get_at_subcontractor_qty(api, sheet) == "40"


def test_product_can_return_as_itself(api, sheet):
    order = send_subcontract(api, create_subcontract(api, sheet, sheet, expectedQty="100"))

    receive_subcontract(api, order, "30")

    assert (get_stock_qty(api, sheet), get_at_subcontractor_qty(api, sheet)) == ("230", "70")


def test_return_enters_the_return_warehouse(api, sheet, body):
    warehouse_id = create_warehouse(api)["id"]
    order = create_subcontract(api, sheet, body, returnWarehouseId=warehouse_id)

    receive_subcontract(api, send_subcontract(api, order), "30")

    assert get_stock_qty(api, body, warehouseId=warehouse_id) == "30"


def test_return_of_zero_is_refused(api, sent_order):
    error = receive_subcontract(api, sent_order, "0", status=422)

    assert error["details"]["fields"] == {"qty": "not_positive"}


@pytest.mark.parametrize(
    ("values", "expected_balance"), [({"vatRate": "20"}, "-1260.00"), ({"unitFee": None}, "0.00")]
)
def test_return_credits_the_fee_with_vat(api, sheet, body, values, expected_balance):
    order = send_subcontract(api, create_subcontract(api, sheet, body, **values))

    receive_subcontract(api, order, "30")

    assert get_supplier_balance(api, order) == expected_balance


def test_return_enters_at_the_sent_cost_plus_the_fee(api, body, sent_order):
    receive_subcontract(api, sent_order, "30")

    assert get_average_cost(api, body) == 2 * 20 + 35


def test_surplus_return_spreads_the_same_material_cost(api, body, sent_order):
    receive_subcontract(api, sent_order, "80")

    assert get_average_cost(api, body) == 100 * 20 / 80 + 35


def test_unknown_sent_cost_stays_unknown(api, body):
    order = create_subcontract(api, create_product(api, stock="100"), body)

    receive_subcontract(api, send_subcontract(api, order), "30")

    assert get_average_cost(api, body) is None


def test_concurrent_sends_add_up_at_the_subcontractor(api, sheet, body, draft):
    other_draft = create_subcontract(api, sheet, body)

    run_concurrently(
        lambda: send_subcontract(api, draft), lambda: send_subcontract(api, other_draft)
    )

    assert get_at_subcontractor_qty(api, sheet) == "200"


def test_return_notifies_subcontracting_members(api, sent_order):
    member = create_member(api, "subcontracting")

    receive_subcontract(api, sent_order, "30")

    expected = ("Fasondan teslim alındı: Örnek Ticaret", f"{sent_order['no']} · Gövde 30 adet")
    assert list_notification_texts(member) == [expected]


def test_closing_with_a_loss_settles_stock_and_account(api, body):
    raw_body = create_product(api, unit="pcs", stock="200")
    order = create_subcontract(api, raw_body, body, sentQty="200", expectedQty="200")
    send_subcontract(api, order)

    assert (get_stock_qty(api, raw_body), get_at_subcontractor_qty(api, raw_body)) == ("0", "200")

    receive_subcontract(api, order, "120")
    receive_subcontract(api, order, "76")
    closed = close_subcontract(api, order)

    assert (closed["status"], closed["lossQty"]) == ("closed", "4")
    assert (get_stock_qty(api, body), get_at_subcontractor_qty(api, raw_body)) == ("196", "0")
    assert get_supplier_balance(api, order) == "-6860.00"


def test_close_returns_unprocessed_goods_and_counts_the_rest_as_loss(api, sheet, sent_order):
    receive_subcontract(api, sent_order, "30")

    assert close_subcontract(api, sent_order, unprocessedQty="25")["lossQty"] == "15"
    assert get_stock_qty(api, sheet) == "225"


def test_unprocessed_qty_cannot_exceed_what_is_at_the_subcontractor(api, sent_order):
    receive_subcontract(api, sent_order, "30")

    error = close_subcontract(api, sent_order, unprocessedQty="41", status=422)

    assert error["details"]["fields"] == {"unprocessedQty": "exceeds_at_subcontractor_qty"}


def test_closing_a_draft_records_no_loss(api, draft):
    closed = close_subcontract(api, draft)

    assert (closed["status"], closed["lossQty"]) == ("closed", "0")


def test_closed_order_accepts_no_return(api, sent_order):
    close_subcontract(api, sent_order)

    assert receive_subcontract(api, sent_order, "1", status=409)["code"] == "supply_order_closed"


def test_draft_can_change_its_product(api, draft):
    changes = {"sentProductId": create_product(api, name="Profil")["id"]}

    assert api.patch(f"/subcontracts/{draft['id']}", changes)["sentProduct"]["name"] == "Profil"


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"sentQty": "90"}, "locked_by_delivery"),
        ({"unitFee": "40"}, "price_locked"),
        ({"expectedQty": "29"}, "below_delivered_qty"),
    ],
)
def test_edit_cannot_contradict_a_posting(api, sent_order, changes, expected_code):
    receive_subcontract(api, sent_order, "30")

    response = api.send("PATCH", f"/subcontracts/{sent_order['id']}", json=changes)

    assert response.json["code"] == expected_code


def test_editing_the_expected_qty_updates_what_is_at_the_subcontractor(api, sheet, sent_order):
    receive_subcontract(api, sent_order, "30")

    api.patch(f"/subcontracts/{sent_order['id']}", {"expectedQty": "40"})

    assert get_at_subcontractor_qty(api, sheet) == "25"
