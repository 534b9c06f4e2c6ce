import pytest

from tests.support.database import execute_sql
from tests.support.master_data import adjust_stock, create_product
from tests.support.production import (
    create_assembly,
    create_work_order,
    produce_output,
    reverse_entry,
)


@pytest.fixture
def priced_sheet(api):
    """150 kg at an average of 22."""
    sheet = create_product(api)
    adjust_stock(api, sheet, "100", unitCost="20")
    adjust_stock(api, sheet, "50", unitCost="26")
    return sheet


def get_average_cost(app, product):
    return execute_sql(app, "SELECT average_cost FROM products WHERE id = :id", id=product["id"])[
        0
    ][0]


def get_scrap_cost(app, entry):
    statement = "SELECT scrap_cost FROM production_entries WHERE id = :id"
    return execute_sql(app, statement, id=entry["id"])[0][0]


def test_output_enters_at_the_component_cost_without_scrap(app, api, priced_sheet):
    product = create_assembly(api, (priced_sheet, "2"))

    produce_output(api, create_work_order(api, product), "5", "1")

    assert get_average_cost(app, product) == 44


def test_scrap_costs_only_the_components_up_to_its_step(app, api, priced_sheet):
    bolt = create_product(api, unit="pcs")
    product = create_assembly(api, (priced_sheet, "2"), (bolt, "4", 2), steps=["Kesim", "Montaj"])

    entry = produce_output(api, create_work_order(api, product), "5", "3")

    assert get_scrap_cost(app, entry) == 132


def test_unknown_component_cost_stays_unknown(app, api, work_order):
    entry = produce_output(api, work_order, "5", "1")

    assert (get_scrap_cost(app, entry), get_average_cost(app, work_order["product"])) == (
        None,
        None,
    )


def test_product_without_components_has_an_unknown_scrap_cost(app, api):
    entry = produce_output(api, create_work_order(api, create_assembly(api)), "5", "1")

    assert get_scrap_cost(app, entry) is None


def test_reversal_returns_material_at_its_original_cost(app, api, priced_sheet):
    work_order = create_work_order(api, create_assembly(api, (priced_sheet, "2")), "100")
    entry = produce_output(api, work_order, "50")
    adjust_stock(api, priced_sheet, "50", unitCost="42")

    reverse_entry(api, entry)

    assert get_average_cost(app, priced_sheet) == 27
