import json
from uuid import uuid4

import pytest

from tests.support.api import ApiClient, create_user
from tests.support.concurrency import run_concurrently
from tests.support.database import execute_sql
from tests.support.master_data import adjust_stock, create_product, get_stock_qty
from tezgah.extensions import db


def join_company(admin_api, user, name, **permissions):
    body = {"email": user.email, "modules": ["stock"], **permissions}
    invite = admin_api.post("/invites", body, key=uuid4().hex)
    member = user.post(f"/invites/{invite['id']}/accept", {"name": name}, key=uuid4().hex)
    user.company_id, user.warehouse_id = admin_api.company_id, admin_api.warehouse_id
    user.member_id = member["id"]
    return user


def list_tables_containing(app, text):
    """Search each row as text, for text itself and for its JSON encoding."""
    row_text = "replace(record::text, '\\\\', '\\')"
    condition = f"strpos({row_text}, :text) > 0 OR strpos({row_text}, :encoded_text) > 0"
    return [
        table_name
        for table_name in db.metadata.tables
        if execute_sql(
            app,
            f"SELECT 1 FROM {table_name} AS record WHERE {condition}",
            text=text,
            encoded_text=json.dumps(text).strip('"'),
        )
    ]


@pytest.fixture
def name():
    return f"Örnek (Şef) {uuid4().hex}"


@pytest.fixture
def clerk(app, api, name):
    return join_company(api, create_user(app), name)


def test_no_table_holds_the_name(app, api, clerk, name):
    product = create_product(api, name=f"{name} kalıbı", criticalLevel="5", stock="10")
    adjust_stock(clerk, product, "-6")
    api.patch(f"/products/{product['id']}", {"name": "Kalıp"})
    api.post("/warehouses", {"name": name}, key="stored-response")
    execute_sql(app, "DELETE FROM warehouses WHERE name = :name", name=name)
    expected_tables = {"idempotency_records", "members", "notifications", "persons"}
    assert expected_tables <= set(list_tables_containing(app, name))

    clerk.delete("/me")

    assert list_tables_containing(app, name) == []


def test_no_table_holds_the_address(app, other_api, clerk):
    other_api.post("/invites", {"email": clerk.email}, key="stored-response")
    ApiClient(app).post("/auth/code", {"email": clerk.email})

    clerk.delete("/me")

    assert list_tables_containing(app, clerk.email) == []


def test_previous_name_is_redacted_from_other_members_stored_responses(app, api, clerk, name):
    api.post("/warehouses", {"name": name}, key="stored-response")
    clerk.patch("/me", {"name": 'Örnek "Yeni" \\1'})

    clerk.delete("/me")

    assert (
        api.post("/warehouses", {"name": name}, key="stored-response")["name"]
        == "Silinmiş kullanıcı"
    )


def test_every_membership_is_anonymized(app, other_api, clerk, name):
    join_company(other_api, clerk, name)

    clerk.delete("/me")

    assert list_tables_containing(app, name) == []


def test_stock_history_is_kept_under_an_anonymized_name(api, clerk):
    product = create_product(api)
    adjust_stock(clerk, product, "40")

    clerk.delete("/me")

    (movement,) = api.get("/stock/movements")["items"]
    assert get_stock_qty(api, product) == movement["qty"] == "40"
    assert "Silinmiş kullanıcı" in movement.values()


def test_redacted_response_still_prevents_a_second_write(app, api):
    invitee = create_user(app)
    invite = api.post("/invites", {"email": invitee.email}, key="key-1")
    invitee.delete("/me")

    replayed_invite = api.post("/invites", {"email": invitee.email}, key="key-1")

    assert replayed_invite == invite | {"email": "Silinmiş kullanıcı"}
    assert api.get("/invites")["items"] == []


def test_token_is_revoked(clerk):
    clerk.delete("/me")

    clerk.get("/me", status=401)


def test_deleted_member_cannot_be_reactivated(api, clerk):
    clerk.delete("/me")

    api.patch(f"/members/{clerk.member_id}", {"active": True}, status=409)


def test_last_admin_cannot_be_deleted_while_members_remain(api, clerk):
    assert api.delete("/me", status=409)["code"] == "last_admin"
    assert api.get("/me")["members"][0]["name"] == "Örnek Yönetici"


def test_one_of_two_concurrent_admin_deletions_is_refused(app, api, clerk):
    second_admin = join_company(api, create_user(app), "Örnek Ortak", isAdmin=True)

    responses = run_concurrently(
        lambda: api.send("DELETE", "/me"), lambda: second_admin.send("DELETE", "/me")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_nobody_can_join_after_the_last_member_has_left(app, api):
    invitee = create_user(app)
    invite = api.post("/invites", {"email": invitee.email})

    api.delete("/me")

    invitee.post(f"/invites/{invite['id']}/accept", status=409)
