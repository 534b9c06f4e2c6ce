from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.database import count_statements, execute_sql
from tests.support.machines import create_machine
from tests.support.master_data import create_product, get_stock_qty
from tests.support.notifications import (
    list_notifications,
)
from tests.support.production import (
    approve_entry,
    close_work_order,
    create_assembly,
    create_work_order,
    get_work_order,
    produce_output,
    submit_entry,
)
from tests.support.shifts import create_person


def reject_entry(api, entry, reason="Sayım yanlış", **options):
    return api.post(f"/production-entries/{entry['id']}/reject", {"reason": reason}, **options)


def withdraw_entry(api, entry, **options):
    return api.post(f"/production-entries/{entry['id']}/withdraw", **options)


def list_notification_bodies(api):
    return [item["body"] for item in list_notifications(api)]


def test_submitter_is_the_default_operator(operator, work_order):
    assert submit_entry(operator, work_order, "1")["operatorName"] == "Örnek Operatör"


def test_inactive_person_cannot_be_the_operator(api, work_order):
    person = create_person(api, active=False)

    error = submit_entry(api, work_order, "1", operatorId=person["id"], status=422)

    assert error["details"]["fields"] == {"operatorId": "operator_inactive"}


@pytest.mark.parametrize(
    ("good_qty", "scrap_qty", "expected_fields"),
    [
        ("0", "0", {"goodQty": "empty_entry"}),
        ("2", "-1", {"scrapQty": "negative"}),
        ("0.0001", "0", {"goodQty": "too_many_decimals"}),
    ],
)
def test_invalid_quantities_are_refused(api, work_order, good_qty, scrap_qty, expected_fields):
    error = submit_entry(api, work_order, good_qty, scrap_qty, status=422)

    assert error["details"]["fields"] == expected_fields


def test_entry_keeps_the_machine_that_was_used(api, work_order):
    card_path, machine = f"/operation-cards/{work_order['cards'][0]['id']}", create_machine(api)
    api.patch(card_path, {"machineId": machine["id"]})
    entry = submit_entry(api, work_order, "1")

    api.patch(card_path, {"machineId": None})

    assert api.get(f"/production-entries/{entry['id']}")["machineId"] == machine["id"]


def test_entry_is_dated_by_its_submission_in_istanbul(app, api, work_order):
    today = datetime.now(UTC).date()
    with time_machine.travel(
        datetime(today.year, today.month, today.day, 22, 30, tzinfo=UTC)
    ) as clock:
        entry = submit_entry(api, work_order, "1")
        clock.shift(timedelta(days=2))
        approve_entry(api, entry)

    statement = "SELECT business_date FROM production_entries WHERE id = :id"
    assert execute_sql(app, statement, id=entry["id"]) == [(today + timedelta(days=1),)]


def test_done_card_accepts_entries_while_its_work_order_is_open(api, three_step_order):
    produce_output(api, three_step_order, "10")

    assert submit_entry(api, three_step_order, "2")["status"] == "pending"


def test_closed_work_order_accepts_no_entry(api, work_order):
    close_work_order(api, work_order)

    assert submit_entry(api, work_order, "1", status=409)["code"] == "work_order_closed"


def test_blank_reason_does_not_reject(api, work_order):
    error = reject_entry(api, submit_entry(api, work_order, "5"), "  ", status=422)

    assert error["details"]["fields"] == {"reason": "required"}


def test_rejection_leaves_stock_unchanged(api, sheet, work_order):
    entry = reject_entry(api, submit_entry(api, work_order, "5"))

    assert (entry["status"], get_stock_qty(api, sheet)) == ("rejected", "100")


def test_approved_entry_cannot_be_rejected(api, work_order):
    error = reject_entry(api, produce_output(api, work_order, "5"), status=409)

    assert error["code"] == "entry_not_pending"


@pytest.mark.parametrize("settle_entry", [approve_entry, reject_entry, withdraw_entry])
def test_settled_entry_leaves_the_pending_quantity(api, work_order, settle_entry):
    submit_entry(api, work_order, "3")

    settle_entry(api, submit_entry(api, work_order, "5"))

    assert get_work_order(api, work_order)["pendingQty"] == "3"


def test_only_the_submitter_withdraws(api, operator, work_order):
    error = withdraw_entry(api, submit_entry(operator, work_order, "5"), status=403)

    assert error["code"] == "not_entry_submitter"


def test_submission_notifies_only_approvers(api, operator, work_order):
    submit_entry(operator, work_order, "5", "1")

    expected_body = f"{work_order['no']} · Üretim · 5 adet sağlam, 1 adet fire"
    assert list_notification_bodies(api) == [expected_body]
    assert list_notification_bodies(operator) == []


def test_rejection_notifies_the_submitter(api, operator, work_order):
    reject_entry(api, submit_entry(operator, work_order, "5"))

    assert list_notification_bodies(operator) == [f"{work_order['no']} · Üretim · Sayım yanlış"]


def test_list_filters_by_submitter(api, operator, work_order):
    submit_entry(api, work_order, "1")
    submit_entry(operator, work_order, "2")

    items = operator.get("/production-entries", memberId=operator.member_id)["items"]

    assert [item["goodQty"] for item in items] == ["2"]


def list_pending_entries(api):
    return api.send("GET", "/production-entries", query_string={"status": "pending"}).json["items"]


def test_pending_list_shows_what_each_approval_will_move(api, work_order):
    entry = submit_entry(api, work_order, "3")

    [row] = list_pending_entries(api)

    assert [effect["qty"] for effect in row["nextEffects"]] == ["3", "-6"]
    assert row["nextEffects"] == entry["nextEffects"]


def test_pending_list_statement_count_does_not_grow_with_rows(app, api, work_order):
    submit_entry(api, work_order, "1")
    statement_count = count_statements(app, lambda: list_pending_entries(api))
    for _ in range(3):
        product = create_assembly(api, (create_product(api), "1"))
        submit_entry(api, create_work_order(api, product), "1")

    assert count_statements(app, lambda: list_pending_entries(api)) == statement_count


def test_work_order_row_has_the_pending_output_of_its_last_card(api, three_step_order):
    submit_entry(api, three_step_order, "5", seq=1)
    submit_entry(api, three_step_order, "2", seq=3)

    assert api.get("/work-orders")["items"][0]["pendingQty"] == "2"


@pytest.mark.parametrize("path", ["/production-entries", "/operation-cards", "/work-orders"])
def test_list_statement_count_does_not_grow_with_rows(app, api, work_order, path):
    submit_entry(api, work_order, "1")
    statement_count = count_statements(app, lambda: api.get(path))

    for _ in range(3):
        produce_output(api, create_work_order(api, work_order["product"]), "1")

    assert count_statements(app, lambda: api.get(path)) == statement_count


@pytest.mark.parametrize("action", ["approve", "reject", "reverse"])
def test_operator_cannot_review_entries(operator, work_order, action):
    path = f"/production-entries/{submit_entry(operator, work_order, '1')['id']}/{action}"

    assert operator.post(path, {"reason": "Deneme"}, status=403)["code"] == "approver_required"


def test_entry_of_another_company_is_unknown(api, other_api, work_order):
    error = approve_entry(other_api, submit_entry(api, work_order, "1"), status=404)

    assert error["code"] == "not_found"
