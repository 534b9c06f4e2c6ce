from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.database import count_statements
from tests.support.master_data import (
    adjust_stock,
    build_count,
    create_product,
    get_stock_qty,
    post_count,
    reverse_document,
)


@pytest.fixture
def sheet(api):
    return create_product(api, stock="927.5")


@pytest.fixture
def bolt(api):
    return create_product(api, stock="10")


def test_count_posts_only_the_differences(api, sheet, bolt):
    document = post_count(api, (sheet, "927.5", "921"), (bolt, "10", "10"))

    assert [(line["productId"], line["qty"]) for line in document["lines"]] == [
        (sheet["id"], "-6.5")
    ]


def test_count_keeps_the_lines_that_matched(api, sheet, bolt):
    document = post_count(api, (sheet, "927.5", "921"), (bolt, "10", "10"))

    lines = api.get(f"/stock/documents/{document['id']}")["countLines"]

    assert [line["countedQty"] for line in lines] == ["921", "10"]


def test_product_without_a_balance_can_be_counted(api):
    product = create_product(api)

    post_count(api, (product, "0", "3"))

    assert get_stock_qty(api, product) == "3"


def test_changed_balance_is_reported_for_recounting(api, sheet, bolt):
    adjust_stock(api, bolt, "-2")

    error = post_count(api, (sheet, "927.5", "921"), (bolt, "10", "10"), status=409)

    assert error["details"]["changedLines"] == [{"productId": bolt["id"], "currentQty": "8"}]


def test_refused_count_posts_none_of_its_lines(api, sheet, bolt):
    post_count(api, (sheet, "927.5", "921"), (bolt, "9", "10"), status=409)

    assert get_stock_qty(api, sheet) == "927.5"


def test_only_one_of_two_concurrent_counts_is_posted(api, bolt):
    send_count = partial(
        api.send, "POST", "/stock/counts", json=build_count(api, (bolt, "10", "7"))
    )

    responses = run_concurrently(send_count, send_count)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_product_cannot_be_counted_twice(api, bolt):
    error = post_count(api, (bolt, "10", "7"), (bolt, "10", "7"), status=422)

    assert error["details"]["fields"] == {"lines.1.productId": "duplicate_product"}


def test_negative_counted_quantity_is_refused(api, bolt):
    error = post_count(api, (bolt, "10", "-1"), status=422)

    assert error["details"]["fields"] == {"lines.0.countedQty": "negative"}


def test_product_of_another_company_is_unknown(other_api, bolt):
    assert post_count(other_api, (bolt, "0", "0"), status=404)["code"] == "not_found"


def test_reversal_of_a_count_restores_the_balance(api, bolt):
    document = post_count(api, (bolt, "10", "0"))

    reverse_document(api, document)

    assert get_stock_qty(api, bolt) == "10"


def test_count_without_differences_has_nothing_to_reverse(api, bolt):
    document = post_count(api, (bolt, "10", "10"))

    assert reverse_document(api, document, status=409)["code"] == "no_movements"


def test_list_gives_the_numbers_of_lines_and_differences(api, sheet, bolt):
    post_count(api, (sheet, "927.5", "921"), (bolt, "10", "10"))

    [count] = api.get("/stock/counts")["items"]

    assert (count["lineCount"], count["differenceCount"]) == (2, 1)


def test_statement_count_does_not_grow_with_counted_lines(app, api):
    def count_posting_statements(line_count):
        lines = [(create_product(api), "0", str(index)) for index in range(line_count)]
        return count_statements(app, lambda: post_count(api, *lines))

    assert count_posting_statements(3) == count_posting_statements(12)


def test_movements_distinguish_a_count_difference_from_an_adjustment(api, sheet):
    post_count(api, (sheet, "927.5", "921"))

    movements = api.get("/stock/movements")["items"]

    assert [(item["qty"], item["isCount"]) for item in movements] == [
        ("-6.5", True),
        ("927.5", False),
    ]
