def list_guest_names(hotel, params=None):
    return [item["mainGuestName"] for item in hotel.load_resource("/reservations", params)["items"]]
