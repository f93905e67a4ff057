"""What a channel's calendar says about the reservations that came from it."""

from datetime import date
from uuid import UUID

from pydantic import Field
from sqlalchemy import case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.database import match_any
from keyrack.core.schemas import Schema
from keyrack.models.channels import Channel
from keyrack.models.feeds import UNPLACED_STATUSES, CalendarFeed, FeedEvent


class FeedLink(Schema):
    """A reservation's origin in a channel's calendar feed."""

    channel_name: str
    previous_arrival: date | None = Field(description="Before an unconfirmed extension.")
    previous_departure: date | None = Field(description="Before an unconfirmed extension.")
    pending_arrival: date | None = Field(description="Set while the channel's dates do not fit.")
    pending_departure: date | None = Field(description="Set while the channel's dates do not fit.")
    is_return_unconfirmed: bool = Field(description="The stay was restored without a number.")
    is_unlisted: bool = Field(description="The stay has left the calendar before its departure.")


async def load_feed_links(
    session: AsyncSession, reservation_ids: list[UUID]
) -> dict[UUID, FeedLink]:
    """Return the link of each reservation that has a FeedEvent, by reservation id."""
    is_unplaced = FeedEvent.status.in_(UNPLACED_STATUSES)
    is_unlisted = or_(
        FeedEvent.missing_since.is_not(None),
        (CalendarFeed.empty_since < FeedEvent.departure).is_(True),
    )
    rows = await session.execute(
        select(
            FeedEvent.reservation_id,
            FeedEvent.previous_arrival,
            FeedEvent.previous_departure,
            FeedEvent.is_return_unconfirmed,
            case((is_unplaced, FeedEvent.arrival)).label("pending_arrival"),
            case((is_unplaced, FeedEvent.departure)).label("pending_departure"),
            is_unlisted.label("is_unlisted"),
            Channel.name.label("channel_name"),
        )
        .join_from(FeedEvent, CalendarFeed)
        .join(Channel, Channel.id == CalendarFeed.channel_id)
        .where(match_any(FeedEvent.reservation_id, reservation_ids))
    )
    return {row.reservation_id: FeedLink.model_validate(row) for row in rows}
