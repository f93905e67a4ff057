"""The owner's registration settings."""

from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.properties.registration import (
    is_registration_set_up,
    require_registration_set_up,
    require_slovenia,
)
from keyrack.billing.tourist_tax.editing import TaxRateInput, propose_rate_date, save_tax_rate
from keyrack.billing.tourist_tax.rates import list_tax_rates
from keyrack.billing.tourist_tax.schemas import TaxRateResponse
from keyrack.core.errors import InvalidFieldError, InvalidInputError
from keyrack.core.schemas import FieldError
from keyrack.integrations.eturizem.accounts import (
    is_certificate_expiring,
    load_account,
    store_certificate,
)
from keyrack.integrations.eturizem.arrivals import set_recent_arrival_deadlines
from keyrack.integrations.eturizem.cancellations import (
    list_uncancelled_serial_numbers,
    list_waiting_reservation_ids,
)
from keyrack.integrations.eturizem.changes import resume_after_restore
from keyrack.integrations.eturizem.facilities import (
    configure_facility,
    load_unit_facility_ids,
    require_own_facility,
    select_facility_ids,
)
from keyrack.integrations.eturizem.protocol.certificates import ClientCertificate, read_pkcs12_file
from keyrack.integrations.eturizem.restores import RESTORE_FAILURE, match_confirmed
from keyrack.integrations.eturizem.schemas import (
    AccountResponse,
    Facility,
    OptionsUpdate,
    RegistrationAccountUpdate,
    RegistrationSettings,
    SerialNumberUpdate,
    UnitFacilityResponse,
    UnitFacilityUpdate,
)
from keyrack.models.guests import RegistrationProblem
from keyrack.models.registration import RegistrationAccount, SerialCounter, UnitFacility
from keyrack.models.units import Unit


async def read_certificate(
    scope: PropertyScope, file: UploadFile | None, passphrase: str
) -> ClientCertificate | None:
    if file is None:
        return None
    certificate = await run_in_threadpool(read_pkcs12_file, await file.read(), passphrase)
    if certificate.expires_at <= scope.get_current_time():
        raise InvalidFieldError(
            "certificate", "certificate_expired", f"certificate expired {certificate.expires_at}."
        )
    return certificate


def check_first_request(request: RegistrationAccountUpdate) -> None:
    values = {
        "username": request.username,
        "password": request.password or None,
        "certificate": request.certificate,
        "facilityId": request.facility_id,
        "taxRate": request.tax_rate,
    }
    field_errors = [
        FieldError(field=field, code="required", message=f"{field} is required for set-up.")
        for field, value in values.items()
        if value is None
    ]
    if field_errors:
        raise InvalidInputError(field_errors)


async def save_account(
    scope: LockedScope, request: RegistrationAccountUpdate, certificate: ClientCertificate | None
) -> None:
    """Store the account and clear `stop_problem`. eTurizem cannot verify credentials alone."""
    property, cipher = scope.property, scope.context.cipher
    require_slovenia(property)
    account = await scope.session.get(RegistrationAccount, property.id)
    if account is None:
        check_first_request(request)
        await set_recent_arrival_deadlines(scope)
        property.registration_enabled = True
        account = RegistrationAccount(
            property_id=property.id, register_at_check_in=False, created_at=scope.get_current_time()
        )
    if request.username:
        property.registration_username = request.username
    if request.facility_id is not None:
        account.facility_id = request.facility_id
    account.stop_problem = None
    if request.password:
        account.encrypted_password = cipher.encrypt_text(request.password)
    if certificate:
        store_certificate(cipher, account, certificate)
    scope.session.add(account)
    await configure_facility(scope, account.facility_id, request.next_serial_number)
    await resume_after_restore(scope)
    if request.tax_rate:
        valid_from = request.tax_valid_from or await propose_rate_date(scope)
        await save_tax_rate(scope, TaxRateInput(valid_from, request.tax_rate))


async def set_unit_facility(scope: LockedScope, unit: Unit, request: UnitFacilityUpdate) -> None:
    require_registration_set_up(scope.property)
    account = await load_account(scope)
    if account.stop_problem is RegistrationProblem.FACILITY_REFUSED:
        account.stop_problem = None
    facility_id = request.facility_id
    if "facility_id" not in request.model_fields_set:
        stored_facility = await scope.session.get(UnitFacility, unit.id)
        if stored_facility is None:
            raise InvalidFieldError("facilityId", "required", f"Unit {unit.id} has no facilityId.")
        facility_id = stored_facility.facility_id
    if facility_id is None:
        await scope.session.execute(delete(UnitFacility).where(UnitFacility.unit_id == unit.id))
    else:
        await configure_facility(scope, facility_id, request.next_serial_number)
        await scope.session.merge(
            UnitFacility(unit_id=unit.id, property_id=unit.property_id, facility_id=facility_id)
        )
    await resume_after_restore(scope)


async def confirm_serial_number(scope: LockedScope, request: SerialNumberUpdate) -> None:
    require_registration_set_up(scope.property)
    await require_own_facility(scope, request.facility_id)
    await configure_facility(scope, request.facility_id, request.next_serial_number)
    await resume_after_restore(scope)


async def update_options(scope: LockedScope, request: OptionsUpdate) -> None:
    require_registration_set_up(scope.property)
    if request.registration_enabled:
        await set_recent_arrival_deadlines(scope)
    if request.registration_enabled is not None:
        scope.property.registration_enabled = request.registration_enabled
    if request.register_at_check_in is not None:
        account = await load_account(scope)
        account.register_at_check_in = request.register_at_check_in


async def load_registration_settings(scope: PropertyScope) -> RegistrationSettings:
    if not is_registration_set_up(scope.property):
        return RegistrationSettings(proposed_tax_valid_from=await propose_rate_date(scope))
    account = await load_account(scope)
    counters = await scope.session.scalars(
        select(SerialCounter).filter_by(property_id=scope.property.id, year=scope.get_today().year)
    )
    next_numbers = {counter.facility_id: counter.next_serial_number for counter in counters}
    unconfirmed_ids = await list_unconfirmed_facility_ids(scope)
    return RegistrationSettings(
        registration_enabled=scope.property.registration_enabled,
        account=AccountResponse(
            username=scope.property.registration_username,
            certificate_name=account.certificate_name,
            certificate_expires_at=account.certificate_expires_at,
            is_certificate_expiring=is_certificate_expiring(account, scope.get_current_time()),
            facility_id=account.facility_id,
            next_serial_number=next_numbers.get(account.facility_id, 1),
            register_at_check_in=account.register_at_check_in,
            stop_problem=RESTORE_FAILURE.problem if unconfirmed_ids else account.stop_problem,
        ),
        unit_facilities=[
            UnitFacilityResponse(
                unit_id=unit_id,
                facility_id=facility_id,
                next_serial_number=next_numbers.get(facility_id, 1),
            )
            for unit_id, facility_id in (await load_unit_facility_ids(scope)).items()
        ],
        unconfirmed_facilities=[
            Facility(facility_id=facility_id, next_serial_number=next_numbers.get(facility_id, 1))
            for facility_id in unconfirmed_ids
        ],
        tax_rates=[TaxRateResponse.model_validate(rate) for rate in await list_tax_rates(scope)],
        uncancelled_serial_numbers=await list_uncancelled_serial_numbers(scope),
        waiting_cancellation_count=len(await list_waiting_reservation_ids(scope)),
    )


async def list_unconfirmed_facility_ids(scope: PropertyScope) -> list[int]:
    facility_id = select_facility_ids([scope.property.id]).subquery().c.facility_id
    query = select(facility_id).where(~match_confirmed(scope.property.id, facility_id))
    return sorted(await scope.session.scalars(query))
