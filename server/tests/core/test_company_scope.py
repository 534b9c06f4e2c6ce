from tests.support.api import create_member
from tests.support.master_data import adjust_stock, create_product


def test_list_omits_another_companys_records(api, other_api):
    create_product(other_api)

    assert api.get("/products")["items"] == []


def test_another_companys_id_in_the_path_is_unknown(api, other_api):
    product = create_product(other_api)

    assert api.get(f"/products/{product['id']}", status=404)["code"] == "not_found"


def test_another_companys_id_in_the_body_is_unknown(api, other_api):
    assert adjust_stock(api, create_product(other_api), "1", status=404)["code"] == "not_found"


def test_another_companys_id_in_the_header_is_forbidden(api, other_api):
    api.company_id = other_api.company_id

    assert api.get("/products", status=403)["code"] == "not_a_member"


def test_missing_module_is_forbidden(api):
    assert create_member(api, "stock").get("/products", status=403)["code"] == "module_required"
