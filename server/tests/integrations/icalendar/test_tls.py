"""Downloads over TLS from a loopback server, to whose address all host names resolve."""

import asyncio
import ssl
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from ipaddress import ip_address
from threading import Thread

import pytest
import trustme

from keyrack.core.network import Network, load_ssl_context
from keyrack.integrations.icalendar.errors import FeedError
from keyrack.integrations.icalendar.reading.download import download_feed

SERVER_ADDRESS = "127.0.0.1"
CONTENT = b"calendar"


class LoopbackNetwork(Network):
    allows_loopback = True

    async def resolve_host(self, host):
        return [ip_address(SERVER_ADDRESS)]


class CalendarHandler(BaseHTTPRequestHandler):
    # HTTP/1.1 keeps the connection open, so that a client could reuse it.
    protocol_version = "HTTP/1.1"

    def do_GET(self):
        self.send_response_only(302 if self.path == "/redirect" else 200)
        self.send_header("Location", f"https://second.example:{self.server.server_port}/")
        self.send_header("Content-Length", str(len(CONTENT)))
        self.end_headers()
        self.wfile.write(CONTENT)


class TlsServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__((SERVER_ADDRESS, 0), CalendarHandler)
        self.sni_names = []
        self.tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        self.tls_context.sni_callback = lambda _socket, name, _context: self.sni_names.append(name)
        self.socket = self.tls_context.wrap_socket(self.socket, server_side=True)


@pytest.fixture
def trusted_authority(monkeypatch, tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    load_ssl_context.cache_clear()
    yield authority
    load_ssl_context.cache_clear()


@pytest.fixture
def tls_server():
    with TlsServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def download_content(server, certificate, path="/"):
    certificate.configure_cert(server.tls_context)
    url = f"https://first.example:{server.server_port}{path}"
    return asyncio.run(download_feed(LoopbackNetwork(), url, {})).content


def test_certificate_for_the_host_name_is_accepted(tls_server, trusted_authority):
    assert download_content(tls_server, trusted_authority.issue_cert("first.example")) == CONTENT


@pytest.mark.parametrize("subject_name", ["second.example", SERVER_ADDRESS])
def test_certificate_for_another_name_is_refused(tls_server, trusted_authority, subject_name):
    with pytest.raises(FeedError):
        download_content(tls_server, trusted_authority.issue_cert(subject_name))


def test_certificate_of_an_unknown_authority_is_refused(tls_server, trusted_authority):
    with pytest.raises(FeedError):
        download_content(tls_server, trustme.CA().issue_cert("first.example"))


def test_each_host_name_on_one_address_has_its_own_handshake(tls_server, trusted_authority):
    certificate = trusted_authority.issue_cert("first.example", "second.example")

    download_content(tls_server, certificate, "/redirect")

    assert tls_server.sni_names == ["first.example", "second.example"]
