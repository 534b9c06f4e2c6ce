"""Each id of each operation is replaced, one at a time, with another company's."""

import pytest

from tests.support.files import upload_file
from tests.support.operations import OPERATIONS
from tests.support.response_text import read_response_text
from tests.support.sample_company import create_sample_company


@pytest.fixture(scope="module")
def other_company(app):
    return create_sample_company(app)


def send_foreign_ids(company, other_company, location):
    """Yield the request's description and the response, for each id field in location."""
    for operation in OPERATIONS:
        for field_location, name in operation.list_id_fields(company.ids):
            if field_location == location:
                replacements = {(location, name): operation.get_id(other_company.ids, name)}
                yield f"{operation} {name}", operation.send(company, company.ids, replacements)


@pytest.mark.parametrize("location", ["path", "body"])
def test_another_companys_id_is_unknown(company, other_company, location):
    unexpected_responses = {
        description: response.text[:200]
        for description, response in send_foreign_ids(company, other_company, location)
        if (response.json or {}).get("code") != "not_found"
    }

    assert unexpected_responses == {}


def test_another_companys_id_in_a_filter_selects_nothing(company, other_company):
    unexpected_responses = {
        description: response.text[:200]
        for description, response in send_foreign_ids(company, other_company, "query")
        if response.status_code not in (200, 204, 404)
        or (response.status_code == 200 and contains_data_of(other_company, response))
    }

    assert unexpected_responses == {}


def test_no_read_shows_another_companys_records(api, other_company):
    """A company without records sees what any unscoped list, report or export would leak."""
    responses = {
        str(operation): api.send("GET", operation.path, query_string=build_query(operation))
        for operation in OPERATIONS
        if operation.method == "GET" and "{" not in operation.path
    }

    leaking_operations = [
        name for name, response in responses.items() if contains_data_of(other_company, response)
    ]
    assert leaking_operations == []


def test_another_companys_warehouse_in_an_import_is_unknown(api, other_company):
    content = "Stok Kodu;Stok Adı;Birim;Miktar\nHM-1;Sac;kg;5"

    upload_file(api, "products", content, warehouseId=other_company.warehouse_id, status=404)


def test_another_companys_qr_code_is_unknown(company, other_company):
    qr_value = other_company.get(f"/products/{other_company.ids['productId']}")["qrValue"]

    company.get("/scan", value=qr_value, status=404)


def build_query(operation):
    """Return the required query parameters, without the ids that would narrow the result."""
    _, query, _ = operation.build_request(lambda location, name: "")
    return {name: value for name, value in query.items() if value not in ("", [""])}


def contains_data_of(api, response):
    text = read_response_text(response)
    return any(value in text for value in (*api.ids.values(), *api.codes))
