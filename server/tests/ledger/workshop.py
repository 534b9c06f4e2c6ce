"""The company that the model describes, and readers of the server's figures."""

from collections import Counter
from decimal import Decimal

from tests.ledger.model import QTY_PER_UNIT, VAT_RATE, Document, Model
from tests.support.api import create_company
from tests.support.database import execute_sql
from tests.support.master_data import (
    create_account,
    create_product,
    create_warehouse,
    get_account_balance,
)
from tests.support.orders import build_line, create_order
from tests.support.production import create_assembly, create_work_order, submit_entry
from tests.support.purchasing import create_purchase
from tests.support.subcontracting import create_subcontract, send_subcontract

# Small, so that random postings reach the limits; prices that make every amount round.
ORDERED_QTY = Decimal(15)
OPENING_QTY = Decimal(5)
SENT_QTY = Decimal(10)
PURCHASE_PRICE, SALES_PRICE, UNIT_FEE = Decimal("3.33"), Decimal("19.99"), Decimal("0.07")

PROGRESS_QUERY = """
    SELECT 1, received_qty, status FROM purchase_lines
        JOIN purchase_orders AS purchase ON purchase.id = purchase_id
        WHERE purchase.company_id = :id
    UNION ALL SELECT 2, shipped_qty, status FROM order_lines
        JOIN customer_orders ON customer_orders.id = order_id WHERE customer_orders.company_id = :id
    UNION ALL SELECT 3, produced_qty, status FROM work_orders WHERE company_id = :id
    UNION ALL SELECT 4, returned_qty, status FROM subcontract_orders WHERE company_id = :id
    ORDER BY 1
"""


class Workshop:
    def __init__(self, app):
        self.api = api = create_company(app)
        self.sheet = create_product(api, stock=OPENING_QTY + SENT_QTY)
        self.cabinet = create_assembly(api, (self.sheet, QTY_PER_UNIT), stock=OPENING_QTY)
        self.second_warehouse_id = create_warehouse(api)["id"]
        self.account = create_account(api)
        self.trade_values = {
            "accountId": self.account["id"],
            "warehouseId": api.warehouse_id,
            "vatRate": VAT_RATE,
        }

    def create_model(self):
        api = self.api
        purchase = create_purchase(
            api, self.sheet, ORDERED_QTY, PURCHASE_PRICE, **self.trade_values
        )
        line = build_line(self.cabinet, ORDERED_QTY, unitPrice=SALES_PRICE)
        order = create_order(api, line, account=self.account)
        work_order = create_work_order(api, self.cabinet, ORDERED_QTY)
        submit_entry(api, work_order, "1")  # Stays pending, and must never count.
        terms = {"sentQty": SENT_QTY, "expectedQty": ORDERED_QTY, "unitFee": UNIT_FEE}
        subcontract = create_subcontract(
            api, self.sheet, self.cabinet, **terms, **self.trade_values
        )
        send_subcontract(api, subcontract)
        return Model(
            purchase=Document(purchase, ORDERED_QTY, PURCHASE_PRICE),
            order=Document(order, ORDERED_QTY, SALES_PRICE),
            work_order=Document(work_order, ORDERED_QTY),
            subcontract=Document(subcontract, ORDERED_QTY, UNIT_FEE),
            opening_sheet_qty=OPENING_QTY,
            opening_cabinet_qty=OPENING_QTY,
            number_counts=Counter(SY=2, SA=1, SP=1, IE=1, FS=1, MK=1),
        )

    def build_transfer(self, qty):
        return {
            "type": "transfer",
            "warehouseId": self.api.warehouse_id,
            "toWarehouseId": self.second_warehouse_id,
            "lines": [build_line(self.sheet, qty)],
        }

    def read_stock(self):
        names = {
            self.sheet["id"]: "sheet",
            self.cabinet["id"]: "cabinet",
            self.api.warehouse_id: "main",
            self.second_warehouse_id: "second",
        }
        empty_stock = {("sheet", "main"): 0, ("sheet", "second"): 0, ("cabinet", "main"): 0}
        return empty_stock | {
            (names[item["productId"]], names[balance["warehouseId"]]): Decimal(balance["qty"])
            for item in self.api.get("/stock")["items"]
            for balance in item["warehouses"]
        }

    def read_account_balance(self):
        return Decimal(get_account_balance(self.api, self.account))

    def read_progress(self):
        return [row[1:] for row in self._read_rows(PROGRESS_QUERY)]

    def read_number_counts(self):
        query = "SELECT prefix, last_number FROM document_counters WHERE company_id = :id"
        return Counter(dict(self._read_rows(query)))

    def _read_rows(self, query):
        return execute_sql(self.api.app, query, id=self.api.company_id)
