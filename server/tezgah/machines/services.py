from sqlalchemy import select

from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.search import match_search
from tezgah.machines.models import Machine


def list_selectable_machines(page: PageRequest, search: str | None = None) -> Page[Machine]:
    statement = select(Machine).where(Machine.active, match_search(search, Machine.search_text))
    return paginate(statement, page, [Machine.code, Machine.id])
