import pytest

from tests.support.files import list_issues, upload_file
from tests.support.master_data import create_product

HEADER = "Mamul Kodu;Bileşen Kodu;Miktar;Birim;Operasyon\n"
BODY_RECIPE = f"{HEADER}YM;SAC;2,0275;kg;Kesim\nYM;;;;Büküm\nYM;CIVATA;4;;Montaj"


@pytest.fixture(autouse=True)
def products(api):
    return {
        "SAC": create_product(api, code="SAC"),
        "CIVATA": create_product(api, code="CIVATA", unit="pcs"),
        "YM": create_product(api, code="YM", unit="pcs", type="semi"),
        "ESKI": create_product(api, code="ESKI", active=False),
    }


def get_recipe(api, product):
    recipe = api.get(f"/products/{product['id']}/recipe")
    return (
        [(row["component"]["code"], row["qtyPerUnit"], row["stepSeq"]) for row in recipe["lines"]],
        [step["name"] for step in recipe["steps"]],
    )


def test_rows_become_components_and_operations(api, products):
    upload_file(api, "recipes", BODY_RECIPE)

    assert get_recipe(api, products["YM"]) == (
        [("SAC", "2.0275", 1), ("CIVATA", "4", 3)],
        ["Kesim", "Büküm", "Montaj"],
    )


def test_importing_again_changes_nothing(api, products):
    upload_file(api, "recipes", BODY_RECIPE)
    expected_recipe = get_recipe(api, products["YM"])

    report = upload_file(api, "recipes", BODY_RECIPE)

    assert (report["createdCount"], report["updatedCount"]) == (0, 1)
    assert get_recipe(api, products["YM"]) == expected_recipe


def test_file_replaces_the_components_and_keeps_the_operations(api, products):
    upload_file(api, "recipes", BODY_RECIPE)

    upload_file(api, "recipes", "Ürün Kodu;Malzeme Kodu;Miktar\nym;cıvata;6")

    assert get_recipe(api, products["YM"]) == ([("CIVATA", "6", 3)], ["Kesim", "Büküm", "Montaj"])


def test_raw_product_that_gets_a_recipe_changes_type(api):
    upload_file(api, "recipes", f"{HEADER}CIVATA;SAC;0,1")

    assert api.get("/products", search="CIVATA")["items"][0]["type"] == "finished"


@pytest.mark.parametrize(
    ("lines", "expected_error"),
    [
        ("YOK;SAC;1", (2, "A", "unknown_product")),
        ("YM;YOK;1", (2, "B", "unknown_product")),
        ("YM;ESKI;1", (2, "B", "product_inactive")),
        ("YM;;1", (2, "B", "required")),
        ("YM;SAC;", (2, "C", "required")),
        ("YM;SAC;0", (2, "C", "not_positive")),
        ("YM;SAC;1;Metre", (2, "D", "unit_mismatch")),
        ("YM;SAC;1\nYM;sac;2", (3, "B", "repeated")),
        ("YM;YM;1", (2, "B", "cycle")),
    ],
)
def test_invalid_row_is_reported(api, lines, expected_error):
    assert list_issues(api, "recipes", HEADER + lines) == [expected_error]


def test_cycle_through_a_stored_recipe_is_an_error(api):
    upload_file(api, "recipes", BODY_RECIPE)

    assert list_issues(api, "recipes", f"{HEADER}SAC;YM;1") == [(2, "B", "cycle")]


def test_cycle_through_a_product_that_the_file_does_not_name_is_an_error(api):
    create_product(api, code="PANO", type="finished")
    upload_file(api, "recipes", f"{BODY_RECIPE}\nPANO;YM;1")

    assert list_issues(api, "recipes", f"{HEADER}SAC;PANO;1") == [(2, "B", "cycle")]


def test_product_import_cannot_make_a_product_with_a_recipe_raw(api):
    upload_file(api, "recipes", BODY_RECIPE)

    assert list_issues(api, "products", "Kod;Tür\nYM;Hammadde") == [(2, "B", "has_recipe")]
