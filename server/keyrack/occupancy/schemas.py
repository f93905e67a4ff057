import datetime

from keyrack.core.schemas import Schema


class DayOccupancy(Schema):
    date: datetime.date
    sold_unit_count: int
    active_unit_count: int
    occupancy_pct: float
