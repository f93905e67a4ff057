"""The messages that a member can choose from for a reservation, filled in, in every language."""

from datetime import date, timedelta
from enum import StrEnum, auto

import phonenumbers
from pydantic import Field

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.fields import GuestLanguage
from keyrack.core.schemas import Schema
from keyrack.guest_messages.audience import Audience, load_addressed_members, load_audience
from keyrack.guest_messages.placeholders import FilledTemplate, fill_template
from keyrack.guest_messages.quota import count_remaining_mail
from keyrack.guest_messages.templates import GUEST_LANGUAGES, load_templates
from keyrack.guest_messages.values import format_values, load_facts
from keyrack.models.contacts import Contact
from keyrack.models.guest_messages import MessageKind
from keyrack.models.reservations import Reservation, ReservationStatus

# The first kind of each status is suggested. DEPOSIT is added while an amount is due.
KINDS_BY_STATUS = {
    ReservationStatus.TENTATIVE: [MessageKind.OFFER],
    ReservationStatus.CONFIRMED: [
        MessageKind.CONFIRMATION,
        MessageKind.ARRIVAL,
        MessageKind.CHECK_IN_LINK,
        MessageKind.THANKS,
    ],
    ReservationStatus.CHECKED_IN: [
        MessageKind.CUSTOM,
        MessageKind.CHECK_IN_LINK,
        MessageKind.THANKS,
    ],
    ReservationStatus.CHECKED_OUT: [MessageKind.THANKS],
    ReservationStatus.CANCELLED: [MessageKind.CUSTOM],
    ReservationStatus.NO_SHOW: [MessageKind.CUSTOM],
}
# From this long before arrival, ARRIVAL is suggested in place of CONFIRMATION.
ARRIVAL_LEAD_TIME = timedelta(days=3)


class Addressee(StrEnum):
    RESERVATION = auto()
    # The reservation's main guest, at the phone number and address of their profile.
    CONTACT = auto()
    # The payer, about all members of the reservation's group.
    GROUP = auto()


class Draft(Schema):
    kind: MessageKind
    texts: dict[GuestLanguage, FilledTemplate]
    pdf_name: str
    attaches_pdf: bool = Field(description="The default for mail from the server.")


class DraftList(Schema):
    items: list[Draft]
    suggested_kind: MessageKind
    guest_language: GuestLanguage
    email: str | None
    phone: str | None
    international_phone: str | None = Field(description="E.164. Null if it cannot be derived.")
    has_reply_address: bool = Field(description="Mail from the server needs one.")
    remaining_mail_count: int = Field(description="What is left of today's quota.")


async def prepare_drafts(
    scope: LockedScope, reservation: Reservation, addressee: Addressee, sender_name: str
) -> DraftList:
    is_for_group = addressee is Addressee.GROUP
    members = await load_addressed_members(scope, reservation, is_for_group=is_for_group)
    audience = await load_audience(scope, members)
    facts = await load_facts(scope, audience, sender_name)
    values = {language: format_values(facts, language) for language in GUEST_LANGUAGES}
    templates = await load_templates(scope)
    detail, language = audience.bill.detail, audience.bill.language
    email, phone = detail.email, detail.phone
    if addressee is Addressee.CONTACT and reservation.contact_id:
        contact = await scope.session.get_one(Contact, reservation.contact_id)
        email, phone, language = contact.email, contact.phone, contact.language or language
    return DraftList(
        items=[
            Draft(
                kind=kind,
                texts={
                    code: fill_template(templates[kind, code].content, values[code])
                    for code in GUEST_LANGUAGES
                },
                pdf_name=audience.build_document(kind, language).file_name,
                attaches_pdf=audience.has_pdf_by_default(kind),
            )
            for kind in list_kinds(audience)
        ],
        suggested_kind=suggest_kind(audience, scope.get_today()),
        guest_language=language,
        email=email,
        phone=phone,
        international_phone=phone
        and format_international(phone, detail.guest_country, scope.property.country_code),
        has_reply_address=facts.host.reply_address is not None,
        remaining_mail_count=await count_remaining_mail(scope),
    )


def list_kinds(audience: Audience) -> list[MessageKind]:
    kinds = {kind for stay in audience.stays for kind in KINDS_BY_STATUS[stay.status]}
    kinds.add(MessageKind.CUSTOM)
    if audience.amount_due:
        kinds.add(MessageKind.DEPOSIT)
    return [kind for kind in MessageKind if kind in kinds]


def suggest_kind(audience: Audience, today: date) -> MessageKind:
    stay = min(audience.stays, key=lambda stay: stay.arrival)
    kind = KINDS_BY_STATUS[stay.status][0]
    is_overdue = kind is MessageKind.CONFIRMATION and stay.arrival < today
    if is_overdue or stay.is_booking_request:
        return MessageKind.CUSTOM
    if kind is MessageKind.CONFIRMATION and stay.arrival <= today + ARRIVAL_LEAD_TIME:
        return MessageKind.ARRIVAL
    return kind


def format_international(phone: str, *country_codes: str | None) -> str | None:
    """A national number belongs to the first of `country_codes` in which it is valid."""
    for country_code in filter(None, country_codes):
        try:
            number = phonenumbers.parse(phone, country_code, keep_raw_input=True)
        except phonenumbers.NumberParseException:
            continue
        is_national = (
            number.country_code_source == phonenumbers.CountryCodeSource.FROM_DEFAULT_COUNTRY
        )
        if not is_national or phonenumbers.is_valid_number(number):
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return None
