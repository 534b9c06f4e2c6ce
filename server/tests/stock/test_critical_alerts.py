import pytest

from tests.support.api import create_member
from tests.support.master_data import adjust_stock, create_product, create_warehouse, transfer_stock
from tests.support.notifications import (
    count_notifications,
    list_notifications,
)


@pytest.fixture
def product(api):
    return create_product(api, criticalLevel="20", stock="25")


def test_reaching_the_level_alerts_with_the_remaining_quantity(api, product):
    adjust_stock(api, product, "-5")

    [alert] = list_notifications(api)

    assert alert["title"] == "Kritik stok: DKP Sac"
    assert alert["body"] == "Kalan 20 kg · Kritik seviye 20 kg"


def test_product_alerts_once_while_it_stays_critical(api, product):
    for qty in ("-6", "-3", "4", "-1"):
        adjust_stock(api, product, qty)

    assert count_notifications(api) == 1


def test_rising_above_the_level_rearms_the_alert(api, product):
    for qty in ("-6", "1.001", "-1"):
        adjust_stock(api, product, qty)

    assert count_notifications(api) == 2


def test_raising_the_level_above_the_total_alerts(api, product):
    api.patch(f"/products/{product['id']}", {"criticalLevel": "30"})

    assert count_notifications(api) == 1


def test_lowering_the_level_below_the_total_rearms_the_alert(api, product):
    adjust_stock(api, product, "-6")
    api.patch(f"/products/{product['id']}", {"criticalLevel": "10"})

    adjust_stock(api, product, "-9")

    assert count_notifications(api) == 2


def test_transfer_never_alerts(api, product):
    transfer_stock(api, product, "25", create_warehouse(api))

    assert count_notifications(api) == 0


def test_empty_level_never_alerts(api):
    adjust_stock(api, create_product(api, stock="5"), "-5")

    assert count_notifications(api) == 0


def test_only_holders_of_the_stock_module_are_alerted(api, product):
    clerk, seller = create_member(api, "stock"), create_member(api, "sales")

    adjust_stock(clerk, product, "-6")

    assert [count_notifications(member) for member in (api, clerk, seller)] == [1, 1, 0]


def test_critical_products_are_listed_first(api, product):
    create_product(api, name="Alüminyum")
    adjust_stock(api, product, "-6")

    assert [item["isCritical"] for item in api.get("/stock")["items"]] == [True, False]


def test_summary_counts_only_the_critical_products_of_the_own_company(api, other_api, product):
    create_product(api, criticalLevel="1")
    create_product(other_api, criticalLevel="1")

    assert api.get("/stock/summary") == {"criticalCount": 1}
