from enum import StrEnum


class Module(StrEnum):
    """A part of the app that a member may be granted."""

    ORDERS = "orders"
    PRODUCTION = "production"
    STOCK = "stock"
    SUBCONTRACTING = "subcontracting"
    PURCHASING = "purchasing"
    PRODUCTS = "products"
    WAREHOUSES = "warehouses"
    MACHINES = "machines"
    PERSONNEL = "personnel"
    ACCOUNTS = "accounts"
    SALES = "sales"
    REPORTS = "reports"
