"""The stored credentials of a property that is set up."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from uuid import UUID

from keyrack.access.scope import PropertyScope
from keyrack.core.context import AppContext
from keyrack.core.encryption import Cipher
from keyrack.notifications.models import NotificationKind
from keyrack.notifications.sending import notify_members
from keyrack.properties.models import Property
from keyrack.registration.certificates import ClientCertificate
from keyrack.registration.client import Credentials
from keyrack.registration.models import RegistrationAccount
from keyrack.registration.problems import ACCOUNT_PROBLEMS, Failure
from keyrack.registration.soap import Receipt

EXPIRY_WARNING_PERIOD = timedelta(days=30)


@asynccontextmanager
async def open_locked_scope(context: AppContext, property_id: UUID) -> AsyncIterator[PropertyScope]:
    """Open one of the short transactions before and after a call to the service."""
    async with context.session_factory.begin() as session:
        scope = PropertyScope(context, session, await session.get_one(Property, property_id))
        await scope.lock_property()
        yield scope


async def load_account(scope: PropertyScope) -> RegistrationAccount:
    return await scope.session.get_one(RegistrationAccount, scope.property.id)


def is_certificate_expiring(account: RegistrationAccount, now: datetime) -> bool:
    return account.certificate_expires_at - now <= EXPIRY_WARNING_PERIOD


def store_certificate(
    cipher: Cipher, account: RegistrationAccount, certificate: ClientCertificate
) -> None:
    account.certificate_name = certificate.name
    account.certificate_expires_at = certificate.expires_at
    account.encrypted_certificate = cipher.encrypt_bytes(certificate.pem)
    account.encrypted_key_password = cipher.encrypt_bytes(certificate.key_password)


async def load_credentials(scope: PropertyScope) -> Credentials:
    account = await load_account(scope)
    cipher = scope.context.cipher
    return Credentials(
        username=scope.property.registration_username or "",
        password=cipher.decrypt_text(account.encrypted_password),
        certificate=ClientCertificate(
            name=account.certificate_name,
            expires_at=account.certificate_expires_at,
            pem=cipher.decrypt_bytes(account.encrypted_certificate),
            key_password=cipher.decrypt_bytes(account.encrypted_key_password),
        ),
    )


async def update_stop_problem(
    scope: PropertyScope, used_credentials: Credentials, outcome: Receipt | Failure
) -> None:
    """Stop background sending after an account problem, and resume it after a success."""
    account = await load_account(scope)
    if used_credentials != await load_credentials(scope):
        return
    if isinstance(outcome, Receipt):
        account.stop_problem = None
    elif outcome.problem in ACCOUNT_PROBLEMS:
        if account.stop_problem is None:
            await notify_members(scope, NotificationKind.REGISTRATION_STOPPED, owners_only=True)
        account.stop_problem = outcome.problem
