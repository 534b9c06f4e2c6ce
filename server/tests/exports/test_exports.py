from datetime import datetime
from functools import partial

import pytest
import time_machine

from tests.support.accounts import record_payment
from tests.support.api import create_member
from tests.support.database import count_statements
from tests.support.files import (
    download_file,
    download_rows,
    download_workbook,
    read_rows,
    upload_file,
)
from tests.support.master_data import (
    adjust_stock,
    create_account,
    create_product,
    create_warehouse,
    post_count,
    transfer_stock,
)
from tests.support.purchasing import create_purchase, receive_purchase
from tezgah.exports import rows as export_rows

PATHS_BY_MODULE = {
    "products": ["/exports/products"],
    "stock": ["/exports/stock", "/exports/movements"],
    "accounts": ["/exports/accounts"],
    "purchasing": ["/exports/purchases"],
}
LIST_PATHS = [path for paths in PATHS_BY_MODULE.values() for path in paths]


def test_product_export_applies_the_list_filters(api):
    create_product(api, code="A", name="Çelik Sac")
    create_product(api, code="B", name="Çelik Boru", active=False)
    create_product(api, code="C", name="Boya")

    rows = download_rows(api, "/exports/products", search="celik", active=True)

    assert [row["Stok Kodu"] for row in rows] == ["A"]


@pytest.mark.parametrize(
    "name", ["=1+1", "{=A1}", "@SUM(A1)", "<r>a & b</r>", "http://a.example", "a_x1"]
)
def test_user_text_is_exported_as_a_string_cell(api, name):
    create_product(api, name=name)

    cell = download_workbook(api, "/exports/products").active["B2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (name, "s", None)


def test_exported_products_import_back_unchanged(api):
    create_product(api, code="007", name="=Sac", criticalLevel="1.25", stock="5", category="Saç")
    create_product(api, code="B", unit="l", type="semi", salesPrice="1234.50", active=False)
    create_product(api, code="Toplam", name="Zımba", unit="pcs", type="finished")
    expected_products = api.get("/products")

    report = upload_file(api, "products", download_file(api, "/exports/products"))

    assert report["updatedCount"] == 3
    assert api.get("/products") == expected_products


def test_exported_products_import_into_another_company(api, other_api):
    create_product(api, code="007", type="semi", criticalLevel="1.25", salesPrice="9", active=False)

    upload_file(other_api, "products", download_file(api, "/exports/products"))

    assert download_rows(other_api, "/exports/products") == download_rows(api, "/exports/products")


def test_exported_accounts_import_back_without_doubling(api):
    record_payment(api, create_account(api), "in", "400", date="2020-01-05")

    upload_file(api, "accounts", download_file(api, "/exports/accounts"))

    assert [row["Bakiye"] for row in download_rows(api, "/exports/accounts")] == [-400]


def test_stock_export_has_a_number_for_each_warehouse(api):
    transfer_stock(api, create_product(api, stock="10.5"), "4", create_warehouse(api, "Boyahane"))

    (row,) = download_rows(api, "/exports/stock")

    assert (row["Miktar"], row["Depo: Ana Depo"], row["Depo: Boyahane"]) == (10.5, 6.5, 4)


def test_movement_time_is_a_date_in_istanbul_time(api):
    with time_machine.travel("2020-02-17T22:30:00+00:00", tick=False):
        old_api = create_member(api, "stock", "products")
        create_product(old_api, stock="1")

    (row,) = download_rows(api, "/exports/movements")

    assert row["Tarih"] == datetime.fromisoformat("2020-02-18T01:30")


def test_movement_export_names_a_count_difference(api):
    post_count(api, (create_product(api, stock="10"), "10", "9"))

    rows = download_rows(api, "/exports/movements")

    assert [row["Hareket"] for row in rows] == ["Sayım düzeltmesi", "Stok düzeltme"]


def test_export_has_the_rows_of_every_batch_in_order(api, monkeypatch):
    monkeypatch.setattr(export_rows, "BATCH_SIZE", 2)
    product = create_product(api)
    for qty in range(1, 6):
        adjust_stock(api, product, str(qty))

    rows = download_rows(api, "/exports/movements")

    assert [row["Miktar"] for row in rows] == [5, 4, 3, 2, 1]


def test_export_statement_counts_do_not_grow_with_rows(api, monkeypatch):
    monkeypatch.setattr(export_rows, "BATCH_SIZE", 1)
    account = create_account(api)
    ledger_path = f"/exports/accounts/{account['id']}/ledger"
    paths = [*LIST_PATHS, ledger_path, "/exports/company"]

    def add_rows_and_count_statements():
        receive_purchase(api, create_purchase(api), "5")
        record_payment(api, account, "in", "1")
        return [count_statements(api.app, partial(download_file, api, path)) for path in paths]

    assert add_rows_and_count_statements() == add_rows_and_count_statements()


@pytest.mark.parametrize(
    ("path", "expected_code"),
    [("/exports/movements", "export_too_large"), ("/exports/company", "company_export_too_large")],
)
def test_export_with_too_many_rows_is_refused(api, monkeypatch, path, expected_code):
    monkeypatch.setattr(export_rows, "MAX_EXPORT_ROW_COUNT", 1)
    adjust_stock(api, create_product(api, stock="1"), "1")

    assert api.get(path, status=422)["code"] == expected_code


def test_list_exports_neither_count_nor_hold_rows_of_another_company(api, other_api, monkeypatch):
    monkeypatch.setattr(export_rows, "MAX_EXPORT_ROW_COUNT", 0)
    receive_purchase(other_api, create_purchase(other_api), "40")

    assert [row for path in LIST_PATHS for row in download_rows(api, path)] == []


def test_ledger_starts_with_the_balance_brought_forward(api):
    account = create_account(api)
    record_payment(api, account, "out", "1000", date="2020-01-05")
    record_payment(api, account, "in", "250.50", date="2020-02-05")
    record_payment(api, account, "in", "1", date="2020-03-05")

    date_range = {"from": "2020-02-01", "to": "2020-02-29"}
    rows = download_rows(api, f"/exports/accounts/{account['id']}/ledger", **date_range)

    assert [(row["İşlem"], row["Alacak"], row["Bakiye"]) for row in rows] == [
        ("Devir", None, 1000),
        ("Tahsilat", 250.5, 749.5),
    ]


def test_purchase_export_applies_the_status_filter(api):
    create_purchase(api)
    receive_purchase(api, create_purchase(api, vatRate="20"), "40")

    (row,) = download_rows(api, "/exports/purchases", status="partial")

    assert (row["Durum"], row["KDV Dahil"], row["Teslim Alınan"]) == ("Kısmi teslim", 1200, 480)


def test_file_name_keeps_turkish_letters_and_drops_unsafe_characters(api):
    account = create_account(api, name='../Şahin "Çelik";\r\nX: 1')

    with api.send("GET", f"/exports/accounts/{account['id']}/ledger") as response:
        assert response.headers["Content-Disposition"] == (
            'attachment; filename="Ekstre .. Sahin Celik X 1.xlsx"; '
            "filename*=UTF-8''Ekstre%20..%20%C5%9Eahin%20%C3%87elik%20X%201.xlsx"
        )


@pytest.mark.parametrize("module", PATHS_BY_MODULE)
def test_member_exports_only_the_lists_of_their_module(api, module):
    member_api = create_member(api, module)
    paths = [*LIST_PATHS, "/exports/company"]

    allowed_paths = [path for path in paths if member_api.send("GET", path).status_code != 403]

    assert allowed_paths == PATHS_BY_MODULE[module]


def test_ledger_of_another_company_is_unknown(api, other_api):
    error = api.get(f"/exports/accounts/{create_account(other_api)['id']}/ledger", status=404)

    assert error["code"] == "not_found"


def test_company_export_shows_references_by_name(api):
    purchase = create_purchase(api, create_product(api, code="HM-001"))

    (row,) = read_rows(download_workbook(api, "/exports/company")["Satın Alma Kalemleri"])

    assert (row["Satın Alma Siparişi"], row["Ürün"], row["Miktar"]) == (
        purchase["no"],
        "HM-001",
        100,
    )


def test_company_export_has_no_table_or_column_name_of_the_database(api):
    sheets = download_workbook(api, "/exports/company")

    names = [name for sheet in sheets for name in (sheet.title, *next(sheet.values))]
    assert [name for name in names if name[0].islower()] == []


def test_company_export_names_modules_in_turkish(api):
    create_member(api, "purchasing")

    rows = read_rows(download_workbook(api, "/exports/company")["Kullanıcılar"])

    assert rows[-1]["Yetkiler"] == "Satın Alma"


def test_company_export_has_no_row_of_another_company(api, other_api):
    receive_purchase(other_api, create_purchase(other_api), "40")

    sheets = download_workbook(api, "/exports/company")

    row_counts = {sheet.title: sheet.max_row - 1 for sheet in sheets if sheet.max_row > 1}
    assert row_counts == {"Firma": 1, "Depolar": 1, "Personel": 1, "Kullanıcılar": 1}
