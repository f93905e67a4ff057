from datetime import UTC, date, datetime

from keyrack.models.rates import DayRate
from tests.support.clients import read_body


def insert_day_rate(database, unit_id, iso_date, **overrides):
    updated_at = datetime(2027, 1, 1, tzinfo=UTC)
    day = date.fromisoformat(iso_date)
    database.add(DayRate(unit_id=unit_id, date=day, updated_at=updated_at, **overrides))
    database.commit()


def build_discount_body(hotel, *tiers, **fields):
    """Each of `tiers` is `(min_nights, pct)`."""
    items = [{"minNights": min_nights, "pct": pct} for min_nights, pct in tiers]
    return {"propertyId": hotel.id, "items": items, **fields}


def put_stay_discounts(hotel, *tiers, **fields):
    return hotel.owner.put("/stay-discounts", build_discount_body(hotel, *tiers, **fields))


def set_stay_discounts(hotel, *tiers):
    return read_body(put_stay_discounts(hotel, *tiers))["items"]


def set_party_prices(hotel, unit_id, **fields):
    """The rate includes 2 guests. A further adult adds 20, and a further child 10."""
    body = {"includedGuests": 2, "extraAdultPrice": "20", "extraChildPrice": "10", **fields}
    return read_body(hotel.owner.put(f"/units/{unit_id}", body))


def build_season_body(hotel, **fields):
    ranges = [{"from": "2027-07-01", "to": "2027-08-31"}]
    return {"propertyId": hotel.id, "name": "High season", "ranges": ranges, **fields}


def post_season(hotel, **fields):
    return hotel.owner.post("/seasons", build_season_body(hotel, **fields))


def create_season(hotel, **fields):
    return read_body(post_season(hotel, **fields))
