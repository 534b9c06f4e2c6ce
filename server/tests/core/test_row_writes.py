from uuid import UUID

import pytest
from sqlalchemy import func, select

from tests.support.database import count_statements
from tezgah.core.bulk import insert_in_bulk
from tezgah.core.context import set_company_id
from tezgah.core.row_writes import combine_writes
from tezgah.extensions import db
from tezgah.machines.models import Machine
from tezgah.warehouses.models import Warehouse


@pytest.fixture(autouse=True)
def company_context(app, api):
    with app.app_context():
        set_company_id(UUID(api.company_id))
        yield


def insert_machine(code):
    insert_in_bulk(Machine, [{"code": code, "name": "Pres"}])


def test_writes_of_two_tables_take_one_statement(app):
    def write_two_tables():
        with combine_writes():
            insert_machine("M-1")
            insert_in_bulk(Warehouse, [{"name": "Sac Deposu"}])

    assert count_statements(app, write_two_tables) == 1


def test_second_write_of_a_table_is_refused():
    with combine_writes():
        insert_machine("M-1")

        with pytest.raises(RuntimeError, match="machines"):
            insert_machine("M-2")


def test_failed_block_writes_nothing():
    with pytest.raises(ValueError, match="injected"), combine_writes():
        insert_machine("M-1")
        raise ValueError("injected")

    assert db.session.scalar(select(func.count(Machine.id))) == 0
