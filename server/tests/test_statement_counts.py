"""The statement counts that no module's own tests guard."""

from functools import partial

from tests.support.database import count_statements
from tests.support.machines import create_machine, report_fault
from tests.support.master_data import create_product
from tests.support.orders import build_line
from tests.support.purchasing import create_purchase, receive_purchase
from tests.support.sales import create_sale, reverse_receipt
from tests.support.subcontracting import create_subcontract, send_subcontract

QUERIES_BY_PATH = {
    "/accounts": {},
    "/machines": {},
    "/maintenance-records": {},
    "/products": {},
    "/reports/purchasing": {"groupBy": "product"},
    "/reports/sales": {"groupBy": "customer"},
    "/reports/stock": {"groupBy": "product"},
    "/sales-receipts": {},
    "/stock": {},
    "/stock/movements": {},
    "/subcontracts": {},
}


def add_row_to_each_list(api):
    product = create_product(api, stock="1000")
    receive_purchase(api, create_purchase(api, product), "5")
    create_sale(api, build_line(product, "1", unitPrice="5"))
    send_subcontract(api, create_subcontract(api, product, create_product(api)))
    report_fault(api, create_machine(api))


def test_list_statement_counts_do_not_grow_with_rows(api):
    def count_by_path():
        return {
            path: count_statements(api.app, partial(api.get, path, **query))
            for path, query in QUERIES_BY_PATH.items()
        }

    add_row_to_each_list(api)
    expected_counts = count_by_path()
    for _ in range(3):
        add_row_to_each_list(api)

    assert count_by_path() == expected_counts


def test_sale_reversal_statement_count_does_not_grow_with_lines(api):
    def count_reversal_statements(line_count):
        products = [create_product(api, stock="9") for _ in range(line_count)]
        receipt = create_sale(api, *(build_line(item, "1", unitPrice="5") for item in products))
        return count_statements(api.app, partial(reverse_receipt, api, receipt))

    assert count_reversal_statements(2) == count_reversal_statements(6)
