from uuid import UUID

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.support.api import ApiClient, create_member
from tests.support.master_data import adjust_stock, create_product, create_warehouse
from tezgah.core.context import set_company_id
from tezgah.core.events import Resource, get_user_room, publish_event
from tezgah.core.transaction import commit_transaction, mark_changed

RECEIVE_TIMEOUT_SECONDS = 10


@pytest.fixture
def clerk(api):
    return create_member(api, "stock")


@pytest.fixture
def receive_events(app, connect_socket, clerk):
    """Connect the clerk, and return a function that gives the events received since."""
    client = connect_socket(clerk)
    user_room = get_user_room(clerk.get("/me")["members"][0]["userId"])

    def receive_until_marker():
        # Events keep their order, so all earlier ones arrive before the marker.
        with app.app_context():
            publish_event("marker", {}, [user_room])
        return list(iter(lambda: client.receive(RECEIVE_TIMEOUT_SECONDS), ["marker", {}]))

    return receive_until_marker


def test_change_reaches_a_socket_on_another_worker(api, receive_events):
    create_warehouse(api)

    assert receive_events() == [["changed", {"resources": ["warehouses"]}]]


def test_refused_request_publishes_nothing(api, receive_events):
    api.post("/warehouses", {"name": "Ana Depo"}, status=409)

    assert receive_events() == []


def test_another_companys_change_is_not_received(other_api, receive_events):
    create_warehouse(other_api)

    assert receive_events() == []


def test_open_document_change_is_received_as_a_planning_change(app, api, receive_events):
    with app.app_context():
        set_company_id(UUID(api.company_id))
        mark_changed(Resource.PURCHASES)
        commit_transaction()

    assert receive_events() == [["changed", {"resources": ["planning"]}]]


def test_resource_of_a_missing_module_is_omitted(app, api, receive_events):
    with app.app_context():
        set_company_id(UUID(api.company_id))
        mark_changed(Resource.STOCK, Resource.SALES)
        commit_transaction()

    assert receive_events() == [["changed", {"resources": ["stock"]}]]


def test_deactivated_member_receives_only_the_profile_change(api, clerk, receive_events):
    api.patch(f"/members/{clerk.member_id}", {"active": False})
    create_warehouse(api)

    assert receive_events() == [["profileChanged", {}]]


def test_signed_out_session_receives_nothing(api, clerk, receive_events):
    clerk.delete("/auth/session")
    create_warehouse(api)

    assert receive_events() == []


def test_notification_is_pushed_as_it_is_stored(api, clerk, receive_events):
    adjust_stock(api, create_product(api, criticalLevel="20", stock="25"), "-6")

    message = [payload for name, payload in receive_events() if name == "notification"][-1]

    stored = clerk.get("/notifications")["items"][0]
    stored_values = {key: stored[key] for key in ("id", "title", "body", "refType", "refId")}
    assert message == stored_values | {"companyId": api.company_id}


def test_one_posting_pushes_at_most_three_notifications(api, receive_events):
    products = [create_product(api, stock="25") for _ in range(5)]
    for product in products:
        api.patch(f"/products/{product['id']}", {"criticalLevel": "20"})
    lines = [{"productId": product["id"], "qty": "-6"} for product in products]
    body = {"type": "adjust", "warehouseId": api.warehouse_id, "reason": "Fire", "lines": lines}

    api.post("/stock/movements", body)

    assert [name for name, _ in receive_events()].count("notification") == 3


def test_invalid_token_is_refused(app, connect_socket):
    with pytest.raises(SocketConnectionError):
        connect_socket(ApiClient(app, "not-a-token"))


def test_deactivated_member_is_refused(api, clerk, connect_socket):
    api.patch(f"/members/{clerk.member_id}", {"active": False})

    with pytest.raises(SocketConnectionError):
        connect_socket(clerk)
