import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from keyrack.core.schemas import Schema
from keyrack.inventory.occupancy import DayOccupancy
from keyrack.models.reservations import ReservationStatus
from keyrack.reservations.status import ReservationAction

MAX_ATTENTION_STAY_COUNT = 50


class DashboardStay(Schema):
    id: UUID
    reference: str
    main_guest_name: str
    guest_country: str | None
    status: ReservationStatus
    unit_id: UUID = Field(description="The unit of the night nearest to the dashboard's `date`.")
    unit_name: str
    arrival: datetime.date
    departure: datetime.date
    version: int
    balance: Decimal
    payments_unknown: bool
    due_action: ReservationAction | None = Field(
        description="`check_in` from the arrival day, and `check_out` from the departure day."
    )


class AttentionKind(StrEnum):
    """In display order."""

    DOUBLE_BOOKING = "double_booking"
    REGISTRATION_STOPPED = "registration_stopped"
    FAILED_REGISTRATION = "failed_registration"
    UNREGISTERED_GUEST = "unregistered_guest"
    WAITING_CANCELLATION = "waiting_cancellation"
    FEED_PROBLEM = "feed_problem"
    EXTENDED_STAY = "extended_stay"
    RESCHEDULED_STAY = "rescheduled_stay"
    OVERDUE_ARRIVAL = "overdue_arrival"
    OVERDUE_DEPARTURE = "overdue_departure"
    ENDING_OPTION = "ending_option"
    BALANCE_DUE = "balance_due"
    REFUND_DUE = "refund_due"
    MONTHLY_REPORT_DUE = "monthly_report_due"
    CERTIFICATE_EXPIRING = "certificate_expiring"
    GUEST_DATA_EXPIRED = "guest_data_expired"


class AttentionItem(Schema):
    kind: AttentionKind
    count: int
    stays: list[DashboardStay] = Field(default=[], max_length=MAX_ATTENTION_STAY_COUNT)
    balances: dict[UUID, Decimal] = Field(default={}, description="Amounts due, by stay id.")
    balance_total: Decimal | None = Field(default=None, description="Of all `count` stays.")
    stay_count: int | None = Field(default=None, description="Set where `count` counts guests.")
    due_at: datetime.datetime | None = Field(default=None, description="The earliest deadline.")


class DashboardResponse(Schema):
    date: datetime.date
    occupancy_pct: float
    daily_occupancy: list[DayOccupancy] = Field(
        description="Seven days that include `date` and start a whole number of weeks from today."
    )
    arrivals: list[DashboardStay]
    departures: list[DashboardStay]
    in_house: list[DashboardStay]
    newest_reservations: list[DashboardStay]
    next_arrival: DashboardStay | None = Field(description="Null unless `arrivals` is empty.")
    attention_items: list[AttentionItem] = Field(description="Empty unless `date` is today.")
