def load_dashboard(hotel, **params):
    return hotel.load_resource("/dashboard", params)


def list_names(stays):
    return [stay["mainGuestName"] for stay in stays]
