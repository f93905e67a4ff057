"""The dates of a VEVENT, with its recurrences."""

from calendar import monthrange
from collections.abc import Iterable
from datetime import MAXYEAR, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.rrule import rrulestr
from icalendar import Event, vDDDLists, vRecur

from keyrack.core.night_ranges import NightRange

RECURRENCE_HORIZON = timedelta(days=366)
# Past occurrences count too, so a daily rule may have started about 50 years ago.
MAX_OCCURRENCE_COUNT = 20_000
SUPPORTED_FREQUENCIES = ("DAILY", "WEEKLY", "MONTHLY", "YEARLY")
# The caller applies UNTIL, because dateutil refuses it unless its type matches DTSTART.
OMITTED_RULE_PARTS = ("UNTIL", "BYHOUR", "BYMINUTE", "BYSECOND")
MAX_RULE_LENGTH = 200
# Each date, including 29 February, falls on each weekday within this period.
CALENDAR_CYCLE_YEARS = 28


def get_property_date(value: date, time_zone: ZoneInfo) -> date:
    """A DATE never changes with the time zone, and a floating time is the property's own."""
    if not isinstance(value, datetime):
        return value
    return value.astimezone(time_zone).date() if value.tzinfo else value.date()


def get_occurrence_start(value: date, first_start: date) -> date:
    """Outlook names an all-day occurrence by its midnight in the calendar's own time zone."""
    is_all_day = not isinstance(first_start, datetime)
    if is_all_day and isinstance(value, datetime) and value.time() == time.min:
        return value.date()
    return value


def is_recurring(event: Event) -> bool:
    return any(name in event for name in ("RRULE", "RDATE", "RECURRENCE-ID"))


def list_occurrences(
    event: Event, replaced_starts: list[date], time_zone: ZoneInfo, today: date
) -> list[NightRange]:
    """Omit `replaced_starts`. An occurrence that ends on its start date has an empty range."""
    first_start = event.start
    duration = event.end - first_start
    if duration < timedelta(0):
        raise ValueError("DTEND is before DTSTART.")
    # The parser's timeout is checked only between events, so the work of one has to be bounded.
    if len(event.rrules) > 1:
        raise ValueError("The event has more than one RRULE.")
    starts = [first_start]
    starts += [get_occurrence_start(item, first_start) for item in list_date_values(event, "RDATE")]
    for rule in event.rrules:
        starts += expand_rule(rule, first_start, time_zone, today + RECURRENCE_HORIZON)
    excluded_dates = {
        get_property_date(get_occurrence_start(value, first_start), time_zone)
        for value in [*list_date_values(event, "EXDATE"), *replaced_starts]
    }
    ranges = {
        NightRange(
            get_property_date(start, time_zone), get_property_date(start + duration, time_zone)
        )
        for start in starts
    }
    return sorted(dates for dates in ranges if dates.arrival not in excluded_dates)


def list_date_values(event: Event, property_name: str) -> list[date]:
    """Read all EXDATE or RDATE lines, and skip those that are invalid."""
    lines = event.get(property_name, [])
    return [
        value.dt
        for line in (lines if isinstance(lines, list) else [lines])
        if isinstance(line, vDDDLists)
        for value in line.dts
        if isinstance(value.dt, date)
    ]


def expand_rule(rule: vRecur, first_start: date, time_zone: ZoneInfo, horizon: date) -> list[date]:
    # An all-day rule can have its UNTIL in UTC, and then that date is meant.
    until_zone = time_zone if isinstance(first_start, datetime) else ZoneInfo("UTC")
    until_dates = [get_property_date(until, until_zone) for until in rule.get("UNTIL", [])]
    last_date = min([horizon, *until_dates])
    if not isinstance(first_start, datetime):
        first_start = datetime.combine(first_start, time.min)

    starts: list[date] = []
    for start in parse_rule(rule, first_start):
        if get_property_date(start, time_zone) > last_date:
            break
        if len(starts) == MAX_OCCURRENCE_COUNT:
            raise ValueError(f"RRULE has more than {MAX_OCCURRENCE_COUNT} occurrences.")
        starts.append(start)
    return starts


def parse_rule(rule: vRecur, first_start: datetime) -> Iterable[datetime]:
    if rule["FREQ"][0] not in SUPPORTED_FREQUENCIES or rule.get("INTERVAL", [1])[0] < 1:
        raise ValueError("RRULE must repeat at an interval of at least one day.")
    parts = {name: value for name, value in rule.items() if name not in OMITTED_RULE_PARTS}
    rule_text = vRecur(parts).to_ical().decode()  # type: ignore[no-untyped-call]
    if len(rule_text) > MAX_RULE_LENGTH:
        raise ValueError(f"RRULE has more than {MAX_RULE_LENGTH} characters.")
    if not has_occurrence(rule_text, first_start):
        raise ValueError(f"RRULE has no occurrence within {CALENDAR_CYCLE_YEARS} years.")
    starts: Iterable[datetime] = rrulestr(rule_text, dtstart=first_start)
    return starts


def has_occurrence(rule_text: str, first_start: datetime) -> bool:
    """dateutil ends a search without a match only in MAXYEAR, even if the rule has UNTIL.

    The rule is therefore tried from a year near MAXYEAR that has the calendar of `first_start`.
    """
    # February's first weekday and length determine a year's calendar.
    february = monthrange(first_start.year, 2)
    years = range(MAXYEAR - CALENDAR_CYCLE_YEARS, 0, -1)
    trial_year = next(year for year in years if monthrange(year, 2) == february)
    return any(rrulestr(rule_text, dtstart=first_start.replace(year=trial_year)))
