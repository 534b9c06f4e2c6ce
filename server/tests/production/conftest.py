import pytest

from tests.support.api import create_member
from tests.support.master_data import create_product
from tests.support.production import create_assembly, create_work_order


@pytest.fixture
def sheet(api):
    return create_product(api, stock="100")


@pytest.fixture
def work_order(api, sheet):
    """Ten units of 2 kg of sheet each, on one card."""
    return create_work_order(api, create_assembly(api, (sheet, "2")))


@pytest.fixture
def three_step_order(api, sheet):
    """Ten units of 2 kg of sheet each, on three cards."""
    product = create_assembly(api, (sheet, "2"), steps=["Kesim", "Büküm", "Kaynak"])
    return create_work_order(api, product)


@pytest.fixture
def operator(api):
    return create_member(api, "production", name="Örnek Operatör")
