from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.records import get_record
from tezgah.core.schemas import SearchQuerySchema
from tezgah.personnel import services
from tezgah.personnel.models import Person
from tezgah.personnel.schemas import (
    PersonLookupPageSchema,
    PersonPageSchema,
    PersonQuerySchema,
    PersonSchema,
)

blueprint = Blueprint("personnel", __name__)


@blueprint.get("/lookups/persons")
@require_module(Module.PRODUCTION, Module.PERSONNEL)
@blueprint.arguments(SearchQuerySchema(), location="query")
@blueprint.response(200, PersonLookupPageSchema)
def list_selectable_persons(query: dict[str, Any]) -> Page[Person]:
    return services.list_persons(active=True, **query)


@blueprint.get("/persons")
@require_module(Module.PERSONNEL)
@blueprint.arguments(PersonQuerySchema(), location="query")
@blueprint.response(200, PersonPageSchema)
def list_persons(query: dict[str, Any]) -> Page[Person]:
    return services.list_persons(**query)


@blueprint.post("/persons")
@require_module(Module.PERSONNEL)
@blueprint.arguments(PersonSchema())
@blueprint.response(201, PersonSchema)
def create_person(values: dict[str, Any]) -> Person:
    return services.create_person(**values)


@blueprint.get("/persons/<uuid:person_id>")
@require_module(Module.PERSONNEL)
@blueprint.response(200, PersonSchema)
def get_person(person_id: UUID) -> Person:
    return get_record(Person, person_id)


@blueprint.patch("/persons/<uuid:person_id>")
@require_module(Module.PERSONNEL)
@blueprint.arguments(PersonSchema(partial=True))
@blueprint.response(200, PersonSchema)
def update_person(values: dict[str, Any], person_id: UUID) -> Person:
    return services.update_person(person_id, **values)
