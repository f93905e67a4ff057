"""The company details, logo and payer that a PDF shows."""

from dataclasses import dataclass
from decimal import Decimal

from stdnum import iban

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.properties.owner_mail import mail_other_owners
from keyrack.billing.charges.building import NO_VAT_PCT
from keyrack.core.errors import InvalidFieldError
from keyrack.models.bill_documents import BillDetails, BillingProfile
from keyrack.models.reservations import Reservation
from keyrack.models.users import User


@dataclass(frozen=True)
class BillingProfileInput:
    company_name: str = ""
    street: str = ""
    town: str = ""
    vat_id: str = ""
    iban: str = ""
    accommodation_vat_pct: Decimal = NO_VAT_PCT
    footer: str = ""


@dataclass(frozen=True)
class BillDetailsInput:
    payer_name: str = ""
    payer_street: str = ""
    payer_town: str = ""
    payer_vat_id: str = ""
    invoice_number: str = ""


async def load_profile(scope: PropertyScope) -> BillingProfile:
    """Return the stored profile, or an empty one that is not stored."""
    profile = await scope.session.get(BillingProfile, scope.property.id)
    return profile or BillingProfile(property_id=scope.property.id, **vars(BillingProfileInput()))


async def save_profile(
    scope: LockedScope, user: User, profile: BillingProfile, values: BillingProfileInput
) -> None:
    """A new IBAN redirects guests' payments, so the owners other than `user` are told of it."""
    # `is_valid` accepts check digits in any script, which a payment code cannot hold.
    if values.iban and not (iban.compact(values.iban).isascii() and iban.is_valid(values.iban)):
        raise InvalidFieldError("iban", "invalid_iban", "iban has a wrong format or checksum.")
    previous_iban = profile.iban
    for name, value in vars(values).items():
        setattr(profile, name, value)
    profile.iban = iban.format(values.iban)
    scope.session.add(profile)
    if profile.iban and profile.iban != previous_iban:
        await mail_other_owners(
            scope,
            user.id,
            "iban_changed",
            user_name=user.display_name,
            user_email=user.email,
            iban=profile.iban,
        )


async def save_logo(scope: LockedScope, logo_png: bytes | None) -> None:
    profile = await load_profile(scope)
    profile.logo_png = logo_png
    scope.session.add(profile)


async def load_bill_details(scope: PropertyScope, reservation: Reservation) -> BillDetails:
    """Return the stored details, or empty ones that are not stored."""
    details = await scope.session.get(BillDetails, reservation.id)
    return details or BillDetails(reservation_id=reservation.id, **vars(BillDetailsInput()))


def save_bill_details(scope: LockedScope, details: BillDetails, values: BillDetailsInput) -> None:
    for name, value in vars(values).items():
        setattr(details, name, value)
    scope.session.add(details)
