import pytest

from tests.support.orders import build_line, create_cabinet, create_order


@pytest.fixture
def cabinet(api):
    return create_cabinet(api, stock="200")


@pytest.fixture
def order(api, cabinet):
    """An open order for 200 at 750."""
    return create_order(api, build_line(cabinet, "200"))
