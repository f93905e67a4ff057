"""A generated property with its units, channels and two years of day rates."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from random import Random

from sqlalchemy.orm import Session

from dev.server.sample_data.bulk_insert import copy_rows
from dev.server.sample_data.seasons import HIGH_SEASON_MONTHS, get_seasonal_price
from keyrack.accounts.users.passwords import PASSWORD_CONTEXT
from keyrack.core.context import get_system_time
from keyrack.core.dates import get_local_date, list_dates
from keyrack.core.encryption import Cipher
from keyrack.inventory.channels import COLLECTING_SITES, propose_site
from keyrack.models.channels import Channel
from keyrack.models.properties import Membership, Property, Role
from keyrack.models.rates import DayRate, Season
from keyrack.models.units import Unit, UnitGroup, UnitType
from keyrack.models.users import User

# Name, type, maximum guests, base price.
UNIT_TEMPLATES = (
    ("Lake Suite", UnitType.SUITE, 4, "160.00"),
    ("Room 1", UnitType.ROOM, 2, "85.00"),
    ("Room 2", UnitType.ROOM, 2, "85.00"),
    ("Room 3", UnitType.ROOM, 2, "85.00"),
    ("Room 4", UnitType.ROOM, 3, "95.00"),
    ("Studio", UnitType.STUDIO, 3, "110.00"),
    ("Attic", UnitType.APARTMENT, 4, "120.00"),
    ("Garden", UnitType.APARTMENT, 5, "140.00"),
    ("Chalet", UnitType.HOUSE, 6, "210.00"),
    ("Loft", UnitType.STUDIO, 2, "105.00"),
    ("Castle View", UnitType.ROOM, 2, "125.00"),
    ("Boathouse", UnitType.APARTMENT, 4, "175.00"),
)
# Each further building repeats the templates, so a large property has a group for each of them.
GROUP_NAMES_BY_BASE_PRICE = {
    Decimal("85.00"): "Doubles",
    Decimal("95.00"): "Triples",
    Decimal("105.00"): "Lofts",
    Decimal("110.00"): "Studios",
    Decimal("120.00"): "Attic apartments",
    Decimal("125.00"): "Castle view rooms",
    Decimal("140.00"): "Garden apartments",
    Decimal("160.00"): "Lake suites",
    Decimal("175.00"): "Boathouses",
    Decimal("210.00"): "Chalets",
}
PARTY_PRICES = {
    "included_guests": 2,
    "extra_adult_price": Decimal("20.00"),
    "extra_child_price": Decimal("10.00"),
}
RANGES_BY_SEASON = {
    "High season": [("07-01", "08-31")],
    "Shoulder season": [("05-01", "06-30"), ("09-01", "09-30")],
}
COMMISSION_PCT_BY_CHANNEL = {"Direct": 0, "Booking.com": 15, "Airbnb": 15.5, "Expedia": 18}


@dataclass(frozen=True)
class SampleProperty:
    session: Session
    random: Random
    cipher: Cipher
    now: datetime
    today: date
    owner: User
    property: Property
    units: list[Unit]
    channels: list[Channel]


def insert_user(session: Session, login: dict[str, str]) -> User:
    user = User(
        email=login["email"],
        display_name=login["displayName"],
        password_hash=PASSWORD_CONTEXT.hash(login["password"]),
        created_at=get_system_time(),
    )
    session.add(user)
    session.flush()
    return user


def insert_sample_property(
    session: Session, random: Random, cipher: Cipher, owner: User, name: str, *, unit_count: int
) -> SampleProperty:
    now = get_system_time()
    property = Property(
        name=name,
        country_code="SI",
        currency="EUR",
        time_zone="Europe/Ljubljana",
        first_steps_hidden=True,
        created_at=now,
    )
    property.stay_discount_nights, property.stay_discount_pcts = [7], [Decimal("10.00")]
    session.add(property)
    session.flush()
    units = [build_unit(property, index) for index in range(unit_count)]
    insert_unit_groups(session, units)
    channels = [
        Channel(
            property_id=property.id,
            name=name,
            commission_pct=pct,
            is_default=name == "Direct",
            site=propose_site(name),
            collects_payment=propose_site(name) in COLLECTING_SITES,
        )
        for name, pct in COMMISSION_PCT_BY_CHANNEL.items()
    ]
    session.add(Membership(user_id=owner.id, property_id=property.id, role=Role.OWNER))
    session.add_all([*units, *channels])
    session.flush()

    today = get_local_date(now, property.time_zone)
    sample = SampleProperty(session, random, cipher, now, today, owner, property, units, channels)
    insert_day_rates(sample)
    insert_seasons(sample)
    return sample


def build_unit(property: Property, index: int) -> Unit:
    building_index, template_index = divmod(index, len(UNIT_TEMPLATES))
    name, unit_type, max_guests, base_price = UNIT_TEMPLATES[template_index]
    return Unit(
        property_id=property.id,
        name=f"{name} B{building_index}" if building_index else name,
        type=unit_type,
        max_guests=max_guests,
        base_price=Decimal(base_price),
        sort_index=index,
        **(PARTY_PRICES if unit_type is UnitType.APARTMENT else {}),
    )


def insert_unit_groups(session: Session, units: list[Unit]) -> None:
    """Group the units that have the same base price."""
    units_by_price = defaultdict(list)
    for unit in units:
        units_by_price[unit.base_price].append(unit)
    for base_price, members in units_by_price.items():
        if len(members) > 1:
            name = GROUP_NAMES_BY_BASE_PRICE[base_price]
            group = UnitGroup(property_id=members[0].property_id, name=name)
            session.add(group)
            session.flush()
            for unit in members:
                unit.unit_group_id = group.id


def insert_seasons(sample: SampleProperty) -> None:
    year = sample.today.year
    for name, days in RANGES_BY_SEASON.items():
        ranges = [{"from": f"{year}-{first}", "to": f"{year}-{last}"} for first, last in days]
        sample.session.add(Season(property_id=sample.property.id, name=name, ranges=ranges))


def insert_day_rates(sample: SampleProperty) -> None:
    one_year = timedelta(days=365)
    rows = [
        {
            "unit_id": unit.id,
            "date": day,
            "price": get_seasonal_price(unit.base_price, day),
            "min_stay": 2 if day.month in HIGH_SEASON_MONTHS and unit.max_guests > 3 else None,
            "updated_at": sample.now,
            "updated_by": sample.owner.id,
        }
        for unit in sample.units
        for day in list_dates(sample.today - one_year, sample.today + one_year)
    ]
    copy_rows(sample.session, DayRate, rows)
