from sqlalchemy import select

from keyrack.models.notifications import DeviceToken
from tests.support.clients import read_error
from tests.support.notifications import build_device_headers, register_device


def test_repeated_registration_returns_same_token(owner):
    assert register_device(owner) == register_device(owner)


def test_sign_out_deletes_device_token(owner, anonymous, database):
    headers = build_device_headers(owner)

    owner.post("/auth/sign-out", owner.session)

    assert database.scalars(select(DeviceToken)).all() == []
    assert read_error(anonymous.get("/pushes", headers=headers)) == (401, "unauthorized")


def test_device_token_cannot_read_reservations(hotel, anonymous):
    token = register_device(hotel.owner)
    headers = {"X-Device-Token": token, "Authorization": f"Bearer {token}"}

    response = anonymous.get("/reservations", {"propertyId": hotel.id}, headers=headers)

    assert read_error(response) == (401, "unauthorized")


def test_device_token_is_not_refresh_token(owner, anonymous):
    response = anonymous.post("/auth/refresh", {"refreshToken": register_device(owner)})

    assert read_error(response) == (401, "unauthorized")
