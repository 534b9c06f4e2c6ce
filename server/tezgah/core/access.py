"""Route guards. Each checks the caller, then runs the view in one idempotent transaction."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Any

from flask import Response, make_response, request
from werkzeug.exceptions import BadRequest

from tezgah.core.authentication import authenticate_member, authenticate_user
from tezgah.core.context import get_member
from tezgah.core.errors import ForbiddenError
from tezgah.core.idempotency import IDEMPOTENCY_HEADER, run_idempotently
from tezgah.core.modules import Module
from tezgah.core.transaction import commit_transaction

COMPANY_HEADER = "X-Company-Id"

View = Callable[..., Any]


@dataclass(frozen=True)
class AccessRule:
    """What a route demands of its caller. Calling the rule decorates a view with it."""

    needs_user: bool = True
    needs_member: bool = True
    needs_admin: bool = False
    needs_approver: bool = False
    modules: tuple[Module, ...] = ()

    def __call__(self, view: View) -> View:
        @wraps(view)
        def guarded_view(**arguments: Any) -> Response:
            self._check_caller()
            if request.method in ("GET", "HEAD"):
                return make_response(view(**arguments))
            _check_json_body()
            key = request.headers.get(IDEMPOTENCY_HEADER)
            if key and self.needs_user and request.method == "POST":
                response = run_idempotently(key, lambda: make_response(view(**arguments)))
            else:
                response = make_response(view(**arguments))
            commit_transaction()
            return response

        vars(guarded_view)["access_rule"] = self
        return guarded_view

    def _check_caller(self) -> None:
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        if self.needs_member:
            authenticate_member(token, request.headers.get(COMPANY_HEADER))
        elif self.needs_user:
            authenticate_user(token)
        if self.modules:
            check_module(*self.modules)
        if self.needs_admin and not get_member().is_admin:
            raise ForbiddenError("admin_required", "member is not an admin")
        if self.needs_approver and not get_member().is_approver:
            raise ForbiddenError("approver_required", "member does not have canApprove")


def _check_json_body() -> None:
    """webargs handles syntax errors, but not nesting or a number beyond the parser's limits."""
    if request.is_json and request.get_data():
        try:
            request.get_json()
        except RecursionError as error:
            raise BadRequest("the JSON body is nested too deeply") from error


allow_anonymous = AccessRule(needs_user=False, needs_member=False)
require_user = AccessRule(needs_member=False)
require_member = AccessRule()
require_admin = AccessRule(needs_admin=True)
require_approver = AccessRule(needs_approver=True, modules=(Module.PRODUCTION,))


def require_module(*modules: Module) -> AccessRule:
    """Admit members who hold at least one of modules."""
    return AccessRule(modules=modules)


def check_module(*modules: Module) -> None:
    if not get_member().has_module(*modules):
        raise ForbiddenError(
            "module_required",
            f"member holds none of the modules: {', '.join(modules)}",
            modules=modules,
        )
