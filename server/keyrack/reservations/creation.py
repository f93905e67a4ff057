"""Booking a new reservation."""

from keyrack.access.scope import PropertyScope
from keyrack.channels.service import load_channel
from keyrack.contacts.main_guests import link_main_guest
from keyrack.history.models import HistoryAction
from keyrack.history.service import record_history
from keyrack.reservations.availability import check_availability
from keyrack.reservations.models import Reservation, ReservationStatus
from keyrack.reservations.nights import write_stay
from keyrack.reservations.pricing import apply_entered_price, calculate_default_price
from keyrack.reservations.references import generate_unused_reference
from keyrack.reservations.schemas import ReservationCreate
from keyrack.reservations.stay import build_stay

# Request fields that are stored as they are.
PLAIN_FIELDS = {
    "adults",
    "children",
    "main_guest_name",
    "guest_country",
    "phone",
    "email",
    "external_reference",
    "note",
}


async def create_reservation(
    scope: PropertyScope, request: ReservationCreate, history_details: dict[str, str] | None = None
) -> Reservation:
    """The caller holds the property's lock."""
    stay = build_stay(request.unit_id, request.arrival, request.departure)
    channel = await load_channel(scope, request.channel_id)
    rates, overridden_violations = await check_availability(
        scope,
        stay,
        guest_count=request.adults + request.children,
        override_restrictions=request.override_restrictions,
    )
    now = scope.get_current_time()
    reservation = Reservation(
        **request.model_dump(include=PLAIN_FIELDS),
        property_id=scope.property.id,
        reference=await generate_unused_reference(scope),
        channel_id=channel.id,
        commission_pct=channel.commission_pct,
        total_price=calculate_default_price(rates, stay),
        currency=scope.property.currency,
        status=ReservationStatus.CONFIRMED,
        version=1,
        created_at=now,
        updated_at=now,
    )
    apply_entered_price(reservation, request.total_price)
    await link_main_guest(scope, reservation, request.contact_id)
    await write_stay(scope.session, reservation, stay)
    await record_history(
        scope,
        reservation,
        HistoryAction.CREATED,
        overridden_violations=overridden_violations,
        details=history_details,
    )
    return reservation
