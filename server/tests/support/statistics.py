JUNE = {"from": "2027-06-01", "to": "2027-06-30"}


def load_statistics(hotel, first_date=JUNE["from"], last_date=JUNE["to"]):
    return hotel.load_resource("/stats", {"from": str(first_date), "to": str(last_date)})
