import pytest

from tests.support.machines import create_machine, report_fault
from tests.support.production import (
    close_work_order,
    create_assembly,
    create_work_order,
    get_work_order,
    produce_output,
    start_card,
)


@pytest.fixture
def machine(api):
    return create_machine(api)


@pytest.fixture
def machine_order(api, machine):
    product = create_assembly(api, steps=["Kesim", "Büküm"])
    return create_work_order(api, product, machineId=machine["id"])


def get_card_path(work_order, seq=1):
    return f"/operation-cards/{work_order['cards'][seq - 1]['id']}"


def test_start_puts_the_work_order_in_progress(operator, machine_order):
    card = start_card(operator, machine_order["cards"][0])

    assert (card["status"], card["workOrderStatus"]) == ("active", "in_progress")


def test_pause_returns_the_card_to_waiting(operator, machine_order):
    start_card(operator, machine_order["cards"][0])

    card = operator.post(f"{get_card_path(machine_order)}/pause")

    assert (card["status"], card["workOrderStatus"]) == ("waiting", "in_progress")


def test_card_at_its_target_cannot_start(api, machine_order):
    produce_output(api, machine_order, "10")

    assert start_card(api, machine_order["cards"][0], status=409)["code"] == "card_done"


def test_card_cannot_start_on_a_faulted_machine(api, machine, machine_order):
    report_fault(api, machine)

    assert start_card(api, machine_order["cards"][0], status=409)["code"] == "machine_faulted"


def test_active_card_cannot_move_to_a_faulted_machine(api, machine, work_order):
    report_fault(api, machine)
    start_card(api, work_order["cards"][0])

    error = api.patch(get_card_path(work_order), {"machineId": machine["id"]}, status=409)

    assert error["code"] == "machine_faulted"


def test_closing_ends_active_cards(api, machine_order):
    start_card(api, machine_order["cards"][0])

    close_work_order(api, machine_order)

    assert {card["status"] for card in get_work_order(api, machine_order)["cards"]} == {"done"}


def test_detail_shows_the_previous_card(api, machine_order):
    produce_output(api, machine_order, "4")

    assert api.get(get_card_path(machine_order, 2))["previousCard"]["goodQty"] == "4"


def test_list_puts_active_cards_first(api, machine_order):
    start_card(api, machine_order["cards"][1])

    items = api.send("GET", "/operation-cards?status=active&status=waiting").json["items"]

    assert [card["name"] for card in items] == ["Büküm", "Kesim"]


def test_search_matches_step_and_product(api, machine_order):
    items = api.get("/operation-cards", search="bukum pano")["items"]

    assert [card["name"] for card in items] == ["Büküm"]


def test_row_of_a_card_without_a_machine_has_none(api, work_order):
    assert api.get("/operation-cards")["items"][0]["machine"] is None
