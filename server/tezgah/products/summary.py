"""The columns of ProductSummarySchema."""

from tezgah.core.bundles import RecordBundle
from tezgah.products.models import Product

SUMMARY_COLUMNS = (Product.id, Product.code, Product.name, Product.unit)
PRODUCT_SUMMARY = RecordBundle("product", *SUMMARY_COLUMNS)
