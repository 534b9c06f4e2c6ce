"""An HTTP client and a socket that behave as the app does."""

import time
from typing import Any

import requests
import socketio

from drills.processes import wait_until
from drills.stack import Stack
from tests.support.api import generate_email

REQUEST_TIMEOUT_SECONDS = 15  # The app's own.


class Client:
    def __init__(self, api_url: str, token: str | None = None) -> None:
        self.api_url = api_url
        self.token = token
        self.warehouse_id = None

    def send(self, method: str, path: str, body: Any = None, key: str = "") -> requests.Response:
        headers = {"Authorization": f"Bearer {self.token}", "Idempotency-Key": key}
        return requests.request(
            method, self.api_url + path, json=body, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS
        )

    def get(self, path: str) -> Any:
        return self._read_json(self.send("GET", path))

    def post(self, path: str, body: Any = None, *, status: None = None) -> Any:
        """Takes status only to fit the helpers of tests.support."""
        return self._read_json(self.send("POST", path, body))

    def _read_json(self, response: requests.Response) -> Any:
        response.raise_for_status()
        return response.json() if response.content else None


def count_mails(stack: Stack, email: str) -> int:
    return sum(message["To"] == email for message in stack.mailbox.messages)


def verify_mailed_code(stack: Stack, email: str) -> Client:
    wait_until(lambda: count_mails(stack, email), "the sign-in code")
    credentials = {"email": email, "code": stack.mailbox.get_last_code(email)}
    return Client(stack.api_url, Client(stack.api_url).post("/auth/verify", credentials)["token"])


def create_company(stack: Stack) -> Client:
    email = generate_email()
    Client(stack.api_url).post("/auth/code", {"email": email})
    client = verify_mailed_code(stack, email)
    client.post("/companies", {"name": "Örnek Metal", "warehouseName": "Ana Depo"})
    client.warehouse_id = client.get("/warehouses")["items"][0]["id"]
    return client


class OpenScreen:
    """Shows one account's balance, and refetches it only on an event or a new connection."""

    def __init__(self, client: Client, account_id: str) -> None:
        self.client = client
        self.path = f"/accounts/{account_id}"
        self.balance = None
        self.is_stale = False
        self.socket = socketio.Client(reconnection_delay_max=2, handle_sigint=False)
        self.socket.on("connect", self._invalidate)
        self.socket.on("changed", self._handle_change)
        self.socket.connect(
            client.api_url,
            auth={"token": client.token},
            transports=["websocket"],
            wait_timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def read_balance(self) -> str | None:
        if self.is_stale:
            self.is_stale = False
            self.balance = self.client.get(self.path)["balance"]
        return self.balance

    def measure_catch_up_seconds(self) -> float:
        started_at = time.monotonic()
        expected_balance = self.client.get(self.path)["balance"]
        wait_until(lambda: self.read_balance() == expected_balance, "the open screen to catch up")
        return time.monotonic() - started_at

    def _handle_change(self, event: dict[str, list[str]]) -> None:
        if "accounts" in event["resources"]:
            self._invalidate()

    def _invalidate(self) -> None:
        self.is_stale = True
