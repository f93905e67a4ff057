"""One poll of a leased feed. The download and the parsing hold no database connection."""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from keyrack.accounts.access.scope import PropertyScope, change_property_as_system
from keyrack.core.context import AppContext
from keyrack.core.dates import get_local_date
from keyrack.integrations.icalendar.errors import FeedError
from keyrack.integrations.icalendar.export import build_uid_prefix
from keyrack.integrations.icalendar.health import is_alert_due, record_failure, record_success
from keyrack.integrations.icalendar.reading.download import Download, download_feed
from keyrack.integrations.icalendar.reading.parsing import ParseOptions, parse_snapshot
from keyrack.integrations.icalendar.reading.snapshot import Snapshot
from keyrack.integrations.icalendar.sync.reconciliation import reconcile_feed
from keyrack.models.feeds import CalendarFeed, FeedErrorCode
from keyrack.models.properties import Property


@dataclass(frozen=True)
class Lease:
    """The right to poll `feed`. Both records are detached copies from the time of the claim."""

    feed: CalendarFeed
    property: Property


@dataclass(frozen=True)
class PollResult:
    error_code: FeedErrorCode | None = None
    download: Download | None = None
    # None if there is nothing to reconcile.
    snapshot: Snapshot | None = None


def is_reconciliation_due(feed: CalendarFeed, now: datetime) -> bool:
    return feed.reconcile_at is None or feed.reconcile_at <= now


def build_conditional_headers(feed: CalendarFeed, now: datetime) -> dict[str, str]:
    """Return no headers if the poll must reconcile, because the last body is not stored."""
    if is_reconciliation_due(feed, now) or feed.error_code is not None:
        return {}
    headers = {"If-None-Match": feed.etag, "If-Modified-Since": feed.last_modified}
    return {name: value for name, value in headers.items() if value and value.isascii()}


async def fetch_result(context: AppContext, lease: Lease) -> PollResult:
    feed = lease.feed
    assert feed.encrypted_import_url is not None
    url = context.cipher.decrypt_text(feed.encrypted_import_url)
    now = context.get_current_time()
    options = ParseOptions(
        time_zone=ZoneInfo(lease.property.time_zone),
        today=get_local_date(now, lease.property.time_zone),
        own_uid_prefix=build_uid_prefix(feed),
        bookings_only=feed.bookings_only,
    )
    try:
        headers = build_conditional_headers(feed, now)
        download = await download_feed(context.runtime.feed_network, url, headers)
        if download is None:
            return PollResult()
        snapshot = await asyncio.to_thread(parse_snapshot, download.content, options)
    except FeedError as error:
        return PollResult(error.code)

    has_changed = snapshot.compute_digest() != feed.snapshot_digest
    return PollResult(
        FeedErrorCode.INVALID_EVENTS if snapshot.has_invalid_events else None,
        download,
        snapshot if has_changed or is_reconciliation_due(feed, now) else None,
    )


async def store_result(context: AppContext, lease: Lease, result: PollResult) -> None:
    now = context.get_current_time()
    has_new_status = result.error_code != lease.feed.error_code or is_alert_due(lease.feed, now)
    # A poll that changes nothing neither waits for the lock nor refreshes any phone.
    if not result.snapshot and not has_new_status:
        async with context.session_factory.begin() as session:
            scope = PropertyScope(context, session, lease.property)
            if feed := await load_leased_feed(scope, lease):
                await record_poll(scope, feed, result)
        return
    async with change_property_as_system(context, lease.property.id) as locked_scope:
        if feed := await load_leased_feed(locked_scope, lease):
            if result.snapshot:
                await reconcile_feed(locked_scope, feed, result.snapshot)
            await record_poll(locked_scope, feed, result)


async def load_leased_feed(scope: PropertyScope, lease: Lease) -> CalendarFeed | None:
    """Return None if the feed was deleted, has another URL or has been leased again."""
    feeds = await scope.session.scalars(
        select(CalendarFeed)
        .where(CalendarFeed.id == lease.feed.id, CalendarFeed.lease_id == lease.feed.lease_id)
        .with_for_update(key_share=True)
    )
    return feeds.one_or_none()


async def record_poll(scope: PropertyScope, feed: CalendarFeed, result: PollResult) -> None:
    feed.lease_id = feed.lease_expires_at = None
    if result.download:
        feed.etag = result.download.etag
        feed.last_modified = result.download.last_modified
    if result.error_code:
        await record_failure(scope, feed, result.error_code)
    else:
        record_success(feed, scope.get_current_time())
