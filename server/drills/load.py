"""Clients that post sales, each repeating a failed request with the same idempotency key."""

import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Event
from typing import Any
from uuid import uuid4

import requests

from drills.client import Client
from drills.processes import wait_until

CLIENT_COUNT = 16
MAX_POSTINGS_PER_CLIENT = 500
MAX_ATTEMPT_COUNT = 60
PAUSE_SECONDS = 1


@dataclass(frozen=True)
class Attempt:
    """status is None when the connection failed or timed out."""

    status: int | None
    seconds: float


class Load:
    def __init__(self, client: Client, sale: dict[str, Any]) -> None:
        self.client = client
        self.sale = sale
        self.attempts: list[Attempt] = []
        self.acknowledged_ids: list[str] = []
        self._is_stopping = Event()
        self._executor = ThreadPoolExecutor(CLIENT_COUNT)
        self._clients = [self._executor.submit(self._post_sales) for _ in range(CLIENT_COUNT)]

    def wait_for_postings(self, posting_count: int = 2 * CLIENT_COUNT) -> None:
        target_count = len(self.acknowledged_ids) + posting_count
        wait_until(lambda: len(self.acknowledged_ids) >= target_count, "postings to succeed")

    def stop(self) -> None:
        """Wait until each client's last sale is acknowledged."""
        self._is_stopping.set()
        self._executor.shutdown()
        for client in self._clients:
            client.result()

    def _post_sales(self) -> None:
        for _ in range(MAX_POSTINGS_PER_CLIENT):
            if self._is_stopping.wait(PAUSE_SECONDS):
                return
            self.acknowledged_ids.append(self._post_until_acknowledged(uuid4().hex))

    def _post_until_acknowledged(self, key: str) -> str:
        for _ in range(MAX_ATTEMPT_COUNT):
            started_at = time.monotonic()
            try:
                response = self.client.send("POST", "/sales-receipts", self.sale, key)
                status = response.status_code
            except requests.RequestException:
                status = None
            self.attempts.append(Attempt(status, time.monotonic() - started_at))
            if status == 201:
                return response.json()["id"]
            time.sleep(PAUSE_SECONDS)
        raise TimeoutError(f"no acknowledgement in {MAX_ATTEMPT_COUNT} attempts, last: {status}")
