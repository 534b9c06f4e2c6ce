"""Keep ledger_month_totals equal to the sums of the ledger entries."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION add_ledger_month_totals() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO ledger_month_totals AS totals (company_id, account_id, month, amount)
            SELECT company_id, account_id, date_trunc('month', date::timestamp), sum(amount)
            FROM new_entries GROUP BY 1, 2, 3
            ON CONFLICT (account_id, month) DO UPDATE SET amount = totals.amount + excluded.amount;
            RETURN NULL;
        END $$
        """
    )
    op.execute(
        "CREATE TRIGGER add_month_totals AFTER INSERT ON ledger_entries "
        "REFERENCING NEW TABLE AS new_entries "
        "FOR EACH STATEMENT EXECUTE FUNCTION add_ledger_month_totals()"
    )
