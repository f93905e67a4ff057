"""The total price of a reservation."""

from decimal import Decimal

from keyrack.core.money import validate_amount
from keyrack.rates.table import RateTable
from keyrack.reservations.models import Reservation
from keyrack.reservations.stay import Stay


def calculate_default_price(rates: RateTable, stay: Stay) -> Decimal:
    nights = stay.unit_ids_by_night.items()
    return sum((rates.get_rate(unit_id, night).price for night, unit_id in nights), Decimal(0))


def apply_entered_price(reservation: Reservation, total_price: Decimal | None) -> None:
    """Set the `totalPrice` of a request. None keeps the price."""
    if total_price is not None:
        reservation.total_price = validate_amount(
            total_price, reservation.currency, field="totalPrice"
        )
        reservation.price_estimated = False
