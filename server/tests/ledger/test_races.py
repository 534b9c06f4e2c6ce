"""A barrier releases the requests together, and a held row lock makes sure that they overlap."""

from functools import partial

import pytest

from tests.support.api import ApiClient, generate_email
from tests.support.concurrency import run_concurrently
from tests.support.database import execute_sql
from tests.support.master_data import (
    create_account,
    create_product,
    create_warehouse,
    get_account_balance,
    get_stock_qty,
)
from tests.support.orders import build_line, create_cabinet, create_customer
from tests.support.overlap import run_overlapping
from tests.support.production import create_assembly, create_work_order, submit_entry
from tests.support.purchasing import create_purchase, receive_purchase
from tezgah.extensions import db
from tezgah.verification.commands import list_violations


@pytest.fixture(autouse=True)
def check_invariants(app, api):
    yield
    with app.app_context():
        assert list_violations(db.engine, api.company_id) == []


def prepare_post(api, path, body=None, **options):
    return partial(api.send, "POST", path, json=body or {}, **options)


def prepare_sale(api, product):
    body = {
        "accountId": create_customer(api)["id"],
        "warehouseId": api.warehouse_id,
        "lines": [build_line(product, "1")],
        "postNow": True,
    }
    return prepare_post(api, "/sales-receipts", body)


def prepare_transfer(api, products, source_id, destination_id):
    lines = [build_line(product, "1") for product in products]
    body = {"type": "transfer", "warehouseId": source_id, "toWarehouseId": destination_id}
    return prepare_post(api, "/stock/movements", body | {"lines": lines})


def race_for_product(api, product, *requests):
    """Return the sorted statuses of requests that all need the product's lock."""
    responses = run_overlapping(api.app, "products", "id", product["id"], *requests)
    return sorted(response.status_code for response in responses)


def test_last_unit_is_sold_once(api):
    cabinet = create_cabinet(api, stock="1")

    statuses = race_for_product(api, cabinet, *(prepare_sale(api, cabinet) for _ in range(2)))

    assert (statuses, get_stock_qty(api, cabinet)) == ([201, 422], "0")


def test_entry_is_approved_once(api):
    sheet = create_product(api, stock="100")
    entry = submit_entry(api, create_work_order(api, create_assembly(api, (sheet, "2"))), "5")
    approve = prepare_post(api, f"/production-entries/{entry['id']}/approve")

    statuses = race_for_product(api, sheet, approve, approve)

    assert (statuses, get_stock_qty(api, sheet)) == ([200, 409], "90")


def test_opposite_transfers_both_succeed(api):
    products = [create_product(api, stock="2") for _ in range(2)]
    warehouse_ids = [api.warehouse_id, create_warehouse(api)["id"]]
    outbound = prepare_transfer(api, products, *warehouse_ids)
    inbound = prepare_transfer(api, products[::-1], *warehouse_ids[::-1])
    outbound()

    assert race_for_product(api, products[0], outbound, inbound) == [201, 201]


def test_delivered_unit_is_either_reversed_or_sold(api):
    cabinet = create_cabinet(api)
    delivery = receive_purchase(api, create_purchase(api, cabinet), "1")["deliveries"][0]
    reverse = prepare_post(api, f"/deliveries/{delivery['id']}/reverse", {"reason": "Yanlış"})

    statuses = race_for_product(api, cabinet, reverse, prepare_sale(api, cabinet))

    assert (statuses[1], get_stock_qty(api, cabinet)) == (422, "0")
    assert statuses[0] in (200, 201)


def test_one_key_sent_16_times_posts_once(api):
    account = create_account(api)
    body, headers = {"direction": "out", "amount": "10"}, {"Idempotency-Key": "key-1"}
    pay = prepare_post(api, f"/accounts/{account['id']}/payments", body, headers=headers)

    responses = run_concurrently(*[pay] * 16)

    assert {(response.status_code, response.text) for response in responses} == {(201, pay().text)}
    assert get_account_balance(api, account) == "10.00"


def test_sign_in_code_is_used_once(app, mailbox):
    client, email = ApiClient(app), generate_email()
    client.post("/auth/code", {"email": email})
    credentials = {"email": email, "code": mailbox.get_last_code(email)}
    verify = prepare_post(client, "/auth/verify", credentials)

    responses = run_overlapping(app, "sign_in_codes", "email", email, verify, verify)

    assert sorted(response.status_code for response in responses) == [200, 401]


def test_concurrent_wrong_codes_each_count_as_an_attempt(app):
    client, email = ApiClient(app), generate_email()
    client.post("/auth/code", {"email": email})
    guess = prepare_post(client, "/auth/verify", {"email": email, "code": "wrong"})

    run_overlapping(app, "sign_in_codes", "email", email, *[guess] * 4)

    query = "SELECT attempt_count FROM sign_in_codes WHERE email = :email"
    assert execute_sql(app, query, email=email) == [(4,)]
