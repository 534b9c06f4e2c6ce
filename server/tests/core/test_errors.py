def test_error_can_quote_a_lone_surrogate(api):
    response = api.send(
        "POST",
        "/warehouses",
        data='{"name": "Depo", "\\ud800": 1}',
        content_type="application/json",
    )

    assert response.json["details"]["fields"] == {"\ud800": "invalid"}
