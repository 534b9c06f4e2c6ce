from datetime import timedelta

import pytest
import time_machine

from tests.support.api import create_member
from tests.support.concurrency import run_concurrently
from tests.support.machines import (
    create_machine,
    list_records,
    plan_maintenance,
    resolve_record,
    start_record,
)
from tests.support.notifications import (
    count_notifications,
)
from tezgah.core.clock import get_business_date, get_day_start
from tezgah.maintenance.alerts import send_due_alerts


@pytest.fixture
def machine(api):
    return create_machine(api)


def get_date(day_offset):
    return (get_business_date() + timedelta(days=day_offset)).isoformat()


def list_upcoming_dates(api):
    records = list_records(api, kind="planned", status=["open", "in_progress"])
    return [record["dueDate"] for record in records]


def cancel_record(api, record, *, status=None):
    path = f"/maintenance-records/{record['id']}/cancel"
    return api.post(path, {"reason": "Gerek kalmadı"}, status=status)


def test_planning_needs_the_machines_module(api, machine):
    plan_maintenance(create_member(api, "production"), machine, status=403)


@pytest.mark.parametrize("repeat_days", [0, 3651, 1.5])
def test_repeat_interval_is_a_whole_number_of_days_in_range(api, machine, repeat_days):
    plan_maintenance(api, machine, repeatDays=repeat_days, status=422)


def test_upcoming_maintenance_is_listed_by_due_date(api, machine):
    for day_offset in (5, -2, 9):
        plan_maintenance(api, machine, dueDate=get_date(day_offset))

    assert list_upcoming_dates(api) == [get_date(-2), get_date(5), get_date(9)]


def test_next_repetition_is_counted_from_the_completion(api, machine):
    resolve_record(api, plan_maintenance(api, machine, dueDate=get_date(-40), repeatDays=30))

    assert list_upcoming_dates(api) == [get_date(30)]


def test_maintenance_without_an_interval_does_not_repeat(api, machine):
    resolve_record(api, plan_maintenance(api, machine))

    assert list_upcoming_dates(api) == []


def test_cancelling_ends_the_repetition(api, machine):
    cancel_record(api, plan_maintenance(api, machine, repeatDays=30))

    assert list_upcoming_dates(api) == []


def test_started_maintenance_cannot_be_cancelled(api, machine):
    record = start_record(api, plan_maintenance(api, machine))

    assert cancel_record(api, record, status=409)["code"] == "maintenance_started"


def test_due_maintenance_notifies_once(api, machine):
    plan_maintenance(api, machine, dueDate=get_date(0))

    send_due_alerts.delay()
    send_due_alerts.delay()

    assert count_notifications(api) == 1


def test_concurrent_runs_notify_once(api, machine):
    plan_maintenance(api, machine)

    run_concurrently(send_due_alerts.delay, send_due_alerts.delay)

    assert count_notifications(api) == 1


def test_each_company_is_notified_only_of_its_own_maintenance(api, other_api, machine):
    plan_maintenance(api, machine)
    plan_maintenance(other_api, create_machine(other_api))

    send_due_alerts.delay()

    assert (count_notifications(api), count_notifications(other_api)) == (1, 1)


@pytest.mark.parametrize(("minute_offset", "expected_count"), [(-30, 0), (30, 1)])
def test_maintenance_falls_due_at_midnight_in_istanbul(api, machine, minute_offset, expected_count):
    plan_maintenance(api, machine, dueDate=get_date(1))
    midnight = get_day_start(get_business_date() + timedelta(days=1))

    with time_machine.travel((midnight + timedelta(minutes=minute_offset)).timestamp()):
        send_due_alerts.delay()

    assert count_notifications(api) == expected_count


def test_new_due_date_notifies_again(api, machine):
    record = plan_maintenance(api, machine, dueDate=get_date(-1))
    send_due_alerts.delay()

    api.patch(f"/maintenance-records/{record['id']}", {"dueDate": get_date(0)})
    send_due_alerts.delay()

    assert count_notifications(api) == 2


def test_inactive_machine_does_not_notify(api, machine):
    plan_maintenance(api, machine)
    api.patch(f"/machines/{machine['id']}", {"active": False})

    send_due_alerts.delay()

    assert count_notifications(api) == 0
