from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.deliveries.models import Delivery
from tezgah.deliveries.schemas import (
    DeliveryReversalRequestSchema,
    DeliverySchema,
)
from tezgah.delivery_actions import services
from tezgah.media.schemas import PhotoKeysSchema

blueprint = Blueprint("deliveries", __name__)


@blueprint.post("/deliveries/<uuid:delivery_id>/reverse")
@require_module(Module.PURCHASING, Module.SUBCONTRACTING)
@blueprint.arguments(DeliveryReversalRequestSchema())
@blueprint.response(200, DeliverySchema)
def reverse_delivery(values: dict[str, Any], delivery_id: UUID) -> Delivery:
    return services.reverse_delivery(delivery_id, **values)


@blueprint.post("/deliveries/<uuid:delivery_id>/photos")
@require_module(Module.PURCHASING, Module.SUBCONTRACTING)
@blueprint.arguments(PhotoKeysSchema())
@blueprint.response(200, DeliverySchema)
def add_delivery_photos(values: dict[str, Any], delivery_id: UUID) -> Delivery:
    return services.add_delivery_photos(delivery_id, **values)
