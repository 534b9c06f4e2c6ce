from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.api import ApiClient, generate_email
from tests.support.database import execute_sql


@pytest.fixture
def client(app):
    return ApiClient(app)


@pytest.fixture
def credentials(client, mailbox):
    email = generate_email()
    client.post("/auth/code", {"email": email})
    return {"email": email, "code": mailbox.get_last_code(email)}


def test_mailed_code_returns_a_working_token(app, client, credentials):
    token = client.post("/auth/verify", credentials)["token"]

    assert ApiClient(app, token).get("/me")["email"] == credentials["email"]


def test_code_works_once(client, credentials):
    client.post("/auth/verify", credentials)

    assert client.post("/auth/verify", credentials, status=401)["code"] == "invalid_code"


def test_code_expires_after_ten_minutes(client, credentials):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=10)):
        assert client.post("/auth/verify", credentials, status=401)["code"] == "invalid_code"


def test_five_wrong_attempts_invalidate_the_code(client, credentials):
    for _ in range(5):
        client.post("/auth/verify", credentials | {"code": "wrong"}, status=401)

    assert client.post("/auth/verify", credentials, status=401)["code"] == "invalid_code"


def test_new_code_replaces_the_previous_one(client, credentials):
    client.post("/auth/code", {"email": credentials["email"]})

    assert client.post("/auth/verify", credentials, status=401)["code"] == "invalid_code"


def test_code_is_stored_only_as_a_hash(app, credentials):
    statement = "SELECT code_hash FROM sign_in_codes WHERE email = :email"

    assert execute_sql(app, statement, email=credentials["email"]) != [(credentials["code"],)]


def test_address_is_lower_cased_without_turkish_rules(client, mailbox):
    client.post("/auth/code", {"email": " İSMAIL@Example.com "})

    assert len(mailbox.get_last_code("ismail@example.com")) == 6


def test_sixth_code_request_for_one_address_is_rate_limited(client):
    body = {"email": generate_email()}
    for _ in range(5):
        client.post("/auth/code", body)

    assert client.post("/auth/code", body, status=429)["code"] == "rate_limited"


def test_signing_out_revokes_the_token(api):
    api.delete("/auth/session")

    assert api.get("/me", status=401)["code"] == "invalid_token"


def test_malformed_token_returns_401(app):
    assert ApiClient(app, "not-a-token").get("/me", status=401)["code"] == "invalid_token"


def test_token_in_use_expires_after_ninety_days(api):
    api.get("/me")

    with time_machine.travel(timedelta(days=90, minutes=1)):
        assert api.get("/me", status=401)["code"] == "invalid_token"
