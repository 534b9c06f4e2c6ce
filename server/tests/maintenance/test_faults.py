import pytest

from tests.support.api import create_member
from tests.support.concurrency import run_concurrently
from tests.support.machines import (
    create_machine,
    list_records,
    report_fault,
    resolve_record,
    start_record,
)
from tests.support.master_data import upload_photo
from tests.support.notifications import (
    list_notifications,
)


@pytest.fixture
def machine(api):
    return create_machine(api)


def test_operator_reports_a_fault_with_a_photo(api, machine):
    operator = create_member(api, "production")
    photo_keys = [upload_photo(operator)["key"]]

    assert report_fault(operator, machine, photoKeys=photo_keys)["photoKeys"] == photo_keys


def test_fault_needs_no_description(api, machine):
    assert report_fault(api, machine, description=" ")["description"] is None


def test_fault_accepts_no_repeat_interval(api, machine):
    assert "repeatDays" in report_fault(api, machine, repeatDays=7, status=422)["details"]["fields"]


def test_inactive_machine_accepts_no_fault(api):
    error = report_fault(api, create_machine(api, active=False), status=422)

    assert error["code"] == "machine_inactive"


def test_machine_of_another_company_is_unknown(api, other_api):
    report_fault(api, create_machine(other_api), status=404)


def test_added_photos_follow_the_earlier_ones(api, machine):
    first_key, second_key = upload_photo(api)["key"], upload_photo(api)["key"]
    fault = report_fault(api, machine, photoKeys=[first_key])

    fault = api.post(f"/maintenance-records/{fault['id']}/photos", {"photoKeys": [second_key]})

    assert fault["photoKeys"] == [first_key, second_key]


def test_eleventh_photo_is_refused(api, machine):
    *photo_keys, last_key = [upload_photo(api)["key"] for _ in range(11)]
    fault = report_fault(api, machine, photoKeys=photo_keys)

    api.post(f"/maintenance-records/{fault['id']}/photos", {"photoKeys": [last_key]}, status=422)


def test_record_keeps_its_reported_started_and_resolved_times(api, machine):
    fault = resolve_record(api, start_record(api, report_fault(api, machine)))

    assert fault["createdAt"] < fault["startedAt"] < fault["resolvedAt"]


def test_resolved_record_says_what_was_done_and_by_whom(api, machine):
    technician = create_member(api, "machines", name="Örnek Bakımcı")

    fault = resolve_record(technician, report_fault(api, machine), resolution="Keçe değişti")

    assert (fault["resolution"], fault["resolvedByName"]) == ("Keçe değişti", "Örnek Bakımcı")


def test_resolving_needs_the_machines_module(api, machine):
    supervisor = create_member(api, "production", can_approve=True)

    resolve_record(supervisor, report_fault(api, machine), status=403)


def test_concurrent_resolutions_give_one_success(api, machine):
    path = f"/maintenance-records/{report_fault(api, machine)['id']}/resolve"

    statuses = run_concurrently(*[lambda: api.send("POST", path).status_code] * 2)

    assert sorted(statuses) == [200, 409]


def test_resolved_record_cannot_start(api, machine):
    fault = resolve_record(api, report_fault(api, machine))

    assert start_record(api, fault, status=409)["code"] == "maintenance_closed"


def test_fault_cannot_be_cancelled(api, machine):
    path = f"/maintenance-records/{report_fault(api, machine)['id']}/cancel"

    assert api.post(path, {"reason": "Yanlış"}, status=409)["code"] == "fault_not_cancellable"


def test_history_lists_the_latest_resolution_first(api, machine):
    older, newer = report_fault(api, machine), report_fault(api, machine)
    resolve_record(api, newer)
    resolve_record(api, older)

    history = list_records(api, status="resolved")

    assert [record["id"] for record in history] == [older["id"], newer["id"]]


def test_search_finds_a_fault_by_its_machine(api, machine):
    report_fault(api, machine)
    fault = report_fault(api, create_machine(api, name="Giyotin Makas"))

    assert [record["id"] for record in list_records(api, search="giyotin")] == [fault["id"]]


@pytest.mark.parametrize(
    ("module", "can_approve", "expected_titles"),
    [
        ("machines", False, ["Arıza: Abkant Pres"]),
        ("production", True, ["Arıza: Abkant Pres"]),
        ("production", False, []),
    ],
)
def test_fault_notifies_machines_and_approvers(api, machine, module, can_approve, expected_titles):
    member = create_member(api, module, can_approve=can_approve)

    report_fault(api, machine)

    assert [item["title"] for item in list_notifications(member)] == expected_titles
