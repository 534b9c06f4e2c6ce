"""Creates, receives and reverses purchase orders through the API."""

from tests.support.master_data import create_account, create_product


def build_purchase_line(product, qty="100", unit_price="10"):
    return {"productId": product["id"], "qty": qty, "unitPrice": unit_price}


def create_purchase(api, product=None, qty="100", unit_price="10", *, status=None, **values):
    """Order one line, or the given lines, from a new supplier unless values has accountId."""
    if "lines" not in values:
        values["lines"] = [build_purchase_line(product or create_product(api), qty, unit_price)]
    if "accountId" not in values:
        values["accountId"] = create_account(api)["id"]
    return api.post("/purchases", {"warehouseId": api.warehouse_id} | values, status=status)


def build_receipt(purchase, *qtys):
    lines = zip(purchase["lines"], qtys, strict=False)
    return {"lines": [{"lineId": line["id"], "qty": qty} for line, qty in lines]}


def receive_purchase(api, purchase, *qtys, status=None, key=None, **values):
    """Receive qtys on the order's first lines."""
    body = build_receipt(purchase, *qtys) | values
    return api.post(f"/purchases/{purchase['id']}/receive", body, status=status, key=key)


def get_purchase(api, purchase):
    return api.get(f"/purchases/{purchase['id']}")


def reverse_delivery(api, delivery, *qtys, status=None):
    """Reverse qtys on the delivery's first lines, or all of it."""
    body = {"reason": "Yanlış giriş"}
    if qtys:
        lines = zip(delivery["lines"], qtys, strict=False)
        body["lines"] = [{"lineId": line["lineId"], "qty": qty} for line, qty in lines]
    return api.post(f"/deliveries/{delivery['id']}/reverse", body, status=status)


def get_supplier_balance(api, order):
    return api.get(f"/accounts/{order['accountId']}")["balance"]
