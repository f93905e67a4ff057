import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import * as resources from './resources';
import { buildEdit, buildWrite } from './writes';
import {
  deleteLogo,
  fetchBillDetails,
  fetchBillingProfile,
  storeLogo,
  updateBillDetails,
  updateBillingProfile,
} from '../services/billDocuments';
import { usePropertyId } from '../stores/currentPropertyContext';

export function useBillingProfileQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.BILLING_PROFILE),
    queryFn: () => fetchBillingProfile(propertyId),
    // Its form must not start from the values before the last edit.
    gcTime: 0,
  });
}

export function useBillDetailsQuery(reservationId) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.BILL_DETAILS, reservationId),
    queryFn: () => fetchBillDetails(reservationId),
    gcTime: 0,
  });
}

export function buildBillingProfileUpdate(propertyId) {
  return buildEdit([resources.BILLING_PROFILE], (values, key) =>
    updateBillingProfile({ ...values, propertyId }, key),
  );
}

/** The write takes a picked image, or null to remove the logo. */
export function buildLogoUpdate(propertyId) {
  return buildWrite([resources.BILLING_PROFILE], (file, key) =>
    file ? storeLogo(propertyId, file, key) : deleteLogo(propertyId, key),
  );
}

export function buildBillDetailsUpdate(reservationId) {
  return buildEdit([resources.BILL_DETAILS], (values, key) =>
    updateBillDetails(reservationId, values, key),
  );
}
