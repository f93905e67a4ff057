"""The TLS client certificate that identifies a host to AJPES. Both functions block."""

import secrets
import ssl
from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from tempfile import NamedTemporaryFile

import httpx
from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.serialization import (
    BestAvailableEncryption,
    Encoding,
    PrivateFormat,
    pkcs12,
)
from cryptography.x509 import NameOID

from keyrack.core.errors import InvalidFieldError

# A PKCS#12 file is an ASN.1 SEQUENCE.
PKCS12_PREFIX = b"\x30"


@dataclass(frozen=True)
class ClientCertificate:
    """`pem` holds the chain and the private key, which is encrypted with `key_password`."""

    name: str
    expires_at: datetime
    pem: bytes = field(repr=False)
    key_password: bytes = field(repr=False)


def read_pkcs12_file(content: bytes, passphrase: str) -> ClientCertificate:
    invalid_file_error = InvalidFieldError(
        "certificate", "invalid_certificate", "certificate must be PKCS#12 with a private key."
    )
    if not content.startswith(PKCS12_PREFIX):
        raise invalid_file_error
    try:
        key, certificate, chain = pkcs12.load_key_and_certificates(content, passphrase.encode())
    except UnsupportedAlgorithm:
        raise invalid_file_error from None
    except ValueError:
        raise InvalidFieldError(
            "passphrase", "wrong_passphrase", "passphrase does not decrypt certificate."
        ) from None
    if key is None or certificate is None:
        raise invalid_file_error

    key_password = secrets.token_hex().encode()
    key_pem = key.private_bytes(
        Encoding.PEM, PrivateFormat.PKCS8, BestAvailableEncryption(key_password)
    )
    common_names = certificate.subject.get_attributes_for_oid(NameOID.COMMON_NAME)
    return ClientCertificate(
        name=str(common_names[0].value) if common_names else certificate.subject.rfc4514_string(),
        expires_at=certificate.not_valid_after_utc,
        pem=key_pem + b"".join(item.public_bytes(Encoding.PEM) for item in [certificate, *chain]),
        key_password=key_password,
    )


def create_ssl_context(certificate: ClientCertificate, ca_file: Path | None) -> ssl.SSLContext:
    context = ssl.create_default_context(cafile=ca_file) if ca_file else httpx.create_ssl_context()
    # IIS can request the certificate after the handshake.
    context.post_handshake_auth = True
    # The ssl module reads a key only from a file, which is why the key has a password of its own.
    with NamedTemporaryFile() as file:
        file.write(certificate.pem)
        file.flush()
        context.load_cert_chain(file.name, password=certificate.key_password)
    return context
