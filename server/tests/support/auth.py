from tests.support.clients import PASSWORD, ApiClient, read_body
from tests.support.password_reset import NEW_PASSWORD


def post_sign_up(client, **fields):
    body = {"email": "ana@example.com", "password": PASSWORD, "displayName": "Ana Horvat"}
    return client.post("/auth/sign-up", body | fields)


def post_sign_in(client, **fields):
    body = {"email": "owner@example.com", "password": PASSWORD}
    return client.post("/auth/sign-in", body | fields)


def sign_in_other_device(client):
    session = read_body(post_sign_in(client, email=client.session["user"]["email"]))
    return ApiClient(client.http_client, client.clock, session)


def put_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/account/password", body)


def post_account_deletion(client, current_password=PASSWORD):
    return client.post("/account/deletion", {"currentPassword": current_password})
