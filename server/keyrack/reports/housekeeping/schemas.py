"""The cleaning list. Cleaners read it, so it must hold no name, contact detail or amount."""

import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import LocalTime
from keyrack.core.schemas import Schema
from keyrack.models.cleaning import CleaningStatus


class Urgency(StrEnum):
    """The most urgent is first."""

    # Guests arrive on the task's day.
    ARRIVAL = "arrival"
    TURNOVER = "turnover"
    # The unit's guests stay on.
    SERVICE = "service"


class Presence(StrEnum):
    DEPARTING = "departing"
    EMPTY = "empty"
    STAYING = "staying"


class Party(Schema):
    adults: int
    children: int
    cleaning_note: str


class ArrivingParty(Party):
    date: datetime.date
    time: LocalTime = Field(description="The expected time, or else the property's check-in time.")


class StayingParty(Party):
    spent_night_count: int


class CleaningTask(Schema):
    unit_id: UUID
    unit_name: str
    urgency: Urgency
    presence: Presence
    departure: datetime.date | None = Field(description="The day on which the last guests leave.")
    departing_party: Party | None
    staying_party: StayingParty | None
    arriving_party: ArrivingParty | None = Field(description="The next, up to two days from today.")


class Cleaning(Schema):
    id: UUID
    cleaned_at: datetime.datetime
    user_name: str | None


class HousekeepingItem(Schema):
    unit_id: UUID
    unit_name: str
    status: CleaningStatus
    cleaning: Cleaning | None = Field(description="Set if the unit has been cleaned today.")


class HousekeepingResponse(Schema):
    date: datetime.date = Field(description="Today, in the property's time zone.")
    items: list[HousekeepingItem] = Field(description="One for each unit in service.")
    today_tasks: list[CleaningTask] = Field(description="The open tasks, most urgent first.")
    tomorrow_tasks: list[CleaningTask]
