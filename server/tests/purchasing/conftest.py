import pytest

from tests.support.master_data import create_product
from tests.support.purchasing import create_purchase


@pytest.fixture
def sheet(api):
    return create_product(api)


@pytest.fixture
def purchase(api, sheet):
    """An open order for 100 kg of sheet at 10,00."""
    return create_purchase(api, sheet)
