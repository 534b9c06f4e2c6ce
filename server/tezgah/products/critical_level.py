"""The critical flag of a product, and its once-only alert."""

from collections.abc import Iterable

from tezgah.core.decimals import ZERO
from tezgah.core.modules import Module
from tezgah.core.references import RefType
from tezgah.notifications.services import NotificationContent, notify_members
from tezgah.products.models import Product
from tezgah.products.units import format_unit_quantity


def refresh_critical_flag(product: Product) -> None:
    """Compare the company total with the critical level; a total above it re-arms the alert."""
    level = product.critical_level
    is_critical = product.active and level is not None and product.total_qty <= level
    if is_critical != product.is_critical:
        product.is_critical = is_critical
    if product.is_alert_sent and not is_critical:
        product.is_alert_sent = False


def send_critical_alerts(products: Iterable[Product]) -> None:
    """Notify the stock module of each critical product that has not alerted yet."""
    unannounced = [
        product for product in products if product.is_critical and not product.is_alert_sent
    ]
    for product in unannounced:
        product.is_alert_sent = True
    notify_members(
        lambda member: member.has_module(Module.STOCK),
        *(_build_alert(product) for product in unannounced),
    )


def _build_alert(product: Product) -> NotificationContent:
    remaining_qty = format_unit_quantity(product.total_qty, product.unit)
    level = format_unit_quantity(product.critical_level or ZERO, product.unit)
    return NotificationContent(
        title=f"Kritik stok: {product.name}",
        body=f"Kalan {remaining_qty} · Kritik seviye {level}",
        ref_type=RefType.PRODUCT,
        ref_id=product.id,
    )
