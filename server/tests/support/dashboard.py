def load_dashboard(hotel, **params):
    return hotel.load_resource("/dashboard", params)


def read_guest_names(stays):
    return [stay["mainGuestName"] for stay in stays]
