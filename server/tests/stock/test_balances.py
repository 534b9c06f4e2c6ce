from functools import partial

import pytest

from tests.support.api import create_member
from tests.support.concurrency import run_concurrently
from tests.support.database import execute_sql
from tests.support.master_data import (
    adjust_stock,
    create_product,
    create_warehouse,
    get_stock_qty,
    transfer_stock,
)
from tezgah.core.clock import get_business_date


def test_negative_stock_is_refused_by_default(api):
    error = adjust_stock(api, create_product(api, stock="1"), "-1.001", status=422)

    assert error["code"] == "insufficient_stock"


def test_company_setting_allows_negative_stock(api):
    product = create_product(api, stock="1")
    api.patch("/company", {"allowNegativeStock": True})

    adjust_stock(api, product, "-3")

    assert get_stock_qty(api, product) == "-2"


def test_increase_is_accepted_while_the_balance_stays_negative(api):
    api.patch("/company", {"allowNegativeStock": True})
    product = create_product(api, stock="-5")
    api.patch("/company", {"allowNegativeStock": False})

    adjust_stock(api, product, "2")

    assert get_stock_qty(api, product) == "-3"


def test_concurrent_first_receipts_share_one_balance_row(app, api):
    product = create_product(api)

    run_concurrently(*(partial(adjust_stock, api, product, qty) for qty in ("40", "60")))

    rows = execute_sql(
        app, "SELECT qty FROM stock_balances WHERE product_id = :id", id=product["id"]
    )
    assert rows == [(100,)]


def test_inactive_product_stays_transferable(api):
    product, destination = create_product(api, stock="5"), create_warehouse(api)
    api.patch(f"/products/{product['id']}", {"active": False})

    transfer_stock(api, product, "5", destination)

    assert get_stock_qty(api, product, warehouseId=destination["id"]) == "5"


@pytest.mark.parametrize(
    ("filters", "expected_qtys"),
    [
        ({"type": "adjust"}, ["10"]),
        ({"search": "profil"}, []),
        ({"to": "2001-01-01"}, []),
    ],
)
def test_movements_are_filtered(api, filters, expected_qtys):
    transfer_stock(api, create_product(api, stock="10"), "4", create_warehouse(api))

    movements = api.get("/stock/movements", **filters)["items"]

    assert [movement["qty"] for movement in movements] == expected_qtys


def test_date_range_of_movements_includes_its_last_day(api):
    create_product(api, stock="10")

    assert len(api.get("/stock/movements", to=get_business_date().isoformat())["items"]) == 1


@pytest.mark.parametrize(
    ("modules", "expected_fields"),
    [
        (["stock"], {"recentMovements"}),
        (["products"], {"salesPrice"}),
        (["production"], set()),
        (["production", "reports"], {"averageCost"}),
    ],
)
def test_overview_shows_each_module_only_its_fields(api, modules, expected_fields):
    product = create_product(api, salesPrice="10", stock="1")

    overview = create_member(api, *modules).get(f"/products/{product['id']}/overview")

    restricted_fields = {"recentMovements", "salesPrice", "averageCost"}
    assert restricted_fields & {*overview, *overview["product"]} == expected_fields


def test_overview_lists_the_balance_of_each_warehouse(api):
    product = create_product(api, stock="10")
    transfer_stock(api, product, "4", create_warehouse(api))

    balances = api.get(f"/products/{product['id']}/overview")["warehouses"]

    assert {row["warehouseName"]: row["qty"] for row in balances} == {
        "Ana Depo": "6",
        "Mamul Deposu": "4",
    }
