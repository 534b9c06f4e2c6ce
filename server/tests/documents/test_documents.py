import pytest

from tests.support.api import create_member
from tests.support.files import decode_qr_codes, read_page_texts
from tests.support.machines import create_machine
from tests.support.master_data import create_account, create_product
from tests.support.production import create_assembly, create_work_order
from tests.support.purchasing import build_purchase_line, create_purchase
from tests.support.sales import create_draft, create_sale, reverse_receipt
from tests.support.shifts import MONDAY, assign_shift, create_person, create_template
from tests.support.subcontracting import create_subcontract, send_subcontract
from tezgah.documents import label_sheets, statement

DISCLAIMER = "Bilgi amaçlıdır. Fatura veya sevk irsaliyesi yerine geçmez."


def create_document_paths(api):
    """Return the path of one document of each kind that has a record."""
    product = create_product(api, stock="10")
    return [
        f"/documents/work-orders/{create_work_order(api, create_assembly(api))['id']}",
        f"/documents/purchases/{create_purchase(api)['id']}",
        f"/documents/subcontracts/{create_subcontract(api, product, product)['id']}",
        f"/documents/sales-receipts/{create_sale(api, build_purchase_line(product, '1'))['id']}",
        f"/documents/accounts/{create_account(api)['id']}/statement",
        f"/documents/product-labels?productId={product['id']}",
        f"/documents/machine-labels?machineId={create_machine(api)['id']}",
    ]


def record_money_out(api, account, amount, date):
    body = {"direction": "out", "amount": amount, "date": date}
    api.post(f"/accounts/{account['id']}/payments", body)


def test_qr_codes_of_a_work_order_resolve_to_it_and_its_cards(api):
    steps = [f"Operasyon {number}" for number in range(1, 9)]
    order = create_work_order(api, create_assembly(api, (create_product(api), "2"), steps=steps))

    values = decode_qr_codes(api, f"/documents/work-orders/{order['id']}")

    records = [api.get("/scan", value=value) for value in values]
    assert [(record["refType"], record["refId"]) for record in records] == [
        ("work_order", order["id"]),
        *(("operation_card", card["id"]) for card in order["cards"]),
    ]


def test_work_order_lists_the_material_for_its_quantity(api):
    product = create_assembly(api, (create_product(api), "0.0275"))
    order = create_work_order(api, product, "1000")

    (text,) = read_page_texts(api, f"/documents/work-orders/{order['id']}")

    assert "0,0275 kg 27,5 kg" in text


def test_labels_without_ids_are_those_of_the_active_products(api):
    products = [create_product(api, code=f"HM-{index:02}") for index in range(22)]
    create_product(api, active=False)

    values = decode_qr_codes(api, "/documents/product-labels")

    assert values == [product["qrValue"] for product in products]


def test_label_is_repeated_with_its_id(api):
    machine = create_machine(api)

    values = decode_qr_codes(api, "/documents/machine-labels", machineId=[machine["id"]] * 2)

    assert values == [machine["qrValue"]] * 2


def test_labels_without_records_are_refused(api):
    assert api.get("/documents/machine-labels", status=422)["code"] == "no_labels"


def test_too_many_labels_are_refused(api, monkeypatch):
    monkeypatch.setattr(label_sheets, "MAX_LABEL_COUNT", 1)
    create_product(api)
    create_product(api)

    assert api.get("/documents/product-labels", status=422)["code"] == "too_many_labels"


def test_purchase_carries_its_qr_code(api):
    purchase = create_purchase(api)

    assert decode_qr_codes(api, f"/documents/purchases/{purchase['id']}") == [purchase["qrValue"]]


def test_every_page_repeats_the_company_the_number_and_the_column_headers(api):
    purchase = create_purchase(
        api, lines=[build_purchase_line(create_product(api)) for _ in range(25)]
    )

    texts = read_page_texts(api, f"/documents/purchases/{purchase['id']}")

    assert len(texts) == 2
    for number, text in enumerate(texts, 1):
        for part in ("Örnek Metal", purchase["no"], "Birim fiyat", f"Sayfa {number} / 2"):
            assert part in text


def test_turkish_letters_and_markup_are_printed_as_typed(api):
    name = 'Iğdır İŞÇİ şöğüç <b>&amp; <img src="a">'
    purchase = create_purchase(api, accountId=create_account(api, name=name)["id"])

    assert name in read_page_texts(api, f"/documents/purchases/{purchase['id']}")[0]


def test_sales_receipt_shows_its_total_with_vat_and_the_disclaimer(api):
    line = build_purchase_line(create_product(api, stock="300"), "250", "10.01")
    receipt = create_sale(api, line, vatRate="20")

    (text,) = read_page_texts(api, f"/documents/sales-receipts/{receipt['id']}")

    assert "Ara toplam ₺2.502,50 KDV %20 ₺500,50 Toplam ₺3.003,00" in text
    assert DISCLAIMER in text


def test_draft_receipt_is_marked(api):
    draft = create_draft(api, build_purchase_line(create_product(api)))

    assert (
        "Satış Fişi Taslak" in read_page_texts(api, f"/documents/sales-receipts/{draft['id']}")[0]
    )


def test_reversing_receipt_names_its_original(api):
    receipt = create_sale(api, build_purchase_line(create_product(api, stock="100")))
    reverse_receipt(api, receipt)
    (reversal,) = api.get(f"/sales-receipts/{receipt['id']}")["reversals"]

    (text,) = read_page_texts(api, f"/documents/sales-receipts/{reversal['id']}")

    assert f"Asıl fiş {receipt['no']}" in text


def test_subcontract_slip_shows_the_sent_goods_and_the_disclaimer(api):
    sheet_metal = create_product(api, code="HM-001", stock="100")
    order = create_subcontract(api, sheet_metal, create_product(api))
    send_subcontract(api, order)

    (text,) = read_page_texts(api, f"/documents/subcontracts/{order['id']}")

    assert "HM-001 100 kg" in text
    assert DISCLAIMER in text


def test_statement_adds_the_period_to_the_balance_brought_forward(api):
    account = create_account(api)
    record_money_out(api, account, "1000", "2020-01-05")
    record_money_out(api, account, "234.50", "2020-02-05")

    path = f"/documents/accounts/{account['id']}/statement"
    (text,) = read_page_texts(api, path, **{"from": "2020-02-01"})

    assert "Devir ₺1.000,00 (B) Dönem borcu ₺234,50" in text
    assert "Bakiye ₺1.234,50 (B)" in text


def test_statement_with_too_many_lines_is_refused(api, monkeypatch):
    monkeypatch.setattr(statement, "MAX_STATEMENT_LINE_COUNT", 1)
    account = create_account(api)
    record_money_out(api, account, "1", "2020-01-05")
    record_money_out(api, account, "2", "2020-01-05")

    error = api.get(f"/documents/accounts/{account['id']}/statement", status=422)

    assert error["code"] == "statement_too_long"


def test_shift_plan_shows_local_times_and_weekly_hours(api):
    assign_shift(api, create_person(api), create_template(api, "22:00", "05:30", name="Gece"))

    (text,) = read_page_texts(api, "/documents/shift-plan", weekStart=MONDAY)

    assert "Gece 22:00–05:30 7,5" in text


@pytest.mark.parametrize(("is_other_company", "expected_status"), [(False, 403), (True, 404)])
def test_documents_need_their_company_and_module(api, other_api, is_other_company, expected_status):
    outsider_api = other_api if is_other_company else create_member(api, "warehouses")

    statuses = {outsider_api.send("GET", path).status_code for path in create_document_paths(api)}

    assert statuses == {expected_status}
