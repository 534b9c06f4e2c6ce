"""Schemathesis sends valid and invalid requests: none may give a 500 or leave the schema.

FUZZ_EXAMPLE_COUNT raises the number of requests per operation.
"""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.operations import OPENAPI_PATH, OPERATIONS, to_camel_case
from tests.support.sample_company import create_sample_company

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "2"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# These end the session or the company that the other operations use.
SIGN_OUT_OPERATIONS = ("DELETE /auth/session", "DELETE /me")
FUZZED_OPERATIONS = [item for item in OPERATIONS if str(item) not in SIGN_OUT_OPERATIONS]
DECIMALS = st.decimals(0, 1000, places=2).map(str) | st.sampled_from(
    ["0", "-1", "0.001", "999999999.99", "1e9", "1e-999999999", "NaN", "Infinity", "1,5"]
)


@pytest.fixture(scope="module")
def schema(app):
    schemathesis.openapi.format("decimal", DECIMALS)
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    schema.app = app
    return schema


@pytest.fixture(scope="module")
def company(app):
    return create_sample_company(app)


def insert_known_ids(value, name, operation, ids):
    """Replace generated UUIDs with the company's own, so that a request gets past the 404."""
    if isinstance(value, dict):
        return {key: insert_known_ids(item, key, operation, ids) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_known_ids(item, name, operation, ids) for item in value]
    is_uuid = isinstance(value, str) and value.count("-") == 4
    return operation.get_id(ids, name) if is_uuid and to_camel_case(name) in ids else value


@pytest.mark.parametrize("operation", FUZZED_OPERATIONS, ids=str)
def test_responses_conform_to_the_schema(schema, company, operation):
    schema_operation = schema[operation.path][operation.method]
    headers = {"Authorization": f"Bearer {company.token}", "X-Company-Id": company.company_id}

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(schema_operation.as_strategy(mode) for mode in GenerationMode))
    def send_case(case):
        case.path_parameters = insert_known_ids(case.path_parameters, "", operation, company.ids)
        case.query = insert_known_ids(case.query, "", operation, company.ids)
        case.body = insert_known_ids(case.body, "", operation, company.ids)
        case.call_and_validate(headers=headers, checks=CHECKS)

    send_case()
