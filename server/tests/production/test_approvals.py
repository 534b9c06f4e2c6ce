from itertools import permutations

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.database import count_statements
from tests.support.master_data import adjust_stock, create_product, create_warehouse, get_stock_qty
from tests.support.notifications import (
    list_notifications,
)
from tests.support.orders import build_line, create_order
from tests.support.production import (
    approve_entry,
    close_work_order,
    create_assembly,
    create_work_order,
    get_work_order,
    produce_output,
    reverse_entry,
    submit_entry,
)


def list_qtys(effects):
    return [effect["qty"] for effect in effects]


def test_approval_adds_good_units_and_consumes_for_scrap_too(api, sheet, work_order):
    produce_output(api, work_order, "5", "1")

    assert get_stock_qty(api, work_order["product"]) == "5"
    assert get_stock_qty(api, sheet) == "88"


def test_approval_posts_what_its_preview_showed(api, work_order):
    entry = submit_entry(api, work_order, "5", "1")

    posted_effects = approve_entry(api, entry)["postedEffects"]

    assert list_qtys(entry["nextEffects"]) == list_qtys(posted_effects) == ["5", "-12"]


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_three_cards_give_one_result_in_any_order(api, sheet, three_step_order, order):
    quantities = [("10", "1"), ("9", "1"), ("9", "0")]

    for index in order:
        produce_output(api, three_step_order, *quantities[index], seq=index + 1)

    assert get_stock_qty(api, three_step_order["product"]) == "9"
    assert get_stock_qty(api, sheet) == "78"


def test_two_hundred_bodies_leave_the_sheet_above_its_critical_level(api):
    sheet = create_product(api, stock="1343.5", criticalLevel="250")
    body = create_assembly(api, (sheet, "2"), steps=["Kesim", "Büküm", "Kaynak"])
    work_order = create_work_order(api, body, "200")

    for seq, quantities in enumerate([("206", "2"), ("203", "3"), ("200", "3")], 1):
        produce_output(api, work_order, *quantities, seq=seq)

    assert (get_stock_qty(api, body), get_stock_qty(api, sheet)) == ("200", "927.5")
    assert get_work_order(api, work_order)["status"] == "done"
    assert list_notifications(api) == []


def test_small_quantity_per_unit_is_exact(api, sheet):
    work_order = create_work_order(api, create_assembly(api, (sheet, "0.0275")), "1000")

    assert list_qtys(produce_output(api, work_order, "1000")["postedEffects"]) == ["1000", "-27.5"]


def test_rounding_does_not_accumulate(api, sheet):
    work_order = create_work_order(api, create_assembly(api, (sheet, "0.0004")))

    for _ in range(5):
        produce_output(api, work_order, "1")

    assert get_stock_qty(api, sheet) == "99.998"


def test_missing_component_of_a_later_step_does_not_block_an_earlier_one(api, sheet):
    bolt = create_product(api, unit="pcs")
    product = create_assembly(api, (sheet, "2"), (bolt, "4", 2), steps=["Kesim", "Montaj"])

    entry = produce_output(api, create_work_order(api, product), "10")

    assert list_qtys(entry["postedEffects"]) == ["-20"]


def test_output_enters_the_output_warehouse(api, sheet):
    product, warehouse = create_assembly(api, (sheet, "2")), create_warehouse(api)

    produce_output(api, create_work_order(api, product, outputWarehouseId=warehouse["id"]), "4")

    assert get_stock_qty(api, product, warehouseId=warehouse["id"]) == "4"


def test_entry_stays_pending_with_too_little_material(api, work_order):
    entry = submit_entry(api, work_order, "51")

    assert approve_entry(api, entry, status=422)["code"] == "insufficient_stock"
    assert api.get(f"/production-entries/{entry['id']}")["status"] == "pending"


def test_concurrent_approvals_of_one_entry_post_once(api, sheet, work_order):
    path = f"/production-entries/{submit_entry(api, work_order, '5')['id']}/approve"

    statuses = run_concurrently(*[lambda: api.send("POST", path).status_code] * 2)

    assert sorted(statuses) == [200, 409]
    assert get_stock_qty(api, sheet) == "90"


def test_concurrent_approvals_on_different_cards_consume_once(api, sheet, three_step_order):
    entries = [submit_entry(api, three_step_order, "10", seq=seq) for seq in (1, 2, 3)]

    run_concurrently(*[lambda entry=entry: approve_entry(api, entry) for entry in entries])

    assert get_stock_qty(api, sheet) == "80"


def test_pending_entry_is_approvable_after_closing_short(api, work_order):
    entry = submit_entry(api, work_order, "4")
    close_work_order(api, work_order)

    approve_entry(api, entry)

    assert get_work_order(api, work_order).items() >= {"status": "done", "producedQty": "4"}.items()


def test_joint_approval_posts_what_its_preview_showed(api, three_step_order):
    entry_ids = [submit_entry(api, three_step_order, "10", seq=seq)["id"] for seq in (1, 2, 3)]
    preview = api.get("/production-entries/approval-preview", entryIds=entry_ids)

    result = api.post("/production-entries/approve", {"entryIds": entry_ids})

    assert list_qtys(preview["effects"]) == list_qtys(result["effects"]) == ["10", "-20"]


def test_joint_approval_posts_a_component_before_its_earlier_submitted_assembly(api, work_order):
    assembly = create_assembly(api, (work_order["product"], "1"))
    assembly_entry = submit_entry(api, create_work_order(api, assembly), "5")
    component_entry = submit_entry(api, work_order, "5")

    api.post(
        "/production-entries/approve", {"entryIds": [assembly_entry["id"], component_entry["id"]]}
    )

    assert (get_stock_qty(api, assembly), get_stock_qty(api, work_order["product"])) == ("5", "0")


def test_joint_approval_posts_nothing_when_one_entry_is_short(api, sheet, work_order):
    entry_ids = [submit_entry(api, work_order, qty)["id"] for qty in ("5", "46")]

    api.post("/production-entries/approve", {"entryIds": entry_ids}, status=422)

    assert get_stock_qty(api, sheet) == "100"
    assert api.get("/production-entries/pending-count") == {"count": 2}


def test_statement_count_does_not_grow_with_components(app, api):
    def count_approval_statements(component_count):
        lines = [(create_product(api, stock="50"), "1") for _ in range(component_count)]
        entry = submit_entry(api, create_work_order(api, create_assembly(api, *lines)), "5")
        return count_statements(app, lambda: approve_entry(api, entry))

    assert count_approval_statements(10) == count_approval_statements(1) <= 20


def test_joint_approval_statement_count_does_not_grow_with_entries(app, api):
    def submit_ordered_entry():
        assembly = create_assembly(api, (create_product(api, stock="50"), "1"))
        [line] = create_order(api, build_line(assembly, "10", unitPrice="5"))["lines"]
        return submit_entry(api, create_work_order(api, assembly, orderLineId=line["id"]), "10")

    def count_approval_statements(entry_count):
        body = {"entryIds": [submit_ordered_entry()["id"] for _ in range(entry_count)]}
        return count_statements(app, lambda: api.post("/production-entries/approve", body))

    assert count_approval_statements(4) == count_approval_statements(1)


def test_reversal_restores_stock(api, sheet, work_order):
    reverse_entry(api, produce_output(api, work_order, "5", "1"))

    assert (get_stock_qty(api, work_order["product"]), get_stock_qty(api, sheet)) == ("0", "100")


def test_reversal_reopens_a_finished_work_order(api, work_order):
    reverse_entry(api, produce_output(api, work_order, "10"))

    reopened = get_work_order(api, work_order)
    assert (reopened["status"], reopened["cards"][0]["status"]) == ("in_progress", "waiting")


def test_reversal_keeps_material_that_a_later_card_accounts_for(api, sheet, three_step_order):
    cutting = produce_output(api, three_step_order, "10")
    produce_output(api, three_step_order, "6", seq=2)

    reverse_entry(api, cutting)

    assert get_stock_qty(api, sheet) == "88"


def test_reversal_returns_material_that_another_entry_consumed(api, sheet, three_step_order):
    cutting = produce_output(api, three_step_order, "10")
    bending = produce_output(api, three_step_order, "10", seq=2)
    reverse_entry(api, cutting)

    reverse_entry(api, bending)

    assert get_stock_qty(api, sheet) == "100"


def test_reversal_is_refused_once_the_output_has_left(api, work_order):
    entry = produce_output(api, work_order, "5")
    adjust_stock(api, work_order["product"], "-1")

    assert reverse_entry(api, entry, status=422)["code"] == "insufficient_stock"


def test_entry_is_reversed_only_once(api, work_order):
    entry = reverse_entry(api, produce_output(api, work_order, "5"))

    assert reverse_entry(api, entry, status=409)["code"] == "entry_not_approved"
