"""Turns some generated direct bookings into options and groups, before they are inserted."""

from collections import defaultdict
from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

from dev.server.sample_data.bulk_insert import copy_rows
from dev.server.sample_data.properties import SampleProperty
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.reservations import ReservationStatus
from keyrack.reservations.commands.options import REMINDER_LEAD_TIME

HOLD_DURATION = timedelta(days=14)
UNPAID_STAYS_PER_OPTION = 5


def mark_options(sample: SampleProperty, stays: list[SimpleNamespace]) -> None:
    unpaid_stays = [
        stay
        for stay in stays
        if stay.status is ReservationStatus.CONFIRMED
        and stay.arrival > sample.today + HOLD_DURATION
        and not stay.paid_amount
    ]
    for stay in unpaid_stays[::UNPAID_STAYS_PER_OPTION]:
        stay.status = ReservationStatus.TENTATIVE
        stay.hold_until = sample.now + HOLD_DURATION
        stay.hold_reminder_at = stay.hold_until - REMINDER_LEAD_TIME


def insert_groups(sample: SampleProperty, stays: list[SimpleNamespace]) -> None:
    """Group the stays that have the same dates."""
    stays_by_dates = defaultdict(list)
    for stay in stays:
        stays_by_dates[stay.arrival, stay.departure].append(stay)
    rows = []
    for members in stays_by_dates.values():
        if len(members) > 1:
            group_id, name = uuid4(), members[0].main_guest_name
            rows.append({"id": group_id, "property_id": sample.property.id, "name": name})
            for member in members:
                member.group_id = group_id
    copy_rows(sample.session, ReservationGroup, rows)
