"""Faults and planned maintenance. The machine is locked first, then its work orders, the number."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tezgah.core.clock import get_business_date, get_current_time
from tezgah.core.context import get_member
from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.events import Resource
from tezgah.core.numbering import DocumentPrefix, allocate_document_number
from tezgah.core.records import add_record, get_record, lock_record, update_record
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.machines.models import Machine
from tezgah.machines.services import check_machine_active
from tezgah.maintenance.alerts import send_fault_alert
from tezgah.maintenance.models import (
    UNRESOLVED_STATUSES,
    MaintenanceKind,
    MaintenanceRecord,
    MaintenanceStatus,
)
from tezgah.media.services import attach_photos
from tezgah.production.cards import pause_machine_cards

SCHEDULE_FIELDS = {"due_date": "dueDate", "repeat_days": "repeatDays"}


def create_record(
    machine_id: UUID, kind: MaintenanceKind, photo_keys: Sequence[UUID] = (), **values: Any
) -> MaintenanceRecord:
    """Report a fault, or plan maintenance, which is due today unless due_date is given."""
    _check_schedule(kind, values)
    machine = lock_record(Machine, machine_id)
    check_machine_active(machine)
    values["photo_keys"] = attach_photos(photo_keys)
    if kind == MaintenanceKind.PLANNED:
        return _add_record(machine, kind, **{"due_date": get_business_date(), **values})
    machine.has_open_fault = True
    pause_machine_cards(machine.id)
    fault = _add_record(machine, kind, **values)
    send_fault_alert(fault)
    return fault


def edit_record(record_id: UUID, **values: Any) -> MaintenanceRecord:
    record = _lock_record(record_id, *UNRESOLVED_STATUSES)
    _check_schedule(record.kind, values)
    if values.get("due_date", record.due_date) != record.due_date:
        record.is_due_notified = False
    return update_record(record, values)


def add_photos(record_id: UUID, photo_keys: Sequence[UUID]) -> MaintenanceRecord:
    record = _lock_record(record_id, *MaintenanceStatus)
    record.photo_keys = attach_photos([*record.photo_keys, *photo_keys])
    return record


def start_record(record_id: UUID) -> MaintenanceRecord:
    record = _lock_record(record_id, MaintenanceStatus.OPEN)
    record.status = MaintenanceStatus.IN_PROGRESS
    record.started_at = get_current_time()
    return record


def resolve_record(record_id: UUID, resolution: str | None = None) -> MaintenanceRecord:
    """Resolve a record; a repeating one is next due repeat_days after today."""
    record = _lock_record(record_id, *UNRESOLVED_STATUSES)
    _close_record(record, MaintenanceStatus.RESOLVED, resolution)
    if record.kind == MaintenanceKind.FAULT:
        record.machine.has_open_fault = _has_unresolved_fault(record.machine_id)
        mark_changed(Resource.PRODUCTION)
    if record.repeat_days:
        _add_record(
            record.machine,
            record.kind,
            member_id=record.member_id,
            description=record.description,
            due_date=get_business_date() + timedelta(days=record.repeat_days),
            repeat_days=record.repeat_days,
        )
    return record


def cancel_record(record_id: UUID, reason: str) -> MaintenanceRecord:
    """Cancel planned maintenance that has not started, which also ends its repetition."""
    record = _lock_record(record_id, MaintenanceStatus.OPEN)
    if record.kind == MaintenanceKind.FAULT:
        raise ConflictError("fault_not_cancellable", f"{record.no} is a fault; resolve it instead")
    _close_record(record, MaintenanceStatus.CANCELLED, reason)
    return record


def _add_record(machine: Machine, kind: MaintenanceKind, **values: Any) -> MaintenanceRecord:
    values = {"member_id": get_member().id, **values}
    number = allocate_document_number(DocumentPrefix.MAINTENANCE)
    mark_changed(Resource.MACHINES)
    return add_record(MaintenanceRecord(no=number, machine=machine, kind=kind, **values))


def _lock_record(record_id: UUID, *allowed_statuses: MaintenanceStatus) -> MaintenanceRecord:
    """Lock a record for a change: its machine first, then its own row."""
    lock_record(Machine, get_record(MaintenanceRecord, record_id).machine_id)
    record = lock_record(MaintenanceRecord, record_id)
    if record.status not in allowed_statuses:
        is_closed = record.status not in UNRESOLVED_STATUSES
        code = "maintenance_closed" if is_closed else "maintenance_started"
        raise ConflictError(code, f"{record.no} has status {record.status}")
    mark_changed(Resource.MACHINES)
    return record


def _close_record(record: MaintenanceRecord, status: MaintenanceStatus, note: str | None) -> None:
    record.status = status
    record.resolution = note
    record.resolved_at = get_current_time()
    record.resolved_by = get_member()


def _has_unresolved_fault(machine_id: UUID) -> bool:
    statement = select(MaintenanceRecord.id).where(
        MaintenanceRecord.machine_id == machine_id,
        MaintenanceRecord.kind == MaintenanceKind.FAULT,
        MaintenanceRecord.status.in_(UNRESOLVED_STATUSES),
    )
    return db.session.scalar(statement.limit(1)) is not None


def _check_schedule(kind: MaintenanceKind, values: dict[str, Any]) -> None:
    for name, field in SCHEDULE_FIELDS.items():
        if kind == MaintenanceKind.FAULT and values.get(name) is not None:
            raise InvalidInputError("invalid", f"a fault takes no {field}", field=field)
