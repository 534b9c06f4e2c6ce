"""Routes that need no status; tezgah.maintenance.machine_routes has the others."""

from typing import Any

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.schemas import SearchQuerySchema
from tezgah.machines import services
from tezgah.machines.models import Machine
from tezgah.machines.schemas import LocationListSchema, MachineLookupPageSchema

blueprint = Blueprint("machines", __name__)


@blueprint.get("/lookups/machines")
@require_module(Module.MACHINES, Module.PRODUCTION, Module.PRODUCTS, Module.PERSONNEL)
@blueprint.arguments(SearchQuerySchema(), location="query")
@blueprint.response(200, MachineLookupPageSchema)
def list_selectable_machines(query: dict[str, Any]) -> Page[Machine]:
    return services.list_machines(active=True, **query)


@blueprint.get("/machine-locations")
@require_module(Module.MACHINES)
@blueprint.response(200, LocationListSchema)
def list_locations() -> dict[str, Any]:
    return {"locations": services.list_locations()}
