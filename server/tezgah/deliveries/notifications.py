from collections.abc import Sequence

from tezgah.core.context import get_member
from tezgah.core.modules import Module
from tezgah.deliveries.models import DeliveryType, SupplyOrder
from tezgah.deliveries.posting import DeliveredItem
from tezgah.notifications.services import NotificationContent, notify_members
from tezgah.products.units import format_unit_quantity

DELIVERY_MODULES = {
    DeliveryType.PURCHASE: Module.PURCHASING,
    DeliveryType.SUBCONTRACT_OUT: Module.SUBCONTRACTING,
    DeliveryType.SUBCONTRACT_IN: Module.SUBCONTRACTING,
}
TITLES = {
    DeliveryType.PURCHASE: "Mal kabul",
    DeliveryType.SUBCONTRACT_OUT: "Fasona gönderildi",
    DeliveryType.SUBCONTRACT_IN: "Fasondan teslim alındı",
}


def notify_delivery(
    order: SupplyOrder, parent_type: DeliveryType, items: Sequence[DeliveredItem]
) -> None:
    """Notify the holders of the delivery's module, except the member who posted it.

    Call it before create_delivery, whose number lock every other delivery waits for.
    """
    module = DELIVERY_MODULES[parent_type]
    notify_members(
        lambda member: member.has_module(module) and member.id != get_member().id,
        NotificationContent(
            title=f"{TITLES[parent_type]}: {order.account.name}",
            body=f"{order.no} · {_describe_items(items)}",
            ref_type=order.ref_type,
            ref_id=order.id,
        ),
    )


def _describe_items(items: Sequence[DeliveredItem]) -> str:
    item, *other_items = items
    text = f"{item.product.name} {format_unit_quantity(item.qty, item.product.unit)}"
    return f"{text} ve {len(other_items)} kalem daha" if other_items else text
