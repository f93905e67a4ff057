from tests.support.clients import PASSWORD


def post_sign_up(client, **fields):
    body = {"email": "ana@example.com", "password": PASSWORD, "displayName": "Ana Horvat"}
    return client.post("/auth/sign-up", body | fields)


def post_sign_in(client, **fields):
    body = {"email": "owner@example.com", "password": PASSWORD}
    return client.post("/auth/sign-in", body | fields)
