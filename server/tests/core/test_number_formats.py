from decimal import Decimal

import pytest

from tezgah.core.decimals import format_money, format_quantity


@pytest.mark.parametrize(
    ("qty", "expected_text"),
    [("0", "0"), ("1000.000", "1.000"), ("-1234567.5", "-1.234.567,5"), ("0.000025", "0,000025")],
)
def test_quantity_has_turkish_separators_and_no_trailing_zeros(qty, expected_text):
    assert format_quantity(Decimal(qty)) == expected_text


@pytest.mark.parametrize(
    ("amount", "expected_text"), [("1234.5", "1.234,50"), ("-0.005", "-0,01"), ("-0.001", "0,00")]
)
def test_money_has_turkish_separators_and_two_decimals(amount, expected_text):
    assert format_money(Decimal(amount)) == expected_text
