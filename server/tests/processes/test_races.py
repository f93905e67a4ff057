"""Writes race across two server processes. Each assertion holds for every interleaving."""

from random import Random

import pytest
from sqlalchemy import select

from keyrack.models.rates import DayRate
from keyrack.models.reservations import Reservation
from tests.processes.support import build_stay_dates
from tests.support.bulk_edit import post_bulk_edit
from tests.support.clients import read_body
from tests.support.feeds import build_airbnb_stay, build_calendar, build_feed_body
from tests.support.nights import assert_nights_match, list_night_rows

SEED = 20270610
ROUND_COUNT = 12


@pytest.fixture
def hotels(hotel, second_server):
    """The same property through each of the two processes."""
    return [hotel, second_server.bind_hotel(hotel)]


def get_outcome(response):
    return "success" if response.is_success else response.json()["code"]


def test_one_of_concurrent_edits_wins_and_the_others_conflict(hotel, hotels, executor):
    reservation = hotel.create_reservation()

    for round_index in range(ROUND_COUNT):
        edits = [
            executor.submit(editor.put_reservation, reservation, note=f"{round_index}.{index}")
            for index, editor in enumerate(hotels * 2)
        ]
        responses = sorted((edit.result() for edit in edits), key=get_outcome)
        reservation = hotel.reload_reservation(reservation)

        assert list(map(get_outcome, responses)) == ["success"] + ["version_conflict"] * 3
        assert reservation["note"] == responses[0].json()["note"]


def test_concurrent_relative_price_changes_all_apply(hotel, hotels, executor, database):
    changes = {"priceChangeAmount": "1"}
    edits = [executor.submit(post_bulk_edit, editor, changes) for editor in hotels * 10]

    assert {get_outcome(edit.result()) for edit in edits} == {"success"}
    assert database.scalar(select(DayRate.price).where(DayRate.unit_id == hotel.unit_a_id)) == 120


def prepare_competing_writes(hotel, cluster, feed, round_index):
    """Return five functions of a hotel. All but the bulk edit claim the same nights of unit A."""
    dates = build_stay_dates(2 * round_index)
    next_dates = build_stay_dates(2 * round_index + 1)
    moved_stay = hotel.create_reservation(unitId=hotel.unit_b_id, **dates)
    edited_stay = hotel.create_reservation(unitId=hotel.unit_b_id, **next_dates)
    feed_stay = build_airbnb_stay(**dates, number=f"HMAAAA{round_index:04}")
    cluster.publish_calendar(build_calendar(feed_stay))
    unit = {"unitId": hotel.unit_a_id}
    return {
        "booking": lambda hotel: hotel.post_reservation(**unit, **dates),
        "edit": lambda hotel: hotel.put_reservation(edited_stay, **unit, **dates),
        "move": lambda hotel: hotel.post_action(
            moved_stay, "move", **unit, fromDate=dates["arrival"]
        ),
        "feed_import": lambda hotel: hotel.owner.post(f"/calendar-feeds/{feed['id']}/sync"),
        "bulk_edit": lambda hotel: post_bulk_edit(hotel, {"price": "90"}, last_date="2027-08-31"),
    }


def test_competing_writes_sell_each_night_once(hotel, hotels, cluster, executor, database):
    random = Random(SEED)
    cluster.publish_calendar(build_calendar())
    feed = read_body(hotel.owner.post("/calendar-feeds", build_feed_body(hotel)))
    acknowledged_ids = set()

    for round_index in range(ROUND_COUNT):
        writes = prepare_competing_writes(hotel, cluster, feed, round_index)
        futures = {
            name: executor.submit(writes[name], random.choice(hotels))
            for name in random.sample(list(writes), len(writes))
        }
        claims = [futures[name].result() for name in ("booking", "edit", "move")]
        acknowledged_ids |= {claim.json()["id"] for claim in claims if claim.is_success}

        assert set(map(get_outcome, claims)) <= {"success", "overlap"}
        assert futures["bulk_edit"].result().is_success
        assert read_body(futures["feed_import"].result())["errorCode"] is None

    reservations = database.scalars(select(Reservation).filter_by(property_id=hotel.id)).all()
    winners = [item for item in reservations if str(item.unit_id) == hotel.unit_a_id]
    assert len({winner.arrival for winner in winners}) == len(winners) == ROUND_COUNT
    assert acknowledged_ids <= {str(winner.id) for winner in winners}
    for reservation in reservations:
        assert_nights_match(reservation, list_night_rows(database, {"id": reservation.id}))
