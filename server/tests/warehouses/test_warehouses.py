from tests.support.master_data import create_product


def test_empty_warehouse_can_be_deactivated(api):
    assert api.patch(f"/warehouses/{api.warehouse_id}", {"active": False})["active"] is False


def test_detail_says_whether_the_warehouse_holds_stock(api):
    create_product(api, stock="1")
    empty_warehouse = api.post("/warehouses", {"name": "Boş Depo"})

    assert api.get(f"/warehouses/{api.warehouse_id}")["hasStock"] is True
    assert api.get(f"/warehouses/{empty_warehouse['id']}")["hasStock"] is False


def test_warehouse_with_stock_cannot_be_deactivated(api):
    create_product(api, stock="1")

    error = api.patch(f"/warehouses/{api.warehouse_id}", {"active": False}, status=409)

    assert error["code"] == "warehouse_not_empty"
