"""Consumption, availability and cost as plain functions on decimals."""

from collections.abc import Sequence
from decimal import ROUND_FLOOR, Decimal
from typing import NamedTuple

from tezgah.core.decimals import COST_PLACES, ZERO, round_half_up, round_quantity


class CardTotals(NamedTuple):
    good_qty: Decimal
    scrap_qty: Decimal


def compute_started_qty(cards: Sequence[CardTotals]) -> Decimal:
    """Return how many units entered the first of cards, which are in step order.

    A unit that is good at one card, or scrap at it or before it, has entered exactly once.
    """
    started_qty = cumulative_scrap_qty = ZERO
    for card in cards:
        cumulative_scrap_qty += card.scrap_qty
        started_qty = max(started_qty, card.good_qty + cumulative_scrap_qty)
    return started_qty


def compute_consumed_qty(
    qty_per_unit: Decimal, step_seq: int, cards: Sequence[CardTotals]
) -> Decimal:
    """Return the total consumption of a component that the 1-based step_seq uses."""
    return round_quantity(qty_per_unit * compute_started_qty(cards[step_seq - 1 :]))


def compute_required_qty(
    qty_per_unit: Decimal, unit_count: Decimal, consumed_qty: Decimal
) -> Decimal:
    """Return what unit_count units still need of a component, after consumed_qty."""
    return max(ZERO, round_quantity(qty_per_unit * unit_count) - consumed_qty)


def compute_covered_qty(qty_per_unit: Decimal, component_qty: Decimal, places: int) -> Decimal:
    """Return how many units component_qty is enough for, rounded down to places."""
    return (component_qty / qty_per_unit).scaleb(places).to_integral(ROUND_FLOOR).scaleb(-places)


def compute_material_cost(
    unit_count: Decimal, components: Sequence[tuple[Decimal, Decimal | None]]
) -> Decimal | None:
    """Return the cost of unit_count units from (qty_per_unit, average_cost) pairs.

    The result is None if any average_cost is None.
    """
    unit_cost = ZERO
    for qty_per_unit, average_cost in components:
        if average_cost is None:
            return None
        unit_cost += qty_per_unit * average_cost
    return round_half_up(unit_cost * unit_count, COST_PLACES)
