"""Sends uncoated bodies (YM-001) to powder coating, and takes them back coated (YM-002)."""

from decimal import Decimal

from demo_data.delivery_notes import build_attachments
from demo_data.workshop import Json, Workshop

DISPATCH_INTERVAL_DAYS = 4
LEAD_DAYS = 3
MIN_BATCH_QTY = 20
MAX_BATCH_QTY = 200
LOSS_PROBABILITY = 0.25
# The first order that is due within the last OVERDUE_DAY_COUNT days returns only in part.
OVERDUE_DAY_COUNT = 14


def simulate_day(workshop: Workshop) -> None:
    due_orders = [
        order
        for order in workshop.open_documents["subcontracts"]
        if order["dueDate"] <= workshop.get_date()
    ]
    for order in due_orders:
        workshop.open_documents["subcontracts"].remove(order)
        _receive_batch(workshop, order)
    if workshop.days_ago % DISPATCH_INTERVAL_DAYS == 0:
        _send_batch(workshop)
    if workshop.days_ago == 0:
        _create_order(workshop, "Örnek Galvaniz", 40, LEAD_DAYS * 2)


def _send_batch(workshop: Workshop) -> None:
    qty = min(int(workshop.get_stock_qty("YM-001")), MAX_BATCH_QTY)
    if qty >= MIN_BATCH_QTY:
        order = _create_order(workshop, "Örnek Toz Boya", qty, LEAD_DAYS)
        _post_action(workshop, order, "send", build_attachments(workshop, order))
        workshop.open_documents["subcontracts"].append(order)


def _receive_batch(workshop: Workshop, order: Json) -> None:
    expected_qty = int(Decimal(order["expectedQty"]))
    overdue_orders = workshop.open_documents["overdue_subcontracts"]
    is_overdue = workshop.days_ago <= OVERDUE_DAY_COUNT and not overdue_orders
    if is_overdue:
        overdue_orders.append(order)
    has_loss = not is_overdue and workshop.create_random("coating").random() < LOSS_PROBABILITY
    qty = expected_qty * 3 // 5 if is_overdue else expected_qty - (3 if has_loss else 0)
    _post_action(
        workshop, order, "receive", {"qty": str(qty), **build_attachments(workshop, order)}
    )
    if has_loss:
        closure = {
            "reason": "İki gövde fırında çarpıldı, biri boyanmadan döndü",
            "unprocessedQty": "1",
        }
        _post_action(workshop, order, "close", closure)


def _create_order(workshop: Workshop, subcontractor: str, qty: int, lead_days: int) -> Json:
    return workshop.clients["warehouse"].post(
        "/subcontracts",
        {
            "accountId": workshop.accounts[subcontractor]["id"],
            "warehouseId": workshop.warehouses["Ana Depo"]["id"],
            "sentProductId": workshop.products["YM-001"]["id"],
            "sentQty": str(qty),
            "returnProductId": workshop.products["YM-002"]["id"],
            "expectedQty": str(qty),
            "unitFee": "35",
            "vatRate": "20",
            "dueDate": workshop.get_date(lead_days),
        },
    )


def _post_action(workshop: Workshop, order: Json, action: str, body: Json) -> None:
    workshop.clients["warehouse"].post(f"/subcontracts/{order['id']}/{action}", body)
