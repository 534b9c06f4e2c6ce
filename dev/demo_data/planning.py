"""A large new order, whose shortages give a suggestion of every kind."""

from demo_data.workshop import Workshop

ORDERED_QTYS = {"MM-001": "600", "MM-003": "90"}


def simulate_day(workshop: Workshop) -> None:
    if workshop.days_ago:
        return
    lines = [
        {"productId": workshop.products[code]["id"], "qty": qty}
        for code, qty in ORDERED_QTYS.items()
    ]
    account_id = workshop.accounts["Örnek Otomasyon"]["id"]
    order = {"accountId": account_id, "dueDate": workshop.get_date(30), "lines": lines}
    workshop.clients["sales"].post("/orders", order)
