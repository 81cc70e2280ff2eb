def test_health_is_ok_without_a_token(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
