"""The fields of one person's form, and their rules."""

from datetime import date
from typing import Annotated, Literal

from pydantic import BaseModel, Field

from keyrack.billing.tourist_tax.categories import ADULT_AGE, calculate_age
from keyrack.core.fields import CountryCode, DocumentNumber, Name
from keyrack.guest_site.forms import FormState
from keyrack.models.guests import DocumentKind, DocumentType, Sex
from keyrack.reservations.commands.guests import GuestInput, is_valid_birth_date

DocumentChoice = Literal["passport", "id_card", "driving_licence", "none"]
DOCUMENTS_BY_CHOICE: dict[DocumentChoice, tuple[DocumentType, DocumentKind | None]] = {
    "passport": (DocumentType.PASSPORT, None),
    "id_card": (DocumentType.ID_CARD, None),
    "driving_licence": (DocumentType.OTHER, DocumentKind.DRIVING_LICENCE),
    "none": (DocumentType.OTHER, DocumentKind.CHILD_WITHOUT_DOCUMENT),
}
BIRTH_DATE_PARTS = ("birth_year", "birth_month", "birth_day")
REQUIRED_KEY = "site.fields.required"

TypedText = Annotated[str, Field(max_length=1000)]


class TypedGuest(BaseModel):
    """The form as it was typed. An invalid value is shown again with its error."""

    first_name: TypedText = ""
    last_name: TypedText = ""
    birth_day: TypedText = ""
    birth_month: TypedText = ""
    birth_year: TypedText = ""
    sex: TypedText = ""
    nationality: TypedText = ""
    address_country: TypedText = ""
    document: TypedText = ""
    document_number: TypedText = ""


class ValidGuest(BaseModel):
    first_name: Name
    last_name: Name
    sex: Sex
    nationality: CountryCode
    # None means `nationality`.
    address_country: CountryCode | None = None
    document: DocumentChoice
    document_number: DocumentNumber | None = None


def list_shown_values(details: GuestInput) -> dict[str, str]:
    """Links get forwarded, so a stored birth date or document number is never shown."""
    document = (details.document_type, details.document_kind)
    choices = (choice for choice, item in DOCUMENTS_BY_CHOICE.items() if item == document)
    return {
        "first_name": details.first_name,
        "last_name": details.last_name,
        "sex": details.sex,
        "nationality": details.nationality,
        "address_country": details.address_country or "",
        "document": next(choices, ""),
    }


def parse_birth_date(form: FormState, stored: GuestInput | None, today: date) -> date | None:
    parts = [form.values[name].strip() for name in BIRTH_DATE_PARTS]
    if not any(parts):
        if stored is None:
            form.errors["birth_day"] = REQUIRED_KEY
        return stored.birth_date if stored else None
    try:
        birth_date = date(*map(int, parts))
    except (ValueError, OverflowError):
        birth_date = date.min
    if not is_valid_birth_date(birth_date, today):
        form.errors["birth_day"] = "stay.form.errors.birthDate"
        return None
    return birth_date


def parse_guest(
    form: FormState, stored: GuestInput | None, today: date, arrival: date
) -> GuestInput | None:
    """Return None and fill `form.errors` if a value is invalid.

    A blank birth date or document number keeps that of `stored`.
    """
    guest = form.validate_as(ValidGuest)
    birth_date = parse_birth_date(form, stored, today)
    choice = form.values["document"]
    has_stored_number = stored is not None and list_shown_values(stored)["document"] == choice
    if choice == "none":
        if birth_date and calculate_age(birth_date, arrival) >= ADULT_AGE:
            form.errors["document"] = "stay.form.errors.adultWithoutDocument"
    elif not (form.values["document_number"].strip() or has_stored_number):
        form.errors["document_number"] = REQUIRED_KEY
    # The first error gets the focus.
    form.errors = {name: form.errors[name] for name in form.values if name in form.errors}
    if form.errors or guest is None or birth_date is None:
        return None

    document_type, document_kind = DOCUMENTS_BY_CHOICE[guest.document]
    document_number = guest.document_number or (stored.document_number if stored else None)
    return GuestInput(
        first_name=guest.first_name,
        last_name=guest.last_name,
        birth_date=birth_date,
        sex=guest.sex,
        nationality=guest.nationality,
        address_country=guest.address_country or guest.nationality,
        document_type=document_type,
        document_kind=document_kind,
        document_number=None if guest.document == "none" else document_number,
    )
