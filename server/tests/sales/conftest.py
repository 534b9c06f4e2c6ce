import pytest

from tests.support.orders import create_cabinet, create_customer


@pytest.fixture
def cabinet(api):
    """A product that sells for 750, with a stock of 10."""
    return create_cabinet(api, stock="10")


@pytest.fixture
def customer(api):
    return create_customer(api)
