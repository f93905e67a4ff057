"""What needs attention today. One query finds the items, and the ids of their stays."""

from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    ColumnElement,
    Label,
    Text,
    and_,
    cast,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import QueryableAttribute

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.registration import is_registration_enabled
from keyrack.billing.balance import IS_REFUND_DUE, IS_UNPAID
from keyrack.core.database import match_any_row
from keyrack.integrations.eturizem.cancellations import IS_WAITING_CANCELLATION
from keyrack.models.blocks import Block
from keyrack.models.feeds import (
    CalendarFeed,
    EmptyCalendarQuestion,
    EventStatus,
    FeedEvent,
    match_open_double_bookings,
)
from keyrack.models.guests import Guest, RegistrationStatus
from keyrack.models.nights import Night
from keyrack.models.properties import Property
from keyrack.models.registration import GuestRecord
from keyrack.models.reservations import (
    ACTIVE_STATUSES,
    IS_BOOKING_REQUEST,
    Reservation,
    ReservationStatus,
)
from keyrack.reports.dashboard.registration import list_account_kinds
from keyrack.reports.dashboard.schemas import (
    MAX_ATTENTION_STAY_COUNT,
    AttentionItem,
    AttentionKind,
    DashboardStay,
)
from keyrack.reports.dashboard.stays import DAY, PROPERTY_ID, run_query

type FindingQuery = Label[Any]

# The feed has been failing or empty for an hour.
IS_ALERTED_FEED = or_(
    CalendarFeed.failure_alerted, CalendarFeed.empty_question == EmptyCalendarQuestion.OPEN
)
LINKED_IDS_QUERY = select(FeedEvent.reservation_id).where(FeedEvent.property_id == PROPERTY_ID)
# A channel's blocks are left out, because they often repeat the property's own stays.
BLOCKED_IDS_QUERY = (
    select(Night.reservation_id)
    .join_from(Block, Night, Night.unit_id == Block.unit_id)
    .where(
        Block.property_id == PROPERTY_ID,
        Block.channel_id.is_(None),
        Block.last_date >= DAY,
        Night.date.between(func.greatest(Block.first_date, DAY), Block.last_date),
    )
)
IS_ACTIVE = Reservation.status.in_(ACTIVE_STATUSES)
IS_CONFIRMED = Reservation.status == ReservationStatus.CONFIRMED
IS_IN_PROPERTY = Reservation.property_id == PROPERTY_ID
# Guests often let themselves in. Once such a stay has ended, a late check-in serves only to
# register them or to take their money.
NEEDS_LATE_CHECK_IN = or_(
    Reservation.departure > DAY,
    ~Reservation.channel_collects,
    exists().where(Property.id == PROPERTY_ID, Property.registration_username.is_not(None)),
)

# These find the property's reservations by id. With IS_IN_PROPERTY, a plan that was made for a
# property of average size could scan all reservations of a large one.
ID_CONDITIONS = {
    AttentionKind.BLOCKED_STAY: and_(IS_ACTIVE, match_any_row(Reservation.id, BLOCKED_IDS_QUERY)),
    # A feed has added or restored nights that may be another guest's.
    AttentionKind.EXTENDED_STAY: and_(
        IS_ACTIVE,
        match_any_row(
            Reservation.id,
            LINKED_IDS_QUERY.where(
                or_(FeedEvent.previous_departure.is_not(None), FeedEvent.is_return_unconfirmed),
                FeedEvent.departure > DAY,
            ),
        ),
    ),
    # A settled date change has left the reservation on nights outside its event's dates.
    AttentionKind.RESCHEDULED_STAY: and_(
        IS_CONFIRMED,
        match_any_row(
            Reservation.id,
            LINKED_IDS_QUERY.join(Reservation)
            .correlate(None)
            .where(
                FeedEvent.status == EventStatus.DISMISSED,
                Reservation.departure > DAY,
                or_(
                    Reservation.arrival < FeedEvent.arrival,
                    Reservation.departure > FeedEvent.departure,
                ),
            ),
        ),
    ),
}
# Each kind lists the property's reservations that match its condition.
STAY_CONDITIONS = {
    AttentionKind.BOOKING_REQUEST: IS_BOOKING_REQUEST,
    AttentionKind.OVERDUE_ARRIVAL: and_(
        IS_CONFIRMED, Reservation.arrival < DAY, NEEDS_LATE_CHECK_IN
    ),
    AttentionKind.OVERDUE_DEPARTURE: and_(
        Reservation.status == ReservationStatus.CHECKED_IN, Reservation.departure < DAY
    ),
    AttentionKind.ONLINE_CHECK_IN: and_(
        Reservation.submitted_guest_count > 0,
        Reservation.status.in_([ReservationStatus.CONFIRMED, ReservationStatus.CHECKED_IN]),
        Reservation.arrival <= DAY,
        Reservation.departure >= DAY,
    ),
    # The members have been reminded.
    AttentionKind.ENDING_OPTION: and_(
        Reservation.status == ReservationStatus.TENTATIVE,
        Reservation.hold_reminder_at.is_(None),
        ~IS_BOOKING_REQUEST,
    ),
}
# These also sum the balances, and stay on the Dashboard until they are settled.
BALANCE_CONDITIONS = {
    AttentionKind.BALANCE_DUE: and_(IS_UNPAID, or_(Reservation.departure <= DAY, ~IS_ACTIVE)),
    AttentionKind.REFUND_DUE: IS_REFUND_DUE,
}
# As text, because a JSON number would lose its fraction digits.
BALANCE_TOTAL = cast(func.sum(Reservation.balance), Text)
# These count guests, so a stay can occur several times.
GUEST_KINDS = {
    AttentionKind.FAILED_REGISTRATION,
    AttentionKind.UNREGISTERED_GUEST,
    AttentionKind.WAITING_CANCELLATION,
}


class Finding(BaseModel):
    """An attention item whose stays are not loaded yet."""

    kind: AttentionKind
    count: int
    stay_ids: list[UUID] | None = None
    balance_total: Decimal | None = None
    due_at: datetime | None = None

    def list_distinct_ids(self) -> list[UUID]:
        return list(dict.fromkeys(self.stay_ids or ()))

    def list_shown_ids(self) -> list[UUID]:
        return self.list_distinct_ids()[:MAX_ATTENTION_STAY_COUNT]


def select_finding(
    kind: AttentionKind, *conditions: ColumnElement[bool], **aggregates: ColumnElement[Any]
) -> FindingQuery:
    """Select the fields of a Finding as JSON, from the rows that match `conditions`."""
    columns = [aggregate.label(name) for name, aggregate in aggregates.items()]
    row = select(func.count().label("count"), *columns).where(*conditions).subquery()
    return select(func.to_json(row.table_valued())).label(kind.value)


def select_stay_finding(
    kind: AttentionKind,
    condition: ColumnElement[bool],
    sort_date: QueryableAttribute[Any],
    **aggregates: ColumnElement[Any],
) -> FindingQuery:
    """List the stays with the latest `sort_date` first."""
    ids = func.array_agg(aggregate_order_by(Reservation.id, sort_date.desc(), Reservation.id))
    return select_finding(kind, condition, stay_ids=ids[1:MAX_ATTENTION_STAY_COUNT], **aggregates)


def select_guest_finding(kind: AttentionKind, status: RegistrationStatus) -> FindingQuery:
    """List the stays with the earliest deadline first."""
    return select_finding(
        kind,
        Guest.property_id == PROPERTY_ID,
        Guest.registration_due_at.is_not(None),
        Guest.registration_status == status,
        stay_ids=func.array_agg(
            aggregate_order_by(Guest.reservation_id, Guest.registration_due_at)
        ),
        due_at=func.min(Guest.registration_due_at),
    )


GENERAL_QUERIES = [
    select_finding(AttentionKind.DOUBLE_BOOKING, match_open_double_bookings(PROPERTY_ID, DAY)),
    select_finding(
        AttentionKind.FEED_PROBLEM, CalendarFeed.property_id == PROPERTY_ID, IS_ALERTED_FEED
    ),
    *(
        select_stay_finding(kind, condition, Reservation.arrival)
        for kind, condition in ID_CONDITIONS.items()
    ),
    *(
        select_stay_finding(kind, IS_IN_PROPERTY & condition, Reservation.arrival)
        for kind, condition in STAY_CONDITIONS.items()
    ),
    *(
        select_stay_finding(
            kind, IS_IN_PROPERTY & condition, Reservation.departure, balance_total=BALANCE_TOTAL
        )
        for kind, condition in BALANCE_CONDITIONS.items()
    ),
]
REGISTRATION_QUERIES = [
    select_guest_finding(AttentionKind.FAILED_REGISTRATION, RegistrationStatus.FAILED),
    select_guest_finding(AttentionKind.UNREGISTERED_GUEST, RegistrationStatus.NOT_SENT),
    select_finding(
        AttentionKind.WAITING_CANCELLATION,
        GuestRecord.property_id == PROPERTY_ID,
        IS_WAITING_CANCELLATION,
        stay_ids=func.array_agg(
            aggregate_order_by(GuestRecord.reservation_id, GuestRecord.next_attempt_at)
        ),
    ),
]
# As a UNION, these would start parallel workers, which takes longer than all of them together.
FINDINGS_QUERY = select(*GENERAL_QUERIES)
REGISTERING_FINDINGS_QUERY = FINDINGS_QUERY.add_columns(*REGISTRATION_QUERIES)


async def list_findings(scope: PropertyScope) -> list[Finding]:
    """Return today's findings in display order."""
    is_registering = is_registration_enabled(scope.property)
    query = REGISTERING_FINDINGS_QUERY if is_registering else FINDINGS_QUERY
    result = await run_query(scope, scope.get_today(), query)
    findings = [
        Finding(kind=kind, **fields)
        for kind, fields in result.mappings().one().items()
        if fields["count"]
    ]
    findings += [Finding(kind=kind, count=1) for kind in await list_account_kinds(scope)]
    if not scope.has_permission(Permission.MANAGE_CHANNELS):
        findings = [item for item in findings if item.kind is not AttentionKind.FEED_PROBLEM]
    return sorted(findings, key=lambda finding: list(AttentionKind).index(finding.kind))


def build_attention_item(finding: Finding, stays_by_id: dict[UUID, DashboardStay]) -> AttentionItem:
    stays = [stays_by_id[stay_id] for stay_id in finding.list_shown_ids()]
    has_balances = finding.kind in BALANCE_CONDITIONS
    return AttentionItem(
        kind=finding.kind,
        count=finding.count,
        stays=stays,
        balances={stay.id: stay.balance for stay in stays} if has_balances else {},
        balance_total=finding.balance_total,
        stay_count=len(finding.list_distinct_ids()) if finding.kind in GUEST_KINDS else None,
        due_at=finding.due_at,
    )
