"""What needs attention today. One query finds the items, and the ids of their stays."""

from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Numeric,
    Select,
    Uuid,
    and_,
    cast,
    func,
    literal,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import QueryableAttribute

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.registration import is_registration_enabled
from keyrack.billing.balance import IS_REFUND_DUE, IS_UNPAID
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
from keyrack.models.registration import GuestRecord
from keyrack.models.reservations import (
    ACTIVE_STATUSES,
    IS_BOOKING_REQUEST,
    Night,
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

type FindingQuery = Select[*tuple[Any, ...]]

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

# Each kind lists the reservations that match its condition.
STAY_CONDITIONS = {
    AttentionKind.BOOKING_REQUEST: IS_BOOKING_REQUEST,
    AttentionKind.BLOCKED_STAY: and_(IS_ACTIVE, Reservation.id.in_(BLOCKED_IDS_QUERY)),
    # A feed has added or restored nights that may be another guest's.
    AttentionKind.EXTENDED_STAY: and_(
        IS_ACTIVE,
        Reservation.id.in_(
            LINKED_IDS_QUERY.where(
                or_(FeedEvent.previous_departure.is_not(None), FeedEvent.is_return_unconfirmed),
                FeedEvent.departure > DAY,
            )
        ),
    ),
    # A settled date change has left the reservation on nights outside its event's dates.
    AttentionKind.RESCHEDULED_STAY: and_(
        IS_CONFIRMED,
        Reservation.id.in_(
            LINKED_IDS_QUERY.join(Reservation).where(
                FeedEvent.status == EventStatus.DISMISSED,
                Reservation.departure > DAY,
                or_(
                    Reservation.arrival < FeedEvent.arrival,
                    Reservation.departure > FeedEvent.departure,
                ),
            )
        ),
    ),
    AttentionKind.OVERDUE_ARRIVAL: and_(IS_CONFIRMED, Reservation.arrival < DAY),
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
# These count guests, so a stay can occur several times.
GUEST_KINDS = {
    AttentionKind.FAILED_REGISTRATION,
    AttentionKind.UNREGISTERED_GUEST,
    AttentionKind.WAITING_CANCELLATION,
}


class Finding(NamedTuple):
    """An attention item whose stays are not loaded yet."""

    kind: AttentionKind
    item_count: int
    stay_ids: list[UUID] | None = None
    balance_total: Decimal | None = None
    due_at: datetime | None = None

    def list_distinct_ids(self) -> list[UUID]:
        return list(dict.fromkeys(self.stay_ids or ()))

    def list_shown_ids(self) -> list[UUID]:
        return self.list_distinct_ids()[:MAX_ATTENTION_STAY_COUNT]


def select_finding(
    kind: AttentionKind,
    *conditions: ColumnElement[bool],
    stay_ids: ColumnElement[Any] | None = None,
    balance_total: ColumnElement[Any] | None = None,
    due_at: ColumnElement[Any] | None = None,
) -> FindingQuery:
    """Select the columns of Finding for the rows that match `conditions`."""
    return select(
        literal(kind.value).label("kind"),
        func.count().label("item_count"),
        cast(stay_ids, ARRAY(Uuid)).label("stay_ids"),
        cast(balance_total, Numeric).label("balance_total"),
        cast(due_at, DateTime(timezone=True)).label("due_at"),
    ).where(*conditions)


def select_stay_finding(
    kind: AttentionKind,
    condition: ColumnElement[bool],
    sort_date: QueryableAttribute[Any],
    balance_total: ColumnElement[Any] | None = None,
) -> FindingQuery:
    """List the stays with the latest `sort_date` first."""
    ids = func.array_agg(aggregate_order_by(Reservation.id, sort_date.desc(), Reservation.id))
    return select_finding(
        kind,
        Reservation.property_id == PROPERTY_ID,
        condition,
        stay_ids=ids[1:MAX_ATTENTION_STAY_COUNT],
        balance_total=balance_total,
    )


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
        for kind, condition in STAY_CONDITIONS.items()
    ),
    *(
        select_stay_finding(kind, condition, Reservation.departure, func.sum(Reservation.balance))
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
FINDINGS_QUERY = select(union_all(*GENERAL_QUERIES).subquery())
REGISTERING_FINDINGS_QUERY = select(union_all(*GENERAL_QUERIES, *REGISTRATION_QUERIES).subquery())


async def list_findings(scope: PropertyScope) -> list[Finding]:
    """Return today's findings in display order."""
    is_registering = is_registration_enabled(scope.property)
    query = REGISTERING_FINDINGS_QUERY if is_registering else FINDINGS_QUERY
    rows = await run_query(scope, scope.get_today(), query)
    findings = {kind: Finding(AttentionKind(kind), *columns) for kind, *columns in rows}
    findings |= {kind: Finding(kind, 1) for kind in await list_account_kinds(scope)}
    if not scope.has_permission(Permission.MANAGE_CHANNELS):
        del findings[AttentionKind.FEED_PROBLEM]
    return [
        findings[kind] for kind in AttentionKind if kind in findings and findings[kind].item_count
    ]


def build_attention_item(finding: Finding, stays_by_id: dict[UUID, DashboardStay]) -> AttentionItem:
    stays = [stays_by_id[stay_id] for stay_id in finding.list_shown_ids()]
    has_balances = finding.kind in BALANCE_CONDITIONS
    return AttentionItem(
        kind=finding.kind,
        count=finding.item_count,
        stays=stays,
        balances={stay.id: stay.balance for stay in stays} if has_balances else {},
        balance_total=finding.balance_total,
        stay_count=len(finding.list_distinct_ids()) if finding.kind in GUEST_KINDS else None,
        due_at=finding.due_at,
    )
