from tests.support.feeds import (
    build_calendar,
    build_event,
    connect_feed,
    list_stay_dates,
    load_only_reservation,
)

CALENDAR = build_calendar(build_event("07-03", "07-05", "Reserved - Hélène Roux", "1@example.com"))


def sync_content(feed, content):
    feed.network.set_response(content=content)
    return feed.sync_now()


def test_line_folded_inside_a_character_keeps_the_name(hotel):
    sync_content(connect_feed(hotel), CALENDAR.replace(b"\xc3\xa8", b"\xc3\r\n \xa8"))

    assert load_only_reservation(hotel)["mainGuestName"] == "Hélène Roux"


def test_calendar_that_is_not_utf_8_is_reported(hotel):
    detail = sync_content(connect_feed(hotel), CALENDAR.decode().encode("cp1252"))

    assert detail["errorCode"] == "invalid_calendar"


def test_calendar_that_is_not_utf_8_keeps_the_stored_stays(hotel):
    feed = connect_feed(hotel)
    sync_content(feed, CALENDAR)

    sync_content(feed, build_calendar().replace(b"2.0", b"2.0\xe9"))
    feed.sync_repeatedly(3)

    assert list_stay_dates(hotel) == [("07-03", "07-05")]
