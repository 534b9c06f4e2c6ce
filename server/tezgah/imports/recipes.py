"""Replaces the components of each product in the file, and appends operations that it lacks."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from graphlib import CycleError, TopologicalSorter
from itertools import pairwise
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from tezgah.core.bulk import insert_in_bulk, match_any
from tezgah.core.events import Resource
from tezgah.core.fields import MAX_LINE_COUNT
from tezgah.core.ids import create_id
from tezgah.core.records import flush_in_bulk
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.imports.cells import fold_code
from tezgah.imports.outcome import Outcome
from tezgah.imports.products import find_products
from tezgah.imports.table import Entry, Table
from tezgah.products.models import UNIT_LABELS, Product, ProductType, RecipeLine, RecipeStep

_CODE_FIELDS = ("product_code", "component_code")

# The step_seq of each stored line, by product id and then component id.
StoredLines = Mapping[UUID, dict[UUID, int]]


@dataclass
class RecipeDraft:
    product: Product
    first_entry: Entry
    step_seqs: dict[str, int]  # By folded name.
    step_count: int
    new_steps: list[dict[str, Any]] = field(default_factory=list)
    lines: list[dict[str, Any]] = field(default_factory=list)
    entries: dict[UUID, Entry] = field(default_factory=dict)  # By component id.


def import_recipes(table: Table, is_dry_run: bool) -> Outcome:
    codes = {entry.values.get(name, "") for entry in table.entries for name in _CODE_FIELDS}
    products = find_products({fold_code(code) for code in codes}, should_lock=not is_dry_run)
    stored_lines = _list_stored_lines([product.id for product in products.values()])
    drafts = _build_drafts(table, products, stored_lines)
    new_components = {key: draft.entries for key, draft in drafts.items() if draft.lines}
    graph: dict[UUID, Mapping[UUID, Any]] = {**stored_lines, **new_components}
    _check_cycles(table, drafts, graph)
    raw_drafts = [draft for draft in drafts.values() if draft.product.type == ProductType.RAW]
    for draft in raw_drafts:
        table.add_warning(draft.first_entry, "product_code", "type_changes")

    updated_count = sum(
        bool(stored_lines[product_id]) or draft.step_count > len(draft.new_steps)
        for product_id, draft in drafts.items()
    )
    outcome = Outcome(len(drafts) - updated_count, updated_count)
    if is_dry_run or table.errors:
        return outcome

    db.session.execute(delete(RecipeLine).where(match_any(RecipeLine.product_id, new_components)))
    insert_in_bulk(RecipeLine, [line for draft in drafts.values() for line in draft.lines])
    insert_in_bulk(RecipeStep, [step for draft in drafts.values() for step in draft.new_steps])
    _promote_raw_products([draft.product for draft in raw_drafts])
    mark_changed(Resource.PRODUCTS)
    return outcome


def _list_stored_lines(product_ids: Collection[UUID]) -> StoredLines:
    """Return the lines of product_ids and of every product under them, where a cycle can form."""
    lines = RecipeLine.__table__.c
    select_lines = select(lines.product_id, lines.component_id, lines.step_seq)
    tree = select_lines.where(match_any(lines.product_id, product_ids)).cte(recursive=True)
    tree = tree.union(select_lines.where(lines.product_id == tree.c.component_id))
    stored_lines: dict[UUID, dict[UUID, int]] = defaultdict(dict)
    for product_id, component_id, step_seq in db.session.execute(select(tree)):
        stored_lines[product_id][component_id] = step_seq
    return stored_lines


def _promote_raw_products(products: list[Product]) -> None:
    """A raw material with a recipe is semi-finished if a recipe uses it, and else finished."""
    is_used = match_any(RecipeLine.component_id, [product.id for product in products])
    component_ids = set(db.session.scalars(select(RecipeLine.component_id).where(is_used)))
    for product in products:
        is_component = product.id in component_ids
        product.type = ProductType.SEMI_FINISHED if is_component else ProductType.FINISHED
    flush_in_bulk(products, ["type"])


def _build_drafts(
    table: Table, products: Mapping[str, Product], stored_lines: StoredLines
) -> dict[UUID, RecipeDraft]:
    is_in_file = match_any(RecipeStep.product_id, [product.id for product in products.values()])
    statement = select(RecipeStep.product_id, RecipeStep.name, RecipeStep.seq).where(is_in_file)
    stored_steps = defaultdict(list)
    for step in db.session.execute(statement):
        stored_steps[step.product_id].append(step)

    drafts: dict[UUID, RecipeDraft] = {}
    for entry in table.entries:
        product, component = (_find_product(table, entry, name, products) for name in _CODE_FIELDS)
        if product is None:
            continue
        if product.id not in drafts:
            steps = stored_steps[product.id]
            step_seqs = {fold_code(step.name): step.seq for step in steps}
            drafts[product.id] = RecipeDraft(product, entry, step_seqs, len(steps))
        step_seq = _add_step(table, drafts[product.id], entry)
        if step_seq is None or "qty_per_unit" in entry.values:
            table.require_value(entry, "component_code")
        if component:
            stored_step_seq = stored_lines[product.id].get(component.id)
            if not component.active and stored_step_seq is None:
                table.add_error(entry, "component_code", "product_inactive")
            _add_line(table, drafts[product.id], entry, component, step_seq or stored_step_seq or 1)
    return drafts


def _find_product(
    table: Table, entry: Entry, field_name: str, products: Mapping[str, Product]
) -> Product | None:
    code = entry.values.get(field_name, "")
    product = products.get(fold_code(code))
    if code and product is None:
        table.add_error(entry, field_name, "unknown_product")
    return product


def _add_step(table: Table, draft: RecipeDraft, entry: Entry) -> int | None:
    """Return the seq of the operation that entry names, which is appended if it is new."""
    name = entry.values.get("step_name")
    if name is None:
        return None
    if fold_code(name) not in draft.step_seqs:
        draft.step_count += 1
        draft.step_seqs[fold_code(name)] = draft.step_count
        draft.new_steps.append(
            {
                "id": create_id(),
                "product_id": draft.product.id,
                "seq": draft.step_count,
                "name": name,
            }
        )
        if draft.step_count == MAX_LINE_COUNT + 1:
            table.add_error(entry, "step_name", "too_many_lines", MAX_LINE_COUNT)
    return draft.step_seqs[fold_code(name)]


def _add_line(
    table: Table, draft: RecipeDraft, entry: Entry, component: Product, step_seq: int
) -> None:
    table.require_value(entry, "qty_per_unit")
    if entry.values.get("unit", component.unit) != component.unit:
        table.add_error(entry, "unit", "unit_mismatch", UNIT_LABELS[component.unit])
    first_entry = draft.entries.setdefault(component.id, entry)
    if first_entry is not entry:
        table.add_error(entry, "component_code", "repeated", first_entry.row.number)
        return
    if len(draft.lines) == MAX_LINE_COUNT:
        table.add_error(entry, "component_code", "too_many_lines", MAX_LINE_COUNT)
    draft.lines.append(
        {
            "id": create_id(),
            "product_id": draft.product.id,
            "component_id": component.id,
            "position": len(draft.lines),
            "qty_per_unit": entry.values.get("qty_per_unit"),
            "step_seq": step_seq,
        }
    )


def _check_cycles(
    table: Table, drafts: Mapping[UUID, RecipeDraft], graph: Mapping[UUID, Mapping[UUID, Any]]
) -> None:
    """Report the rows that take part in one cycle of graph, the recipes after the import."""
    try:
        TopologicalSorter(graph).prepare()
    except CycleError as error:
        for component_id, product_id in pairwise(error.args[1]):
            if product_id in drafts and component_id in drafts[product_id].entries:
                table.add_error(drafts[product_id].entries[component_id], "component_code", "cycle")
