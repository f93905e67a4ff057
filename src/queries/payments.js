import * as resources from './resources';
import { buildCreation, buildWrite } from './writes';
import { createPayment, deletePayment } from '../services/payments';

const PAYMENT_VIEWS = [...resources.DETAIL_VIEWS, resources.STATISTICS];

export function buildPaymentCreation(reservationId) {
  return buildCreation(PAYMENT_VIEWS, (values, key) =>
    createPayment({ ...values, reservationId }, key),
  );
}

export function buildPaymentDeletion(paymentId) {
  return buildWrite(PAYMENT_VIEWS, (_, key) => deletePayment(paymentId, key));
}
