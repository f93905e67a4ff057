"""Connecting a unit to a channel's calendar."""

import secrets
from dataclasses import dataclass
from decimal import Decimal
from typing import TypedDict, Unpack
from uuid import UUID, uuid4

from sqlalchemy import exists, select

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.encryption import hash_token
from keyrack.core.errors import InvalidFieldError
from keyrack.integrations.icalendar.health import clear_failures
from keyrack.integrations.icalendar.import_urls import validate_import_url
from keyrack.inventory.channels import load_channel
from keyrack.models.feeds import CalendarFeed

EXPORT_TOKEN_SIZE_BYTES = 24


@dataclass(frozen=True, kw_only=True)
class FeedInput:
    unit_id: UUID
    channel_id: UUID
    import_url: str | None
    bookings_only: bool
    # None keeps the channel's commission.
    commission_pct: Decimal | None


async def create_feed(scope: LockedScope, values: FeedInput) -> CalendarFeed:
    channel = await load_channel(scope, values.channel_id)
    is_connected = exists().where(
        CalendarFeed.unit_id == values.unit_id, CalendarFeed.channel_id == channel.id
    )
    if await scope.session.scalar(select(is_connected)):
        raise InvalidFieldError(
            "unitId", "already_connected", f"The unit already has a feed for channel {channel.id}."
        )
    if values.commission_pct is not None:
        channel.commission_pct = values.commission_pct
    feed = CalendarFeed(
        id=uuid4(),
        property_id=scope.property.id,
        unit_id=values.unit_id,
        channel_id=channel.id,
        bookings_only=values.bookings_only,
    )
    await set_import_url(scope, feed, values.import_url)
    replace_export_token(scope, feed)
    scope.session.add(feed)
    await scope.session.flush()
    return feed


class FeedChanges(TypedDict, total=False):
    import_url: str | None
    bookings_only: bool


async def update_feed(
    scope: LockedScope, feed: CalendarFeed, **changes: Unpack[FeedChanges]
) -> None:
    if "import_url" in changes:
        await set_import_url(scope, feed, changes["import_url"])
    feed.bookings_only = changes.get("bookings_only", feed.bookings_only)
    feed.reconcile_at = None


def replace_export_token(scope: LockedScope, feed: CalendarFeed) -> None:
    token = secrets.token_urlsafe(EXPORT_TOKEN_SIZE_BYTES)
    feed.export_token_hash = hash_token(token)
    feed.encrypted_export_token = scope.context.cipher.encrypt_text(token)
    feed.last_exported_at = None


async def set_import_url(scope: LockedScope, feed: CalendarFeed, url: str | None) -> None:
    if url is None:
        feed.encrypted_import_url = feed.next_poll_at = feed.snapshot_digest = None
    else:
        url = await validate_import_url(scope, feed, url)
        feed.encrypted_import_url = scope.context.cipher.encrypt_text(url)
        feed.next_poll_at = scope.get_current_time()
    # Ending the lease discards the result of a poll that is still reading the previous URL.
    feed.lease_id = feed.lease_expires_at = None
    feed.last_imported_at = feed.empty_since = feed.empty_question = None
    clear_failures(feed)
