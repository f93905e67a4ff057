import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import LocalTime
from keyrack.core.schemas import Schema
from keyrack.inventory.occupancy import DayOccupancy
from keyrack.inventory.unit_nights import NightUse
from keyrack.models.channels import ChannelKind
from keyrack.models.reservations import ReservationStatus
from keyrack.reservations.housekeeping.turnover import Readiness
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
    channel_name: str
    channel_kind: ChannelKind
    arrival: datetime.date
    departure: datetime.date
    actual_departure: datetime.date | None = Field(description="The day on which the guests left.")
    arrival_time: LocalTime | None
    checked_out_at: datetime.datetime | None
    adults: int
    children: int
    note: str
    cleaning_note: str
    stay_number: int | None = Field(description="Set for an arrival on `date`. 1 is a first stay.")
    guest_note: str | None = Field(description="The guest's standing note, for such an arrival.")
    submitted_guest_count: int = Field(description="Guests whose online check-in awaits review.")
    version: int
    # Read only to order the stays and to decide `due_action`.
    created_at: datetime.datetime = Field(exclude=True)
    nights_released: bool = Field(exclude=True)
    bill_amount: Decimal
    balance: Decimal
    payments_unknown: bool
    due_action: ReservationAction | None = Field(
        default=None,
        description="`check_in` from the arrival day, and `check_out` from the departure day.",
    )
    unit_readiness: Readiness | None = Field(
        default=None, description="Set while the check-in is due, and after today's check-out."
    )


class AttentionKind(StrEnum):
    """In display order."""

    # Legal deadlines.
    REGISTRATION_STOPPED = "registration_stopped"
    FAILED_REGISTRATION = "failed_registration"
    UNREGISTERED_GUEST = "unregistered_guest"
    WAITING_CANCELLATION = "waiting_cancellation"
    MONTHLY_REPORT_DUE = "monthly_report_due"
    # Money.
    DOUBLE_BOOKING = "double_booking"
    BOOKING_REQUEST = "booking_request"
    BALANCE_DUE = "balance_due"
    REFUND_DUE = "refund_due"
    # The rest.
    BLOCKED_STAY = "blocked_stay"
    FEED_PROBLEM = "feed_problem"
    EXTENDED_STAY = "extended_stay"
    RESCHEDULED_STAY = "rescheduled_stay"
    OVERDUE_ARRIVAL = "overdue_arrival"
    OVERDUE_DEPARTURE = "overdue_departure"
    ONLINE_CHECK_IN = "online_check_in"
    ENDING_OPTION = "ending_option"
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


class NamedUnit(Schema):
    id: UUID
    name: str


class UnavailableUnit(NamedUnit):
    use: NightUse = Field(description="`held`, `blocked` or `closed`.")


class FirstStepName(StrEnum):
    IMPORT = "import"
    CHANNELS = "channels"
    RATES = "rates"
    REGISTRATION = "registration"
    TEAM = "team"


class FirstStep(Schema):
    name: FirstStepName
    is_done: bool


class DashboardResponse(Schema):
    date: datetime.date
    occupancy_pct: float
    daily_occupancy: list[DayOccupancy] = Field(
        description="Seven days that include `date` and start a whole number of weeks from today."
    )
    free_units: list[NamedUnit] = Field(description="The units that are free on `date`'s night.")
    unavailable_units: list[UnavailableUnit] = Field(
        description="The units in service that are neither free nor sold on that night."
    )
    arrivals: list[DashboardStay]
    departures: list[DashboardStay]
    in_house: list[DashboardStay]
    newest_reservations: list[DashboardStay]
    next_arrival: DashboardStay | None = Field(description="Null unless `arrivals` is empty.")
    attention_items: list[AttentionItem] = Field(description="Empty unless `date` is today.")
    has_payments: bool = Field(description="A payment or refund is dated `date`, even if voided.")
    first_steps: list[FirstStep] = Field(
        description="For owners. Empty once all steps are done or `firstStepsHidden` is set."
    )


class PropertyDay(Schema):
    """Today at one property."""

    property_id: UUID
    occupancy_pct: float
    free_unit_count: int
    arrival_count: int
    departure_count: int
