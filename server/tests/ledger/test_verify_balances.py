import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.database import execute_sql
from tests.support.sample_company import create_sample_company
from tezgah.verification.invariants import INVARIANTS

# Invariant: (table, assignment that breaks it)
CORRUPTIONS = {
    "stock balance": ("stock_balances", "qty = qty + 1"),
    "product total": ("products", "total_qty = total_qty + 1"),
    "quantity at subcontractors": ("products", "at_subcontractor_qty = 7"),
    "account balance": ("accounts", "balance = balance + 0.01"),
    "account debit total": ("accounts", "debit_total = 0"),
    "account month total": ("ledger_month_totals", "amount = amount + 0.01"),
    "payment amount": ("payments", "amount = amount * 2"),
    "delivery line quantity": ("delivery_lines", "qty = qty + 1"),
    "received quantity": ("purchase_lines", "received_qty = 2"),
    "supplier credit": ("purchase_orders", "posted_amount = 0"),
    "sold quantity": ("sales_receipt_lines", "reversed_qty = qty"),
    "sales receipt total": ("sales_receipts", "grand_total = 1"),
    "shipped quantity": ("order_lines", "shipped_qty = 1"),
    "card good quantity": ("operation_cards", "good_qty = 9"),
    "produced quantity": ("work_orders", "produced_qty = 9"),
    "consumed quantity": ("work_order_components", "consumed_qty = 9"),
    "purchase status": ("purchase_orders", "status = 'received'"),
    "order status": ("customer_orders", "status = 'completed'"),
    "last document number": ("customer_orders", "no = left(no, 8) || '0002'"),
    "document count": ("document_counters", "last_number = last_number + 1"),
}


def verify_balances(api):
    return api.app.test_cli_runner().invoke(
        args=["verify-balances", "--company-id", api.company_id]
    )


@pytest.fixture(scope="module")
def company(app):
    return create_sample_company(app)


@pytest.fixture(scope="module")
def corrupted_result(app):
    api = create_sample_company(app)
    for table, assignment in CORRUPTIONS.values():
        execute_sql(
            app, f"UPDATE {table} SET {assignment} WHERE company_id = :id", id=api.company_id
        )
    return verify_balances(api)


def test_consistent_company_passes(company):
    result = verify_balances(company)

    assert result.exit_code == 0, result.output


def test_violation_gives_a_failing_exit_code(corrupted_result):
    assert corrupted_result.exit_code == 1


@pytest.mark.parametrize("name", INVARIANTS)
def test_each_invariant_reports_its_corruption(corrupted_result, name):
    assert f": {name} of " in corrupted_result.output


@pytest.mark.parametrize("table", ["stock_movements", "ledger_entries"])
@pytest.mark.parametrize("statement", ["UPDATE {} SET ref_no = 'X'", "DELETE FROM {}"])
def test_database_refuses_to_change_a_posting(app, company, table, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        execute_sql(app, statement.format(table) + " WHERE company_id = :id", id=company.company_id)
