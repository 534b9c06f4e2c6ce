"""Operation cards. A machine is locked before a work order, as a fault report does."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from tezgah.core.bundles import RecordBundle
from tezgah.core.clock import get_current_time
from tezgah.core.errors import ConflictError
from tezgah.core.events import Resource
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import get_record, lock_record, lock_rows
from tezgah.core.search import SearchSources, match_joined_search
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.machines.models import Machine
from tezgah.machines.services import get_active_machine
from tezgah.production.models import CardStatus, OperationCard, WorkOrder
from tezgah.production.state import check_open, save_progress
from tezgah.products.models import Product
from tezgah.products.summary import PRODUCT_SUMMARY

_ROWS = (
    select(
        *(OperationCard.id, OperationCard.name, OperationCard.status),
        *(OperationCard.target_qty, OperationCard.good_qty, OperationCard.pending_qty),
        WorkOrder.no.label("work_order_no"),
        PRODUCT_SUMMARY,
        RecordBundle("machine", Machine.id, Machine.code, Machine.name),
    )
    .join(OperationCard.work_order)
    .join(WorkOrder.product)
    .outerjoin(OperationCard.machine)
)


def list_cards(
    page: PageRequest,
    search: str | None = None,
    statuses: Sequence[CardStatus] = (),
    machine_id: UUID | None = None,
) -> Page[Any]:
    """List active cards first, each status oldest first; only done cards, newest first."""
    search_sources: SearchSources = {
        OperationCard: OperationCard.id,
        Machine: OperationCard.machine_id,
        WorkOrder: WorkOrder.id,
        Product: WorkOrder.product_id,
    }
    statement = _ROWS.where(match_joined_search(search, search_sources))
    if statuses:
        statement = statement.where(OperationCard.status.in_(statuses))
    if machine_id:
        statement = statement.where(OperationCard.machine_id == machine_id)
    sort_keys = (
        OperationCard.status,
        OperationCard.created_at,
        OperationCard.seq,
        OperationCard.id,
    )
    return paginate(statement, page, sort_keys, descending=set(statuses) == {CardStatus.DONE})


def get_card(card_id: UUID) -> OperationCard:
    return get_record(OperationCard, card_id, joinedload(OperationCard.work_order))


def lock_open_card(card_id: UUID) -> OperationCard:
    """Lock the card's work order, which must be open, and read the card under that lock."""
    lock_rows(
        WorkOrder, WorkOrder.id.in_(select(OperationCard.work_order_id).filter_by(id=card_id))
    )
    card = get_card(card_id)
    check_open(card.work_order)
    return card


def start_card(card_id: UUID) -> OperationCard:
    machine_id = db.session.scalar(select(OperationCard.machine_id).filter_by(id=card_id))
    machine = lock_record(Machine, machine_id) if machine_id else None
    card = lock_open_card(card_id)
    if card.machine_id != machine_id:
        raise ConflictError("card_changed", f"the machine of card {card_id} has just changed")
    if card.status == CardStatus.DONE:
        raise ConflictError("card_done", f"card {card_id} has reached its target")
    _check_no_fault(machine)
    if card.status == CardStatus.WAITING:
        card.status, card.started_at = CardStatus.ACTIVE, get_current_time()
        save_progress(card.work_order)
    return card


def pause_card(card_id: UUID) -> OperationCard:
    card = lock_open_card(card_id)
    card.status = CardStatus.WAITING
    save_progress(card.work_order)
    return card


def assign_machine(card_id: UUID, machine_id: UUID | None) -> OperationCard:
    machine = lock_record(Machine, get_active_machine(machine_id).id) if machine_id else None
    card = lock_open_card(card_id)
    if card.status == CardStatus.ACTIVE:
        _check_no_fault(machine)
    card.machine_id = machine_id
    save_progress(card.work_order)
    return get_card(card_id)


def pause_machine_cards(machine_id: UUID) -> None:
    """Pause the active cards of a machine whose lock the caller holds."""
    conditions = (OperationCard.machine_id == machine_id, OperationCard.status == CardStatus.ACTIVE)
    lock_rows(WorkOrder, WorkOrder.id.in_(select(OperationCard.work_order_id).where(*conditions)))
    db.session.execute(update(OperationCard).where(*conditions).values(status=CardStatus.WAITING))
    mark_changed(Resource.PRODUCTION, Resource.MACHINES)


def _check_no_fault(machine: Machine | None) -> None:
    if machine and machine.has_open_fault:
        raise ConflictError("machine_faulted", f"machine {machine.code} has an open fault")
