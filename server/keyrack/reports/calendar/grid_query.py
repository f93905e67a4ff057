"""The query of the Calendar's grid. Its one row has the parts of the response as JSON text."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    CTE,
    JSON,
    ColumnElement,
    Date,
    FromClause,
    Integer,
    ScalarSelect,
    Select,
    Text,
    and_,
    bindparam,
    case,
    cast,
    func,
    or_,
    select,
    true,
)

from keyrack.billing.balance import IS_UNPAID
from keyrack.inventory.rate_table import (
    DEFAULT_RESTRICTIONS,
    EFFECTIVE_PRICE,
    EFFECTIVE_RESTRICTIONS,
)
from keyrack.models.blocks import Block
from keyrack.models.channels import CHANNEL_KIND, Channel
from keyrack.models.rates import DayRate
from keyrack.models.reservations import ACTIVE_STATUSES, Reservation, ReservationStatus
from keyrack.models.units import Unit, UnitGroup
from keyrack.reports.calendar.json_sql import (
    aggregate_json_array,
    build_constant,
    build_json_object,
)
from keyrack.reports.calendar.taken_nights import (
    DAY,
    FIRST_DATE,
    IS_BLOCK_IN_PERIOD,
    LAST_DATE,
    PERIOD,
    PROPERTY_ID,
    SEGMENT,
    TAKEN,
    UNTAKEN_NIGHTS,
    materialize_query,
    subtract_nights,
)

TODAY = bindparam("today", type_=Date)
CHANNEL = (
    select(
        Channel.id,
        Channel.name,
        CHANNEL_KIND.label("kind"),
        (func.row_number(type_=Integer).over(order_by=Channel.name) - 1).label("index"),
    )
    .where(Channel.property_id == PROPERTY_ID)
    .cte("property_channel")
)


def select_rates() -> FromClause:
    """The `prices`, `restrictions` and `closed_nights` of the enclosing query's Unit."""
    rate = (
        select(DayRate.date, cast(EFFECTIVE_PRICE, Text).label("price"), *EFFECTIVE_RESTRICTIONS)
        .where(DayRate.unit_id == Unit.id, DayRate.date.between(FIRST_DATE, LAST_DATE))
        .order_by(DayRate.date)
        .correlate(Unit)
        .lateral("rate")
    )
    restrictions = {to_camel(name): rate.c[name] for name in DEFAULT_RESTRICTIONS}
    is_restricted = or_(
        *(rate.c[name] != default for name, default in DEFAULT_RESTRICTIONS.items())
    )
    closed_nights = func.range_agg(func.daterange(rate.c.date, rate.c.date + 1))
    return select(
        func.array_agg(rate.c.date).label("dates"),
        func.array_agg(rate.c.price).label("prices"),
        aggregate_json_array(
            build_json_object({"date": rate.c.date} | restrictions), where=is_restricted
        ).label("restrictions"),
        closed_nights.filter(~rate.c.open).label("closed_nights"),
    ).lateral("rates")


def select_prices(rates: FromClause) -> ColumnElement[Any]:
    """One price per date, or null where the unit is out of service."""
    stored_price = rates.c.prices[func.array_position(rates.c.dates, DAY.c.date)]
    price = func.coalesce(stored_price, cast(Unit.base_price, Text))
    filled_prices = select(case((Unit.service_dates.contains(DAY.c.date), price))).correlate(
        Unit, rates
    )
    # Filling doubles the time of the rates, and a priced season does not need it.
    is_complete = and_(
        func.cardinality(rates.c.dates) > LAST_DATE - FIRST_DATE,
        Unit.service_dates.contains(PERIOD),
    )
    prices = case((is_complete, rates.c.prices), else_=func.array(filled_prices.scalar_subquery()))
    return func.array_to_json(prices, type_=JSON)


def select_stays() -> CTE:
    reservation = materialize_query(
        select(
            Reservation.id,
            Reservation.main_guest_name,
            Reservation.status,
            Reservation.arrival,
            Reservation.departure,
            Reservation.is_pinned,
            Reservation.group_id,
            Reservation.hold_until,
            Reservation.channel_id,
            IS_UNPAID.label("is_unpaid"),
        ).where(
            Reservation.property_id == PROPERTY_ID,
            Reservation.departure > FIRST_DATE,
            Reservation.arrival <= LAST_DATE,
        ),
        "period_reservation",
    )
    first_night = func.lower(SEGMENT.c.nights, type_=Date)
    stay = build_json_object(
        {
            "reservationId": reservation.c.id,
            "mainGuestName": reservation.c.main_guest_name,
            "status": reservation.c.status,
            "isActive": reservation.c.status.in_(ACTIVE_STATUSES),
            "arrival": reservation.c.arrival,
            "departure": reservation.c.departure,
            "firstNight": first_night,
            "lastNight": cast(func.upper(SEGMENT.c.nights) - 1, Date),
            "channelIndex": CHANNEL.c["index"],
        },
        {
            "isUnpaid": case((reservation.c.is_unpaid, true())),
            "isPinned": case((reservation.c.is_pinned, true())),
            "groupId": reservation.c.group_id,
            "holdUntil": reservation.c.hold_until,
        },
    )
    stays = (
        select(SEGMENT.c.unit_id, stay.label("json"))
        .join_from(SEGMENT, reservation, reservation.c.id == SEGMENT.c.reservation_id)
        .join(CHANNEL, CHANNEL.c.id == reservation.c.channel_id)
        .where(SEGMENT.c.nights.bool_op("&&")(PERIOD))
        .order_by(SEGMENT.c.unit_id, first_night)
    )
    return aggregate_by_unit(stays, "stays")


def select_blocks() -> CTE:
    null = build_constant("null")
    block = build_json_object(
        {
            "id": Block.id,
            "unitId": Block.unit_id,
            "from": Block.first_date,
            "to": Block.last_date,
            "reason": Block.reason,
            "note": Block.note,
            "channelName": func.coalesce(func.to_json(CHANNEL.c.name), null, type_=JSON),
            "channelKind": func.coalesce(func.to_json(CHANNEL.c.kind), null, type_=JSON),
        }
    )
    blocks = (
        select(Block.unit_id, block.label("json"))
        .outerjoin(CHANNEL, CHANNEL.c.id == Block.channel_id)
        .where(IS_BLOCK_IN_PERIOD)
        .order_by(Block.unit_id, Block.first_date, Block.last_date.desc(), Block.id)
    )
    return aggregate_by_unit(blocks, "blocks")


def select_overdue_stays() -> CTE:
    stay = build_json_object(
        {
            "reservationId": Reservation.id,
            "mainGuestName": Reservation.main_guest_name,
            "departure": Reservation.departure,
        }
    )
    stays = (
        select(Reservation.unit_id, stay.label("json"))
        .where(
            Reservation.property_id == PROPERTY_ID,
            Reservation.status == ReservationStatus.CHECKED_IN,
            Reservation.departure < TODAY,
        )
        .order_by(Reservation.unit_id, Reservation.departure)
    )
    return aggregate_by_unit(stays, "overdue_stays")


def aggregate_by_unit(items: Select[*tuple[Any, ...]], name: str) -> CTE:
    """`items` selects `unit_id` and `json`, and is ordered by `unit_id` first."""
    item = items.subquery()
    json_array = aggregate_json_array(item.c.json)
    query = select(item.c.unit_id, json_array.label("json")).group_by(item.c.unit_id)
    return materialize_query(query, name)


def select_units() -> CTE:
    rates = select_rates()
    empty_array = build_constant("[]")
    lists = [select_stays(), select_blocks(), select_overdue_stays()]
    unit = build_json_object(
        {
            "id": Unit.id,
            "name": Unit.name,
            "maxGuests": Unit.max_guests,
            "basePrice": Unit.base_price,
            "prices": select_prices(rates),
            "restrictions": rates.c.restrictions,
            **{to_camel(cte.name): func.coalesce(cte.c.json, empty_array) for cte in lists},
        },
        {"unitGroupId": Unit.unit_group_id},
    )
    free_nights = subtract_nights(UNTAKEN_NIGHTS, rates.c.closed_nights)
    query = select(
        unit.label("json"), Unit.unit_group_id, Unit.sort_index, free_nights.label("free_nights")
    ).select_from(Unit)
    for cte in [TAKEN, *lists]:
        query = query.outerjoin(cte, cte.c.unit_id == Unit.id)
    return (
        query.join(rates, true())
        .where(Unit.property_id == PROPERTY_ID, Unit.service_dates.overlaps(PERIOD))
        .order_by(Unit.sort_index)
        .cte("calendar_unit")
    )


def select_unit_groups(unit: CTE) -> Select[str]:
    group = (
        select(
            unit.c.unit_group_id.label("id"),
            func.min(unit.c.sort_index).label("sort_index"),
            func.array_agg(unit.c.free_nights).label("free_nights"),
        )
        .group_by(unit.c.unit_group_id)
        .subquery("calendar_group")
    )
    member = func.unnest(group.c.free_nights).table_valued("nights").render_derived("member")
    free_count = (
        select(func.count())
        .where(member.c.nights.bool_op("@>")(DAY.c.date))
        .correlate_except(member)
        .scalar_subquery()
    )
    free_counts = func.array(select(free_count).select_from(DAY).scalar_subquery())
    unit_group = build_json_object(
        {"freeUnitCounts": free_counts}, {"id": group.c.id, "name": UnitGroup.name}
    )
    return (
        select(unit_group.label("json"))
        .outerjoin_from(group, UnitGroup, UnitGroup.id == group.c.id)
        .order_by(group.c.id.is_(None), group.c.sort_index)
    )


def select_json_array(items: Select[str]) -> ScalarSelect[str]:
    return select(cast(aggregate_json_array(items.subquery().c[0]), Text)).scalar_subquery()


def build_grid_query() -> Select[str, str, str]:
    unit = select_units()
    channel = build_json_object({"name": CHANNEL.c.name, "kind": CHANNEL.c.kind})
    return select(
        select_json_array(select(channel.label("json")).order_by(CHANNEL.c["index"])),
        select_json_array(select_unit_groups(unit)),
        select_json_array(select(unit.c.json)),
    )


# Built once, because building it takes longer than running it for a small property.
GRID_QUERY = build_grid_query()
