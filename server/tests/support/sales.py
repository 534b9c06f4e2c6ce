"""Creates, posts and reverses sales receipts through the API."""

from tests.support.orders import create_customer


def create_draft(api, *lines, account=None, status=None, **values):
    """Create a draft of lines (build_line), for a new customer unless account is given."""
    body = {
        "accountId": (account or create_customer(api))["id"],
        "warehouseId": api.warehouse_id,
        "lines": lines,
    }
    return api.post("/sales-receipts", body | values, status=status)


def post_receipt(api, receipt, **options):
    return api.post(f"/sales-receipts/{receipt['id']}/post", **options)


def create_sale(api, *lines, **options):
    """Create and post a receipt in one request."""
    return create_draft(api, *lines, postNow=True, **options)


def build_shipment_line(order_line, qty, **values):
    return {
        "productId": order_line["productId"],
        "orderLineId": order_line["id"],
        "qty": qty,
        **values,
    }


def ship_order(api, order, qty, *, status=None, **line_values):
    """Post a receipt for qty of the order's first line."""
    line = build_shipment_line(order["lines"][0], qty, **line_values)
    return create_sale(api, line, account={"id": order["accountId"]}, status=status)


def reverse_receipt(api, receipt, qty=None, *, status=None):
    """Reverse qty of the receipt's first line, or everything."""
    body = {"reason": "Yanlış giriş"}
    if qty is not None:
        body["lines"] = [{"lineId": receipt["lines"][0]["id"], "qty": qty}]
    return api.post(f"/sales-receipts/{receipt['id']}/reverse", body, status=status)
