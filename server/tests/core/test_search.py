import pytest

from tests.support.master_data import create_product


@pytest.mark.parametrize("character", ["%", "_", "\\"])
def test_a_pattern_character_matches_only_itself(api, character):
    expected_name = f"Sac{character}"
    create_product(api, name=expected_name)
    create_product(api, name="Saca")

    products = api.get("/products", search=expected_name)["items"]

    assert [product["name"] for product in products] == [expected_name]
