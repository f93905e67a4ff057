"""An owner's changes to calendar connections. Callers hold the property's lock."""

import re
import secrets

import httpx
from sqlalchemy import delete, exists, select

from keyrack.access.scope import PropertyScope
from keyrack.blocks.models import Block
from keyrack.channels.service import load_channel
from keyrack.core.encryption import hash_token
from keyrack.core.errors import InvalidFieldError
from keyrack.feeds.download import is_http_url, parse_ip_literal
from keyrack.feeds.health import clear_failures
from keyrack.feeds.models import CalendarFeed
from keyrack.feeds.schemas import FeedCreate, FeedFields

EXPORT_TOKEN_SIZE_BYTES = 24


async def create_feed(scope: PropertyScope, request: FeedCreate) -> CalendarFeed:
    channel = await load_channel(scope, request.channel_id)
    is_connected = exists().where(
        CalendarFeed.unit_id == request.unit_id, CalendarFeed.channel_id == channel.id
    )
    if await scope.session.scalar(select(is_connected)):
        raise InvalidFieldError(
            "unitId", "already_connected", f"The unit already has a feed for channel {channel.id}."
        )
    feed = CalendarFeed(
        property_id=scope.property.id,
        unit_id=request.unit_id,
        channel_id=channel.id,
        bookings_only=request.bookings_only,
    )
    set_import_url(scope, feed, request.import_url)
    replace_export_token(scope, feed)
    scope.session.add(feed)
    await scope.session.flush()
    return feed


def update_feed(scope: PropertyScope, feed: CalendarFeed, request: FeedFields) -> None:
    if "import_url" in request.model_fields_set:
        set_import_url(scope, feed, request.import_url)
    if "bookings_only" in request.model_fields_set:
        feed.bookings_only = request.bookings_only
    feed.reconcile_at = None


async def delete_feed(scope: PropertyScope, feed: CalendarFeed) -> None:
    """Its reservations stay. Its blocks go, because nothing would keep them current."""
    await scope.session.execute(
        delete(Block).where(Block.unit_id == feed.unit_id, Block.channel_id == feed.channel_id)
    )
    await scope.session.delete(feed)


def replace_export_token(scope: PropertyScope, feed: CalendarFeed) -> None:
    token = secrets.token_urlsafe(EXPORT_TOKEN_SIZE_BYTES)
    feed.export_token_hash = hash_token(token)
    feed.encrypted_export_token = scope.context.cipher.encrypt_text(token)
    feed.last_exported_at = None


def set_import_url(scope: PropertyScope, feed: CalendarFeed, url: str | None) -> None:
    if url is None:
        feed.encrypted_import_url = feed.next_poll_at = feed.listing_digest = None
    else:
        feed.encrypted_import_url = scope.context.cipher.encrypt_text(normalize_url(scope, url))
        feed.next_poll_at = scope.get_current_time()
    # Ending the lease discards the result of a poll that is still reading the previous URL.
    feed.lease_id = feed.lease_expires_at = None
    feed.last_imported_at = feed.empty_since = feed.empty_question = None
    clear_failures(feed)


def normalize_url(scope: PropertyScope, text: str) -> str:
    """A host name is not resolved here: each download checks the addresses that it has then."""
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
