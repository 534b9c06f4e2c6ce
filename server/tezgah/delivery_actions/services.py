"""Actions on a delivery of either a purchase or a subcontract."""

from typing import Any
from uuid import UUID

from tezgah.core.access import check_module
from tezgah.core.events import Resource
from tezgah.core.records import get_record, lock_record
from tezgah.core.transaction import mark_changed
from tezgah.deliveries.models import Delivery, DeliveryType
from tezgah.deliveries.notifications import DELIVERY_MODULES
from tezgah.media.services import attach_photos
from tezgah.purchasing.receiving import reverse_purchase_delivery
from tezgah.subcontracting.reversal import reverse_subcontract_delivery


def reverse_delivery(
    delivery_id: UUID, reason: str, lines: list[dict[str, Any]] | None = None
) -> Delivery:
    delivery = get_record(Delivery, delivery_id)
    check_module(DELIVERY_MODULES[delivery.parent_type])
    if delivery.parent_type == DeliveryType.PURCHASE:
        return reverse_purchase_delivery(delivery.parent_id, delivery_id, reason, lines)
    return reverse_subcontract_delivery(delivery.parent_id, delivery_id, reason, lines)


def add_delivery_photos(delivery_id: UUID, photo_keys: list[UUID]) -> Delivery:
    delivery = lock_record(Delivery, delivery_id)
    check_module(DELIVERY_MODULES[delivery.parent_type])
    delivery.photo_keys = attach_photos([*delivery.photo_keys, *photo_keys])
    is_purchase = delivery.parent_type == DeliveryType.PURCHASE
    mark_changed(Resource.PURCHASES if is_purchase else Resource.SUBCONTRACTS)
    return delivery
