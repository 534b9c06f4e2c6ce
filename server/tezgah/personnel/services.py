from sqlalchemy import select

from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.search import match_search
from tezgah.personnel.models import Person


def list_selectable_persons(page: PageRequest, search: str | None = None) -> Page[Person]:
    statement = select(Person).where(Person.active, match_search(search, Person.search_text))
    return paginate(statement, page, [Person.name, Person.id])
