import re

from sqlalchemy import delete

from keyrack.core.mail.outbox import QueuedMail

NEW_PASSWORD = "a different password"


def find_mailed_code(mail_body):
    return re.search(r"^\d{8}$", mail_body, re.MULTILINE).group()


async def pop_queued_body(context):
    async with context.session_factory.begin() as session:
        result = await session.scalars(delete(QueuedMail).returning(QueuedMail.encrypted_body))
        return context.cipher.decrypt_text(result.one())


def queue_reset_code(client):
    """Request a reset code for the user of `client`, and read it from the outbox."""
    client.post("/auth/password-reset/code", {"email": client.session["user"]["email"]})
    return pop_queued_code(client)


def pop_queued_code(client):
    http_client = client.http_client
    return find_mailed_code(http_client.portal.call(pop_queued_body, http_client.app.state.context))


def build_reset_body(reset_code, email="owner@example.com"):
    return {"email": email, "resetCode": reset_code, "newPassword": NEW_PASSWORD}
