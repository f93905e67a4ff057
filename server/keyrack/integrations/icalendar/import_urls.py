"""Validation of the address from which a feed imports."""

import re
from collections.abc import Hashable
from pathlib import PurePosixPath

import httpx
from sqlalchemy import exists, or_, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.encryption import hash_token
from keyrack.core.errors import InvalidFieldError
from keyrack.integrations.icalendar.reading.download import is_http_url, parse_ip_literal
from keyrack.models.channels import BookingSite, Channel
from keyrack.models.feeds import CalendarFeed, EventStatus, FeedEvent


async def validate_import_url(scope: PropertyScope, feed: CalendarFeed, text: str) -> str:
    """Return the normalized form of `text`."""
    url = parse_import_url(scope, text)
    if await is_own_export(scope, feed, url):
        raise InvalidFieldError(
            "importUrl", "own_export_url", f"importUrl is an exportUrl of unit {feed.unit_id}."
        )
    if get_calendar_key(url) in map(get_calendar_key, await list_exclusive_urls(scope, feed)):
        raise InvalidFieldError(
            "importUrl", "feed_url_in_use", "Another feed imports the bookings of importUrl."
        )
    return str(url)


def parse_import_url(scope: PropertyScope, text: str) -> httpx.URL:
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
    return url


async def is_own_export(scope: PropertyScope, feed: CalendarFeed, url: httpx.URL) -> bool:
    """Compare only the token, because the server can have several host names."""
    has_token = exists().where(
        CalendarFeed.unit_id == feed.unit_id,
        CalendarFeed.export_token_hash == hash_token(PurePosixPath(url.path).stem),
    )
    return bool(await scope.session.scalar(select(has_token)))


async def list_exclusive_urls(scope: PropertyScope, feed: CalendarFeed) -> list[httpx.URL]:
    """List the import URLs of the property's other feeds that `feed` cannot share.

    Two feeds can share a calendar if neither channel is a booking site and it has no booking.
    """
    query = (
        select(CalendarFeed.encrypted_import_url)
        .join(Channel)
        .where(CalendarFeed.property_id == feed.property_id, CalendarFeed.id != feed.id)
    )
    channel = await scope.session.get_one(Channel, feed.channel_id)
    if channel.site is BookingSite.OTHER:
        has_booking = exists().where(
            FeedEvent.feed_id == CalendarFeed.id,
            FeedEvent.status.not_in([EventStatus.CLOSURE, EventStatus.ECHO]),
        )
        query = query.where(or_(Channel.site != BookingSite.OTHER, has_booking))
    encrypted_urls = await scope.session.scalars(query)
    return [httpx.URL(scope.context.cipher.decrypt_text(item)) for item in encrypted_urls if item]


def get_calendar_key(url: httpx.URL) -> Hashable:
    """Return a value that is equal for the URLs of one calendar."""
    # Airbnb has a domain per country, and the path alone names the listing.
    if b"airbnb" in url.raw_host.split(b"."):
        return url.path
    return (url.netloc, url.path, frozenset(url.params.multi_items()))
