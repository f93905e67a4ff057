import pytest
from fastapi.testclient import TestClient

from keyrack.main import create_app


def test_guest_must_not_be_cached(hotel):
    guest = hotel.add_guest(hotel.create_reservation())

    assert hotel.owner.get(f"/guests/{guest['id']}").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("path", "body", "status_code"),
    [
        ("/properties", {}, 401),
        ("/missing", {}, 404),
        ("/auth/sign-in", {"email": "a" * 300_000}, 413),
        ("/auth/sign-in", {}, 422),
    ],
)
def test_refusal_must_not_be_cached(anonymous, path, body, status_code):
    response = anonymous.post(path, body)

    assert (response.status_code, response.headers["Cache-Control"]) == (status_code, "no-store")


def test_unexpected_error_must_not_be_cached(settings, runtime):
    def raise_unexpected_error():
        raise RuntimeError

    app = create_app(settings, runtime, jobs=[])
    app.add_api_route("/failure", raise_unexpected_error)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert (response.status_code, response.headers["Cache-Control"]) == (500, "no-store")
