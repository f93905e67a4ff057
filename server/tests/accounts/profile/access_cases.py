from datetime import timedelta

from sqlalchemy import select

from keyrack.accounts.users.mailed_codes import compute_code_digest
from keyrack.models.users import EmailChange, User
from tests.support.access import SIGNED_IN, AccessCase
from tests.support.clients import PASSWORD
from tests.support.email_change import NEW_EMAIL
from tests.support.password_reset import NEW_PASSWORD

DELETION_BODY = {"currentPassword": PASSWORD}
PASSWORD_BODY = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
EMAIL_CODE_BODY = {"newEmail": NEW_EMAIL, "currentPassword": PASSWORD}
EMAIL_CODE = "12345678"


async def store_email_code_for_all_users(context):
    code_digest = compute_code_digest(context, EmailChange, NEW_EMAIL, EMAIL_CODE)
    expires_at = context.get_current_time() + timedelta(minutes=30)
    async with context.session_factory.begin() as session:
        for user_id in await session.scalars(select(User.id)):
            session.add(
                EmailChange(user_id=user_id, code_digest=code_digest, expires_at=expires_at)
            )


def build_email_change_request(hotel):
    http_client = hotel.owner.http_client
    http_client.portal.call(store_email_code_for_all_users, http_client.app.state.context)
    return {"json": {"newEmail": NEW_EMAIL, "emailCode": EMAIL_CODE}}


ACCESS_CASES = [
    AccessCase("GET /account", SIGNED_IN),
    AccessCase("PUT /account", SIGNED_IN, lambda hotel: {"json": {"displayName": "Maja Novak"}}),
    AccessCase("PUT /account/password", SIGNED_IN, lambda hotel: {"json": PASSWORD_BODY}),
    AccessCase("POST /account/email/code", SIGNED_IN, lambda hotel: {"json": EMAIL_CODE_BODY}),
    AccessCase("PUT /account/email", SIGNED_IN, build_email_change_request),
    AccessCase("GET /account/deletion", SIGNED_IN),
    AccessCase("POST /account/deletion", SIGNED_IN, lambda hotel: {"json": DELETION_BODY}),
]
