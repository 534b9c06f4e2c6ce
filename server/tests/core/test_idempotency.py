def test_repeated_request_returns_the_first_response(api):
    first_response = api.post("/warehouses", {"name": "Boyahane"}, key="key-1")

    assert api.post("/warehouses", {"name": "Boyahane"}, key="key-1", status=201) == first_response


def test_key_reused_with_another_body_returns_the_saved_record_in_the_error(api):
    warehouse = api.post("/warehouses", {"name": "Boyahane"}, key="key-1")

    error = api.post("/warehouses", {"name": "Sevkiyat"}, key="key-1", status=422)

    assert (error["code"], error["details"]["response"]) == ("idempotency_key_reused", warehouse)


def test_refused_request_does_not_consume_its_key(api):
    api.post("/warehouses", {"name": "Ana Depo"}, key="key-1", status=409)

    assert api.post("/warehouses", {"name": "Boyahane"}, key="key-1")["name"] == "Boyahane"
