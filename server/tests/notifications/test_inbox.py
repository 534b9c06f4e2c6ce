import pytest

from tests.support.api import create_member
from tests.support.master_data import adjust_stock, create_product
from tests.support.notifications import (
    list_notifications,
)


def raise_critical_alert(api):
    product = create_product(api, criticalLevel="20", stock="25")
    adjust_stock(api, product, "-6")
    return product


def list_read_flags(api):
    return [item["read"] for item in list_notifications(api)]


@pytest.fixture
def clerk(api):
    return create_member(api, "stock")


def test_inbox_lists_the_newest_notification_first(api):
    raise_critical_alert(api)
    product = raise_critical_alert(api)

    newest = list_notifications(api)[0]

    assert (newest["refType"], newest["refId"]) == ("product", product["id"])


def test_member_without_the_module_is_not_notified(api):
    planner = create_member(api, "personnel")

    raise_critical_alert(api)

    assert list_notifications(planner) == []


def test_marking_one_read_leaves_the_others_unread(api):
    raise_critical_alert(api)
    raise_critical_alert(api)
    newest, *older = list_notifications(api)

    api.post(f"/notifications/{newest['id']}/read")

    assert list_read_flags(api) == [True] + [False] * len(older)


def test_marking_all_read_changes_only_the_own_inbox(api, clerk):
    raise_critical_alert(api)

    api.post("/notifications/read-all")

    assert (set(list_read_flags(api)), set(list_read_flags(clerk))) == ({True}, {False})


def test_another_members_notification_is_unknown(api, clerk):
    raise_critical_alert(api)
    notification = list_notifications(clerk)[0]

    api.post(f"/notifications/{notification['id']}/read", status=404)
