"""Connections to stand-in calendars that list the stays which the demo data already has."""

import secrets
from datetime import timedelta

from sqlalchemy import select

from dev.server.feeds import save_calendar
from dev.server.sample_data.properties import SampleProperty
from keyrack.core.encryption import hash_token
from keyrack.core.night_ranges import get_range
from keyrack.integrations.icalendar.export import ExportedEvent, serialize_calendar
from keyrack.models.channels import Channel
from keyrack.models.feeds import CalendarFeed
from keyrack.models.reservations import SOLD_STATUSES, Reservation
from keyrack.models.units import Unit

CONNECTED_UNIT_NAMES = ("Lake Suite", "Chalet", "Boathouse")
# The host of the stand-in, and the SUMMARY of a stay.
SITES_BY_CHANNEL = {
    "Airbnb": ("airbnb.example", "Reserved"),
    "Booking.com": ("booking.example", "CLOSED - Not available"),
}


def insert_demo_feeds(sample: SampleProperty) -> None:
    units = [unit for unit in sample.units if unit.name in CONNECTED_UNIT_NAMES]
    channels = [channel for channel in sample.channels if channel.name in SITES_BY_CHANNEL]
    for unit in units:
        for channel in channels:
            host, summary = SITES_BY_CHANNEL[channel.name]
            name = f"{unit.id.hex}-{channel.id.hex}"
            save_calendar(name, build_calendar(sample, unit, channel, summary))
            insert_feed(sample, unit, channel, f"https://{host}/{name}.ics")


def build_calendar(sample: SampleProperty, unit: Unit, channel: Channel, summary: str) -> bytes:
    reservations = sample.session.scalars(
        select(Reservation).where(
            Reservation.unit_id == unit.id,
            Reservation.channel_id == channel.id,
            Reservation.status.in_(SOLD_STATUSES),
            Reservation.departure > sample.today,
        )
    )
    events = [ExportedEvent(item.reference, get_range(item), summary) for item in reservations]
    return serialize_calendar(events, "stand-in-", sample.now)


def insert_feed(sample: SampleProperty, unit: Unit, channel: Channel, import_url: str) -> None:
    export_token = secrets.token_urlsafe()
    sample.session.add(
        CalendarFeed(
            property_id=sample.property.id,
            unit_id=unit.id,
            channel_id=channel.id,
            export_token_hash=hash_token(export_token),
            encrypted_export_token=sample.cipher.encrypt_text(export_token),
            encrypted_import_url=sample.cipher.encrypt_text(import_url),
            bookings_only=True,
            next_poll_at=sample.now,
            last_imported_at=sample.now,
            last_exported_at=sample.now - timedelta(minutes=25),
        )
    )
