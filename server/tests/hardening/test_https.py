import pytest
from flask import Flask, request

from tezgah.config import load_config
from tezgah.core.https import init_https


def create_client():
    """Return a client of an application with only the HTTPS layer, and the default settings."""
    app = Flask(__name__)
    app.config.update(load_config())
    app.get("/<path>")(lambda path: request.remote_addr)
    init_https(app)
    return app.test_client()


@pytest.fixture
def client(environment):
    return create_client()


@pytest.fixture
def proxied_client(environment):
    environment.setenv("TRUSTED_PROXY_COUNT", "1")
    return create_client()


def test_plain_http_is_refused(client):
    response = client.get("/me")

    assert (response.status_code, response.json["code"]) == (403, "https_required")


def test_health_check_may_use_plain_http(client):
    assert client.get("/health").status_code == 200


def test_https_response_has_hsts(client):
    response = client.get("/me", base_url="https://localhost")

    assert response.headers["Strict-Transport-Security"].startswith("max-age=31536000")


def test_forwarded_scheme_is_ignored_without_a_trusted_proxy(client):
    assert client.get("/me", headers={"X-Forwarded-Proto": "https"}).status_code == 403


def test_only_the_address_that_the_proxy_appended_is_trusted(proxied_client):
    headers = {"X-Forwarded-Proto": "https", "X-Forwarded-For": "192.0.2.1, 192.0.2.2"}

    assert proxied_client.get("/me", headers=headers).text == "192.0.2.2"


def test_api_response_is_not_cached(api):
    assert api.send("GET", "/me").headers["Cache-Control"] == "no-store"
