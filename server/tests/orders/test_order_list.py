from tests.support.database import count_statements
from tests.support.orders import build_line, create_cabinet, create_order
from tests.support.production import create_assembly, create_work_order, produce_output
from tests.support.sales import ship_order


def list_ids(api, **query):
    return [order["id"] for order in api.send("GET", "/orders", query_string=query).json["items"]]


def test_pending_orders_are_sorted_by_due_date(api, cabinet, order):
    earlier_order = create_order(api, build_line(cabinet, "1"), dueDate="2098-01-01")

    assert list_ids(api, pending=True) == [earlier_order["id"], order["id"]]


def test_pending_orders_continue_on_the_next_page(api, cabinet, order):
    second_order = create_order(api, build_line(cabinet, "1"))

    cursor = api.get("/orders", pending=True, limit=1)["nextCursor"]

    assert list_ids(api, pending=True, cursor=cursor) == [second_order["id"]]


def test_only_a_pending_order_past_its_due_date_is_overdue(api, cabinet, order):
    late_order = create_order(api, build_line(cabinet, "1"), dueDate="2020-01-01")
    cancelled_order = create_order(api, build_line(cabinet, "1"), dueDate="2020-01-01")
    api.post(f"/orders/{cancelled_order['id']}/cancel")

    assert list_ids(api, overdue=True) == [late_order["id"]]


def test_list_filters_by_status(api, cabinet, order):
    create_order(api, build_line(cabinet, "1"))
    api.post(f"/orders/{order['id']}/cancel")

    assert list_ids(api, status="cancelled") == [order["id"]]


def test_search_finds_the_order_number(api, cabinet, order):
    create_order(api, build_line(cabinet, "1"))

    assert list_ids(api, search=order["no"].lower()) == [order["id"]]


def test_row_names_the_first_line_and_counts_all(api, cabinet):
    create_order(api, build_line(cabinet, "3"), build_line(create_cabinet(api), "1"))

    [row] = api.get("/orders")["items"]

    assert row["firstLine"]["product"]["id"] == cabinet["id"]
    assert (row["firstLine"]["qty"], row["lineCount"]) == ("3", 2)


def test_progress_averages_the_lines_instead_of_adding_their_quantities(api, cabinet):
    panel = create_assembly(api, salesPrice="10")
    order = create_order(api, build_line(cabinet, "200"), build_line(panel, "2"))
    ship_order(api, order, "200")
    produce_output(
        api, create_work_order(api, panel, "2", orderLineId=order["lines"][1]["id"]), "1"
    )

    [row] = api.get("/orders")["items"]

    assert (row["shippedRatio"], row["readyRatio"]) == (0.5, 0.75)


def test_list_hides_orders_of_another_company(other_api, order):
    assert list_ids(other_api) == []


def test_statement_count_does_not_grow_with_orders(app, api, order):
    one_order_count = count_statements(app, lambda: list_ids(api))
    for _ in range(3):
        create_order(api, build_line(create_cabinet(api), "1"))

    assert count_statements(app, lambda: list_ids(api)) == one_order_count
