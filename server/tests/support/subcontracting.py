"""Creates, sends, receives and closes subcontract orders through the API."""

from tests.support.master_data import create_account


def create_subcontract(api, sent_product, return_product, *, status=None, **values):
    """Draft 100 of sent_product for 50 of return_product, at 35,00 each, unless values differ."""
    defaults = {
        "accountId": values.get("accountId") or create_account(api, "subcontractor")["id"],
        "warehouseId": api.warehouse_id,
        "sentProductId": sent_product["id"],
        "sentQty": "100",
        "returnProductId": return_product["id"],
        "expectedQty": "50",
        "unitFee": "35",
    }
    return api.post("/subcontracts", defaults | values, status=status)


def get_subcontract(api, order):
    return api.get(f"/subcontracts/{order['id']}")


def send_subcontract(api, order, *, status=None, **values):
    return api.post(f"/subcontracts/{order['id']}/send", values, status=status)


def receive_subcontract(api, order, qty, *, status=None, **values):
    return api.post(f"/subcontracts/{order['id']}/receive", {"qty": qty} | values, status=status)


def close_subcontract(api, order, *, status=None, **values):
    body = {"reason": "Kalanı dönmeyecek"} | values
    return api.post(f"/subcontracts/{order['id']}/close", body, status=status)


def get_at_subcontractor_qty(api, product):
    return api.get("/stock", productId=product["id"])["items"][0]["atSubcontractorQty"]
