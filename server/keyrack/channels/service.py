from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from keyrack.access.scope import PropertyScope
from keyrack.channels.models import Channel
from keyrack.channels.schemas import ChannelResponse
from keyrack.locales.schemas import Language

DEFAULT_CHANNEL_NAMES: dict[Language, str] = {"en": "Direct", "sl": "Neposredno"}
BOOKING_SITE_NAMES = ("Booking.com", "Airbnb")


def build_default_channels(property_id: UUID, language: Language) -> list[Channel]:
    """Commission starts at 0, because it depends on the owner's contract with each channel."""
    default_name = DEFAULT_CHANNEL_NAMES[language]
    return [
        Channel(
            property_id=property_id,
            name=name,
            commission_pct=Decimal(0),
            is_default=name == default_name,
        )
        for name in (default_name, *BOOKING_SITE_NAMES)
    ]


def build_channel_response(scope: PropertyScope, channel: Channel) -> ChannelResponse:
    response = ChannelResponse.model_validate(channel)
    if not scope.is_owner():
        response.commission_pct = None
    return response


async def list_channels(scope: PropertyScope) -> list[ChannelResponse]:
    channels = await scope.session.scalars(
        select(Channel)
        .where(Channel.property_id == scope.property.id)
        .order_by(Channel.is_default.desc(), Channel.name)
    )
    return [build_channel_response(scope, channel) for channel in channels]


async def load_channel(scope: PropertyScope, channel_id: UUID | None) -> Channel:
    """Load the channel that a request's `channelId` names, or the default channel for None."""
    if channel_id is not None:
        return await scope.load_referenced_record(Channel, channel_id, field="channelId")
    channels = await scope.session.scalars(
        select(Channel).where(Channel.property_id == scope.property.id, Channel.is_default)
    )
    return channels.one()
