"""The queries and checks that purchases and subcontracts share."""

from collections.abc import Mapping
from datetime import date
from decimal import Decimal
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from tezgah.accounts.models import Account
from tezgah.core.decimals import add_vat
from tezgah.core.errors import ConflictError
from tezgah.core.records import set_for_bulk_flush
from tezgah.core.search import SearchSources, match_joined_search
from tezgah.deliveries.models import SupplyOrder

OrderT = TypeVar("OrderT", bound=SupplyOrder)


def select_orders(
    model: type[OrderT], search: str | None, account_id: UUID | None, due_by: date | None
) -> Select[OrderT]:
    """Select orders of model; search matches the number and the account's name."""
    search_sources: SearchSources = {model: model.id, Account: model.account_id}
    statement = (
        select(model)
        .join(model.account)
        .options(contains_eager(model.account))
        .where(match_joined_search(search, search_sources))
    )
    if due_by:
        statement = statement.where(model.due_date <= due_by)
    return statement.where(model.account_id == account_id) if account_id else statement


def check_not_closed(order: SupplyOrder) -> None:
    if order.close_reason:
        raise ConflictError("supply_order_closed", f"order {order.no} is closed or cancelled")


def check_unchanged(
    record: object, values: Mapping[str, Any], fields: Mapping[str, str], code: str
) -> None:
    """Raise code if values changes an attribute of record that fields maps to a request field."""
    for name, field in fields.items():
        if name in values and values[name] != getattr(record, name):
            raise ConflictError(code, f"{field} cannot change after a delivery", field=field)


def update_posted_amount(order: SupplyOrder, delivered_total: Decimal) -> Decimal:
    """Set posted_amount from the cumulative delivered_total, and return its increase.

    Posting the difference of rounded totals makes the parts add up to the whole. The
    caller writes posted_amount with flush_in_bulk.
    """
    previous_amount = order.posted_amount
    set_for_bulk_flush(order, posted_amount=add_vat(delivered_total, order.vat_rate))
    return order.posted_amount - previous_amount
