from datetime import date, timedelta

from tests.integrations.imports.support import import_records
from tests.support.hotel import create_hotel

JUNE = {"from": "2027-06-01", "to": "2027-06-30"}
JULY = {"from": "2027-07-01", "to": "2027-07-31"}


def load_statistics(hotel, first_date=JUNE["from"], last_date=JUNE["to"]):
    return hotel.load_resource("/stats", {"from": str(first_date), "to": str(last_date)})


def load_breakdown(hotel, **params):
    return hotel.load_resource("/stats/breakdown", JUNE | params)


def load_figure_rows(hotel, **params):
    return hotel.load_resource("/stats/rows", JUNE | params)


def load_pace(hotel, **params):
    return hotel.load_resource("/stats/pace", JULY | params)


def build_stay_row(arrival, night_count=2, booked_on="", cancelled_on=None, unit="Unit A"):
    """An import row at 100 a night. `cancelled_on=""` makes a cancellation without a date."""
    return {
        "Guest": f"Guest of {unit} on {arrival}",
        "Unit": unit,
        "Arrival": str(arrival),
        "Departure": str(date.fromisoformat(str(arrival)) + timedelta(days=night_count)),
        "Price": 100 * night_count,
        "Status": "confirmed" if cancelled_on is None else "cancelled",
        "Booked on": str(booked_on),
        "Cancellation date": str(cancelled_on or ""),
    }


def import_stay(hotel, *args, **fields):
    return import_records(hotel, build_stay_row(*args, **fields))


def create_hotel_with_rooms(owner, unit_count):
    units = [
        {"name": f"Room {index}", "maxGuests": 2, "basePrice": 100} for index in range(unit_count)
    ]
    return create_hotel(owner, units=units)
