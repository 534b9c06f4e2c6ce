from tests.support.api import create_member
from tests.support.master_data import adjust_stock, create_product
from tests.support.production import create_assembly
from tests.support.purchasing import create_purchase, receive_purchase, reverse_delivery


def get_recipe_cost(api, product, **options):
    return api.get(f"/planning/products/{product['id']}/recipe-cost", **options)


def buy_product(api, product, qty, unit_price):
    return receive_purchase(api, create_purchase(api, product, qty, unit_price), qty)["deliveries"][
        0
    ]


def test_cost_follows_the_average_of_purchases_and_their_reversal(api):
    sheet = create_product(api)
    product = create_assembly(api, (sheet, "2"))
    buy_product(api, sheet, "100", "20")
    second_delivery = buy_product(api, sheet, "50", "26")
    assert get_recipe_cost(api, product)["materialCost"] == "44.00"

    reverse_delivery(api, second_delivery)

    assert get_recipe_cost(api, product)["materialCost"] == "40.00"


def test_margin_uses_the_cost_rolled_up_through_every_level(api):
    sheet = create_product(api)
    adjust_stock(api, sheet, "100", unitCost="20")
    body = create_assembly(api, (sheet, "2"))

    cost = get_recipe_cost(api, create_assembly(api, (body, "3"), (sheet, "1.5"), salesPrice="200"))

    assert (cost["materialCost"], cost["margin"], cost["marginRate"]) == ("150.00", "50.00", "25")


def test_one_unknown_component_makes_cost_and_margin_unknown(api):
    product = create_assembly(api, (create_product(api), "2"), salesPrice="200")

    cost = get_recipe_cost(api, product)

    assert (cost["materialCost"], cost["margin"]) == (None, None)


def test_cost_needs_the_reports_module(api):
    member_api = create_member(api, "products", "production", "stock")

    assert (
        get_recipe_cost(member_api, create_assembly(api), status=403)["code"] == "module_required"
    )
