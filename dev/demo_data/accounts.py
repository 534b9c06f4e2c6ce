"""Opening balances, and a weekly round of collections and payments."""

from decimal import Decimal

from demo_data.workshop import Workshop

OPENING_BALANCES = [
    ("Örnek Elektrik A.Ş.", "debit", "10000"),
    ("Örnek Sac Ticaret", "credit", "18450"),
]
SETTLEMENT_INTERVAL_DAYS = 8
SETTLED_SHARE = Decimal("0.6")


def set_up(workshop: Workshop) -> None:
    for name, side, amount in OPENING_BALANCES:
        workshop.admin.post(
            f"/accounts/{workshop.accounts[name]['id']}/entries",
            {"type": "opening_balance", "side": side, "amount": amount},
        )


def simulate_day(workshop: Workshop) -> None:
    if workshop.days_ago % SETTLEMENT_INTERVAL_DAYS != 2:
        return
    client = workshop.clients["sales"]
    for account in client.get("/accounts")["items"]:
        balance = Decimal(account["balance"])
        amount = round(abs(balance) * SETTLED_SHARE, -3)
        if amount:
            direction = "in" if balance > 0 else "out"
            body = {"direction": direction, "amount": f"{amount:f}", "note": "Havale"}
            client.post(f"/accounts/{account['id']}/payments", body)
