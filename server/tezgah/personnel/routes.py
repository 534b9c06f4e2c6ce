from typing import Any

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.schemas import SearchQuerySchema
from tezgah.personnel import services
from tezgah.personnel.models import Person
from tezgah.personnel.schemas import PersonLookupPageSchema

blueprint = Blueprint("personnel", __name__)


@blueprint.get("/lookups/persons")
@require_module(Module.PRODUCTION, Module.PERSONNEL)
@blueprint.arguments(SearchQuerySchema, location="query")
@blueprint.response(200, PersonLookupPageSchema)
def list_selectable_persons(query: dict[str, Any]) -> Page[Person]:
    return services.list_selectable_persons(**query)
