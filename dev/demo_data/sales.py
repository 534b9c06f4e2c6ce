"""Customer orders, their shipments from Mamul Deposu, counter sales and returns."""

from decimal import Decimal

from demo_data.catalog import ACCOUNTS
from demo_data.workshop import Json, Workshop

WAREHOUSE_NAME = "Mamul Deposu"
VAT_RATE = "20"
# The quantities in which each product is ordered.
ORDER_QTYS = {
    "MM-001": [10, 15, 20, 30],
    "MM-002": [60, 100, 150, 200],
    "MM-003": [2, 3, 4],
    "MM-004": [50, 80, 120],
}
CUSTOMER_PRODUCTS = {
    "Örnek Elektrik A.Ş.": ["MM-001", "MM-004"],
    "Örnek Otomasyon": ["MM-001", "MM-003", "MM-004"],
    "Örnek Raf Sistemleri": ["MM-002", "MM-003"],
    "Örnek Yapı Market": ["MM-002", "MM-004"],
}
SHIPMENT_DELAY_DAYS = 5


def simulate_day(workshop: Workshop) -> None:
    _ship_due_orders(workshop)
    if workshop.days_ago % 4 == 1:
        order = _create_order(workshop, due_in_days=SHIPMENT_DELAY_DAYS + 2)
        ship_days_ago = workshop.days_ago - SHIPMENT_DELAY_DAYS
        workshop.open_documents["orders"].append(order | {"shipDaysAgo": ship_days_ago})
    if workshop.days_ago % 6 == 2:
        _sell_from_stock(workshop)
    if workshop.days_ago == 0:
        _create_pending_documents(workshop)


def _create_order(workshop: Workshop, due_in_days: int, **values: str) -> Json:
    random = workshop.create_random(f"order:{due_in_days}")
    customer_name = random.choice(ACCOUNTS["customer"])
    codes = random.sample(CUSTOMER_PRODUCTS[customer_name], random.randint(1, 2))
    lines = [
        {"productId": workshop.products[code]["id"], "qty": str(random.choice(ORDER_QTYS[code]))}
        for code in codes
    ]
    body = {
        "accountId": workshop.accounts[customer_name]["id"],
        "dueDate": workshop.get_date(due_in_days),
        "lines": lines,
    }
    order: Json = workshop.clients["sales"].post("/orders", body | values)
    return order


def _ship_due_orders(workshop: Workshop) -> None:
    """Ship what the stock allows. An old order's remainder is waived; a recent one's stays open."""
    orders = workshop.open_documents["orders"]
    for order in [item for item in orders if item["shipDaysAgo"] >= workshop.days_ago]:
        orders.remove(order)
        receipt = _ship_order(workshop, order)
        path = f"/orders/{order['id']}"
        if workshop.days_ago > 14 and workshop.clients["sales"].get(path)["isPending"]:
            _end_order(workshop, path, has_shipment=receipt is not None)


def _end_order(workshop: Workshop, path: str, has_shipment: bool) -> None:
    client = workshop.clients["sales"]
    if has_shipment or client.get(path)["status"] != "open":
        client.post(f"{path}/close", {"reason": "Müşteri kalandan vazgeçti"})
    else:
        client.post(f"{path}/cancel", {"reason": "Termin tutmadı"})


def _ship_order(workshop: Workshop, order: Json, share: Decimal = Decimal(1)) -> Json | None:
    lines = []
    for line in order["lines"]:
        qty = _limit_to_stock(workshop, line["product"]["code"], Decimal(line["qty"]) * share)
        if qty:
            lines.append(
                {"productId": line["productId"], "orderLineId": line["id"], "qty": str(qty)}
            )
    return _create_receipt(workshop, order["accountId"], lines) if lines else None


def _sell_from_stock(workshop: Workshop) -> None:
    random = workshop.create_random("sale")
    code = random.choice(["MM-002", "MM-004"])
    qty = _limit_to_stock(workshop, code, Decimal(random.choice([12, 20, 30])))
    if not qty:
        return
    line = {"productId": workshop.products[code]["id"], "qty": str(qty)}
    receipt = _create_receipt(workshop, workshop.accounts["Örnek Yapı Market"]["id"], [line])
    if workshop.days_ago % 18 == 2:
        returned_line = {"lineId": receipt["lines"][0]["id"], "qty": str(min(qty, 2))}
        workshop.clients["sales"].post(
            f"/sales-receipts/{receipt['id']}/reverse",
            {"reason": "Nakliyede hasar gördü", "lines": [returned_line]},
        )


def _create_pending_documents(workshop: Workshop) -> None:
    """Leave an overdue, partly shipped order, an order with work orders, and a draft."""
    _ship_order(workshop, _create_order(workshop, due_in_days=-2), share=Decimal("0.5"))
    order = _create_order(workshop, due_in_days=12, note="Paletli ve streçli teslim edilecek.")
    line = order["lines"][0]
    workshop.clients["supervisor"].post(
        "/work-orders",
        {
            "productId": line["productId"],
            "qty": line["qty"],
            "orderLineId": line["id"],
            "warehouseId": workshop.warehouses["Ana Depo"]["id"],
            "outputWarehouseId": workshop.warehouses[WAREHOUSE_NAME]["id"],
        },
    )
    draft_line = {"productId": workshop.products["MM-002"]["id"], "qty": "24"}
    customer = workshop.accounts["Örnek Raf Sistemleri"]
    _create_receipt(workshop, customer["id"], [draft_line], post_now=False)


def _limit_to_stock(workshop: Workshop, code: str, qty: Decimal) -> int:
    return int(min(qty, workshop.get_stock_qty(code, WAREHOUSE_NAME)))


def _create_receipt(
    workshop: Workshop, account_id: str, lines: list[Json], post_now: bool = True
) -> Json:
    body = {
        "accountId": account_id,
        "warehouseId": workshop.warehouses[WAREHOUSE_NAME]["id"],
        "vatRate": VAT_RATE,
        "lines": lines,
        "postNow": post_now,
    }
    receipt: Json = workshop.clients["sales"].post("/sales-receipts", body)
    return receipt
