"""The notifications that a feed sends."""

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.messaging.notifications.sending import notify_members
from keyrack.models.channels import Channel
from keyrack.models.feeds import CalendarFeed, FeedEvent
from keyrack.models.notifications import NotificationKind, NotificationParameters
from keyrack.models.units import Unit


async def load_feed_names(scope: PropertyScope, feed: CalendarFeed) -> NotificationParameters:
    unit = await scope.session.get_one(Unit, feed.unit_id)
    channel = await scope.session.get_one(Channel, feed.channel_id)
    return {"unitName": unit.name, "channelName": channel.name}


async def alert_feed_problem(
    scope: PropertyScope, feed: CalendarFeed, kind: NotificationKind
) -> None:
    await notify_members(
        scope, kind, await load_feed_names(scope, feed), permission=Permission.MANAGE_CHANNELS
    )


async def alert_double_booking(scope: PropertyScope, feed: CalendarFeed, event: FeedEvent) -> None:
    parameters = await load_feed_names(scope, feed)
    parameters.update(arrival=event.arrival.isoformat(), departure=event.departure.isoformat())
    await notify_members(scope, NotificationKind.DOUBLE_BOOKING, parameters)


async def send_import_summary(scope: PropertyScope, feed: CalendarFeed, count: int) -> None:
    channel = await scope.session.get_one(Channel, feed.channel_id)
    await notify_members(
        scope, NotificationKind.IMPORT_SUMMARY, {"count": count, "sourceName": channel.name}
    )
