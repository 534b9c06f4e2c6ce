from tests.support.api import create_member
from tests.support.master_data import (
    create_warehouse,
    get_account_balance,
    get_stock_qty,
    transfer_stock,
)
from tests.support.orders import build_line, create_cabinet, create_customer
from tests.support.sales import create_draft, create_sale, post_receipt


def list_ids(api, **query):
    page = api.send("GET", "/sales-receipts", query_string=query).json
    return [receipt["id"] for receipt in page["items"]]


def test_draft_changes_neither_stock_nor_account(api, cabinet, customer):
    create_draft(api, build_line(cabinet, "4"), account=customer)

    assert (get_stock_qty(api, cabinet), get_account_balance(api, customer)) == ("10", "0.00")


def test_unit_price_defaults_to_sales_price(api, cabinet):
    assert create_draft(api, build_line(cabinet, "4"))["total"] == "3000.00"


def test_product_without_sales_price_needs_unit_price(api):
    error = create_draft(api, build_line(create_cabinet(api, salesPrice=None), "1"), status=422)

    assert error["details"]["fields"] == {"lines.0.unitPrice": "price_required"}


def test_each_line_is_rounded_half_up_before_summing(api, cabinet):
    line = build_line(cabinet, "2.5", unitPrice="10.01")

    draft = create_draft(api, line, line)

    assert (draft["lines"][0]["amount"], draft["total"]) == ("25.03", "50.06")


def test_vat_rate_defaults_to_company_setting(api, cabinet):
    api.patch("/company", {"defaultVatRate": "20"})

    assert create_draft(api, build_line(cabinet, "1"))["grandTotal"] == "900.00"


def test_inactive_product_is_refused(api):
    error = create_draft(api, build_line(create_cabinet(api, active=False), "1"), status=422)

    assert error["code"] == "product_inactive"


def test_draft_is_still_posted_after_its_product_is_deactivated(api, cabinet):
    draft = create_draft(api, build_line(cabinet, "1"))
    api.patch(f"/products/{cabinet['id']}", {"active": False})

    assert post_receipt(api, draft)["posted"] is True


def test_update_of_lines_recomputes_total(api, cabinet):
    path = f"/sales-receipts/{create_draft(api, build_line(cabinet, '1'))['id']}"

    api.patch(path, {"lines": [build_line(cabinet, "3")]})

    draft = api.get(path)
    assert (len(draft["lines"]), draft["total"]) == (1, "2250.00")


def test_update_of_vat_rate_recomputes_grand_total(api, cabinet):
    draft = create_draft(api, build_line(cabinet, "1"))

    assert api.patch(f"/sales-receipts/{draft['id']}", {"vatRate": "10"})["grandTotal"] == "825.00"


def test_update_changes_account_and_warehouse(api, cabinet, customer):
    draft = create_draft(api, build_line(cabinet, "1"))
    values = {"accountId": customer["id"], "warehouseId": create_warehouse(api)["id"]}

    assert api.patch(f"/sales-receipts/{draft['id']}", values).items() >= values.items()


def test_update_needs_qty_on_each_line(api, cabinet):
    draft = create_draft(api, build_line(cabinet, "1"))

    body = {"lines": [{"productId": cabinet["id"]}]}
    error = api.patch(f"/sales-receipts/{draft['id']}", body, status=422)

    assert error["details"]["fields"] == {"lines.0.qty": "required"}


def test_deleted_draft_leaves_no_gap_in_numbers(api, cabinet):
    api.delete(f"/sales-receipts/{create_draft(api, build_line(cabinet, '1'))['id']}")

    assert create_sale(api, build_line(cabinet, "1"))["no"].endswith("-0001")


def test_list_filters_by_status(api, cabinet):
    draft = create_draft(api, build_line(cabinet, "1"))
    create_sale(api, build_line(cabinet, "1"))

    assert list_ids(api, status="draft") == [draft["id"]]


def test_list_searches_account_name(api, cabinet):
    draft = create_draft(api, build_line(cabinet, "1"), account=create_customer(api, "Örnek ÇELİK"))
    create_draft(api, build_line(cabinet, "1"))

    assert list_ids(api, search="celik") == [draft["id"]]


def test_list_needs_sales_module(api):
    create_member(api, "stock").get("/sales-receipts", status=403)


def test_receipt_of_another_company_is_unknown(api, other_api, cabinet):
    post_receipt(other_api, create_draft(api, build_line(cabinet, "1")), status=404)


def test_sellable_stock_is_the_balance_of_one_warehouse(api, cabinet):
    warehouse = create_warehouse(api)
    transfer_stock(api, cabinet, "3", warehouse)

    stock = api.get("/lookups/sellable-stock", productId=cabinet["id"], warehouseId=warehouse["id"])

    assert stock == {"qty": "3"}


def test_sellable_stock_hides_balances_of_another_company(api, other_api, cabinet):
    query = {"productId": cabinet["id"], "warehouseId": api.warehouse_id}

    assert other_api.get("/lookups/sellable-stock", **query) == {"qty": "0"}
