"""Parses an RRULE, and refuses one that dateutil would take seconds to evaluate."""

from calendar import monthrange
from collections.abc import Iterable
from datetime import MAXYEAR, datetime

from dateutil.rrule import rrulestr
from icalendar import vRecur

SUPPORTED_FREQUENCIES = ("DAILY", "WEEKLY", "MONTHLY", "YEARLY")
# The caller applies UNTIL, because dateutil refuses it unless its type matches DTSTART.
OMITTED_RULE_PARTS = ("UNTIL", "BYHOUR", "BYMINUTE", "BYSECOND")
MAX_RULE_LENGTH = 200
# Each date, including 29 February, falls on each weekday within this period.
CALENDAR_CYCLE_YEARS = 28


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
