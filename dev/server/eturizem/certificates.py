"""The stand-in's certificate authority and the client certificates that it accepts."""

import hashlib
import json
from datetime import UTC, datetime, timedelta
from pathlib import Path

import trustme
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PrivateFormat, pkcs12

TEST_ACCOUNT = json.loads((Path(__file__).parents[2] / "eturizem.json").read_text())
AUTHORITY_NAME = "Keyrack eTurizem stand-in"
CLIENT_CERTIFICATE_LIFETIME = timedelta(days=5 * 365)

SIGNING_KEY_USAGE = x509.KeyUsage(
    digital_signature=True,
    key_cert_sign=True,
    crl_sign=True,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    encipher_only=False,
    decipher_only=False,
)


def create_authority() -> trustme.CA:
    """The key is derived from the name, so a stored client certificate outlives a restart."""
    seed = int.from_bytes(hashlib.sha224(AUTHORITY_NAME.encode()).digest())
    key = ec.derive_private_key(seed, ec.SECP256R1())
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, AUTHORITY_NAME)])
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(1)
        .not_valid_before(datetime(2000, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2100, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=True, path_length=0), critical=True)
        .add_extension(SIGNING_KEY_USAGE, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .sign(key, hashes.SHA256())
    )
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, serialization.NoEncryption())
    return trustme.CA.from_pem(certificate.public_bytes(Encoding.PEM), key_pem)


def issue_pkcs12_file(authority: trustme.CA, expires_at: datetime | None = None) -> bytes:
    """Return a client certificate under the passphrase of TEST_ACCOUNT."""
    issued = authority.issue_cert(
        "maja@example.com",
        common_name="Maja Zupan",
        not_after=expires_at or datetime.now(UTC) + CLIENT_CERTIFICATE_LIFETIME,
    )
    return pkcs12.serialize_key_and_certificates(
        name=None,
        key=serialization.load_pem_private_key(issued.private_key_pem.bytes(), password=None),
        cert=x509.load_pem_x509_certificate(issued.cert_chain_pems[0].bytes()),
        cas=None,
        encryption_algorithm=serialization.BestAvailableEncryption(
            TEST_ACCOUNT["passphrase"].encode()
        ),
    )
