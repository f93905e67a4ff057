"""The nights that move when one bar of the Calendar is put in another unit."""

from datetime import date

from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.inventory.allocations import Allocation, Segment, list_segments
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.reservations.status import ReservationAction, require_action


class SegmentEndedError(ApiError):
    code = "segment_ended"


def find_movable_segment(
    reservation: Reservation, allocation: Allocation, night: date, today: date
) -> Segment:
    """Return the segment that includes `night`, less the nights that its guests have spent."""
    require_action(reservation, ReservationAction.MOVE, today)
    if night not in allocation.unit_ids_by_night:
        raise InvalidFieldError(
            "night", "date_outside_stay", f"{night} is not a night of the stay."
        )
    segments = list_segments(allocation.unit_ids_by_night)
    segment = next(segment for segment in segments if night < segment.departure)
    if reservation.status is not ReservationStatus.CHECKED_IN:
        return segment

    current_night = min(today, allocation.last_night)
    if segment.departure <= current_night:
        raise SegmentEndedError(f"The guests left unit {segment.unit_id} on {segment.departure}.")
    return segment._replace(arrival=max(segment.arrival, current_night))
