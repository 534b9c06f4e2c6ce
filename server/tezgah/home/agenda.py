"""The open operation cards and the upcoming shifts. An admin's Home shows neither."""

from datetime import timedelta
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from tezgah.core.clock import get_business_date
from tezgah.core.identity import Member
from tezgah.core.modules import Module
from tezgah.core.pagination import PageRequest
from tezgah.extensions import db
from tezgah.personnel.models import Person
from tezgah.production.cards import list_cards
from tezgah.production.models import CardStatus
from tezgah.shifts.models import ShiftAssignment, ShiftTemplate

MAX_CARD_COUNT = 4


def get_agenda(member: Member) -> dict[str, Any]:
    agenda: dict[str, Any] = {}
    if member.is_admin:
        return agenda
    if member.has_module(Module.PRODUCTION):
        statuses = (CardStatus.ACTIVE, CardStatus.WAITING)
        agenda["open_cards"] = list_cards(PageRequest(MAX_CARD_COUNT), statuses=statuses).items
    if member.has_module(Module.PERSONNEL):
        agenda["shift_crews"] = _list_shift_crews()
    return agenda


def _list_shift_crews() -> list[dict[str, Any]]:
    """Return who works each shift of today and tomorrow, in order of start."""
    today = get_business_date()
    shift_columns = (
        ShiftAssignment.date,
        ShiftAssignment.starts_at,
        ShiftAssignment.ends_at,
        ShiftTemplate.name,
    )
    person_names = func.array_agg(aggregate_order_by(Person.name, Person.name))
    statement = (
        select(*shift_columns, person_names.label("person_names"))
        .join(ShiftAssignment.template)
        .join(ShiftAssignment.person)
        .where(ShiftAssignment.date.between(today, today + timedelta(days=1)))
        .group_by(*shift_columns)
        .order_by(*shift_columns)
    )
    return [dict(row) for row in db.session.execute(statement).mappings()]
