from decimal import Decimal
from io import BytesIO

from tests.support.api import create_member
from tests.support.concurrency import run_concurrently
from tests.support.database import count_statements
from tests.support.files import download_workbook, list_issues, upload_file
from tests.support.master_data import (
    adjust_stock,
    create_product,
    create_warehouse,
    get_average_cost,
    get_stock_qty,
)

HEADER = "Stok Kodu;Stok Adı;Birim;Miktar;Birim Maliyet\n"
SHEET_METAL = f"{HEADER}HM-001;Sac;kg;300;20"


def get_only_product(api):
    (product,) = api.get("/products")["items"]
    return product


def test_preview_counts_new_and_updated_rows(api):
    create_product(api, code="hm-001")

    report = upload_file(api, "products", f"{SHEET_METAL}\nB;Boru;m\nC;Cıvata;ad", dry_run=True)

    assert (report["createdCount"], report["updatedCount"], report["openingCount"]) == (2, 1, 1)


def test_preview_saves_nothing(api):
    upload_file(api, "products", SHEET_METAL, dry_run=True)

    assert api.get("/products")["items"] == []


def test_preview_shows_each_column_with_its_field_and_a_sample(api):
    report = upload_file(api, "products", "Raf;Ürün Kodu\nA3;HM-001", dry_run=True)

    assert report["columns"] == [
        {"index": 0, "letter": "A", "header": "Raf", "sample": "A3", "field": None},
        {"index": 1, "letter": "B", "header": "Ürün Kodu", "sample": "HM-001", "field": "code"},
    ]


def test_mapping_replaces_the_recognised_columns(api):
    content = "No;Stok Kodu;Tanım;Ölçü\nHM-001;eski;Sac;kg"

    upload_file(api, "products", content, mapping="code,,name,unit")

    assert get_only_product(api)["code"] == "HM-001"


def test_one_invalid_row_saves_no_row(api):
    error = upload_file(api, "products", f"{SHEET_METAL}\nB;Boru;Koli;1", status=422)

    assert error["code"] == "import_invalid"
    assert api.get("/products")["items"] == []


def test_blank_cells_keep_the_stored_values(api):
    create_product(api, code="HM-001", name="Sac", criticalLevel="250")

    upload_file(api, "products", "Stok Kodu;Kritik Seviye;Satış Fiyatı\nHM-001;;31,50")

    product = get_only_product(api)
    assert (product["name"], product["criticalLevel"]) == ("Sac", "250")
    assert product["salesPrice"] == "31.50"


def test_unit_of_a_product_in_use_cannot_change(api):
    create_product(api, code="HM-001", unit="m", stock="5")

    assert list_issues(api, "products", SHEET_METAL) == [(2, "C", "unit_locked")]


def test_new_product_at_its_critical_level_is_critical(api):
    upload_file(api, "products", "Kod;Ad;Birim;Miktar;Min Stok\nA;A;kg;;5\nB;B;kg;6;5\nC;C;kg;5;5")

    assert [item["productCode"] for item in api.get("/stock", critical=True)["items"]] == ["A", "C"]


def test_opening_stock_enters_at_its_cost(api):
    upload_file(api, "products", SHEET_METAL)

    assert get_average_cost(api, get_only_product(api)) == Decimal(20)


def test_importing_again_posts_no_movement(api):
    upload_file(api, "products", SHEET_METAL)

    upload_file(api, "products", SHEET_METAL)

    assert [item["qty"] for item in api.get("/stock/movements")["items"]] == ["300"]


def test_concurrent_imports_of_one_file_post_the_stock_once(api):
    run_concurrently(*[lambda: upload_file(api, "products", SHEET_METAL)] * 3)

    assert get_only_product(api)["totalQty"] == "300"


def test_corrected_file_replaces_the_opening_stock_and_cost(api):
    upload_file(api, "products", SHEET_METAL)

    upload_file(api, "products", f"{HEADER}HM-001;Sac;kg;280;22")

    assert (get_only_product(api)["totalQty"], get_average_cost(api, get_only_product(api))) == (
        "280",
        Decimal(22),
    )


def test_file_corrected_to_zero_removes_the_opening_stock(api):
    upload_file(api, "products", SHEET_METAL)

    upload_file(api, "products", f"{HEADER}HM-001;Sac;kg;0")

    assert get_only_product(api)["totalQty"] == "0"


def test_importing_again_keeps_later_movements(api):
    upload_file(api, "products", SHEET_METAL)
    adjust_stock(api, get_only_product(api), "-40")

    upload_file(api, "products", SHEET_METAL)

    assert get_only_product(api)["totalQty"] == "260"


def test_preview_warns_of_a_quantity_that_is_not_applied(api):
    create_product(api, code="HM-001", stock="5")

    assert list_issues(api, "products", SHEET_METAL, "warnings") == [(2, "D", "stock_has_moved")]


def test_opening_stock_enters_the_chosen_warehouse(api):
    warehouse = create_warehouse(api)

    upload_file(api, "products", SHEET_METAL, warehouseId=warehouse["id"])

    assert get_stock_qty(api, get_only_product(api), warehouseId=warehouse["id"]) == "300"


def test_warehouse_must_be_chosen_among_several(api):
    create_warehouse(api)

    assert list_issues(api, "products", SHEET_METAL) == [(None, None, "warehouse_required")]


def test_warehouse_of_another_company_is_unknown(api, other_api):
    error = upload_file(
        api, "products", SHEET_METAL, warehouseId=other_api.warehouse_id, status=404
    )

    assert error["code"] == "not_found"


def test_code_of_another_company_is_a_new_product(api, other_api):
    create_product(other_api, code="HM-001")

    assert upload_file(api, "products", SHEET_METAL)["createdCount"] == 1


def test_opening_stock_needs_the_stock_module(api):
    error = upload_file(create_member(api, "products"), "products", SHEET_METAL, status=403)

    assert error["details"]["modules"] == ["stock"]


def test_cost_needs_the_reports_module(api):
    errors = list_issues(create_member(api, "products", "stock"), "products", SHEET_METAL)

    assert errors == [(None, None, "reports_module_required")]


def test_products_without_quantities_need_no_stock_module(api):
    upload_file(create_member(api, "products"), "products", SHEET_METAL, mapping="code,name,unit")

    assert get_only_product(api)["totalQty"] == "0"


def test_import_needs_the_products_module(api):
    error = upload_file(create_member(api, "stock"), "products", SHEET_METAL, status=403)

    assert error["details"]["modules"] == ["products"]


def test_statement_count_does_not_grow_with_rows(api):
    def count_import_statements(prefix, row_count, name):
        lines = "".join(f"{prefix}{index};{name};kg;5;2\n" for index in range(row_count))
        return count_statements(api.app, lambda: upload_file(api, "products", HEADER + lines))

    assert count_import_statements("A", 2, "Sac") == count_import_statements("B", 300, "Sac")
    assert count_import_statements("A", 2, "Boru") == count_import_statements("B", 300, "Boru")


def test_filled_template_imports(api):
    workbook = download_workbook(api, "/imports/products/template")
    workbook.active.append(["007", "Pano", "Adet", "Mamul", "Panolar", 3, 90, 1, 750, "Aktif"])
    content = BytesIO()
    workbook.save(content)

    report = upload_file(api, "products", content.getvalue())

    assert all(column["field"] for column in report["columns"])
    product = get_only_product(api)
    assert (product["code"], product["type"], product["totalQty"]) == ("007", "finished", "3")
