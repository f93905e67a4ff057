def list_quotes(hotel, **params):
    dates = {"arrival": "2027-06-10", "departure": "2027-06-12"}
    return hotel.load_resource("/availability", dates | params)["items"]
