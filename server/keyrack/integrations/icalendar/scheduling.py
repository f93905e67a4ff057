"""Decides which feeds are polled, so that no two server processes poll the same one at once."""

import asyncio
import logging
from contextlib import suppress
from dataclasses import replace
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, exists, or_, select, update

from keyrack.accounts.access.scope import PropertyScope, lock_property
from keyrack.core.context import AppContext
from keyrack.core.database import CONNECTION_ERRORS, is_lock_timeout, match_any
from keyrack.core.errors import BusyError, NotFoundError
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.integrations.icalendar.polling import Lease, PollResult, fetch_result, store_result
from keyrack.integrations.icalendar.reading.download import TIMEOUT_SECONDS
from keyrack.integrations.icalendar.responses import FeedDetail, load_feed_detail
from keyrack.models.feeds import CalendarFeed, FeedErrorCode
from keyrack.models.properties import Property

MAX_CONCURRENT_POLLS = 20
# After this long, another process takes over the feed of one that has crashed.
LEASE_DURATION = timedelta(minutes=2)
LEASE_RETRY_SECONDS = 0.25
STALE_AGE = timedelta(minutes=1)

logger = logging.getLogger(__name__)
SYNC_LIMIT = RateLimit("feed_sync", max_attempts=60, window=timedelta(minutes=5))


async def claim_feeds(
    context: AppContext, condition: ColumnElement[bool], limit: int
) -> list[Lease]:
    now = context.get_current_time()
    claimable_feeds = (
        select(CalendarFeed.id)
        .where(
            condition,
            CalendarFeed.encrypted_import_url.is_not(None),
            or_(CalendarFeed.lease_expires_at.is_(None), CalendarFeed.lease_expires_at <= now),
        )
        .order_by(CalendarFeed.next_poll_at)
        .limit(limit)
        .with_for_update(skip_locked=True, key_share=True)
        .cte()
    )
    async with context.session_factory.begin() as session:
        result = await session.scalars(
            update(CalendarFeed)
            .where(CalendarFeed.id == claimable_feeds.c.id)
            .values(lease_id=uuid4(), lease_expires_at=now + LEASE_DURATION)
            .returning(CalendarFeed)
        )
        feeds = result.all()
        if not feeds:
            return []
        query = select(Property).where(Property.id.in_({feed.property_id for feed in feeds}))
        properties = {property.id: property for property in await session.scalars(query)}
    return [Lease(feed, properties[feed.property_id]) for feed in feeds]


async def release_lease(context: AppContext, lease: Lease) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            update(CalendarFeed)
            .filter_by(id=lease.feed.id, lease_id=lease.feed.lease_id)
            .values(lease_id=None, lease_expires_at=None)
        )


async def poll_feed(context: AppContext, lease: Lease) -> None:
    """Raise BusyError if a lock on the property, as during an import, discards the result."""
    try:
        # NotFoundError means that the property was deleted during the download.
        with suppress(NotFoundError):
            await store_result(context, lease, await fetch_result(context, lease))
    except BusyError:
        await release_lease(context, lease)
        raise
    # A database outage is no FeedError. The feed is polled again after `lease_expires_at`.
    except CONNECTION_ERRORS as error:
        if not is_lock_timeout(error):
            raise
        # Raising would cancel the concurrent polls of other properties.
        logger.warning("The poll of feed %s timed out on the lock of its row.", lease.feed.id)
    # Store any other exception as the feed's `error_code`, so that the other polls continue.
    except Exception:
        logger.exception("The poll of feed %s failed unexpectedly.", lease.feed.id)
        await store_result(context, lease, PollResult(FeedErrorCode.INVALID_CALENDAR))


async def poll_matching_feeds(context: AppContext, condition: ColumnElement[bool]) -> set[UUID]:
    """Poll until no feed matches `condition`, which a poll must make false for its feed.

    Return the ids of the properties that were skipped because they are locked.
    """
    skipped_property_ids: set[UUID] = set()
    tasks: set[asyncio.Task[None]] = set()

    async def poll_or_skip(lease: Lease) -> None:
        try:
            await poll_feed(context, lease)
        except BusyError:
            skipped_property_ids.add(lease.property.id)

    async def claim_next_feeds() -> list[Lease]:
        is_pending = condition & ~match_any(CalendarFeed.property_id, skipped_property_ids)
        return await claim_feeds(context, is_pending, MAX_CONCURRENT_POLLS - len(tasks))

    async with asyncio.TaskGroup() as group:
        while leases := await claim_next_feeds():
            tasks |= {group.create_task(poll_or_skip(lease)) for lease in leases}
            _, tasks = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    return skipped_property_ids


async def poll_due_feeds(context: AppContext) -> None:
    await poll_matching_feeds(context, CalendarFeed.next_poll_at <= context.get_current_time())


def match_stale_feeds(context: AppContext, property_id: UUID) -> ColumnElement[bool]:
    """Match the feeds older than STALE_AGE. A feed with an `error_code` keeps its retry delay."""
    return and_(
        CalendarFeed.property_id == property_id,
        CalendarFeed.error_code.is_(None),
        CalendarFeed.last_imported_at <= context.get_current_time() - STALE_AGE,
    )


async def poll_stale_feeds(context: AppContext, property_id: UUID) -> None:
    await poll_matching_feeds(context, match_stale_feeds(context, property_id))


async def refresh_stale_feeds(context: AppContext, property_id: UUID) -> None:
    """Poll the stale feeds, and also wait for those that are already being polled.

    Raise BusyError if a result was discarded, because it can hold a booking of the channel.
    """
    is_stale = match_stale_feeds(context, property_id)
    for _ in range(round(TIMEOUT_SECONDS / LEASE_RETRY_SECONDS)):
        if await poll_matching_feeds(context, is_stale):
            raise BusyError(f"Property {property_id} is locked.")
        async with context.session_factory() as session:
            if not await session.scalar(select(exists().where(is_stale))):
                return
        await asyncio.sleep(LEASE_RETRY_SECONDS)


async def poll_feed_now(context: AppContext, feed_id: UUID) -> None:
    """Poll `feed_id` once its lease is free, because a running poll can have an older body."""
    for _ in range(round(TIMEOUT_SECONDS / LEASE_RETRY_SECONDS)):
        if leases := await claim_feeds(context, CalendarFeed.id == feed_id, limit=1):
            await poll_feed(context, leases[0])
            return
        await asyncio.sleep(LEASE_RETRY_SECONDS)


async def sync_feed(scope: PropertyScope, feed: CalendarFeed) -> FeedDetail:
    """Poll `feed` at a user's request. This commits the transaction of `scope`."""
    await enforce_rate_limit(scope.context, SYNC_LIMIT, str(scope.actor.user_id))
    # The commit returns the connection to the pool for the duration of the download.
    await scope.session.commit()
    if feed.encrypted_import_url is not None:
        await poll_feed_now(scope.context, feed.id)
    async with scope.context.session_factory.begin() as session:
        # The response holds the export URL, and the caller can lose access during the download.
        locked_scope = await lock_property(replace(scope, session=session))
        return await load_feed_detail(locked_scope, feed.id)
