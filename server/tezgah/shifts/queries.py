from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from tezgah.core.clock import get_business_date, get_day_start
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.extensions import db
from tezgah.personnel.models import Person
from tezgah.shifts.models import ShiftAssignment


@dataclass(frozen=True)
class PlanRow:
    person: Person
    assignments: list[ShiftAssignment]

    @property
    def minute_count(self) -> int:
        return sum(assignment.minute_count for assignment in self.assignments)


def match_week(week_start: date) -> ColumnElement[bool]:
    return ShiftAssignment.date.between(week_start, week_start + timedelta(days=6))


def list_assignments(
    page: PageRequest,
    person_id: UUID | None = None,
    from_date: date = date.min,
    to_date: date = date.max,
) -> Page[ShiftAssignment]:
    statement = select(ShiftAssignment).where(ShiftAssignment.date.between(from_date, to_date))
    if person_id:
        statement = statement.where(ShiftAssignment.person_id == person_id)
    sort_keys = (ShiftAssignment.date, ShiftAssignment.starts_at, ShiftAssignment.id)
    return paginate(statement, page, sort_keys)


def list_plan_rows(page: PageRequest, week_start: date) -> Page[PlanRow]:
    """One row per person who is active or has a shift in the week."""
    assigned_ids = select(ShiftAssignment.person_id).where(match_week(week_start))
    statement = select(Person).where(or_(Person.active, Person.id.in_(assigned_ids)))
    persons = paginate(statement, page, [Person.name, Person.id])

    assignments = defaultdict(list)
    for assignment in db.session.scalars(
        select(ShiftAssignment)
        .where(
            match_week(week_start),
            ShiftAssignment.person_id.in_([person.id for person in persons.items]),
        )
        .order_by(ShiftAssignment.starts_at)
    ):
        assignments[assignment.person_id].append(assignment)
    rows = [PlanRow(person, assignments[person.id]) for person in persons.items]
    return Page(rows, persons.next_cursor)


def list_current_day_shifts(machine_id: UUID) -> Sequence[ShiftAssignment]:
    """The machine's shifts of today, and the night shifts that end today."""
    today = get_business_date()
    return db.session.scalars(
        select(ShiftAssignment)
        .where(
            ShiftAssignment.machine_id == machine_id,
            ShiftAssignment.date.between(today - timedelta(days=1), today),
            ShiftAssignment.ends_at > get_day_start(today),
        )
        .order_by(ShiftAssignment.starts_at, ShiftAssignment.id)
    ).all()
