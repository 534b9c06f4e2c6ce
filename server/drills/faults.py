"""Each drill injects a fault under load and repairs it. It raises if the stack misbehaves."""

import os
import signal
import time

from drills.client import Client, OpenScreen, count_mails, verify_mailed_code
from drills.load import Load
from drills.stack import Stack
from tests.support.api import generate_email

KILL_COUNT = 4
OUTAGE_SECONDS = 3
# Longer than the app's timeout, so that an unbounded wait shows.
FREEZE_SECONDS = 17


def run_without_fault(stack: Stack, load: Load, screen: OpenScreen) -> None:
    load.wait_for_postings()


def kill_api_worker(stack: Stack, load: Load, screen: OpenScreen) -> None:
    for _ in range(KILL_COUNT):
        ready_count = stack.count_ready_workers()
        os.kill(stack.api.list_child_ids()[0], signal.SIGKILL)
        stack.wait_for_ready_workers(ready_count + 1)
    load.wait_for_postings()


def restart_postgresql(stack: Stack, load: Load, screen: OpenScreen) -> None:
    stack.postgresql.stop()
    time.sleep(OUTAGE_SECONDS)
    stack.postgresql.start()
    load.wait_for_postings()


def freeze_postgresql(stack: Stack, load: Load, screen: OpenScreen) -> None:
    stack.postgresql.freeze()
    time.sleep(FREEZE_SECONDS)
    stack.postgresql.resume()
    load.wait_for_postings()


def stop_redis(stack: Stack, load: Load, screen: OpenScreen) -> None:
    stack.redis.stop()
    _finish_load_without_redis(stack, load, screen)
    stack.redis.start()


def freeze_redis(stack: Stack, load: Load, screen: OpenScreen) -> None:
    stack.redis.freeze()
    _finish_load_without_redis(stack, load, screen)
    stack.redis.resume()


def stop_mail_server(stack: Stack, load: Load, screen: OpenScreen) -> None:
    stack.stop_mail_server()
    email = generate_email()
    for _ in range(2):
        load.client.post("/auth/code", {"email": email})
    load.wait_for_postings()
    stack.start_mail_server()
    verify_mailed_code(stack, email)
    assert count_mails(stack, email) == 1, "the replaced code was mailed too"


def _finish_load_without_redis(stack: Stack, load: Load, screen: OpenScreen) -> None:
    """End the load during the outage, so that no later posting can refresh the screen."""
    load.wait_for_postings()
    response = Client(stack.api_url).send("POST", "/auth/code", {"email": generate_email()})
    assert response.status_code == 503, f"an unsent code was answered with {response.status_code}"
    screen.read_balance()
    load.wait_for_postings()
    load.stop()
    statuses = {attempt.status for attempt in load.attempts}
    assert statuses == {201}, f"a posting failed without Redis: {statuses}"


DRILLS = {
    "no-fault": run_without_fault,
    "kill-api-worker": kill_api_worker,
    "restart-postgresql": restart_postgresql,
    "freeze-postgresql": freeze_postgresql,
    "stop-redis": stop_redis,
    "freeze-redis": freeze_redis,
    "stop-mail-server": stop_mail_server,
}
