"""Creates master data and stock through the API."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.support.api import read_json
from tests.support.database import execute_sql


def create_product(api, *, stock=None, **values):
    """Create a raw material in kg unless values differ, with stock in api.warehouse_id."""
    defaults = {"code": f"HM-{uuid4().hex[:8]}", "name": "DKP Sac", "unit": "kg", "type": "raw"}
    product = api.post("/products", defaults | values)
    if stock:
        adjust_stock(api, product, stock)
    return product


def create_warehouse(api, name="Mamul Deposu"):
    return api.post("/warehouses", {"name": name})


def create_account(api, kind="supplier", **values):
    return api.post("/accounts", {"name": "Örnek Ticaret", "kind": kind} | values)


def adjust_stock(api, product, qty, *, status=None, **line_values):
    body = {
        "type": "adjust",
        "warehouseId": api.warehouse_id,
        "reason": "Açılış",
        "lines": [{"productId": product["id"], "qty": qty, **line_values}],
    }
    return api.post("/stock/movements", body, status=status)


def transfer_stock(api, product, qty, to_warehouse, *, status=None):
    body = {
        "type": "transfer",
        "warehouseId": api.warehouse_id,
        "toWarehouseId": to_warehouse["id"],
        "lines": [{"productId": product["id"], "qty": qty}],
    }
    return api.post("/stock/movements", body, status=status)


def post_count(api, *lines, status=None):
    return api.post("/stock/counts", build_count(api, *lines), status=status)


def build_count(api, *lines):
    """Each line is (product, based_on_qty, counted_qty)."""
    return {
        "warehouseId": api.warehouse_id,
        "lines": [
            {"productId": product["id"], "basedOnQty": based_on_qty, "countedQty": counted_qty}
            for product, based_on_qty, counted_qty in lines
        ],
    }


def reverse_document(api, document, *, status=None):
    path = f"/stock/documents/{document['id']}/reverse"
    return api.post(path, {"reason": "Yanlış giriş"}, status=status)


def get_stock_qty(api, product, **filters):
    return api.get("/stock", productId=product["id"], **filters)["items"][0]["qty"]


def get_average_cost(api, product):
    """Return the stored cost, which the API would round to two places."""
    statement = "SELECT average_cost FROM products WHERE id = :id"
    return execute_sql(api.app, statement, id=product["id"])[0][0]


def get_account_balance(api, account):
    return api.get(f"/accounts/{account['id']}")["balance"]


def encode_image(size=(40, 30), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, "grey").save(output, image_format, **options)
    return output.getvalue()


def upload_photo(api, content=None, *, status=None):
    upload = (BytesIO(content or encode_image()), "photo.jpg")
    return read_json(api.send("POST", "/media", data={"file": upload}), status)
