from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.api import ApiClient, generate_email
from tests.support.database import execute_sql
from tezgah.auth.tasks import delete_expired_records


def run_task_after(**duration):
    with time_machine.travel(datetime.now(UTC) + timedelta(**duration)):
        delete_expired_records.delay()


@pytest.mark.parametrize(("minute_count", "expected_row_count"), [(9, 1), (11, 0)])
def test_sign_in_code_is_deleted_once_expired(app, minute_count, expected_row_count):
    email = generate_email()
    ApiClient(app).post("/auth/code", {"email": email})

    run_task_after(minutes=minute_count)

    rows = execute_sql(app, "SELECT 1 FROM sign_in_codes WHERE email = :email", email=email)
    assert len(rows) == expected_row_count


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 422), (8, 201)])
def test_idempotency_key_is_kept_for_seven_days(api, day_count, expected_status):
    api.post("/warehouses", {"name": "Boyahane"}, key="key-1")

    run_task_after(days=day_count)

    api.post("/warehouses", {"name": "Sevkiyat"}, key="key-1", status=expected_status)
