"""Creates customer orders through the API."""

from tests.support.master_data import create_account, create_product


def create_cabinet(api, **values):
    """Create a finished product that sells for 750 unless values differ."""
    defaults = {"name": "Pano Kabini", "unit": "pcs", "type": "finished", "salesPrice": "750"}
    return create_product(api, **defaults | values)


def create_customer(api, name="Örnek Elektrik"):
    return create_account(api, "customer", name=name)


def build_line(product, qty, **values):
    return {"productId": product["id"], "qty": qty, **values}


def create_order(api, *lines, account=None, status=None, **values):
    """Create an order of lines (build_line), for a new customer unless account is given."""
    body = {
        "accountId": (account or create_customer(api))["id"],
        "dueDate": "2099-01-01",
        "lines": lines,
    }
    return api.post("/orders", body | values, status=status)


def get_order(api, order):
    return api.get(f"/orders/{order['id']}")
