"""Connecting a unit to a channel's calendar, and disconnecting it."""

import re
import secrets
from typing import TypedDict, Unpack
from uuid import UUID

import httpx
from sqlalchemy import delete, exists, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.encryption import hash_token
from keyrack.core.errors import InvalidFieldError
from keyrack.integrations.icalendar.health import clear_failures
from keyrack.integrations.icalendar.reading.download import is_http_url, parse_ip_literal
from keyrack.inventory.channels import load_channel
from keyrack.models.blocks import Block
from keyrack.models.feeds import CalendarFeed

EXPORT_TOKEN_SIZE_BYTES = 24


async def create_feed(
    scope: LockedScope,
    unit_id: UUID,
    channel_id: UUID,
    import_url: str | None,
    *,
    bookings_only: bool,
) -> CalendarFeed:
    channel = await load_channel(scope, channel_id)
    is_connected = exists().where(
        CalendarFeed.unit_id == unit_id, CalendarFeed.channel_id == channel.id
    )
    if await scope.session.scalar(select(is_connected)):
        raise InvalidFieldError(
            "unitId", "already_connected", f"The unit already has a feed for channel {channel.id}."
        )
    feed = CalendarFeed(
        property_id=scope.property.id,
        unit_id=unit_id,
        channel_id=channel.id,
        bookings_only=bookings_only,
    )
    set_import_url(scope, feed, import_url)
    replace_export_token(scope, feed)
    scope.session.add(feed)
    await scope.session.flush()
    return feed


class FeedChanges(TypedDict, total=False):
    import_url: str | None
    bookings_only: bool


def update_feed(scope: LockedScope, feed: CalendarFeed, **changes: Unpack[FeedChanges]) -> None:
    if "import_url" in changes:
        set_import_url(scope, feed, changes["import_url"])
    feed.bookings_only = changes.get("bookings_only", feed.bookings_only)
    feed.reconcile_at = None


async def delete_feed(scope: LockedScope, feed: CalendarFeed) -> None:
    """Delete `feed` and its blocks, which nothing would update. Keep its reservations."""
    await scope.session.execute(
        delete(Block).where(Block.unit_id == feed.unit_id, Block.channel_id == feed.channel_id)
    )
    await scope.session.delete(feed)


def replace_export_token(scope: LockedScope, feed: CalendarFeed) -> None:
    token = secrets.token_urlsafe(EXPORT_TOKEN_SIZE_BYTES)
    feed.export_token_hash = hash_token(token)
    feed.encrypted_export_token = scope.context.cipher.encrypt_text(token)
    feed.last_exported_at = None


def set_import_url(scope: LockedScope, feed: CalendarFeed, url: str | None) -> None:
    if url is None:
        feed.encrypted_import_url = feed.next_poll_at = feed.snapshot_digest = None
    else:
        feed.encrypted_import_url = scope.context.cipher.encrypt_text(normalize_url(scope, url))
        feed.next_poll_at = scope.get_current_time()
    # Ending the lease discards the result of a poll that is still reading the previous URL.
    feed.lease_id = feed.lease_expires_at = None
    feed.last_imported_at = feed.empty_since = feed.empty_question = None
    clear_failures(feed)


def normalize_url(scope: PropertyScope, text: str) -> str:
    """Validate `text` as a feed URL. `download_feed` checks the IP addresses of a host name."""
    try:
        url = httpx.URL(re.sub(r"^webcals?:", "https:", text, flags=re.IGNORECASE))
    except (httpx.InvalidURL, UnicodeError):
        url = None
    if url is None or not is_http_url(url) or url.userinfo or " " in text:
        raise InvalidFieldError(
            "importUrl",
            "invalid_feed_url",
            "importUrl must be an http, https or webcal URL without a user name.",
        )
    address = parse_ip_literal(url)
    if address and not scope.context.runtime.feed_network.is_permitted(address):
        raise InvalidFieldError(
            "importUrl", "forbidden_feed_address", "importUrl must have a public IP address."
        )
    return str(url)
