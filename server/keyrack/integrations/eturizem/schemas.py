from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import AfterValidator, Field

from keyrack.billing.tourist_tax.schemas import PeriodTax, RateAmount, TaxRateResponse
from keyrack.core.fields import BlankAsNone, CalendarDate, Name
from keyrack.core.schemas import Schema
from keyrack.models.guests import RegistrationProblem

# The official schemas accept no earlier date.
FIRST_REPORTABLE_DATE = date(2017, 1, 1)

FacilityId = Annotated[int, Field(ge=0, le=999_999_999)]
SerialNumber = Annotated[int, Field(ge=1, le=999_999_999)]
Secret = Annotated[str, Field(max_length=200, pattern=r"^[^\x00-\x1f\x7f]*$")]
Month = Annotated[
    CalendarDate,
    Field(ge=FIRST_REPORTABLE_DATE, description="Any date of the month."),
    AfterValidator(lambda day: day.replace(day=1)),
]


class RegistrationAccountUpdate(Schema):
    """Set-up needs the login, `certificate`, `facilityId` and `taxRate`. An edit can omit them."""

    property_id: UUID
    username: Name | None = None
    password: Secret = Field(default="", repr=False)
    certificate: UploadFile | None = Field(default=None, description="A PKCS#12 file.")
    passphrase: Secret = Field(default="", repr=False)
    facility_id: FacilityId | None = None
    next_serial_number: Annotated[SerialNumber | None, BlankAsNone] = None
    tax_rate: Annotated[RateAmount | None, BlankAsNone] = Field(
        default=None, description="The rate from `taxValidFrom`."
    )
    tax_valid_from: Annotated[CalendarDate | None, BlankAsNone] = Field(
        default=None, description="Null means `proposedTaxValidFrom` at set-up, and later today."
    )


class OptionsUpdate(Schema):
    property_id: UUID
    registration_enabled: bool | None = None
    register_at_check_in: bool | None = None


class UnitFacilityUpdate(Schema):
    facility_id: FacilityId | None = Field(
        default=None, description="Null means the account's facility."
    )
    next_serial_number: SerialNumber | None = None


class SerialNumberUpdate(Schema):
    property_id: UUID
    facility_id: FacilityId
    next_serial_number: SerialNumber


class Facility(Schema):
    facility_id: int
    next_serial_number: int = Field(description="For the current year.")


class UnitFacilityResponse(Facility):
    unit_id: UUID


class AccountResponse(Facility):
    username: str
    certificate_name: str
    certificate_expires_at: datetime
    is_certificate_expiring: bool
    register_at_check_in: bool
    stop_problem: RegistrationProblem | None = Field(description="Why sending has stopped.")


class RegistrationSettings(Schema):
    registration_enabled: bool = False
    account: AccountResponse | None = Field(default=None, description="Null before set-up.")
    unit_facilities: list[UnitFacilityResponse] = Field(default=[])
    tax_rates: list[TaxRateResponse] = Field(default=[], description="Latest first.")
    proposed_tax_valid_from: date | None = Field(
        default=None, description="Before set-up: covers this month and every stay in the house."
    )
    uncancelled_serial_numbers: list[int] = Field(
        default=[], description="Records whose cancellation the service recently rejected."
    )
    waiting_cancellation_count: int = 0
    unconfirmed_facilities: list[Facility] = Field(
        default=[], description="After a restore: those whose `nextSerialNumber` may be used."
    )


class OpenCancellation(Schema):
    """The cancellation of a reported guest, which the service has not accepted."""

    guest_name: str
    serial_number: int
    is_rejected: bool = Field(description="False while it waits to be sent or retried.")


class MonthQuery(Schema):
    property_id: UUID
    month: Month


class ReportFigures(Schema):
    facility_id: FacilityId
    operating_status: Literal[11, 12, 50, 51, 54, 61, 62] = Field(description="`statusPor`.")
    extra_bed_count: int = Field(ge=0, le=99_999)
    sold_night_count: int = Field(ge=0, le=99_999)
    open_day_count: int = Field(ge=0, le=31)


class CountedFigures(Schema):
    """The figures that follow from the stays, blocks and closed days."""

    sold_night_count: int = Field(ge=0, le=99_999)
    open_day_count: int = Field(ge=0, le=31)


class ReportSubmission(ReportFigures, MonthQuery):
    counted: CountedFigures | None = Field(
        default=None, description="As the caller last read it. Null means the current value."
    )


class FacilityReport(ReportFigures):
    sent_at: datetime | None = Field(description="Null while the figures are a proposal.")
    counted: CountedFigures
    correction: ReportFigures | None = Field(
        default=None, description="Set if a later change has outdated the sent figures."
    )


class MonthOverview(Schema):
    month: date
    due_date: date
    has_ended: bool
    reports: list[FacilityReport]
    tourist_tax: PeriodTax


class ErasureRequest(Schema):
    property_id: UUID
    last_year: int = Field(ge=2000, description="The last year of departure to erase.")


class DeletionRecordResponse(Schema):
    id: UUID
    last_year: int
    guest_count: int
    booker_count: int = Field(description="The reservations whose booker was erased.")
    user_name: str
    created_at: datetime


class RetentionStatus(Schema):
    last_year: int = Field(description="The last year whose legal term has ended.")
    has_expired_data: bool
    expired_guest_count: int
    expired_booker_count: int = Field(description="The reservations whose booker is due.")
    deletion_records: list[DeletionRecordResponse] = Field(description="Latest first.")
