from tests.support.access import PUBLIC, AccessCase
from tests.support.clients import PASSWORD
from tests.support.password_reset import build_reset_body, queue_reset_code

SIGN_UP_BODY = {"email": "new@example.com", "password": PASSWORD, "displayName": "Ana Horvat"}
SIGN_IN_BODY = {"email": "owner@example.com", "password": PASSWORD}
RESET_CODE_BODY = {"email": "owner@example.com"}


def build_reset_request(hotel):
    return {"json": build_reset_body(queue_reset_code(hotel.owner))}


ACCESS_CASES = [
    AccessCase("POST /auth/sign-up", PUBLIC, lambda hotel: {"json": SIGN_UP_BODY}),
    AccessCase("POST /auth/sign-in", PUBLIC, lambda hotel: {"json": SIGN_IN_BODY}),
    AccessCase("POST /auth/refresh", PUBLIC, lambda hotel: {"json": hotel.owner.session}),
    AccessCase("POST /auth/sign-out", PUBLIC, lambda hotel: {"json": hotel.owner.session}),
    AccessCase("POST /auth/password-reset/code", PUBLIC, lambda hotel: {"json": RESET_CODE_BODY}),
    AccessCase("POST /auth/password-reset", PUBLIC, build_reset_request),
]
