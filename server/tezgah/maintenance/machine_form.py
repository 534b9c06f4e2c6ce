"""Saving a machine, whose status control opens or resolves the matching records."""

from typing import Any
from uuid import UUID

from tezgah.core.errors import ConflictError
from tezgah.core.records import lock_record
from tezgah.machines import services as machines
from tezgah.machines.models import Machine, MachineStatus
from tezgah.maintenance.machine_states import MachineDetail, get_machine_detail, load_states
from tezgah.maintenance.models import MaintenanceKind
from tezgah.maintenance.records import create_record, resolve_record, start_record


def create_machine(
    status: MachineStatus | None = None, status_note: str | None = None, **values: Any
) -> MachineDetail:
    return _apply_status(machines.create_machine(**values), status, status_note)


def update_machine(
    machine_id: UUID,
    status: MachineStatus | None = None,
    status_note: str | None = None,
    **values: Any,
) -> MachineDetail:
    machine = machines.update_machine(lock_record(Machine, machine_id), **values)
    detail = _apply_status(machine, status, status_note)
    if not machine.active and detail.status != MachineStatus.IDLE:
        raise ConflictError(
            "machine_not_idle", f"machine {machine_id} has status {detail.status}", field="active"
        )
    return detail


def _apply_status(
    machine: Machine, status: MachineStatus | None, note: str | None
) -> MachineDetail:
    if status:
        _change_records(machine, status, note)
    return get_machine_detail(machine.id)


def _change_records(machine: Machine, status: MachineStatus, note: str | None) -> None:
    """running and idle both return the machine to service; its cards decide between them."""
    [state] = load_states([machine])
    if status == MachineStatus.FAULT:
        if not state.faults:
            create_record(machine.id, MaintenanceKind.FAULT, description=note)
    elif status == MachineStatus.MAINTENANCE:
        for fault in state.faults:
            resolve_record(fault.id, note)
        if not state.started_maintenance:
            start_record(create_record(machine.id, MaintenanceKind.PLANNED, description=note).id)
    else:
        for record in state.downtime_records:
            resolve_record(record.id, note)
