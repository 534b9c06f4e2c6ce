import logging
from io import StringIO
from uuid import uuid4

import pytest

from tests.support.api import generate_email


@pytest.fixture
def read_log(app, api):
    """Return a function that sends a request, and gives the response and what was logged."""

    def send_request(method, path, **options):
        stream = StringIO()
        return api.send(method, path, errors_stream=stream, **options), stream.getvalue()

    previous_level = app.logger.level
    app.logger.setLevel(logging.INFO)
    yield send_request
    app.logger.setLevel(previous_level)


def test_request_is_logged_with_the_id_of_its_response(read_log):
    response, log = read_log("GET", "/me")

    assert f"request_id={response.headers['X-Request-Id']} method=GET route=/me status=200" in log


def test_request_keeps_the_id_from_the_proxy(read_log):
    request_id = uuid4().hex

    assert request_id in read_log("GET", "/me", headers={"X-Request-Id": request_id})[1]


def test_malformed_request_id_is_replaced(read_log):
    assert "injected" not in read_log("GET", "/me", headers={"X-Request-Id": "injected"})[1]


def test_log_omits_what_the_user_typed(read_log):
    assert "typed" not in read_log("GET", "/members", query_string={"search": "typed"})[1]


def test_unexpected_error_is_logged_without_address_or_token(app, api, read_log, monkeypatch):
    def raise_error():
        raise ValueError(f"Key (email)=({generate_email()}) {api.token}")

    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setitem(app.view_functions, "health.get_health", raise_error)

    assert "ValueError: Key [redacted] [redacted]\n" in read_log("GET", "/health")[1]
