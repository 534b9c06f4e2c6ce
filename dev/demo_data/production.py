"""A batch every few days, made over two days, and a busy shop floor on the last day."""

from decimal import Decimal

from demo_data.workshop import Json, Workshop

# Product code and usual batch size, in the order in which they take turns.
BATCHES = [("YM-001", 80), ("MM-001", 40), ("MM-004", 150), ("MM-002", 240), ("MM-003", 6)]
BATCH_INTERVAL_DAYS = 3
SCRAP_REASONS = ["dimension", "dimension", "material", "other"]


def simulate_day(workshop: Workshop) -> None:
    running_orders = workshop.open_documents["work_orders"]
    while running_orders:
        _finish_batch(workshop, running_orders.pop())
    if workshop.days_ago == 0:
        _fill_shop_floor(workshop)
    elif workshop.days_ago % BATCH_INTERVAL_DAYS == 0:
        running_orders.extend(_start_batch(workshop))


def _start_batch(workshop: Workshop) -> list[Json]:
    """Open a work order as large as the stock allows, and finish half of it."""
    code, usual_qty = BATCHES[-workshop.days_ago // BATCH_INTERVAL_DAYS % len(BATCHES)]
    availability = workshop.clients["supervisor"].get(
        "/work-orders/availability",
        productId=workshop.products[code]["id"],
        warehouseId=workshop.warehouses["Ana Depo"]["id"],
    )
    random = workshop.create_random("production")
    affordable_qty = int(float(availability["makeableQty"]) * 0.7)
    qty = min(round(usual_qty * random.uniform(0.8, 1.3)), affordable_qty)
    if qty < 2:
        return []
    work_order = _open_work_order(workshop, code, qty)
    *earlier_cards, last_card = work_order["cards"]
    entries = [
        _submit_entry(workshop, card, qty + qty // 30, random.randint(0, qty // 30))
        for card in earlier_cards[:1]
    ]
    entries += [_submit_entry(workshop, card, qty + qty // 30) for card in earlier_cards[1:]]
    _approve_if_in_stock(workshop, [*entries, _submit_entry(workshop, last_card, qty // 2)])
    return [work_order]


def _finish_batch(workshop: Workshop, work_order: Json) -> None:
    qty = int(work_order["qty"])
    scrap_qty = workshop.create_random("scrap").randint(0, qty // 30)
    entry = _submit_entry(workshop, work_order["cards"][-1], qty - qty // 2, scrap_qty)
    if not _approve_if_in_stock(workshop, [entry]):
        _reject_entry(workshop, entry, "Malzeme depoda görünmüyor")
        path = f"/work-orders/{work_order['id']}/close"
        workshop.clients["supervisor"].post(path, {"reason": "Malzeme yetmedi"})


def _fill_shop_floor(workshop: Workshop) -> None:
    _open_work_order(workshop, "MM-003", 60, due_in_days=12, note="Ayaklar 85 cm olacak.")
    _open_work_order(workshop, "MM-002", 400, due_in_days=6)

    [assembly] = _open_work_order(workshop, "MM-001", 40, due_in_days=-2)["cards"]
    duct_cutting, _ = _open_work_order(workshop, "MM-004", 300, due_in_days=4)["cards"]
    cutting, bending, welding = _open_work_order(workshop, "YM-001", 60, due_in_days=2)["cards"]
    for entries in (
        [(assembly, 10, 0)],
        [(duct_cutting, 90, 0)],
        [(cutting, 63, 2), (bending, 44, 1), (welding, 25, 0)],
    ):
        _approve_if_in_stock(workshop, [_submit_entry(workshop, *entry) for entry in entries])
    for card in (duct_cutting, bending, welding):
        if workshop.admin.get(f"/machines/{card['machineId']}")["status"] != "fault":
            workshop.clients["operator"].post(f"/operation-cards/{card['id']}/start")

    _reject_entry(workshop, _submit_entry(workshop, welding, 80), "Kasada 8 adet var, 80 yazılmış")
    for card, good_qty, scrap_qty in ((welding, 8, 0), (duct_cutting, 60, 0), (assembly, 12, 1)):
        _submit_entry(workshop, card, good_qty, scrap_qty)


def _open_work_order(
    workshop: Workshop, code: str, qty: int, due_in_days: int = 3, note: str | None = None
) -> Json:
    supervisor, product = workshop.clients["supervisor"], workshop.products[code]
    is_finished = product["type"] == "finished"
    body = {
        "productId": product["id"],
        "qty": str(qty),
        "warehouseId": workshop.warehouses["Ana Depo"]["id"],
        "dueDate": workshop.get_date(due_in_days),
        "note": note,
    }
    if is_finished:
        lines = supervisor.get("/work-orders/order-lines", productId=product["id"])["items"]
        line_ids = [line["id"] for line in lines if Decimal(line["uncoveredQty"])]
        body["orderLineId"] = line_ids[0] if line_ids else None
        body["outputWarehouseId"] = workshop.warehouses["Mamul Deposu"]["id"]
    return supervisor.post("/work-orders", body)


def _submit_entry(workshop: Workshop, card: Json, good_qty: int, scrap_qty: int = 0) -> Json:
    body = {
        "cardId": card["id"],
        "goodQty": str(good_qty),
        "scrapQty": str(scrap_qty),
        "scrapReason": workshop.create_random(card["name"]).choice(SCRAP_REASONS),
    }
    return workshop.clients["operator"].post("/production-entries", body)


def _approve_if_in_stock(workshop: Workshop, entries: list[Json]) -> bool:
    supervisor, entry_ids = workshop.clients["supervisor"], [entry["id"] for entry in entries]
    effects = entries[0]["nextEffects"]
    if len(entries) > 1:
        preview = supervisor.get("/production-entries/approval-preview", entryIds=entry_ids)
        effects = preview["effects"]
    if any(Decimal(item["availableQty"] or 0) + Decimal(item["qty"]) < 0 for item in effects):
        return False
    supervisor.post("/production-entries/approve", {"entryIds": entry_ids})
    return True


def _reject_entry(workshop: Workshop, entry: Json, reason: str) -> None:
    path = f"/production-entries/{entry['id']}/reject"
    workshop.clients["supervisor"].post(path, {"reason": reason})
