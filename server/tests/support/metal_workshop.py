"""The events of one month in a metal workshop with one warehouse and no VAT."""

from tests.support.accounts import record_opening_balance, record_payment
from tests.support.master_data import (
    adjust_stock,
    create_account,
    create_product,
    get_account_balance,
)
from tests.support.orders import build_line, create_order
from tests.support.production import (
    close_work_order,
    create_assembly,
    create_work_order,
    produce_output,
)
from tests.support.purchasing import create_purchase, receive_purchase, reverse_delivery
from tests.support.sales import reverse_receipt, ship_order
from tests.support.subcontracting import (
    close_subcontract,
    create_subcontract,
    get_at_subcontractor_qty,
    receive_subcontract,
    send_subcontract,
)


class MetalWorkshop:
    def __init__(self, api):
        self.api = api
        self.sheet = create_product(api, code="HM-001", criticalLevel="250")
        self.bolt = create_product(api, code="HM-002", unit="pcs")
        self.body = create_assembly(
            api, (self.sheet, "2"), steps=["Kesim", "Büküm", "Kaynak"], code="YM-001", type="semi"
        )
        self.coated_body = create_product(api, code="YM-002", unit="pcs", type="semi")
        self.cabinet = create_assembly(
            api,
            (self.coated_body, "1"),
            (self.bolt, "4"),
            steps=["Montaj"],
            code="MM-001",
            salesPrice="750",
        )
        self.accounts = {
            kind: create_account(api, kind) for kind in ("customer", "supplier", "subcontractor")
        }
        self.document_paths = {}

    def read_figures(self):
        """Return stock by product code, balances by account kind, and statuses by document."""
        api = self.api
        notifications = api.get("/notifications")["items"]
        movements = api.get("/stock/movements", type="adjust")["items"]
        return {
            **{item["productCode"]: item["qty"] for item in api.get("/stock")["items"]},
            **{kind: get_account_balance(api, item) for kind, item in self.accounts.items()},
            **{name: api.get(path)["status"] for name, path in self.document_paths.items()},
            "at_subcontractor_qty": get_at_subcontractor_qty(api, self.body),
            "critical_alert_count": sum(item["refType"] == "product" for item in notifications),
            "count_movement_qtys": [
                item["qty"] for item in movements if item["refId"] not in self.opening_ids
            ],
        }

    def record_opening_figures(self):
        self.opening_ids = [
            adjust_stock(self.api, self.sheet, "300")["id"],
            adjust_stock(self.api, self.bolt, "1000")["id"],
        ]
        record_opening_balance(self.api, self.accounts["customer"], "debit", "10000")

    def order_200_cabinets(self):
        line = build_line(self.cabinet, "200")
        self.order = create_order(self.api, line, account=self.accounts["customer"])
        self.document_paths["order"] = f"/orders/{self.order['id']}"

    def receive_460_kg_after_a_typing_error(self):
        supplier_id = self.accounts["supplier"]["id"]
        self.purchase = create_purchase(
            self.api, self.sheet, "1000", "28.45", accountId=supplier_id
        )
        self.document_paths["purchase"] = f"/purchases/{self.purchase['id']}"
        [delivery] = receive_purchase(self.api, self.purchase, "640")["deliveries"]
        reverse_delivery(self.api, delivery)
        receive_purchase(self.api, self.purchase, "460")

    def attempt_to_receive_more_than_ordered(self):
        receive_purchase(self.api, self.purchase, "583.5", status=422)

    def raise_the_line_and_receive_the_second_delivery(self):
        line = {"lineId": self.purchase["lines"][0]["id"], "qty": "583.5", "orderedQty": "1043.5"}
        receive_purchase(self.api, self.purchase, lines=[line])

    def produce_200_bodies(self):
        work_order = create_work_order(self.api, self.body, "200")
        self.document_paths["body_work_order"] = f"/work-orders/{work_order['id']}"
        produce_output(self.api, work_order, "206", "2", seq=1)
        produce_output(self.api, work_order, "203", "3", seq=2)
        produce_output(self.api, work_order, "200", "3", seq=3)

    def send_bodies_to_coating(self):
        self.subcontract = create_subcontract(
            self.api,
            self.body,
            self.coated_body,
            accountId=self.accounts["subcontractor"]["id"],
            sentQty="200",
            expectedQty="200",
            unitFee="35",
        )
        self.document_paths["subcontract"] = f"/subcontracts/{self.subcontract['id']}"
        send_subcontract(self.api, self.subcontract)

    def receive_196_coated_bodies_and_close(self):
        receive_subcontract(self.api, self.subcontract, "120")
        receive_subcontract(self.api, self.subcontract, "76")
        close_subcontract(self.api, self.subcontract)

    def assemble_196_cabinets_and_close_short(self):
        order_line_id = self.order["lines"][0]["id"]
        work_order = create_work_order(self.api, self.cabinet, "200", orderLineId=order_line_id)
        self.document_paths["cabinet_work_order"] = f"/work-orders/{work_order['id']}"
        produce_output(self.api, work_order, "196")
        close_work_order(self.api, work_order)

    def ship_120_cabinets(self):
        ship_order(self.api, self.order, "120")

    def ship_76_cabinets_after_a_price_error(self):
        reverse_receipt(self.api, ship_order(self.api, self.order, "76", unitPrice="7500"))
        ship_order(self.api, self.order, "76", unitPrice="750")

    def collect_and_pay(self):
        record_payment(self.api, self.accounts["customer"], "in", "100000")
        record_payment(self.api, self.accounts["supplier"], "out", "20000")

    def waive_the_last_4_cabinets(self):
        self.api.post(f"/orders/{self.order['id']}/close", {"reason": "Müşteri vazgeçti"})

    def count_921_kg(self):
        line = {"productId": self.sheet["id"], "countedQty": "921", "basedOnQty": "927.5"}
        self.api.post("/stock/counts", {"warehouseId": self.api.warehouse_id, "lines": [line]})
