import pytest

from tests.support.api import create_member
from tests.support.master_data import create_product

VALID_PRODUCT = {"code": "HM-001", "name": "DKP Sac", "unit": "kg", "type": "raw"}


@pytest.mark.parametrize(
    ("first_code", "second_code"),
    [("HM-001", " hm-001 "), ("PİM-1", "pım-1"), ("ÇELIK", "çelik")],
)
def test_code_is_unique_regardless_of_letter_case(api, first_code, second_code):
    create_product(api, code=first_code)

    error = api.post("/products", VALID_PRODUCT | {"code": second_code}, status=409)

    assert error["details"]["fields"] == {"code": "duplicate_code"}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "  ", "required"),
        ("name", "x" * 121, "too_long"),
        ("name", "a\x00b", "invalid"),
        ("criticalLevel", "0.0001", "too_many_decimals"),
        ("criticalLevel", "-1", "negative"),
        ("salesPrice", "1e999999", "too_large"),
        ("salesPrice", "12,5", "invalid_number"),
    ],
)
def test_invalid_value_names_its_field(api, field, value, expected_code):
    error = api.post("/products", VALID_PRODUCT | {field: value}, status=422)

    assert error["details"]["fields"] == {field: expected_code}


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [("celik", {"ÇELİK"}), ("isi", {"ISI", "ısı"}), ("%", set())],
)
def test_search_folds_turkish_letters(api, search, expected_names):
    for name in ("ÇELİK", "ISI", "ısı"):
        create_product(api, name=name)

    assert {item["name"] for item in api.get("/products", search=search)["items"]} == expected_names


def test_unreferenced_product_can_be_deleted(api):
    api.delete(f"/products/{create_product(api)['id']}")

    assert api.get("/products")["items"] == []


def test_product_with_movements_cannot_be_deleted(api):
    product = create_product(api, stock="1")

    assert api.delete(f"/products/{product['id']}", status=409)["code"] == "product_in_use"


def test_unit_locks_at_first_use(api):
    product = create_product(api, stock="1")

    error = api.patch(f"/products/{product['id']}", {"unit": "m"}, status=409)

    assert error["code"] == "unit_locked"


def test_lookup_omits_inactive_products(api):
    create_product(api, active=False)

    assert api.get("/lookups/products")["items"] == []


def test_lookup_hides_the_price_from_a_stock_member(api):
    create_product(api, salesPrice="10")

    assert "salesPrice" not in create_member(api, "stock").get("/lookups/products")["items"][0]


def test_categories_are_listed_once_in_turkish_order(api, other_api):
    create_product(other_api, category="Boya")
    for category in ("Sac", "Çelik", None, "Sac", "Conta"):
        create_product(api, category=category)

    assert api.get("/product-categories")["categories"] == ["Conta", "Çelik", "Sac"]
