from tests.support.clients import PASSWORD
from tests.support.password_reset import pop_queued_code

NEW_EMAIL = "maja@example.org"


def post_email_code(client, **fields):
    body = {"newEmail": NEW_EMAIL, "currentPassword": PASSWORD}
    return client.post("/account/email/code", body | fields)


def queue_email_code(client):
    """Request a code for NEW_EMAIL, and read it from the outbox."""
    post_email_code(client)
    return pop_queued_code(client)
