import pytest

from tests.support.machines import create_machine
from tests.support.shifts import (
    MONDAY,
    NEXT_MONDAY,
    TUESDAY,
    assign_shift,
    assign_shifts,
    create_person,
    create_template,
    list_assignments,
)

SUNDAY = "2027-01-17"


@pytest.fixture
def person(api):
    return create_person(api)


@pytest.fixture
def template(api):
    return create_template(api)


def find_plan_row(api, person):
    rows = api.get("/shift-plan", weekStart=MONDAY)["items"]
    return next((row for row in rows if row["id"] == person["id"]), None)


def copy_week(api, to_week_start=NEXT_MONDAY, *, status=None):
    weeks = {"fromWeekStart": MONDAY, "toWeekStart": to_week_start}
    return api.post("/shift-plan/copy", weeks, status=status)


def list_copies(api):
    return list_assignments(api, **{"from": NEXT_MONDAY})


def test_plan_sums_the_minutes_of_monday_to_sunday(api, person, template):
    assign_shifts(api, [person], template, [MONDAY, SUNDAY, NEXT_MONDAY])

    assert find_plan_row(api, person)["minuteCount"] == 2 * 8 * 60


def test_plan_omits_an_inactive_person_without_shifts(api):
    assert find_plan_row(api, create_person(api, active=False)) is None


def test_plan_keeps_the_shifts_of_an_inactive_person(api, person, template):
    assign_shift(api, person, template)
    api.patch(f"/persons/{person['id']}", {"active": False})

    assert len(find_plan_row(api, person)["assignments"]) == 1


def test_week_starts_on_a_monday(api):
    api.get("/shift-plan", weekStart=TUESDAY, status=422)


def test_copy_keeps_the_weekday_and_machine(api, person, template):
    machine = create_machine(api)
    assign_shift(api, person, template, SUNDAY, machineId=machine["id"])

    copy_week(api)

    [copy] = list_copies(api)
    assert (copy["date"], copy["machineId"]) == ("2027-01-24", machine["id"])


def test_copy_reports_an_overlap_and_stores_the_rest(api, person, template):
    assign_shifts(api, [person], template, [MONDAY, TUESDAY])
    assign_shift(api, person, create_template(api, "12:00", "20:00"), NEXT_MONDAY)

    result = copy_week(api)

    assert len(result["createdIds"]) == 1
    assert [(item["date"], item["reason"]) for item in result["conflicts"]] == [
        (NEXT_MONDAY, "overlap")
    ]


def test_copy_reports_an_inactive_person(api, person, template):
    assign_shift(api, person, template)
    api.patch(f"/persons/{person['id']}", {"active": False})

    assert copy_week(api)["conflicts"][0]["reason"] == "person_inactive"


def test_copy_reports_an_inactive_template(api, person, template):
    assign_shift(api, person, template)
    api.patch(f"/shift-templates/{template['id']}", {"active": False})

    assert copy_week(api)["conflicts"][0]["reason"] == "template_inactive"


def test_week_cannot_be_copied_onto_itself(api):
    assert copy_week(api, MONDAY, status=422)["code"] == "same_week"


def test_clearing_a_week_keeps_other_weeks(api, person, template):
    assign_shifts(api, [person], template, [MONDAY, SUNDAY, NEXT_MONDAY])

    api.delete(f"/shift-plan?weekStart={MONDAY}")

    assert [item["date"] for item in list_assignments(api)] == [NEXT_MONDAY]


def test_clearing_one_person_keeps_the_others(api, person, template):
    colleague = create_person(api)
    assign_shifts(api, [person, colleague], template, [MONDAY])

    api.delete(f"/shift-plan?weekStart={MONDAY}&personId={person['id']}")

    assert [item["personId"] for item in list_assignments(api)] == [colleague["id"]]


def test_clearing_a_week_keeps_other_companies(api, other_api, person, template):
    assign_shift(api, person, template)

    other_api.delete(f"/shift-plan?weekStart={MONDAY}")

    assert len(list_assignments(api)) == 1
