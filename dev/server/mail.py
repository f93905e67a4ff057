"""A local SMTP server that prints each message and saves it in `dev/storage/mail/<recipient>/`."""

from datetime import UTC, datetime
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from urllib.parse import quote

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from pydantic import AnyUrl

from dev.server.ports import find_free_port

MAIL_DIRECTORY = Path(__file__).parents[1] / "storage" / "mail"
SAVED_HEADERS = ("To", "Subject", "From", "Reply-To")
# A recipient at this domain is refused, which shows how undeliverable mail is reported.
REFUSED_DOMAIN = "@undeliverable.example.com"


class MailFileHandler:
    async def handle_RCPT(  # noqa: N802
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        if address.endswith(REFUSED_DOMAIN):
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        text = format_message(message)
        print(text, flush=True)
        for recipient in envelope.rcpt_tos:
            save_message(recipient, text)
        return "250 OK"


def format_message(message: EmailMessage) -> str:
    headers = [f"{name}: {message[name]}" for name in SAVED_HEADERS if name in message]
    headers += [f"Attachment: {part.get_filename()}" for part in message.iter_attachments()]
    return "\n".join([*headers, "", message.get_body().get_content()])


def save_message(recipient: str, text: str) -> None:
    directory = MAIL_DIRECTORY / quote(recipient, safe="@+")
    directory.mkdir(parents=True, exist_ok=True)
    (directory / f"{datetime.now(UTC):%Y%m%d-%H%M%S-%f}.txt").write_text(text, encoding="utf-8")


def start_smtp_server() -> AnyUrl:
    """Serve on a free loopback port, in a daemon thread, and return the server's URL."""
    controller = Controller(MailFileHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    return AnyUrl(f"smtp://{controller.hostname}:{controller.port}")
