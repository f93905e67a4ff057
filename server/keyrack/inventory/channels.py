"""The channels through which a property sells its nights."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, exists, select, update

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import ApiError
from keyrack.core.fields import Language, validate_unique_name
from keyrack.core.money import pad_percentage
from keyrack.models.channels import BookingSite, Channel
from keyrack.models.feeds import CalendarFeed, FeedEvent, match_open_double_bookings
from keyrack.models.reservations import EXPECTED_STATUSES, Reservation

MAX_CHANNELS_PER_PROPERTY = 50
DEFAULT_CHANNEL_NAMES: dict[Language, str] = {"en": "Direct", "sl": "Neposredno"}
INITIAL_SITE_NAMES = {BookingSite.BOOKING_COM: "Booking.com", BookingSite.AIRBNB: "Airbnb"}
# The sites on which every guest pays the site.
COLLECTING_SITES = (BookingSite.AIRBNB,)
NAME_PATTERNS_BY_SITE = {
    BookingSite.AIRBNB: r"airbnb",
    BookingSite.BOOKING_COM: r"^booking\b",
    BookingSite.VRBO: r"vrbo|abritel|fewo|homeaway",
    BookingSite.EXPEDIA: r"expedia",
}


class ChannelLimitError(ApiError):
    code = "channel_limit_reached"


class DefaultChannelError(ApiError):
    code = "channel_is_default"


class ChannelInUseError(ApiError):
    code = "channel_in_use"


@dataclass(frozen=True)
class ChannelInput:
    name: str
    commission_pct: Decimal = Decimal(0)
    # None takes the result of `propose_site`.
    site: BookingSite | None = None
    # None is true for COLLECTING_SITES.
    collects_payment: bool | None = None


def propose_site(channel_name: str) -> BookingSite:
    for site, pattern in NAME_PATTERNS_BY_SITE.items():
        if re.search(pattern, channel_name, re.IGNORECASE):
            return site
    return BookingSite.OTHER


async def list_channels(scope: PropertyScope) -> Sequence[Channel]:
    channels = await scope.session.scalars(
        select(Channel)
        .where(Channel.property_id == scope.property.id)
        .order_by(Channel.is_default.desc(), Channel.name)
    )
    return channels.all()


async def load_channel(scope: PropertyScope, channel_id: UUID | None) -> Channel:
    """Load the channel that a request's `channelId` names, or the default channel for None."""
    if channel_id is not None:
        return await scope.load_referenced_record(Channel, channel_id, field="channelId")
    channels = await scope.session.scalars(
        select(Channel).where(Channel.property_id == scope.property.id, Channel.is_default)
    )
    return channels.one()


def create_initial_channels(scope: LockedScope, language: Language) -> None:
    """`commission_pct` starts at 0, because it depends on the owner's contract with each site."""
    names_by_site = {BookingSite.OTHER: DEFAULT_CHANNEL_NAMES[language]} | INITIAL_SITE_NAMES
    scope.session.add_all(
        Channel(
            property_id=scope.property.id,
            name=name,
            site=site,
            commission_pct=Decimal(0),
            collects_payment=site in COLLECTING_SITES,
            is_default=site is BookingSite.OTHER,
        )
        for site, name in names_by_site.items()
    )


async def create_channel(scope: LockedScope, values: ChannelInput) -> Channel:
    channels = await list_channels(scope)
    if len(channels) >= MAX_CHANNELS_PER_PROPERTY:
        raise ChannelLimitError(
            f"A property can have at most {MAX_CHANNELS_PER_PROPERTY} channels."
        )
    channel = Channel(property_id=scope.property.id)
    apply_channel_input(channel, values, channels)
    scope.session.add(channel)
    await scope.session.flush()
    return channel


async def update_channel(
    scope: LockedScope, channel: Channel, values: ChannelInput, *, apply_to_reservations: bool
) -> None:
    previous_pct, was_collecting = channel.commission_pct, channel.collects_payment
    apply_channel_input(channel, values, await list_channels(scope))
    if channel.collects_payment != was_collecting:
        await apply_collection_to_reservations(scope, channel)
    if apply_to_reservations:
        await scope.session.execute(
            update(Reservation)
            .where(
                Reservation.channel_id == channel.id,
                Reservation.commission_pct.in_([0, previous_pct]),
                ~Reservation.price_is_payout,
            )
            .values(commission_pct=channel.commission_pct)
        )


async def apply_collection_to_reservations(scope: LockedScope, channel: Channel) -> None:
    """Copy `collects_payment` wherever it creates neither a refund nor a past stay's debt."""
    if channel.collects_payment:
        collected_amount = Reservation.total_price - Reservation.channel_paid_amount
        is_affected = Reservation.balance >= collected_amount
    else:
        is_affected = and_(
            Reservation.status.in_(EXPECTED_STATUSES),
            Reservation.arrival >= scope.get_today(),
        )
    await scope.session.execute(
        update(Reservation)
        .where(Reservation.channel_id == channel.id, is_affected)
        .values(channel_collects=channel.collects_payment),
        execution_options={"synchronize_session": False},
    )


def apply_channel_input(
    channel: Channel, values: ChannelInput, channels: Sequence[Channel]
) -> None:
    validate_unique_name(values.name, [other.name for other in channels if other is not channel])
    channel.name = values.name
    channel.site = values.site or propose_site(values.name)
    channel.collects_payment = (
        channel.site in COLLECTING_SITES
        if values.collects_payment is None
        else values.collects_payment
    )
    channel.commission_pct = pad_percentage(values.commission_pct)


async def delete_channel(scope: LockedScope, channel: Channel) -> None:
    if channel.is_default:
        raise DefaultChannelError(f"Channel {channel.id} is the property's default channel.")
    if await scope.session.scalar(select(exists().where(Reservation.channel_id == channel.id))):
        raise ChannelInUseError(f"Channel {channel.id} has reservations.")
    has_double_booking = exists().where(
        match_open_double_bookings(scope.property.id, scope.get_today()),
        FeedEvent.feed_id == CalendarFeed.id,
        CalendarFeed.channel_id == channel.id,
    )
    if await scope.session.scalar(select(has_double_booking)):
        raise ChannelInUseError(f"Channel {channel.id} has an unresolved double booking.")
    await scope.session.delete(channel)
