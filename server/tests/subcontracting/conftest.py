import pytest

from tests.support.master_data import adjust_stock, create_product
from tests.support.subcontracting import create_subcontract, send_subcontract


@pytest.fixture
def sheet(api):
    """300 kg in stock, at a cost of 20,00."""
    product = create_product(api)
    adjust_stock(api, product, "300", unitCost="20")
    return product


@pytest.fixture
def body(api):
    return create_product(api, name="Gövde", unit="pcs", type="semi")


@pytest.fixture
def draft(api, sheet, body):
    """100 kg of sheet for 50 bodies, at a fee of 35,00 each."""
    return create_subcontract(api, sheet, body)


@pytest.fixture
def sent_order(api, draft):
    return send_subcontract(api, draft)
