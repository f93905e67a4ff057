from keyrack.core.fields import TIME_ZONE_IDS
from tests.support.clients import read_body


def test_country_has_default_currency_and_time_zone(anonymous):
    options = read_body(anonymous.get("/locale-options"))

    assert options["defaultsByCountry"]["SI"] == {"currency": "EUR", "timeZone": "Europe/Ljubljana"}


def test_names_follow_language(anonymous):
    options = read_body(anonymous.get("/locale-options", {"language": "sl"}))

    assert {"id": "Europe/Vienna", "city": "Dunaj", "countryCode": "AT"} in options["timeZones"]


def test_every_offered_time_zone_is_accepted(anonymous):
    options = read_body(anonymous.get("/locale-options"))

    assert {zone["id"] for zone in options["timeZones"]} <= TIME_ZONE_IDS
