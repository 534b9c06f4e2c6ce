from datetime import timedelta

import pytest

from tests.support.api import create_member
from tests.support.database import count_statements
from tests.support.machines import create_machine, report_fault, resolve_record
from tests.support.master_data import adjust_stock, create_product
from tests.support.orders import build_line, create_cabinet, create_order
from tests.support.production import create_assembly, create_work_order, submit_entry
from tests.support.purchasing import create_purchase, receive_purchase
from tests.support.shifts import assign_shifts, create_person, create_template
from tests.support.subcontracting import create_subcontract, send_subcontract
from tezgah.core.clock import get_business_date


def format_date(day_offset):
    return (get_business_date() + timedelta(days=day_offset)).isoformat()


def create_due_order(api, day_offset=-1):
    return create_order(api, build_line(create_cabinet(api), "80"), dueDate=format_date(day_offset))


def list_due_documents(api):
    return [document for group in api.get("/home")["dueGroups"] for document in group["documents"]]


def list_due_ids(api):
    return [document["id"] for document in list_due_documents(api)]


def test_counts_cover_open_records_of_the_own_company(api, other_api):
    sheet = create_product(api, criticalLevel="20", stock="5")
    submit_entry(api, create_work_order(api, create_assembly(api, (sheet, "1"))), "1")
    report_fault(api, create_machine(api))
    resolve_record(api, report_fault(api, create_machine(api)))
    report_fault(other_api, create_machine(other_api))

    assert api.get("/home")["counts"] == {
        "criticalStock": 1,
        "pendingApprovals": 1,
        "openFaults": 1,
    }


@pytest.mark.parametrize(
    ("module", "can_approve", "expected"),
    [
        ("stock", False, {"criticalStock"}),
        ("production", False, {"openFaults"}),
        ("production", True, {"openFaults", "pendingApprovals"}),
        ("personnel", False, set()),
    ],
)
def test_member_receives_only_permitted_counts(api, module, can_approve, expected):
    member = create_member(api, module, can_approve=can_approve)

    assert set(member.get("/home")["counts"]) == expected


def test_unread_count_excludes_read_notifications(api):
    first, second = (create_product(api, stock="25", criticalLevel="20") for _ in range(2))
    adjust_stock(api, first, "-6")
    api.post("/notifications/read-all")
    adjust_stock(api, second, "-6")

    assert api.get("/home")["unreadCount"] == 1


def test_order_is_listed_from_the_day_after_its_due_date(api):
    create_due_order(api, day_offset=0)
    overdue_order = create_due_order(api, day_offset=-1)

    assert list_due_ids(api) == [overdue_order["id"]]


def test_purchase_is_listed_from_its_due_date(api):
    create_purchase(api, dueDate=format_date(1))
    due_purchase = create_purchase(api, dueDate=format_date(0))

    assert list_due_ids(api) == [due_purchase["id"]]


def test_partial_delivery_shows_the_remaining_quantity(api):
    receive_purchase(api, create_purchase(api, qty="100", dueDate=format_date(0)), "40")

    (document,) = list_due_documents(api)

    assert (document["remainingQty"], document["unit"]) == ("60", "kg")


def test_received_purchase_is_not_listed(api):
    receive_purchase(api, create_purchase(api, qty="100", dueDate=format_date(0)), "100")

    assert list_due_ids(api) == []


def test_overdue_subcontract_is_listed_once_sent(api):
    products = create_product(api, stock="100"), create_product(api)
    create_subcontract(api, *products, dueDate=format_date(-1))
    sent_order = send_subcontract(api, create_subcontract(api, *products, dueDate=format_date(-1)))

    assert list_due_ids(api) == [sent_order["id"]]


def test_documents_of_a_missing_module_are_omitted(api):
    create_due_order(api)

    assert list_due_ids(create_member(api, "purchasing")) == []


def test_group_holds_the_three_oldest_documents_and_the_total(api):
    orders = [create_due_order(api, day_offset) for day_offset in (-4, -3, -2, -1)]

    assert list_due_ids(api) == [order["id"] for order in orders[:3]]
    assert api.get("/home")["dueGroups"][0]["totalCount"] == 4


def test_statement_count_does_not_grow_with_documents(app, api):
    create_due_order(api)
    statement_count = count_statements(app, lambda: api.get("/home"))
    for _ in range(4):
        create_due_order(api)

    assert count_statements(app, lambda: api.get("/home")) == statement_count


@pytest.mark.parametrize(
    ("module", "expected"),
    [("production", {"openCards"}), ("personnel", {"shiftCrews"}), ("stock", set())],
)
def test_member_receives_only_the_agenda_of_their_module(api, module, expected):
    home = create_member(api, module).get("/home")

    assert home.keys() & {"openCards", "shiftCrews"} == expected


def test_admin_receives_no_agenda(api):
    assert api.get("/home").keys().isdisjoint({"openCards", "shiftCrews"})


def test_open_cards_start_with_the_active_card(api):
    assembly = create_assembly(api, (create_product(api), "1"))
    waiting_id, active_id = (create_work_order(api, assembly)["cards"][0]["id"] for _ in range(2))
    api.post(f"/operation-cards/{active_id}/start")

    cards = create_member(api, "production").get("/home")["openCards"]

    assert [card["id"] for card in cards] == [active_id, waiting_id]


def test_shift_crews_cover_today_and_tomorrow(api):
    dates = [format_date(day_offset) for day_offset in (-1, 0, 1, 2)]
    assign_shifts(api, [create_person(api)], create_template(api), dates)

    crews = create_member(api, "personnel").get("/home")["shiftCrews"]

    assert [crew["date"] for crew in crews] == dates[1:3]


def test_shift_crew_names_the_persons_of_the_own_company(api, other_api):
    persons = [create_person(api, name) for name in ("Deniz", "Çağla")]
    assign_shifts(api, persons, create_template(api), [format_date(0)])
    other_persons = [create_person(other_api)]
    assign_shifts(other_api, other_persons, create_template(other_api), [format_date(0)])

    (crew,) = create_member(api, "personnel").get("/home")["shiftCrews"]

    assert crew["personNames"] == ["Çağla", "Deniz"]


def test_checklist_marks_the_finished_steps(api, other_api):
    create_product(other_api, stock="5")
    create_product(api)

    steps = api.get("/home")["setupSteps"]

    assert steps == {"products": True, "stock": False, "recipe": False, "team": False}


def test_checklist_disappears_when_every_step_is_done(api):
    create_assembly(api, (create_product(api, stock="5"), "1"))
    api.post("/invites", {"email": "ornek@example.com", "modules": ["stock"]})

    assert api.get("/home")["setupSteps"] is None


def test_checklist_can_be_dismissed(api):
    api.patch("/company", {"isSetupDismissed": True})

    assert api.get("/home")["setupSteps"] is None


def test_checklist_is_only_for_admins(api):
    assert create_member(api, "products").get("/home")["setupSteps"] is None
