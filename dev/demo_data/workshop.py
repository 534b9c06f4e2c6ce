"""The demo company, with an API client for each test login."""

import json
from collections import defaultdict
from datetime import timedelta
from decimal import Decimal
from pathlib import Path
from random import Random
from typing import Any
from uuid import UUID

from flask import Flask

from tezgah.auth.services import create_session_token, get_or_create_user
from tezgah.companies.services import add_member
from tezgah.core.clock import get_business_date
from tezgah.core.context import set_company_id
from tezgah.core.transaction import commit_transaction

HISTORY_DAY_COUNT = 88  # Within the lifetime of a session token.
TEST_LOGINS = json.loads((Path(__file__).parent.parent / "testLogins.json").read_text("utf-8"))

Json = dict[str, Any]


class Client:
    def __init__(self, app: Flask, email: str) -> None:
        with app.app_context():
            token = create_session_token(get_or_create_user(email))
            commit_transaction()
        self.http = app.test_client()
        self.http.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def send(self, method: str, path: str, **options: Any) -> Any:
        response = self.http.open(path, method=method, **options)
        if response.status_code >= 300:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json if response.data else None

    def get(self, path: str, **query: Any) -> Any:
        return self.send("GET", path, query_string=query)

    def post(self, path: str, body: Json | None = None) -> Any:
        return self.send("POST", path, json=body or {})


class Workshop:
    """clients is keyed as in testLogins.json; products and machines by code, the rest by name."""

    def __init__(self, app: Flask) -> None:
        self.app = app
        self.days_ago = HISTORY_DAY_COUNT + 1
        self.clients: dict[str, Client] = {}
        self.products: dict[str, Json] = {}
        self.machines: dict[str, Json] = {}
        self.warehouses: dict[str, Json] = {}
        self.accounts: dict[str, Json] = {}
        self.persons: dict[str, Json] = {}
        # Open documents that a module carries from one day to the next.
        self.open_documents: dict[str, list[Json]] = defaultdict(list)

    @property
    def admin(self) -> Client:
        return self.clients["admin"]

    def create_company(self) -> None:
        self.clients = {login["key"]: Client(self.app, login["email"]) for login in TEST_LOGINS}
        admin_login, *member_logins = TEST_LOGINS
        company = self.admin.post(
            "/companies",
            {
                "name": "Örnek Metal Sanayi",
                "warehouseName": "Ana Depo",
                "memberName": admin_login["name"],
            },
        )
        with self.app.app_context():
            set_company_id(UUID(company["id"]))
            for login in member_logins:
                user = get_or_create_user(login["email"])
                permissions = {"modules": login["modules"], "can_approve": login["canApprove"]}
                add_member(user, login["name"], **permissions)
            commit_transaction()

    def mark_inboxes_read(self) -> None:
        for client in self.clients.values():
            client.post("/notifications/read-all")

    def create_random(self, topic: str) -> Random:
        """Return a generator that depends only on topic and the day."""
        return Random(f"{topic}:{self.days_ago}")

    def get_date(self, day_offset: int = 0) -> str:
        return (get_business_date() + timedelta(days=day_offset)).isoformat()

    def get_stock_qty(self, code: str, warehouse_name: str = "Ana Depo") -> Decimal:
        page = self.admin.get(
            "/stock",
            productId=self.products[code]["id"],
            warehouseId=self.warehouses[warehouse_name]["id"],
        )
        return Decimal(page["items"][0]["qty"])
