from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
import time_machine

from tests.support.accounts import get_ledger
from tests.support.api import create_company
from tests.support.master_data import adjust_stock, create_product, create_warehouse, transfer_stock
from tests.support.orders import build_line
from tests.support.purchasing import (
    create_purchase,
    get_supplier_balance,
    receive_purchase,
    reverse_delivery,
)
from tests.support.sales import create_draft, create_sale, reverse_receipt
from tests.support.subcontracting import create_subcontract, send_subcontract
from tezgah.reports import services


def get_total(api, subject, group_by, **query):
    [total] = api.get(f"/reports/{subject}", groupBy=group_by, **query)["totals"]
    return total


def list_amounts(api, subject, group_by):
    items = api.get(f"/reports/{subject}", groupBy=group_by)["items"]
    return [(item["name"] or item["key"], item["amount"]) for item in items]


def create_costed_product(api, **values):
    product = create_product(api, **values)
    adjust_stock(api, product, "100", unitCost="20")
    return product


@pytest.mark.parametrize("group_by", ["day", "supplier", "product"])
def test_purchases_are_net_of_reversals_and_without_vat(api, group_by):
    purchase = create_purchase(api, qty="1000", unit_price="28.45", vatRate="20")
    [delivery] = receive_purchase(api, purchase, "640")["deliveries"]
    reverse_delivery(api, delivery, "180")

    assert get_total(api, "purchasing", group_by)["amount"] == "13087.00"


def test_partial_deliveries_add_up_to_the_suppliers_balance(api):
    purchase = create_purchase(api, qty="1.5", unit_price="10.01")
    for _ in range(3):
        receive_purchase(api, purchase, "0.5")

    assert get_supplier_balance(api, purchase) == "-15.02"
    assert get_total(api, "purchasing", "supplier")["amount"] == "15.02"


def test_deliveries_left_after_a_reversal_add_up_to_the_suppliers_balance(api):
    purchase = create_purchase(api, qty="1", unit_price="10.01")
    receive_purchase(api, purchase, "0.5")
    first_delivery, _ = receive_purchase(api, purchase, "0.5")["deliveries"]

    reverse_delivery(api, first_delivery)

    assert get_supplier_balance(api, purchase) == "-5.01"
    assert get_total(api, "purchasing", "supplier")["amount"] == "5.01"


def test_days_add_up_to_the_suppliers_balance(app):
    with time_machine.travel(datetime(2027, 2, 17, 9, tzinfo=UTC)) as clock:
        api = create_company(app)
        purchase = create_purchase(api, qty="1.5", unit_price="10.01")
        for _ in range(3):
            clock.shift(timedelta(days=1))
            deliveries = receive_purchase(api, purchase, "0.5")["deliveries"]
        reverse_delivery(api, deliveries[0], "0.25")

        amounts = [
            Decimal(get_total(api, "purchasing", "supplier", **{"from": day, "to": day})["amount"])
            for day in ("2027-02-18", "2027-02-19", "2027-02-20")
        ]

        assert sum(amounts) == -Decimal(get_supplier_balance(api, purchase)) == Decimal("12.51")


def test_posting_at_half_past_one_is_dated_in_istanbul(app):
    with time_machine.travel(datetime(2027, 2, 17, 22, 30, tzinfo=UTC)):
        api = create_company(app)
        purchase = receive_purchase(api, create_purchase(api), "1")

        [day] = api.get("/reports/purchasing", groupBy="day")["items"]
        [entry] = get_ledger(api, {"id": purchase["accountId"]})["items"]

    assert (day["key"], entry["date"]) == ("2027-02-18", "2027-02-18")


@pytest.mark.parametrize("group_by", ["day", "customer", "product"])
def test_sales_and_margin_are_net_of_reversals_and_drafts(api, group_by):
    line = build_line(create_costed_product(api), "10", unitPrice="50")
    reverse_receipt(api, create_sale(api, line, vatRate="20"), "4")
    create_draft(api, line)

    total = get_total(api, "sales", group_by)

    assert (total["amount"], total["margin"], total["marginRate"]) == ("300.00", "180.00", "60")


def test_margin_without_a_cost_is_unknown_not_the_whole_price(api):
    create_sale(api, build_line(create_product(api, stock="10"), "10", unitPrice="50"))

    total = get_total(api, "sales", "product")

    assert (total["margin"], total["unknownCostCount"]) == (None, 1)


def test_stock_value_covers_each_warehouse_and_the_subcontractors(api, other_api):
    create_costed_product(other_api)
    product = create_costed_product(api)
    transfer_stock(api, product, "30", create_warehouse(api))
    send_subcontract(api, create_subcontract(api, product, create_product(api), sentQty="10"))

    assert list_amounts(api, "stock", "warehouse") == [
        ("Ana Depo", "1200.00"),
        ("Mamul Deposu", "600.00"),
        ("none", "200.00"),
    ]


def test_stock_value_without_a_cost_is_unknown_not_zero(api):
    create_costed_product(api, category="Sac")
    create_product(api, category="Boya", stock="5")

    assert list_amounts(api, "stock", "category") == [("Sac", "2000.00"), ("Boya", None)]


def test_records_of_a_group_continue_on_the_next_page(api):
    for code in ("HM-001", "HM-002"):
        create_costed_product(api, code=code, category="Sac")
    query = {"subject": "stock", "groupBy": "category", "key": "Sac", "limit": 1}

    cursor = api.get("/reports/records", **query)["nextCursor"]

    assert api.get("/reports/records", **query, cursor=cursor)["items"][0]["no"] == "HM-001"


def test_total_covers_the_groups_beyond_the_ranking(api, monkeypatch):
    monkeypatch.setattr(services, "MAX_RANKED_COUNT", 1)
    create_costed_product(api, name="Boya")
    adjust_stock(api, create_costed_product(api, name="Sac"), "50")

    report = api.get("/reports/stock", groupBy="product")

    assert [(item["name"], item["qty"], item["unit"]) for item in report["items"]] == [
        ("Sac", "150", "kg")
    ]
    assert (report["totals"][0]["amount"], report["groupCount"]) == ("5000.00", 2)


def test_record_with_several_days_is_listed_once_on_its_last(app):
    with time_machine.travel(datetime(2027, 2, 17, 9, tzinfo=UTC)) as clock:
        api = create_company(app)
        purchase = create_purchase(api, qty="3", unit_price="10")
        receive_purchase(api, purchase, "1")
        clock.shift(timedelta(days=1))
        receive_purchase(api, purchase, "2")

        query = {"subject": "purchasing", "groupBy": "supplier", "key": purchase["accountId"]}
        [record] = api.get("/reports/records", **query)["items"]

    assert (record["date"], record["amount"]) == ("2027-02-18", "30.00")


def test_group_without_a_key_has_its_records(api):
    product = create_costed_product(api)
    send_subcontract(api, create_subcontract(api, product, create_product(api), sentQty="10"))

    records = api.get("/reports/records", subject="stock", groupBy="warehouse", key="none")

    assert [record["amount"] for record in records["items"]] == ["200.00"]


@pytest.mark.parametrize("group_by", ["day", "customer"])
def test_key_of_another_type_is_refused(api, group_by):
    error = api.get("/reports/records", subject="sales", groupBy=group_by, key="Sac", status=422)

    assert error["details"]["fields"] == {"key": "invalid"}
