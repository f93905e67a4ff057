from uuid import UUID

import pypdfium2
from sqlalchemy.dialects.postgresql import insert

from keyrack.models.guest_site import HostProfile
from tests.support.bill_documents import read_pdf_text
from tests.support.clients import read_body
from tests.support.password_reset import pop_queued_code

REPLY_ADDRESS = "hello@vilajezero.example.com"
GUEST_ADDRESS = "lena@example.com"
MAIL_FIELDS = {"recipient": GUEST_ADDRESS, "subject": "Your stay", "body": "See you soon."}
OPENED_MESSAGE_FIELDS = {"medium": "whatsapp", "recipient": "+491715550142", "body": "Hello"}
TEMPLATE_FIELDS = {
    "kind": "confirmation",
    "language": "en",
    "subject": "Booked: {reference}",
    "body": "Hi {guest_name}!",
    "version": 0,
}


def store_reply_address(database, hotel):
    """Give the property a verified reply address, without the mail that verifies it."""
    values = {"reply_address": REPLY_ADDRESS}
    database.execute(
        insert(HostProfile)
        .values(property_id=UUID(hotel.id), **values)
        .on_conflict_do_update(index_elements=[HostProfile.property_id], set_=values)
    )


def load_drafts(hotel, reservation, **fields):
    return read_body(hotel.owner.post(f"/reservations/{reservation['id']}/message-drafts", fields))


def join_parts(text):
    return "".join(part["text"] for part in text["bodyParts"])


def load_draft_body(hotel, reservation, kind, language="en", **fields):
    drafts = load_drafts(hotel, reservation, **fields)["items"]
    return next(join_parts(draft["texts"][language]) for draft in drafts if draft["kind"] == kind)


def post_mail(client, reservation, headers=None, **fields):
    path = f"/reservations/{reservation['id']}/mail"
    return client.post(path, MAIL_FIELDS | fields, headers=headers)


def send_mail(client, reservation, **fields):
    post_mail(client, reservation, **fields).raise_for_status()


def record_opened_message(client, reservation, **fields):
    path = f"/reservations/{reservation['id']}/opened-messages"
    client.post(path, OPENED_MESSAGE_FIELDS | fields).raise_for_status()


def list_messages(hotel, reservation):
    return read_body(hotel.owner.get(f"/reservations/{reservation['id']}/messages"))["items"]


def put_template(hotel, **fields):
    body = {"propertyId": hotel.id, **TEMPLATE_FIELDS, **fields}
    return hotel.owner.put("/message-templates", body)


def put_automatic_mail(hotel, kind, **fields):
    body = {"propertyId": hotel.id, "kind": kind, "isEnabled": True, **fields}
    return hotel.owner.put("/message-settings/automatic-mail", body)


def post_reply_address_code(hotel, address=REPLY_ADDRESS):
    body = {"propertyId": hotel.id, "address": address}
    return hotel.owner.post("/message-settings/reply-address/code", body)


def build_reply_address_body(hotel):
    """Request a code for REPLY_ADDRESS, and read it from the outbox."""
    post_reply_address_code(hotel).raise_for_status()
    code = pop_queued_code(hotel.owner)
    return {"propertyId": hotel.id, "address": REPLY_ADDRESS, "emailCode": code}


def read_attachment_text(mail):
    [attachment] = mail.iter_attachments()
    return read_pdf_text(pypdfium2.PdfDocument(attachment.get_content()))
