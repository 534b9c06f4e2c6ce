from tests.support.master_data import get_stock_qty
from tests.support.purchasing import get_supplier_balance, reverse_delivery
from tests.support.subcontracting import (
    close_subcontract,
    get_at_subcontractor_qty,
    get_subcontract,
    receive_subcontract,
    send_subcontract,
)


def test_reversing_the_dispatch_gives_a_draft_again(api, sheet, sent_order):
    reverse_delivery(api, sent_order["deliveries"][0])

    assert get_subcontract(api, sent_order)["status"] == "draft"
    assert (get_stock_qty(api, sheet), get_at_subcontractor_qty(api, sheet)) == ("300", "0")


def test_order_can_be_sent_again_after_a_reversal(api, sheet, sent_order):
    reverse_delivery(api, sent_order["deliveries"][0])

    assert len(send_subcontract(api, sent_order)["deliveries"]) == 2
    assert get_stock_qty(api, sheet) == "200"


def test_partial_dispatch_reversal_lowers_both_quantities(api, sheet, sent_order):
    reverse_delivery(api, sent_order["deliveries"][0], "20")

    order = get_subcontract(api, sent_order)
    assert (order["sentQty"], order["expectedQty"]) == ("80", "40")
    assert (get_stock_qty(api, sheet), get_at_subcontractor_qty(api, sheet)) == ("220", "80")


def test_dispatch_of_returned_goods_cannot_be_reversed(api, sent_order):
    receive_subcontract(api, sent_order, "30")

    error = reverse_delivery(api, sent_order["deliveries"][0], "41", status=409)

    assert error["code"] == "subcontract_has_returns"


def test_reversing_the_return_restores_stock_balance_and_status(api, sheet, body, sent_order):
    reverse_delivery(api, receive_subcontract(api, sent_order, "50")["deliveries"][1])

    assert get_subcontract(api, sent_order)["status"] == "sent"
    assert (get_stock_qty(api, body), get_at_subcontractor_qty(api, sheet)) == ("0", "100")
    assert get_supplier_balance(api, sent_order) == "0.00"


def test_reversing_the_unprocessed_return_undoes_the_close(api, sheet, sent_order):
    closed = close_subcontract(api, sent_order, unprocessedQty="25")

    reverse_delivery(api, closed["deliveries"][1])

    assert get_subcontract(api, sent_order)["status"] == "sent"
    assert (get_stock_qty(api, sheet), get_at_subcontractor_qty(api, sheet)) == ("200", "100")


def test_partly_reversed_unprocessed_return_becomes_loss(api, sent_order):
    closed = close_subcontract(api, sent_order, unprocessedQty="25")

    reverse_delivery(api, closed["deliveries"][1], "5")

    assert get_subcontract(api, sent_order)["lossQty"] == "80"


def test_reopening_puts_the_goods_back_at_the_subcontractor(api, sheet, sent_order):
    close_subcontract(api, sent_order)

    assert api.post(f"/subcontracts/{sent_order['id']}/reopen")["status"] == "sent"
    assert get_at_subcontractor_qty(api, sheet) == "100"


def test_order_with_an_unprocessed_return_cannot_be_reopened(api, sent_order):
    close_subcontract(api, sent_order, unprocessedQty="25")

    error = api.post(f"/subcontracts/{sent_order['id']}/reopen", status=409)

    assert error["code"] == "has_unprocessed_return"
