from datetime import datetime, timedelta

import pytest
import time_machine

from tests.support.api import create_company
from tests.support.files import download_rows
from tests.support.machines import (
    create_machine,
    plan_maintenance,
    report_fault,
    resolve_record,
    start_record,
)
from tezgah.core.clock import BUSINESS_TIME_ZONE


def build_time(day, hour):
    return datetime(2027, 3, day, hour, tzinfo=BUSINESS_TIME_ZONE)


@pytest.fixture
def clock():
    with time_machine.travel(build_time(1, 8), tick=False) as traveller:
        yield traveller


@pytest.fixture
def api(app, clock):
    return create_company(app)


@pytest.fixture
def machine(api):
    return create_machine(api)


def get_report(api, group_by, **query):
    return api.get("/reports/machines", groupBy=group_by, **query)


def test_overlapping_faults_count_their_shared_time_once(api, clock, machine):
    first_fault = report_fault(api, machine)
    clock.move_to(build_time(1, 9))
    second_fault = report_fault(api, machine)
    clock.move_to(build_time(1, 10))
    resolve_record(api, first_fault)
    clock.move_to(build_time(1, 12))
    resolve_record(api, second_fault)

    assert get_report(api, "machine")["totals"] == [
        {"unit": None, "downtimeMinutes": 240, "faultCount": 2, "meanRepairMinutes": 150}
    ]


def test_open_fault_is_split_at_midnight_and_runs_until_now(api, clock, machine):
    report_fault(api, machine)
    clock.move_to(build_time(2, 3))

    days = get_report(api, "day")["items"]

    assert [(day["downtimeMinutes"], day["faultCount"]) for day in days] == [(960, 1), (180, 0)]


def test_downtime_is_cut_to_the_range(api, clock, machine):
    report_fault(api, machine)
    clock.move_to(build_time(4, 3))

    [total] = get_report(api, "machine", **{"from": "2027-03-02", "to": "2027-03-02"})["totals"]

    assert total["downtimeMinutes"] == 24 * 60


def test_planned_maintenance_is_downtime_from_its_start_and_no_fault(api, clock, machine):
    record = plan_maintenance(api, machine, dueDate="2027-03-01")
    clock.move_to(build_time(1, 10))
    start_record(api, record)
    clock.move_to(build_time(1, 11))

    [total] = get_report(api, "machine")["totals"]

    assert (total["downtimeMinutes"], total["faultCount"]) == (60, 0)


def test_records_of_a_machine_are_its_faults(api, machine):
    fault = report_fault(api, machine)

    records = api.get("/reports/records", subject="machines", groupBy="machine", key=machine["id"])

    assert [record["refId"] for record in records["items"]] == [fault["id"]]


def test_export_has_the_whole_minutes_that_the_app_shows(api, clock, machine):
    fault = report_fault(api, machine)
    clock.move_to(build_time(1, 9) + timedelta(seconds=20))
    resolve_record(api, fault)

    (row,) = download_rows(api, "/exports/reports", subject="machines", groupBy="machine")

    assert (row["Duruş (dk)"], row["Ortalama onarım (dk)"]) == (60, 60)
