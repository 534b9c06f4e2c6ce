from tests.support.machines import create_machine
from tests.support.master_data import create_product


def put_recipe(api, product, *components, qty_per_unit="2", status=None):
    lines = [{"componentId": item["id"], "qtyPerUnit": qty_per_unit} for item in components]
    return api.put(f"/products/{product['id']}/recipe", {"lines": lines}, status=status)


def test_quantity_per_unit_keeps_six_decimals(api):
    product = create_product(api, type="finished")

    recipe = put_recipe(api, product, create_product(api), qty_per_unit="0.000425")

    assert recipe["lines"][0]["qtyPerUnit"] == "0.000425"


def test_indirect_cycle_is_refused(api):
    cabinet, body, panel = (create_product(api, type="semi") for _ in range(3))
    put_recipe(api, cabinet, body)
    put_recipe(api, body, panel)

    assert put_recipe(api, panel, cabinet, status=422)["code"] == "recipe_cycle"


def test_recipe_names_the_products_that_would_form_a_cycle(api):
    cabinet, body, panel = (create_product(api, type="semi") for _ in range(3))
    put_recipe(api, cabinet, body)
    put_recipe(api, body, panel)

    recipe = api.get(f"/products/{body['id']}/recipe")

    assert set(recipe["cycleProductIds"]) == {cabinet["id"], body["id"]}


def test_product_detail_says_whether_it_has_a_recipe(api):
    product, sheet = create_product(api, type="finished"), create_product(api)
    put_recipe(api, product, sheet)

    assert api.get(f"/products/{product['id']}")["hasRecipe"] is True
    assert api.get(f"/products/{sheet['id']}")["hasRecipe"] is False


def test_duplicate_component_is_refused(api):
    product, sheet = create_product(api, type="finished"), create_product(api)

    error = put_recipe(api, product, sheet, sheet, status=422)

    assert error["details"]["fields"] == {"lines.1.componentId": "duplicate_product"}


def test_component_that_became_inactive_can_stay(api):
    product, sheet = create_product(api, type="finished"), create_product(api)
    put_recipe(api, product, sheet)
    api.patch(f"/products/{sheet['id']}", {"active": False})

    assert put_recipe(api, product, sheet, qty_per_unit="3")["lines"][0]["qtyPerUnit"] == "3"


def test_product_with_a_recipe_cannot_become_a_raw_material(api):
    product = create_product(api, type="finished")
    put_recipe(api, product, create_product(api))

    error = api.patch(f"/products/{product['id']}", {"type": "raw"}, status=409)

    assert error["details"]["fields"] == {"type": "raw_product_recipe"}


def test_inactive_machine_cannot_be_selected_for_a_step(api):
    product = create_product(api, type="finished")
    steps = [{"name": "Kesim", "machineId": create_machine(api, active=False)["id"]}]

    error = api.put(f"/products/{product['id']}/recipe", {"lines": [], "steps": steps}, status=422)

    assert error["code"] == "machine_inactive"
