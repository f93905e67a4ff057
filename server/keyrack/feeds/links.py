from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.channels.models import Channel
from keyrack.feeds.models import CalendarFeed, FeedEvent
from keyrack.reservations.schemas import FeedLink

LINKS_QUERY = (
    select(
        FeedEvent.reservation_id,
        FeedEvent.previous_arrival,
        FeedEvent.previous_departure,
        Channel.name.label("channel_name"),
    )
    .join_from(FeedEvent, CalendarFeed)
    .join(Channel, Channel.id == CalendarFeed.channel_id)
    .where(FeedEvent.reservation_id == any_(bindparam("reservation_ids", type_=ARRAY(Uuid))))
)


async def load_feed_links(
    session: AsyncSession, reservation_ids: list[UUID]
) -> dict[UUID, FeedLink]:
    """Return the link of each reservation that a calendar feed lists, by reservation id."""
    rows = await session.execute(LINKS_QUERY, {"reservation_ids": reservation_ids})
    return {row.reservation_id: FeedLink.model_validate(row) for row in rows}
