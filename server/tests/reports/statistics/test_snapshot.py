from tests.support.locks import race_requests
from tests.support.statistics import load_statistics

CHANGE_LOCKED_NIGHTS = "LOCK TABLE night; UPDATE night SET amount = 0"


def test_change_that_commits_during_the_request_is_not_counted(hotel, database):
    hotel.create_reservation(totalPrice="200.00")

    [statistics] = race_requests(database, CHANGE_LOCKED_NIGHTS, lambda: load_statistics(hotel))

    assert statistics["revenue"] == "200.00"
