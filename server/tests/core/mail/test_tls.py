import socket
import ssl

import pytest
import trustme
from pydantic import AnyUrl

from keyrack.core.mail.delivery import send_queued_mail
from tests.support.mail import run_smtp_server

pytestmark = pytest.mark.parametrize("scheme", ["smtp", "smtps"])

# The aiosmtpd options for STARTTLS and for implicit TLS.
TLS_OPTIONS_BY_SCHEME = {"smtp": "tls_context", "smtps": "ssl_context"}


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def trusted_authority(certificate_authority, monkeypatch, tmp_path):
    certificate_path = tmp_path / "authority.pem"
    certificate_authority.cert_pem.write_to_path(certificate_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


@pytest.fixture
def tls_server(scheme, certificate_authority, settings):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("mail.example").configure_cert(tls_context)
    with run_smtp_server(**{TLS_OPTIONS_BY_SCHEME[scheme]: tls_context}) as server:
        url_prefix = f"{scheme}://desk%40example.com:p%2Fss%3Aword@"
        settings.smtp_url = AnyUrl(server.url.replace("smtp://", url_prefix))
        yield server


@pytest.fixture
def remote_host(tls_server, settings, monkeypatch):
    """Give the loopback server a name that does not look local."""
    resolve_address = socket.getaddrinfo

    def resolve_as_loopback(_host, *arguments, **options):
        return resolve_address("127.0.0.1", *arguments, **options)

    monkeypatch.setattr(socket, "getaddrinfo", resolve_as_loopback)
    settings.smtp_url = AnyUrl(str(settings.smtp_url).replace("127.0.0.1", "mail.example"))


@pytest.mark.usefixtures("trusted_authority", "remote_host")
def test_mail_arrives_over_tls(tls_server, queue_message, run_job):
    queue_message(subject="Welcome")

    run_job(send_queued_mail)

    assert [message["Subject"] for message in tls_server.messages] == ["Welcome"]


@pytest.mark.usefixtures("trusted_authority")
def test_credentials_are_percent_decoded(tls_server, queue_message, run_job):
    queue_message()

    run_job(send_queued_mail)

    assert tls_server.logins == [(b"desk@example.com", b"p/ss:word")]


def test_loopback_relay_needs_no_trusted_certificate(tls_server, queue_message, run_job):
    queue_message(subject="Welcome")

    run_job(send_queued_mail)

    assert [message["Subject"] for message in tls_server.messages] == ["Welcome"]


@pytest.mark.usefixtures("remote_host")
def test_untrusted_server_receives_no_credentials(tls_server, queue_message, run_job):
    queue_message()

    run_job(send_queued_mail)

    assert tls_server.logins == []
