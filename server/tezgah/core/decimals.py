"""Half-up decimal arithmetic for quantities, money and unit costs."""

from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Context, Decimal

ZERO = Decimal(0)
MONEY_PLACES = 2
QUANTITY_PLACES = 3
RECIPE_QUANTITY_PLACES = 6
COST_PLACES = 10

_ROUNDING_CONTEXT = Context(prec=60, rounding=ROUND_HALF_UP)
_TURKISH_SEPARATORS = str.maketrans(",.", ".,")


def round_half_up(value: Decimal, places: int) -> Decimal:
    return _ROUNDING_CONTEXT.quantize(value, Decimal(1).scaleb(-places))


def round_money(value: Decimal) -> Decimal:
    return round_half_up(value, MONEY_PLACES)


def round_quantity(value: Decimal) -> Decimal:
    return round_half_up(value, QUANTITY_PLACES)


def compute_total(lines: Iterable[tuple[Decimal, Decimal]]) -> Decimal:
    """Sum (qty, unit_price) pairs, rounding each line first."""
    return sum((round_money(qty * unit_price) for qty, unit_price in lines), ZERO)


def add_vat(total: Decimal, vat_rate: Decimal) -> Decimal:
    """Return total plus VAT; vat_rate is a percentage."""
    return total + round_money(total * vat_rate / 100)


def format_quantity(qty: Decimal) -> str:
    """Format qty for Turkish text: 1.234,5."""
    return f"{qty:z,.6f}".rstrip("0").rstrip(".").translate(_TURKISH_SEPARATORS)


def format_money(amount: Decimal) -> str:
    """Format amount for Turkish text, without the currency sign: 1.234,50."""
    return f"{round_money(amount):z,.2f}".translate(_TURKISH_SEPARATORS)
