from tests.support.master_data import create_product
from tests.support.purchasing import create_purchase
from tests.support.subcontracting import create_subcontract

DUE_DATES = ["2027-03-01", "2027-03-02", "2027-03-03", None]


def list_due_dates(api, path):
    return {item["dueDate"] for item in api.get(path, dueBy="2027-03-02")["items"]}


def test_purchases_are_filtered_by_their_latest_due_date(api):
    for due_date in DUE_DATES:
        create_purchase(api, dueDate=due_date)

    assert list_due_dates(api, "/purchases") == {"2027-03-01", "2027-03-02"}


def test_subcontracts_are_filtered_by_their_latest_due_date(api):
    product = create_product(api)
    for due_date in DUE_DATES:
        create_subcontract(api, product, product, dueDate=due_date)

    assert list_due_dates(api, "/subcontracts") == {"2027-03-01", "2027-03-02"}
