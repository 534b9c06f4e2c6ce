from tests.support.api import create_member
from tests.support.master_data import adjust_stock, create_product, get_stock_qty

SECOND_COMPANY = {"name": "Örnek Plastik", "warehouseName": "Kalıphane"}


def test_allow_negative_stock_permits_a_shortfall(api):
    product = create_product(api)
    api.patch("/company", {"allowNegativeStock": True})

    adjust_stock(api, product, "-5")

    assert get_stock_qty(api, product) == "-5"


def test_only_an_admin_changes_the_settings(api):
    create_member(api, "stock").patch("/company", {"allowNegativeStock": True}, status=403)


def test_vat_rate_over_100_is_refused(api):
    error = api.patch("/company", {"defaultVatRate": "120"}, status=422)

    assert error["details"]["fields"] == {"defaultVatRate": "out_of_range"}


def test_company_header_selects_one_of_two_memberships(api):
    api.company_id = api.post("/companies", SECOND_COMPANY)["id"]

    assert [item["name"] for item in api.get("/warehouses")["items"]] == ["Kalıphane"]


def test_two_memberships_require_the_company_header(api):
    api.post("/companies", SECOND_COMPANY)
    api.company_id = None

    assert api.get("/company", status=422)["code"] == "company_required"
