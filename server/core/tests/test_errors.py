def test_unknown_path_has_the_error_shape(client):
    response = client.get("/no-such-route")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_has_the_error_shape(client):
    response = client.post("/health")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")
