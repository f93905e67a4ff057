"""The stored credentials of a property that is set up."""

from datetime import datetime, timedelta

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.encryption import Cipher
from keyrack.integrations.eturizem.protocol.certificates import ClientCertificate
from keyrack.integrations.eturizem.protocol.client import Credentials
from keyrack.integrations.eturizem.protocol.problems import ACCOUNT_PROBLEMS, Failure
from keyrack.integrations.eturizem.protocol.soap import Receipt
from keyrack.messaging.notifications.sending import notify_members
from keyrack.models.guests import RegistrationProblem
from keyrack.models.notifications import NotificationKind
from keyrack.models.registration import RegistrationAccount

EXPIRY_WARNING_PERIOD = timedelta(days=30)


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
    scope: LockedScope, used_credentials: Credentials, outcome: Receipt | Failure
) -> None:
    """Set `stop_problem` if `outcome` is in ACCOUNT_PROBLEMS, and clear it after a Receipt."""
    account = await load_account(scope)
    if used_credentials != await load_credentials(scope):
        return
    if isinstance(outcome, Receipt):
        account.stop_problem = None
    elif outcome.problem in ACCOUNT_PROBLEMS:
        await stop_account(scope, account, outcome.problem)


async def stop_account(
    scope: LockedScope, account: RegistrationAccount, problem: RegistrationProblem
) -> None:
    if account.stop_problem is None:
        await notify_members(
            scope, NotificationKind.REGISTRATION_STOPPED, permission=Permission.MANAGE_REGISTRATION
        )
    account.stop_problem = problem
