from tests.support.master_data import create_product


def test_empty_warehouse_can_be_deactivated(api):
    assert api.patch(f"/warehouses/{api.warehouse_id}", {"active": False})["active"] is False


def test_warehouse_with_stock_cannot_be_deactivated(api):
    create_product(api, stock="1")

    error = api.patch(f"/warehouses/{api.warehouse_id}", {"active": False}, status=409)

    assert error["code"] == "warehouse_not_empty"
