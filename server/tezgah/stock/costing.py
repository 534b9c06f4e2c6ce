"""Moving average cost, without VAT. None is an unknown cost."""

from decimal import Decimal

from tezgah.core.decimals import COST_PLACES, round_half_up


def compute_average_cost(
    stock_qty: Decimal, average_cost: Decimal | None, qty: Decimal, unit_cost: Decimal | None
) -> Decimal | None:
    """Return the average cost after a movement of the signed qty at unit_cost.

    unit_cost is None for a movement at the current average; a reversal gives the original's.
    """
    if unit_cost is None:
        return average_cost
    if qty > 0 and (stock_qty <= 0 or average_cost is None):
        return round_half_up(unit_cost, COST_PLACES)
    if average_cost is None:
        return None
    remaining_qty = stock_qty + qty
    remaining_value = stock_qty * average_cost + qty * unit_cost
    if qty < 0 and (remaining_qty <= 0 or remaining_value <= 0):
        return average_cost
    return round_half_up(remaining_value / remaining_qty, COST_PLACES)
