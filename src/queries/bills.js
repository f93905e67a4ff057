import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { usePreviousDataWhileOnline } from './queryOptions';
import * as resources from './resources';
import { buildCreation, buildWrite } from './writes';
import {
  correctTax,
  createCharge,
  createCharges,
  fetchCheckOutPreview,
  fetchProposedCharges,
  fetchTaxCorrection,
  updateBillPart,
  updateCharge,
  voidCharge,
} from '../services/bills';
import { usePropertyId } from '../stores/currentPropertyContext';

export function useProposedChargesQuery(reservationId, options) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.PROPOSED_CHARGES, reservationId),
    queryFn: () => fetchProposedCharges(reservationId),
    ...options,
  });
}

export function useCheckOutPreviewQuery(reservationId, checkOutOptions, options) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(
      propertyId,
      resources.CHECK_OUT_PREVIEW,
      reservationId,
      checkOutOptions,
    ),
    queryFn: () => fetchCheckOutPreview(reservationId, checkOutOptions),
    placeholderData: usePreviousDataWhileOnline(),
    gcTime: 0,
    ...options,
  });
}

export function useTaxCorrectionQuery(reservationId) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.TAX_CORRECTION, reservationId),
    queryFn: () => fetchTaxCorrection(reservationId),
    gcTime: 0,
  });
}

export function buildChargeCreation(reservationId) {
  return buildCreation(resources.BILL_VIEWS, (values, key) =>
    createCharge({ ...values, reservationId }, key),
  );
}

export function buildChargeUpdate(chargeId) {
  return buildWrite(resources.BILL_VIEWS, (values, key) => updateCharge(chargeId, values, key));
}

export function buildChargeVoid(chargeId) {
  return buildWrite(resources.BILL_VIEWS, (values, key) => voidCharge(chargeId, values, key));
}

/** `partName` is that of `updateBillPart`. */
export function buildBillPartUpdate(reservationId, partName) {
  return buildWrite(resources.RESERVATION_VIEWS, (values, key) =>
    updateBillPart(reservationId, partName, values, key),
  );
}

export function buildTaxCorrection(reservationId) {
  return buildWrite([...resources.BILL_VIEWS, resources.MONTHLY_REPORT], (values, key) =>
    correctTax(reservationId, values, key),
  );
}

export function buildChargeBatchCreation(reservationId) {
  return buildCreation(resources.BILL_VIEWS, ({ items }, key) =>
    createCharges({ items, reservationId }, key),
  );
}
