"""A recipe's material cost, rolled up through the recipes of its components."""

from collections.abc import Mapping
from decimal import Decimal
from graphlib import TopologicalSorter
from typing import Any
from uuid import UUID

from tezgah.core.decimals import round_half_up, round_money
from tezgah.core.records import get_records
from tezgah.planning.sources import Components, list_recipe_tree
from tezgah.production.calculations import compute_material_cost
from tezgah.products.models import Product

ONE_UNIT = Decimal(1)


def get_recipe_cost(product_id: UUID) -> dict[str, Any]:
    """None is an unknown cost; a recipe with one unknown component has no known cost."""
    recipes = list_recipe_tree(product_id)
    products = get_records(Product, recipes.keys())
    costs = roll_up_costs(recipes, {item.id: item.average_cost for item in products.values()})
    material_cost = costs[product_id] if recipes[product_id] else None
    price = products[product_id].sales_price
    margin = None if material_cost is None or price is None else price - round_money(material_cost)
    return {
        "material_cost": material_cost,
        "sales_price": price,
        "margin": margin,
        "margin_rate": round_half_up(margin * 100 / price, 1)
        if margin is not None and price
        else None,
        "lines": [
            {
                "component_id": component_id,
                "cost": compute_material_cost(ONE_UNIT, [(qty_per_unit, costs[component_id])]),
            }
            for component_id, qty_per_unit in recipes[product_id]
        ],
    }


def roll_up_costs(
    recipes: Mapping[UUID, Components], average_costs: Mapping[UUID, Decimal | None]
) -> dict[UUID, Decimal | None]:
    """Return each product's unit cost: that of its components, or without any its average."""
    graph = {product_id: [line[0] for line in lines] for product_id, lines in recipes.items()}
    costs = dict(average_costs)
    for product_id in TopologicalSorter(graph).static_order():
        if recipes[product_id]:
            lines = [(qty, costs[component_id]) for component_id, qty in recipes[product_id]]
            costs[product_id] = compute_material_cost(ONE_UNIT, lines)
    return costs
