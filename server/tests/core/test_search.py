import pytest

from tests.support.master_data import create_product
from tests.support.production import create_assembly, create_work_order
from tezgah.core import search as search_module


@pytest.fixture
def work_orders(api):
    """Numbers 0001 to 0003, of products whose names overlap with the numbers."""
    names = ("Çelik Pano", "Çelik Dolap 0001", "Ahşap Dolap")
    products = [create_assembly(api, code=f"MM-{name[-1]}", name=name) for name in names]
    return [create_work_order(api, product) for product in products]


def list_found_numbers(api, search):
    return sorted(int(item["no"][-4:]) for item in api.get("/work-orders", search=search)["items"])


@pytest.mark.parametrize("character", ["%", "_", "\\"])
def test_a_pattern_character_matches_only_itself(api, character):
    expected_name = f"Sac{character}"
    create_product(api, name=expected_name)
    create_product(api, name="Saca")

    products = api.get("/products", search=expected_name)["items"]

    assert [product["name"] for product in products] == [expected_name]


@pytest.mark.parametrize("max_id_count", [1, 500])
@pytest.mark.parametrize(
    ("search", "expected_numbers"),
    [
        ("0001", [1, 2]),
        ("celik dolap", [2]),
        ("dolap 0003", [3]),
        ("dolap ah", [3]),
        ("dolap yok", []),
        ("celik celi elik lik 002", [2]),
    ],
)
def test_each_word_matches_the_document_or_what_it_references(
    api, work_orders, monkeypatch, max_id_count, search, expected_numbers
):
    monkeypatch.setattr(search_module, "MAX_RESOLVED_ID_COUNT", max_id_count)

    assert list_found_numbers(api, search) == expected_numbers


def test_search_omits_another_companys_documents(other_api, work_orders):
    assert list_found_numbers(other_api, "dolap") == []
