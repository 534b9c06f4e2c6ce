"""Recipes: the components of one output unit, and the operation steps."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from tezgah.companies.services import lock_company
from tezgah.core.context import get_company_id
from tezgah.core.errors import InvalidInputError
from tezgah.core.events import Resource
from tezgah.core.records import get_record, get_records
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.machines.models import Machine
from tezgah.machines.services import check_machine_active
from tezgah.products.models import Product, ProductType, RecipeLine, RecipeStep
from tezgah.products.services import get_active_products


@dataclass(frozen=True)
class Recipe:
    product: Product
    lines: Sequence[RecipeLine]
    steps: Sequence[RecipeStep]

    @property
    def cycle_product_ids(self) -> set[UUID]:
        """The products that cannot be components: this one, and those that contain it."""
        return _list_ancestor_ids(self.product.id) | {self.product.id}


def get_recipe(product_id: UUID) -> Recipe:
    product = get_record(Product, product_id)
    lines = select(RecipeLine).filter_by(product_id=product_id).order_by(RecipeLine.position)
    steps = select(RecipeStep).filter_by(product_id=product_id).order_by(RecipeStep.seq)
    return Recipe(product, db.session.scalars(lines).all(), db.session.scalars(steps).all())


def replace_recipe(
    product_id: UUID, lines: list[dict[str, Any]], steps: list[dict[str, Any]]
) -> Recipe:
    lock_company()  # Two concurrent edits could together form a cycle.
    current_recipe = get_recipe(product_id)
    if current_recipe.product.type == ProductType.RAW and (lines or steps):
        raise InvalidInputError("raw_product_recipe", f"product {product_id} has type raw")
    component_ids = [line["component_id"] for line in lines]
    current_component_ids = {line.component_id for line in current_recipe.lines}
    get_active_products(component_ids, "lines.{index}.componentId", current_component_ids)
    _check_machines(steps, {step.machine_id for step in current_recipe.steps})
    _check_lines(current_recipe, lines, len(steps))

    db.session.execute(delete(RecipeLine).filter_by(product_id=product_id))
    db.session.execute(delete(RecipeStep).filter_by(product_id=product_id))
    db.session.add_all(
        RecipeLine(product_id=product_id, position=index, **line)
        for index, line in enumerate(lines)
    )
    db.session.add_all(
        RecipeStep(product_id=product_id, seq=seq, **step) for seq, step in enumerate(steps, 1)
    )
    mark_changed(Resource.PRODUCTS)
    return get_recipe(product_id)


def _check_machines(steps: list[dict[str, Any]], already_selected_ids: set[UUID | None]) -> None:
    machine_ids = {step["machine_id"] for step in steps if step["machine_id"]}
    for machine in get_records(Machine, machine_ids).values():
        if machine.id not in already_selected_ids:
            check_machine_active(machine)


def _check_lines(recipe: Recipe, lines: list[dict[str, Any]], step_count: int) -> None:
    product_id, cycle_product_ids = recipe.product.id, recipe.cycle_product_ids
    seen_ids = set()
    for index, line in enumerate(lines):
        component_id, field = line["component_id"], f"lines.{index}.componentId"
        if component_id in cycle_product_ids:
            raise InvalidInputError(
                "recipe_cycle", f"component {component_id} contains {product_id}", field=field
            )
        if component_id in seen_ids:
            raise InvalidInputError(
                "duplicate_product", f"component {component_id} is listed twice", field=field
            )
        if line["step_seq"] > max(step_count, 1):
            raise InvalidInputError(
                "unknown_step",
                f"stepSeq {line['step_seq']} exceeds the step count {step_count}",
                field=f"lines.{index}.stepSeq",
            )
        seen_ids.add(component_id)


def _list_ancestor_ids(product_id: UUID) -> set[UUID]:
    """Return the products whose recipes contain product_id at any level."""
    lines = RecipeLine.__table__.c
    in_company = lines.company_id == get_company_id()
    ancestors = (
        select(lines.product_id)
        .where(in_company, lines.component_id == product_id)
        .cte(recursive=True)
    )
    ancestors = ancestors.union(
        select(lines.product_id).where(in_company, lines.component_id == ancestors.c.product_id)
    )
    return set(db.session.scalars(select(ancestors.c.product_id)))
