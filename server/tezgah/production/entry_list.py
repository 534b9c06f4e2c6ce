"""The list of production entries."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.extensions import db
from tezgah.personnel.models import Person
from tezgah.production.effects import APPROVAL, compute_effects
from tezgah.production.models import (
    EntryStatus,
    OperationCard,
    ProductionEntry,
    WorkOrder,
    WorkOrderComponent,
)
from tezgah.products.models import Product
from tezgah.products.summary import PRODUCT_SUMMARY, SUMMARY_COLUMNS

_ROWS = (
    select(
        *(ProductionEntry.id, ProductionEntry.status, ProductionEntry.created_at),
        *(ProductionEntry.work_order_id, ProductionEntry.card_id, ProductionEntry.is_last_card),
        *(ProductionEntry.good_qty, ProductionEntry.scrap_qty, ProductionEntry.reject_reason),
        WorkOrder.no.label("work_order_no"),
        OperationCard.name.label("card_name"),
        Person.name.label("operator_name"),
        PRODUCT_SUMMARY,
    )
    .join(ProductionEntry.work_order)
    .join(ProductionEntry.card)
    .join(ProductionEntry.operator)
    .join(Product, Product.id == ProductionEntry.product_id)
)


def list_entries(
    page: PageRequest, statuses: Sequence[EntryStatus] = (), **filters: UUID
) -> Page[Any]:
    """List entries, newest first. filters are card_id, work_order_id and member_id.

    Only the list of pending entries, from which they are approved, has their stock effects.
    """
    statement = _ROWS.where(
        *(getattr(ProductionEntry, name) == value for name, value in filters.items())
    )
    if statuses:
        statement = statement.where(ProductionEntry.status.in_(statuses))
    sort_keys = [ProductionEntry.created_at, ProductionEntry.id]
    entries = paginate(statement, page, sort_keys, descending=True)
    if set(statuses) != {EntryStatus.PENDING}:
        return entries
    return Page(_add_approval_effects(entries.items), entries.next_cursor)


def _add_approval_effects(entries: Sequence[Any]) -> list[dict[str, Any]]:
    components = selectinload(WorkOrder.components).joinedload(WorkOrderComponent.product)
    statement = (
        select(WorkOrder)
        .where(WorkOrder.id.in_({entry.work_order_id for entry in entries}))
        .options(selectinload(WorkOrder.cards), components.load_only(*SUMMARY_COLUMNS))
    )
    work_orders = {work_order.id: work_order for work_order in db.session.scalars(statement)}
    return [
        entry._asdict()
        | {"next_effects": compute_effects(work_orders[entry.work_order_id], [entry], APPROVAL)}
        for entry in entries
    ]
