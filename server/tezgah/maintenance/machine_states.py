"""What each machine is doing, derived from its unresolved records and its operation cards."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload, lazyload

from tezgah.core.pagination import Page, PageRequest
from tezgah.core.records import get_record
from tezgah.extensions import db
from tezgah.machines.models import Machine, MachineStatus
from tezgah.machines.services import list_machines
from tezgah.maintenance.models import MaintenanceKind, MaintenanceRecord, MaintenanceStatus
from tezgah.maintenance.queries import list_unresolved_records
from tezgah.production.models import CardStatus, OperationCard, WorkOrder
from tezgah.shifts.models import ShiftAssignment
from tezgah.shifts.queries import list_current_day_shifts

MAX_QUEUED_CARD_COUNT = 20


@dataclass
class MachineState:
    machine: Machine
    unresolved_records: list[MaintenanceRecord] = field(default_factory=list)
    active_cards: list[OperationCard] = field(default_factory=list)
    queued_card_count: int = 0

    @property
    def faults(self) -> list[MaintenanceRecord]:
        return [item for item in self.unresolved_records if item.kind == MaintenanceKind.FAULT]

    @property
    def started_maintenance(self) -> list[MaintenanceRecord]:
        return [
            item
            for item in self.unresolved_records
            if item.kind == MaintenanceKind.PLANNED and item.status == MaintenanceStatus.IN_PROGRESS
        ]

    @property
    def downtime_records(self) -> list[MaintenanceRecord]:
        """The records that keep the machine down; the first one decides its status."""
        return self.faults + self.started_maintenance

    @property
    def status(self) -> MachineStatus:
        if self.faults:
            return MachineStatus.FAULT
        if self.started_maintenance:
            return MachineStatus.MAINTENANCE
        return MachineStatus.RUNNING if self.active_cards else MachineStatus.IDLE


@dataclass(kw_only=True)
class MachineDetail(MachineState):
    queued_cards: Sequence[OperationCard]
    shifts: Sequence[ShiftAssignment]


def list_machine_states(
    page: PageRequest, search: str | None = None, active: bool | None = None
) -> Page[MachineState]:
    machines = list_machines(page, search, active)
    return Page(load_states(machines.items), machines.next_cursor)


def list_factory_states() -> list[MachineState]:
    """Every active machine, by location and code; machines without a location come last."""
    statement = select(Machine).where(Machine.active).order_by(Machine.location, Machine.code)
    return load_states(db.session.scalars(statement).all())


def get_machine_detail(machine_id: UUID) -> MachineDetail:
    [state] = load_states([get_record(Machine, machine_id)])
    queue = _select_cards([machine_id], CardStatus.WAITING).limit(MAX_QUEUED_CARD_COUNT)
    return MachineDetail(
        **vars(state),
        queued_cards=db.session.scalars(queue).all(),
        shifts=list_current_day_shifts(machine_id),
    )


def load_states(machines: Sequence[Machine]) -> list[MachineState]:
    states = {machine.id: MachineState(machine) for machine in machines}
    machine_ids = list(states)
    for record in list_unresolved_records(machine_ids):
        states[record.machine_id].unresolved_records.append(record)
    for card in db.session.scalars(_select_cards(machine_ids, CardStatus.ACTIVE)):
        if card.machine_id:
            states[card.machine_id].active_cards.append(card)
    for machine_id, card_count in db.session.execute(
        select(Machine.id, func.count())
        .join(OperationCard, OperationCard.machine_id == Machine.id)
        .where(Machine.id.in_(machine_ids), OperationCard.status == CardStatus.WAITING)
        .group_by(Machine.id)
    ):
        states[machine_id].queued_card_count = card_count
    return list(states.values())


def _select_cards(machine_ids: Sequence[UUID], status: CardStatus) -> Select[OperationCard]:
    return (
        select(OperationCard)
        .where(OperationCard.machine_id.in_(machine_ids), OperationCard.status == status)
        .options(
            lazyload(OperationCard.machine),
            joinedload(OperationCard.work_order).options(
                lazyload(WorkOrder.warehouse), lazyload(WorkOrder.output_warehouse)
            ),
        )
        .order_by(OperationCard.created_at, OperationCard.seq)
    )
