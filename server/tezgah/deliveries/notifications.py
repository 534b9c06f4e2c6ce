from tezgah.core.context import get_member
from tezgah.core.modules import Module
from tezgah.deliveries.models import Delivery, DeliveryType, SupplyOrder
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


def notify_delivery(order: SupplyOrder, delivery: Delivery) -> None:
    """Notify the holders of the delivery's module, except the member who posted it."""
    module = DELIVERY_MODULES[delivery.parent_type]
    notify_members(
        lambda member: member.has_module(module) and member.id != get_member().id,
        NotificationContent(
            title=f"{TITLES[delivery.parent_type]}: {order.account.name}",
            body=f"{order.no} · {_describe_lines(delivery)}",
            ref_type=order.ref_type,
            ref_id=order.id,
        ),
    )


def _describe_lines(delivery: Delivery) -> str:
    line, *other_lines = delivery.lines
    text = f"{line.product.name} {format_unit_quantity(line.qty, line.product.unit)}"
    return f"{text} ve {len(other_lines)} kalem daha" if other_lines else text
