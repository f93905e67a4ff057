def load_calendar(hotel, first_date="2027-06-10", last_date="2027-06-13"):
    return hotel.load_resource("/calendar", {"from": first_date, "to": last_date})


def load_months(hotel, day="2027-06-10"):
    return hotel.load_resource("/calendar/months", {"date": day})["items"]


def list_bars(hotel):
    return [
        (unit["name"], stay["firstNight"], stay["lastNight"])
        for unit in load_calendar(hotel)["units"]
        for stay in unit["stays"]
    ]


def build_swap_query(reservation, unit_id, **fields):
    """Drop the arrival night on `unit_id`, unless `fields` overrides it."""
    drop = {"reservationId": reservation["id"], "night": reservation["arrival"], "unitId": unit_id}
    return drop | fields


def build_move_query(reservation, **fields):
    """Drop the arrival night where it is, unless `fields` overrides it."""
    query = build_swap_query(reservation, reservation["unitId"], targetNight=reservation["arrival"])
    return query | fields


def build_swap_body(reservation, *other_reservations, **fields):
    stays = [
        {"reservationId": item["id"], "version": item["version"]}
        for item in (reservation, *other_reservations)
    ]
    return build_swap_query(reservation, other_reservations[0]["unitId"], stays=stays) | fields
