import asyncio

import pytest

from keyrack.messaging.notifications.arrivals import announce_arrivals
from tests.support.hotel import create_hotel
from tests.support.notifications import list_kinds, list_notifications

TOMORROW_STAY = {"arrival": "2027-06-11", "departure": "2027-06-12"}


@pytest.fixture
def count_announcements_at(owner, clock, run_job):
    def run_job_and_count(iso_timestamp, job=announce_arrivals):
        clock.set_time(iso_timestamp)
        run_job(job)
        return list_kinds(owner).count("arrival_today")

    return run_job_and_count


@pytest.mark.parametrize(
    ("time_zone", "offset"), [("Europe/Ljubljana", "+02:00"), ("Pacific/Auckland", "+12:00")]
)
def test_arrival_is_announced_at_eight_local_time(owner, count_announcements_at, time_zone, offset):
    create_hotel(owner, timeZone=time_zone).create_reservation(**TOMORROW_STAY)

    assert count_announcements_at(f"2027-06-11T07:59:59{offset}") == 0
    assert count_announcements_at(f"2027-06-11T08:00:00{offset}") == 1


def test_later_run_does_not_repeat_announcement(hotel, count_announcements_at):
    hotel.create_reservation(**TOMORROW_STAY)
    count_announcements_at("2027-06-11T08:00+02:00")

    assert count_announcements_at("2027-06-11T08:01+02:00") == 1


def test_concurrent_runs_announce_once(hotel, count_announcements_at):
    hotel.create_reservation(**TOMORROW_STAY)

    async def run_concurrently(context):
        await asyncio.gather(*(announce_arrivals(context) for _ in range(4)))

    assert count_announcements_at("2027-06-11T08:00+02:00", run_concurrently) == 1


def test_arrival_is_announced_after_downtime(hotel, count_announcements_at):
    hotel.create_reservation(**TOMORROW_STAY)
    count_announcements_at("2027-06-10T23:00+02:00")

    assert count_announcements_at("2027-06-11T15:30+02:00") == 1


def test_cancelled_reservation_is_not_announced(hotel, count_announcements_at):
    hotel.apply_action(hotel.create_reservation(**TOMORROW_STAY), "cancel")

    assert count_announcements_at("2027-06-11T08:00+02:00") == 0


def test_booking_made_after_eight_is_not_announced(hotel, count_announcements_at):
    hotel.create_reservation(arrival="2027-06-10")

    assert count_announcements_at("2027-06-10T12:01+02:00") == 0


def test_stay_with_planned_move_is_announced_in_its_first_unit(hotel, clock, run_job):
    reservation = hotel.create_reservation(arrival="2027-06-11", departure="2027-06-14")
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-12")
    clock.set_time("2027-06-11T08:00+02:00")

    run_job(announce_arrivals)

    notification = list_notifications(hotel.owner)[0]
    assert notification["title"] == "Arriving today: Lena Hoffmann, Unit A"
