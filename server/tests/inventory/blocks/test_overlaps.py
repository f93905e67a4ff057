from datetime import date

import pytest
from sqlalchemy import update

from keyrack.models.blocks import Block
from tests.support.blocks import build_block_body, create_block
from tests.support.calendar import load_calendar
from tests.support.clients import read_body, read_error


def list_periods(hotel):
    units = load_calendar(hotel, "2027-06-01", "2027-06-30")["units"]
    return [(block["from"], block["to"]) for unit in units for block in unit["blocks"]]


def post_block(hotel, *dates, **fields):
    return hotel.owner.post("/blocks", build_block_body(hotel, *dates, **fields))


def change_stored_block(database, block, **values):
    database.execute(update(Block).filter_by(id=block["id"]).values(values))
    database.commit()


def test_block_absorbs_every_block_of_its_reason_that_it_overlaps(hotel):
    create_block(hotel, "2027-06-10", "2027-06-12")
    create_block(hotel, "2027-06-15", "2027-06-18")

    create_block(hotel, "2027-06-12", "2027-06-15")

    assert list_periods(hotel) == [("2027-06-10", "2027-06-18")]


@pytest.mark.parametrize(
    ("second_note", "expected_note"),
    [("Tiles", "Shower\nTiles"), ("Shower", "Shower"), ("", "Shower")],
)
def test_merged_block_keeps_each_note_once(hotel, second_note, expected_note):
    create_block(hotel, note="Shower")

    assert create_block(hotel, note=second_note)["note"] == expected_note


def test_extended_block_absorbs_the_next_one(hotel):
    block = create_block(hotel, "2027-06-10", "2027-06-11")
    create_block(hotel, "2027-06-14", "2027-06-16")

    read_body(hotel.owner.put(f"/blocks/{block['id']}", {"to": "2027-06-14"}))

    assert list_periods(hotel) == [("2027-06-10", "2027-06-16")]


def test_overlap_with_another_reason_is_refused(hotel):
    create_block(hotel, "2027-06-10", "2027-06-12")

    response = post_block(hotel, "2027-06-12", "2027-06-14", reason="own_use")

    assert read_error(response) == (422, "block_overlap")
    assert list_periods(hotel) == [("2027-06-10", "2027-06-12")]


def test_merge_that_would_truncate_a_note_is_refused(hotel):
    create_block(hotel, note="a" * 150)

    assert read_error(post_block(hotel, note="b" * 150)) == (422, "block_overlap")


def test_merge_beyond_the_longest_block_is_refused(hotel):
    create_block(hotel, "2027-06-10", "2029-06-10")

    assert read_error(post_block(hotel, "2029-06-10", "2031-06-10")) == (422, "block_overlap")


def test_adjacent_blocks_stay_apart(hotel):
    create_block(hotel, "2027-06-10", "2027-06-11")

    create_block(hotel, "2027-06-12", "2027-06-13")

    assert list_periods(hotel) == [("2027-06-10", "2027-06-11"), ("2027-06-12", "2027-06-13")]


def test_block_of_another_unit_stays_apart(hotel):
    create_block(hotel)

    create_block(hotel, unitId=hotel.unit_b_id)

    assert len(list_periods(hotel)) == 2


def test_block_of_a_channel_is_not_absorbed(hotel, database):
    change_stored_block(database, create_block(hotel), channel_id=hotel.find_channel_id("Airbnb"))

    create_block(hotel, "2027-06-11", "2027-06-14")

    assert list_periods(hotel) == [("2027-06-10", "2027-06-11"), ("2027-06-11", "2027-06-14")]


def test_block_that_was_stored_with_an_overlap_can_be_annotated(hotel, database):
    create_block(hotel, "2027-06-10", "2027-06-11")
    block = create_block(hotel, "2027-06-12", "2027-06-13", reason="own_use")
    change_stored_block(database, block, first_date=date(2027, 6, 11))

    response = hotel.owner.put(f"/blocks/{block['id']}", {"note": "Family"})

    assert read_body(response)["note"] == "Family"


def test_affected_records_include_the_blocks_with_their_channels(hotel, database):
    channel_block = create_block(hotel, "2027-06-09", "2027-06-10")
    change_stored_block(database, channel_block, channel_id=hotel.find_channel_id("Airbnb"))
    own_block = create_block(hotel, "2027-06-11", "2027-06-12")
    create_block(hotel, "2027-06-13", "2027-06-14")

    body = read_body(hotel.owner.get("/blocks/affected-reservations", build_block_body(hotel)))

    channel_fields = {"channelName": "Airbnb", "channelKind": "airbnb"}
    assert body["blocks"] == [channel_block | channel_fields, own_block]
