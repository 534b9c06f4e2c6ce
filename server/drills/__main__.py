"""Runs the fault drills, and prints a table row for each. Exits with an error if one fails."""

import argparse
import re
import statistics
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import text

from drills.client import REQUEST_TIMEOUT_SECONDS, OpenScreen, create_company
from drills.faults import DRILLS
from drills.load import CLIENT_COUNT, Load
from drills.stack import Stack
from tests.support.orders import build_line, create_cabinet, create_customer
from tezgah.verification.commands import list_violations

HEADER = """\
| Drill | Acknowledged | Lost | Doubled | Retries | Median ms | Slowest ms | Catch-up s |
| --- | --- | --- | --- | --- | --- | --- | --- |"""
LOG_TAIL_LENGTH = 3000


def run_drill(stack: Stack, name: str) -> None:
    client = create_company(stack)
    account_id = create_customer(client)["id"]
    sale = {
        "accountId": account_id,
        "warehouseId": client.warehouse_id,
        "lines": [build_line(create_cabinet(client, stock="1000000"), "1") for _ in range(2)],
        "postNow": True,
    }
    with ExitStack() as cleanup:
        screen = OpenScreen(client, account_id)
        cleanup.callback(screen.socket.shutdown)
        load = Load(client, sale)
        cleanup.callback(load.stop)
        load.wait_for_postings(CLIENT_COUNT)
        DRILLS[name](stack, load, screen)
        load.stop()
        catch_up_seconds = screen.measure_catch_up_seconds()

    stored_ids = list_receipt_ids(stack, account_id)
    lost_ids = set(load.acknowledged_ids) - stored_ids
    doubled_ids = stored_ids - set(load.acknowledged_ids)
    seconds = [attempt.seconds for attempt in load.attempts]
    print(
        f"| {name} | {len(load.acknowledged_ids)} | {len(lost_ids)} | {len(doubled_ids)} "
        f"| {len(load.attempts) - len(load.acknowledged_ids)} "
        f"| {statistics.median(seconds) * 1000:.0f} | {max(seconds) * 1000:.0f} "
        f"| {catch_up_seconds:.1f} |",
        flush=True,
    )
    statuses = {attempt.status for attempt in load.attempts}
    assert not lost_ids and not doubled_ids, "stored and acknowledged receipts differ"
    assert statuses <= {201, 503, None}, f"unexpected status among {statuses}"
    assert max(seconds) < REQUEST_TIMEOUT_SECONDS, "a request reached the app's timeout"
    assert not (violations := list_violations(stack.engine)), violations


def list_receipt_ids(stack: Stack, account_id: str) -> set[str]:
    statement = text("SELECT id::text FROM sales_receipts WHERE account_id = :account_id")
    with stack.engine.connect() as connection:
        return set(connection.scalars(statement, {"account_id": account_id}))


def check_logs(stack: Stack) -> None:
    addresses = {message["To"] for message in stack.mailbox.messages}
    codes = [rf"(?<![\w.-]){stack.mailbox.get_last_code(address)}\b" for address in addresses]
    secret_pattern = "|".join(["@example.com", r"eyJ[\w-]+\.", *codes])
    for process in (stack.api, stack.worker):
        match = re.search(secret_pattern, process.log_path.read_text())
        assert not match, f"{process.log_path.name} contains {match.group()!r}"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--only", action="append", choices=DRILLS, help="run only this drill")
    names = parser.parse_args().only or list(DRILLS)
    with TemporaryDirectory(prefix="tezgah-drills-") as directory, ExitStack() as cleanup:
        try:
            stack = Stack(Path(directory), cleanup)
            print(HEADER, flush=True)
            for name in names:
                run_drill(stack, name)
            check_logs(stack)
        except Exception:
            for log_path in Path(directory).glob("*.log"):
                print(
                    f"== {log_path.name}", log_path.read_text()[-LOG_TAIL_LENGTH:], file=sys.stderr
                )
            raise
    print("Every drill passed.")


if __name__ == "__main__":
    main()
