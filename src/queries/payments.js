import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { PERSISTED_QUERY } from './queryOptions';
import * as resources from './resources';
import { buildCreation, buildWrite } from './writes';
import {
  correctPayment,
  createPayment,
  createSettlement,
  fetchSettlementPreview,
  fetchSettlements,
  fetchTakings,
  voidPayment,
  voidSettlement,
} from '../services/payments';
import { usePropertyId } from '../stores/currentPropertyContext';

export function useTakingsQuery(date) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.TAKINGS, date),
    queryFn: () => fetchTakings(propertyId, date),
    ...PERSISTED_QUERY,
  });
}

export function useSettlementsQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.SETTLEMENTS),
    queryFn: () => fetchSettlements(propertyId),
  });
}

export function useSettlementPreviewQuery(lastDate) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.SETTLEMENT_PREVIEW, lastDate),
    queryFn: () => fetchSettlementPreview(propertyId, lastDate),
  });
}

/** A payment confirms an option, which changes its status in the calendar. */
export function buildPaymentCreation(reservationId) {
  return buildCreation([...resources.BILL_VIEWS, resources.CALENDAR], (values, key) =>
    createPayment({ ...values, reservationId }, key),
  );
}

export function buildPaymentCorrection(paymentId) {
  return buildCreation(resources.BILL_VIEWS, (values, key) =>
    correctPayment(paymentId, values, key),
  );
}

export function buildPaymentVoid(paymentId) {
  return buildCreation(resources.BILL_VIEWS, (values, key) => voidPayment(paymentId, values, key));
}

export function buildSettlementCreation(propertyId) {
  return buildCreation(resources.BILL_VIEWS, (values, key) =>
    createSettlement({ ...values, propertyId }, key),
  );
}

export function buildSettlementVoid(settlementId) {
  return buildWrite(resources.BILL_VIEWS, (_, key) => voidSettlement(settlementId, key));
}
