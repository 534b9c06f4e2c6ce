from decimal import Decimal
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.planning import recipe_cost, requirements
from tezgah.planning.schemas import (
    ProjectionSchema,
    RecipeCostSchema,
    RequirementPageSchema,
    RequirementQuerySchema,
)

blueprint = Blueprint("planning", __name__, url_prefix="/planning")


@blueprint.get("/requirements")
@require_module(*requirements.METHOD_MODULES.values())
@blueprint.arguments(RequirementQuerySchema(), location="query")
@blueprint.response(200, RequirementPageSchema)
def list_requirements(query: dict[str, Any]) -> Page[dict[str, Any]]:
    """One page holds every shortage, since netting computes them all together."""
    return Page(requirements.list_requirements(**query), None)


@blueprint.get("/products/<uuid:product_id>/projection")
@require_module(Module.STOCK, Module.PRODUCTS, Module.PRODUCTION)
@blueprint.response(200, ProjectionSchema)
def get_projection(product_id: UUID) -> dict[str, Decimal]:
    return requirements.get_projection(product_id)


@blueprint.get("/products/<uuid:product_id>/recipe-cost")
@require_module(Module.REPORTS)
@blueprint.response(200, RecipeCostSchema)
def get_recipe_cost(product_id: UUID) -> dict[str, Any]:
    return recipe_cost.get_recipe_cost(product_id)
