from decimal import Decimal

import pytest

from tezgah.production.calculations import (
    CardTotals,
    compute_consumed_qty,
    compute_covered_qty,
    compute_material_cost,
    compute_started_qty,
)


def build_cards(*totals):
    return [CardTotals(Decimal(good_qty), Decimal(scrap_qty)) for good_qty, scrap_qty in totals]


@pytest.mark.parametrize(
    ("totals", "expected_qty"),
    [
        ([(5, 1)], 6),
        ([(10, 0), (10, 0), (10, 0)], 10),
        ([(206, 2), (203, 3), (200, 3)], 208),
        ([(0, 2), (0, 0), (9, 1)], 12),
    ],
)
def test_each_unit_is_started_once(totals, expected_qty):
    assert compute_started_qty(build_cards(*totals)) == expected_qty


def test_later_component_ignores_earlier_cards():
    assert compute_consumed_qty(Decimal(4), 2, build_cards((10, 2), (3, 1))) == 16


def test_consumption_rounds_half_up():
    assert compute_consumed_qty(Decimal("0.0005"), 1, build_cards((1, 0))) == Decimal("0.001")


@pytest.mark.parametrize(("places", "expected_qty"), [(0, "6"), (3, "6.666")])
def test_covered_quantity_rounds_down(places, expected_qty):
    assert compute_covered_qty(Decimal(3), Decimal(20), places) == Decimal(expected_qty)


def test_one_unknown_cost_makes_the_total_unknown():
    assert compute_material_cost(Decimal(1), [(Decimal(2), Decimal(5)), (Decimal(1), None)]) is None
