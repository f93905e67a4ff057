"""Builds one message and submits it to the server at SMTP_URL."""

import re
from email.header import Header
from email.message import Message
from email.mime.application import MIMEApplication
from email.mime.multipart import MIMEMultipart
from email.mime.text import MIMEText
from email.utils import format_datetime, formataddr
from urllib.parse import unquote

import aiosmtplib

from keyrack.core.context import AppContext
from keyrack.core.mail.outbox import QueuedMail
from keyrack.core.settings import is_loopback

SENDER_NAME = "Keyrack"
SMTP_TIMEOUT_SECONDS = 20
# With these, a display name could imitate an address or hold an RFC 2047 encoded word.
ADDRESS_SYNTAX = re.compile(r'[@:;,<>="\\]')


def encode_subject(subject: str) -> str:
    """Encode all of `subject`, so that a line break or an RFC 2047 encoded word stays text."""
    return Header(" ".join(subject.split()), "utf-8", header_name="Subject").encode()


def build_display_name(author_name: str | None) -> str:
    words = ADDRESS_SYNTAX.sub(" ", author_name or "").split()
    return " ".join([*words, "via", SENDER_NAME]) if words else SENDER_NAME


def build_payload(context: AppContext, mail: QueuedMail) -> Message:
    # EmailMessage is not used, because it decodes the encoded words of an assigned header.
    text = MIMEText(context.cipher.decrypt_text(mail.encrypted_body), "plain", "utf-8")
    if mail.encrypted_attachment is None:
        return text
    pdf = MIMEApplication(context.cipher.decrypt_bytes(mail.encrypted_attachment), "pdf")
    pdf.add_header("Content-Disposition", "attachment", filename=mail.attachment_name)
    return MIMEMultipart(_subparts=[text, pdf])


def build_message(context: AppContext, mail: QueuedMail, sender: str) -> Message:
    message = build_payload(context, mail)
    # The author's own address in From would fail DMARC.
    message["From"] = formataddr((build_display_name(mail.author_name), sender))
    if mail.reply_address:
        message["Reply-To"] = mail.reply_address
    message["To"] = mail.recipient
    message["Subject"] = encode_subject(context.cipher.decrypt_text(mail.encrypted_subject))
    # After a crash, the retry has the same Date and Message-ID, which identify it as a duplicate.
    message["Date"] = format_datetime(mail.next_attempt_at)
    message["Message-ID"] = f"<{mail.id}@{context.settings.public_url.host}>"
    message["Auto-Submitted"] = "auto-generated"
    return message


async def send_mail(context: AppContext, mail: QueuedMail) -> None:
    settings = context.settings
    url = settings.smtp_url
    sender = settings.mail_from or f"no-reply@{settings.public_url.host}"
    uses_implicit_tls = url.scheme == "smtps"
    requires_starttls = bool(url.username) and not uses_implicit_tls
    await aiosmtplib.send(
        build_message(context, mail, sender),
        sender=sender,
        recipients=[mail.recipient],
        hostname=url.host,
        port=url.port,
        username=url.username and unquote(url.username),
        password=url.password and unquote(url.password),
        use_tls=uses_implicit_tls,
        # With None, the connection is upgraded only if the server offers STARTTLS.
        start_tls=True if requires_starttls else None,
        # A relay on this machine usually has a self-signed certificate, and no network is crossed.
        validate_certs=not is_loopback(url),
        timeout=SMTP_TIMEOUT_SECONDS,
    )
