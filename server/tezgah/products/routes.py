from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_member, require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.records import get_record
from tezgah.products import recipes, services
from tezgah.products.models import Product
from tezgah.products.schemas import (
    CategoryListSchema,
    ProductDetailSchema,
    ProductLookupPageSchema,
    ProductLookupSchema,
    ProductPageSchema,
    ProductQuerySchema,
    ProductSchema,
    RecipeSchema,
)

blueprint = Blueprint("products", __name__)


@blueprint.get("/products")
@require_module(Module.PRODUCTS)
@blueprint.arguments(ProductQuerySchema(), location="query")
@blueprint.response(200, ProductPageSchema)
def list_products(query: dict[str, Any]) -> Page[Product]:
    return services.list_products(**query)


@blueprint.get("/lookups/products")
@require_member
@blueprint.arguments(ProductQuerySchema(), location="query")
@blueprint.response(200, ProductLookupPageSchema)
def list_selectable_products(query: dict[str, Any]) -> Page[Product]:
    """Active products, unless active=false is given."""
    return services.list_products(**{"active": True, **query})


@blueprint.get("/lookups/products/<uuid:product_id>")
@require_member
@blueprint.response(200, ProductLookupSchema)
def get_selectable_product(product_id: UUID) -> Product:
    return get_record(Product, product_id)


@blueprint.get("/product-categories")
@require_module(Module.PRODUCTS)
@blueprint.response(200, CategoryListSchema)
def list_categories() -> dict[str, Any]:
    return {"categories": services.list_categories()}


@blueprint.post("/products")
@require_module(Module.PRODUCTS)
@blueprint.arguments(ProductSchema())
@blueprint.response(201, ProductSchema)
def create_product(values: dict[str, Any]) -> Product:
    return services.create_product(**values)


@blueprint.get("/products/<uuid:product_id>")
@require_module(Module.PRODUCTS)
@blueprint.response(200, ProductDetailSchema)
def get_product(product_id: UUID) -> Product:
    return get_record(Product, product_id)


@blueprint.patch("/products/<uuid:product_id>")
@require_module(Module.PRODUCTS)
@blueprint.arguments(ProductSchema(partial=True))
@blueprint.response(200, ProductSchema)
def update_product(values: dict[str, Any], product_id: UUID) -> Product:
    return services.update_product(product_id, **values)


@blueprint.delete("/products/<uuid:product_id>")
@require_module(Module.PRODUCTS)
@blueprint.response(204)
def delete_product(product_id: UUID) -> None:
    services.delete_product(product_id)


@blueprint.get("/products/<uuid:product_id>/recipe")
@require_module(Module.PRODUCTS, Module.PRODUCTION)
@blueprint.response(200, RecipeSchema)
def get_recipe(product_id: UUID) -> recipes.Recipe:
    return recipes.get_recipe(product_id)


@blueprint.put("/products/<uuid:product_id>/recipe")
@require_module(Module.PRODUCTS)
@blueprint.arguments(RecipeSchema())
@blueprint.response(200, RecipeSchema)
def replace_recipe(values: dict[str, Any], product_id: UUID) -> recipes.Recipe:
    return recipes.replace_recipe(product_id, **values)
