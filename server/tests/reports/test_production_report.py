from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.api import create_company
from tests.support.files import download_workbook, read_rows
from tests.support.machines import create_machine
from tests.support.master_data import adjust_stock, create_product
from tests.support.production import (
    approve_entry,
    create_assembly,
    create_work_order,
    produce_output,
    reverse_entry,
    submit_entry,
)


@pytest.fixture
def work_order(api):
    """Two steps of 2 kg at 10,00: 12/1 cut, 9/2 bent, and entries that must not count."""
    sheet = create_product(api)
    adjust_stock(api, sheet, "1000", unitCost="10")
    product = create_assembly(api, (sheet, "2"), steps=["Kesim", "Büküm"])
    work_order = create_work_order(api, product, "50", machineId=create_machine(api)["id"])
    produce_output(api, work_order, "12", "1", seq=1, scrapReason="material")
    produce_output(api, work_order, "9", "2", seq=2, scrapReason="dimension")
    reverse_entry(api, produce_output(api, work_order, "3", "1", seq=2))
    rejected_entry = submit_entry(api, work_order, "20", "5", seq=2)
    api.post(f"/production-entries/{rejected_entry['id']}/reject", {"reason": "Hatalı"})
    submit_entry(api, work_order, "7", seq=2)
    return work_order


@pytest.mark.parametrize("group_by", ["day", "product"])
def test_totals_count_approved_output_of_the_last_card(api, work_order, group_by):
    assert api.get("/reports/production", groupBy=group_by)["totals"] == [
        {
            "unit": "pcs",
            "qty": "9",
            "scrapQty": "3",
            "scrapRate": "25",
            "scrapCost": "60.00",
            "unknownCostCount": 0,
        }
    ]


def test_machine_counts_every_card_that_it_ran(api, work_order):
    [machine] = api.get("/reports/production", groupBy="machine")["items"]

    assert (machine["name"], machine["qty"]) == ("Abkant Pres", "21")


def test_scrap_reasons_are_ranked(api, work_order):
    items = api.get("/reports/production", groupBy="scrap_reason")["items"]

    assert [(item["key"], item["scrapQty"]) for item in items] == [
        ("dimension", "2"),
        ("material", "1"),
    ]


def test_units_are_never_added(api, work_order):
    duct = create_assembly(api, unit="m")
    produce_output(api, create_work_order(api, duct), "4.5")

    totals = api.get("/reports/production", groupBy="day")["totals"]

    assert {total["unit"]: total["qty"] for total in totals} == {"pcs": "9", "m": "4.5"}


def test_records_of_a_product_are_its_work_orders(api, work_order):
    query = {"subject": "production", "groupBy": "product", "key": work_order["productId"]}

    [record] = api.get("/reports/records", **query)["items"]

    assert (record["refId"], record["qty"]) == (work_order["id"], "9")


def test_entry_counts_on_the_istanbul_day_of_its_submission(app):
    with time_machine.travel(datetime(2027, 2, 17, 22, 30, tzinfo=UTC)) as clock:
        api = create_company(app)
        entry = submit_entry(api, create_work_order(api, create_assembly(api)), "5")
        clock.move_to(datetime(2027, 2, 20, 9, tzinfo=UTC))
        approve_entry(api, entry)

        [day] = api.get("/reports/production", groupBy="day")["items"]

    assert day["key"] == "2027-02-18"


def test_export_has_the_same_figures(api, work_order):
    workbook = download_workbook(api, "/exports/reports", subject="production", groupBy="product")

    [row] = read_rows(workbook["Ürün"])

    assert (row["Ürün"], row["Miktar"], row["Fire"]) == ("Pano", 9, 3)


def test_another_companys_output_is_omitted(other_api, work_order):
    assert other_api.get("/reports/production", groupBy="day")["items"] == []


def test_unknown_grouping_is_refused(api):
    error = api.get("/reports/production", groupBy="supplier", status=422)

    assert error["details"]["fields"] == {"groupBy": "invalid"}


def test_range_over_three_years_is_refused(api):
    query = {"groupBy": "day", "from": "2020-01-01", "to": "2026-01-01"}

    error = api.get("/reports/production", **query, status=422)

    assert error["details"]["fields"] == {"from": "range_too_long"}
