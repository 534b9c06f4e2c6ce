from collections.abc import Collection, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, func, select, union

from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.events import Resource
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import (
    add_record,
    check_all_found,
    get_record,
    get_records,
    match_referenced,
    translate_violation,
    update_record,
)
from tezgah.core.search import match_joined_search
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.products.critical_level import refresh_critical_flag, send_critical_alerts
from tezgah.products.models import Product, ProductType, RecipeLine, RecipeStep

PRODUCT_SORT_KEYS = (Product.name, Product.id)


def list_products(page: PageRequest, **filters: Any) -> Page[Product]:
    return paginate(select_products(**filters), page, PRODUCT_SORT_KEYS)


def select_products(
    search: str | None = None,
    active: bool | None = None,
    category: str | None = None,
    types: Sequence[ProductType] = (),
) -> Select[Product]:
    statement = select(Product).where(match_joined_search(search, {Product: Product.id}))
    if active is not None:
        statement = statement.where(Product.active == active)
    if category:
        statement = statement.where(Product.category == category)
    if types:
        statement = statement.where(Product.type.in_(types))
    return statement


def list_categories() -> Sequence[str]:
    """Step through the index from each category to the next, instead of reading every product."""
    first_category = select(func.min(Product.category).label("name"))
    categories = first_category.cte(recursive=True)
    next_category = first_category.where(Product.category > categories.c.name).scalar_subquery()
    is_found = categories.c.name.is_not(None)
    categories = categories.union_all(select(next_category).where(is_found))
    statement = select(categories.c.name).where(categories.c.name.is_not(None))
    return db.session.scalars(statement.order_by(categories.c.name)).all()


def get_active_products(
    product_ids: Sequence[UUID],
    field: str = "lines.{index}.productId",
    already_selected_ids: Collection[UUID] = (),
) -> dict[UUID, Product]:
    """Return the products that a document names; only already_selected_ids may be inactive."""
    products = get_records(Product, product_ids)
    for index, product_id in enumerate(product_ids):
        if not products[product_id].active and product_id not in already_selected_ids:
            raise InvalidInputError(
                "product_inactive",
                f"product {product_id} is inactive",
                field=field.format(index=index),
            )
    return products


def lock_products(product_ids: Collection[UUID]) -> dict[UUID, Product]:
    """Lock products until commit, in id order so that concurrent postings cannot deadlock."""
    locked_products = db.session.scalars(_build_product_lock(), {"product_ids": list(product_ids)})
    products = {product.id: product for product in locked_products}
    check_all_found(Product, product_ids, products)
    return products


@cache
def _build_product_lock() -> Select[Product]:
    return (
        select(Product)
        .where(Product.id == any_(bindparam("product_ids", type_=ARRAY(Uuid))))
        .order_by(Product.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def create_product(**values: Any) -> Product:
    product = Product(**values)
    with translate_violation(_build_duplicate_error(product.code)):
        add_record(product)
    refresh_critical_flag(product)
    mark_changed(Resource.PRODUCTS, Resource.STOCK)
    return product


def update_product(product_id: UUID, **values: Any) -> Product:
    product = get_record(Product, product_id)
    # FOR UPDATE also waits for documents that are about to reference the product.
    db.session.refresh(product, with_for_update=True)
    if values.get("unit", product.unit) != product.unit and is_product_in_use(product_id):
        raise ConflictError("unit_locked", f"product {product_id} is in use", field="unit")
    if values.get("type") == ProductType.RAW and has_recipe(product_id):
        raise ConflictError(
            "raw_product_recipe", f"product {product_id} has a recipe", field="type"
        )
    previous_level = product.critical_level
    with translate_violation(_build_duplicate_error(values.get("code"))):
        update_record(product, values)
    refresh_critical_flag(product)
    if product.critical_level != previous_level:
        send_critical_alerts([product])
    mark_changed(Resource.PRODUCTS, Resource.STOCK)
    return product


def delete_product(product_id: UUID) -> None:
    db.session.delete(get_record(Product, product_id))
    with translate_violation(ConflictError("product_in_use", f"product {product_id} is in use")):
        db.session.flush()
    mark_changed(Resource.PRODUCTS, Resource.STOCK)


def is_product_in_use(product_id: UUID) -> bool:
    return bool(list_product_ids_in_use([product_id]))


def list_product_ids_in_use(product_ids: Collection[UUID]) -> set[UUID]:
    """Return those that any row references; a product's own recipe is deleted with it."""
    statement = select(Product.id).where(Product.id.in_(product_ids), match_referenced(Product))
    return set(db.session.scalars(statement))


def has_recipe(product_id: UUID) -> bool:
    return bool(list_product_ids_with_recipe([product_id]))


def list_product_ids_with_recipe(product_ids: Collection[UUID]) -> set[UUID]:
    statements = (
        select(model.product_id).where(model.product_id.in_(product_ids))
        for model in (RecipeLine, RecipeStep)
    )
    return set(db.session.scalars(union(*statements)))


def _build_duplicate_error(code: str | None) -> ConflictError:
    return ConflictError("duplicate_code", f"product code {code!r} is in use", field="code")
