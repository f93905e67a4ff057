"""One poll of a leased feed. The download and the parsing hold no database connection."""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from keyrack.access.scope import PropertyScope
from keyrack.core.context import AppContext
from keyrack.core.dates import get_local_date
from keyrack.feeds.download import Download, download_feed
from keyrack.feeds.errors import FeedError
from keyrack.feeds.export import build_uid_prefix
from keyrack.feeds.health import is_alert_due, record_failure, record_success
from keyrack.feeds.listing import Listing
from keyrack.feeds.models import CalendarFeed, FeedErrorCode
from keyrack.feeds.parsing import ParseOptions, parse_listing
from keyrack.feeds.reconciliation import reconcile_feed
from keyrack.properties.models import Property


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
    listing: Listing | None = None


def is_reconciliation_due(feed: CalendarFeed, now: datetime) -> bool:
    return feed.reconcile_at is None or feed.reconcile_at <= now


def build_conditional_headers(feed: CalendarFeed, now: datetime) -> dict[str, str]:
    """The body is not stored, so a poll that needs it asks unconditionally."""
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
    )
    try:
        headers = build_conditional_headers(feed, now)
        download = await download_feed(context.runtime.feed_network, url, headers)
        if download is None:
            return PollResult()
        listing = await asyncio.to_thread(parse_listing, download.content, options)
    except FeedError as error:
        return PollResult(error.code)

    has_changed = listing.compute_digest() != feed.listing_digest
    return PollResult(
        FeedErrorCode.INVALID_EVENTS if listing.has_invalid_events else None,
        download,
        listing if has_changed or is_reconciliation_due(feed, now) else None,
    )


async def store_result(context: AppContext, lease: Lease, result: PollResult) -> None:
    now = context.get_current_time()
    async with context.session_factory.begin() as session:
        scope = PropertyScope(context, session, lease.property)
        # The lock refreshes the property's phones, so a poll that changes nothing avoids it.
        has_new_status = result.error_code != lease.feed.error_code or is_alert_due(lease.feed, now)
        if result.listing or has_new_status:
            await scope.lock_property()
        feed = await session.scalar(
            select(CalendarFeed)
            .where(CalendarFeed.id == lease.feed.id, CalendarFeed.lease_id == lease.feed.lease_id)
            .with_for_update(key_share=True)
        )
        # The feed was deleted or given another URL during the download, or the lease has passed on.
        if feed is None:
            return

        feed.lease_id = feed.lease_expires_at = None
        if result.download:
            feed.etag = result.download.etag
            feed.last_modified = result.download.last_modified
        if result.listing:
            await reconcile_feed(scope, feed, result.listing)
        if result.error_code:
            await record_failure(scope, feed, result.error_code)
        else:
            record_success(feed, now)
