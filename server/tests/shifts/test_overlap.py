import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.concurrency import run_concurrently
from tests.support.database import execute_sql
from tests.support.shifts import (
    MONDAY,
    TUESDAY,
    assign_shift,
    assign_shifts,
    create_person,
    create_template,
    list_assignments,
)


@pytest.fixture
def person(api):
    return create_person(api)


def test_third_shift_that_overlaps_the_second_is_refused(api, person):
    assign_shift(api, person, create_template(api, "08:00", "12:00"))
    assign_shift(api, person, create_template(api, "14:00", "18:00"))

    error = assign_shift(api, person, create_template(api, "16:00", "20:00"), status=409)

    assert error["code"] == "shift_overlap"


def test_shift_may_start_when_another_ends(api, person):
    assign_shift(api, person, create_template(api, "08:00", "16:00"))

    assign_shift(api, person, create_template(api, "16:00", "00:00"), status=201)


def test_night_shift_overlaps_a_shift_of_the_next_date(api, person):
    assign_shift(api, person, create_template(api, "22:00", "06:00"), MONDAY)

    assign_shift(api, person, create_template(api, "05:00", "13:00"), TUESDAY, status=409)


def test_night_shift_leaves_the_morning_of_its_own_date_free(api, person):
    assign_shift(api, person, create_template(api, "22:00", "06:00"), MONDAY)

    assign_shift(api, person, create_template(api, "05:00", "13:00"), MONDAY, status=201)


def test_two_persons_may_share_a_shift(api, person):
    template = create_template(api)
    assign_shift(api, person, template)

    assign_shift(api, create_person(api), template, status=201)


def test_concurrent_overlapping_assignments_give_one_success(api, person):
    templates = [create_template(api, "08:00", "16:00"), create_template(api, "12:00", "20:00")]

    def build_action(template):
        body = {"personId": person["id"], "templateId": template["id"], "date": MONDAY}
        return lambda: api.send("POST", "/shift-assignments", json=body).status_code

    assert sorted(run_concurrently(*map(build_action, templates))) == [201, 409]


def test_database_refuses_an_overlap(app, api, person):
    assign_shift(api, person, create_template(api, "08:00", "12:00"))
    later = assign_shift(api, person, create_template(api, "12:00", "16:00"))
    statement = "UPDATE shift_assignments SET starts_at = starts_at - interval '1 min' WHERE id=:id"

    with pytest.raises(IntegrityError, match="ex_shift_assignments_overlap"):
        execute_sql(app, statement, id=later["id"])


def test_one_overlap_refuses_the_whole_batch(api, person):
    template = create_template(api)
    assign_shift(api, person, template, TUESDAY)

    assign_shifts(api, [person, create_person(api)], template, [MONDAY, TUESDAY], status=409)

    assert len(list_assignments(api)) == 1


def test_refused_batch_names_the_person_and_date(api, person):
    template = create_template(api)
    assign_shift(api, person, template, TUESDAY)

    error = assign_shifts(api, [person], template, [MONDAY, TUESDAY], status=409)

    [conflict] = error["details"]["conflicts"]
    assert (conflict["personName"], conflict["date"]) == ("Örnek Kişi", TUESDAY)


def test_batch_can_skip_its_overlaps(api, person):
    template = create_template(api)
    assign_shift(api, person, template, TUESDAY)

    result = assign_shifts(api, [person], template, [MONDAY, TUESDAY], skipConflicts=True)

    assert (len(result["createdIds"]), len(result["conflicts"])) == (1, 1)


def test_removed_shift_frees_its_time(api, person):
    template = create_template(api)
    api.delete(f"/shift-assignments/{assign_shift(api, person, template)['id']}")

    assign_shift(api, person, template, status=201)
