"""Every route against every caller who must be refused."""

import re

import pytest

from tests.support.api import ApiClient, create_member
from tests.support.operations import OPERATIONS, Operation
from tezgah.core.access import allow_anonymous, require_member, require_user
from tezgah.core.modules import Module

# A route that asks for no module must be added here, where a reviewer sees it.
ANONYMOUS_ROUTES = {"GET /health", "POST /auth/code", "POST /auth/verify"}
USER_ROUTES = {
    "DELETE /auth/session",
    "DELETE /me",
    "GET /me",
    "POST /companies",
    "POST /invites/{invite_id}/accept",
    "POST /invites/{invite_id}/decline",
}
MEMBER_ROUTES = {
    "GET /company",
    "GET /home",
    "GET /lookups/products",
    "GET /lookups/products/{product_id}",
    "GET /lookups/warehouses",
    "GET /media/{key}",
    "GET /notifications",
    "GET /scan",
    "PATCH /me",
    "POST /me/saves/resolve",
    "POST /media",
    "POST /notifications/read-all",
    "POST /notifications/{notification_id}/read",
}


@pytest.fixture(scope="module")
def access_rules(app):
    """The access rule of every operation in the route table; None without a guard."""
    return {
        Operation(method, re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", route.rule)): getattr(
            app.view_functions[route.endpoint], "access_rule", None
        )
        for route in app.url_map.iter_rules()
        for method in route.methods - {"HEAD", "OPTIONS"}
    }


@pytest.fixture
def collect_outcomes(access_rules, company):
    """Return a function that maps each (status, code) to one of the operations that gave it."""

    def send_requests(api, matches_rule):
        responses = {
            str(operation): operation.send(api, company.ids)
            for operation, rule in access_rules.items()
            if matches_rule(rule)
        }
        return {
            (response.status_code, (response.json or {}).get("code")): name
            for name, response in responses.items()
        }

    return send_requests


def test_every_route_has_a_guard(access_rules):
    assert [str(operation) for operation, rule in access_rules.items() if rule is None] == []


def test_every_route_is_in_the_openapi_document(access_rules):
    assert set(access_rules) == set(OPERATIONS)


@pytest.mark.parametrize(
    ("open_rule", "expected_routes"),
    [
        (allow_anonymous, ANONYMOUS_ROUTES),
        (require_user, USER_ROUTES),
        (require_member, MEMBER_ROUTES),
    ],
)
def test_only_the_listed_routes_need_no_module(access_rules, open_rule, expected_routes):
    routes = {str(operation) for operation, rule in access_rules.items() if rule == open_rule}

    assert routes == expected_routes


def test_request_without_a_token_is_refused(app, collect_outcomes):
    outcomes = collect_outcomes(ApiClient(app), lambda rule: rule.needs_user)

    assert outcomes.keys() == {(401, "invalid_token")}, outcomes


def test_deactivated_member_is_refused(company, collect_outcomes):
    member = create_member(company, *Module, can_approve=True)
    company.patch(f"/members/{member.member_id}", {"active": False})

    outcomes = collect_outcomes(member, lambda rule: rule.needs_member)

    assert outcomes.keys() == {(403, "not_a_member")}, outcomes


def test_another_companys_id_in_the_header_is_refused(api, company, collect_outcomes):
    api.company_id = company.company_id

    outcomes = collect_outcomes(api, lambda rule: rule.needs_member)

    assert outcomes.keys() == {(403, "not_a_member")}, outcomes


def test_member_with_every_other_module_is_refused(company, access_rules, collect_outcomes):
    outcomes = {}
    for modules in {rule.modules for rule in access_rules.values()} - {()}:
        member = create_member(company, *set(Module) - set(modules), can_approve=True)
        outcomes |= collect_outcomes(member, lambda rule, modules=modules: rule.modules == modules)

    assert outcomes.keys() == {(403, "module_required")}, outcomes


def test_admin_route_refuses_a_member_with_every_module(company, collect_outcomes):
    member = create_member(company, *Module, can_approve=True)

    outcomes = collect_outcomes(member, lambda rule: rule.needs_admin)

    assert outcomes.keys() == {(403, "admin_required")}, outcomes


def test_approver_route_refuses_a_member_who_cannot_approve(company, collect_outcomes):
    outcomes = collect_outcomes(create_member(company, *Module), lambda rule: rule.needs_approver)

    assert outcomes.keys() == {(403, "approver_required")}, outcomes
