"""Orders the raw materials that run low, and receives them a few days later."""

from decimal import Decimal

from demo_data.catalog import RAW_MATERIALS
from demo_data.delivery_notes import build_attachments
from demo_data.workshop import HISTORY_DAY_COUNT, Json, Workshop

# supplier: {code: lot size}. A material is reordered when it falls below its opening stock.
LOT_SIZES = {
    "Örnek Sac Ticaret": {"HM-001": 1000, "HM-003": 400},
    "Örnek Cıvata": {"HM-002": 2000, "HM-005": 2000, "HM-006": 200},
    "Örnek Boya Kimya": {"HM-007": 25},
    "Örnek Profil Çelik": {"HM-004": 300},
}
OPENING_QTYS = {code: Decimal(qty) for code, *_, qty, _cost in RAW_MATERIALS}
OPENING_PRICES = {code: Decimal(cost) for code, *_, cost in RAW_MATERIALS}
DAILY_PRICE_INCREASE = Decimal("0.0008")
REVIEW_INTERVAL_DAYS = 4
LAST_REVIEW_DAYS_AGO = 8
PARTIAL_RECEIPT_PROBABILITY = 0.25


def simulate_day(workshop: Workshop) -> None:
    _receive_due_orders(workshop)
    if workshop.days_ago >= LAST_REVIEW_DAYS_AGO and workshop.days_ago % REVIEW_INTERVAL_DAYS == 0:
        _order_low_materials(workshop)
    if workshop.days_ago == 0:
        _leave_pending_orders(workshop)


def _order_low_materials(workshop: Workshop) -> None:
    pending_orders = workshop.open_documents["purchases"]
    stock = workshop.admin.get("/stock", warehouseId=workshop.warehouses["Ana Depo"]["id"])
    supply_qtys = dict.fromkeys(workshop.products, Decimal(0))
    supply_qtys.update({item["productCode"]: Decimal(item["qty"]) for item in stock["items"]})
    for order in pending_orders:
        for line in order["lines"]:
            supply_qtys[line["product"]["code"]] += Decimal(line["remainingQty"])
    for supplier, lot_sizes in LOT_SIZES.items():
        qtys = {
            code: lot_size * (1 + int(OPENING_QTYS[code] - supply_qtys[code]) // lot_size)
            for code, lot_size in lot_sizes.items()
            if supply_qtys[code] < OPENING_QTYS[code]
        }
        if qtys:
            lead_days = workshop.create_random(supplier).randint(1, 3)
            pending_orders.append(_create_order(workshop, supplier, qtys, lead_days))


def _receive_due_orders(workshop: Workshop) -> None:
    pending_orders = []
    for order in workshop.open_documents["purchases"]:
        if order["dueDate"] <= workshop.get_date():
            random = workshop.create_random(order["no"])
            is_partial = order["status"] == "open" and random.random() < PARTIAL_RECEIPT_PROBABILITY
            order = _receive_order(workshop, order, Decimal("0.6") if is_partial else Decimal(1))
        if order["status"] != "received":
            pending_orders.append(order)
    workshop.open_documents["purchases"] = pending_orders


def _leave_pending_orders(workshop: Workshop) -> None:
    """Leave one order in each state, and a mistyped receipt with its reversal."""
    paint_order = _create_order(workshop, "Örnek Boya Kimya", {"HM-007": 100}, 5)
    _receive_order(workshop, paint_order, Decimal("0.8"))

    profile_order = _create_order(workshop, "Örnek Profil Çelik", {"HM-004": 120}, 7)
    cancellation = {"reason": "Tedarikçide bu ölçü kalmamış"}
    workshop.clients["sales"].post(f"/purchases/{profile_order['id']}/cancel", cancellation)

    _create_order(
        workshop, "Örnek Cıvata", {"HM-002": 2000, "HM-005": 1000, "HM-006": 50, "HM-009": 15}, -2
    )

    sheet_order = _create_order(workshop, "Örnek Sac Ticaret", LOT_SIZES["Örnek Sac Ticaret"], 2)
    delivery = _receive_order(workshop, sheet_order, Decimal("0.64"))["deliveries"][0]
    reversal = {"reason": "Miktarlar yanlış girildi"}
    workshop.clients["warehouse"].post(f"/deliveries/{delivery['id']}/reverse", reversal)
    _receive_order(workshop, sheet_order, Decimal("0.46"))


def _create_order(workshop: Workshop, supplier: str, qtys: dict[str, int], lead_days: int) -> Json:
    price_factor = 1 + DAILY_PRICE_INCREASE * (HISTORY_DAY_COUNT - workshop.days_ago)
    lines = [
        {
            "productId": workshop.products[code]["id"],
            "qty": str(qty),
            "unitPrice": f"{OPENING_PRICES[code] * price_factor:.2f}",
        }
        for code, qty in qtys.items()
    ]
    return workshop.clients["sales"].post(
        "/purchases",
        {
            "accountId": workshop.accounts[supplier]["id"],
            "warehouseId": workshop.warehouses["Ana Depo"]["id"],
            "dueDate": workshop.get_date(lead_days),
            "vatRate": "20",
            "lines": lines,
        },
    )


def _receive_order(workshop: Workshop, order: Json, share: Decimal) -> Json:
    lines = [
        {"lineId": line["id"], "qty": f"{Decimal(line['remainingQty']) * share:.0f}"}
        for line in order["lines"]
    ]
    receipt = {"lines": lines, **build_attachments(workshop, order)}
    return workshop.clients["warehouse"].post(f"/purchases/{order['id']}/receive", receipt)
