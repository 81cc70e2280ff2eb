def test_account_response_must_not_be_stored(api_client):
    response = api_client.get("/account")

    assert (response.status_code, response["Cache-Control"]) == (200, "no-store")


def test_error_response_must_not_be_stored(anonymous_client):
    response = anonymous_client.get("/account")

    assert (response.status_code, response["Cache-Control"]) == (401, "no-store")
