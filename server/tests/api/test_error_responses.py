from tests.support.clients import read_error


def test_unknown_path_answers_not_found(anonymous):
    assert read_error(anonymous.get("/missing")) == (404, "not_found")


def test_malformed_json_answers_validation_error(anonymous):
    response = anonymous.post(
        "/auth/sign-in", content="{", headers={"Content-Type": "application/json"}
    )

    assert read_error(response) == (422, "validation_error")


def test_oversized_body_answers_payload_too_large(anonymous):
    response = anonymous.post("/auth/sign-in", {"email": "a" * 300_000})

    assert read_error(response) == (413, "payload_too_large")
