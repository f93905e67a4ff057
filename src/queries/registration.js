import { useQuery } from '@tanstack/react-query';

import { GUEST_VIEWS } from './guests';
import { buildPropertyKey } from './keys';
import * as resources from './resources';
import { buildCreation, buildEdit, buildWrite } from './writes';
import {
  confirmSerialNumber,
  eraseGuestData,
  fetchMonthlyReport,
  fetchOpenCancellations,
  fetchRegistrationSettings,
  fetchRetentionStatus,
  markGuestRegistered,
  saveRegistrationAccount,
  sendMonthlyReport,
  setUnitFacility,
  updateRegistrationOptions,
} from '../services/registration';
import { deleteTaxRate, saveTaxRate, updateTaxRate } from '../services/touristTax';
import { usePropertyId } from '../stores/currentPropertyContext';

// The settings decide the tourist tax and the registration status of every guest.
const SETTINGS_VIEWS = [resources.PROPERTIES, resources.AVAILABILITY, ...GUEST_VIEWS];

function buildSettingsQueryKey(propertyId) {
  return buildPropertyKey(propertyId, resources.REGISTRATION_SETTINGS);
}

export function useRegistrationSettingsQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildSettingsQueryKey(propertyId),
    queryFn: () => fetchRegistrationSettings(propertyId),
  });
}

export function useOpenCancellationsQuery(reservationId, { enabled }) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.OPEN_CANCELLATIONS, reservationId),
    queryFn: () => fetchOpenCancellations(reservationId),
    enabled,
  });
}

export function useMonthlyReportQuery(month) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.MONTHLY_REPORT, month),
    queryFn: () => fetchMonthlyReport(propertyId, month),
  });
}

export function useRetentionQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.RETENTION),
    queryFn: () => fetchRetentionStatus(propertyId),
  });
}

export function buildRegistrationAccountUpdate(propertyId) {
  return buildEdit(
    SETTINGS_VIEWS,
    (values, key) => saveRegistrationAccount({ propertyId, ...values }, key),
    { alwaysSentFields: ['nextSerialNumber'] },
  );
}

export function buildRegistrationOptionUpdate(propertyId, name) {
  return buildWrite(SETTINGS_VIEWS, (value, key) =>
    updateRegistrationOptions({ propertyId, [name]: value }, key),
  );
}

export function buildUnitFacilityUpdate() {
  return buildEdit(
    SETTINGS_VIEWS,
    ({ unitId, ...values }, key) => setUnitFacility(unitId, values, key),
    { alwaysSentFields: ['unitId', 'nextSerialNumber'] },
  );
}

export function buildUnitFacilityRemoval(unitId) {
  return buildWrite(SETTINGS_VIEWS, (_, key) => setUnitFacility(unitId, { facilityId: null }, key));
}

export function buildTaxRateCreation(propertyId) {
  return buildCreation(SETTINGS_VIEWS, (values, key) =>
    saveTaxRate({ propertyId, ...values }, key),
  );
}

export function buildTaxRateUpdate(rateId) {
  return buildEdit(SETTINGS_VIEWS, (values, key) => updateTaxRate(rateId, values, key));
}

export function buildTaxRateDeletion(rateId) {
  return buildWrite(SETTINGS_VIEWS, (_, key) => deleteTaxRate(rateId, key));
}

export function buildSerialNumberConfirmation(facility) {
  return buildWrite(SETTINGS_VIEWS, (values, key) =>
    confirmSerialNumber({ ...facility, ...values }, key),
  );
}

export function buildMonthlyReportSubmission(report) {
  return buildWrite(
    [resources.DASHBOARD, resources.MONTHLY_REPORT, resources.REGISTRATION_SETTINGS],
    (figures) => sendMonthlyReport({ ...report, ...figures }),
  );
}

/** `mutationFn` sends the guests one by one, and can stop between two. */
export function buildGuestRegistration(mutationFn) {
  return buildWrite(GUEST_VIEWS, mutationFn);
}

export function buildManualRegistration(guestId) {
  return buildWrite(GUEST_VIEWS, (_, key) => markGuestRegistered(guestId, key));
}

export function buildGuestDataErasure() {
  return buildWrite([...GUEST_VIEWS, ...resources.RESERVATION_VIEWS], eraseGuestData);
}

export function cacheRegistrationSettings(queryClient, propertyId, settings) {
  queryClient.setQueryData(buildSettingsQueryKey(propertyId), settings);
}
