import pytest

from tests.support.api import create_member
from tests.support.database import count_statements
from tests.support.machines import create_machine
from tests.support.master_data import create_product, create_warehouse, get_stock_qty
from tests.support.production import (
    approve_entry,
    close_work_order,
    create_assembly,
    create_work_order,
    get_work_order,
    produce_output,
    submit_entry,
)


def update_work_order(api, work_order, *, status=None, **values):
    return api.patch(f"/work-orders/{work_order['id']}", values, status=status)


def cancel_work_order(api, work_order, **options):
    return api.post(f"/work-orders/{work_order['id']}/cancel", **options)


def test_recipe_without_steps_gives_one_card(work_order):
    assert [(card["name"], card["targetQty"]) for card in work_order["cards"]] == [("Üretim", "10")]


def test_machine_is_the_default_for_steps_without_one(api):
    laser, press = create_machine(api, code="LZ-01"), create_machine(api, code="AB-01")
    product = create_assembly(api)
    steps = [{"name": "Kesim", "machineId": laser["id"]}, {"name": "Büküm"}]
    api.put(f"/products/{product['id']}/recipe", {"lines": [], "steps": steps})

    cards = create_work_order(api, product, machineId=press["id"])["cards"]

    assert [card["machine"]["code"] for card in cards] == ["LZ-01", "AB-01"]


def test_later_recipe_change_does_not_reach_the_work_order(api, sheet, work_order):
    api.put(f"/products/{work_order['productId']}/recipe", {"lines": []})

    produce_output(api, work_order, "10")

    assert get_stock_qty(api, sheet) == "80"


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"type": "raw"}, "raw_product_work_order"),
        ({"type": "semi", "active": False}, "product_inactive"),
    ],
)
def test_unsuitable_product_is_refused(api, values, expected_code):
    error = create_work_order(api, create_product(api, **values), status=422)

    assert error["details"]["fields"] == {"productId": expected_code}


def test_creation_statement_count_does_not_grow_with_the_recipe(app, api):
    def count_creation_statements(size):
        lines = [(create_product(api), "1") for _ in range(size)]
        product = create_assembly(api, *lines, steps=["Kesim"] * size)
        return count_statements(app, lambda: create_work_order(api, product))

    assert count_creation_statements(6) == count_creation_statements(2)


def test_scrap_does_not_count_towards_the_target(api):
    work_order = create_work_order(api, create_assembly(api), "120")

    produce_output(api, work_order, "118", "2")

    assert get_work_order(api, work_order)["status"] == "in_progress"


def test_closing_short_finishes_with_what_was_produced(api):
    work_order = create_work_order(api, create_assembly(api), "120")
    produce_output(api, work_order, "118", "2")

    closed = close_work_order(api, work_order)

    assert (closed["status"], closed["producedQty"]) == ("done", "118")


def test_new_quantity_reaches_the_cards(api, three_step_order):
    cards = update_work_order(api, three_step_order, qty="15")["cards"]

    assert {card["targetQty"] for card in cards} == {"15"}


def test_quantity_cannot_fall_below_the_produced_quantity(api, work_order):
    produce_output(api, work_order, "6")

    assert update_work_order(api, work_order, qty="5", status=422)["code"] == "below_produced_qty"


def test_new_product_replaces_cards_and_components(api, sheet, three_step_order):
    product = create_assembly(api, (sheet, "3"), steps=["Pres"])

    updated = update_work_order(api, three_step_order, productId=product["id"])

    assert [card["name"] for card in updated["cards"]] == ["Pres"]
    assert [item["requiredQty"] for item in updated["availability"]["components"]] == ["30"]


def test_product_is_locked_after_an_entry(api, work_order):
    submit_entry(api, work_order, "1")

    error = update_work_order(api, work_order, productId=create_assembly(api)["id"], status=409)

    assert error["code"] == "work_order_has_entries"


def test_output_follows_a_new_warehouse_by_default(api, work_order):
    updated = update_work_order(api, work_order, warehouseId=create_warehouse(api)["id"])

    assert updated["outputWarehouseName"] == "Mamul Deposu"


@pytest.mark.parametrize("field", ["warehouseId", "outputWarehouseId"])
def test_warehouses_are_locked_after_a_posting(api, work_order, field):
    produce_output(api, work_order, "1")

    error = update_work_order(api, work_order, **{field: create_warehouse(api)["id"]}, status=409)

    assert error["details"]["fields"] == {field: "work_order_posted"}


def test_cancellation_rejects_pending_entries(api, work_order):
    entry = submit_entry(api, work_order, "5")

    assert cancel_work_order(api, work_order)["status"] == "cancelled"
    assert approve_entry(api, entry, status=409)["code"] == "entry_not_pending"


def test_approved_scrap_blocks_cancellation(api, three_step_order):
    produce_output(api, three_step_order, "0", "1")

    error = cancel_work_order(api, three_step_order, status=409)

    assert error["code"] == "work_order_has_approvals"


def test_operator_cannot_open_a_work_order(operator, work_order):
    error = create_work_order(operator, work_order["product"], status=403)

    assert error["code"] == "approver_required"


@pytest.mark.parametrize("end_work_order", [close_work_order, cancel_work_order])
def test_operator_cannot_end_a_work_order(operator, work_order, end_work_order):
    assert end_work_order(operator, work_order, status=403)["code"] == "approver_required"


def test_orders_module_cannot_list_every_work_order(api):
    assert create_member(api, "orders").get("/work-orders", status=403)["code"] == "module_required"


def test_form_availability_shows_the_shortage(api, sheet):
    product = create_assembly(api, (sheet, "3"))

    availability = api.get(
        "/work-orders/availability", productId=product["id"], qty="40", warehouseId=api.warehouse_id
    )

    [item] = availability["components"]
    assert (item["requiredQty"], item["availableQty"], item["shortQty"]) == ("120", "100", "20")
    assert availability["makeableQty"] == "33"


def test_detail_availability_counts_the_replacement_of_scrap(api, work_order):
    produce_output(api, work_order, "5", "1")

    availability = get_work_order(api, work_order)["availability"]

    [item] = availability["components"]
    assert (item["consumedQty"], item["requiredQty"], item["availableQty"]) == ("12", "10", "88")
    assert availability["makeableQty"] == "44"


def test_availability_counts_only_the_work_order_warehouse(api, work_order):
    updated = update_work_order(api, work_order, warehouseId=create_warehouse(api)["id"])

    assert updated["availability"]["components"][0]["shortQty"] == "20"


def test_inactive_machine_of_a_step_is_replaced_by_the_default(api):
    product = create_assembly(api)
    step_machine, default_machine = create_machine(api), create_machine(api)
    steps = [{"name": "Kesim", "machineId": step_machine["id"]}]
    api.put(f"/products/{product['id']}/recipe", {"lines": [], "steps": steps})
    api.patch(f"/machines/{step_machine['id']}", {"active": False})

    work_order = create_work_order(api, product, machineId=default_machine["id"])

    assert work_order["cards"][0]["machineId"] == default_machine["id"]
