from tests.support.access import PUBLIC, AccessCase
from tests.support.clients import PASSWORD

SIGN_UP_BODY = {"email": "new@example.com", "password": PASSWORD, "displayName": "Ana Horvat"}
SIGN_IN_BODY = {"email": "owner@example.com", "password": PASSWORD}

ACCESS_CASES = [
    AccessCase("POST /auth/sign-up", PUBLIC, lambda hotel: {"json": SIGN_UP_BODY}),
    AccessCase("POST /auth/sign-in", PUBLIC, lambda hotel: {"json": SIGN_IN_BODY}),
    AccessCase("POST /auth/refresh", PUBLIC, lambda hotel: {"json": hotel.owner.session}),
    AccessCase("POST /auth/sign-out", PUBLIC, lambda hotel: {"json": hotel.owner.session}),
]
