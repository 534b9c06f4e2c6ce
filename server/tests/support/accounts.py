def record_payment(api, account, direction, amount, *, status=None, key=None, **values):
    body = {"direction": direction, "amount": amount, **values}
    return api.post(f"/accounts/{account['id']}/payments", body, status=status, key=key)


def record_opening_balance(api, account, side, amount, *, status=None, **values):
    body = {"type": "opening_balance", "side": side, "amount": amount, **values}
    return api.post(f"/accounts/{account['id']}/entries", body, status=status)


def reverse_payment(api, payment, *, status=None):
    return api.post(f"/payments/{payment['id']}/reverse", {"reason": "Yanlış tutar"}, status=status)


def get_ledger(api, account, **query):
    return api.get(f"/accounts/{account['id']}/ledger", **query)
