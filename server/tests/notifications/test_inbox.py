import pytest

from tests.support.api import create_member
from tests.support.master_data import adjust_stock, create_product


def raise_critical_alert(api):
    product = create_product(api, criticalLevel="20", stock="25")
    adjust_stock(api, product, "-6")
    return product


def list_read_flags(api):
    return [item["read"] for item in api.get("/notifications")["items"]]


@pytest.fixture
def clerk(api):
    return create_member(api, "stock")


def test_inbox_lists_the_newest_notification_first(api):
    raise_critical_alert(api)
    product = raise_critical_alert(api)

    newest = api.get("/notifications")["items"][0]

    assert (newest["refType"], newest["refId"]) == ("product", product["id"])


def test_member_without_the_module_is_not_notified(api):
    planner = create_member(api, "personnel")

    raise_critical_alert(api)

    assert planner.get("/notifications")["items"] == []


def test_marking_one_read_leaves_the_others_unread(api):
    raise_critical_alert(api)
    raise_critical_alert(api)
    newest, *older = api.get("/notifications")["items"]

    api.post(f"/notifications/{newest['id']}/read")

    assert list_read_flags(api) == [True] + [False] * len(older)


def test_marking_all_read_changes_only_the_own_inbox(api, clerk):
    raise_critical_alert(api)

    api.post("/notifications/read-all")

    assert (set(list_read_flags(api)), set(list_read_flags(clerk))) == ({True}, {False})


def test_another_members_notification_is_unknown(api, clerk):
    raise_critical_alert(api)
    notification = clerk.get("/notifications")["items"][0]

    api.post(f"/notifications/{notification['id']}/read", status=404)
