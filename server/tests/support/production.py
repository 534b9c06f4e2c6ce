"""Creates recipes, work orders and entries through the API."""

from uuid import uuid4

from tests.support.master_data import create_product


def create_assembly(api, *lines, steps=(), **values):
    """Create a finished product from (component, qty_per_unit[, step_seq]) lines and step names."""
    defaults = {"code": f"MM-{uuid4().hex[:8]}", "name": "Pano", "unit": "pcs", "type": "finished"}
    product = create_product(api, **defaults | values)
    recipe = {
        "lines": [build_recipe_line(*line) for line in lines],
        "steps": [{"name": name} for name in steps],
    }
    api.put(f"/products/{product['id']}/recipe", recipe)
    return product


def build_recipe_line(component, qty_per_unit, step_seq=1):
    return {"componentId": component["id"], "qtyPerUnit": qty_per_unit, "stepSeq": step_seq}


def create_work_order(api, product, qty="10", *, status=None, **values):
    body = {"productId": product["id"], "qty": qty, "warehouseId": api.warehouse_id} | values
    return api.post("/work-orders", body, status=status)


def get_work_order(api, work_order):
    return api.get(f"/work-orders/{work_order['id']}")


def start_card(api, card, *, status=None):
    return api.post(f"/operation-cards/{card['id']}/start", status=status)


def submit_entry(api, work_order, good_qty, scrap_qty="0", *, seq=1, status=None, **values):
    card_id = work_order["cards"][seq - 1]["id"]
    body = {"cardId": card_id, "goodQty": good_qty, "scrapQty": scrap_qty} | values
    return api.post("/production-entries", body, status=status)


def approve_entry(api, entry, **options):
    return api.post(f"/production-entries/{entry['id']}/approve", **options)


def reverse_entry(api, entry, **options):
    return api.post(f"/production-entries/{entry['id']}/reverse", {"reason": "Hatalı"}, **options)


def produce_output(api, work_order, good_qty, scrap_qty="0", **options):
    """Submit an entry and approve it."""
    return approve_entry(api, submit_entry(api, work_order, good_qty, scrap_qty, **options))


def close_work_order(api, work_order, **options):
    return api.post(f"/work-orders/{work_order['id']}/close", {"reason": "Sac bitti"}, **options)
