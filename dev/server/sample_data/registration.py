"""Registration against the stand-in: an account, reported guests and monthly reports."""

from collections import Counter, defaultdict
from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import uuid4

from sqlalchemy import Date, cast, func, select, update

from dev.server.eturizem.certificates import TEST_ACCOUNT, create_authority, issue_pkcs12_file
from dev.server.sample_data.properties import SampleProperty
from keyrack.billing.payments import add_paid_amount
from keyrack.billing.tourist_tax.calculation import build_tax_lines, calculate_billed_tax
from keyrack.core.dates import get_day_start, get_month_end
from keyrack.integrations.eturizem.accounts import store_certificate
from keyrack.integrations.eturizem.arrivals import REPORTING_PERIOD
from keyrack.integrations.eturizem.guest_rows import ReportedStay, build_guest_row, encrypt_row
from keyrack.integrations.eturizem.protocol.certificates import read_pkcs12_file
from keyrack.integrations.eturizem.report_figures import OPEN_WITH_GUESTS
from keyrack.models.guests import Guest, RegistrationStatus
from keyrack.models.nights import Night
from keyrack.models.payments import Payment
from keyrack.models.registration import (
    GuestRecord,
    MonthlyReport,
    RegistrationAccount,
    SerialConfirmation,
    SerialCounter,
)
from keyrack.models.reservations import SOLD_STATUSES, Reservation, ReservationStatus
from keyrack.models.tax_rates import TaxRate

FIRST_FACILITY_ID = 10482
TAX_RATE = Decimal("2.50")
# The local time of day at which guests arrive and reports are sent.
SUBMISSION_TIME = timedelta(hours=15, minutes=30)
# The time since the check-in of the stay that is still to be registered.
UNREGISTERED_PERIOD = timedelta(hours=2, minutes=30)


def insert_registration(sample: SampleProperty, facility_id: int, first_date: date) -> None:
    """Guests from the month of `first_date` on have records. Earlier ones count as registered."""
    first_month = first_date.replace(day=1)
    rate = TaxRate(
        property_id=sample.property.id, valid_from=first_month, amount=TAX_RATE, partial_pct=50
    )
    sample.session.add_all([rate, build_account(sample, facility_id, first_month)])
    sample.property.registration_username = TEST_ACCOUNT["username"]
    sample.property.registration_enabled = True
    sample.session.execute(
        update(Guest)
        .filter_by(property_id=sample.property.id)
        .values(registration_status=RegistrationStatus.SENT)
    )
    guests_by_stay = load_guests_by_stay(sample, first_month)
    insert_tax_lines(sample, rate, guests_by_stay)
    _, latest_guests = guests_by_stay.popitem()
    for guest in latest_guests:
        guest.registration_status = RegistrationStatus.NOT_SENT
        guest.registration_due_at = sample.now - UNREGISTERED_PERIOD + REPORTING_PERIOD
    insert_guest_records(sample, facility_id, guests_by_stay)
    insert_monthly_reports(sample, facility_id, first_month)


def build_account(
    sample: SampleProperty, facility_id: int, first_month: date
) -> RegistrationAccount:
    account = RegistrationAccount(
        property_id=sample.property.id,
        encrypted_password=sample.cipher.encrypt_text(TEST_ACCOUNT["password"]),
        facility_id=facility_id,
        register_at_check_in=False,
        created_at=get_day_start(first_month, sample.property.time_zone),
    )
    file = issue_pkcs12_file(create_authority())
    store_certificate(sample.cipher, account, read_pkcs12_file(file, TEST_ACCOUNT["passphrase"]))
    return account


def load_guests_by_stay(sample: SampleProperty, first_date: date) -> dict[Reservation, list[Guest]]:
    rows = sample.session.execute(
        select(Reservation, Guest)
        .join_from(Reservation, Guest)
        .where(Reservation.property_id == sample.property.id, Reservation.departure > first_date)
        .order_by(Reservation.arrival, Reservation.created_at, Guest.sort_index)
    )
    guests_by_stay = defaultdict(list)
    for reservation, guest in rows:
        guests_by_stay[reservation].append(guest)
    return guests_by_stay


def insert_tax_lines(
    sample: SampleProperty, rate: TaxRate, guests_by_stay: dict[Reservation, list[Guest]]
) -> None:
    """Tax the sold stays from `rate.valid_from` on. Those that are checked out have paid it."""
    rows = sample.session.execute(
        select(Reservation, Payment)
        .outerjoin_from(Reservation, Payment)
        .where(
            Reservation.property_id == sample.property.id,
            Reservation.status.in_(SOLD_STATUSES),
            Reservation.departure > rate.valid_from,
        )
    )
    for stay, payment in rows.all():
        tax_lines = build_tax_lines([rate], stay, guests_by_stay.get(stay, []))
        sample.session.add_all(tax_lines)
        stay.tax_amount = calculate_billed_tax(stay, tax_lines)
        if stay.status is ReservationStatus.CHECKED_OUT:
            payment.amount += stay.tax_amount
            add_paid_amount(stay, stay.tax_amount, payment.method)


def calculate_submission_time(sample: SampleProperty, day: date) -> datetime:
    return min(get_day_start(day, sample.property.time_zone) + SUBMISSION_TIME, sample.now)


def insert_guest_records(
    sample: SampleProperty, facility_id: int, guests_by_stay: dict[Reservation, list[Guest]]
) -> None:
    facility_key = {"property_id": sample.property.id, "facility_id": facility_id}
    counts_by_year: Counter[int] = Counter()
    for reservation, guests in guests_by_stay.items():
        year, arrived_at = (
            reservation.arrival.year,
            calculate_submission_time(sample, reservation.arrival),
        )
        stay = ReportedStay(reservation, facility_id, arrived_at, TAX_RATE)
        for guest in guests:
            counts_by_year[year] += 1
            guest.is_reported = True
            record = GuestRecord(
                **facility_key,
                reservation_id=reservation.id,
                guest_id=guest.id,
                year=year,
                serial_number=counts_by_year[year],
                arrived_at=arrived_at,
                accepted_at=arrived_at,
                is_possibly_stored=True,
                package_guid=str(uuid4()),
            )
            row = build_guest_row(sample.cipher, stay, guest, record)
            record.encrypted_row = encrypt_row(sample.cipher, row)
            sample.session.add(record)
    sample.session.add(SerialConfirmation(**facility_key))
    sample.session.add_all(
        SerialCounter(**facility_key, year=year, next_serial_number=count + 1)
        for year, count in counts_by_year.items()
    )


def insert_monthly_reports(sample: SampleProperty, facility_id: int, first_month: date) -> None:
    rows = sample.session.execute(
        select(cast(func.date_trunc("month", Night.date), Date).label("month"), func.count())
        .where(
            Night.property_id == sample.property.id,
            Night.date >= first_month,
            Night.date < sample.today.replace(day=1),
            Night.sold,
        )
        .group_by("month")
    )
    for month, night_count in rows.all():
        month_end = get_month_end(month.year, month.month)
        report = MonthlyReport(
            property_id=sample.property.id,
            month=month,
            facility_id=facility_id,
            operating_status=OPEN_WITH_GUESTS,
            extra_bed_count=0,
            sold_night_count=night_count,
            open_day_count=month_end.day,
            counted_sold_night_count=night_count,
            counted_open_day_count=month_end.day,
            sent_at=calculate_submission_time(sample, month_end + timedelta(days=2)),
        )
        sample.session.add(report)
