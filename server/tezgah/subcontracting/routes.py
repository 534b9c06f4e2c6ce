from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.records import get_record
from tezgah.deliveries.schemas import DeliveryAttachmentsSchema
from tezgah.subcontracting import posting, services
from tezgah.subcontracting.models import SubcontractOrder
from tezgah.subcontracting.schemas import (
    SubcontractClosureSchema,
    SubcontractPageSchema,
    SubcontractQuerySchema,
    SubcontractReturnSchema,
    SubcontractSchema,
)

blueprint = Blueprint("subcontracting", __name__)


@blueprint.get("/subcontracts")
@require_module(Module.SUBCONTRACTING)
@blueprint.arguments(SubcontractQuerySchema(), location="query")
@blueprint.response(200, SubcontractPageSchema)
def list_subcontracts(query: dict[str, Any]) -> Page[SubcontractOrder]:
    return services.list_subcontracts(**query)


@blueprint.post("/subcontracts")
@require_module(Module.SUBCONTRACTING)
@blueprint.arguments(SubcontractSchema())
@blueprint.response(201, SubcontractSchema)
def create_subcontract(values: dict[str, Any]) -> SubcontractOrder:
    return services.create_subcontract(**values)


@blueprint.get("/subcontracts/<uuid:subcontract_id>")
@require_module(Module.SUBCONTRACTING)
@blueprint.response(200, SubcontractSchema)
def get_subcontract(subcontract_id: UUID) -> SubcontractOrder:
    return get_record(SubcontractOrder, subcontract_id)


@blueprint.patch("/subcontracts/<uuid:subcontract_id>")
@require_module(Module.SUBCONTRACTING)
@blueprint.arguments(SubcontractSchema(partial=True))
@blueprint.response(200, SubcontractSchema)
def update_subcontract(values: dict[str, Any], subcontract_id: UUID) -> SubcontractOrder:
    return services.update_subcontract(subcontract_id, **values)


@blueprint.post("/subcontracts/<uuid:subcontract_id>/send")
@require_module(Module.SUBCONTRACTING)
@blueprint.arguments(DeliveryAttachmentsSchema())
@blueprint.response(200, SubcontractSchema)
def send_subcontract(values: dict[str, Any], subcontract_id: UUID) -> SubcontractOrder:
    return posting.send_subcontract(subcontract_id, **values)


@blueprint.post("/subcontracts/<uuid:subcontract_id>/receive")
@require_module(Module.SUBCONTRACTING)
@blueprint.arguments(SubcontractReturnSchema())
@blueprint.response(200, SubcontractSchema)
def receive_subcontract(values: dict[str, Any], subcontract_id: UUID) -> SubcontractOrder:
    return posting.receive_subcontract(subcontract_id, **values)


@blueprint.post("/subcontracts/<uuid:subcontract_id>/close")
@require_module(Module.SUBCONTRACTING)
@blueprint.arguments(SubcontractClosureSchema())
@blueprint.response(200, SubcontractSchema)
def close_subcontract(values: dict[str, Any], subcontract_id: UUID) -> SubcontractOrder:
    return posting.close_subcontract(subcontract_id, **values)


@blueprint.post("/subcontracts/<uuid:subcontract_id>/reopen")
@require_module(Module.SUBCONTRACTING)
@blueprint.response(200, SubcontractSchema)
def reopen_subcontract(subcontract_id: UUID) -> SubcontractOrder:
    return services.reopen_subcontract(subcontract_id)
