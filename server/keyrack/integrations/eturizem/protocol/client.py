"""Calls to the service. A caller holds no transaction, because a call can take seconds."""

import asyncio
import ssl
from dataclasses import dataclass, field

import httpx
from fastapi.concurrency import run_in_threadpool

from keyrack.core.context import AppContext
from keyrack.integrations.eturizem.protocol.certificates import (
    ClientCertificate,
    create_ssl_context,
)
from keyrack.integrations.eturizem.protocol.problems import Failure
from keyrack.integrations.eturizem.protocol.soap import (
    REQUEST_HEADERS,
    Receipt,
    Row,
    build_envelope,
    parse_response,
)
from keyrack.models.guests import RegistrationProblem

# Parts of OpenSSL's names for the TLS alerts with which a server refuses a client certificate.
CERTIFICATE_ALERTS = ("ALERT_UNKNOWN_CA", "ALERT_BAD_CERTIFICATE", "ALERT_CERTIFICATE_")


@dataclass(frozen=True)
class Credentials:
    username: str
    password: str = field(repr=False)
    certificate: ClientCertificate


async def submit_row(
    context: AppContext, credentials: Credentials, root_tag: str, row: Row
) -> Receipt | Failure:
    if credentials.certificate.expires_at <= context.get_current_time():
        return Failure(RegistrationProblem.CERTIFICATE_EXPIRED, "The client certificate expired.")
    try:
        envelope = build_envelope(credentials.username, credentials.password, root_tag, row)
    except ValueError:
        return Failure(RegistrationProblem.REJECTED, "A value has a character that XML forbids.")

    try:
        response = await post_envelope(context, credentials.certificate, envelope)
    except (httpx.HTTPError, ssl.SSLError, TimeoutError) as error:
        if any(alert in str(error) for alert in CERTIFICATE_ALERTS):
            return Failure(RegistrationProblem.CERTIFICATE_REFUSED, str(error))
        return Failure(RegistrationProblem.SERVICE_UNAVAILABLE, f"The request failed: {error!r}")

    if response.status_code == httpx.codes.OK:
        return parse_response(response.content)
    message = f"The service answered with HTTP status {response.status_code}."
    if response.status_code == httpx.codes.FORBIDDEN:
        return Failure(RegistrationProblem.CERTIFICATE_REFUSED, message)
    return Failure(RegistrationProblem.SERVICE_UNAVAILABLE, message)


async def post_envelope(
    context: AppContext, certificate: ClientCertificate, envelope: bytes
) -> httpx.Response:
    settings = context.settings
    ssl_context = await run_in_threadpool(
        create_ssl_context, certificate, settings.eturizem_ca_file
    )
    # httpx limits each read separately, but the whole call has to end within the record's lease.
    async with (
        httpx.AsyncClient(verify=ssl_context, timeout=None, trust_env=False) as client,
        asyncio.timeout(settings.eturizem_timeout_seconds),
    ):
        return await client.post(
            str(settings.eturizem_url), content=envelope, headers=REQUEST_HEADERS
        )
