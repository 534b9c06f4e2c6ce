from datetime import datetime

import pytest

from tests.support.api import create_member
from tests.support.database import count_statements
from tests.support.machines import create_machine
from tests.support.shifts import (
    MONDAY,
    TUESDAY,
    assign_shift,
    assign_shifts,
    create_person,
    create_template,
    list_assignments,
)


def test_night_shift_ends_the_next_day_in_istanbul(api):
    assignment = assign_shift(api, create_person(api), create_template(api, "22:00", "06:00"))

    expected_end = datetime.fromisoformat(f"{TUESDAY}T06:00+03:00")
    assert datetime.fromisoformat(assignment["endsAt"]) == expected_end


def test_editing_a_template_keeps_the_times_of_its_assignments(api):
    template = create_template(api)
    assignment = assign_shift(api, create_person(api), template)

    api.patch(f"/shift-templates/{template['id']}", {"start": "09:00"})

    assert list_assignments(api)[0]["startsAt"] == assignment["startsAt"]


def test_template_without_duration_is_refused(api):
    error = create_template(api, "08:00", "08:00", status=422)

    assert error["details"]["fields"] == {"end": "empty_shift"}


def test_edit_that_leaves_a_template_without_duration_is_refused(api):
    template = create_template(api, "08:00", "16:00")

    api.patch(f"/shift-templates/{template['id']}", {"start": "16:00"}, status=422)

    assert api.get(f"/shift-templates/{template['id']}")["start"] == "08:00"


@pytest.mark.parametrize("start", ["24:00", "8", "08:00+03:00", ""])
def test_malformed_time_is_refused(api, start):
    assert "start" in create_template(api, start, status=422)["details"]["fields"]


def test_template_name_is_unique(api):
    create_template(api, name="Akşam")

    assert create_template(api, name="AKŞAM", status=409)["code"] == "duplicate_name"


def test_batch_assigns_each_person_on_each_date(api):
    persons = [create_person(api), create_person(api)]

    assign_shifts(api, persons, create_template(api), [MONDAY, TUESDAY])

    assert {(item["personId"], item["date"]) for item in list_assignments(api)} == {
        (person["id"], date) for person in persons for date in (MONDAY, TUESDAY)
    }


def test_statement_count_does_not_grow_with_the_batch(app, api):
    template = create_template(api)
    first, *others = [create_person(api) for _ in range(6)]

    def count_batch_statements(persons, dates):
        return count_statements(app, lambda: assign_shifts(api, persons, template, dates))

    assert count_batch_statements([first], [MONDAY]) == count_batch_statements(
        others, [MONDAY, TUESDAY]
    )


def test_inactive_person_cannot_be_assigned(api):
    error = assign_shift(api, create_person(api, active=False), create_template(api), status=422)

    assert error["code"] == "person_inactive"


def test_inactive_template_cannot_be_assigned(api):
    error = assign_shift(api, create_person(api), create_template(api, active=False), status=422)

    assert error["code"] == "template_inactive"


def test_person_of_another_company_is_unknown(api, other_api):
    assign_shift(api, create_person(other_api), create_template(api), status=404)


def test_machine_of_another_company_is_unknown(api, other_api):
    machine_id = create_machine(other_api)["id"]

    assign_shift(api, create_person(api), create_template(api), machineId=machine_id, status=404)


def test_assigning_needs_the_personnel_module(api):
    operator = create_member(api, "production")

    assign_shift(operator, create_person(api), create_template(api), status=403)
