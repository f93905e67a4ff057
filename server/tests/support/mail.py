"""A real SMTP server on a loopback port."""

from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.server.ports import find_free_port

ACCEPTED_REPLY = "250 OK"


class SmtpServer:
    """Records what it receives. An SMTP error in `recipient_reply` or `data_reply` refuses it."""

    def __init__(self, port):
        self.url = f"smtp://127.0.0.1:{port}"
        self.reset_state()

    def reset_state(self):
        self.messages = []
        self.logins = []
        self.recipient_reply = ACCEPTED_REPLY
        self.data_reply = ACCEPTED_REPLY

    def record_login(self, _server, _session, _envelope, _mechanism, login):
        self.logins.append(login)
        return AuthResult(success=True)

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply


@contextmanager
def run_smtp_server(port=None, **controller_options):
    port = port or find_free_port()
    server = SmtpServer(port)
    controller = Controller(
        server,
        "127.0.0.1",
        port,
        authenticator=server.record_login,
        auth_require_tls=False,
        **controller_options,
    )
    controller.start()
    try:
        yield server
    finally:
        controller.stop()
