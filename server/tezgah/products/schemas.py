from marshmallow import fields, validate

from tezgah.core.fields import (
    MAX_CODE_LENGTH,
    NON_NEGATIVE,
    POSITIVE,
    Choice,
    Lines,
    Money,
    Quantity,
    RecipeQuantity,
    Text,
)
from tezgah.core.modules import Module
from tezgah.core.schemas import ApiSchema, SearchQuerySchema, build_page_schema
from tezgah.machines.schemas import MachineLookupSchema
from tezgah.products.models import ProductType, Unit
from tezgah.products.services import has_recipe, is_product_in_use

SALES_PRICE_MODULES = (Module.PRODUCTS, Module.SALES, Module.ORDERS)


class ProductSummarySchema(ApiSchema):
    """The product as other records nest it."""

    id = fields.UUID()
    code = fields.String()
    name = fields.String()
    unit = Choice(Unit)


class ProductLookupSchema(ProductSummarySchema):
    type = Choice(ProductType)
    active = fields.Boolean()
    total_qty = Quantity()
    sales_price = Money(allow_none=True, visible_to=SALES_PRICE_MODULES)


class ProductSchema(ApiSchema):
    id = fields.UUID(dump_only=True)
    code = Text(MAX_CODE_LENGTH, required=True)
    name = Text(required=True)
    unit = Choice(Unit, required=True)
    type = Choice(ProductType, required=True)
    category = Text(allow_none=True)
    critical_level = Quantity(allow_none=True, validate=NON_NEGATIVE)
    sales_price = Money(allow_none=True, validate=NON_NEGATIVE, visible_to=SALES_PRICE_MODULES)
    active = fields.Boolean()
    qr_value = fields.String(dump_only=True)
    total_qty = Quantity(dump_only=True)
    is_critical = fields.Boolean(dump_only=True)


class ProductDetailSchema(ProductSchema):
    is_in_use = fields.Function(
        lambda product: is_product_in_use(product.id), metadata={"type": "boolean"}
    )
    has_recipe = fields.Function(
        lambda product: has_recipe(product.id), metadata={"type": "boolean"}
    )


class ProductQuerySchema(SearchQuerySchema):
    active = fields.Boolean()
    category = Text()
    types = fields.List(Choice(ProductType), data_key="type")


class CategoryListSchema(ApiSchema):
    categories = fields.List(fields.String())


class RecipeLineSchema(ApiSchema):
    id = fields.UUID(dump_only=True)
    component_id = fields.UUID(required=True)
    qty_per_unit = RecipeQuantity(required=True, validate=POSITIVE)
    step_seq = fields.Integer(load_default=1, validate=validate.Range(min=1))
    component = fields.Nested(ProductSummarySchema, dump_only=True)


class RecipeStepSchema(ApiSchema):
    id = fields.UUID(dump_only=True)
    seq = fields.Integer(dump_only=True)
    name = Text(required=True)
    machine_id = fields.UUID(load_default=None)
    machine = fields.Nested(MachineLookupSchema, dump_only=True, allow_none=True)


class RecipeSchema(ApiSchema):
    product = fields.Nested(ProductSummarySchema, dump_only=True)
    lines = Lines(RecipeLineSchema, min_count=0, required=True)
    steps = Lines(RecipeStepSchema, min_count=0, load_default=list)
    cycle_product_ids = fields.List(
        fields.UUID(),
        dump_only=True,
        metadata={"description": "The products that would form a cycle as a component."},
    )


ProductPageSchema = build_page_schema(ProductSchema)
ProductLookupPageSchema = build_page_schema(ProductLookupSchema)
