"""An owner's changes to channels. Callers hold the property's lock."""

from sqlalchemy import exists, select, update

from keyrack.access.scope import PropertyScope
from keyrack.channels.models import Channel
from keyrack.channels.schemas import ChannelCreate, ChannelResponse, ChannelUpdate
from keyrack.channels.service import build_channel_response, list_channels
from keyrack.core.errors import ApiError
from keyrack.core.names import validate_unique_name
from keyrack.feeds.double_bookings import build_open_condition
from keyrack.feeds.models import CalendarFeed, FeedEvent
from keyrack.reservations.models import Reservation

MAX_CHANNELS_PER_PROPERTY = 50


class ChannelLimitError(ApiError):
    code = "channel_limit_reached"


class DefaultChannelError(ApiError):
    code = "channel_is_default"


class ChannelInUseError(ApiError):
    code = "channel_in_use"


async def save_channel(scope: PropertyScope, channel: Channel) -> ChannelResponse:
    scope.session.add(channel)
    await scope.session.flush()
    # The column's type gives commission_pct its two fraction digits.
    await scope.session.refresh(channel)
    return build_channel_response(scope, channel)


async def create_channel(scope: PropertyScope, request: ChannelCreate) -> ChannelResponse:
    channels = await list_channels(scope)
    if len(channels) >= MAX_CHANNELS_PER_PROPERTY:
        raise ChannelLimitError(
            f"A property can have at most {MAX_CHANNELS_PER_PROPERTY} channels."
        )
    validate_unique_name(request.name, [channel.name for channel in channels])
    return await save_channel(scope, Channel(**request.model_dump()))


async def update_channel(
    scope: PropertyScope, channel: Channel, request: ChannelUpdate
) -> ChannelResponse:
    other_names = [other.name for other in await list_channels(scope) if other.id != channel.id]
    validate_unique_name(request.name, other_names)
    channel.name = request.name
    previous_pct = channel.commission_pct
    if "commission_pct" in request.model_fields_set:
        channel.commission_pct = request.commission_pct
    if request.apply_to_reservations:
        await scope.session.execute(
            update(Reservation)
            .where(
                Reservation.channel_id == channel.id,
                Reservation.commission_pct.in_([0, previous_pct]),
                ~Reservation.price_is_payout,
            )
            .values(commission_pct=channel.commission_pct)
        )
    return await save_channel(scope, channel)


async def delete_channel(scope: PropertyScope, channel: Channel) -> None:
    if channel.is_default:
        raise DefaultChannelError(f"Channel {channel.id} is the property's default channel.")
    if await scope.session.scalar(select(exists().where(Reservation.channel_id == channel.id))):
        raise ChannelInUseError(f"Channel {channel.id} has reservations.")
    has_double_booking = exists().where(
        build_open_condition(scope.property.id, scope.get_today()),
        FeedEvent.feed_id == CalendarFeed.id,
        CalendarFeed.channel_id == channel.id,
    )
    if await scope.session.scalar(select(has_double_booking)):
        raise ChannelInUseError(f"Channel {channel.id} has an unresolved double booking.")
    await scope.session.delete(channel)
