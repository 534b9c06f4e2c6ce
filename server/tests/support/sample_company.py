"""A company with one record of every kind, each in the state that accepts the most actions."""

from tests.support.accounts import record_opening_balance, record_payment
from tests.support.api import create_company, create_member, generate_email
from tests.support.machines import create_machine, plan_maintenance, report_fault
from tests.support.master_data import (
    adjust_stock,
    create_account,
    create_product,
    create_warehouse,
    upload_photo,
)
from tests.support.orders import build_line, create_order
from tests.support.production import (
    create_assembly,
    create_work_order,
    produce_output,
    submit_entry,
)
from tests.support.purchasing import create_purchase, receive_purchase
from tests.support.sales import create_draft, create_sale
from tests.support.shifts import assign_shift, create_person, create_template
from tests.support.subcontracting import (
    create_subcontract,
    receive_subcontract,
    send_subcontract,
)

SALES_PRICE = "7171.71"
PURCHASE_PRICE = "3131.31"
SUBCONTRACT_FEE = "5151.51"


def create_sample_company(app):
    """Return the admin's client. Its ids maps a field's name, or (path, name), to a record's id."""
    api = create_company(app)
    api.ids = {"warehouseId": api.warehouse_id, "memberId": create_member(api).member_id}
    _add_master_data(api)
    _add_supply_orders(api)
    _add_production(api)
    _add_sales(api)
    _add_personnel(api)
    return api


def _add_master_data(api):
    component = create_product(api, stock="1000")
    product = create_assembly(api, (component, "1"), salesPrice=SALES_PRICE, criticalLevel="500")
    account = create_account(api)
    record_opening_balance(api, account, "debit", "9191.91")
    api.codes = [component["code"], product["code"]]
    warehouse_id = create_warehouse(api)["id"]
    api.ids |= {
        "productId": product["id"],
        "sentProductId": component["id"],
        "returnProductId": product["id"],
        "componentId": component["id"],
        "accountId": account["id"],
        "toWarehouseId": warehouse_id,
        "outputWarehouseId": warehouse_id,
        "returnWarehouseId": warehouse_id,
        "paymentId": record_payment(api, account, "in", "10")["id"],
        "documentId": adjust_stock(api, product, "100", unitCost="4141.41")["id"],
        "machineId": create_machine(api)["id"],
        "key": upload_photo(api)["key"],
        "photoKeys": upload_photo(api)["key"],
    }


def _add_supply_orders(api):
    product, component = {"id": api.ids["productId"]}, {"id": api.ids["componentId"]}
    account = {"accountId": api.ids["accountId"]}
    purchase = create_purchase(api, product, "100", PURCHASE_PRICE, **account)
    delivery = receive_purchase(api, purchase, "1")["deliveries"][0]
    subcontract = create_subcontract(api, component, product, unitFee=SUBCONTRACT_FEE, **account)
    send_subcontract(api, subcontract)
    receive_subcontract(api, subcontract, "1")
    draft = create_subcontract(api, component, product, unitFee=SUBCONTRACT_FEE, **account)
    new_purchase = create_purchase(api, product, "100", PURCHASE_PRICE, **account)
    api.ids |= {
        "purchaseId": purchase["id"],
        "lineId": purchase["lines"][0]["id"],
        "deliveryId": delivery["id"],
        "subcontractId": subcontract["id"],
        ("/purchases/{purchase_id}", "purchaseId"): new_purchase["id"],
        ("/purchases/{purchase_id}", "id"): new_purchase["lines"][0]["id"],
        ("/subcontracts/{subcontract_id}", "subcontractId"): draft["id"],
        ("/subcontracts/{subcontract_id}/send", "subcontractId"): draft["id"],
    }


def _add_production(api):
    product, machine = {"id": api.ids["productId"]}, {"id": api.ids["machineId"]}
    work_order = create_work_order(api, product, machineId=machine["id"])
    approved_entry = produce_output(api, work_order, "1", "1")
    entry = submit_entry(api, work_order, "1")
    report_fault(api, create_machine(api))
    api.ids |= {
        "workOrderId": create_work_order(api, product)["id"],
        "cardId": work_order["cards"][0]["id"],
        "entryId": entry["id"],
        "entryIds": entry["id"],
        "recordId": plan_maintenance(api, machine)["id"],
        ("/production-entries/{entry_id}/reverse", "entryId"): approved_entry["id"],
    }


def _add_sales(api):
    line = build_line({"id": api.ids["productId"]}, "1")
    account = {"id": api.ids["accountId"]}
    order = create_order(api, line | {"qty": "100"}, account=account)
    sale = create_sale(api, line, account=account)
    api.ids |= {
        "orderId": order["id"],
        "orderLineId": order["lines"][0]["id"],
        "id": order["lines"][0]["id"],
        "receiptId": create_draft(api, line, account=account)["id"],
        ("/sales-receipts/{receipt_id}/reverse", "receiptId"): sale["id"],
        ("/sales-receipts/{receipt_id}/reverse", "lineId"): sale["lines"][0]["id"],
    }


def _add_personnel(api):
    person, template = create_person(api), create_template(api)
    api.ids |= {
        "personId": person["id"],
        "personIds": person["id"],
        "operatorId": person["id"],
        "templateId": template["id"],
        "assignmentId": assign_shift(api, person, template)["id"],
        "inviteId": api.post("/invites", {"email": generate_email()})["id"],
        "notificationId": api.get("/notifications")["items"][0]["id"],
    }
