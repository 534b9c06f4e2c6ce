"""Weekly transfers to the shop floor, its consumption, and a monthly count."""

from decimal import Decimal

from demo_data.workshop import Json, Workshop

STORE = "Ana Depo"
SHOP_FLOOR = "Üretim Sahası"
# code: quantity per transfer
SHOP_FLOOR_SUPPLIES = {"HM-001": "12.5", "HM-002": "40", "HM-004": "6"}
# code: what a count finds missing
COUNT_LOSSES = {"HM-001": "6.5", "HM-002": "14", "HM-003": "0", "HM-005": "0", "HM-006": "0"}


def simulate_day(workshop: Workshop) -> None:
    if workshop.days_ago % 8 == 0:
        _transfer_supplies(workshop)
    if workshop.days_ago % 16 == 5:
        _write_off_supplies(workshop)
    if workshop.days_ago % 29 in (1, 2):
        _count_warehouse(workshop, STORE if workshop.days_ago % 29 == 1 else SHOP_FLOOR)


def _transfer_supplies(workshop: Workshop) -> None:
    lines = [
        {"productId": workshop.products[code]["id"], "qty": qty}
        for code, qty in SHOP_FLOOR_SUPPLIES.items()
        if workshop.get_stock_qty(code) >= Decimal(qty)
    ]
    destination_id = workshop.warehouses[SHOP_FLOOR]["id"]
    _post_document(workshop, STORE, lines, type="transfer", toWarehouseId=destination_id)


def _write_off_supplies(workshop: Workshop) -> None:
    lines = [
        {"productId": workshop.products[code]["id"], "qty": f"-{qty}"}
        for code, qty in SHOP_FLOOR_SUPPLIES.items()
        if workshop.get_stock_qty(code, SHOP_FLOOR) >= Decimal(qty)
    ]
    _post_document(workshop, SHOP_FLOOR, lines, type="adjust", reason="Kalıp ve aparat yapımı")


def _post_document(
    workshop: Workshop, warehouse_name: str, lines: list[Json], **values: str
) -> None:
    if lines:
        body = {"warehouseId": workshop.warehouses[warehouse_name]["id"], "lines": lines, **values}
        workshop.clients["warehouse"].post("/stock/movements", body)


def _count_warehouse(workshop: Workshop, warehouse_name: str) -> None:
    losses = COUNT_LOSSES if warehouse_name == STORE else dict.fromkeys(SHOP_FLOOR_SUPPLIES, "0")
    lines = []
    for code, loss in losses.items():
        qty = workshop.get_stock_qty(code, warehouse_name)
        counted_qty = max(qty - Decimal(loss), 0)
        product_id = workshop.products[code]["id"]
        lines.append(
            {"productId": product_id, "basedOnQty": str(qty), "countedQty": str(counted_qty)}
        )
    body = {"warehouseId": workshop.warehouses[warehouse_name]["id"], "lines": lines}
    workshop.clients["warehouse"].post("/stock/counts", body)
