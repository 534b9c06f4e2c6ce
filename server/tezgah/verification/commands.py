"""flask verify-balances."""

from uuid import UUID

import click
from flask.cli import with_appcontext
from sqlalchemy import Engine, text

from tezgah.extensions import db
from tezgah.verification.invariants import COMPANY_FILTER, INVARIANTS

MAX_LISTED_VIOLATION_COUNT = 100


def list_violations(engine: Engine, company_id: UUID | str | None = None) -> list[str]:
    """Check one read-only snapshot, so that postings can continue meanwhile."""
    violations = []
    with engine.connect() as connection:
        connection.execution_options(isolation_level="REPEATABLE READ", postgresql_readonly=True)
        connection.execute(text("SET LOCAL statement_timeout = 0"))
        for name, query in INVARIANTS.items():
            statement = text(f"""
                SELECT * FROM ({query}) AS result (company_id, record, stored, expected)
                WHERE stored <> expected AND {COMPANY_FILTER}
                LIMIT {MAX_LISTED_VIOLATION_COUNT}
            """)
            violations += [
                f"company {row.company_id}: {name} of {row.record} "
                f"is {row.stored}, expected {row.expected}"
                for row in connection.execute(statement, {"company_id": company_id})
            ]
    return violations


@click.command("verify-balances")
@click.option("--company-id", type=click.UUID, help="Check only this company.")
@with_appcontext
def verify_balances(company_id: UUID | None) -> None:
    """Check balances, fulfilled quantities, statuses and numbers against the postings."""
    violations = list_violations(db.engine, company_id)
    for violation in violations:
        click.echo(violation)
    if violations:
        raise click.ClickException(f"violations found: {len(violations)}")
    click.echo(f"All {len(INVARIANTS)} invariants hold.")
