import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.database import count_statements, execute_sql
from tests.support.master_data import (
    adjust_stock,
    create_product,
    create_warehouse,
    get_stock_qty,
    reverse_document,
    transfer_stock,
)


def test_transfer_moves_stock_between_warehouses(api):
    product, destination = create_product(api, stock="10"), create_warehouse(api)

    transfer_stock(api, product, "2.5", destination)

    assert get_stock_qty(api, product, warehouseId=api.warehouse_id) == "7.5"
    assert get_stock_qty(api, product, warehouseId=destination["id"]) == "2.5"


def test_shortfall_names_product_warehouse_and_quantities(api):
    product = create_product(api, stock="10")

    error = transfer_stock(api, product, "12", create_warehouse(api), status=422)

    assert error["details"]["shortfalls"] == [
        {
            "productId": product["id"],
            "productName": "DKP Sac",
            "unit": "kg",
            "warehouseId": api.warehouse_id,
            "warehouseName": "Ana Depo",
            "requiredQty": "12",
            "availableQty": "10",
        }
    ]


def test_refused_posting_uses_no_number(api):
    product = create_product(api)
    adjust_stock(api, product, "-1", status=422)

    assert adjust_stock(api, product, "1")["no"].endswith("-0001")


def test_reversal_restores_the_balance(api):
    product = create_product(api, stock="10")
    document = adjust_stock(api, product, "-4")

    reverse_document(api, document)

    assert get_stock_qty(api, product) == "10"


def test_document_is_reversed_once(api):
    document = adjust_stock(api, create_product(api, stock="10"), "1")
    reverse_document(api, document)

    assert reverse_document(api, document, status=409)["code"] == "already_reversed"


def test_movement_pages_run_from_newest_to_oldest(api):
    product = create_product(api, stock="10")
    adjust_stock(api, product, "-4")

    first_page = api.get("/stock/movements", limit=1)
    second_page = api.get("/stock/movements", limit=1, cursor=first_page["nextCursor"])

    assert [item["qty"] for item in first_page["items"] + second_page["items"]] == ["-4", "10"]


def test_database_refuses_to_change_a_movement(app):
    with pytest.raises(DBAPIError, match="append-only"):
        execute_sql(app, "UPDATE stock_movements SET qty = 1")


def test_statement_count_does_not_grow_with_lines(app, api):
    def count_adjustment_statements(line_count):
        products = [create_product(api, criticalLevel="5") for _ in range(line_count)]
        lines = [{"productId": product["id"], "qty": "1"} for product in products]
        body = {"type": "adjust", "warehouseId": api.warehouse_id, "reason": "x", "lines": lines}
        return count_statements(app, lambda: api.post("/stock/movements", body))

    assert count_adjustment_statements(2) == count_adjustment_statements(12)
