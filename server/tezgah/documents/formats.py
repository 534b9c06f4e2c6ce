from datetime import date, datetime
from decimal import Decimal

from tezgah.core.clock import BUSINESS_TIME_ZONE
from tezgah.core.decimals import format_money


def format_date(value: date | None) -> str | None:
    if isinstance(value, datetime):
        value = value.astimezone(BUSINESS_TIME_ZONE)
    return value.strftime("%d.%m.%Y") if value else None


def format_lira(amount: Decimal) -> str:
    return f"{'-' if amount < 0 else ''}₺{format_money(abs(amount))}"
