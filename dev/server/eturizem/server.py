"""Serves the stand-in on a free loopback port, over TLS that requires a client certificate."""

import socket
import ssl
from contextlib import suppress
from http.server import BaseHTTPRequestHandler
from pathlib import Path
from socketserver import ThreadingTCPServer
from threading import Thread

from dev.server.eturizem.certificates import create_authority, issue_pkcs12_file
from dev.server.eturizem.service import SERVICE_NAMESPACE, StandInService

HOST = "127.0.0.1"
SOCKET_TIMEOUT_SECONDS = 90


class SoapHandler(BaseHTTPRequestHandler):
    def do_POST(self) -> None:
        envelope = self.rfile.read(int(self.headers["Content-Length"]))
        if self.headers["SOAPAction"] != f'"{SERVICE_NAMESPACE}oddajPorocilo"':
            self.send_error(500, "Unknown SOAPAction")
            return
        reply = self.server.service.handle_envelope(envelope)
        if reply is None:
            # Blocks until the client closes the connection.
            self.rfile.read()
            return
        body = reply.body.encode()
        self.send_response_only(reply.status)
        self.send_header("Content-Type", "text/xml; charset=utf-8")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)


class StandInServer(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, output_directory: Path) -> None:
        super().__init__((HOST, 0), SoapHandler)
        self.service = StandInService()
        self.url = f"https://{HOST}:{self.server_address[1]}/"
        self.ca_file = output_directory / "ca.pem"

        authority = create_authority()
        self.ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.ssl_context.verify_mode = ssl.CERT_REQUIRED
        # Under TLS 1.3, a connection reset can overtake the alert that refuses a certificate.
        self.ssl_context.maximum_version = ssl.TLSVersion.TLSv1_2
        authority.configure_trust(self.ssl_context)
        authority.issue_cert(HOST).configure_cert(self.ssl_context)

        output_directory.mkdir(parents=True, exist_ok=True)
        authority.cert_pem.write_to_path(self.ca_file)
        (output_directory / "client.p12").write_bytes(issue_pkcs12_file(authority))

    def finish_request(self, request: socket.socket, client_address: tuple[str, int]) -> None:
        request.settimeout(SOCKET_TIMEOUT_SECONDS)
        # A refused certificate and a client's timeout both end in an OSError.
        with suppress(OSError), self.ssl_context.wrap_socket(request, server_side=True) as stream:
            super().finish_request(stream, client_address)


def start_stand_in(output_directory: Path) -> StandInServer:
    """Serve in a daemon thread, and write `ca.pem` and `client.p12` to `output_directory`."""
    server = StandInServer(output_directory)
    Thread(target=server.serve_forever, daemon=True).start()
    return server
