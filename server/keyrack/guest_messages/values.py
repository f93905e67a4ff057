"""The value of each placeholder, for real stays and for the preview of a template."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import UUID

from babel.dates import format_date, format_time
from babel.numbers import format_currency
from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.properties.host_profile import load_host_profile
from keyrack.billing.documents import load_profile
from keyrack.core.database import match_any
from keyrack.core.fields import GuestLanguage
from keyrack.guest_messages.audience import Audience
from keyrack.guest_messages.placeholders import Placeholder, Values
from keyrack.models.guest_site import GuestLink, HostProfile
from keyrack.models.properties import Property
from keyrack.models.reservations import CANCELLED_STATUSES
from keyrack.models.units import Unit
from keyrack.reports.pdf.document import LOCALES
from keyrack.reports.pdf.payment_codes import build_creditor_reference
from keyrack.reservations.guest_links import ensure_guest_url, is_link_expired


@dataclass(frozen=True, kw_only=True)
class MessageFacts:
    """An empty string, a zero amount and None mean that the fact does not apply."""

    property: Property
    host: HostProfile
    iban: str
    sender_name: str
    guest_name: str
    reference: str
    unit_names: str
    arrival: date
    departure: date
    party_size: int
    total: Decimal
    balance: Decimal
    deposit: Decimal
    hold_until: datetime | None
    links: str


def format_values(facts: MessageFacts, language: GuestLanguage) -> Values:
    locale, property = LOCALES[language], facts.property
    accepts_transfer = bool(facts.iban and facts.balance)

    def format_money(amount: Decimal) -> str:
        return format_currency(amount, property.currency, locale=locale) if amount else ""

    def format_hour(value: time) -> str:
        return format_time(value, "short", locale=locale)

    def format_deadline(value: datetime) -> str:
        return f"{format_date(value.date(), 'short', locale=locale)}, {format_hour(value.time())}"

    return {
        Placeholder.GUEST_NAME: facts.guest_name,
        Placeholder.UNIT: facts.unit_names,
        Placeholder.ARRIVAL: format_date(facts.arrival, "full", locale=locale),
        Placeholder.DEPARTURE: format_date(facts.departure, "full", locale=locale),
        Placeholder.LINK: facts.links,
        Placeholder.BALANCE: format_money(facts.balance),
        Placeholder.TOTAL: format_money(facts.total),
        Placeholder.DEPOSIT: format_money(facts.deposit),
        Placeholder.CHECK_IN_TIME: format_hour(property.check_in_time),
        Placeholder.CHECK_OUT_TIME: format_hour(property.check_out_time),
        Placeholder.NIGHTS: str((facts.departure - facts.arrival).days),
        Placeholder.GUESTS: str(facts.party_size),
        Placeholder.REFERENCE: facts.reference,
        Placeholder.HOLD_UNTIL: format_deadline(facts.hold_until) if facts.hold_until else "",
        Placeholder.IBAN: facts.iban if accepts_transfer else "",
        Placeholder.PAYMENT_REFERENCE: (
            build_creditor_reference(facts.reference) if accepts_transfer else ""
        ),
        Placeholder.ADDRESS: ", ".join(facts.host.address.splitlines()),
        Placeholder.DIRECTIONS: facts.host.directions,
        Placeholder.PHONE: facts.host.phone,
        Placeholder.PROPERTY_NAME: property.name,
        Placeholder.SENDER_NAME: facts.sender_name,
    }


async def load_facts(scope: LockedScope, audience: Audience, sender_name: str) -> MessageFacts:
    """Create each stay's guest link if it has none."""
    detail = audience.bill.detail
    unit_names = await load_unit_names(scope, audience)
    is_one_stay = [stay.id for stay in audience.stays] == [detail.id]
    # A stay with a planned move has several units.
    segment_names = [segment.unit_name for segment in detail.segments if is_one_stay]
    return MessageFacts(
        property=scope.property,
        host=await load_host_profile(scope),
        iban=audience.bill.profile.iban,
        sender_name=sender_name,
        guest_name="" if detail.is_unnamed else detail.main_guest_name,
        reference=detail.reference,
        unit_names=", ".join(segment_names or unit_names.values()),
        arrival=detail.arrival,
        departure=detail.departure,
        party_size=detail.adults + detail.children,
        total=detail.bill_amount if audience.has_agreed_price else Decimal(0),
        balance=audience.amount_due,
        deposit=audience.deposit_due,
        hold_until=audience.hold_until,
        links=await ensure_links(scope, audience, unit_names),
    )


async def load_unit_names(scope: PropertyScope, audience: Audience) -> dict[UUID, str]:
    unit_ids = {stay.unit_id for stay in audience.stays}
    query = select(Unit.id, Unit.name).where(match_any(Unit.id, unit_ids))
    return dict((await scope.session.execute(query.order_by(Unit.sort_index))).all())


async def ensure_links(scope: LockedScope, audience: Audience, unit_names: dict[UUID, str]) -> str:
    """Return the URL of a single stay, or a line with the unit and URL of each of several."""
    unit_ids = list(unit_names)
    today = scope.get_today()
    stays = [
        stay
        for stay in audience.stays
        if stay.status not in CANCELLED_STATUSES and not is_link_expired(stay, today)
    ]
    stays.sort(key=lambda stay: unit_ids.index(stay.unit_id))
    stay_ids = [stay.id for stay in stays]
    # While these are referenced, `ensure_guest_url` finds them without a query.
    query = select(GuestLink).where(match_any(GuestLink.reservation_id, stay_ids))
    _stored_links = (await scope.session.scalars(query)).all()
    urls = [await ensure_guest_url(scope, stay) for stay in stays]
    if len(urls) == 1:
        return urls[0]
    return "\n".join(
        f"{unit_names[stay.unit_id]}: {url}" for stay, url in zip(stays, urls, strict=True)
    )


async def load_example_facts(scope: PropertyScope, sender_name: str) -> MessageFacts:
    """Return the property's own details with an invented stay of four nights in its first unit."""
    units = select(Unit).filter_by(property_id=scope.property.id).order_by(Unit.sort_index)
    unit = await scope.session.scalar(units.limit(1))
    nightly_price = unit.base_price if unit else Decimal(0)
    today = scope.get_today()
    return MessageFacts(
        property=scope.property,
        host=await load_host_profile(scope),
        iban=(await load_profile(scope)).iban,
        sender_name=sender_name,
        guest_name="Ana Novak",
        reference="KR-7F42QK",
        unit_names=unit.name if unit else "",
        arrival=today + timedelta(days=30),
        departure=today + timedelta(days=34),
        party_size=2,
        total=4 * nightly_price,
        balance=4 * nightly_price,
        deposit=nightly_price,
        hold_until=datetime.combine(today + timedelta(days=3), time(18)),
        links=scope.context.settings.build_public_url("/stay/x8Kq2mExample"),
    )
