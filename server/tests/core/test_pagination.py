from tests.support.master_data import create_product


def test_cursor_continues_in_turkish_order(api):
    names = ["Cıvata", "Çelik", "Izgara", "İplik", "Zımba"]
    for name in reversed(names):
        create_product(api, name=name)

    first_page = api.get("/stock", limit=3)
    second_page = api.get("/stock", limit=3, cursor=first_page["nextCursor"])

    assert [item["productName"] for item in first_page["items"] + second_page["items"]] == names
    assert second_page["nextCursor"] is None


def test_cursor_continues_after_a_critical_product(api):
    create_product(api, name="Zımba", stock="1", criticalLevel="5")
    create_product(api, name="Cıvata")

    cursor = api.get("/stock", limit=1)["nextCursor"]

    assert [item["productName"] for item in api.get("/stock", cursor=cursor)["items"]] == ["Cıvata"]


def test_cursor_of_another_list_is_refused(api):
    create_product(api)
    create_product(api)
    cursor = api.get("/products", limit=1)["nextCursor"]

    assert api.get("/stock/movements", cursor=cursor, status=422)["code"] == "invalid_cursor"
