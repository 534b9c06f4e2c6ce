"""Quantities as Turkish text."""

from decimal import Decimal

from tezgah.core.decimals import format_quantity
from tezgah.products.models import UNIT_LABELS, Unit


def format_unit_quantity(qty: Decimal, unit: Unit) -> str:
    return f"{format_quantity(qty)} {UNIT_LABELS[unit]}"
