from tests.support.accounts import record_payment
from tests.support.master_data import create_account

ACCOUNT = {"name": "Örnek Ticaret", "kind": "supplier"}


def resolve_save(api, key):
    return api.post("/me/saves/resolve", {"key": key}, status=200)


def test_saved_request_is_reported_with_its_document_number(api):
    payment = record_payment(api, create_account(api), "out", "10", key="key-1")

    assert resolve_save(api, "key-1") == {"isSaved": True, "no": payment["no"]}


def test_refused_request_is_not_saved(api):
    api.post("/accounts", {}, key="key-1", status=422)

    assert resolve_save(api, "key-1") == {"isSaved": False, "no": None}


def test_request_that_arrives_after_its_resolution_saves_nothing(api):
    resolve_save(api, "key-1")

    api.post("/accounts", ACCOUNT, key="key-1", status=422)

    assert api.get("/accounts")["items"] == []


def test_repeated_resolution_does_not_count_as_a_save(api):
    resolve_save(api, "key-1")

    assert resolve_save(api, "key-1")["isSaved"] is False


def test_another_users_key_is_not_saved(api, other_api):
    other_api.post("/accounts", ACCOUNT, key="key-1")

    assert resolve_save(api, "key-1")["isSaved"] is False
