import pytest

from tests.support.concurrency import run_concurrently
from tests.support.machines import (
    create_machine,
    get_machine_status,
    list_records,
    plan_maintenance,
    queue_card,
    report_fault,
    resolve_record,
    start_record,
)
from tests.support.production import start_card


@pytest.fixture
def machine(api):
    return create_machine(api)


def edit_machine(api, machine, *, expected_status=None, **values):
    return api.patch(f"/machines/{machine['id']}", values, status=expected_status)


def summarize_records(api):
    return sorted((record["kind"], record["status"]) for record in list_records(api))


def test_new_machine_is_idle(machine):
    assert machine["status"] == "idle"


def test_active_card_makes_the_machine_running(api, machine):
    start_card(api, queue_card(api, machine))

    assert get_machine_status(api, machine) == "running"


def test_planned_maintenance_changes_nothing_until_it_starts(api, machine):
    plan_maintenance(api, machine)

    assert get_machine_status(api, machine) == "idle"


def test_started_maintenance_takes_precedence_over_an_active_card(api, machine):
    start_card(api, queue_card(api, machine))
    start_record(api, plan_maintenance(api, machine))

    assert get_machine_status(api, machine) == "maintenance"


def test_fault_takes_precedence_over_started_maintenance(api, machine):
    start_record(api, plan_maintenance(api, machine))
    report_fault(api, machine)

    assert get_machine_status(api, machine) == "fault"


def test_fault_under_repair_is_still_a_fault(api, machine):
    start_record(api, report_fault(api, machine))

    assert get_machine_status(api, machine) == "fault"


def test_one_of_two_faults_resolved_is_still_a_fault(api, machine):
    report_fault(api, machine)
    resolve_record(api, report_fault(api, machine))

    assert get_machine_status(api, machine) == "fault"


def test_resolving_the_fault_of_a_running_machine_gives_idle(api, machine):
    start_card(api, queue_card(api, machine))
    resolve_record(api, report_fault(api, machine))

    assert get_machine_status(api, machine) == "idle"


def test_card_cannot_start_while_a_fault_remains(api, machine):
    report_fault(api, machine)
    resolve_record(api, report_fault(api, machine))

    assert start_card(api, queue_card(api, machine), status=409)["code"] == "machine_faulted"


def test_card_starts_after_two_faults_are_resolved_concurrently(api, machine):
    first, second = report_fault(api, machine), report_fault(api, machine)

    run_concurrently(lambda: resolve_record(api, first), lambda: resolve_record(api, second))

    assert start_card(api, queue_card(api, machine))["status"] == "active"


def test_fault_concurrent_with_a_start_leaves_no_active_card(api, machine):
    start_path = f"/operation-cards/{queue_card(api, machine)['id']}/start"

    run_concurrently(lambda: api.send("POST", start_path), lambda: report_fault(api, machine))

    assert api.get(f"/machines/{machine['id']}")["activeCards"] == []


def test_machine_created_as_faulted_has_a_fault_with_the_note(api):
    machine = create_machine(api, status="fault", statusNote="Motor yandı")

    assert machine["downtimeRecords"][0]["description"] == "Motor yandı"


def test_setting_fault_again_opens_no_second_record(api, machine):
    report_fault(api, machine)

    edit_machine(api, machine, status="fault")

    assert summarize_records(api) == [("fault", "open")]


def test_setting_maintenance_resolves_the_fault_and_starts_a_record(api, machine):
    report_fault(api, machine)

    edit_machine(api, machine, status="maintenance")

    assert summarize_records(api) == [("fault", "resolved"), ("planned", "in_progress")]


def test_setting_idle_resolves_only_the_downtime_records(api, machine):
    report_fault(api, machine)
    start_record(api, plan_maintenance(api, machine))
    plan_maintenance(api, machine)

    edit_machine(api, machine, status="idle")

    expected = [("fault", "resolved"), ("planned", "open"), ("planned", "resolved")]
    assert summarize_records(api) == expected


def test_edit_without_a_status_keeps_the_fault(api, machine):
    report_fault(api, machine)

    assert edit_machine(api, machine, name="Abkant Pres 2")["status"] == "fault"


def test_running_machine_cannot_be_deactivated(api, machine):
    start_card(api, queue_card(api, machine))

    error = edit_machine(api, machine, active=False, expected_status=409)

    assert error["details"]["fields"] == {"active": "machine_not_idle"}
