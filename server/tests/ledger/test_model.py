"""Random postings, reversals and retries, compared with the model after every step.

MODEL_EXAMPLE_COUNT raises the number of runs.
"""

import os
from copy import deepcopy
from decimal import Decimal
from uuid import uuid4

from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.ledger.model import Posting
from tests.ledger.workshop import Workshop
from tests.support.production import submit_entry
from tests.support.sales import build_shipment_line
from tezgah.extensions import db
from tezgah.verification.commands import list_violations

QUANTITIES = st.sampled_from(["1", "0.125", "2.5", "3.333", "7", "12"]).map(Decimal)
INDEXES = st.integers(0, 20)
REASON = {"reason": "Yanlış giriş"}


class PostingMachine(RuleBasedStateMachine):
    def __init__(self, app):
        super().__init__()
        self.workshop = Workshop(app)
        self.model = self.workshop.create_model()
        self.accepted_requests = []

    def post(self, path, body, expected_model, prefix=None, is_allowed=True):
        """Send a posting. It must succeed exactly if the model allows the state that follows."""
        headers = {"Idempotency-Key": uuid4().hex}
        response = self.workshop.api.send("POST", path, json=body, headers=headers)
        if not (is_allowed and expected_model.is_valid()):
            assert response.status_code in (409, 422), response.text
            return None
        assert response.status_code in (200, 201), response.text
        self.accepted_requests.append((path, body, headers, response.json))
        self.model = expected_model
        self.model.number_counts.update([prefix] if prefix else [])
        return response.json

    def add_posting(self, get_postings, posting, path, body, prefix=None, is_allowed=True):
        model = deepcopy(self.model)
        get_postings(model).append(posting)
        posting.record = self.post(path, body, model, prefix, is_allowed)

    @rule(qty=QUANTITIES)
    def receive_purchase(self, qty):
        purchase = self.model.purchase.record
        path = f"/purchases/{purchase['id']}/receive"
        body = {"lines": [{"lineId": purchase["lines"][0]["id"], "qty": qty}]}
        self.add_posting(lambda model: model.purchase.postings, Posting({}, qty), path, body, "MK")

    @rule(qty=QUANTITIES)
    def receive_subcontract(self, qty):
        document = self.model.subcontract
        path = f"/subcontracts/{document.record['id']}/receive"
        is_open = document.fulfilled_qty < document.qty
        self.add_posting(
            lambda model: model.subcontract.postings,
            Posting({}, qty),
            path,
            {"qty": qty},
            "MK",
            is_open,
        )

    @rule(qty=QUANTITIES)
    def ship_order(self, qty):
        line = build_shipment_line(self.model.order.record["lines"][0], qty)
        body = self.workshop.trade_values | {"lines": [line], "postNow": True}
        posting = Posting({}, qty)
        self.add_posting(lambda model: model.order.postings, posting, "/sales-receipts", body, "SF")

    @precondition(lambda self: self.model.work_order.fulfilled_qty < self.model.work_order.qty)
    @rule(good_qty=QUANTITIES, scrap_qty=QUANTITIES)
    def approve_entry(self, good_qty, scrap_qty):
        entry = submit_entry(self.workshop.api, self.model.work_order.record, good_qty, scrap_qty)
        path = f"/production-entries/{entry['id']}/approve"
        posting = Posting({}, good_qty, scrap_qty)
        self.add_posting(lambda model: model.work_order.postings, posting, path, {})

    @rule(qty=QUANTITIES)
    def transfer_sheet(self, qty):
        body, posting = self.workshop.build_transfer(qty), Posting({}, qty)
        self.add_posting(lambda model: model.transfers, posting, "/stock/movements", body, "TR")

    @rule(amount=st.sampled_from(["0.01", "19.99", "1250.5"]).map(Decimal))
    def receive_payment(self, amount):
        path = f"/accounts/{self.workshop.account['id']}/payments"
        body = {"direction": "in", "amount": amount}
        self.add_posting(lambda model: model.payments, Posting({}, amount), path, body, "TH")

    @precondition(lambda self: self.model.purchase.postings or self.model.subcontract.postings)
    @rule(index=INDEXES, qty=QUANTITIES)
    def reverse_delivery(self, index, qty):
        model = deepcopy(self.model)
        posting = select_item(model.purchase.postings + model.subcontract.postings, index)
        posting.net -= qty
        delivery = max(posting.record["deliveries"], key=lambda delivery: delivery["no"])
        body = REASON | {"lines": [{"lineId": delivery["lines"][0]["lineId"], "qty": qty}]}
        self.post(f"/deliveries/{delivery['id']}/reverse", body, model, None, posting.net >= 0)

    @precondition(lambda self: self.model.order.postings)
    @rule(index=INDEXES, qty=QUANTITIES)
    def reverse_receipt(self, index, qty):
        model = deepcopy(self.model)
        posting = select_item(model.order.postings, index)
        posting.net -= qty
        body = REASON | {"lines": [{"lineId": posting.record["lines"][0]["id"], "qty": qty}]}
        path = f"/sales-receipts/{posting.record['id']}/reverse"
        self.post(path, body, model, "SF", posting.net >= 0)

    @precondition(lambda self: self.model.work_order.postings)
    @rule(index=INDEXES)
    def reverse_entry(self, index):
        self.reverse_fully(lambda model: model.work_order.postings, index, "production-entries")

    @precondition(lambda self: self.model.transfers)
    @rule(index=INDEXES)
    def reverse_transfer(self, index):
        self.reverse_fully(lambda model: model.transfers, index, "stock/documents")

    @precondition(lambda self: self.model.payments)
    @rule(index=INDEXES)
    def reverse_payment(self, index):
        self.reverse_fully(lambda model: model.payments, index, "payments")

    def reverse_fully(self, get_postings, index, collection):
        model = deepcopy(self.model)
        posting = select_item(get_postings(model), index)
        is_unreversed = posting.net > 0
        posting.net = posting.scrap_qty = Decimal(0)
        path = f"/{collection}/{posting.record['id']}/reverse"
        self.post(path, REASON, model, None, is_unreversed)

    @precondition(lambda self: self.accepted_requests)
    @rule(index=INDEXES)
    def retry_request(self, index):
        path, body, headers, first_response = select_item(self.accepted_requests, index)

        response = self.workshop.api.send("POST", path, json=body, headers=headers)

        assert response.json == first_response

    @invariant()
    def check_figures_match_the_model(self):
        assert self.workshop.read_stock() == self.model.compute_stock()
        assert self.workshop.read_account_balance() == self.model.compute_account_balance()
        assert self.workshop.read_progress() == self.model.compute_progress()
        assert self.workshop.read_number_counts() == self.model.number_counts

    @invariant()
    def check_figures_match_the_postings(self):
        with self.workshop.api.app.app_context():
            assert list_violations(db.engine, self.workshop.api.company_id) == []


def select_item(items, index):
    return items[index % len(items)]


def test_server_agrees_with_the_model(app):
    run_state_machine_as_test(
        lambda: PostingMachine(app),
        settings=settings(
            max_examples=int(os.environ.get("MODEL_EXAMPLE_COUNT", "4")),
            stateful_step_count=40,
            derandomize=True,
            deadline=None,
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        ),
    )
