"""Timestamps are UTC; business dates are those of Europe/Istanbul."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, func

BUSINESS_TIME_ZONE = ZoneInfo("Europe/Istanbul")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_business_date() -> date:
    return datetime.now(BUSINESS_TIME_ZONE).date()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, BUSINESS_TIME_ZONE)


def to_business_time(timestamp: SQLColumnExpression[Any]) -> ColumnElement[datetime]:
    """Convert timestamp, in SQL, to the wall-clock time of the business time zone."""
    return func.timezone(BUSINESS_TIME_ZONE.key, timestamp)


def match_date_range(
    timestamp: SQLColumnExpression[datetime], from_date: date | None, to_date: date | None
) -> list[ColumnElement[bool]]:
    """Return the conditions for timestamp to lie in the business dates, both inclusive."""
    conditions = []
    if from_date:
        conditions.append(timestamp >= get_day_start(from_date))
    if to_date:
        conditions.append(timestamp < get_day_start(to_date + timedelta(days=1)))
    return conditions
