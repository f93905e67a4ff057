"""The guest's main page. Its template gets only values that a forwarded link may reveal."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from enum import StrEnum
from urllib.parse import urlencode
from zoneinfo import ZoneInfo

from sqlalchemy import select
from starlette.responses import HTMLResponse

from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.host_profile import load_host_profile
from keyrack.core.dates import ONE_DAY
from keyrack.guest_site.stay.linked_stay import LinkedStay
from keyrack.guest_site.stay.party import Party, load_party, split_booker_name
from keyrack.guest_site.stay.payment import has_bill, load_payment
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.models.reservations import (
    ACTIVE_STATUSES,
    CANCELLED_STATUSES,
    EXPECTED_STATUSES,
    Reservation,
    ReservationStatus,
)
from keyrack.reports.reservations.detail import load_details
from keyrack.reports.reservations.schemas import ReservationDetail
from keyrack.reservations.housekeeping.turnover import Readiness, load_turnovers
from keyrack.reservations.online_check_in.submissions import is_check_in_open, load_guest_limit

MAP_URL = "https://www.google.com/maps/search/"


class StayState(StrEnum):
    """A status as the guest reads it."""

    REQUESTED = "requested"
    HELD = "held"
    CONFIRMED = "confirmed"
    STAYING = "staying"
    ENDED = "ended"
    DECLINED = "declined"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


@dataclass(frozen=True)
class ReservationView:
    reference: str
    unit_name: str
    arrival: date
    departure: date
    arrival_time: time | None
    adults: int
    children: int
    # False while `adults` and `children` are only what a calendar feed assumes.
    is_party_known: bool
    state: StayState
    # None while online check-in is closed.
    party: Party | None
    bill_url: str | None


async def find_state(scope: PropertyScope, reservation: Reservation) -> StayState:
    match reservation.status:
        case ReservationStatus.TENTATIVE:
            return StayState.REQUESTED if reservation.is_booking_request else StayState.HELD
        case ReservationStatus.CONFIRMED if scope.get_today() <= reservation.departure:
            return StayState.CONFIRMED
        case ReservationStatus.CHECKED_IN:
            return StayState.STAYING
        case ReservationStatus.CANCELLED if reservation.hold_until:
            if await has_expired(scope, reservation):
                return StayState.EXPIRED
            return StayState.DECLINED if reservation.booking_order_id else StayState.CANCELLED
        case _:
            return (
                StayState.CANCELLED if reservation.status in CANCELLED_STATUSES else StayState.ENDED
            )


async def has_expired(scope: PropertyScope, reservation: Reservation) -> bool:
    query = select(HistoryEntry.details).filter_by(
        reservation_id=reservation.id, action=HistoryAction.CANCELLED
    )
    return any(item.get("kind") == "expiry" for item in await scope.session.scalars(query))


async def build_reservation_view(
    stay: LinkedStay, reservation: Reservation, detail: ReservationDetail
) -> ReservationView:
    is_open = is_check_in_open(reservation, stay.scope.get_today())
    guest_limit = await load_guest_limit(stay.scope, reservation)
    unit_names = [segment.unit_name for segment in detail.segments] or [detail.unit_name]
    return ReservationView(
        reference=reservation.reference,
        unit_name=", ".join(dict.fromkeys(unit_names)),
        arrival=reservation.arrival,
        departure=reservation.actual_departure or reservation.departure,
        arrival_time=reservation.arrival_time,
        adults=reservation.adults,
        children=reservation.children,
        is_party_known=guest_limit == reservation.party_size,
        state=await find_state(stay.scope, reservation),
        party=await load_party(stay, reservation, guest_limit) if is_open else None,
        bill_url=stay.build_url("/bill.pdf", reservation) if has_bill(reservation) else None,
    )


async def are_units_ready(scope: PropertyScope, details: Sequence[ReservationDetail]) -> bool:
    """Only a cleaning of today is worth telling: a unit that is never marked counts as clean."""
    unit_ids = {detail.segments[0].unit_id for detail in details if detail.segments}
    return all(
        turnover.readiness is Readiness.READY and turnover.event_date == scope.get_today()
        for turnover in (await load_turnovers(scope, unit_ids)).values()
    )


async def choose_heading(
    scope: PropertyScope, view: ReservationView, details: Sequence[ReservationDetail]
) -> str:
    """Return a key of the catalogue's `headings`."""
    today = scope.get_today()
    if view.state is not StayState.CONFIRMED:
        return view.state
    if view.arrival <= today:
        return "ready" if await are_units_ready(scope, details) else "today"
    return "tomorrow" if view.arrival == today + ONE_DAY else "upcoming"


def get_local_hold_end(stay: LinkedStay) -> datetime | None:
    reservation = stay.reservations[0]
    if reservation.status is not ReservationStatus.TENTATIVE or reservation.hold_until is None:
        return None
    return reservation.hold_until.astimezone(ZoneInfo(stay.scope.property.time_zone))


async def render_overview(stay: LinkedStay, notice_name: str | None) -> HTMLResponse:
    scope, first_reservation = stay.scope, stay.reservations[0]
    details = await load_details(scope, stay.reservations)
    views = [
        await build_reservation_view(stay, *item)
        for item in zip(stay.reservations, details, strict=True)
    ]
    profile = await load_host_profile(scope)
    state = views[0].state
    is_expected = first_reservation.status in EXPECTED_STATUSES and state is not StayState.ENDED
    return stay.page.render_template(
        "stay/overview.html",
        reservations=views,
        state=state,
        heading=await choose_heading(scope, views[0], details),
        current_year=scope.get_today().year,
        first_name=split_booker_name(first_reservation)[0],
        hold_end=get_local_hold_end(stay),
        check_in_time=scope.property.check_in_time,
        check_out_time=scope.property.check_out_time,
        arrival_url=stay.build_url("/arrival") if is_expected else None,
        payment=await load_payment(stay, details),
        currency=first_reservation.currency,
        has_other_reservations=stay.has_other_reservations,
        address=profile.address if first_reservation.status in ACTIVE_STATUSES else "",
        map_url=f"{MAP_URL}?{urlencode({'api': 1, 'query': profile.address})}",
        # They can hold a door code.
        directions=profile.directions
        if is_check_in_open(first_reservation, scope.get_today())
        else "",
        phone=profile.phone,
        phone_url="tel:" + "".join(item for item in profile.phone if item in "+0123456789"),
        email=profile.reply_address,
        notice_name=notice_name,
    )
