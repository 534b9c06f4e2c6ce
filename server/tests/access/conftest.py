import pytest

from tests.support.sample_company import create_sample_company


@pytest.fixture(scope="session")
def company(app):
    """The admin of a sample company. The tests send only reads and requests that are refused."""
    return create_sample_company(app)
