import pytest
import time_machine

from tests.support.api import create_member
from tests.support.database import count_statements
from tests.support.machines import create_machine, queue_card, report_fault
from tests.support.production import start_card
from tests.support.shifts import MONDAY, assign_shift, create_person, create_template


def get_detail(api, machine):
    return api.get(f"/machines/{machine['id']}")


def list_factory(api):
    return api.get("/factory")["machines"]


def test_code_is_unique_regardless_of_letter_case(api):
    create_machine(api, code="Pİ-01")

    error = create_machine(api, code="pi-01", expected_status=409)

    assert error["details"]["fields"] == {"code": "duplicate_code"}


def test_qr_value_survives_a_change_of_code(api):
    machine = create_machine(api)

    renamed = api.patch(f"/machines/{machine['id']}", {"code": "YENİ-01"})

    assert renamed["qrValue"] == machine["qrValue"]


def test_locations_are_listed_once(api):
    for location in ("Kaynak", "Kaynak", "Büküm", None):
        create_machine(api, location=location)

    assert api.get("/machine-locations")["locations"] == ["Büküm", "Kaynak"]


def test_detail_separates_active_and_queued_cards(api):
    machine = create_machine(api)
    active_card, queued_card = queue_card(api, machine), queue_card(api, machine)
    start_card(api, active_card)

    detail = get_detail(api, machine)

    assert [card["id"] for card in detail["activeCards"]] == [active_card["id"]]
    assert [card["id"] for card in detail["queuedCards"]] == [queued_card["id"]]


@pytest.mark.parametrize(("end", "expected_count"), [("06:00", 1), ("00:00", 0)])
def test_detail_lists_a_shift_of_yesterday_only_if_it_ends_today(api, end, expected_count):
    machine = create_machine(api)
    template = create_template(api, "22:00", end)
    assign_shift(api, create_person(api), template, MONDAY, machineId=machine["id"])

    # 01:30 on Tuesday in Istanbul is still Monday in UTC.
    with time_machine.travel("2027-01-11T22:30Z"):
        shifts = get_detail(create_member(api, "machines"), machine)["shifts"]

    assert len(shifts) == expected_count


def test_factory_is_ordered_by_location_with_unplaced_machines_last(api):
    for code, location in [("A", None), ("B", "Kaynak"), ("C", "Çelik")]:
        create_machine(api, code=code, location=location)

    assert [machine["code"] for machine in list_factory(api)] == ["C", "B", "A"]


def test_factory_omits_inactive_machines(api):
    create_machine(api, active=False)

    assert list_factory(api) == []


def test_factory_omits_other_companies(api, other_api):
    create_machine(other_api)

    assert list_factory(api) == []


def test_factory_counts_queued_cards(api):
    machine = create_machine(api)
    for _ in range(2):
        queue_card(api, machine)

    assert list_factory(api)[0]["queuedCardCount"] == 2


def test_factory_statement_count_does_not_grow_with_machines(app, api):
    def add_machines():
        report_fault(api, create_machine(api))
        start_card(api, queue_card(api, create_machine(api)))

    add_machines()
    expected_count = count_statements(app, lambda: list_factory(api))
    add_machines()

    assert count_statements(app, lambda: list_factory(api)) == expected_count


def test_production_member_reads_the_factory(api):
    create_machine(api)

    assert len(list_factory(create_member(api, "production"))) == 1


def test_production_member_cannot_edit_a_machine(api):
    machine = create_machine(api)

    create_member(api, "production").patch(f"/machines/{machine['id']}", {}, status=403)


def test_stock_member_cannot_read_the_factory(api):
    create_member(api, "stock").get("/factory", status=403)
