"""The query of the Calendar's grid. Its one row has most of the response as JSON text."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    CTE,
    JSON,
    ColumnElement,
    Date,
    FromClause,
    Integer,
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
    union_all,
)

from keyrack.billing.balance import IS_UNPAID
from keyrack.inventory.rate_table import (
    DEFAULT_RESTRICTIONS,
    EFFECTIVE_PRICE,
    EFFECTIVE_RESTRICTIONS,
)
from keyrack.models.blocks import Block
from keyrack.models.channels import CHANNEL_KIND, Channel
from keyrack.models.nights import Night
from keyrack.models.rates import DayRate
from keyrack.models.reservations import (
    ACTIVE_STATUSES,
    MAX_NIGHT_COUNT,
    Reservation,
    ReservationStatus,
)
from keyrack.models.units import Unit, UnitGroup
from keyrack.reports.calendar.json_sql import (
    JsonItems,
    aggregate_json_items,
    build_constant,
    build_json_object,
)
from keyrack.reports.calendar.period_sql import (
    BLOCKED_MASK,
    DAY,
    FIRST_DATE,
    IS_BLOCK_IN_PERIOD,
    IS_OWN_RATE_IN_PERIOD,
    LAST_DATE,
    PERIOD,
    PROPERTY_ID,
    UNIT_DAYS_QUERY,
    build_night_mask,
    build_range_mask,
    materialize_query,
)

NULL = build_constant("null")
QUOTE = build_constant('"')
TODAY = bindparam("today", type_=Date)
CHANNEL = materialize_query(
    select(Channel.id, Channel.name, CHANNEL_KIND.label("kind"))
    .where(Channel.property_id == PROPERTY_ID)
    .order_by(Channel.name),
    "property_channel",
)
IS_ALWAYS_IN_SERVICE = Unit.service_dates.contains(PERIOD)


def select_rates() -> FromClause:
    """Aggregate the stored rates of the enclosing query's Unit."""
    rate = (
        select(DayRate.date, EFFECTIVE_PRICE.label("price"), *EFFECTIVE_RESTRICTIONS)
        .where(IS_OWN_RATE_IN_PERIOD)
        .order_by(DayRate.date)
        .correlate(Unit)
        .lateral("rate")
    )
    restrictions = {to_camel(name): rate.c[name] for name in DEFAULT_RESTRICTIONS}
    is_restricted = or_(
        *(rate.c[name] != default for name, default in DEFAULT_RESTRICTIONS.items())
    )
    restriction = build_json_object({"date": rate.c.date} | restrictions)
    prices = func.string_agg(cast(rate.c.price, Text), build_constant('","'))
    return select(
        func.count().label("day_count"),
        func.concat(QUOTE, prices, QUOTE, type_=JsonItems).label("prices"),
        aggregate_json_items(restriction).filter(is_restricted).label("restrictions"),
        func.bit_or(build_night_mask(rate.c.date)).filter(~rate.c.open).label("closed_mask"),
    ).lateral("rates")


def build_prices(rates: FromClause) -> ColumnElement[Any]:
    """One price per date, or null where the unit is out of service."""
    day = UNIT_DAYS_QUERY.order_by(DAY.c.date).lateral("unit_day")
    price = case(
        (Unit.service_dates.contains(day.c.date), QUOTE + cast(day.c.price, Text) + QUOTE),
        else_=NULL,
    )
    filled_prices = select(aggregate_json_items(price)).correlate(Unit).scalar_subquery()
    # Filling takes as long as reading the rates, and a priced season does not need it.
    is_complete = and_(rates.c.day_count > LAST_DATE - FIRST_DATE, IS_ALWAYS_IN_SERVICE)
    return case((is_complete, rates.c.prices), else_=filled_prices)


def select_segments() -> FromClause:
    """Each row is a run of consecutive nights that a reservation holds in a unit."""
    # One night beyond each end of the period shows whether a stay continues there.
    span = (
        select(
            Night.unit_id,
            Night.reservation_id,
            func.min(Night.date).label("first_night"),
            func.max(Night.date).label("last_night"),
            (func.max(Night.date) - func.min(Night.date) >= func.count()).label("has_gap"),
        )
        .where(Night.property_id == PROPERTY_ID, Night.date.between(FIRST_DATE - 1, LAST_DATE + 1))
        .group_by(Night.unit_id, Night.reservation_id)
        .cte("span")
    )
    # Ranges take three times as long, and only a stay that returns to a unit needs them.
    run = (
        select(func.unnest(func.range_agg(func.daterange(Night.date, Night.date + 1))).label("run"))
        .where(
            Night.reservation_id == span.c.reservation_id,
            Night.unit_id == span.c.unit_id,
            Night.date.between(span.c.first_night, span.c.last_night),
        )
        .correlate(span)
        .lateral("runs")
    )
    keys = (span.c.unit_id, span.c.reservation_id)
    return union_all(
        select(*keys, span.c.first_night, span.c.last_night).where(~span.c.has_gap),
        select(*keys, func.lower(run.c.run), func.upper(run.c.run) - 1)
        .join_from(span, run, true())
        .where(span.c.has_gap),
    ).subquery("segment")


def select_stays() -> CTE:
    segment = select_segments()
    reservation = (
        select(
            *Reservation.__table__.c["id", "main_guest_name", "status", "arrival", "departure"],
            *Reservation.__table__.c["is_pinned", "group_id", "hold_until", "channel_id"],
            IS_UNPAID.label("is_unpaid"),
        )
        .where(
            Reservation.property_id == PROPERTY_ID,
            Reservation.departure.between(FIRST_DATE + 1, LAST_DATE + MAX_NIGHT_COUNT),
            Reservation.arrival <= LAST_DATE,
        )
        .subquery("period_reservation")
    )
    channel_ids = func.array(select(CHANNEL.c.id).scalar_subquery())
    channel_number = func.array_position(channel_ids, reservation.c.channel_id, type_=Integer)
    stay = build_json_object(
        {
            "reservationId": reservation.c.id,
            "mainGuestName": reservation.c.main_guest_name,
            "status": reservation.c.status,
            "isActive": reservation.c.status.in_(ACTIVE_STATUSES),
            "arrival": reservation.c.arrival,
            "departure": reservation.c.departure,
            "firstNight": segment.c.first_night,
            "lastNight": segment.c.last_night,
            "channelIndex": channel_number - 1,
        },
        {
            "isUnpaid": reservation.c.is_unpaid,
            "isPinned": reservation.c.is_pinned,
            "groupId": reservation.c.group_id,
            "holdUntil": reservation.c.hold_until,
        },
    )
    is_in_period = and_(segment.c.last_night >= FIRST_DATE, segment.c.first_night <= LAST_DATE)
    stays = (
        select(
            segment.c.unit_id,
            case((is_in_period, stay)).label("json"),
            build_range_mask(segment.c.first_night, segment.c.last_night).label("mask"),
        )
        # A full join is never a nested loop, which is quadratic if the planner expects one row.
        .join_from(segment, reservation, reservation.c.id == segment.c.reservation_id, full=True)
        .order_by(segment.c.unit_id, segment.c.first_night)
    )
    return aggregate_by_unit(stays, "stays")


def select_blocks() -> CTE:
    block = build_json_object(
        {
            "id": Block.id,
            "unitId": Block.unit_id,
            "from": Block.first_date,
            "to": Block.last_date,
            "reason": Block.reason,
            "note": Block.note,
            "channelName": func.coalesce(func.to_json(CHANNEL.c.name), NULL, type_=JSON),
            "channelKind": func.coalesce(func.to_json(CHANNEL.c.kind), NULL, type_=JSON),
        }
    )
    blocks = (
        select(Block.unit_id, block.label("json"), BLOCKED_MASK.label("mask"))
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
    """`items` selects `unit_id`, `json` and optionally `mask`, and is ordered by `unit_id`."""
    item = items.subquery()
    query = select(item.c.unit_id, aggregate_json_items(item.c.json).label("json"))
    if "mask" in item.c:
        query = query.add_columns(func.bit_or(item.c.mask).label("mask"))
    return materialize_query(query.group_by(item.c.unit_id), name)


def build_free_mask(*taken_masks: ColumnElement[int]) -> ColumnElement[int]:
    """The nights on which Unit is in service, except those of `taken_masks`, which can be null."""
    service_mask = (
        select(func.bit_or(build_night_mask(DAY.c.date)))
        .where(Unit.service_dates.contains(DAY.c.date))
        .correlate(Unit)
    )
    mask: ColumnElement[int] = case(
        (IS_ALWAYS_IN_SERVICE, build_range_mask(FIRST_DATE, LAST_DATE)),
        else_=service_mask.scalar_subquery(),
    )
    for taken_mask in taken_masks:
        mask = mask.bitwise_and(func.coalesce(taken_mask, 0).bitwise_not())
    return mask


def select_units() -> FromClause:
    rates, stays, blocks = select_rates(), select_stays(), select_blocks()
    lists = [stays, blocks, select_overdue_stays()]
    unit = build_json_object(
        {
            "id": Unit.id,
            "name": Unit.name,
            "maxGuests": Unit.max_guests,
            "basePrice": Unit.base_price,
            "prices": build_prices(rates),
            "restrictions": rates.c.restrictions,
            **{to_camel(cte.name): cte.c.json for cte in lists},
        },
        {"unitGroupId": Unit.unit_group_id},
    )
    free_mask = build_free_mask(stays.c.mask, blocks.c.mask, rates.c.closed_mask)
    query = select(
        unit.label("json"),
        func.json_build_array(UnitGroup.id, UnitGroup.name, free_mask).label("free_nights"),
    ).outerjoin_from(Unit, UnitGroup)
    for cte in lists:
        query = query.outerjoin(cte, cte.c.unit_id == Unit.id)
    return (
        query.join(rates, true())
        .where(Unit.property_id == PROPERTY_ID, Unit.service_dates.overlaps(PERIOD))
        .order_by(Unit.sort_index)
        .subquery("calendar_unit")
    )


def build_grid_query() -> Select[str, str, Any]:
    """Select the items of `channels` and `units`, and each unit's group id, group name and mask."""
    unit = select_units()
    channel = build_json_object({"name": CHANNEL.c.name, "kind": CHANNEL.c.kind})
    return select(
        select(aggregate_json_items(channel)).scalar_subquery(),
        aggregate_json_items(unit.c.json),
        func.json_agg(unit.c.free_nights),
    )


GRID_QUERY = build_grid_query()
