from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select

from keyrack.models.nights import Night


def list_night_rows(database, reservation):
    query = select(Night.__table__).where(Night.reservation_id == reservation["id"])
    return database.execute(query.order_by(Night.date)).all()


def list_night_amounts(database, reservation):
    return [str(row.amount) for row in list_night_rows(database, reservation)]


def assert_nights_match(reservation, nights):
    night_count = (reservation.departure - reservation.arrival).days
    expected_dates = [reservation.arrival + timedelta(days=index) for index in range(night_count)]
    amounts = [night.amount for night in nights]

    assert [night.date for night in nights] == expected_dates
    assert nights[-1].unit_id == reservation.unit_id
    assert {night.sold for night in nights} == {reservation.status != "no_show"}
    assert sum(amounts) == reservation.total_price
    assert amounts == sorted(amounts, reverse=True)
    assert amounts[0] - amounts[-1] <= Decimal("0.01")
