from uuid import uuid4

import pytest

from tests.support.accounts import record_payment
from tests.support.api import create_member
from tests.support.machines import create_machine, report_fault
from tests.support.master_data import adjust_stock, create_account, create_product
from tests.support.orders import build_line, create_order
from tests.support.production import create_assembly, create_work_order
from tests.support.purchasing import create_purchase, receive_purchase
from tests.support.sales import create_sale
from tests.support.subcontracting import create_subcontract, send_subcontract


def scan_reference(api, value, **query):
    result = api.get("/scan", value=value, **query)
    return result["refType"], result["refId"]


def create_any_work_order(api):
    return create_work_order(api, create_assembly(api))


def create_any_sale(api):
    return create_sale(api, build_line(create_product(api, stock="1", salesPrice="10"), "1"))


RECORDS_WITH_QR_CODE = {
    "product": create_product,
    "machine": create_machine,
    "work_order": create_any_work_order,
    "operation_card": lambda api: create_any_work_order(api)["cards"][0],
    "purchase": create_purchase,
}

NUMBERED_DOCUMENTS = {
    "work_order": create_any_work_order,
    "purchase": create_purchase,
    "order": lambda api: create_order(api, build_line(create_product(api, salesPrice="10"), "1")),
    "subcontract": lambda api: create_subcontract(api, create_product(api), create_product(api)),
    "sales_receipt": create_any_sale,
    "stock_document": lambda api: adjust_stock(api, create_product(api), "1"),
    "payment": lambda api: record_payment(api, create_account(api), "in", "10"),
    "maintenance_record": lambda api: report_fault(api, create_machine(api)),
}


@pytest.mark.parametrize("ref_type", RECORDS_WITH_QR_CODE)
def test_qr_value_finds_its_record(api, ref_type):
    record = RECORDS_WITH_QR_CODE[ref_type](api)

    assert scan_reference(api, record["qrValue"]) == (ref_type, record["id"])


@pytest.mark.parametrize("ref_type", NUMBERED_DOCUMENTS)
def test_document_number_finds_its_record(api, ref_type):
    record = NUMBERED_DOCUMENTS[ref_type](api)

    assert scan_reference(api, record["no"]) == (ref_type, record["id"])


def test_receipt_number_finds_its_purchase(api):
    purchase = receive_purchase(api, create_purchase(api), "1")

    assert scan_reference(api, purchase["deliveries"][0]["no"]) == ("purchase", purchase["id"])


def test_dispatch_number_finds_its_subcontract(api):
    sheet = create_product(api, stock="100")
    order = send_subcontract(api, create_subcontract(api, sheet, create_product(api)))

    assert scan_reference(api, order["deliveries"][0]["no"]) == ("subcontract", order["id"])


@pytest.mark.parametrize("pattern", ["ie-{year}-0001", "İE {year} 1", "IE{year}0001"])
def test_document_number_ignores_case_separators_and_leading_zeros(api, pattern):
    work_order = create_any_work_order(api)
    value = pattern.format(year=work_order["no"].split("-")[1])

    assert scan_reference(api, value) == ("work_order", work_order["id"])


def test_qr_value_survives_a_change_of_product_code(api):
    product = create_product(api, code="HM-001")
    api.patch(f"/products/{product['id']}", {"code": "HM-900"})

    assert api.get("/scan", value=product["qrValue"])["product"]["code"] == "HM-900"


def test_product_code_is_found_in_any_letter_case(api):
    product = create_product(api, code="MİL-01")

    assert scan_reference(api, " mıl-01 ") == ("product", product["id"])


def test_preferred_type_decides_between_equal_codes(api):
    create_product(api, code="X-1")
    machine = create_machine(api, code="X-1")

    assert scan_reference(api, "X-1", refType="machine") == ("machine", machine["id"])


@pytest.mark.parametrize(
    "value",
    [
        "https://example.com/menu",
        f"tezgah:product:{uuid4()}",
        f"tezgah:member:{uuid4()}",
        "tezgah:product:not-an-id",
        "IE-2027-9999",
        "%",
    ],
    ids=["url", "missing id", "unknown type", "malformed id", "unused number", "wildcard"],
)
def test_foreign_value_is_unknown(api, value):
    create_product(api)

    assert api.get("/scan", value=value, status=404)["code"] == "unknown_code"


@pytest.mark.parametrize("field_name", ["qrValue", "code"])
def test_product_of_another_company_is_unknown(api, other_api, field_name):
    value = create_product(other_api)[field_name]

    assert api.get("/scan", value=value, status=404)["code"] == "unknown_code"


def test_own_code_without_the_module_is_forbidden(api):
    value = create_any_work_order(api)["qrValue"]

    error = create_member(api, "stock").get("/scan", value=value, status=403)

    assert error["code"] == "module_required"


def test_buyer_may_select_a_product_but_not_open_it(api):
    product = create_product(api)
    buyer_api = create_member(api, "purchasing")

    buyer_api.get("/scan", value=product["qrValue"], status=403)
    assert scan_reference(buyer_api, product["qrValue"], lookup=True) == ("product", product["id"])


def test_lookup_still_requires_the_module_of_a_document(api):
    value = create_purchase(api)["qrValue"]

    error = create_member(api, "stock").get("/scan", value=value, lookup=True, status=403)

    assert error["code"] == "module_required"


def test_stock_member_receives_no_price(api):
    value = create_product(api, salesPrice="750")["qrValue"]

    assert "salesPrice" not in create_member(api, "stock").get("/scan", value=value)["product"]
