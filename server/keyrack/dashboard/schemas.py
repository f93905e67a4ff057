import datetime

from pydantic import Field

from keyrack.core.schemas import Schema
from keyrack.occupancy.schemas import DayOccupancy
from keyrack.reservations.schemas import ReservationSummary


class DashboardResponse(Schema):
    date: datetime.date
    occupancy_pct: float
    daily_occupancy: list[DayOccupancy] = Field(description="Seven days, starting at `date`.")
    arrivals: list[ReservationSummary]
    departures: list[ReservationSummary]
    in_house: list[ReservationSummary]
    newest_reservations: list[ReservationSummary]
