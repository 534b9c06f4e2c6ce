from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import lazyload

from tezgah.core.clock import get_business_date, get_day_start
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.extensions import db
from tezgah.personnel.models import Person
from tezgah.shifts.models import ShiftAssignment

_PERSON_SORT_KEYS = (Person.name, Person.id)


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
    persons = paginate(_select_planned_persons(week_start), page, _PERSON_SORT_KEYS)
    return Page(_build_plan_rows(persons.items, week_start), persons.next_cursor)


def list_all_plan_rows(week_start: date) -> list[PlanRow]:
    statement = _select_planned_persons(week_start).order_by(*_PERSON_SORT_KEYS)
    return _build_plan_rows(db.session.scalars(statement).all(), week_start)


def _select_planned_persons(week_start: date) -> Select[Person]:
    """Select each person who is active or has a shift in the week."""
    assigned_ids = select(ShiftAssignment.person_id).where(match_week(week_start))
    return select(Person).where(or_(Person.active, Person.id.in_(assigned_ids)))


def _build_plan_rows(persons: Sequence[Person], week_start: date) -> list[PlanRow]:
    assignments = defaultdict(list)
    for assignment in db.session.scalars(
        select(ShiftAssignment)
        .where(
            match_week(week_start),
            ShiftAssignment.person_id.in_([person.id for person in persons]),
        )
        .options(lazyload(ShiftAssignment.person))
        .order_by(ShiftAssignment.starts_at)
    ):
        assignments[assignment.person_id].append(assignment)
    return [PlanRow(person, assignments[person.id]) for person in persons]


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
