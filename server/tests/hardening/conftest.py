import pytest


@pytest.fixture
def environment(server_environment, monkeypatch):
    """Set the environment for load_config, with the production default of REQUIRE_HTTPS."""
    for name, value in server_environment.items():
        monkeypatch.setenv(name, value)
    monkeypatch.delenv("REQUIRE_HTTPS")
    return monkeypatch
