from sqlalchemy import select

from keyrack.models.rates import DayRate
from tests.support.clients import read_body


def build_bulk_edit_body(hotel, changes, first_date="2027-07-01", last_date="2027-07-01", **fields):
    """Unit A on Thursday 1 July, unless the arguments override it."""
    return {
        "propertyId": hotel.id,
        "unitIds": [hotel.unit_a_id],
        "from": first_date,
        "to": last_date,
        "changes": changes,
        **fields,
    }


def post_bulk_edit(hotel, changes, **fields):
    return hotel.owner.post("/bulk-edit", build_bulk_edit_body(hotel, changes, **fields))


def apply_bulk_edit(hotel, changes, **fields):
    return read_body(post_bulk_edit(hotel, changes, **fields))


def preview_bulk_edit(hotel, changes, **fields):
    body = build_bulk_edit_body(hotel, changes, **fields)
    return read_body(hotel.owner.post("/bulk-edit/preview", body))


def list_day_rates(database):
    return database.execute(select(DayRate.__table__).order_by(DayRate.date, DayRate.price)).all()


def list_prices(database):
    return [str(day_rate.price) for day_rate in list_day_rates(database)]


def post_undo(hotel, edit, **options):
    return hotel.owner.post(f"/bulk-edit/{edit['id']}/undo", **options)


def undo_bulk_edit(hotel, edit):
    return read_body(post_undo(hotel, edit))


def build_ranges(*dates):
    return [{"from": first_date, "to": last_date} for first_date, last_date in dates]


def select_ranges(*dates):
    """Return the fields of `build_bulk_edit_body` that replace `from` and `to` with `ranges`."""
    return {"first_date": None, "last_date": None, "ranges": build_ranges(*dates)}
