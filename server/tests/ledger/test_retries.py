import pytest

from tests.support.accounts import record_payment
from tests.support.api import create_member
from tests.support.master_data import create_account, get_account_balance
from tezgah.core import transaction

ACCOUNT = {"name": "Örnek Ticaret", "kind": "supplier"}


@pytest.fixture
def lost_events(app, monkeypatch):
    """Make publishing fail after the commit, and collect the reports of lost events."""
    reports = []

    def fail_to_publish(rooms):
        raise ConnectionError("injected after the commit")

    monkeypatch.setattr(transaction, "publish_changes", fail_to_publish)
    monkeypatch.setattr(transaction, "report_lost_event", lambda: reports.append(True))
    return reports


def test_failure_after_commit_still_acknowledges_the_posting(api, lost_events):
    account = create_account(api)

    record_payment(api, account, "out", "10", status=201)

    assert get_account_balance(api, account) == "10.00"


def test_failure_after_commit_is_reported_for_resynchronization(api, lost_events):
    lost_events.clear()

    create_account(api)

    assert lost_events == [True]


def test_replay_announces_the_change_again(api, monkeypatch):
    api.post("/accounts", ACCOUNT, key="key-1")
    published_resources = []
    monkeypatch.setattr(transaction, "publish_changes", published_resources.extend)

    api.post("/accounts", ACCOUNT, key="key-1")

    assert "accounts" in published_resources[0]


@pytest.mark.parametrize("body", [ACCOUNT, ACCOUNT | {"name": "Örnek Sac"}])
def test_replay_hides_the_stored_response_after_a_module_is_lost(api, body):
    member = create_member(api, "accounts", "sales")
    member.post("/accounts", ACCOUNT, key="key-1")
    api.patch(f"/members/{member.member_id}", {"modules": ["sales"]})

    error = member.post("/accounts", body, key="key-1", status=409)

    assert (error["code"], error["details"]) == ("already_saved", {})


def test_replay_works_after_a_module_is_granted(api):
    member = create_member(api, "sales")
    account = member.post("/accounts", ACCOUNT, key="key-1")
    api.patch(f"/members/{member.member_id}", {"modules": ["sales", "stock"]})

    assert member.post("/accounts", ACCOUNT, key="key-1") == account


def test_key_of_one_user_never_replays_to_another(api):
    account = api.post("/accounts", ACCOUNT, key="key-1")

    other_account = create_member(api, "sales").post("/accounts", ACCOUNT, key="key-1")

    assert other_account["id"] != account["id"]
