def load_calendar(hotel, first_date="2027-06-10", last_date="2027-06-13"):
    return hotel.load_resource("/calendar", {"from": first_date, "to": last_date})


def build_move_query(reservation, **fields):
    """Drop the arrival night where it is, unless `fields` overrides it."""
    return {
        "reservationId": reservation["id"],
        "unitId": reservation["unitId"],
        "night": reservation["arrival"],
        "targetNight": reservation["arrival"],
        **fields,
    }
