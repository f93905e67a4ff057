"""Disconnecting a unit from a channel's calendar."""

from collections.abc import Sequence

from sqlalchemy import delete, exists, or_, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import ApiError
from keyrack.integrations.icalendar.sync.bookings import ChangeKind
from keyrack.integrations.icalendar.sync.placement import place_double_bookings
from keyrack.models.bill_documents import BillDetails
from keyrack.models.blocks import Block
from keyrack.models.feeds import CalendarFeed, FeedEvent, match_open_double_bookings
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.storage import delete_unused_contact


class UnresolvedDoubleBookingError(ApiError):
    code = "unresolved_double_booking"


async def delete_feed(scope: LockedScope, feed: CalendarFeed, *, remove_stays: bool) -> None:
    """Delete `feed` and its blocks, which nothing would update.

    `remove_stays` declares that the calendar is not this unit's, so its bookings are not real.
    """
    has_double_booking = exists().where(
        match_open_double_bookings(feed.property_id, scope.get_today()),
        FeedEvent.feed_id == feed.id,
    )
    if remove_stays:
        await delete_untouched_stays(scope, feed)
    elif await scope.session.scalar(select(has_double_booking)):
        raise UnresolvedDoubleBookingError(f"Feed {feed.id} has an open double booking.")
    await scope.session.execute(
        delete(Block).where(Block.unit_id == feed.unit_id, Block.channel_id == feed.channel_id)
    )
    await scope.session.delete(feed)


async def list_untouched_stays(scope: PropertyScope, feed: CalendarFeed) -> Sequence[Reservation]:
    """List the reservations that a poll of `feed` created and that only polls have changed."""
    has_entry = exists().where(HistoryEntry.reservation_id == Reservation.id)
    is_listed = Reservation.id.in_(select(FeedEvent.reservation_id).filter_by(feed_id=feed.id))
    is_cancelled_by_poll = has_entry.where(HistoryEntry.details.contains({"feedId": str(feed.id)}))
    reservations = await scope.session.scalars(
        select(Reservation).where(
            Reservation.unit_id == feed.unit_id,
            Reservation.channel_id == feed.channel_id,
            or_(is_listed, is_cancelled_by_poll),
            has_entry.where(HistoryEntry.action == HistoryAction.CREATED),
            ~has_entry.where(~HistoryEntry.details.contains({"kind": ChangeKind.SYNC})),
            ~exists().where(BillDetails.reservation_id == Reservation.id),
        )
    )
    return reservations.all()


async def delete_untouched_stays(scope: LockedScope, feed: CalendarFeed) -> None:
    """Delete instead of cancelling, because these are copies and nobody has cancelled them."""
    for reservation in await list_untouched_stays(scope, feed):
        await scope.session.delete(reservation)
        await delete_unused_contact(scope, reservation.contact_id)
    scope.defer_command(place_double_bookings)
