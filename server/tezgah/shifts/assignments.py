"""Assigning, copying and removing shifts. The exclusion constraint decides what overlaps."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.events import Resource
from tezgah.core.ids import create_id
from tezgah.core.records import get_record
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.machines.models import Machine
from tezgah.machines.services import get_active_machine
from tezgah.personnel.models import Person
from tezgah.personnel.services import lock_persons
from tezgah.shifts.models import ShiftAssignment, ShiftTemplate
from tezgah.shifts.queries import match_week
from tezgah.shifts.templates import get_active_template


class SkipReason(StrEnum):
    OVERLAP = "overlap"
    PERSON_INACTIVE = "person_inactive"
    TEMPLATE_INACTIVE = "template_inactive"


@dataclass(frozen=True)
class RequestedShift:
    person: Person
    template: ShiftTemplate
    date: date
    machine: Machine | None

    @property
    def skip_reason(self) -> SkipReason:
        """Why the shift was not stored, given that it was not."""
        if not self.person.active:
            return SkipReason.PERSON_INACTIVE
        return SkipReason.OVERLAP if self.template.active else SkipReason.TEMPLATE_INACTIVE


@dataclass(frozen=True)
class AssignmentResult:
    created_ids: list[UUID]
    conflicts: list[RequestedShift]


def assign_shift(
    person_id: UUID, template_id: UUID, date: date, machine_id: UUID | None
) -> ShiftAssignment:
    result = assign_shifts([person_id], template_id, [date], machine_id, skip_conflicts=False)
    return get_record(ShiftAssignment, result.created_ids[0])


def assign_shifts(
    person_ids: Collection[UUID],
    template_id: UUID,
    dates: Collection[date],
    machine_id: UUID | None,
    skip_conflicts: bool,
) -> AssignmentResult:
    """Assign each person on each date; an overlap refuses all of them unless skip_conflicts."""
    template = get_active_template(template_id)
    machine = get_active_machine(machine_id) if machine_id else None
    persons = lock_persons(person_ids)
    for person in persons:
        if not person.active:
            raise InvalidInputError("person_inactive", f"person {person.id} is inactive")
    result = _store_shifts(
        [RequestedShift(person, template, day, machine) for person in persons for day in set(dates)]
    )
    if result.conflicts and not skip_conflicts:
        raise _build_overlap_error(result.conflicts)
    return result


def copy_week(from_week_start: date, to_week_start: date) -> AssignmentResult:
    """Repeat a week's shifts at their templates' current times, without inactive machines."""
    offset: timedelta = to_week_start - from_week_start
    if not offset:
        raise InvalidInputError(
            "same_week", f"toWeekStart equals fromWeekStart {from_week_start}", field="toWeekStart"
        )
    sources = db.session.scalars(select(ShiftAssignment).where(match_week(from_week_start))).all()
    lock_persons({source.person_id for source in sources})
    return _store_shifts(
        [
            RequestedShift(
                source.person,
                source.template,
                source.date + offset,
                source.machine if source.machine and source.machine.active else None,
            )
            for source in sources
        ]
    )


def remove_assignment(assignment_id: UUID) -> None:
    assignment = get_record(ShiftAssignment, assignment_id)
    db.session.execute(delete(ShiftAssignment).where(ShiftAssignment.id == assignment.id))
    mark_changed(Resource.PERSONNEL)


def clear_week(week_start: date, person_id: UUID | None = None) -> None:
    statement = delete(ShiftAssignment).where(match_week(week_start))
    if person_id:
        statement = statement.where(ShiftAssignment.person_id == person_id)
    db.session.execute(statement)
    mark_changed(Resource.PERSONNEL)


def _store_shifts(shifts: Sequence[RequestedShift]) -> AssignmentResult:
    """Insert the shifts that can be stored, and report the others as conflicts.

    The caller locks the persons: concurrent inserts under an exclusion constraint can deadlock.
    """
    shifts_by_id = {create_id(): shift for shift in sorted(shifts, key=_get_sort_key)}
    rows = [
        _build_row(assignment_id, shift)
        for assignment_id, shift in shifts_by_id.items()
        if shift.person.active and shift.template.active
    ]
    created_ids: set[UUID] = set()
    if rows:
        statement = insert(ShiftAssignment).values(rows).on_conflict_do_nothing()
        created_ids.update(db.session.scalars(statement.returning(ShiftAssignment.id)))
        mark_changed(Resource.PERSONNEL)
    conflicts = [shift for key, shift in shifts_by_id.items() if key not in created_ids]
    return AssignmentResult(list(created_ids), conflicts)


def _get_sort_key(shift: RequestedShift) -> tuple[Any, ...]:
    return shift.date, shift.template.start, shift.person.name


def _build_row(assignment_id: UUID, shift: RequestedShift) -> dict[str, Any]:
    starts_at, ends_at = shift.template.compute_interval(shift.date)
    return {
        "id": assignment_id,
        "person_id": shift.person.id,
        "template_id": shift.template.id,
        "machine_id": shift.machine.id if shift.machine else None,
        "date": shift.date,
        "starts_at": starts_at,
        "ends_at": ends_at,
    }


def _build_overlap_error(conflicts: Sequence[RequestedShift]) -> ConflictError:
    first = conflicts[0]
    return ConflictError(
        "shift_overlap",
        f"the shift of person {first.person.id} on {first.date} overlaps another",
        conflicts=[
            {
                "personId": shift.person.id,
                "personName": shift.person.name,
                "templateName": shift.template.name,
                "date": shift.date.isoformat(),
                "reason": shift.skip_reason,
            }
            for shift in conflicts
        ],
    )
