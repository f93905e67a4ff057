from tests.support.access import SIGNED_IN, AccessCase
from tests.support.clients import PASSWORD
from tests.support.password_reset import NEW_PASSWORD

DELETION_BODY = {"currentPassword": PASSWORD}
PASSWORD_BODY = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

ACCESS_CASES = [
    AccessCase("PUT /account", SIGNED_IN, lambda hotel: {"json": {"displayName": "Maja Novak"}}),
    AccessCase("PUT /account/password", SIGNED_IN, lambda hotel: {"json": PASSWORD_BODY}),
    AccessCase("GET /account/deletion", SIGNED_IN),
    AccessCase("POST /account/deletion", SIGNED_IN, lambda hotel: {"json": DELETION_BODY}),
]
