"""Production entries up to their approval: listing, submitting, withdrawing and rejecting."""

from collections.abc import Collection, Sequence
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select, update
from sqlalchemy.orm import lazyload
from sqlalchemy.orm.attributes import set_committed_value

from tezgah.core.clock import get_current_time
from tezgah.core.context import get_member
from tezgah.core.decimals import ZERO
from tezgah.core.errors import ConflictError, ForbiddenError, InvalidInputError
from tezgah.core.records import (
    add_record,
    check_all_found,
    flush_in_bulk,
    get_record,
    lock_rows,
    set_for_bulk_flush,
)
from tezgah.core.references import RefType
from tezgah.extensions import db
from tezgah.notifications.services import NotificationContent, notify_members
from tezgah.personnel.models import Person
from tezgah.production.cards import lock_open_card
from tezgah.production.models import EntryStatus, ProductionEntry, ScrapReason, WorkOrder
from tezgah.production.state import get_work_orders, save_progress
from tezgah.products.units import format_unit_quantity


def count_pending_entries() -> int:
    statement = select(func.count(ProductionEntry.id)).filter_by(status=EntryStatus.PENDING)
    return db.session.scalar(statement) or 0


def get_entries(entry_ids: Collection[UUID]) -> Sequence[ProductionEntry]:
    """Return entries in submission order, with their work orders, cards and components."""
    entries = db.session.scalars(_build_entry_query(), {"ids": list(entry_ids)}).all()
    check_all_found(ProductionEntry, entry_ids, {entry.id for entry in entries})
    work_orders = get_work_orders({entry.work_order_id for entry in entries})
    for entry in entries:
        set_committed_value(entry, "work_order", work_orders[entry.work_order_id])
    return entries


@cache
def _build_entry_query() -> Select[ProductionEntry]:
    """Joined with its work order too, the query takes longer to plan than two take to run."""
    return (
        select(ProductionEntry)
        .where(ProductionEntry.id.in_(bindparam("ids")))
        .options(lazyload(ProductionEntry.work_order))
        .order_by(ProductionEntry.created_at)
    )


def get_entry(entry_id: UUID) -> ProductionEntry:
    return get_entries([entry_id])[0]


def lock_entries(entry_ids: Collection[UUID], status: EntryStatus) -> Sequence[ProductionEntry]:
    """Lock the entries' work orders, and return the entries in posting order.

    Each entry must have status.
    """
    work_order_ids = select(ProductionEntry.work_order_id).where(ProductionEntry.id.in_(entry_ids))
    lock_rows(WorkOrder, WorkOrder.id.in_(work_order_ids))
    entries = get_entries(entry_ids)
    check_status(entries, status)
    return _sort_producers_first(entries)


def check_status(entries: Sequence[ProductionEntry], status: EntryStatus) -> None:
    for entry in entries:
        if entry.status != status:
            raise ConflictError(
                f"entry_not_{status}", f"entry {entry.id} has status {entry.status}, not {status}"
            )


def find_default_operator() -> Person | None:
    """Return the current member's own Person, unless it is inactive."""
    return db.session.scalar(select(Person).filter_by(member_id=get_member().id, active=True))


def submit_entry(
    card_id: UUID,
    good_qty: Decimal,
    scrap_qty: Decimal,
    operator_id: UUID | None = None,
    scrap_reason: ScrapReason | None = None,
) -> ProductionEntry:
    operator = _get_operator(operator_id)
    card = lock_open_card(card_id)
    work_order = card.work_order
    entry = add_record(
        ProductionEntry(
            work_order=work_order,
            card=card,
            product_id=work_order.product_id,
            machine=card.machine,
            operator=operator,
            member_id=get_member().id,
            is_last_card=card is work_order.cards[-1],
            good_qty=good_qty,
            scrap_qty=scrap_qty,
            scrap_reason=scrap_reason if scrap_qty else None,
        )
    )
    card.pending_qty += good_qty
    work_order.has_entries = True
    save_progress(work_order)
    notify_members(
        lambda member: member.is_approver and member.id != entry.member_id,
        _build_notification(entry, "Onay bekliyor", _describe_quantities(entry)),
    )
    return entry


def withdraw_entry(entry_id: UUID) -> ProductionEntry:
    [entry] = lock_entries([entry_id], EntryStatus.PENDING)
    if entry.member_id != get_member().id:
        raise ForbiddenError("not_entry_submitter", f"another member submitted entry {entry_id}")
    entry.status = EntryStatus.WITHDRAWN
    entry.card.pending_qty -= entry.good_qty
    save_progress(entry.work_order)
    return entry


def reject_entry(entry_id: UUID, reason: str) -> ProductionEntry:
    [entry] = lock_entries([entry_id], EntryStatus.PENDING)
    record_review(entry, EntryStatus.REJECTED, reject_reason=reason)
    save_reviews([entry])
    save_progress(entry.work_order)
    notify_members(
        lambda member: member.id == entry.member_id and member.id != get_member().id,
        _build_notification(entry, "Kayıt reddedildi", reason),
    )
    return entry


def reject_pending_entries(work_order: WorkOrder, reason: str) -> None:
    """Reject every pending entry of the locked work order. The caller saves its progress."""
    submitter_ids = set(
        db.session.scalars(
            update(ProductionEntry)
            .filter_by(work_order_id=work_order.id, status=EntryStatus.PENDING)
            .values(
                status=EntryStatus.REJECTED,
                reject_reason=reason,
                reviewer_id=get_member().id,
                reviewed_at=get_current_time(),
            )
            .returning(ProductionEntry.member_id)
        )
    )
    notify_members(
        lambda member: member.id in submitter_ids and member.id != get_member().id,
        NotificationContent(
            title=f"Kayıt reddedildi: {work_order.product.name}",
            body=f"{work_order.no} · {reason}",
            ref_type=RefType.WORK_ORDER,
            ref_id=work_order.id,
        ),
    )
    for card in work_order.cards:
        card.pending_qty = ZERO


def record_review(entry: ProductionEntry, status: EntryStatus, **values: Any) -> None:
    """Set a pending entry's outcome, for save_reviews to write, and take it off its card."""
    reviewer = get_member()
    set_for_bulk_flush(entry, status=status, reviewed_at=get_current_time(), **values)
    set_for_bulk_flush(entry, reviewer=reviewer, reviewer_id=reviewer.id)
    set_for_bulk_flush(entry.card, pending_qty=entry.card.pending_qty - entry.good_qty)


def save_reviews(entries: Sequence[ProductionEntry]) -> None:
    flush_in_bulk(entries, ["status", "reviewer_id", "reviewed_at", "reject_reason", "scrap_cost"])


def _sort_producers_first(entries: Sequence[ProductionEntry]) -> list[ProductionEntry]:
    """Put each entry after those that make its components, and otherwise keep their order."""
    sorted_entries: list[ProductionEntry] = []
    while entries:
        output_ids = {entry.product_id for entry in entries}
        ready_entries = [
            entry
            for entry in entries
            if output_ids.isdisjoint(item.product_id for item in entry.work_order.components)
        ]
        # Work orders that copied their recipes at different times can form a cycle.
        sorted_entries += ready_entries or entries
        entries = [entry for entry in entries if entry not in sorted_entries]
    return sorted_entries


def _get_operator(operator_id: UUID | None) -> Person:
    operator = get_record(Person, operator_id) if operator_id else find_default_operator()
    if operator is None:
        raise InvalidInputError(
            "required", "operatorId is missing and the member has no person", field="operatorId"
        )
    if not operator.active:
        raise InvalidInputError(
            "operator_inactive", f"person {operator_id} is inactive", field="operatorId"
        )
    return operator


def _describe_quantities(entry: ProductionEntry) -> str:
    unit = entry.work_order.product.unit
    quantities = {"sağlam": entry.good_qty, "fire": entry.scrap_qty}
    return ", ".join(
        f"{format_unit_quantity(qty, unit)} {label}" for label, qty in quantities.items() if qty
    )


def _build_notification(entry: ProductionEntry, event: str, detail: str) -> NotificationContent:
    return NotificationContent(
        title=f"{event}: {entry.work_order.product.name}",
        body=f"{entry.work_order.no} · {entry.card.name} · {detail}",
        ref_type=RefType.PRODUCTION_ENTRY,
        ref_id=entry.id,
    )
