import pytest

from tests.support import orders
from tests.support.api import create_member
from tests.support.database import count_statements
from tests.support.master_data import create_product
from tests.support.production import create_assembly, create_work_order, produce_output
from tests.support.purchasing import create_purchase
from tests.support.sales import ship_order
from tests.support.subcontracting import create_subcontract, receive_subcontract, send_subcontract


def order_product(api, product, qty):
    return orders.create_order(api, orders.build_line(product, qty, unitPrice="750"))


def get_requirements(api):
    return {item["product"]["code"]: item for item in api.get("/planning/requirements")["items"]}


def get_suggestions(api):
    requirements = get_requirements(api).items()
    return {code: (item["method"], item["shortageQty"]) for code, item in requirements}


@pytest.fixture
def products(api):
    """An order for 100 MM (1 YM + 4 bolts; YM takes 2 kg), with some stock and 30 kg on order."""
    sheet = create_product(api, code="SAC", stock="50")
    bolt = create_product(api, code="CIVATA", unit="pcs", stock="500")
    body = create_assembly(api, (sheet, "2"), code="YM", stock="20")
    cabinet = create_assembly(api, (body, "1"), (bolt, "4"), code="MM", stock="10")
    create_purchase(api, sheet, "30", "28.45")
    order_product(api, cabinet, "100")
    return {"SAC": sheet, "YM": body, "MM": cabinet}


def test_shortages_are_netted_level_by_level(api, products):
    assert get_suggestions(api) == {
        "MM": ("work_order", "90"),
        "YM": ("work_order", "70"),
        "SAC": ("purchase", "60"),
    }


def test_confirmed_suggestion_leaves_the_others_unchanged(api, products):
    create_work_order(api, products["MM"], "90")

    assert get_suggestions(api) == {"YM": ("work_order", "70"), "SAC": ("purchase", "60")}


def test_no_suggestion_remains_after_all_are_confirmed(api, products):
    create_work_order(api, products["MM"], "90")
    create_work_order(api, products["YM"], "70")
    create_purchase(api, products["SAC"], "60")

    assert get_suggestions(api) == {}


def test_shortage_lists_what_causes_it(api, products):
    flows = get_requirements(api)["SAC"]["flows"]

    assert [(flow["refType"], flow["qty"]) for flow in flows] == [
        ("purchase", "30"),
        ("product", "-140"),
    ]


def test_purchase_suggestion_has_the_last_supplier_and_price(api, products):
    last_purchase = create_purchase(api, products["SAC"], "1", "31")

    suggestion = get_requirements(api)["SAC"]["lastPurchase"]

    assert (suggestion["accountId"], suggestion["unitPrice"]) == (
        last_purchase["accountId"],
        "31.00",
    )


def test_member_sees_the_suggestions_of_their_own_modules(api, products):
    assert get_suggestions(create_member(api, "purchasing")) == {"SAC": ("purchase", "60")}


def test_projection_counts_open_documents_but_no_suggestion(api, products):
    create_work_order(api, products["YM"], "15")

    projection = api.get(f"/planning/products/{products['SAC']['id']}/projection")

    assert (
        projection["onOrderQty"],
        projection["workOrderNeedQty"],
        projection["projectedQty"],
    ) == ("30", "30", "50")


def test_component_shared_at_two_levels_uses_its_stock_once(api):
    bolt = create_product(api, code="CIVATA", unit="pcs", stock="25")
    body = create_assembly(api, (bolt, "2"), code="YM")
    order_product(api, create_assembly(api, (body, "1"), (bolt, "4"), code="MM"), "10")

    assert get_suggestions(api)["CIVATA"] == ("purchase", "35")


def test_partly_produced_work_order_needs_only_the_rest_and_its_scrap(api):
    cabinet = create_assembly(api, (create_product(api, code="SAC", stock="15"), "2"), code="MM")
    order_product(api, cabinet, "10")
    produce_output(api, create_work_order(api, cabinet, "10"), "4", "1")

    assert get_suggestions(api) == {"SAC": ("purchase", "7")}


def test_order_closed_short_is_no_demand(api):
    order = order_product(api, create_product(api, stock="4"), "10")
    ship_order(api, order, "4")
    api.post(f"/orders/{order['id']}/close", {"reason": "Müşteri vazgeçti"})

    assert get_suggestions(api) == {}


def test_critical_level_is_demand(api):
    create_product(api, code="SAC", stock="186.5", criticalLevel="250")

    assert get_suggestions(api) == {"SAC": ("purchase", "63.5")}


def test_shortage_of_another_company_is_not_listed(api, other_api):
    create_product(other_api, criticalLevel="5")

    assert get_requirements(api) == {}


def test_pieces_are_suggested_whole(api):
    create_product(api, code="KILIT", unit="pcs", stock="0.5", criticalLevel="3")

    assert get_requirements(api)["KILIT"]["suggestedQty"] == "3"


@pytest.fixture
def bodies(api):
    """10 bodies went to coating and came back; then 200 cabinets are ordered."""
    body = create_assembly(
        api, (create_product(api, code="HM-001"), "2"), code="YM-001", stock="10"
    )
    coated_body = create_product(api, code="YM-002", unit="pcs", type="semi")
    subcontract = create_subcontract(api, body, coated_body, sentQty="10", expectedQty="10")
    receive_subcontract(api, send_subcontract(api, subcontract), "10")
    order_product(api, create_assembly(api, (coated_body, "1"), code="MM-001"), "200")
    return body, coated_body


def test_coated_bodies_propose_a_subcontract_whose_goods_become_demand(api, bodies):
    assert get_suggestions(api) == {
        "MM-001": ("work_order", "200"),
        "YM-002": ("subcontract", "190"),
        "YM-001": ("work_order", "190"),
        "HM-001": ("purchase", "380"),
    }


def test_draft_subcontract_replaces_its_suggestion_and_keeps_its_demand(api, bodies):
    create_subcontract(api, *bodies, sentQty="190", expectedQty="190")

    suggestions = get_suggestions(api)

    assert (suggestions.get("YM-002"), suggestions["YM-001"]) == (None, ("work_order", "190"))


def test_product_that_returns_under_its_own_code_is_bought(api):
    shaft = create_product(api, code="MIL", stock="10", criticalLevel="15")
    subcontract = create_subcontract(api, shaft, shaft, sentQty="10", expectedQty="10")
    receive_subcontract(api, send_subcontract(api, subcontract), "10")

    assert get_suggestions(api) == {"MIL": ("purchase", "5")}


def test_statement_count_does_not_grow_with_documents(app, api, products):
    first_count = count_statements(app, lambda: get_requirements(api))
    for _ in range(3):
        create_work_order(api, create_assembly(api, (create_product(api), "2")))

    assert count_statements(app, lambda: get_requirements(api)) == first_count
