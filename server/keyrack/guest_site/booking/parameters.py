"""What a visitor has chosen so far. With no cookie, each step's URL carries all of it."""

import re
from datetime import date, timedelta
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints

from keyrack.core.fields import CalendarDate
from keyrack.guest_site.booking.public_page import PublicPage
from keyrack.guest_site.forms import FormState
from keyrack.pricing.default_prices import Party
from keyrack.pricing.extras import MAX_EXTRAS_PER_PROPERTY
from keyrack.reports.quotes.alternatives import StayRequest

MAX_STAY_NIGHT_COUNT = 60
MAX_ADULT_COUNT = 20
MAX_CHILD_COUNT = 8
MAX_CHILD_AGE = 17
MAX_UNITS_PER_ORDER = 8
MAX_EXTRA_QUANTITY = 9
DEFAULT_ADULT_COUNT = 2

ADULT_OPTIONS = [(count, count) for count in range(1, MAX_ADULT_COUNT + 1)]
CHILD_OPTIONS = [(count, count) for count in range(MAX_CHILD_COUNT + 1)]

CHOSEN_UNIT_PATTERN = re.compile(r"([0-9a-f]{32})-([1-9][0-9]?)-([0-9])")
CHOSEN_EXTRA_PATTERN = re.compile(r"([0-9a-f]{32})-([1-9])")
AGE_TEXTS = {str(age) for age in range(MAX_CHILD_AGE + 1)}

ShortText = Annotated[str, StringConstraints(max_length=40)]


class SearchQuery(BaseModel):
    """The values are text, so that a wrong one is shown in its form."""

    arrival: ShortText = ""
    departure: ShortText = ""
    adults: ShortText = str(DEFAULT_ADULT_COUNT)
    children: ShortText = "0"
    age: list[ShortText] = Field(default=[], max_length=MAX_CHILD_COUNT)

    @property
    def has_dates(self) -> bool:
        return bool(self.arrival or self.departure)


class SelectionQuery(SearchQuery):
    choice: str = Field(
        default="",
        max_length=40 * MAX_UNITS_PER_ORDER,
        description="`<listing id>-<adults>-<children>` for each unit, joined by `_`.",
    )
    extra: list[ShortText] = Field(
        default=[], max_length=MAX_EXTRAS_PER_PROPERTY, description="`<extra id>-<quantity>`."
    )


class SearchFields(BaseModel):
    arrival: CalendarDate
    departure: CalendarDate
    adults: int = Field(ge=1, le=MAX_ADULT_COUNT)
    children: int = Field(default=0, ge=0, le=MAX_CHILD_COUNT)


class ChosenUnit(NamedTuple):
    listing_id: UUID
    party: Party


class Selection(BaseModel):
    """It names no price and no particular unit of a listing. The server decides both."""

    stay: StayRequest
    units: list[ChosenUnit]
    quantities_by_extra_id: dict[UUID, int] = {}

    def encode_units(self) -> str:
        return "_".join(
            f"{listing_id.hex}-{party.adults}-{party.children}" for listing_id, party in self.units
        )

    def build_query(self) -> dict[str, object]:
        extras = [f"{key.hex}-{quantity}" for key, quantity in self.quantities_by_extra_id.items()]
        return build_search_query(self.stay) | {"choice": self.encode_units(), "extra": extras}


def select_listing(stay: StayRequest, listing_id: UUID) -> Selection:
    return Selection(stay=stay, units=[ChosenUnit(listing_id, stay.party)])


def build_search_query(stay: StayRequest) -> dict[str, object]:
    return {
        "arrival": stay.arrival,
        "departure": stay.departure,
        "adults": stay.adults,
        "children": stay.children or None,
        "age": stay.child_ages,
    }


def build_search_form(query: SearchQuery) -> FormState:
    values = {name: getattr(query, name) for name in SearchFields.model_fields}
    return FormState(values | {f"age{index}": age for index, age in enumerate(query.age)})


def parse_stay(public_page: PublicPage, form: FormState) -> StayRequest | None:
    """Return None and fill `form.errors` unless the page sells such a stay."""
    fields = form.validate_as(SearchFields)
    if fields is None:
        return None
    form.errors |= find_date_errors(public_page, fields.arrival, fields.departure)
    ages = []
    for name in (f"age{index}" for index in range(fields.children)):
        if form.values.get(name) in AGE_TEXTS:
            ages.append(int(form.values[name]))
        else:
            form.errors[name] = "booking.search.errors.age"
    return None if form.errors else StayRequest(**dict(fields), child_ages=tuple(ages))


def find_date_errors(public_page: PublicPage, arrival: date, departure: date) -> dict[str, str]:
    """Return the text key of each error, by field name."""
    if arrival < public_page.scope.get_today():
        return {"arrival": "booking.search.errors.past"}
    if arrival < public_page.earliest_arrival:
        return {"arrival": "booking.search.errors.notice"}
    if arrival > public_page.latest_arrival:
        return {"arrival": "booking.search.errors.horizon"}
    if departure <= arrival:
        return {"departure": "booking.search.errors.reversed"}
    if departure - arrival > timedelta(days=MAX_STAY_NIGHT_COUNT):
        return {"departure": "booking.search.errors.tooLong"}
    return {}


def parse_selection(public_page: PublicPage, query: SelectionQuery) -> Selection | None:
    """Return None unless `query` puts exactly its party in its units."""
    stay = parse_stay(public_page, build_search_form(query))
    if stay is None:
        return None
    units, ages = [], stay.child_ages
    for text in query.choice.split("_"):
        match = CHOSEN_UNIT_PATTERN.fullmatch(text)
        if match is None:
            return None
        child_count = int(match[3])
        units.append(
            ChosenUnit(UUID(match[1]), Party(int(match[2]), child_count, ages[:child_count]))
        )
        ages = ages[child_count:]
    adult_count = sum(unit.party.adults for unit in units)
    child_count = sum(unit.party.children for unit in units)
    if (adult_count, child_count) != (stay.adults, stay.children):
        return None
    matches = filter(None, map(CHOSEN_EXTRA_PATTERN.fullmatch, query.extra))
    quantities = {UUID(match[1]): int(match[2]) for match in matches}
    return Selection(stay=stay, units=units, quantities_by_extra_id=quantities)
