import pytest

from tests.support.database import execute_sql
from tests.support.master_data import adjust_stock, create_product, get_average_cost
from tests.support.production import (
    create_assembly,
    create_work_order,
    produce_output,
    reverse_entry,
    submit_entry,
)


@pytest.fixture
def priced_sheet(api):
    """150 kg at an average of 22."""
    sheet = create_product(api)
    adjust_stock(api, sheet, "100", unitCost="20")
    adjust_stock(api, sheet, "50", unitCost="26")
    return sheet


def get_scrap_cost(api, entry):
    statement = "SELECT scrap_cost FROM production_entries WHERE id = :id"
    return execute_sql(api.app, statement, id=entry["id"])[0][0]


def test_output_enters_at_the_component_cost_without_scrap(api, priced_sheet):
    product = create_assembly(api, (priced_sheet, "2"))

    produce_output(api, create_work_order(api, product), "5", "1")

    assert get_average_cost(api, product) == 44


def test_joint_approval_passes_a_components_new_cost_to_its_assembly(api, priced_sheet):
    component = create_assembly(api, (priced_sheet, "2"))
    assembly = create_assembly(api, (component, "3"))
    entries = [
        submit_entry(api, create_work_order(api, assembly), "1"),
        submit_entry(api, create_work_order(api, component), "3"),
    ]

    api.post("/production-entries/approve", {"entryIds": [entry["id"] for entry in entries]})

    assert get_average_cost(api, assembly) == 132


def test_scrap_costs_only_the_components_up_to_its_step(api, priced_sheet):
    bolt = create_product(api, unit="pcs")
    product = create_assembly(api, (priced_sheet, "2"), (bolt, "4", 2), steps=["Kesim", "Montaj"])

    entry = produce_output(api, create_work_order(api, product), "5", "3")

    assert get_scrap_cost(api, entry) == 132


def test_unknown_component_cost_stays_unknown(api, work_order):
    entry = produce_output(api, work_order, "5", "1")

    assert get_scrap_cost(api, entry) is None
    assert get_average_cost(api, work_order["product"]) is None


@pytest.mark.parametrize(
    ("stock_change", "expected_cost"), [("-4", 50), ("-10", None)], ids=["in_stock", "sold_out"]
)
def test_output_of_unknown_cost_keeps_the_average_only_of_remaining_stock(
    api, work_order, stock_change, expected_cost
):
    adjust_stock(api, work_order["product"], "10", unitCost="50")
    adjust_stock(api, work_order["product"], stock_change)

    produce_output(api, work_order, "5")

    assert get_average_cost(api, work_order["product"]) == expected_cost


def test_product_without_components_has_an_unknown_scrap_cost(api):
    entry = produce_output(api, create_work_order(api, create_assembly(api)), "5", "1")

    assert get_scrap_cost(api, entry) is None


def test_reversal_returns_material_at_its_original_cost(api, priced_sheet):
    work_order = create_work_order(api, create_assembly(api, (priced_sheet, "2")), "100")
    entry = produce_output(api, work_order, "50")
    adjust_stock(api, priced_sheet, "50", unitCost="42")

    reverse_entry(api, entry)

    assert get_average_cost(api, priced_sheet) == 27
