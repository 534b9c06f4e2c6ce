from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tezgah.core.events import Resource
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import add_record, check_all_found, get_record, update_record
from tezgah.core.search import match_search
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.personnel.models import Person


def list_persons(
    page: PageRequest, search: str | None = None, active: bool | None = None
) -> Page[Person]:
    statement = select(Person).where(match_search(search, Person.search_text))
    if active is not None:
        statement = statement.where(Person.active == active)
    return paginate(statement, page, [Person.name, Person.id])


def lock_persons(person_ids: Collection[UUID]) -> list[Person]:
    """Lock persons until commit, in id order so that concurrent requests cannot deadlock."""
    statement = select(Person).where(Person.id.in_(person_ids)).order_by(Person.id)
    persons = list(db.session.scalars(statement.with_for_update(key_share=True)))
    check_all_found(Person, person_ids, {person.id for person in persons})
    return persons


def create_person(**values: Any) -> Person:
    mark_changed(Resource.PERSONNEL)
    return add_record(Person(**values))


def update_person(person_id: UUID, **values: Any) -> Person:
    mark_changed(Resource.PERSONNEL)
    return update_record(get_record(Person, person_id), values)
