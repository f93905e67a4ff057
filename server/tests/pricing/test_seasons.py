from keyrack.pricing.seasons import MAX_SEASONS_PER_PROPERTY
from tests.support.bulk_edit import build_ranges
from tests.support.clients import read_error, read_field_errors
from tests.support.rates import create_season, post_season


def test_season_is_listed_with_its_ranges(hotel):
    ranges = build_ranges(("2027-05-01", "2027-06-30"), ("2027-09-01", "2027-09-30"))

    season = create_season(hotel, name="Shoulder", ranges=ranges)

    expected = {"id": season["id"], "name": "Shoulder", "ranges": ranges}
    assert hotel.load_resource("/seasons")["items"] == [expected]


def test_deleted_season_is_not_listed(hotel):
    hotel.owner.delete(f"/seasons/{create_season(hotel)['id']}").raise_for_status()

    assert hotel.load_resource("/seasons")["items"] == []


def test_duplicate_name_is_refused(hotel):
    create_season(hotel, name="Summer")

    assert read_field_errors(post_season(hotel, name="summer")) == {"name": "duplicate_name"}


def test_season_of_more_than_366_days_is_refused(hotel):
    ranges = build_ranges(("2027-01-01", "2027-12-31"), ("2028-01-01", "2028-01-02"))

    assert read_field_errors(post_season(hotel, ranges=ranges)) == {"ranges": "period_too_long"}


def test_season_beyond_the_limit_is_refused(hotel):
    for index in range(MAX_SEASONS_PER_PROPERTY):
        create_season(hotel, name=f"Season {index}")

    assert read_error(post_season(hotel)) == (422, "season_limit_reached")
